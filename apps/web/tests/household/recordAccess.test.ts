import { stampEdits } from '@rafta/logic/sync';
import { fieldStamp } from '@rafta/sync';
import { ENTITIES, kindOf, SERVER_ENTITIES } from '@rafta/types';
import { leaveHousehold } from '@rafta/types/endpoints/household';
import { FIRST_CURSOR, pullRecords, pushChanges } from '@rafta/types/endpoints/sync';
import { expect, test } from 'vitest';
import { ONE_OF_EACH } from '../../../../dev/formats/library';
import { moveIn } from '../../../../dev/harness/household';
import { serverForFile } from '../support/useServer';
import { accessTo } from './recordAccess';
import { newMember } from './support';

const server = await serverForFile();
const people = {
  owner: await newMember(server),
  housemate: await newMember(server),
  former: await newMember(server),
  stranger: await newMember(server),
};
const { owner, housemate, former } = people;
const ROLES = Object.keys(people);

const fieldsOf = (entity) => Object.keys(kindOf(entity).schema.shape);
const pull = async ({ call }) =>
  (await call(pullRecords, { query: { cursor: FIRST_CURSOR } })).records;
const recordIn = (records, { entity, entityId }) =>
  records.find((each) => each.entity === entity && each.id === entityId);

async function push({ call }, edits) {
  await server.clock.advance(10_000);
  const changes = stampEdits(edits, server.context.clock.now() - edits.length);
  return { changes, ...(await call(pushChanges, { body: { changes } })) };
}

// Each field is written by a change of its own, so its stamp shows where it has gone.
const CELLS = ONE_OF_EACH.flatMap(({ entity, entityId, set }) =>
  fieldsOf(entity).map((field) => {
    const time = /^(added|created|updated)At$/.test(field) ? '2026-03-01T00:00:00.000Z' : null;
    const value = set[field] ?? kindOf(entity).defaults[field] ?? time;
    return {
      name: `${entity}.${field}`,
      field,
      edit: { entity, entityId, set: { [field]: value } },
    };
  }),
);
const EDITS = CELLS.map(({ edit }) => edit);
const namesWhere = (holds) => CELLS.filter(holds).map(({ name }) => name);
const allowed = (verb, role) =>
  namesWhere(({ edit, field }) => accessTo(edit.entity, field)?.[verb].includes(role));

await push(owner, ONE_OF_EACH);
await moveIn(owner, housemate, former);
await push(owner, EDITS);
await former.call(leaveHousehold);
const pulled = {};
for (const role of ROLES) pulled[role] = await pull(people[role]);

test('the table has every field of every kind', () => {
  const missing = ENTITIES.flatMap((entity) =>
    fieldsOf(entity).flatMap((field) => (accessTo(entity, field) ? [] : `${entity}.${field}`)),
  );
  expect(missing).toEqual([]);
});

test.each(ROLES)('the %s sees the fields that the table says', (role) => {
  const text = JSON.stringify(pulled[role]);
  const seen = namesWhere(({ edit, field }) => {
    const stamp = fieldStamp(recordIn(pulled.owner, edit), field);
    return stamp && text.includes(stamp);
  });
  expect(seen).toEqual(allowed('sees', role));
});

test('a housemate has the owner’s value of what they see, and the default of the rest', () => {
  for (const { name, edit, field } of CELLS) {
    const { sees } = accessTo(edit.entity, field);
    const copy = recordIn(pulled.housemate, edit);
    if (!copy || sees.length === 0 || field === 'ownerId') continue;
    const valueIn = (fields) => ({ ...kindOf(edit.entity).defaults, ...fields })[field];
    const original = sees.includes('housemate') ? recordIn(pulled.owner, edit).fields : {};
    expect(valueIn(copy.fields), name).toEqual(valueIn(original));
  }
  expect([...pulled.former, ...pulled.stranger]).toEqual([]);
});

test.each(ROLES)('the %s changes the fields that the table says', async (role) => {
  const { changes } = await push(people[role], EDITS);
  const text = JSON.stringify(await pull(owner));
  expect(namesWhere((_, index) => text.includes(changes[index].id))).toEqual(
    allowed('changes', role),
  );
});

test.each(SERVER_ENTITIES)('no reader writes a %s', async (entity) => {
  const { results } = await push(housemate, [{ entity, entityId: owner.id, delete: true }]);
  expect(results).toMatchObject([{ code: 'invalid_change' }]);
});

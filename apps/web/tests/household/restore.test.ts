import { rm } from 'node:fs/promises';
import { deleteMe } from '@rafta/types/endpoints/account';
import { block } from '@rafta/types/endpoints/community';
import * as household from '@rafta/types/endpoints/household';
import { listNotices } from '@rafta/types/endpoints/notices';
import { pullRecords } from '@rafta/types/endpoints/sync';
import { zipObject } from 'es-toolkit';
import { expect, it } from 'vitest';
import { moveIn } from '../../../../dev/harness/household';
import { backUpToFolder, logOf, on, rafta, restoreAfterLoss } from '../operation/support';
import { about, codeOf, newReaders, record } from '../people/support';
import { serverForTest } from '../support/useServer';

const NAMES = [
  'host',
  'partner',
  'leaver',
  'removed',
  'blocked',
  'deleted',
  'newcomer',
  'outsider',
];

/** Each reader owns a book that bears their name. After the backup, four move out and one in. */
async function changedHousehold() {
  const server = await serverForTest();
  const readers = zipObject(NAMES, await newReaders(server, NAMES.length));
  const { host, partner, leaver, removed, blocked, deleted, newcomer } = readers;
  await Promise.all(NAMES.map((title) => readers[title].push(record('book', { title }))));
  const invite = () => host.call(household.createInvitation);
  const [used, withdrawn] = [await invite(), await invite()];
  await moveIn(host, partner, leaver, removed, blocked, deleted);
  const file = await backUpToFolder(server);

  await leaver.call(household.leaveHousehold);
  await newcomer.call(household.joinHousehold, { body: used });
  await host.call(household.withdrawInvitation, { params: { invitationId: withdrawn.id } });
  await host.call(household.removeHousemate, about(removed));
  await host.call(block, about(blocked));
  await deleted.call(deleteMe);
  return { server, file, readers, spent: [used, withdrawn] };
}

async function titlesFor(call) {
  const { records } = await call(pullRecords);
  return records.flatMap(({ entity, fields }) => (entity === 'book' ? fields.title : [])).sort();
}

async function expectNoAccessBack(callAs, spent) {
  for (const name of ['leaver', 'removed', 'blocked']) {
    const call = await callAs(name);
    expect((await call(household.getHousehold)).members, name).toEqual([]);
    expect(await titlesFor(call)).toEqual([name]);
  }
  const outsider = await callAs('outsider');
  for (const body of spent)
    expect(await codeOf(outsider(household.joinHousehold, { body }))).toBe(
      'household_code_unknown',
    );
}

it('keeps the present households when it replaces the database', async () => {
  const { server, file, readers, spent } = await changedHousehold();
  const before = await readers.host.call(household.getHousehold);
  expect((await rafta(server, 'restore', file)).failure).toBeUndefined();

  await expectNoAccessBack((name) => readers[name].call, spent);
  expect(await readers.host.call(household.getHousehold)).toEqual(before);
  expect(await titlesFor(readers.newcomer.call)).toEqual(['host', 'newcomer', 'partner']);
});

it('repeats every parting after the loss of the database', async () => {
  const { file, readers, spent } = await changedHousehold();
  const restored = await restoreAfterLoss(file);

  await expectNoAccessBack((name) => on(restored, readers[name]), spent);
  expect(await titlesFor(on(restored, readers.partner))).toEqual(['host', 'partner']);
});

it('parts every household, and says so, if the log is lost too', async () => {
  const { server, file, readers, spent } = await changedHousehold();
  await rm(await logOf(server));
  const restored = await restoreAfterLoss(file);
  const callAs = async (name) => (await restored.signIn(readers[name].email)).call;

  await expectNoAccessBack(callAs, spent);
  const [host, partner] = [await callAs('host'), await callAs('partner')];
  expect(await titlesFor(partner)).toEqual(['partner']);
  expect((await partner(listNotices)).notices[0].kind).toBe('household_removed');
  await moveIn({ call: host }, { call: partner });
  expect(await titlesFor(partner)).toEqual(['host', 'partner']);
});

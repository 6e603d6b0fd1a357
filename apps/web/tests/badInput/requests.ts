import { changeSchema, ENTITIES, imageBytes, kindOf } from '@rafta/types';
import { pushChanges } from '@rafta/types/endpoints/sync';
import fc from 'fast-check';
import { shelfPicture } from '../support/shelfPicture';
import { mostly, plausible, spoiled } from './values';

const picture = await shelfPicture();

const brokenBody = fc.oneof(
  fc.uint8Array(),
  fc.constantFrom('', 'null', '[]', '"a"', '1e999', '{"a":', '\ufeff{}', 'a=1&b=2'),
  fc.constant('['.repeat(20_000) + ']'.repeat(20_000)),
);

const damagedPicture = fc
  .tuple(fc.nat(picture.length - 1), fc.nat(255), fc.boolean())
  .map(([at, byte, cut]) => (cut ? picture.subarray(0, at) : picture.with(at, byte)));

const oddHeaders = fc.dictionary(
  fc.constantFrom(
    ...['accept-encoding', 'accept-language', 'content-encoding', 'content-type'],
    ...['cookie', 'origin', 'range', 'x-forwarded-for'],
  ),
  fc.constantFrom('', '*;q=0', ';;,=', '%', 'null', 'gzip', 'ÿ', 'a,'.repeat(500)),
  { maxKeys: 3 },
);

/** The endpoint's own schema leaves a change open, so these come from the records' schemas. */
function pushes(known) {
  const changeTo = (entity) => {
    const { schema } = kindOf(entity);
    const head = {
      id: fc.uuid(),
      entity: fc.constant(entity),
      entityId: fc.oneof(fc.uuid(), fc.constantFrom(...(known[`${entity}Id`] ?? known.id))),
      at: plausible(changeSchema.shape.at, known),
    };
    const set = fc.oneof(plausible(schema, known), plausible(schema.partial(), known));
    const base = fc.constantFrom(undefined, undefined, '', '\0', 'x/y');
    return mostly(
      fc.record({ ...head, set, base }),
      fc.record({ ...head, delete: fc.constant(true) }),
      20,
    );
  };
  const change = spoiled(fc.oneof(...ENTITIES.map(changeTo)));
  const push = fc.record({ changes: fc.array(change, { maxLength: 12 }) });
  return mostly(push, spoiled(plausible(pushChanges.body, known)));
}

function bodies({ body, path, method }, known) {
  if (method === 'GET') return fc.constant(undefined);
  if (!body) return brokenBody;
  if (body === imageBytes) return mostly(damagedPicture, brokenBody);
  const values = path === pushChanges.path ? pushes(known) : spoiled(plausible(body, known));
  return mostly(
    values.map((value) => JSON.stringify(value)),
    brokenBody,
  );
}

const escaped = (value) =>
  encodeURIComponent(typeof value === 'string' ? value.toWellFormed() : JSON.stringify(value));

/** Requests to one endpoint, from plainly wrong to valid at the edges. */
export function requestsTo(endpoint, known) {
  const valuesOf = (schema) => (schema ? spoiled(plausible(schema, known)) : fc.constant({}));
  return fc.record({
    path: valuesOf(endpoint.params).map((params) =>
      endpoint.path.replace(/\{(\w+)\}/g, (_, name) => escaped(params[name]) || '%ff'),
    ),
    query: mostly(
      valuesOf(endpoint.query).map((query) =>
        Object.entries(query ?? {})
          .map(([name, value]) => `${name}=${escaped(value)}`)
          .join('&'),
      ),
      fc.constantFrom('%', 'q=%ff&cursor=%00', 'q=a&q=b', '__proto__=1', '=&='),
    ),
    headers: mostly(fc.constant({}), oddHeaders),
    body: bodies(endpoint, known),
  });
}

import type { RecordSource } from '@rafta/logic/sync';
import { targetIds } from '@rafta/sync';
import { kindOf, type Entity, type SyncedRecord } from '@rafta/types';
import { and, eq, inArray, or, sql } from 'drizzle-orm';
import { chunk, difference, uniq } from 'es-toolkit';
import { MAX_ROWS_PER_STATEMENT, type Queries } from '../../platform/db/database';
import { preparedListQuery } from '../../platform/db/prepared';
import { recordReferences } from '../../platform/db/tables/sync';

type ReferenceRow = Omit<typeof recordReferences.$inferSelect, 'readerId'>;
type Referrer = Pick<ReferenceRow, 'entity' | 'id'>;

const reader = sql.placeholder('readerId');

const referrersQuery = (ofOneKind: boolean): ReturnType<typeof preparedListQuery<Referrer[]>> =>
  preparedListQuery((db, items) =>
    db
      .select({ entity: recordReferences.entity, id: recordReferences.id })
      .from(recordReferences)
      .where(
        and(
          eq(recordReferences.readerId, reader),
          inArray(
            recordReferences.targetId,
            items.map((item) => item('targetId')),
          ),
          ofOneKind ? eq(recordReferences.entity, sql.placeholder('entity')) : undefined,
        ),
      )
      .prepare('find_referrers'),
  );

const anyReferrers = referrersQuery(false);
const referrersOfKind = referrersQuery(true);

const insertReferences = preparedListQuery((db, items) =>
  db
    .insert(recordReferences)
    .values(
      items.map((item) => ({
        readerId: reader,
        targetId: item('targetId'),
        entity: item('entity'),
        id: item('id'),
      })),
    )
    .onConflictDoNothing()
    .prepare('insert_references'),
);

const deleteReferences = preparedListQuery((db, items) =>
  db
    .delete(recordReferences)
    .where(
      or(
        ...items.map((item) =>
          and(
            eq(recordReferences.readerId, reader),
            eq(recordReferences.targetId, item('targetId')),
            eq(recordReferences.entity, item('entity')),
            eq(recordReferences.id, item('id')),
          ),
        ),
      ),
    )
    .prepare('delete_references'),
);

/** The records that refer to these ids, once for each that they refer to. */
export async function findReferrers(
  db: Queries,
  readerId: string,
  ids: Iterable<string>,
  entity?: Entity,
): Promise<Referrer[]> {
  const find = entity ? referrersOfKind : anyReferrers;
  const targets = uniq([...ids]).map((targetId) => ({ targetId }));
  const found: Referrer[][] = [];
  for (const batch of chunk(targets, MAX_ROWS_PER_STATEMENT)) {
    found.push(await find(db, batch, { readerId, entity }));
  }
  return found.flat();
}

/** Stores only the references that differ from `previous`, so most edits need no query. */
export async function storeReferences(
  tx: Queries,
  readerId: string,
  written: readonly SyncedRecord[],
  previous: RecordSource,
): Promise<void> {
  const added: ReferenceRow[] = [];
  const removed: ReferenceRow[] = [];
  for (const { entity, id, fields } of written) {
    const before = targetIds(kindOf(entity), previous.record(entity, id)?.fields);
    const after = targetIds(kindOf(entity), fields);
    for (const targetId of difference(after, before)) added.push({ targetId, entity, id });
    for (const targetId of difference(before, after)) removed.push({ targetId, entity, id });
  }
  for (const batch of chunk(removed, MAX_ROWS_PER_STATEMENT)) {
    await deleteReferences(tx, batch, { readerId });
  }
  for (const batch of chunk(added, MAX_ROWS_PER_STATEMENT)) {
    await insertReferences(tx, batch, { readerId });
  }
}

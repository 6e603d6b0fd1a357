import { parentIdIn } from '@rafta/logic/sync';
import type { Entity, Fields, SyncedRecord } from '@rafta/types';
import {
  and,
  eq,
  inArray,
  isNotNull,
  sql,
  type Column,
  type Placeholder,
  type SQL,
} from 'drizzle-orm';
import { chunk } from 'es-toolkit';
import { MAX_ROWS_PER_STATEMENT, type Queries } from '../../platform/db/database';
import { preparedListQuery } from '../../platform/db/prepared';
import { records } from '../../platform/db/tables/sync';

type Finder = ReturnType<typeof preparedListQuery<{ body: string }[]>>;

const finderOf = (matching: (ids: Placeholder[]) => SQL | undefined): Finder =>
  preparedListQuery((db, items) =>
    db
      .select({ body: records.body })
      .from(records)
      .where(
        and(
          eq(records.readerId, sql.placeholder('readerId')),
          matching(items.map((item) => item('id'))),
        ),
      )
      .prepare('find_records'),
  );

// As an expression, so that SQLite goes by the parent's index, not through all of that entity.
const entityUnindexed = sql`${records.entity} || ''`;
const wantedEntity = sql.placeholder('entity');

const byId = finderOf((ids) => and(eq(records.entity, wantedEntity), inArray(records.id, ids)));
const byParent = finderOf((ids) => inArray(records.parentId, ids));
const byParentAndEntity = finderOf((ids) =>
  and(inArray(records.parentId, ids), eq(entityUnindexed, wantedEntity)),
);

async function findAmong(
  db: Queries,
  find: Finder,
  ids: Iterable<string>,
  wanted: { readerId: string; entity?: Entity },
): Promise<SyncedRecord[]> {
  const found: SyncedRecord[] = [];
  for (const some of chunk(
    [...new Set(ids)].map((id) => ({ id })),
    MAX_ROWS_PER_STATEMENT,
  )) {
    for (const { body } of await find(db, some, wanted))
      found.push(JSON.parse(body) as SyncedRecord);
  }
  return found;
}

/** A reader's records by id, tombstones included. */
export const findRecords = (
  db: Queries,
  readerId: string,
  entity: Entity,
  ids: Iterable<string>,
): Promise<SyncedRecord[]> => findAmong(db, byId, ids, { readerId, entity });

/** The fields of those that are not deleted, by id. */
export async function findFields<E extends Entity>(
  db: Queries,
  readerId: string,
  entity: E,
  ids: Iterable<string>,
): Promise<Map<string, Fields<E>>> {
  const live = (await findRecords(db, readerId, entity, ids)).filter(({ deleted }) => !deleted);
  return new Map(live.map(({ id, fields }) => [id, fields as Fields<E>]));
}

/** The condition that joins one record, from the table or an alias of it. */
export const isRecord = (
  table: Record<'readerId' | 'entity' | 'id', Column>,
  readerId: Column,
  entity: Entity,
  id: Column,
): SQL | undefined => and(eq(table.readerId, readerId), eq(table.entity, entity), eq(table.id, id));

export const findChildren = (
  db: Queries,
  readerId: string,
  parentIds: Iterable<string>,
  only?: Entity,
): Promise<SyncedRecord[]> =>
  findAmong(db, only ? byParentAndEntity : byParent, parentIds, { readerId, entity: only });

export async function earliestBookIds(
  db: Queries,
  readerId: string,
  count: number,
): Promise<string[]> {
  const rows = await db
    .select({ id: records.id })
    .from(records)
    .where(and(eq(records.readerId, readerId), isNotNull(records.addedAt)))
    .orderBy(records.addedAt)
    .limit(count);
  return rows.map(({ id }) => id);
}

const upsertRecords = preparedListQuery((db, items) =>
  db
    .insert(records)
    .values(
      items.map((item) => ({
        readerId: sql.placeholder('readerId'),
        entity: item('entity'),
        id: item('id'),
        sequence: item('sequence'),
        parentId: item('parentId'),
        addedAt: item('addedAt'),
        body: item('body'),
      })),
    )
    .onConflictDoUpdate({
      target: [records.readerId, records.entity, records.id],
      set: {
        sequence: sql`excluded.sequence`,
        parentId: sql`excluded.parent_id`,
        addedAt: sql`excluded.added_at`,
        body: sql`excluded.body`,
      },
    })
    .prepare('upsert_records'),
);

/** Stores records under the sequence numbers that follow `lastSequence`. */
export async function storeRecords(
  tx: Queries,
  readerId: string,
  written: readonly SyncedRecord[],
  lastSequence: number,
): Promise<void> {
  let sequence = lastSequence;
  for (const some of chunk(written, MAX_ROWS_PER_STATEMENT)) {
    const rows = some.map((record) => ({
      entity: record.entity,
      id: record.id,
      sequence: ++sequence,
      parentId: parentIdIn(record.entity, record.fields),
      addedAt: typeof record.fields.addedAt === 'string' ? record.fields.addedAt : null,
      body: JSON.stringify(record),
    }));
    await upsertRecords(tx, rows, { readerId });
  }
}

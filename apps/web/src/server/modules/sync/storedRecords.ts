import { isMine, type Added } from '@rafta/logic/plans';
import { isLive, type RecordLoader } from '@rafta/sync';
import { kindOf, type Entity, type Fields, type SyncedRecord } from '@rafta/types';
import { and, eq, inArray, isNotNull, sql, type Column, type SQL } from 'drizzle-orm';
import { chunk, groupBy } from 'es-toolkit';
import { MAX_ROWS_PER_STATEMENT, type Queries } from '../../platform/db/database';
import { preparedListQuery, preparedQuery } from '../../platform/db/prepared';
import { records } from '../../platform/db/tables/sync';
import { sealsFor } from './seals';
import { findReferrers } from './storedReferences';

const storedSizes = new WeakMap<SyncedRecord, number>();

function rememberSize(record: SyncedRecord, body: string): SyncedRecord {
  storedSizes.set(record, Buffer.byteLength(body));
  return record;
}

/** The bytes of a record's body: exact for one that was read or stored, and close for any other. */
export const storedSize = (record: SyncedRecord): number =>
  storedSizes.get(record) ?? Buffer.byteLength(JSON.stringify(record));

const recordsById = preparedListQuery((db, items) =>
  db
    .select({ body: records.body })
    .from(records)
    .where(
      and(
        eq(records.readerId, sql.placeholder('readerId')),
        eq(records.entity, sql.placeholder('entity')),
        inArray(
          records.id,
          items.map((item) => item('id')),
        ),
      ),
    )
    .prepare('find_records'),
);

/** A reader's records by id, tombstones included. */
export async function findRecords(
  db: Queries,
  readerId: string,
  entity: Entity,
  ids: Iterable<string>,
): Promise<SyncedRecord[]> {
  const wanted = [...new Set(ids)].map((id) => ({ id }));
  const found: SyncedRecord[] = [];
  for (const batch of chunk(wanted, MAX_ROWS_PER_STATEMENT)) {
    const rows = await recordsById(db, batch, { readerId, entity });
    for (const { body } of rows) found.push(rememberSize(JSON.parse(body) as SyncedRecord, body));
  }
  return found;
}

/** The fields of those that are neither deleted nor trashed, by id. */
export async function findFields<E extends Entity>(
  db: Queries,
  readerId: string,
  entity: E,
  ids: Iterable<string>,
): Promise<Map<string, Fields<E>>> {
  const live = (await findRecords(db, readerId, entity, ids)).filter(isLive);
  const { defaults } = kindOf(entity);
  return new Map(live.map(({ id, fields }) => [id, { ...defaults, ...fields } as Fields<E>]));
}

/** The condition that joins one record, from the table or an alias of it. */
export const isRecord = (
  table: Record<'readerId' | 'entity' | 'id', Column>,
  readerId: Column | string,
  entity: Column | Entity,
  id: Column | string,
): SQL | undefined => and(eq(table.readerId, readerId), eq(table.entity, entity), eq(table.id, id));

/** The same as `findRecords`, for records of several kinds. */
export async function findEach(
  db: Queries,
  readerId: string,
  refs: readonly Pick<SyncedRecord, 'entity' | 'id'>[],
): Promise<SyncedRecord[]> {
  const found: SyncedRecord[][] = [];
  for (const [entity, ofKind] of Object.entries(groupBy(refs, (each) => each.entity))) {
    const ids = ofKind.map(({ id }) => id);
    found.push(await findRecords(db, readerId, entity as Entity, ids));
  }
  return found.flat();
}

/** A reader's records that refer to any of these ids. */
export async function findChildren(
  db: Queries,
  readerId: string,
  targetIds: Iterable<string>,
  only?: Entity,
): Promise<SyncedRecord[]> {
  return findEach(db, readerId, await findReferrers(db, readerId, targetIds, only));
}

export const recordLoader = (db: Queries, readerId: string): RecordLoader<Entity> => ({
  byIds: (entity, ids) => findRecords(db, readerId, entity, ids),
  referringTo: (targetIds, only) => findChildren(db, readerId, targetIds, only),
});

/** Whether it counts toward the reader's limits. */
export const isOwnBook = (record: SyncedRecord | undefined): boolean =>
  record?.entity === 'book' && isLive(record) && isMine(record.fields);

const earliestBooks = preparedQuery((db) =>
  db
    .select({ id: records.id, addedAt: sql<string>`${records.addedAt}` })
    .from(records)
    .where(and(eq(records.readerId, sql.placeholder('readerId')), isNotNull(records.addedAt)))
    .orderBy(records.addedAt)
    .limit(sql.placeholder('count'))
    .prepare('earliest_books'),
);

export const findEarliestBooks = (db: Queries, readerId: string, count: number): Promise<Added[]> =>
  earliestBooks(db).execute({ readerId, count });

const upsertRecords = preparedListQuery((db, items) =>
  db
    .insert(records)
    .values(
      items.map((item) => ({
        readerId: sql.placeholder('readerId'),
        entity: item('entity'),
        id: item('id'),
        sequence: item('sequence'),
        addedAt: item('addedAt'),
        deletedVersion: item('deletedVersion'),
        body: item('body'),
      })),
    )
    .onConflictDoUpdate({
      target: [records.readerId, records.entity, records.id],
      set: {
        sequence: sql`excluded.sequence`,
        addedAt: sql`excluded.added_at`,
        deletedVersion: sql`excluded.deleted_version`,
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
  version: number,
): Promise<void> {
  const seals = await sealsFor(tx, readerId);
  let sequence = lastSequence;
  for (const batch of chunk(written, MAX_ROWS_PER_STATEMENT)) {
    const rows = batch.map((record) => {
      const body = seals.sealedJson(record, version);
      rememberSize(record, body);
      return {
        entity: record.entity,
        id: record.id,
        deletedVersion: record.deleted ? version : null,
        sequence: ++sequence,
        addedAt: isOwnBook(record) ? String(record.fields.addedAt) : null,
        body,
      };
    });
    await upsertRecords(tx, rows, { readerId });
  }
}

// Without its tombstone, a record that was sent back and then deleted looks like one that is still
// lost. So these tombstones are never pruned. They grow with what rollbacks lose, not with use.
import { fieldStamp, recordKey, type RecordRef } from '@rafta/sync';
import type { SyncedRecord } from '@rafta/types';
import { and, eq, inArray, notExists, sql, type SQL } from 'drizzle-orm';
import { chunk, partition, uniqBy } from 'es-toolkit';
import { MAX_ROWS_PER_STATEMENT, type Queries } from '../../platform/db/database';
import { sentBackRecords } from '../../platform/db/tables/rollbacks';
import { records } from '../../platform/db/tables/sync';

const keyOf = ({ entity, id }: RecordRef<string>): string => recordKey(entity, id);
const trashStampOf = (record: SyncedRecord): string => fieldStamp(record, 'trashedAt');

async function findTrashStamps(
  tx: Queries,
  readerId: string,
  sent: readonly SyncedRecord[],
): Promise<Map<string, string>> {
  const stamps = new Map<string, string>();
  for (const ids of chunk(
    sent.map(({ id }) => id),
    MAX_ROWS_PER_STATEMENT,
  )) {
    const rows = await tx
      .select()
      .from(sentBackRecords)
      .where(and(eq(sentBackRecords.readerId, readerId), inArray(sentBackRecords.id, ids)));
    for (const row of rows) stamps.set(keyOf(row), row.trashStamp);
  }
  return stamps;
}

/** Gives the seals of those whose move into the trash, or out of it, an earlier copy had told of. */
export async function markSentBack(
  tx: Queries,
  readerId: string,
  sent: readonly SyncedRecord[],
): Promise<Set<string>> {
  const known = await findTrashStamps(tx, readerId, sent);
  const [repeated, fresh] = partition(sent, (record) => {
    const stamp = known.get(keyOf(record));
    return stamp !== undefined && stamp >= trashStampOf(record);
  });
  const rows = uniqBy(fresh, keyOf).map((record) => ({
    readerId,
    entity: record.entity,
    id: record.id,
    trashStamp: trashStampOf(record),
  }));
  const target = [sentBackRecords.readerId, sentBackRecords.id, sentBackRecords.entity];
  for (const batch of chunk(rows, MAX_ROWS_PER_STATEMENT)) {
    await tx
      .insert(sentBackRecords)
      .values(batch)
      .onConflictDoUpdate({ target, set: { trashStamp: sql`excluded.trash_stamp` } });
  }
  return new Set(repeated.flatMap(({ seal }) => seal ?? []));
}

/** A condition on `records`. */
export function wasNeverSentBack(db: Queries): SQL {
  const { readerId, entity, id } = sentBackRecords;
  const isSame = and(
    eq(readerId, records.readerId),
    eq(entity, records.entity),
    eq(id, records.id),
  );
  return notExists(db.select({ id }).from(sentBackRecords).where(isSame));
}

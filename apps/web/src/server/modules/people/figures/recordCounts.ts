import { countBook, countRead, countSession, type Count } from '@rafta/logic/people';
import { isLive, recordKey } from '@rafta/sync';
import type { Fields, SyncedRecord } from '@rafta/types';
import { and, eq, inArray } from 'drizzle-orm';
import { differenceBy, isEqual } from 'es-toolkit';
import type { RecordWrite } from '../../../platform/context';
import type { Queries } from '../../../platform/db/database';
import type { Reader } from '../../../platform/db/tables/account';
import { countedRecords } from '../../../platform/db/tables/figures';
import { findChildren, findFields } from '../../sync/storedRecords';
import { trashedOrRestored } from '../../trash/trashedIn';

export type CountedReader = Pick<Reader, 'id' | 'timeZone'>;

export interface Recount {
  record: SyncedRecord;
  recordKey: string;
  before: Count[];
  after: Count[];
}

const keyOf = ({ entity, id }: SyncedRecord): string => recordKey(entity, id);

const isReading = ({ entity }: SyncedRecord): boolean =>
  entity === 'read' || entity === 'readingSession';

/**
 * The reads and sessions of books that enter or leave the trash. Only changed records are counted
 * again, so these are stored anew with the write.
 */
export async function readingToRecount(tx: Queries, write: RecordWrite): Promise<SyncedRecord[]> {
  const bookIds = trashedOrRestored(write, 'book');
  if (bookIds.length === 0) return [];
  const children = await findChildren(tx, write.readerId, bookIds);
  return differenceBy(children.filter(isReading).filter(isLive), write.records, keyOf);
}

/** What each record added when it was last counted, and what it adds now. */
export async function recount(
  tx: Queries,
  { id: readerId, timeZone }: CountedReader,
  records: readonly SyncedRecord[],
): Promise<Recount[]> {
  if (records.length === 0) return [];
  const stored = await tx
    .select({ key: countedRecords.recordKey, counts: countedRecords.counts })
    .from(countedRecords)
    .where(
      and(
        eq(countedRecords.readerId, readerId),
        inArray(countedRecords.recordKey, records.map(keyOf)),
      ),
    );
  const before = new Map(stored.map(({ key, counts }) => [key, counts]));
  const reading = records.filter(isReading).filter(isLive);
  const bookIds = reading.map(({ fields }) => String(fields.bookId));
  const books = await findFields(tx, readerId, 'book', bookIds);

  function countsOf({ entity, fields }: SyncedRecord): Count[] {
    if (entity === 'book') return countBook(fields as Fields<'book'>);
    const book = books.get(String(fields.bookId));
    if (!book) return [];
    if (entity === 'readingSession') return countSession(fields as Fields<typeof entity>, timeZone);
    return entity === 'read' ? countRead(fields as Fields<'read'>, book, timeZone) : [];
  }

  return records.map((record) => ({
    record,
    recordKey: keyOf(record),
    before: before.get(keyOf(record)) ?? [],
    after: isLive(record) ? countsOf(record) : [],
  }));
}

export async function storeRecounts(
  tx: Queries,
  readerId: string,
  recounts: readonly Recount[],
): Promise<void> {
  const changed = recounts.filter(({ before, after }) => !isEqual(before, after));
  const stale = changed.filter(({ before }) => before.length > 0).map((each) => each.recordKey);
  const fresh = changed
    .filter(({ after }) => after.length > 0)
    .map((each) => ({ readerId, recordKey: each.recordKey, counts: each.after }));
  if (stale.length > 0) {
    await tx
      .delete(countedRecords)
      .where(and(eq(countedRecords.readerId, readerId), inArray(countedRecords.recordKey, stale)));
  }
  if (fresh.length > 0) await tx.insert(countedRecords).values(fresh);
}

// What a library stores is counted as it is written, so that no edit has to add it up.
import { isMine } from '@rafta/logic/plans';
import type { RecordSource } from '@rafta/logic/sync';
import { isLive, isTrashed } from '@rafta/sync';
import type { Change, Entity, SyncedRecord } from '@rafta/types';
import { and, eq, inArray, isNull, sql } from 'drizzle-orm';
import { chunk, isString, uniq } from 'es-toolkit';
import { MAX_ROWS_PER_STATEMENT, type Queries } from '../../platform/db/database';
import { preparedListQuery } from '../../platform/db/prepared';
import { recordReferences as references, records } from '../../platform/db/tables/sync';
import { trashedRecords } from '../../platform/db/tables/trash';
import { isRecord, storedSize } from './storedRecords';

const WRITING: readonly Entity[] = ['quote', 'note'];

export interface Usage {
  /** Every record that has not been deleted for good, but for housemates' books. */
  recordBytes: number;
  /** The part of that in the trash: trashed records, and the quotes and notes of trashed books. */
  trashBytes: number;
  /** The quotes and notes of the books at hand, by book. Trashed ones are left out. */
  writingBytes: ReadonlyMap<string, number>;
}

const writingByBook = preparedListQuery((db, items) => {
  const { readerId, targetId, entity, id } = references;
  const size = db
    .select({ size: sql`octet_length(${records.body})` })
    .from(records)
    .where(isRecord(records, readerId, entity, id));
  return db
    .select({ bookId: targetId, bytes: sql<number>`sum(${size})` })
    .from(references)
    .leftJoin(trashedRecords, isRecord(trashedRecords, readerId, entity, id))
    .where(
      and(
        eq(readerId, sql.placeholder('readerId')),
        inArray(
          targetId,
          items.map((item) => item('bookId')),
        ),
        inArray(entity, WRITING),
        isNull(trashedRecords.purgeAt),
      ),
    )
    .groupBy(targetId)
    .prepare('writing_by_book');
});

/** For the books that these changes write in, trash, restore or delete. Most edits have none. */
export async function loadWritingBytes(
  tx: Queries,
  readerId: string,
  stored: RecordSource,
  changes: readonly Pick<Change, 'entity' | 'entityId' | 'set'>[],
): Promise<Usage['writingBytes']> {
  const bookIds = changes.flatMap(({ entity, entityId, set }) => {
    if (entity === 'book') return !set || 'trashedAt' in set ? [entityId] : [];
    if (!WRITING.includes(entity)) return [];
    return [set?.bookId, stored.record(entity, entityId)?.fields.bookId].filter(isString);
  });
  const books = uniq(bookIds).map((bookId) => ({ bookId }));
  const found = new Map<string, number>();
  for (const batch of chunk(books, MAX_ROWS_PER_STATEMENT)) {
    const rows = await writingByBook(tx, batch, { readerId });
    for (const { bookId, bytes } of rows) found.set(bookId, bytes);
  }
  return found;
}

/** The usage once `after` has been stored over `before`. */
export function usageAfter(
  usage: Usage,
  before: RecordSource,
  after: RecordSource & { written(): SyncedRecord[] },
): Usage {
  let { recordBytes, trashBytes } = usage;
  const writingBytes = new Map(usage.writingBytes);
  function count(record: SyncedRecord | undefined, sign: 1 | -1): void {
    if (!record || record.deleted || !isMine(record.fields)) return;
    const bytes = sign * storedSize(record);
    recordBytes += bytes;
    if (isTrashed(record)) trashBytes += bytes;
    if (!WRITING.includes(record.entity) || !isLive(record)) return;
    const bookId = String(record.fields.bookId);
    writingBytes.set(bookId, (writingBytes.get(bookId) ?? 0) + bytes);
  }

  for (const record of after.written()) {
    count(before.record(record.entity, record.id), -1);
    count(record, 1);
  }
  for (const [bookId, bytes] of writingBytes) {
    if (isTrashed(before.record('book', bookId))) trashBytes -= usage.writingBytes.get(bookId) ?? 0;
    if (isTrashed(after.record('book', bookId))) trashBytes += bytes;
  }
  return { recordBytes, trashBytes, writingBytes };
}

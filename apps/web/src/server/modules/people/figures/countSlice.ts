import { figureChanges, netCounts, type Count } from '@rafta/logic/people';
import type { SyncedRecord } from '@rafta/types';
import { and, eq, gt, inArray } from 'drizzle-orm';
import { takeWhile } from 'es-toolkit';
import type { Queries } from '../../../platform/db/database';
import { readerCounts } from '../../../platform/db/tables/figures';
import { libraries, records } from '../../../platform/db/tables/sync';
import { findChildren } from '../../sync/storedRecords';
import { isSuspended } from '../visibility';
import { recount, storeRecounts, type CountedReader, type Recount } from './recordCounts';
import { addToFigures, lockFigures } from './storedFigures';

// A slice is one transaction, which other writes wait for, so it is kept to a few milliseconds.
const RECORDS_PER_SLICE = 60;
const COUNTS_PER_SLICE = 400;

async function addToReader(tx: Queries, readerId: string, change: Count[]): Promise<void> {
  if (change.length === 0) return;
  const keys = [...new Set(change.map(({ key }) => key))];
  const before = await tx
    .delete(readerCounts)
    .where(and(eq(readerCounts.readerId, readerId), inArray(readerCounts.key, keys)))
    .returning();
  const after = netCounts([...before, ...change]).map((count) => ({ ...count, readerId }));
  if (after.length > 0) await tx.insert(readerCounts).values(after);
  if (!(await isSuspended(tx, readerId))) await addToFigures(tx, figureChanges(before, after));
}

/** A read counts its book's pages, so it is counted again when the book has been edited. */
async function readsOfEditedBooks(
  tx: Queries,
  reader: CountedReader,
  slice: readonly Recount[],
): Promise<Recount[]> {
  const bookIds = slice
    .filter(({ record, before }) => record.entity === 'book' && before.length > 0)
    .map(({ record }) => record.id);
  const reads = await findChildren(tx, reader.id, bookIds, 'read');
  const others = reads.filter(({ id }) => !slice.some(({ record }) => record.id === id));
  return recount(tx, reader, others.slice(0, COUNTS_PER_SLICE));
}

/** Counts the next few records that a reader has changed since they were last counted. */
export async function countSlice(tx: Queries, reader: CountedReader): Promise<void> {
  await lockFigures(tx);
  const ofLibrary = eq(libraries.readerId, reader.id);
  const [library] = await tx
    .select({ counted: libraries.counted })
    .from(libraries)
    .where(ofLibrary);
  const rows = await tx
    .select({ sequence: records.sequence, body: records.body })
    .from(records)
    .where(and(eq(records.readerId, reader.id), gt(records.sequence, library?.counted ?? 0)))
    .orderBy(records.sequence)
    .limit(RECORDS_PER_SLICE);

  const changed = rows.map(({ body }) => JSON.parse(body) as SyncedRecord);
  let budget = COUNTS_PER_SLICE;
  const slice = takeWhile(
    await recount(tx, reader, changed),
    ({ before, after }) => (budget -= before.length + after.length) >= 0,
  );
  const counted = rows[slice.length - 1]?.sequence;
  if (counted === undefined) return;

  const recounts = [...slice, ...(await readsOfEditedBooks(tx, reader, slice))];
  await storeRecounts(tx, reader.id, recounts);
  const change = netCounts(
    recounts.flatMap(({ after }) => after),
    recounts.flatMap(({ before }) => before),
  );
  await addToReader(tx, reader.id, change);
  await tx.update(libraries).set({ counted }).where(ofLibrary);
}

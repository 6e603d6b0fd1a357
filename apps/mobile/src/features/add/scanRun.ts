import { locateShelf, placeBooks } from '@rafta/logic/shelving';
import type { Library } from '@rafta/logic/sync';
import type { Edit } from '@rafta/types';
import { createStore, type StoreApi } from 'zustand';
import { save } from '@/state/save';

export interface Scan {
  bookId: string;
  /** Where a book that the reader already had stood before. A new book has none. */
  formerShelfId?: string | null;
}

/** The books scanned since the screen opened, in order. A store, as scans come faster than renders. */
export type ScanRun = StoreApi<{ scans: Scan[] }>;

export const createScanRun = (): ScanRun => createStore(() => ({ scans: [] as Scan[] }));

export const scannedIds = (run: ScanRun): string[] =>
  run.getState().scans.map(({ bookId }) => bookId);

export function forgetScan(run: ScanRun, bookId: string): void {
  run.setState(({ scans }) => ({ scans: scans.filter((scan) => scan.bookId !== bookId) }));
}

/** Notes a scan as the latest, or in the place of the book that `insteadOfId` names. */
export function recordScan(run: ScanRun, scan: Scan, insteadOfId?: string): void {
  forgetScan(run, scan.bookId);
  run.setState(({ scans }) => ({
    // The replaced scan stays, unseen, in case an undo brings its book back.
    scans: insteadOfId
      ? scans.flatMap((other) => (other.bookId === insteadOfId ? [other, scan] : other))
      : [...scans, scan],
  }));
}

/** Undoes the scan of a book that the reader already had, which returns to its shelf or to Unplaced. */
export async function putBack(run: ScanRun, { bookId, formerShelfId = null }: Scan): Promise<void> {
  const saved = await save((library) =>
    library.row('book', bookId)?.shelfId === formerShelfId
      ? []
      : placeBooks(library, [bookId], locateShelf(library, formerShelfId) && formerShelfId),
  );
  if (saved) forgetScan(run, bookId);
}

/** Shelves the books that were scanned before a shelf was chosen. */
export function placeWaitingScans(library: Library, run: ScanRun, shelfId: string | null): Edit[] {
  const waiting = scannedIds(run).filter((id) => library.row('book', id)?.shelfId === null);
  return placeBooks(library, waiting, shelfId);
}

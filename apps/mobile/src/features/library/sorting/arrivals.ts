import { isUntitled } from '@rafta/logic/catalogue';
import { planArrivals, type SortPlan } from '@rafta/logic/sorting';
import type { Library } from '@rafta/logic/sync';
import type { Edit } from '@rafta/types';
import { debounce, uniq } from 'es-toolkit';
import { currentLibrary } from '@/state/records';
import { onSaved } from '@/state/save';

/** Lets the batches of one action gather, and its sheet close. */
const SETTLE_MS = 400;

const sortedEdits = new WeakSet<readonly Edit[]>();

/** Marks edits that follow a plan, so that the reader is not told again where those books belong. */
export function asSorted(edits: Edit[]): Edit[] {
  sortedEdits.add(edits);
  return edits;
}

function sortedBookcaseOf(library: Library, bookId: string): string | undefined {
  const shelf = library.row('shelf', library.row('book', bookId)?.shelfId ?? '');
  return shelf && library.row('bookcase', shelf.bookcaseId)?.sortedBy
    ? shelf.bookcaseId
    : undefined;
}

/**
 * Reports the books that the reader, by any means, puts in a bookcase that remembers its order.
 * A scanned book is reported once it has a title. Returns a function that stops it.
 */
export function watchArrivals(report: (bookIds: string[]) => void): () => void {
  const arrived: string[] = [];
  const untitled = new Set<string>();
  const reportSoon = debounce(() => report(arrived.splice(0)), SETTLE_MS);
  const stop = onSaved((edits) => {
    if (sortedEdits.has(edits)) return;
    const library = currentLibrary();
    for (const edit of edits) {
      if (edit.entity !== 'book' || !('set' in edit)) continue;
      const book = library.row('book', edit.entityId);
      const arrives = untitled.delete(edit.entityId) || (edit.set.shelfId && !edit.housekeeping);
      if (!book || !arrives || !sortedBookcaseOf(library, book.id)) continue;
      if (isUntitled(book)) untitled.add(edit.entityId);
      else arrived.push(edit.entityId);
    }
    if (arrived.length > 0) reportSoon();
  });
  return () => {
    stop();
    reportSoon.cancel();
  };
}

/** A plan for each sorted bookcase that these books stand in. */
export function* planAllArrivals(bookIds: readonly string[]): Generator<void, SortPlan[]> {
  const library = currentLibrary();
  const plans: SortPlan[] = [];
  for (const bookcaseId of uniq(bookIds.flatMap((id) => sortedBookcaseOf(library, id) ?? []))) {
    const plan = yield* planArrivals(library, bookcaseId, new Set(bookIds));
    if (plan) plans.push(plan);
  }
  return plans;
}

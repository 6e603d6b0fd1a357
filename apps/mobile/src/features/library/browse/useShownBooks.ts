import {
  countValues,
  createBookSorter,
  filterBooks,
  goneBooks,
  isGone,
  pruneFilter,
  sectionsOf,
  type BookSection,
  type BookSort,
} from '@rafta/logic/books';
import type { Book } from '@rafta/types';
import { memoize, noop } from 'es-toolkit';
import { useCallback, useEffect, useLayoutEffect, useMemo, useState } from 'react';
import { onAbort, withAbortSignal } from '@/lib/abort';
import { scheduleTask, useTask } from '@/lib/scheduler';
import { currentLibrary, useLibrary, useRows } from '@/state/records';
import { useBookView } from './bookView';

interface SortedBooks {
  books: readonly Book[];
  sort: BookSort;
}

export interface ShownBooks extends SortedBooks {
  sections: BookSection[];
  /** How many pass the filters, whatever their status. */
  total: number;
  byStatus: Map<string, number>;
}

/** They outlive the screen, so a second visit sorts only what has changed. */
const sorterFor = memoize(createBookSorter);

function* sortBooks({ books, sort }: SortedBooks): Generator<void, SortedBooks> {
  return { books: yield* sorterFor(sort)(books), sort };
}

/** Sorts the books once after a start, so that their list opens in order. */
export function BookPresorter(): null {
  const [{ sort }] = useBookView();
  const [firstSort] = useState(sort);
  useEffect(() => {
    const sorting = sortBooks({ books: currentLibrary().rows('book'), sort: firstSort });
    return withAbortSignal((signal) => {
      onAbort(signal, () => sorterFor.cache.clear());
      scheduleTask(sorting, { signal, onDone: noop });
    });
  }, [firstSort]);
  return null;
}

/** While a large library is being sorted, the order before stays on screen. */
function useSortedBooks(sort: BookSort): SortedBooks | undefined {
  const books = useRows('book');
  const sortRows = useCallback(() => sortBooks({ books, sort }), [books, sort]);
  return useTask(sortRows).value;
}

/** Null until the books have been sorted once. */
export function useShownBooks(): ShownBooks | null {
  const [{ sort, reversed, filter: chosen }, change] = useBookView();
  const library = useLibrary();
  const sorted = useSortedBooks(sort);
  const filter = useMemo(() => pruneFilter(library, chosen), [chosen, library]);
  useLayoutEffect(() => {
    if (filter !== chosen) change({ filter });
  });
  return useMemo(() => {
    if (!sorted) return null;
    const hidesGone = !filter.ownership && goneBooks(library).length > 0;
    const present = hidesGone ? sorted.books.filter((book) => !isGone(book)) : sorted.books;
    const filtered = filterBooks(library, present, { ...filter, status: undefined });
    const listed = filterBooks(library, filtered, { status: filter.status });
    const sections = sectionsOf(listed, sorted.sort, reversed);
    return {
      sort: sorted.sort,
      books: reversed ? sections.flatMap(({ books }) => books) : listed,
      sections,
      total: filtered.length,
      byStatus: countValues(library, filtered, 'status'),
    };
  }, [filter, library, reversed, sorted]);
}

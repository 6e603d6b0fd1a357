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
  type BookSorter,
} from '@rafta/logic/books';
import type { Book } from '@rafta/types';
import { useCallback, useLayoutEffect, useMemo } from 'react';
import { useAfterFirstFrame } from '@/components/layout/Deferred';
import { useTask } from '@/lib/scheduler';
import { useLibrary, useRows } from '@/state/records';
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

function* sortBooks(
  sorter: BookSorter,
  { books, sort }: SortedBooks,
): Generator<void, SortedBooks> {
  return { books: yield* sorter(books), sort };
}

/** While a large library is being sorted, the order before stays on screen. */
function useSortedBooks(sort: BookSort): SortedBooks | undefined {
  const books = useRows('book');
  const sorter = useMemo(() => createBookSorter(sort), [sort]);
  const drawn = useAfterFirstFrame();
  const sortRows = useCallback(() => sortBooks(sorter, { books, sort }), [books, sort, sorter]);
  return useTask(drawn ? sortRows : null).value;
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

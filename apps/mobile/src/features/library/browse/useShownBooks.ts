import { createBookSorter, filterBooks, groupByStatus, type BookSort } from '@rafta/logic/books';
import type { Book, BookStatus } from '@rafta/types';
import { useCallback, useMemo } from 'react';
import { useAfterFirstFrame } from '@/components/layout/Deferred';
import { useTask } from '@/lib/scheduler';
import { useLibrary, useRows } from '@/state/records';
import { useBookView } from './bookView';

export interface ShownBooks {
  /** What the list holds. */
  books: readonly Book[];
  /** What passes the filters, whatever its status. */
  filtered: readonly Book[];
  byStatus: Record<BookStatus, Book[]>;
}

/** While a large library is being sorted, the order before stays on screen. */
function useSortedBooks(sort: BookSort): readonly Book[] | null {
  const rows = useRows('book');
  const sorter = createBookSorter(sort);
  const drawn = useAfterFirstFrame();
  const sortRows = useCallback(() => sorter(rows), [sorter, rows]);
  return useTask(drawn ? sortRows : null).value ?? null;
}

/** Null until the books have been sorted once. */
export function useShownBooks(): ShownBooks | null {
  const [{ sort, status, filter }] = useBookView();
  const library = useLibrary();
  const sorted = useSortedBooks(sort);
  const groups = useMemo(() => {
    const filtered = sorted && filterBooks(library, sorted, filter);
    return filtered && { filtered, byStatus: groupByStatus(filtered) };
  }, [filter, library, sorted]);
  return groups && { ...groups, books: status ? groups.byStatus[status] : groups.filtered };
}

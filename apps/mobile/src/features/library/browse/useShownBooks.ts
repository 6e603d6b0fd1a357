import {
  createBookSorter,
  isFirstListView,
  keptOpening,
  listBooks,
  pruneFilter,
  type BookListing,
  type BookSort,
} from '@rafta/logic/books';
import type { Book } from '@rafta/types';
import { memoize, noop } from 'es-toolkit';
import { useEffect, useLayoutEffect, useMemo, useState } from 'react';
import { onAbort, withAbortSignal } from '@/lib/abort';
import { scheduleTask, useTask } from '@/lib/scheduler';
import { currentLibrary, useLibrary, useLibraryValue } from '@/state/records';
import { useBookView } from './bookView';

interface SortedBooks {
  books: readonly Book[];
  sort: BookSort;
}

/** They outlive the screen, so a second visit sorts only what has changed. */
const sorterFor = memoize(createBookSorter);

/** By the rows that were sorted, so that a visit with nothing changed is drawn in one pass. */
const lastSorted = new WeakMap<readonly Book[], SortedBooks>();

function* sortBooks({ books, sort }: SortedBooks): Generator<void, SortedBooks> {
  const known = lastSorted.get(books);
  const sorted = known?.sort === sort ? known : { books: yield* sorterFor(sort)(books), sort };
  lastSorted.set(books, sorted);
  return sorted;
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
function useSortedBooks(sort: BookSort, isWanted: boolean): SortedBooks | undefined {
  const books = useLibraryValue((library) => (isWanted ? library.rows('book') : undefined));
  const sortRows = useMemo(() => books && (() => sortBooks({ books, sort })), [books, sort]);
  const [known] = useState(() => books && lastSorted.get(books));
  return useTask(sortRows ?? null).value ?? (known?.sort === sort ? known : undefined);
}

/** During a start, the list's first screen stands in for it. Otherwise null until the books are sorted. */
export function useShownBooks(): BookListing | null {
  const [view, change] = useBookView();
  const { sort, reversed, filter: chosen } = view;
  const library = useLibrary();
  const isFirstView = isFirstListView(view);
  const kept = useLibraryValue((current) => (isFirstView ? keptOpening(current) : undefined));
  const [opening] = useState(kept);
  const sorted = useSortedBooks(sort, !kept);
  const filter = useMemo(() => pruneFilter(library, chosen), [chosen, library]);
  useLayoutEffect(() => {
    if (filter !== chosen) change({ filter });
  });
  const listing = useMemo(
    () => sorted && listBooks(library, sorted.books, { sort: sorted.sort, reversed, filter }),
    [filter, library, reversed, sorted],
  );
  return listing ?? (isFirstView ? (kept ?? opening) : undefined) ?? null;
}

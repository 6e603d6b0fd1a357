import { bookPredicate, countConditions, pruneFilter, type BookFilter } from '@rafta/logic/books';
import { searchLibrary } from '@rafta/logic/search';
import type { Book } from '@rafta/types';
import { isEqual } from 'es-toolkit';
import { useCallback, useDeferredValue, useMemo, useState } from 'react';
import { useTask } from '@/lib/scheduler';
import { useLibrary } from '@/state/records';

/** Which books are lit, while the rest are dimmed. Null while nothing is asked for. */
export type IsLit = ((book: Book) => boolean) | null;

export interface Spotlight {
  filter: BookFilter;
  onFilter: (filter: BookFilter) => void;
  /** Undefined while the search field is closed. */
  query: string | undefined;
  onQuery: (query: string | undefined) => void;
  isLit: IsLit;
}

/** Starts from what the screen was asked to show, and follows the reader from there. */
export function useSpotlight(asked: BookFilter & { query?: string }): Spotlight {
  const { query: askedQuery, ...askedFilter } = asked;
  const [chosen, onFilter] = useState<BookFilter>(askedFilter);
  const [query, onQuery] = useState(askedQuery);
  const [lastAsked, setLastAsked] = useState(asked);
  if (!isEqual(asked, lastAsked)) {
    setLastAsked(asked);
    onFilter(askedFilter);
    onQuery(askedQuery);
  }

  const library = useLibrary();
  const filter = useMemo(() => pruneFilter(library, chosen), [chosen, library]);
  const words = query?.trim() ?? '';
  const search = useCallback(
    () => searchLibrary(library, words, { limit: Infinity, entities: ['book'] }),
    [library, words],
  );
  const answer = useTask(words ? search : null).value;
  const hits = words ? answer?.hits : undefined;
  const isLit = useMemo(() => {
    if (!hits && countConditions(filter) === 0) return null;
    const passes = bookPredicate(library, filter, { anySpelling: true });
    const found = hits && new Set(hits.map(({ bookId }) => bookId));
    return (book: Book): boolean => (!found || found.has(book.id)) && passes(book);
  }, [library, filter, hits]);
  return { filter, onFilter, query, onQuery, isLit: useDeferredValue(isLit) };
}

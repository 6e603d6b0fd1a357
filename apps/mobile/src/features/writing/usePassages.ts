import { inPageOrder, newestFirst, type Passage, type PassageKind } from '@rafta/logic/writing';
import { partition, uniq } from 'es-toolkit';
import { useMemo } from 'react';
import { useLibraryValue, useLoaded } from '@/state/records';
import { useLibrarySearch } from '@/entities/search/useLibrarySearch';

const SEARCHED = { quote: ['quote', 'book'], note: ['note', 'book'] } as const;

export interface Passages {
  total: number;
  shown: Passage[];
  /** False while more may still load. */
  settled: boolean;
}

/** The passages of one book or of all, filtered by their text or their book's title and author. */
export function usePassages(entity: PassageKind, query: string, bookId?: string): Passages {
  const rows = useLibraryValue((library) =>
    bookId ? library.children(entity, bookId) : library.rows(entity),
  );
  const loaded = useLoaded();
  const all = useMemo(() => (bookId ? inPageOrder(rows) : newestFirst(rows)), [bookId, rows]);
  const { hits, complete } = useLibrarySearch(query, {
    limit: Infinity,
    entities: SEARCHED[entity],
  });
  const shown = useMemo(() => {
    if (query === '') return all;
    const exactThenClose = partition(hits, ({ isClose }) => !isClose).flatMap((some) => {
      const found = new Set(some.map(({ id }) => id));
      return all.filter((each) => found.has(each.id) || (!bookId && found.has(each.bookId)));
    });
    return uniq(exactThenClose);
  }, [all, bookId, hits, query]);
  return { total: rows.length, shown, settled: query === '' ? loaded : complete };
}

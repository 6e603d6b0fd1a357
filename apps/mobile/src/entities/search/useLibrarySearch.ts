import type { SearchOptions, SearchResult } from '@rafta/logic/search';
import { useIsFocused } from '@react-navigation/native';
import { useEffect, useMemo, useSyncExternalStore } from 'react';
import { useLoaded } from '@/state/records';
import { openSearchIndex, searchIndex } from './searchIndex';

const holdStill = (): (() => void) => () => undefined;

/** Searches the reader's own records. Until `complete`, more hits may still turn up. */
export function useLibrarySearch(
  query: string,
  { limit, entities }: SearchOptions,
): SearchResult & { complete: boolean } {
  const index = useSyncExternalStore(
    useIsFocused() ? searchIndex.subscribe : holdStill,
    searchIndex.getState,
  );
  const loaded = useLoaded();
  useEffect(() => openSearchIndex(), []);
  const found = useMemo(
    () => index.search?.find(query, { limit, entities }) ?? { hits: [], total: 0 },
    [entities, index, limit, query],
  );
  return { ...found, complete: loaded && index.complete };
}

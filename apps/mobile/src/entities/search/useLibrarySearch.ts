import { LibrarySearch, type SearchOptions, type SearchResult } from '@rafta/logic/search';
import type { RowUpdate } from '@rafta/logic/sync';
import { useIsFocused } from '@react-navigation/native';
import { noop } from 'es-toolkit';
import { useEffect, useMemo, useSyncExternalStore } from 'react';
import { createStore } from 'zustand';
import { scheduleTask } from '@/lib/scheduler';
import { onReplicaChange } from '@/state/activeReplica';
import { currentLibrary, useLoaded } from '@/state/records';

interface SearchIndex {
  search: LibrarySearch | null;
  /** False while rows are still being read, when a query may miss some. */
  complete: boolean;
}

/** How often the results on screen refresh while the index is being built. */
const ROWS_PER_REFRESH = 2500;

const searchIndex = createStore<SearchIndex>(() => ({ search: null, complete: false }));

/** Builds the index when it is first wanted, and keeps it current until the account closes. */
function openSearchIndex(): void {
  if (searchIndex.getState().search) return;
  const library = currentLibrary();
  const search = new LibrarySearch();
  const jobs: Iterable<void>[] = [];
  const closing = new AbortController();

  function* work(): Generator<void, void> {
    let rows = 0;
    for (const job of jobs) {
      for (const step of job) {
        if (++rows % ROWS_PER_REFRESH === 0) searchIndex.setState({ complete: false });
        yield step;
      }
    }
    jobs.length = 0;
  }

  function* applyUpdates(updates: RowUpdate[]): Generator<void, void> {
    for (const update of updates) yield search.update(update);
  }

  function queue(job: Iterable<void>): void {
    if (jobs.push(job) > 1) return;
    scheduleTask(work(), {
      signal: closing.signal,
      onDone: () => searchIndex.setState({ complete: true }),
    });
  }

  const unsubscribe = onReplicaChange((updates) => {
    if (currentLibrary() !== library) {
      closing.abort();
      unsubscribe();
      searchIndex.setState(searchIndex.getInitialState());
    } else if (updates.length > 0) {
      queue(applyUpdates(updates));
    }
  });
  searchIndex.setState({ search });
  queue(search.read(library));
}

const skipSubscription = (): (() => void) => noop;

// `search` grows in place, and only the state around it is new each time. Passing that state whole
// keeps the React Compiler from caching the result by `search` alone.
const find = (
  { search }: ReturnType<typeof searchIndex.getState>,
  query: string,
  options: SearchOptions,
): SearchResult => search?.find(query, options) ?? { hits: [], total: 0 };

/** Searches the reader's own records. Until `complete`, more hits may still turn up. */
export function useLibrarySearch(
  query: string,
  { limit, entities }: SearchOptions,
): SearchResult & { complete: boolean } {
  const index = useSyncExternalStore(
    useIsFocused() ? searchIndex.subscribe : skipSubscription,
    searchIndex.getState,
  );
  const loaded = useLoaded();
  useEffect(() => openSearchIndex(), []);
  const found = useMemo(
    () => find(index, query, { limit, entities }),
    [entities, index, limit, query],
  );
  return { ...found, complete: loaded && index.complete };
}

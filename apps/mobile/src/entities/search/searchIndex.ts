import { LibrarySearch } from '@rafta/logic/search';
import type { RowUpdate } from '@rafta/logic/sync';
import { createStore } from 'zustand';
import { scheduleTask } from '@/lib/scheduler';
import { onReplicaChange } from '@/state/activeReplica';
import { currentLibrary } from '@/state/records';

interface SearchIndex {
  search: LibrarySearch | null;
  /** False while rows are still being read, when a query may miss some. */
  complete: boolean;
}

/** How often the results on screen catch up with a long run of reading. */
const ROWS_A_REPORT = 2500;

export const searchIndex = createStore<SearchIndex>(() => ({ search: null, complete: false }));

/** Builds the index when it is first wanted, and keeps it current until the account closes. */
export function openSearchIndex(): void {
  if (searchIndex.getState().search) return;
  const library = currentLibrary();
  const search = new LibrarySearch();
  const jobs: Iterable<void>[] = [];
  const closing = new AbortController();

  function* work(): Generator<void, void> {
    let rows = 0;
    for (const job of jobs) {
      for (const step of job) {
        if (++rows % ROWS_A_REPORT === 0) searchIndex.setState({ complete: false });
        yield step;
      }
    }
    jobs.length = 0;
  }

  function* follow(updates: RowUpdate[]): Generator<void, void> {
    for (const update of updates) yield search.update(update);
  }

  function queue(job: Iterable<void>): void {
    if (jobs.push(job) > 1) return;
    scheduleTask(work(), {
      signal: closing.signal,
      onDone: () => searchIndex.setState({ complete: true }),
    });
  }

  const stopFollowing = onReplicaChange((updates) => {
    if (currentLibrary() !== library) {
      closing.abort();
      stopFollowing();
      searchIndex.setState(searchIndex.getInitialState());
    } else if (updates.length > 0) {
      queue(follow(updates));
    }
  });
  searchIndex.setState({ search });
  queue(search.read(library));
}

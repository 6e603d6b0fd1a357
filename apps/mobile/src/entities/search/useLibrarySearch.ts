import {
  SEARCHED_ENTITIES,
  searchLibrary,
  type SearchOptions,
  type SearchResult,
} from '@rafta/logic/search';
import type { Library } from '@rafta/logic/sync';
import { useCallback } from 'react';
import { useTask } from '@/lib/scheduler';
import { useLibrary, useLoaded } from '@/state/records';

interface Answer extends SearchResult {
  /** False while some kind of record has yet to be searched. */
  complete: boolean;
}

const NO_ANSWER: Answer = { query: '', hits: [], total: 0, complete: false };

function* answer(
  library: Library,
  query: string,
  { limit, entities }: Required<SearchOptions>,
  booksOnly: boolean,
): Generator<void, Answer> {
  const searched = entities.filter((entity) => !booksOnly || entity === 'book');
  const result = yield* searchLibrary(library, query, { limit, entities: searched });
  return { ...result, complete: searched.length === entities.length };
}

/**
 * Searches the reader's own records. The last answer stays until the next is ready, and until
 * `complete` more hits may still turn up. `entities` must keep its identity.
 */
export function useLibrarySearch(
  query: string,
  { limit, entities = SEARCHED_ENTITIES }: SearchOptions,
): Answer {
  const library = useLibrary();
  const loaded = useLoaded();
  // A book need not wait for the quotes and notes to be prepared.
  const prepare = useCallback(
    () => searchLibrary(library, '', { limit: 0, entities }),
    [entities, library],
  );
  const booksOnly = !useTask(loaded ? prepare : null).value;
  const search = useCallback(
    () => answer(library, query, { limit, entities }, booksOnly),
    [booksOnly, entities, library, limit, query],
  );
  const found = useTask(search).value ?? NO_ANSWER;
  if (query === '') return { ...NO_ANSWER, complete: loaded };
  return { ...found, complete: found.complete && found.query !== '' };
}

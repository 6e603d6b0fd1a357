import {
  SEARCHED_ENTITIES,
  searchLibrary,
  type SearchOptions,
  type SearchResult,
} from '@rafta/logic/search';
import { locate } from '@rafta/logic/shelving';
import type { Library } from '@rafta/logic/sync';
import { readTogether, whenReadable } from '@rafta/sync';
import { startTransition, useCallback, useEffect, useState } from 'react';
import { useTask } from '@/lib/scheduler';
import { useLibrary } from '@/state/records';

interface Answer extends SearchResult {
  /** False while some kind of record has yet to be searched. */
  complete: boolean;
}

const NO_ANSWER: Answer = { query: '', hits: [], total: 0, complete: false };

/** As many as show above the keyboard. The rest fill in. */
const HITS_READ_AHEAD = 4;

/** During a start, this first fetches the prepared texts, and afterwards what the best hits show. */
function* search(
  library: Library,
  query: string,
  options: Required<SearchOptions>,
): Generator<void | Promise<unknown>, SearchResult> {
  const readAll = <Item>(items: readonly Item[], read: (item: Item) => unknown): Promise<unknown> =>
    whenReadable(() => readTogether(items, read));
  if (library.kept) yield readAll(options.entities, (entity) => library.kept?.searchTexts(entity));
  const result = yield* searchLibrary(library, query, options);
  if (library.kept) {
    yield readAll(result.hits.slice(0, HITS_READ_AHEAD), ({ entity, id, bookId }) => [
      library.row(entity, id),
      library.children('loan', bookId),
      locate(library, bookId),
    ]);
  }
  return result;
}

function* answer(
  library: Library,
  query: string,
  { limit, entities }: Required<SearchOptions>,
  booksOnly: boolean,
): Generator<void | Promise<unknown>, Answer> {
  const searched = entities.filter((entity) => !booksOnly || entity === 'book');
  const result = yield* search(library, query, { limit, entities: searched });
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
  // A book need not wait for the quotes and notes to be prepared.
  const prepare = useCallback(
    () => search(library, '', { limit: 0, entities }),
    [entities, library],
  );
  const [hasAnswered, setHasAnswered] = useState(false);
  const booksOnly = !useTask(hasAnswered || !library.kept ? prepare : null).value;
  const find = useCallback(
    () => answer(library, query, { limit, entities }, booksOnly),
    [booksOnly, entities, library, limit, query],
  );
  const found = useTask(find).value ?? NO_ANSWER;
  useEffect(() => {
    if (found.query !== '') startTransition(() => setHasAnswered(true));
  }, [found.query]);
  if (query === '') return { ...NO_ANSWER, complete: true };
  return { ...found, complete: found.complete && found.query !== '' };
}

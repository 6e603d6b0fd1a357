import {
  SEARCHED_ENTITIES,
  searchIndexed,
  searchLibrary,
  type SearchOptions,
  type SearchResult,
} from '@rafta/logic/search';
import { locate } from '@rafta/logic/shelving';
import type { IndexedBook, Library } from '@rafta/logic/sync';
import { readTogether, whenReadable } from '@rafta/sync';
import { useIsFocused } from '@react-navigation/native';
import { startTransition, useCallback, useEffect, useState } from 'react';
import { useTask } from '@/lib/scheduler';
import { useLibrary } from '@/state/records';

interface Answer extends SearchResult {
  /** False while some field or kind of record has yet to be searched. */
  complete: boolean;
}

type Steps<Result> = Generator<void | Promise<unknown>, Result>;

const NO_ANSWER: Answer = { query: '', hits: [], total: 0, complete: false };

/** As many as show above the keyboard. The rest fill in. */
const HITS_READ_AHEAD = 4;
/** During a start, reading every prepared text waits until an answer has stood for this long. */
const PAUSE_MS = 400;

const readAll = <Item>(items: readonly Item[], read: (item: Item) => unknown): Promise<unknown> =>
  whenReadable(() => readTogether(items, read));

function* scan(
  library: Library,
  query: string,
  options: Required<SearchOptions>,
): Steps<SearchResult> {
  if (library.kept) yield readAll(options.entities, (entity) => library.kept?.searchTexts(entity));
  return yield* searchLibrary(library, query, options);
}

function* lookUp(library: Library, query: string, limit: number): Steps<SearchResult> {
  let books: IndexedBook[] | undefined;
  yield whenReadable(() => (books = library.kept?.indexedBooks(query)));
  return yield* searchIndexed(books ?? [], query, limit);
}

/** Until all is prepared, the first of these that finds anything: the index, the books, everything. */
function* bestAtHand(
  library: Library,
  query: string,
  { limit, entities }: Required<SearchOptions>,
  isPrepared: boolean,
): Steps<Answer> {
  if (query === '') return NO_ANSWER;
  if (!isPrepared && entities.includes('book')) {
    const indexed = library.kept && (yield* lookUp(library, query, limit));
    if (indexed?.total) return { ...indexed, complete: false };
    const books = yield* scan(library, query, { limit, entities: ['book'] });
    if (books.total > 0) return { ...books, complete: entities.length === 1 };
  }
  return { ...(yield* scan(library, query, { limit, entities })), complete: true };
}

/** During a start, this also fetches what the best hits show. */
function* answer(...[library, ...asked]: Parameters<typeof bestAtHand>): Steps<Answer> {
  const found = yield* bestAtHand(library, ...asked);
  if (library.kept) {
    yield readAll(found.hits.slice(0, HITS_READ_AHEAD), ({ entity, id, bookId }) => [
      library.row(entity, id),
      library.children('loan', bookId),
      locate(library, bookId),
    ]);
  }
  return found;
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
  const [hasPaused, setHasPaused] = useState(!library.kept);
  const prepare = useCallback(() => scan(library, '', { limit: 0, entities }), [entities, library]);
  // A hit that is being opened should not have to share the processor.
  const isFocused = useIsFocused();
  const isPrepared = !!useTask(hasPaused && isFocused ? prepare : null).value;
  const find = useCallback(
    () => answer(library, query, { limit, entities }, isPrepared),
    [entities, isPrepared, library, limit, query],
  );
  const { value: found = NO_ANSWER, pending } = useTask(find);
  useEffect(() => {
    if (hasPaused || pending) return undefined;
    const timer = setTimeout(() => startTransition(() => setHasPaused(true)), PAUSE_MS);
    return () => clearTimeout(timer);
  }, [hasPaused, pending, query]);
  return query === '' ? { ...NO_ANSWER, complete: true } : found;
}

import {
  collectionSuggestions,
  stillApplies,
  withoutDismissed,
  type CollectionSuggestion,
} from '@rafta/logic/collection';
import type { Book } from '@rafta/types';
import { useCallback, useMemo } from 'react';
import { useTask } from '@/lib/scheduler';
import { useLibrary, useLoaded, useRows } from '@/state/records';

/** The index, the list and each page ask about the same books. */
const cache = new WeakMap<readonly Book[], CollectionSuggestion[]>();

function* cachedSuggestions(books: readonly Book[]): Generator<void, CollectionSuggestion[]> {
  const found = cache.get(books) ?? (yield* collectionSuggestions(books));
  cache.set(books, found);
  return found;
}

/** What the reader has yet to accept or dismiss. Undefined until that is known. */
export function useSuggestions(): CollectionSuggestion[] | undefined {
  const library = useLibrary();
  const loaded = useLoaded();
  const books = useRows('book');
  const findAll = useCallback(() => cachedSuggestions(books), [books]);
  const { value } = useTask(findAll);
  return useMemo(
    () =>
      loaded && value
        ? withoutDismissed(library, value).filter((found) => stillApplies(library, found))
        : undefined,
    [library, loaded, value],
  );
}

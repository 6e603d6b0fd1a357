import { copiesOf } from '@rafta/logic/books';
import { normalIsbn } from '@rafta/logic/isbn';
import type { Book } from '@rafta/types';
import { currentLibrary, onRowUpdates, useLibraryValue } from '@/state/records';

/** A cache by ISBN. Every row asks again after each save, which must not scan the library. */
const idsByIsbn = new Map<string | null, Set<string>>();

const idsWithSameIsbn = (book: Book | undefined): Set<string> | undefined =>
  idsByIsbn.get(normalIsbn(book?.isbn ?? ''));

// Subscribed first, so the cache is updated before any screen reads it.
onRowUpdates((updates) => {
  if (idsByIsbn.size === 0) return;
  for (const { entity, before, after } of updates) {
    if (entity !== 'book' || before?.isbn === after?.isbn) continue;
    if (before) idsWithSameIsbn(before)?.delete(before.id);
    if (after) idsWithSameIsbn(after)?.add(after.id);
  }
});

export function ownedCopies(typed: string | null): Book[] {
  const [library, isbn] = [currentLibrary(), normalIsbn(typed ?? '')];
  if (!isbn) return [];
  const ids = idsByIsbn.get(isbn) ?? new Set(copiesOf(library, isbn).map(({ id }) => id));
  idsByIsbn.set(isbn, ids);
  return [...ids]
    .flatMap((id) => library.row('book', id) ?? [])
    .filter(({ ownership }) => ownership === 'owned');
}

export const useOwnedCopy = (isbn: string | null, besidesId?: string): Book | undefined =>
  useLibraryValue(() => ownedCopies(isbn).find(({ id }) => id !== besidesId));

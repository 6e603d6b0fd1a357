import { copiesOf } from '@rafta/logic/books';
import { normalIsbn } from '@rafta/logic/isbn';
import type { Book } from '@rafta/types';
import { currentLibrary, onRowUpdates, useLibraryValue } from '@/state/records';

/** Every row asks again after every save, so the library is walked only once for each number. */
const idsByIsbn = new Map<string | null, Set<string>>();

const idsBeside = (book: Book | undefined): Set<string> | undefined =>
  idsByIsbn.get(normalIsbn(book?.isbn ?? ''));

// Listens from the start, and so hears of a change before any screen does.
onRowUpdates((updates) => {
  if (idsByIsbn.size === 0) return;
  for (const { entity, before, after } of updates) {
    if (entity !== 'book' || before?.isbn === after?.isbn) continue;
    if (before) idsBeside(before)?.delete(before.id);
    if (after) idsBeside(after)?.add(after.id);
  }
});

export function ownedCopies(typed: string | null): Book[] {
  const [library, isbn] = [currentLibrary(), normalIsbn(typed ?? '')];
  if (!isbn) return [];
  const ids = idsByIsbn.get(isbn) ?? new Set(copiesOf(library, isbn).map(({ id }) => id));
  idsByIsbn.set(isbn, ids);
  return [...ids].flatMap((id) => library.row('book', id) ?? []);
}

export const useOwnedCopy = (isbn: string | null, besidesId?: string): Book | undefined =>
  useLibraryValue(() => ownedCopies(isbn).find(({ id }) => id !== besidesId));

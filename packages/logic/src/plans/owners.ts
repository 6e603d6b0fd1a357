import { LIMITS, type Book, type Row } from '@rafta/types';
import type { Library } from '../library';

/** Takes a book's row or its stored fields. */
export const isMine = (book: { readonly ownerId?: unknown }): boolean => !book.ownerId;

/** A book counts once in figures: neither a housemate's copy does, nor what they kept of it. */
export const isOwnersCopy = (
  book: Partial<Pick<Book, 'ownerId' | 'keptAt' | 'ownership'>>,
): boolean => isMine(book) && !(book.keptAt && book.ownership === 'neverOwned');

/** When a housemate's Pro ended, in epoch milliseconds, or null while it is in force. */
export function lapseOf({ proUntil }: Row<'housemate'>, now: number): number | null {
  const endsAt = proUntil === null ? Infinity : Date.parse(proUntil);
  return endsAt <= now ? endsAt : null;
}

/** A book is open or locked by its owner's plan. `isFree` tells of the reader's own. */
export function isLockedBook(
  library: Library,
  { id, ownerId }: Pick<Book, 'id' | 'ownerId'>,
  { isFree, now }: { isFree: boolean; now: number },
): boolean {
  if (ownerId === null) return isFree && !library.firstBooks(LIMITS.freeBooks).includes(id);
  const owner = library.row('housemate', ownerId);
  return !!owner && lapseOf(owner, now) !== null && !owner.openBookIds.includes(id);
}

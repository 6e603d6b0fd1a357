import type { Book, Edit, Fields } from '@rafta/types';
import { newId } from '../ids';
import type { Library } from '../library';
import { orderedBooks } from './ordered';
import { isShelvable } from './shelvable';
import { insertionAt, ORDER_STEP } from './sparseOrder';

type BookFields = Partial<Fields<'book'>>;

/** A book about to be added. It gets a new id unless it brings one. */
export type NewBook = BookFields & { title: string; id?: string };

function shelve(
  standing: readonly Book[],
  arrivals: readonly (BookFields & { id: string })[],
  shelfId: string | null,
  index = standing.length,
): Edit[] {
  // In Unplaced the latest arrivals come first, where the reader will look for them.
  const at = shelfId === null ? 0 : index;
  const insertion = insertionAt(standing, (book) => book.shelfOrder, at, arrivals.length);
  return [
    ...arrivals.map(({ id, ...fields }, nth): Edit => {
      const set = { ...fields, shelfId, shelfOrder: insertion.orderAt(nth) };
      return { entity: 'book', entityId: id, set };
    }),
    ...insertion.renumbered.map(({ item, order }): Edit => ({
      entity: 'book',
      entityId: item.id,
      set: { shelfOrder: order },
      housekeeping: true,
    })),
  ];
}

export const isBox = (library: Library, shelfId: string | null): boolean =>
  library.row('bookcase', library.row('shelf', shelfId ?? '')?.bookcaseId ?? '')?.kind === 'box';

/** For numbering a whole shelf afresh. Unless the book has moved, that is housekeeping. */
export function placeAt(book: Book, shelfId: string, index: number, isMoved = false): Edit[] {
  const shelfOrder = (index + 1) * ORDER_STEP;
  const isOnShelf = book.shelfId === shelfId;
  if (isOnShelf && book.shelfOrder === shelfOrder) return [];
  return isOnShelf && !isMoved
    ? [{ entity: 'book', entityId: book.id, set: { shelfOrder }, housekeeping: true }]
    : [{ entity: 'book', entityId: book.id, set: { shelfId, shelfOrder } }];
}

/**
 * Stands books side by side on a shelf, or on top of Unplaced. `index` counts the other books to
 * their left; without it they go to the end.
 */
export function placeBooks(
  library: Library,
  bookIds: readonly string[],
  shelfId: string | null,
  index?: number,
): Edit[] {
  const moving = new Set(
    bookIds.filter((id) => {
      const book = library.row('book', id);
      return book !== undefined && isShelvable(book) && (shelfId !== null || book.shelfId !== null);
    }),
  );
  if (moving.size === 0) return [];
  const books = orderedBooks(library, shelfId);
  const standing = shelfId === null ? books : books.filter((book) => !moving.has(book.id));
  const arrivals = Array.from(moving, (id) => {
    const book = library.row('book', id);
    // Only a move from box to box leaves true where the book was packed from.
    const forgets = book?.packedFrom && !(isBox(library, book.shelfId) && isBox(library, shelfId));
    return forgets ? { id, packedFrom: null } : { id };
  });
  return shelve(standing, arrivals, shelfId, index);
}

/**
 * Drops dragged books into a gap. Only the held one has left its place so far, so `gapIndex` still
 * counts the others.
 */
export function dropBooks(
  library: Library,
  { heldId, ids }: { heldId: string; ids: readonly string[] },
  shelfId: string | null,
  gapIndex: number,
): Edit[] {
  if (shelfId === null || ids.length === 1) return placeBooks(library, ids, shelfId, gapIndex);
  const moving = new Set(ids);
  const before = orderedBooks(library, shelfId)
    .filter(({ id }) => id !== heldId)
    .slice(0, gapIndex);
  return placeBooks(library, ids, shelfId, before.filter(({ id }) => !moving.has(id)).length);
}

/** Creates books in order at a shelf's end, or on top of Unplaced. The nth edit is the nth book's. */
export function addBooks(
  library: Library,
  books: readonly NewBook[],
  shelfId: string | null,
): Edit[] {
  const arrivals = books.map((book) => ({ ...book, id: book.id ?? newId() }));
  return shelve(orderedBooks(library, shelfId), arrivals, shelfId);
}

import type { Book, Edit, Fields } from '@rafta/types';
import { newId } from '../ids';
import type { Library } from '../library';
import { orderedBooks } from './ordered';
import { isShelvable } from './shelvable';
import { insertionAt } from './sparseOrder';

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
  const arrivals = Array.from(moving, (id) => ({ id }));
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

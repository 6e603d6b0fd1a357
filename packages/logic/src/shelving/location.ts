import type { Bookcase, Room, Shelf } from '@rafta/types';
import type { Library } from '../library';
import { indexOnShelf, orderedShelves } from './ordered';

export interface ShelfLocation {
  room: Room;
  bookcase: Bookcase;
  shelf: Shelf;
  /** From the top, starting at 1. */
  shelfNumber: number;
}

interface BookLocation extends ShelfLocation {
  /** From the left, starting at 1. */
  position: number;
}

export function locateShelf(library: Library, shelfId: string | null): ShelfLocation | null {
  const shelf = shelfId === null ? undefined : library.row('shelf', shelfId);
  const bookcase = shelf && library.row('bookcase', shelf.bookcaseId);
  const room = bookcase && library.row('room', bookcase.roomId);
  if (!shelf || !bookcase || !room) return null;
  const shelfNumber =
    orderedShelves(library, bookcase.id).findIndex(({ id }) => id === shelfId) + 1;
  return { room, bookcase, shelf, shelfNumber };
}

/** Where a book stands; `null` if it is Unplaced or unknown. */
export function locate(library: Library, bookId: string): BookLocation | null {
  const book = library.row('book', bookId);
  const place = book && locateShelf(library, book.shelfId);
  return book && place ? { ...place, position: indexOnShelf(library, book) + 1 } : null;
}

/** Books out on loan. They keep their place on the shelf. */
export function lentBookIds(library: Library): Set<string> {
  const open = library.rows('loan').filter((loan) => loan.state === 'out');
  return new Set(open.map((loan) => loan.bookId));
}

import type { Bookcase, Room, Shelf } from '@rafta/types';
import type { Library } from '../library';
import { indexOnShelf, tiersOf } from './ordered';

export type PlaceKind = 'shelf' | 'backRow' | 'pile' | 'box';

export interface ShelfLocation {
  kind: PlaceKind;
  room: Room;
  bookcase: Bookcase;
  shelf: Shelf;
  /** The shelf that gives a back row its name. For any other row, `shelf` itself. */
  front: Shelf;
  /** From the top, starting at 1. A back row has the number of its shelf. */
  shelfNumber: number;
}

export interface BookLocation extends ShelfLocation {
  /** From the left, or from the top of a pile, starting at 1. */
  position: number;
}

/** Every row of a bookcase, pile or box, in the order of `orderedShelves`. */
export function locateShelves(library: Library, bookcaseId: string): ShelfLocation[] {
  const bookcase = library.row('bookcase', bookcaseId);
  const room = bookcase && library.row('room', bookcase.roomId);
  if (!bookcase || !room) return [];
  const kind = bookcase.kind === 'shelves' ? 'shelf' : bookcase.kind;
  return tiersOf(library, bookcaseId).flatMap(({ front, back }, index): ShelfLocation[] => {
    const place = { kind, room, bookcase, shelf: front, front, shelfNumber: index + 1 } as const;
    return back ? [place, { ...place, kind: 'backRow', shelf: back }] : [place];
  });
}

export function locateShelf(library: Library, shelfId: string | null): ShelfLocation | null {
  const row = shelfId === null ? undefined : library.row('shelf', shelfId);
  if (!row) return null;
  return locateShelves(library, row.bookcaseId).find(({ shelf }) => shelf.id === shelfId) ?? null;
}

/** The position that a reader would give the book at `index` among `count`. */
export const positionAt = (kind: PlaceKind, index: number, count: number): number =>
  kind === 'pile' ? count - index : index + 1;

export const indexAtPosition = (kind: PlaceKind, position: number, count: number): number =>
  kind === 'pile' ? count - position : position - 1;

/** Where a book stands; `null` if it is Unplaced or unknown. */
export function locate(library: Library, bookId: string): BookLocation | null {
  const book = library.row('book', bookId);
  const place = book && locateShelf(library, book.shelfId);
  if (!book || !place) return null;
  const count = library.count('book', place.shelf.id);
  return { ...place, position: positionAt(place.kind, indexOnShelf(library, book), count) };
}

/** Books out on loan. They keep their place on the shelf. */
export function lentBookIds(library: Library): Set<string> {
  const open = library.rows('loan').filter((loan) => loan.state === 'out');
  return new Set(open.map((loan) => loan.bookId));
}

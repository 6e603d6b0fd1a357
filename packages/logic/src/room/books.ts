import type { Book } from '@rafta/types';
import { layOutShelf, lengthOfFirst, slotAt, spineOf, type SpineLook } from '../shelving';
import {
  BOOKCASE,
  bookcasesBetween,
  SPINE_SCALE,
  type PlacedShelf,
  type RoomLayout,
} from './layout';

/** A spine, by its lower left corner. */
export interface PlacedBook {
  book: Book;
  look: SpineLook;
  x: number;
  y: number;
  width: number;
  height: number;
}

function place(shelf: PlacedShelf, book: Book, left: number): PlacedBook {
  const look = spineOf(book);
  return {
    book,
    look,
    x: shelf.x + left * SPINE_SCALE,
    y: shelf.y,
    width: look.thickness * SPINE_SCALE,
    height: look.height * SPINE_SCALE,
  };
}

/** The books that start in a stretch of the wall. A lent one leaves its gap. */
export function booksBetween(layout: RoomLayout, from: number, to: number): PlacedBook[] {
  return bookcasesBetween(layout, from, to)
    .flatMap(({ shelves }) => shelves)
    .flatMap((shelf) => {
      const view = { from: (from - shelf.x) / SPINE_SCALE, to: (to - shelf.x) / SPINE_SCALE + 1 };
      return layOutShelf(shelf.books, view).slots.map(({ book, left }) => place(shelf, book, left));
    })
    .filter(({ book, x }) => x >= from && x < to && !layout.lentIds.has(book.id));
}

/** Where a book belongs in this room, even while it is lent. */
export function placeOfBook(layout: RoomLayout, bookId: string): PlacedBook | undefined {
  for (const shelf of layout.bookcases.flatMap(({ shelves }) => shelves)) {
    const index = shelf.books.findIndex(({ id }) => id === bookId);
    const book = shelf.books[index];
    if (book) return place(shelf, book, lengthOfFirst(shelf.books, index));
  }
  return undefined;
}

export const shelfAt = (layout: RoomLayout, x: number, y: number): PlacedShelf | undefined =>
  bookcasesBetween(layout, x, x)[0]?.shelves.find(
    (shelf) => y >= shelf.y - BOOKCASE.board && y < shelf.y + BOOKCASE.pitch - BOOKCASE.board,
  );

export function bookAt(layout: RoomLayout, x: number, y: number): PlacedBook | undefined {
  const shelf = shelfAt(layout, x, y);
  const slot = shelf && slotAt(shelf.books, (x - shelf.x) / SPINE_SCALE);
  return slot && !layout.lentIds.has(slot.book.id) ? place(shelf, slot.book, slot.left) : undefined;
}

import { minBy } from 'es-toolkit';
import { CARTON, distanceTo, frontView, lengthOfFirst, type SpineBox } from '../shelving';
import {
  BOOKCASE,
  bookcasesBetween,
  SPINE_SCALE,
  type PlacedShelf,
  type RoomLayout,
} from './layout';

/** A spine in the room, in metres. */
export interface PlacedBook extends SpineBox {
  /** How far it stands behind the front row. */
  setback: number;
}

const place = (shelf: PlacedShelf, box: SpineBox): PlacedBook => ({
  book: box.book,
  look: box.look,
  lying: box.lying,
  x: shelf.x + box.x * SPINE_SCALE,
  y: shelf.y + box.y * SPINE_SCALE,
  width: box.width * SPINE_SCALE,
  height: box.height * SPINE_SCALE,
  setback: shelf.kind === 'backRow' ? BOOKCASE.bookDepth : 0,
});

/** The books that start in a stretch of the wall. A lent one leaves its gap. */
export function booksBetween(layout: RoomLayout, from: number, to: number): PlacedBook[] {
  return bookcasesBetween(layout, from, to)
    .flatMap(({ shelves }) => shelves)
    .flatMap((shelf) => {
      const [start, end] = [(from - shelf.x) / SPINE_SCALE, (to - shelf.x) / SPINE_SCALE + 1];
      return frontView(shelf.kind, shelf.books, start, end).map((box) => place(shelf, box));
    })
    .filter(({ book, x }) => x >= from && x < to && !layout.lentIds.has(book.id));
}

function boxOf({ kind, books }: PlacedShelf, index: number): SpineBox | undefined {
  const along = kind === 'shelf' || kind === 'backRow' ? lengthOfFirst(books, index) : undefined;
  const shown = frontView(kind, books, along, along).find(({ book }) => book === books[index]);
  if (shown) return shown;
  // It is deep in a box, so the box's middle stands for it.
  const [alone] = frontView('shelf', books.slice(index, index + 1));
  return alone && { ...alone, x: (CARTON.width - alone.width) / 2 };
}

/** Where a book belongs in this room, even while it is lent. */
export function placeOfBook(layout: RoomLayout, bookId: string): PlacedBook | undefined {
  for (const shelf of layout.bookcases.flatMap(({ shelves }) => shelves)) {
    const index = shelf.books.findIndex(({ id }) => id === bookId);
    const box = index >= 0 && boxOf(shelf, index);
    if (box) return place(shelf, box);
  }
  return undefined;
}

/** A shelf comes before its back row. */
const rowsAt = (layout: RoomLayout, x: number, y: number): PlacedShelf[] =>
  bookcasesBetween(layout, x, x)[0]?.shelves.filter(
    (shelf) => y >= shelf.y - BOOKCASE.board && y < shelf.y + shelf.height,
  ) ?? [];

export const shelfAt = (layout: RoomLayout, x: number, y: number): PlacedShelf | undefined =>
  rowsAt(layout, x, y)[0];

/** The book that shows at a point, or else the nearest one straight above or below it. */
export function bookAt(layout: RoomLayout, x: number, y: number): PlacedBook | undefined {
  const inLine = rowsAt(layout, x, y)
    .flatMap((shelf) => {
      const along = (x - shelf.x) / SPINE_SCALE;
      return frontView(shelf.kind, shelf.books, along, along).map((box) => place(shelf, box));
    })
    .filter(({ book }) => !layout.lentIds.has(book.id));
  return minBy(inLine, (book) => distanceTo(book, x, y));
}

import type { Book, Room } from '@rafta/types';
import type { Library } from '../library';
import {
  locateRowsIn,
  orderedBooks,
  orderedRooms,
  positionAt,
  type ShelfLocation,
} from '../shelving';
import { sortByText } from '../text';
import { isOwned } from './names';
import { spendingOn, type Spending } from './spending';

export interface InventoryEntry {
  book: Book;
  /** As the book's page gives it, so a borrowed neighbour leaves a gap in the numbers. */
  position: number;
  lentTo: string | undefined;
}

export interface InventoryPlace {
  location: ShelfLocation | null;
  entries: InventoryEntry[];
}

export interface InventorySection {
  /** E-books and audiobooks are `digital`. */
  room: Room | 'unplaced' | 'digital';
  places: InventoryPlace[];
  spending: Spending;
}

export interface Inventory {
  sections: InventorySection[];
  spending: Spending;
  /** How many books are left out, since the reader does not own them. */
  notOwned: number;
}

function sectionOf(room: InventorySection['room'], all: InventoryPlace[]): InventorySection {
  const places = all.filter(({ entries }) => entries.length > 0);
  const books = places.flatMap(({ entries }) => entries.map(({ book }) => book));
  return { room, places, spending: spendingOn(books) };
}

/** Every owned book, as one would walk the home. Taken in one step, so no sync can list a book twice. */
export function takeInventory(library: Library): Inventory {
  const loans = library.rows('loan').filter(({ state }) => state === 'out');
  const borrowers = new Map(loans.map((loan) => [loan.bookId, loan.borrowerName]));

  function placeOf(location: ShelfLocation | null, books: readonly Book[]): InventoryPlace {
    const kind = location?.kind ?? 'shelf';
    const entries = books
      .map((book, index) => ({
        book,
        position: positionAt(kind, index, books.length),
        lentTo: borrowers.get(book.id),
      }))
      .filter(({ book }) => isOwned(book));
    return { location, entries: kind === 'pile' ? entries.reverse() : entries };
  }

  const owned = library.rows('book').filter(isOwned);
  const digital = sortByText(
    owned.filter(({ format }) => format !== 'print'),
    ({ title }) => title,
  );
  const rooms = orderedRooms(library).map((room) =>
    sectionOf(
      room,
      locateRowsIn(library, { entity: 'room', id: room.id }).map((row) =>
        placeOf(row, orderedBooks(library, row.shelf.id)),
      ),
    ),
  );
  return {
    sections: [
      ...rooms,
      sectionOf('unplaced', [placeOf(null, orderedBooks(library, null))]),
      sectionOf('digital', [placeOf(null, digital)]),
    ].filter(({ places }) => places.length > 0),
    spending: spendingOn(owned),
    notOwned: library.count('book') - owned.length,
  };
}

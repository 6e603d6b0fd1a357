import type { Book, Edit, Shelf } from '@rafta/types';
import { newId } from '../ids';
import type { Library } from '../library';
import { orderedBookcases, orderedBooks, orderedRooms, orderedShelves } from './ordered';
import { insertionAt, ORDER_STEP } from './sparseOrder';

export type Furniture = 'room' | 'bookcase' | 'shelf';

export const SHELF_COUNT = { min: 1, usual: 5, max: 30 } as const;

interface Ordered {
  id: string;
  order: number;
}

const reordered = (entity: Furniture, id: string, order: number): Edit =>
  ({ entity, entityId: id, set: { order } }) as Edit;

/** The order for one piece at `index`, and the edits of any neighbours that make way for it. */
function orderForInsertion(
  entity: Furniture,
  others: readonly Ordered[],
  index = others.length,
): [order: number, edits: Edit[]] {
  const { orderAt, renumbered } = insertionAt(others, (row) => row.order, index, 1);
  const edits = renumbered.map(({ item, order }) => reordered(entity, item.id, order));
  return [orderAt(0), edits.map((edit) => ({ ...edit, housekeeping: true }))];
}

export function createRoom(library: Library, { id, name }: { id: string; name: string }): Edit[] {
  const [order, edits] = orderForInsertion('room', orderedRooms(library));
  return [{ entity: 'room', entityId: id, set: { name, order } }, ...edits];
}

const newShelf = (bookcaseId: string, order: number): Edit => ({
  entity: 'shelf',
  entityId: newId(),
  set: { bookcaseId, order },
});

export function createBookcase(
  library: Library,
  bookcase: { id: string; roomId: string; name: string; shelfCount: number },
): Edit[] {
  const { id, roomId, name, shelfCount } = bookcase;
  const [order, edits] = orderForInsertion('bookcase', orderedBookcases(library, roomId));
  return [
    { entity: 'bookcase', entityId: id, set: { roomId, name, order } },
    ...Array.from({ length: shelfCount }, (_, nth) => newShelf(id, (nth + 1) * ORDER_STEP)),
    ...edits,
  ];
}

/** Adds a shelf at the bottom. */
export function createShelf(library: Library, bookcaseId: string): Edit[] {
  const [order, edits] = orderForInsertion('shelf', orderedShelves(library, bookcaseId));
  return [newShelf(bookcaseId, order), ...edits];
}

/** A room, bookcase or shelf among its neighbours, in order. Empty once it has been deleted. */
export function siblingsOf(library: Library, entity: Furniture, id: string): readonly Ordered[] {
  if (entity === 'room') return library.row('room', id) ? orderedRooms(library) : [];
  if (entity === 'bookcase') {
    const bookcase = library.row('bookcase', id);
    return bookcase ? orderedBookcases(library, bookcase.roomId) : [];
  }
  const shelf = library.row('shelf', id);
  return shelf ? orderedShelves(library, shelf.bookcaseId) : [];
}

export function moveFurniture(
  library: Library,
  entity: Furniture,
  id: string,
  index: number,
): Edit[] {
  const others = siblingsOf(library, entity, id).filter((row) => row.id !== id);
  if (others.length === 0) return [];
  const [order, edits] = orderForInsertion(entity, others, index);
  return [reordered(entity, id, order), ...edits];
}

export function renameFurniture(entity: Furniture, id: string, name: string): Edit[] {
  return [{ entity, entityId: id, set: entity === 'shelf' ? { label: name } : { name } } as Edit];
}

/** Every shelf of a room, bookcase by bookcase. */
export const shelvesInRoom = (library: Library, roomId: string): Shelf[] =>
  orderedBookcases(library, roomId).flatMap((bookcase) => orderedShelves(library, bookcase.id));

/** How many books a room, bookcase or shelf holds, and so how many its deletion would unplace. */
export function countBooksIn(library: Library, entity: Furniture, id: string): number {
  if (entity === 'shelf') return library.count('book', id);
  const shelves = entity === 'room' ? shelvesInRoom(library, id) : library.children('shelf', id);
  return shelves.reduce((sum, shelf) => sum + library.count('book', shelf.id), 0);
}

/** A room's first books, in shelf order. */
export function firstBooksIn(library: Library, roomId: string, count: number): Book[] {
  const books: Book[] = [];
  for (const shelf of shelvesInRoom(library, roomId)) {
    if (books.length === count) break;
    books.push(...orderedBooks(library, shelf.id).slice(0, count - books.length));
  }
  return books;
}

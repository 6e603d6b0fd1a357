import type { Book, BookcaseKind, Edit, Shelf } from '@rafta/types';
import { sumBy, uniq, uniqBy } from 'es-toolkit';
import { newId } from '../ids';
import { autoTrash, trash, type Library } from '../library';
import {
  orderedBookcases,
  orderedBooks,
  orderedRooms,
  orderedShelves,
  rowsOfTier,
  tiersOf,
  type Tier,
} from './ordered';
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

/** Books go into it by `shelfId`, as onto any shelf. */
export function createPileOrBox(
  library: Library,
  piece: {
    id: string;
    shelfId: string;
    roomId: string;
    name: string;
    kind: Exclude<BookcaseKind, 'shelves'>;
  },
): Edit[] {
  const { id, shelfId, roomId, name, kind } = piece;
  const [order, edits] = orderForInsertion('bookcase', orderedBookcases(library, roomId));
  return [
    { entity: 'bookcase', entityId: id, set: { roomId, name, order, kind } },
    { ...newShelf(id, ORDER_STEP), entityId: shelfId },
    ...edits,
  ];
}

const frontRows = (library: Library, bookcaseId: string): Shelf[] =>
  tiersOf(library, bookcaseId).map(({ front }) => front);

/** The tier that this shelf is the front of. */
export function tierOf(library: Library, shelfId: string): Tier | undefined {
  const shelf = library.row('shelf', shelfId);
  return shelf && tiersOf(library, shelf.bookcaseId).find(({ front }) => front.id === shelfId);
}

/** Gives a shelf a second row behind its first, unless it has one. */
export function createBackRow(library: Library, shelfId: string, id = newId()): Edit[] {
  const tier = tierOf(library, shelfId);
  if (!tier || tier.back) return [];
  const { bookcaseId, order, behindId } = tier.front;
  const edit: Edit = {
    entity: 'shelf',
    entityId: id,
    set: { bookcaseId, order, behindId: shelfId },
  };
  // A back row that has lost its shelf becomes one for good.
  return behindId
    ? [edit, { entity: 'shelf', entityId: shelfId, set: { behindId: null } }]
    : [edit];
}

/** Adds a shelf at the bottom. */
export function createShelf(library: Library, bookcaseId: string): Edit[] {
  const [order, edits] = orderForInsertion('shelf', frontRows(library, bookcaseId));
  return [newShelf(bookcaseId, order), ...edits];
}

/** A room, bookcase or shelf among its neighbours, in order. Empty for a back row, or if deleted. */
export function siblingsOf(library: Library, entity: Furniture, id: string): readonly Ordered[] {
  if (entity === 'room') return library.row('room', id) ? orderedRooms(library) : [];
  if (entity === 'bookcase') {
    const bookcase = library.row('bookcase', id);
    return bookcase ? orderedBookcases(library, bookcase.roomId) : [];
  }
  const tier = tierOf(library, id);
  return tier ? frontRows(library, tier.front.bookcaseId) : [];
}

const placeTier = (
  tier: Tier,
  { bookcaseId, order }: Pick<Shelf, 'bookcaseId' | 'order'>,
): Edit[] =>
  rowsOfTier(tier).map(({ id }) => ({ entity: 'shelf', entityId: id, set: { bookcaseId, order } }));

export function moveFurniture(
  library: Library,
  entity: Furniture,
  id: string,
  index: number,
): Edit[] {
  const others = siblingsOf(library, entity, id).filter((row) => row.id !== id);
  if (others.length === 0) return [];
  const [order, edits] = orderForInsertion(entity, others, index);
  const tier = entity === 'shelf' && tierOf(library, id);
  const moved = tier ? placeTier(tier, { ...tier.front, order }) : [reordered(entity, id, order)];
  return [...moved, ...edits];
}

/** Moves a bookcase, pile or box to the end of another room. No book's record changes. */
export function moveBookcase(library: Library, id: string, roomId: string): Edit[] {
  const bookcase = library.row('bookcase', id);
  if (!bookcase || bookcase.roomId === roomId || !library.row('room', roomId)) return [];
  const [order, edits] = orderForInsertion('bookcase', orderedBookcases(library, roomId));
  return [{ entity: 'bookcase', entityId: id, set: { roomId, order } }, ...edits];
}

export const canTakeShelf = (library: Library, bookcaseId: string): boolean =>
  library.row('bookcase', bookcaseId)?.kind === 'shelves' &&
  tiersOf(library, bookcaseId).length < SHELF_COUNT.max;

/** Moves a shelf, with its books and its back row, to the bottom of another bookcase. */
export function moveShelf(library: Library, id: string, bookcaseId: string): Edit[] {
  const tier = tierOf(library, id);
  if (!tier || tier.front.bookcaseId === bookcaseId || !canTakeShelf(library, bookcaseId))
    return [];
  const [order, edits] = orderForInsertion('shelf', frontRows(library, bookcaseId));
  return [...placeTier(tier, { bookcaseId, order }), ...edits];
}

/** Two shelves change places, in one bookcase or between two, each with its books and back row. */
export function swapShelves(library: Library, id: string, otherId: string): Edit[] {
  const [one, other] = [tierOf(library, id), tierOf(library, otherId)];
  if (!one || !other || id === otherId) return [];
  const replacements = new Map([
    [id, other],
    [otherId, one],
  ]);
  return uniq([one.front.bookcaseId, other.front.bookcaseId]).flatMap((bookcaseId) => {
    const tiers = tiersOf(library, bookcaseId);
    // Equal orders fall to the ids, so exchanging them would not exchange the places.
    const hasTies = uniqBy(tiers, ({ front }) => front.order).length < tiers.length;
    return tiers.flatMap(({ front }, index): Edit[] => {
      const order = hasTies ? (index + 1) * ORDER_STEP : front.order;
      const arriving = replacements.get(front.id);
      if (arriving) return placeTier(arriving, { bookcaseId, order });
      return hasTies ? [{ ...reordered('shelf', front.id, order), housekeeping: true }] : [];
    });
  });
}

/** A shelf's id, and that of its back row. */
function withBackRow(library: Library, shelfId: string): string[] {
  const back = tierOf(library, shelfId)?.back;
  return back ? [shelfId, back.id] : [shelfId];
}

/** A shelf takes its back row along. */
export function trashFurniture(library: Library, entity: Furniture, id: string): Edit[] {
  const ids = entity === 'shelf' ? withBackRow(library, id) : [id];
  return ids.flatMap((each) => (each === id ? trash : autoTrash)(library, entity, each));
}

export function renameFurniture(entity: Furniture, id: string, name: string): Edit[] {
  return [{ entity, entityId: id, set: entity === 'shelf' ? { label: name } : { name } } as Edit];
}

/** Every row of a room, bookcase by bookcase, with those of its piles and boxes. */
export const shelvesInRoom = (library: Library, roomId: string): Shelf[] =>
  orderedBookcases(library, roomId).flatMap((bookcase) => orderedShelves(library, bookcase.id));

/** How many books a room, bookcase or shelf holds, and so how many its deletion would unplace. */
export function countBooksIn(library: Library, entity: Furniture, id: string): number {
  if (entity === 'shelf')
    return sumBy(withBackRow(library, id), (rowId) => library.count('book', rowId));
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

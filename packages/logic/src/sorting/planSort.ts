import type { Book, Edit, ShelfSort } from '@rafta/types';
import type { Library } from '../library';
import {
  lentBookIds,
  locateRowsIn,
  orderedBooks,
  placeAt,
  placeBooks,
  type FurniturePiece,
  type ShelfLocation,
} from '../shelving';
import { rowsAsAllotted, rowsByFullness, type Allotment } from './allotRows';
import { longestOrdered } from './longestOrdered';
import { byKey, standingBooks, type StandingBook } from './standingBooks';

export interface SortRequest {
  piece: FurniturePiece;
  by: ShelfSort;
  /** From the first plan, so that planning again aims at the same order. */
  allotment?: Allotment;
  /** Books that the reader could not find. */
  missingIds?: readonly string[];
}

/** A book goes straight after another, or to the start of its shelf. */
export interface Move {
  book: Book;
  shelfId: string;
  after: Book | undefined;
}

export interface SortedRow {
  place: ShelfLocation;
  present: readonly Book[];
  sorted: Book[];
}

export interface SortPlan {
  rows: SortedRow[];
  /** The fewest that reach the order, to be made in turn. */
  moves: Move[];
  /** Lent and missing books. Each has a place in the order, but no move names it. */
  absentIds: Set<string>;
}

/** A place in the sorted order. Any book with its key may fill it. */
interface Slot {
  key: string;
  row: number;
  filler: StandingBook | undefined;
  isSettled: boolean;
}

/** Piles and boxes keep their order. */
export const sortableRows = (library: Library, piece: FurniturePiece): ShelfLocation[] =>
  locateRowsIn(library, piece).filter(({ bookcase }) => bookcase.kind === 'shelves');

function splitByRow<Item extends { row: number }>(items: Item[], rowCount: number): Item[][] {
  const rows = Array.from({ length: rowCount }, (): Item[] => []);
  for (const item of items) rows[item.row]?.push(item);
  return rows;
}

/** Fills as many of a row's slots as can be with books that need not leave their places. */
function settleUnmoved(books: readonly StandingBook[], slots: readonly Slot[]): void {
  const [first, last] = [slots[0]?.key, slots.at(-1)?.key];
  if (first === undefined || last === undefined) return;
  // Ties at a row's ends may run on to other rows. Those that stand nearest that end may stay.
  const withKey = <Item extends { key: string }>(items: readonly Item[], key: string): Item[] =>
    items.filter((item) => item.key === key);
  const atEnds = new Set([
    ...withKey(books, first).slice(0, withKey(slots, first).length),
    ...(first === last ? [] : withKey(books, last).slice(-withKey(slots, last).length)),
  ]);
  const unmoved = longestOrdered(
    books.filter((book) => (book.key > first && book.key < last) || atEnds.has(book)),
  );
  let next = 0;
  for (const slot of slots) {
    slot.isSettled = unmoved[next]?.key === slot.key;
    if (slot.isSettled) slot.filler = unmoved[next++];
  }
}

/**
 * Real shelves have little spare room, so each move takes a book from the shelf that is furthest
 * over its share. Moves along one shelf come last.
 */
function orderMoves(
  shelfIds: readonly string[],
  slotRows: readonly Slot[][],
  absentIds: ReadonlySet<string>,
): Move[] {
  interface Pending {
    book: Book;
    row: number;
    index: number;
  }
  const shelves = shelfIds.map(() => ({ leaving: [] as Pending[], surplus: 0 }));
  const addSurplus = (row: number, count: number): void => {
    const shelf = shelves[row];
    if (shelf) shelf.surplus += count;
  };
  const alongShelf: Pending[] = [];
  slotRows.forEach((slots, row) =>
    slots.forEach(({ filler, isSettled }, index) => {
      if (!filler || isSettled || absentIds.has(filler.book.id)) return;
      const queue = filler.row === row ? alongShelf : shelves[filler.row]?.leaving;
      queue?.push({ book: filler.book, row, index });
      addSurplus(filler.row, 1);
      addSurplus(row, -1);
    }),
  );

  const moves: Move[] = [];
  const make = ({ book, row, index }: Pending): void => {
    const slots = slotRows[row] ?? [];
    let previous = index - 1;
    while (slots[previous]?.isSettled === false) previous--;
    moves.push({ book, shelfId: shelfIds[row] ?? '', after: slots[previous]?.filler?.book });
    (slots[index] as Slot).isSettled = true;
  };
  for (;;) {
    let fullest: (typeof shelves)[number] | undefined;
    for (const shelf of shelves) {
      if (shelf.leaving.length > 0 && (!fullest || shelf.surplus > fullest.surplus))
        fullest = shelf;
    }
    const next = fullest?.leaving.shift();
    if (!fullest || !next) break;
    fullest.surplus--;
    addSurplus(next.row, 1);
    make(next);
  }
  alongShelf.forEach(make);
  return moves;
}

export function* planSort(library: Library, request: SortRequest): Generator<void, SortPlan> {
  const { piece, by, allotment, missingIds = [] } = request;
  const places = sortableRows(library, piece);
  const shelfIds = places.map(({ shelf }) => shelf.id);
  const awayIds = new Set([...lentBookIds(library), ...missingIds]);
  const books = yield* standingBooks(library, shelfIds, by);
  const absentIds = new Set(books.map(({ book }) => book.id).filter((id) => awayIds.has(id)));
  const standing = splitByRow(books, places.length);
  const sorted = books.slice().sort(byKey);
  yield;

  const rows = allotment
    ? rowsAsAllotted(sorted, shelfIds, allotment)
    : rowsByFullness(sorted, standing);
  const slots = sorted.map(({ key }, nth): Slot => ({
    key,
    row: rows[nth] ?? 0,
    filler: undefined,
    isSettled: false,
  }));
  const slotRows = splitByRow(slots, places.length);
  for (const [row, present] of standing.entries()) {
    settleUnmoved(
      present.filter(({ book }) => !absentIds.has(book.id)),
      slotRows[row] ?? [],
    );
    yield;
  }
  // The other books and the open slots have the same keys, in the same order.
  const unmoved = new Set(slots.map(({ filler }) => filler));
  const others = sorted.filter((book) => !unmoved.has(book));
  slots.filter(({ isSettled }) => !isSettled).forEach((slot, nth) => (slot.filler = others[nth]));
  yield;

  return {
    rows: places.map((place, row) => ({
      place,
      present: (standing[row] ?? []).map(({ book }) => book),
      sorted: (slotRows[row] ?? []).flatMap(({ filler }) => filler?.book ?? []),
    })),
    moves: orderMoves(shelfIds, slotRows, absentIds),
    absentIds,
  };
}

export const allotmentOf = ({ rows }: SortPlan): Allotment =>
  Object.fromEntries(rows.map(({ place, sorted }) => [place.shelf.id, sorted.map(({ id }) => id)]));

/** Records one move. Gives no edits if its shelf or its neighbour has gone meanwhile. */
export function makeMove(library: Library, { book, shelfId, after }: Move): Edit[] {
  const others = orderedBooks(library, shelfId).filter(({ id }) => id !== book.id);
  const index = others.findIndex(({ id }) => id === after?.id) + 1;
  if (!library.row('shelf', shelfId) || (after && index === 0)) return [];
  return placeBooks(library, [book.id], shelfId, index);
}

/** Records all that is left of a plan, the places of its absent books included. */
export function acceptPlan({ rows, moves }: SortPlan): Edit[] {
  const movedIds = new Set(moves.map(({ book }) => book.id));
  return rows.flatMap(({ place: { shelf }, present, sorted }) => {
    if (sorted.every((book, index) => book === present[index])) return [];
    return sorted.flatMap((book, index) => placeAt(book, shelf.id, index, movedIds.has(book.id)));
  });
}

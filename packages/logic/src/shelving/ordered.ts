import { detachedFrom } from '@rafta/sync';
import type { Book, Bookcase, Room, Shelf } from '@rafta/types';
import { resort, sortedIndex, type Sorting } from '../lists';
import type { Library } from '../library';
import { compareKeys } from '../text';
import { isShelvable } from './shelvable';

// Two devices can give out the same order, so ties fall to values that every device shares.
export const byPlace = (a: Book, b: Book): number =>
  a.shelfOrder - b.shelfOrder || compareKeys(a.addedAt, b.addedAt) || compareKeys(a.id, b.id);

export const byFormerShelf = (a: Shelf, b: Shelf): number =>
  compareKeys(a.bookcaseId, b.bookcaseId) ||
  a.order - b.order ||
  compareKeys(a.behindId ?? '', b.behindId ?? '') ||
  compareKeys(a.id, b.id);

/** In Unplaced, the books of trashed shelves follow the others, shelf by shelf. */
function byPlaceInUnplaced(a: Book, b: Book): number {
  const from = detachedFrom(a) as Shelf | undefined;
  const other = detachedFrom(b) as Shelf | undefined;
  if (from === other) return byPlace(a, b);
  if (!from || !other) return from ? 1 : -1;
  return byFormerShelf(from, other) || byPlace(a, b);
}

const orderOn = (shelfId: string | null): typeof byPlace =>
  shelfId === null ? byPlaceInUnplaced : byPlace;

const inOrder = <T extends { id: string; order: number }>(rows: readonly T[]): T[] =>
  rows.slice().sort((a, b) => a.order - b.order || compareKeys(a.id, b.id));

export const orderedRooms = (library: Library): Room[] => inOrder(library.rows('room'));

/** From left to right, with the room's piles and boxes. */
export const orderedBookcases = (library: Library, roomId: string): Bookcase[] =>
  inOrder(library.children('bookcase', roomId));

/** One level of a bookcase: a shelf, and the row behind it if it has one. */
export interface Tier {
  front: Shelf;
  back: Shelf | undefined;
}

/**
 * From top to bottom. Another device can take a back row's shelf away, or give it a second back
 * row. Such a row is a tier of its own, so that its books stay in sight.
 */
export function groupIntoTiers(shelves: readonly Shelf[]): Tier[] {
  const rows = inOrder(shelves);
  const frontIds = new Set(rows.filter(({ behindId }) => !behindId).map(({ id }) => id));
  const backRows = new Map<string | null, Shelf>();
  for (const row of rows) {
    if (row.behindId && frontIds.delete(row.behindId)) backRows.set(row.behindId, row);
  }
  return rows
    .filter((row) => backRows.get(row.behindId) !== row)
    .map((front) => ({ front, back: backRows.get(front.id) }));
}

export const tiersOf = (library: Library, bookcaseId: string): Tier[] =>
  groupIntoTiers(library.children('shelf', bookcaseId));

export const rowsOfTier = ({ front, back }: Tier): Shelf[] => (back ? [front, back] : [front]);

/** Every row from top to bottom, each back row straight after its shelf. */
export const orderedShelves = (library: Library, bookcaseId: string): Shelf[] =>
  tiersOf(library, bookcaseId).flatMap(rowsOfTier);

const unplacedBySource = new WeakMap<readonly Book[], readonly Book[]>();

/** The books that wait for a shelf, in no order. */
export function unplacedBooks(library: Library): readonly Book[] {
  const source = library.children('book', null);
  const unplaced = unplacedBySource.get(source) ?? source.filter(isShelvable);
  unplacedBySource.set(source, unplaced);
  return unplaced;
}

export const countUnplacedBooks = (library: Library): number =>
  library.kept?.unplacedBooks ?? unplacedBooks(library).length;

const MIN_CACHED_LENGTH = 200;
const MAX_CACHED_SHELVES = 32;

const sortedBySource = new WeakMap<readonly Book[], readonly Book[]>();
/** The last sorting of long shelves, so that moving one book does not sort thousands again. */
const sortCache = new Map<string | null, Sorting<Book>>();

/**
 * From left to right, or from the bottom of a pile; `null` is Unplaced. The list keeps its identity
 * until the shelf changes.
 */
export function orderedBooks(library: Library, shelfId: string | null): readonly Book[] {
  const source = shelfId === null ? unplacedBooks(library) : library.children('book', shelfId);
  const known = sortedBySource.get(source);
  if (known) return known;

  const sorted = resort(source, orderOn(shelfId), sortCache.get(shelfId));
  sortedBySource.set(source, sorted);
  sortCache.delete(shelfId);
  if (source.length >= MIN_CACHED_LENGTH) {
    if (sortCache.size >= MAX_CACHED_SHELVES) sortCache.clear();
    sortCache.set(shelfId, { source, sorted });
  }
  return sorted;
}

/** How many books stand to the left of this one. */
export const indexOnShelf = (library: Library, book: Book): number =>
  sortedIndex(orderedBooks(library, book.shelfId), book, orderOn(book.shelfId));

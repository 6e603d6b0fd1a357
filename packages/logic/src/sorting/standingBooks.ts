import type { ShelfSort } from '@rafta/types';
import type { Library } from '../library';
import { orderedBooks } from '../shelving';
import { compareKeys } from '../text';
import { keyBooks, type KeyedBook } from './shelfKeys';

export interface StandingBook extends KeyedBook {
  /** The index of its shelf. */
  row: number;
  /** How many books come before it, on all these shelves. */
  index: number;
}

/** The books of these shelves as they stand, with their keys. */
export function* standingBooks(
  library: Library,
  shelfIds: readonly string[],
  by: ShelfSort,
): Generator<void, StandingBook[]> {
  const rows = new Map<string | null, number>(shelfIds.map((id, row) => [id, row]));
  const keyed = yield* keyBooks(
    shelfIds.flatMap((id) => orderedBooks(library, id)),
    by,
  );
  return keyed.map(({ book, key, series }, index) => ({
    book,
    key,
    series,
    row: rows.get(book.shelfId) ?? 0,
    index,
  }));
}

/** Ties keep their present order. */
export const byKey = (a: StandingBook, b: StandingBook): number =>
  compareKeys(a.key, b.key) || a.index - b.index;

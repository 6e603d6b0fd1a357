import { sum, sumBy } from 'es-toolkit';
import { thicknessOf } from '../shelving';
import type { StandingBook } from './standingBooks';

/** The ids of the books that each shelf is to hold, by the shelf's id. */
export type Allotment = Record<string, string[]>;

/** A longer series may run on from one shelf to the next. */
const MAX_UNSPLIT_SHARE_OF_SHELF = 1 / 3;

const lengthOf = (books: readonly StandingBook[]): number =>
  sumBy(books, ({ book }) => thicknessOf(book));

function groupSeries(sorted: readonly StandingBook[]): StandingBook[][] {
  const groups: StandingBook[][] = [];
  let group: StandingBook[] = [];
  for (const each of sorted) {
    if (each.series === undefined || each.series !== group[0]?.series) groups.push((group = []));
    group.push(each);
  }
  return groups;
}

/** The row of each sorted book, such that every row stays about as full as it is. */
export function rowsByFullness(
  sorted: readonly StandingBook[],
  standing: readonly (readonly StandingBook[])[],
): number[] {
  const lengths = standing.map(lengthOf);
  const maxUnsplit = (sum(lengths) / lengths.length) * MAX_UNSPLIT_SHARE_OF_SHELF;
  const rows: number[] = [];
  let row = -1;
  let rowEnd = 0;
  let filled = 0;
  const allot = (length: number, count: number): void => {
    while (filled + length / 2 > rowEnd) rowEnd += lengths[++row] ?? Infinity;
    filled += length;
    for (let nth = 0; nth < count; nth++) rows.push(row);
  };
  for (const group of groupSeries(sorted)) {
    const length = lengthOf(group);
    if (length <= maxUnsplit) allot(length, group.length);
    else for (const { book } of group) allot(thicknessOf(book), 1);
  }
  return rows;
}

/**
 * The row of each sorted book once the work has begun, when fullness no longer says what it was.
 * A book that has come since joins the one before it, so that no other has to change shelves.
 */
export function rowsAsAllotted(
  sorted: readonly StandingBook[],
  shelfIds: readonly string[],
  allotment: Allotment,
): number[] {
  const allotted = new Map<string, number>();
  shelfIds.forEach((shelfId, row) => allotment[shelfId]?.forEach((id) => allotted.set(id, row)));
  let row = Math.max(
    0,
    shelfIds.findIndex((shelfId) => allotment[shelfId]?.length),
  );
  return sorted.map(({ book }) => (row = allotted.get(book.id) ?? row)).sort((a, b) => a - b);
}

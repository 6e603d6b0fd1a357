import { BOOK_STATUSES, type BookStatus } from '@rafta/types';
import { stepThrough, type Steps } from '../files';
import type { Library } from '@rafta/logic/sync';
import { findAlreadyHere } from './alreadyHere';
import type { DateOrder } from './cells/dates';
import type { Entry, ImportedBook } from './rows/entry';
import { isHeading } from './rows/headings';
import { readEntries } from './rows/readEntries';
import { isGarbled } from './rows/RowCells';
import type { Table } from './table/findHeader';

/** What importing a table would do, row by row. */
export interface Preview {
  rowCount: number;
  /** An entry with a problem may also be fresh or here. One that is neither is skipped. */
  groups: Record<'all' | 'fresh' | 'here' | 'problems', Entry[]>;
  /** The id of the existing book that an entry matches. */
  alreadyHere: Map<Entry, string>;
  freshByStatus: Partial<Record<BookStatus, number>>;
  freshOwned: number;
  /** Text that shows the file to be in another encoding. */
  garbled?: string;
  /** A date that could have its day or its month first. */
  ambiguousDate?: string;
}

/** Until a column is known to hold the titles, there are no entries. */
export function* previewTable(library: Library, table: Table, order?: DateOrder): Steps<Preview> {
  const hasTitle = table.columns.includes('title');
  const all = hasTitle ? yield* readEntries(table, order) : [];
  const alreadyHere = yield* findAlreadyHere(library.rows('book'), all);
  const top = table.grid.slice(0, table.headerIndex + (hasTitle ? 1 : 20));
  const preview: Preview = {
    rowCount: 0,
    groups: { all, fresh: [], here: [], problems: [] },
    alreadyHere,
    freshByStatus: {},
    freshOwned: 0,
    garbled: top.flat().find(isGarbled)?.slice(0, 60),
  };
  const { groups, freshByStatus } = preview;
  yield* stepThrough(all, (entry, index) => {
    const { row, book, problems } = entry;
    if (row !== all[index - 1]?.row) preview.rowCount += 1;
    if (problems.length > 0) groups.problems.push(entry);
    for (const { cause, value } of problems) {
      if (cause === 'garbled' || cause === 'ambiguousDate') preview[cause] ??= value;
    }
    if (alreadyHere.has(entry)) groups.here.push(entry);
    else if (book && !isHeading(entry)) {
      groups.fresh.push(entry);
      freshByStatus[book.details.status] = (freshByStatus[book.details.status] ?? 0) + 1;
      if (book.owned) preview.freshOwned += 1;
    }
  });
  return preview;
}

/** Which books the reader wants. A row ticked or unticked by hand overrides the filters. */
export interface Choice {
  statuses: readonly BookStatus[];
  ownedOnly: boolean;
  byRow: ReadonlyMap<number, boolean>;
}

export const EVERYTHING_NEW: Choice = {
  statuses: BOOK_STATUSES,
  ownedOnly: false,
  byRow: new Map(),
};

export function isChosen({ alreadyHere }: Preview, choice: Choice, entry: Entry): boolean {
  const { book, row } = entry;
  if (!book) return false;
  const isWanted =
    choice.statuses.includes(book.details.status) && (book.owned || !choice.ownedOnly);
  return choice.byRow.get(row) ?? (isWanted && !alreadyHere.has(entry) && !isHeading(entry));
}

export function chosenBooks(preview: Preview, choice: Choice): ImportedBook[] {
  const books: ImportedBook[] = [];
  for (const entry of preview.groups.all) {
    if (entry.book && isChosen(preview, choice, entry)) books.push(entry.book);
  }
  return books;
}

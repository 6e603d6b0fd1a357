import type { Library } from '@rafta/logic/sync';
import type { Book, BookStatus } from '@rafta/types';
import { stepThrough, type Steps } from '../files';
import { findCopies } from '../merging';
import { describeColumns, type ColumnDescription } from './columns';
import type { Entry } from './rows/entry';
import { isHeading } from './rows/headings';
import { readEntries, type Answers } from './rows/readEntries';
import { isGarbled } from './rows/RowCells';
import { sourceKeysOf } from './rows/sourceKeys';
import { planMerge, type Merge, type MergeField } from './saving/planMerge';
import type { Table } from './table/findHeader';

/** What importing a table would do, row by row. */
export interface Preview {
  rowCount: number;
  /** An entry with a problem may also be fresh or here. One that is neither is skipped. */
  groups: Record<'all' | 'fresh' | 'here' | 'gaining' | 'differing' | 'problems', Entry[]>;
  sourceKeyAt: (index: number) => string;
  /** The existing book that an entry matches. */
  alreadyHere: Map<Entry, Book>;
  /** For those entries that know something that their book does not. */
  merges: Map<Entry, Merge>;
  /** In how many books each field differs. */
  differingByField: Map<MergeField, number>;
  freshByStatus: Partial<Record<BookStatus, number>>;
  freshOwned: number;
  /** The filled columns that no field takes, whether or not the reader keeps them in a note. */
  spareColumns: ColumnDescription[];
  /** Text that shows the file to be in another encoding. */
  garbled?: string;
  /** A date that could have its day or its month first. */
  ambiguousDate?: string;
  /** A book with no place, which may stand where the one above it does. */
  ambiguousPlace?: string;
}

interface PreviewOptions extends Answers {
  /** Such a book takes no edits, so it gains nothing. */
  isLocked?: (bookId: string) => boolean;
}

function addMerge({ merges, groups, differingByField }: Preview, entry: Entry, merge: Merge): void {
  const { gains, differences } = merge;
  if (gains.length + differences.length > 0) merges.set(entry, merge);
  if (gains.length > 0) groups.gaining.push(entry);
  if (differences.length > 0) groups.differing.push(entry);
  for (const { field } of differences)
    differingByField.set(field, (differingByField.get(field) ?? 0) + 1);
}

function spareColumnsOf(table: Table, entries: readonly Entry[]): ColumnDescription[] {
  const rows = entries.filter(({ book }) => book).map(({ row }) => table.grid[row - 1] ?? []);
  return describeColumns(table, rows).filter(
    ({ field, examples }) => examples && (field ?? 'kept') === 'kept',
  );
}

/** Until a column is known to hold the titles, there are no entries. */
export function* previewTable(
  library: Library,
  table: Table,
  options: PreviewOptions = {},
): Steps<Preview> {
  const hasTitle = table.columns.includes('title');
  const all = hasTitle ? yield* readEntries(table, options) : [];
  const sourceKeyAt = sourceKeysOf(all);
  const alreadyHere = yield* findCopies(
    library.rows('book'),
    all,
    ({ book }, index) => book && { details: book.details, sourceKey: sourceKeyAt(index) },
  );
  const top = table.grid.slice(0, table.headerIndex + (hasTitle ? 1 : 20));
  const preview: Preview = {
    rowCount: 0,
    groups: { all, fresh: [], here: [], gaining: [], differing: [], problems: [] },
    sourceKeyAt,
    alreadyHere,
    merges: new Map(),
    differingByField: new Map(),
    freshByStatus: {},
    freshOwned: 0,
    spareColumns: spareColumnsOf(table, all),
    garbled: top.flat().find(isGarbled)?.slice(0, 60),
  };
  const { groups, freshByStatus } = preview;
  yield* stepThrough(all, (entry, index) => {
    const { row, book, problems } = entry;
    if (row !== all[index - 1]?.row) preview.rowCount += 1;
    if (problems.length > 0) groups.problems.push(entry);
    for (const { cause, value } of problems) {
      if (cause === 'garbled' || cause === 'ambiguousDate' || cause === 'ambiguousPlace')
        preview[cause] ??= value;
    }
    const existing = alreadyHere.get(entry);
    if (book && existing) {
      groups.here.push(entry);
      if (!options.isLocked?.(existing.id))
        addMerge(preview, entry, planMerge(library, existing, book));
    } else if (book && !isHeading(entry)) {
      groups.fresh.push(entry);
      freshByStatus[book.details.status] = (freshByStatus[book.details.status] ?? 0) + 1;
      if (book.owned) preview.freshOwned += 1;
    }
  });
  return preview;
}

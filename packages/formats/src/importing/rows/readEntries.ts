import { LIMITS } from '@rafta/types';
import { FileError, stepThrough, type Steps } from '../../files';
import type { DateOrder } from '../cells/dates';
import type { NamedPlace } from '../cells/places';
import { readAnswer } from '../cells/words';
import type { Table } from '../table/findHeader';
import { conventionsOf } from './conventions';
import type { Entry, ImportedBook, SkipCause } from './entry';
import { flagHeadings, namesPeriod } from './headings';
import { carryPlacesDown, readPlace, type BlankPlaces } from './places';
import { planDetails, readBook } from './readBook';
import { RowCells } from './RowCells';

/** The reader's answers to what a table leaves open. */
export interface Answers {
  dateOrder?: DateOrder;
  blankPlaces?: BlankPlaces;
}

const MAX_COPIES = 50;
const BOOK = /^(e-?|audio ?)?books?$/i;
const TOTAL = /^\s*(grand total|totals?|(genel )?toplam)[\s:\d.,]*(books?|kitap|adet)?\s*$/i;

/** A rule of dashes between two lists is as empty as a blank row. */
const isFilled = (cell: string): boolean => /[^\s\-–—_=*`.]/.test(cell);

const hasWords = (cell: string): boolean => /[^\d\s,\-–—_=*`.]/.test(cell);

const DITTO = /^\s*(["“”„〃]|''|\/\/)\s*$/;

const withoutDittos = (cells: readonly string[], above: readonly string[] = []): string[] =>
  cells.map((cell, position) => (DITTO.test(cell) ? (above[position] ?? '') : cell));

interface FilledRow {
  number: number;
  cells: readonly string[];
}

function refuseAboveLimit(count: number): void {
  if (count > LIMITS.booksPerReader) throw new FileError('file_too_long');
}

function causeToSkip(
  row: RowCells,
  cells: readonly string[],
  { grid, headerIndex, columns }: Table,
): SkipCause | undefined {
  const header = grid[headerIndex];
  // An unquoted separator has pushed the cells after it into the wrong columns.
  if (header && cells.length > header.length && cells.slice(header.length).some(isFilled))
    return 'extraCells';
  if (columns.length > 1 && header?.every((name, position) => name === cells[position])) {
    return 'repeatedHeader';
  }
  if (row.all('medium').some((medium) => !BOOK.test(medium))) return 'notABook';
  if (row.all('deleted').some(readAnswer)) return 'deletedThere';
  const isTotal =
    TOTAL.test(cells.find(hasWords)?.slice(0, 40) ?? '') &&
    !/[^\d\s.,]/.test(row.first('authors') + row.first('status'));
  return isTotal ? 'totalRow' : undefined;
}

/** The reads and writing belong to the reader once, however many copies there are. */
const furtherCopy = (book: ImportedBook): ImportedBook => ({
  ...book,
  reads: [],
  stars: null,
  review: '',
  notes: [],
  asides: { ...book.asides, rating: '' },
  loan: null,
});

/** "Owned" may be answered with a count. */
const copiesIn = (row: RowCells): number =>
  row.count('copies', MAX_COPIES) ??
  (/^\d+$/.test(row.first('owned')) ? row.count('owned', MAX_COPIES) : null) ??
  1;

/** Accounts for every row under the header that holds anything. */
export function* readEntries(table: Table, { dateOrder, blankPlaces }: Answers): Steps<Entry[]> {
  const rows: FilledRow[] = [];
  yield* stepThrough(table.grid, (written, index) => {
    if (index <= table.headerIndex) return;
    const { app, cleanCell } = table.format;
    const cleaned = cleanCell ? written.map(cleanCell) : written;
    const cells = app ? cleaned : withoutDittos(cleaned, rows.at(-1)?.cells);
    if (cells.some(isFilled)) refuseAboveLimit(rows.push({ number: index + 1, cells }));
  });
  const conventions = yield* conventionsOf(
    table,
    rows.map(({ cells }) => cells),
    dateOrder,
  );

  const plan = planDetails(conventions);
  const entries: Entry[] = [];
  const periods: Entry[] = [];
  const placeHeadings = new Map<Entry, NamedPlace>();
  yield* stepThrough(rows, ({ number, cells }) => {
    const row = new RowCells(cells, conventions);
    const skipped = causeToSkip(row, cells, table);
    const book = skipped ? null : readBook(row, plan);
    const entry = { row: number, book, problems: row.problems };
    entries.push(entry);
    if (!book) {
      const place = skipped ? null : readPlace(row);
      if (place) placeHeadings.set(entry, place);
      row.flag(skipped ?? 'noTitle', row.first('title') || cells.filter(isFilled).join(' · '));
      return;
    }
    const isAlone = book.details.authors.length === 0 && cells.filter(isFilled).length === 1;
    if (isAlone && namesPeriod(book.details.title)) periods.push(entry);
    for (let copies = copiesIn(row); copies > 1; copies--) {
      entries.push({ row: number, book: furtherCopy(book), problems: [] });
    }
    refuseAboveLimit(entries.length);
  });
  flagHeadings(periods);
  if (plan.hasPlaces && !table.format.app) carryPlacesDown(entries, placeHeadings, blankPlaces);
  return entries;
}

import { FileError, type Steps, type ZipReader } from '../../files';
import { findHeader, HEADER_DEPTH, MOST_COLUMNS, type Table } from '../table/findHeader';
import { cellText, type Lookups } from './cellValues';
import { readPart, unescaped, type Attributes } from './readPart';

const SHEET_HEIGHT = 2 ** 20;
const MERGED_ROWS_A_STEP = 1000;
/** Stands for every row that the file leaves out, and is never written to. */
const NO_CELLS: string[] = [];

const ATTRIBUTES = /(?: [\w:]+="[^"<]*")*/.source;
const CELL_START = /<c r="([A-Z]+)\d+"(?: s="(\d+)")?(?: t="(\w+)")?/.source;
const CELL_VALUE = `>(?:<f${ATTRIBUTES}(?:/>|>[^<]*</f>))?<v>([^<]*)</v></c>`;
const CELL_TEXT = '><is><t>([^<]*)</t></is></c>';
/** Gives a cell's column, style, type, and value or text; or else the next row's number. */
const USUAL_SPELLING = new RegExp(
  `${CELL_START}(?:${CELL_VALUE}|${CELL_TEXT}|/>)|</row><row r="([0-9]+)"${ATTRIBUTES}>`,
  'g',
);

/** Counts the rows and cells that are about to be made, empty ones too, and throws past the limit. */
export type Spend = (cells: number) => void;

/** "C7" is in column 2 and row 6. */
function columnOf(address: string): number {
  let column = 0;
  for (let at = 0; address.charCodeAt(at) > 64; at++) {
    column = column * 26 + (address.charCodeAt(at) % 32);
  }
  return column - 1;
}

const rowOf = (address: string): number => Number(address.replace(/\D/g, '')) - 1;

function put(cells: string[], column: number, text: string, spend: Spend): void {
  if (column < 0 || column >= MOST_COLUMNS) return;
  spend(Math.max(1, column + 1 - cells.length));
  while (cells.length < column) cells.push('');
  cells[column] = text;
}

/** An author or a shelf that is merged down beside several books belongs to each of them. */
function* fillMerged(grid: string[][], table: Table, ranges: string[], spend: Spend): Steps<void> {
  for (const range of ranges) {
    const [first = '', last = first] = range.split(':');
    const [column, top] = [columnOf(first), rowOf(first)];
    const bottom = Math.min(rowOf(last), grid.length - 1);
    const text = grid[top]?.[column];
    yield;
    if (!text || top <= table.headerIndex || table.columns[column] === 'title') continue;
    for (let row = top + 1; row <= bottom; row++) {
      const cells = grid[row];
      if (cells?.length) put(cells, column, text, spend);
      else spend(1);
      if (row % MERGED_ROWS_A_STEP === 0) yield;
    }
  }
}

export function* readSheet(
  zip: ZipReader,
  path: string,
  lookups: Lookups,
  spend: Spend,
): Steps<Table> {
  const grid: string[][] = [];
  const merged: string[] = [];
  let cells: string[] = [];
  let cell: Attributes = {};
  let column = -1;
  let value = '';

  // A row or a cell with no address follows the one before it.
  function startRow({ r: number }: Attributes): void {
    const row = number ? Number(number) - 1 : grid.length;
    if (!(row >= grid.length && row < SHEET_HEIGHT)) throw new FileError('file_cut_short');
    spend(row + 1 - grid.length);
    while (grid.length < row) grid.push(NO_CELLS);
    grid.push((cells = []));
    column = -1;
  }

  function startCell(attributes: Attributes): void {
    cell = attributes;
    column = cell.r ? columnOf(cell.r) : column + 1;
    value = '';
  }

  function endCell(): void {
    if (value) put(cells, column, cellText(cell, value, lookups), spend);
  }

  yield* readPart(zip, path, {
    open(name, attributes) {
      if (name === 'c') startCell(attributes());
      else if (name === 'row') startRow(attributes());
      else if (name === 'is') value = '';
      else if (name === 'mergeCell') merged.push(attributes().ref ?? '');
    },
    text: (run) => (value += run),
    close: (name) => name === 'c' && endCell(),
    usual: {
      spelling: USUAL_SPELLING,
      take(match) {
        if (match[6]) return startRow({ r: match[6] });
        startCell({ r: match[1], s: match[2], t: match[3] });
        value = unescaped(match[4] ?? match[5] ?? '');
        endCell();
      },
    },
  });

  // A column with no header is still a column, and not a sign of a stray separator.
  const width = grid.reduce((widest, row) => Math.max(widest, row.length), 0);
  grid.slice(0, HEADER_DEPTH).forEach((row, index) => {
    if (row.length > 0) grid[index] = Array.from({ length: width }, (_, at) => row[at] ?? '');
  });
  const table = findHeader(grid);
  yield* fillMerged(grid, table, merged, spend);
  return table;
}

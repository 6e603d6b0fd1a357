import { LIMITS } from '@rafta/types';
import { maxBy } from 'es-toolkit';
import Papa from 'papaparse';
import { FileError, type Steps } from '../../files';
import { withPlainLineEnds } from '../cells/text';
import { findHeader, MAX_HEADER_ROW, knownColumns, type Grid, type Table } from './findHeader';

const SEPARATORS = [',', ';', '\t', '|'] as const;
const CHARACTERS_PER_CHUNK = 64 * 1024;
/** A row that runs on for a megabyte has lost its end. */
const MAX_CHUNKS_PER_ROW = 16;
/** A spreadsheet's height, since one may be saved with all its empty rows. */
const MAX_LINES = 11 * LIMITS.booksPerReader;
const NOT_A_TABLE = /^[^]{0,8}\0|\0[^\0]*\0|^\s*(%PDF|<[!?a-z]|\{|\[\s*[{["])/i;

/** The right separator reveals a known header, and gives the rows under it the same width. */
export function separatorOf(text: string): string {
  const top = text.slice(0, CHARACTERS_PER_CHUNK);
  return maxBy(SEPARATORS, (delimiter) => {
    const { data } = Papa.parse<string[]>(top, {
      delimiter,
      newline: '\n',
      preview: MAX_HEADER_ROW,
    });
    const table = findHeader(data);
    const width = table.columns.length;
    const evenRows = data.filter((row) => row.length === width).length;
    return (2 * knownColumns(table) + Number(width > 1)) * (MAX_HEADER_ROW + 1) + evenRows;
  });
}

function* splitCells(text: string, delimiter: string, quoted: boolean): Steps<Grid | FileError> {
  const grid: string[][] = [];
  const paused: Papa.Parser[] = [];
  let fault: FileError | undefined;
  let chunksInRow = 0;
  Papa.parse<string[]>(text, {
    delimiter,
    newline: '\n',
    fastMode: quoted ? undefined : true,
    chunkSize: CHARACTERS_PER_CHUNK,
    chunk({ data, errors }: Papa.ParseResult<string[]>, parser: Papa.Parser) {
      // The row that a chunk ends in is read again with the next, so its errors don't count yet.
      const badRow = errors.find(({ row = 0 }) => row < data.length)?.row;
      chunksInRow = data.length === 0 ? chunksInRow + 1 : 0;
      if (badRow !== undefined) fault = new FileError('file_stray_quote', grid.length + badRow + 1);
      if (chunksInRow > MAX_CHUNKS_PER_ROW)
        fault = new FileError('file_cut_short', grid.length + 1);
      for (const row of data) grid.push(row);
      parser.pause();
      paused.push(parser);
    },
    complete: () => undefined,
  });
  while (!fault && paused.length > 0) {
    if (grid.length > MAX_LINES) throw new FileError('file_too_long');
    yield;
    paused.pop()?.resume();
  }
  return fault ?? grid;
}

/** A file that stops in the middle of its last row, where every other row is whole. */
function isCutShort({ grid, headerIndex, columns, format }: Table): boolean {
  const isShort = (row: readonly string[]): boolean =>
    row.length < columns.length && row.some((cell) => cell.trim());
  const rows = grid.slice(headerIndex + 1);
  const isRegular = format.app !== null || rows.length > 3;
  return isRegular && rows.length > 0 && rows.findIndex(isShort) === rows.length - 1;
}

export function* readDelimited(source: string): Steps<Table> {
  if (NOT_A_TABLE.test(source.slice(0, 1024))) throw new FileError('file_unsupported');
  const text = withPlainLineEnds(source);
  yield;
  const separator = separatorOf(text);
  let grid = yield* splitCells(text, separator, true);
  // Tab-separated files are often written without quoting, so a quotation mark is just text.
  if (grid instanceof FileError && separator === '\t') {
    grid = yield* splitCells(text, separator, false);
  }
  if (grid instanceof FileError) throw grid;
  const table = findHeader(grid);
  if (isCutShort(table)) throw new FileError('file_cut_short', grid.length);
  return table;
}

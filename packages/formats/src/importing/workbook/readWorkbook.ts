import type { CellObject, WorkBook, WorkSheet } from '@e965/xlsx';
import { maxBy, memoize } from 'es-toolkit';
import {
  FileError,
  runSteps,
  stage,
  stepThrough,
  type OnStep,
  type Steps,
  type ZipFile,
} from '../../files';
import { serialToDate } from '../cells/dates';
import { withPlainLineEnds } from '../cells/text';
import {
  findHeader,
  knownColumns,
  MAX_COLUMNS,
  MAX_HEADER_ROW,
  type Sheet,
  type Table,
} from '../table/findHeader';
import { readOds } from './ods';
import { parseWorkbook } from './sheetJs';
import { readXlsx } from './xlsx';

/** Rows and cells in all sheets, with the empty ones between them. */
const MAX_CELLS = 20_000_000;
/** Spreadsheets stop at 32,767, so a longer text is damage. */
const MAX_CELL_LENGTH = 1024 * 1024;
const FORMAT_LITERAL = /"[^"]*"|\[[^\]]*\]|[\\_*]./g;
const MAX_FORMAT_LENGTH = 255;
const DAYS_1900_TO_1904 = 1462;
const LAST_DAY_OF_9999 = 2_958_465;
const PARSING_SHARE = 0.95;

/** The smallest part of a date that a number format shows. Null if it shows no date. */
const datePrecision = memoize((format: string): 'day' | 'month' | null => {
  const codes = format.slice(0, MAX_FORMAT_LENGTH).replace(FORMAT_LITERAL, '');
  if (/^(general|standard)$/i.test(codes)) return null;
  if (/d/i.test(codes)) return 'day';
  return /y|mmm/i.test(codes) ? 'month' : null;
});

/** What a cell would hold in a CSV, with its dates as 2024-03-05. */
function cellText({ t: type, v: value = '', z: format }: CellObject, dayOffset: number): string {
  if (type === 'e' || Number.isNaN(value)) return '';
  if (typeof value === 'string') return withPlainLineEnds(value);
  const mayBeDate = typeof value === 'number' && value >= 1 && value <= LAST_DAY_OF_9999;
  const precision = mayBeDate && datePrecision(String(format ?? ''));
  if (!precision) return String(value);
  const date = serialToDate(value + dayOffset);
  // A spreadsheet keeps a typed "March 2024" as the first of that month.
  return precision === 'month' ? date.replace(/-01$/, '') : date;
}

function* tableOf(sheet: WorkSheet, dayOffset: number, budget: { cells: number }): Steps<Table> {
  function spend(cells: number): void {
    if ((budget.cells -= cells) < 0) throw new FileError('file_too_large');
  }
  function put(row: string[], column: number, text: string): void {
    if (text.length > MAX_CELL_LENGTH) throw new FileError('file_cut_short');
    spend(Math.max(1, column + 1 - row.length));
    while (row.length < column) row.push('');
    row[column] = text;
  }

  const grid: string[][] = [];
  const rows: (CellObject[] | undefined)[] = sheet['!data'] ?? [];
  spend(rows.length);
  yield* stepThrough(rows, (cells = []) => {
    const row: string[] = [];
    cells.slice(0, MAX_COLUMNS).forEach((cell, column) => {
      const text = cellText(cell, dayOffset);
      if (text) put(row, column, text);
    });
    grid.push(row);
  });

  // A column with no header is still a column, and not a sign of a stray separator.
  const width = grid.reduce((widest, row) => Math.max(widest, row.length), 0);
  for (const row of grid.slice(0, MAX_HEADER_ROW)) {
    if (row.length > 0 && row.length < width) put(row, width - 1, '');
  }
  const table = findHeader(grid);

  // An author or a shelf that is merged down beside several books belongs to each of them.
  yield* stepThrough(sheet['!merges'] ?? [], ({ s: start, e: end }) => {
    const text = grid[start.r]?.[start.c];
    if (!text || start.r <= table.headerIndex || table.columns[start.c] === 'title') return;
    for (const row of grid.slice(start.r + 1, end.r + 1)) {
      if (row.length > 0) put(row, start.c, text);
      else spend(1);
    }
  });
  return table;
}

async function parse(file: ZipFile | Uint8Array, onStep: OnStep): Promise<WorkBook> {
  if (!(file instanceof Uint8Array))
    return (file.has('mimetype') ? readOds : readXlsx)(file, onStep);
  await onStep();
  const workbook = parseWorkbook(file);
  // Old Word files and workbooks with a password start as an .xls does.
  if (!workbook) throw new FileError('file_unsupported');
  return workbook;
}

/** The sheets of an .xlsx, .ods or .xls file, with the likeliest list of books first. */
export async function readWorkbook(file: ZipFile | Uint8Array, onStep?: OnStep): Promise<Sheet[]> {
  const workbook = await parse(file, stage(onStep, 0, PARSING_SHARE));
  const dayOffset = workbook.Workbook?.WBProps?.date1904 ? DAYS_1900_TO_1904 : 0;
  const budget = { cells: MAX_CELLS };
  const sheets: Sheet[] = [];
  for (const name of workbook.SheetNames) {
    const sheet = workbook.Sheets[name];
    if (!sheet) throw new FileError('file_cut_short');
    sheets.push({ name, table: await runSteps(tableOf(sheet, dayOffset, budget), onStep) });
  }
  const likeliest = maxBy(sheets, ({ table }) => knownColumns(table));
  return likeliest ? [likeliest, ...sheets.filter((sheet) => sheet !== likeliest)] : [];
}

import { read, type CellObject, type WorkSheet } from '@e965/xlsx';
import { LIMITS } from '@rafta/types';
import { Uint8ArrayReader } from '@zip.js/zip.js';
import { attempt, maxBy, memoize, sumBy } from 'es-toolkit';
import {
  createZipWriter,
  decodeText,
  encodeText,
  FileError,
  runSteps,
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
} from './findHeader';

const MAX_UNPACKED_BYTES = 3 * LIMITS.importBytes;
/** Rows and cells in all sheets, with the empty ones between them. */
const MAX_CELLS = 20_000_000;
/** About as many filled cells as the largest .xlsx holds. */
const MAX_ODS_CELLS = 5_000_000;
/** Spreadsheets stop at 32,767, so a longer text is damage. */
const MAX_CELL_LENGTH = 1024 * 1024;
/** All but pictures and embedded files. */
const DATA_PART = /\.(xml|rels|vml|rdf)$/i;
const HYPERLINK = /<(\w+:)?hyperlink\s[^<>]*>/g;
const CHARACTER_REFERENCE = /&#(x?[\da-f]+);/gi;
const FORMAT_LITERAL = /"[^"]*"|\[[^\]]*\]|[\\_*]./g;
const MAX_FORMAT_LENGTH = 255;
const DAYS_1900_TO_1904 = 1462;
const LAST_DAY_OF_9999 = 2_958_465;
/** The share of the work that is done after each stage. */
const PROGRESS = { unpacked: 0.3, parsed: 0.9 };

/** An .ods stores equal rows and cells once, with a count, and SheetJS expands them without limit. */
function expandedCells(content: string): number {
  const count = (xml: string): number => Number(/^[^>]*-repeated=.(\d+)/.exec(xml)?.[1] ?? 1);
  const filled = (cell: string): number => (/value-type|<text:/.test(cell) ? count(cell) : 0);
  return sumBy(
    content.split(/<[\w:]*table-row/),
    (row) => count(row) * sumBy(row.split(/<[\w:]*table-cell/), filled),
  );
}

/**
 * SheetJS makes a cell for each one that a link spans, which may be the whole sheet, and garbles
 * an emoji that is written as `&#128512;`.
 */
const normalizeXml = (xml: string): string =>
  xml.replace(HYPERLINK, '').replace(CHARACTER_REFERENCE, (reference, digits: string) => {
    const code = Number(`0${digits}`);
    return code > 0x7f && code <= 0x10ffff ? String.fromCodePoint(code) : reference;
  });

/** SheetJS checks neither sizes nor checksums, so it gets a verified, uncompressed copy. */
async function verifiedCopy(zip: ZipFile, onStep?: OnStep): Promise<Uint8Array> {
  const names = zip.names.filter((name) => DATA_PART.test(name));
  const total = zip.sizeOf(names);
  if (total > MAX_UNPACKED_BYTES) throw new FileError('file_too_large');
  const copy = createZipWriter();
  const add = (name: string, xml: string): Promise<unknown> =>
    copy.add(name, new Uint8ArrayReader(encodeText(xml)), { level: 0, dataDescriptor: false });
  let done = 0;
  for (const name of names) {
    const bytes = await zip.read(name, async (share = 0) =>
      onStep?.((PROGRESS.unpacked * (done + share * zip.sizeOf([name]))) / total),
    );
    done += bytes.length;
    const xml = normalizeXml(decodeText(bytes));
    if (/^content\.xml$/i.test(name) && expandedCells(xml) > MAX_ODS_CELLS) {
      throw new FileError('file_too_large');
    }
    await add(name, xml);
  }
  // An .ods need not have styles, but SheetJS requires the file.
  if (!zip.has('styles.xml')) await add('styles.xml', '');
  return copy.close();
}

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

/** The sheets of an .xlsx, .ods or .xls file, with the likeliest list of books first. */
export async function readWorkbook(file: ZipFile | Uint8Array, onStep?: OnStep): Promise<Sheet[]> {
  const isXls = file instanceof Uint8Array;
  const bytes = isXls ? file : await verifiedCopy(file, onStep);
  await onStep?.(PROGRESS.unpacked);
  const [, workbook] = attempt(() =>
    read(bytes, {
      dense: true,
      cellNF: true,
      cellText: false,
      cellHTML: false,
      cellFormula: false,
    }),
  );
  // Old Word files and workbooks with a password start as an .xls does.
  if (!workbook) throw new FileError(isXls ? 'file_unsupported' : 'file_cut_short');
  await onStep?.(PROGRESS.parsed);

  const dayOffset = workbook.Workbook?.WBProps?.date1904 ? DAYS_1900_TO_1904 : 0;
  const budget = { cells: MAX_CELLS };
  const sheets: Sheet[] = [];
  for (const name of workbook.SheetNames) {
    // SheetJS leaves out a sheet that it cannot parse.
    const sheet = workbook.Sheets[name];
    if (!sheet) throw new FileError('file_cut_short');
    sheets.push({ name, table: await runSteps(tableOf(sheet, dayOffset, budget), onStep) });
  }
  const likeliest = maxBy(sheets, ({ table }) => knownColumns(table));
  return likeliest ? [likeliest, ...sheets.filter((sheet) => sheet !== likeliest)] : [];
}

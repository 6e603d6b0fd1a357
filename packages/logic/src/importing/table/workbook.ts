import { LIMITS } from '@rafta/types';
import { maxBy } from 'es-toolkit';
import { zipSync } from 'fflate';
import readXlsxFile from 'read-excel-file/universal';
import { decodeText, FileError, type ZipReader } from '../../files';
import { findHeader, knownColumns, type Table } from './findHeader';

const MOST_XML_BYTES = 3 * LIMITS.importBytes;
const MOST_CELLS = 20_000_000;
const SHEET_HEIGHT = 2 ** 20;
const PLACED_TAG = /\sr\s*=\s*["']([A-Z]*)([^"'<>]*)["'][^<>]*>/g;

export const isWorkbook = (zip: ZipReader): boolean => zip.sizes.has('xl/workbook.xml');

/** The parser fills the whole rectangle up to the farthest value, however few values there are. */
function spansTooMuch(sheetXml: string): boolean {
  let width = 0;
  let height = 0;
  for (const [tag, letters = '', row] of sheetXml.matchAll(PLACED_TAG)) {
    if (!(Number(row) <= SHEET_HEIGHT)) return true;
    if (!letters || tag.endsWith('/>')) continue;
    const column = [...letters].reduce((sum, letter) => sum * 26 + parseInt(letter, 36) - 9, 0);
    width = Math.max(width, column);
    height = Math.max(height, Number(row));
  }
  return width * height > MOST_CELLS;
}

const cellText = (value: unknown): string =>
  value instanceof Date ? (value.toJSON()?.slice(0, 10) ?? '') : String(value ?? '');

export interface Sheet {
  name: string;
  table: Table;
}

/** A workbook's sheets that hold anything, with the likeliest list of books first. */
export async function readWorkbook(zip: ZipReader): Promise<Sheet[]> {
  const names = [...zip.sizes.keys()].filter((name) => /\.(xml|rels)$/.test(name));
  if (zip.sizeOf(names) > MOST_XML_BYTES) throw new FileError('file_too_large');
  const parts = zip.unpack(names);
  for (const part of Object.values(parts)) {
    const xml = decodeText(part);
    if (xml.includes('sheetData') && spansTooMuch(xml)) throw new FileError('file_too_large');
  }
  // Handed over uncompressed: the parser inflates large parts in a worker, and Hermes has none.
  const parsed = await readXlsxFile(zipSync(parts, { level: 0 })).catch(() => {
    throw new FileError('file_cut_short');
  });
  const sheets = parsed
    .filter(({ data }) => data.length > 0)
    .map(({ sheet, data }) => ({
      name: sheet,
      table: findHeader(data.map((row) => row.map(cellText))),
    }));
  const likeliest = maxBy(sheets, ({ table }) => knownColumns(table));
  return likeliest ? [likeliest, ...sheets.filter((sheet) => sheet !== likeliest)] : [];
}

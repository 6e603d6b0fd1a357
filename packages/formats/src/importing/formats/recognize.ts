import { memoize } from 'es-toolkit';
import { STATED_SCALE } from '../cells/numbers';
import { wordKey } from '../cells/text';
import { APP_FORMATS } from './apps';
import type { Columns, Field, Format } from './format';
import { OWN_SHEET, RAFTA_TABLES } from './ownSheet';

export interface Layout {
  format: Format;
  columns: Columns;
}

const MAX_HEADER_LENGTH = 80;

/** "Puan (1–5)" and "Puan /5" are "Puan", and "Author(s)" is "Author". */
const headerKey = (header: string): string =>
  wordKey(
    header
      .slice(0, MAX_HEADER_LENGTH)
      .normalize('NFKC')
      .replace(/\(.*\)/, '')
      .replace(STATED_SCALE, ''),
  );

const MARKED_FORMATS = [...APP_FORMATS, ...RAFTA_TABLES].map((format) => ({
  format,
  marks: format.marks.map(headerKey),
}));

const fieldsByHeader = memoize(
  ({ headers }: Format): Map<string, Field> =>
    new Map(
      Object.entries(headers).flatMap(([field, names]) =>
        names.map((name) => [headerKey(name), field as Field] as const),
      ),
    ),
);

const BARE_NAMES = ['name', 'ad', 'adi', 'isim'];

/** "Name" is the book's, unless another column holds that; beside "Surname" it is the author's. */
function whoseName(columns: Columns): Field | null {
  if (!columns.includes('title')) return 'title';
  return columns.includes('surname') && !columns.includes('authors') ? 'authors' : null;
}

/** Reads a row as a header: whose it is, and what its columns hold. */
export function recognize(header: readonly string[]): Layout {
  const keys = header.map(headerKey);
  const format =
    MARKED_FORMATS.find(({ marks }) => marks.every((mark) => keys.includes(mark)))?.format ??
    OWN_SHEET;
  const fields = fieldsByHeader(format);
  const columns = keys.map((key) => fields.get(key) ?? null);
  const bareName = keys.findIndex((key) => BARE_NAMES.includes(key));
  if (bareName >= 0) columns[bareName] = whoseName(columns);
  return { format, columns };
}

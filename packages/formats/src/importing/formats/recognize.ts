import { maxBy, memoize } from 'es-toolkit';
import { STATED_SCALE } from '../cells/numbers';
import { wordKey } from '../cells/text';
import { APP_FORMATS } from './apps';
import type { Columns, Field, Format } from './format';
import { OWN_SHEET, RAFTA_TABLE } from './ownSheet';

export interface Layout {
  format: Format;
  columns: Columns;
}

const MAX_HEADER_LENGTH = 80;
/** "kitap_yazar" is "Yazar", and "Publisher name" is "Publisher". */
const AFFIXES = [/^(kitabin|kitap|eserin|eser|books?)/, /(adi|ismi|names?)$/];

/** "Puan (1–5)" and "Puan /5" are "Puan", and "Author(s)" is "Author". */
const headerKey = (header: string): string =>
  wordKey(
    header
      .normalize('NFKC')
      .replace(/\(.*\)/, '')
      .replace(STATED_SCALE, ''),
  );

const MARKED_FORMATS = [...APP_FORMATS, RAFTA_TABLE].map((format) => ({
  format,
  marks: format.marks.map((mark) => mark.split(' + ').map(wordKey)),
}));

const fieldsByHeader = memoize(
  ({ headers, unused = [] }: Format): Map<string, Field | null> =>
    new Map([
      ...Object.entries(headers).flatMap(([field, names]) =>
        names.map((name): [string, Field | null] => [headerKey(name), field as Field]),
      ),
      ...unused.map((name): [string, null] => [headerKey(name), null]),
    ]),
);

function formatOf(header: readonly string[]): Format {
  const keys = new Set(header.map(wordKey));
  const candidates = MARKED_FORMATS.map(({ format, marks }) => ({
    format,
    found: marks.filter((mark) => mark.every((key) => keys.has(key))).length,
  })).filter(({ found }) => found > 0);
  return maxBy(candidates, ({ found }) => found)?.format ?? OWN_SHEET;
}

/** A column that was added to an app's file has its usual meaning. */
function fieldOf(format: Format, key: string): Field | null {
  const field = fieldsByHeader(format).get(key);
  if (field !== undefined) return field;
  const usual = fieldsByHeader(OWN_SHEET);
  if (format.app) return usual.get(key) ?? null;
  return AFFIXES.map((affix) => usual.get(key.replace(affix, ''))).find(Boolean) ?? null;
}

const BARE_NAMES = ['name', 'ad', 'adi', 'isim', 'kitapad', 'kitapisim'];

/** "Name" is the book's, unless another column holds that; beside "Surname" it is the author's. */
function whoseName(columns: Columns): Field | null {
  if (!columns.includes('title')) return 'title';
  return columns.includes('surname') && !columns.includes('authors') ? 'authors' : null;
}

/** Reads a row as a header: whose it is, and what its columns hold. */
export function recognize(row: readonly string[]): Layout {
  const header = row.map((cell) => cell.slice(0, MAX_HEADER_LENGTH));
  const format = formatOf(header);
  const keys = header.map(headerKey);
  const columns = keys.map((key) => fieldOf(format, key));
  const bareName = keys.findIndex((key) => BARE_NAMES.includes(key));
  if (bareName >= 0) columns[bareName] = whoseName(columns);
  return { format, columns };
}

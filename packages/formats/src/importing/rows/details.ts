import {
  BOOK_FIELDS,
  imprintText,
  parseBookField,
  typedSeries,
  typedSeriesNumber,
  type BookColumn,
  type BookDetails,
  type ChoiceField,
  type FieldTypeValues,
} from '@rafta/logic/books';
import { currencyOf, typedMoney } from '@rafta/logic/money';
import { MAX_SERIES_PER_BOOK, RECORD_KINDS, type SeriesEntry } from '@rafta/types';
import { memoize, uniq } from 'es-toolkit';
import { z } from 'zod';
import { CHOICE_NAMED } from '../cells/choices';
import { readIsbnCells } from '../cells/isbnCell';
import { readLanguage } from '../cells/languages';
import { readNames } from '../cells/names';
import { readYear } from '../cells/numbers';
import { wordKey } from '../cells/text';
import { readAnswer } from '../cells/words';
import type { Field } from '../formats/format';
import type { Conventions, RowCells } from './RowCells';

type ColumnType = (typeof BOOK_FIELDS)[BookColumn]['type'];
type Limits = Record<'maxLength' | 'maxItems' | 'maximum', number>;

/** A field's limits, from the record's schema. For a list, `maxLength` is that of one item. */
const limitsOf = memoize((name: BookColumn): Limits => {
  const schema = z.toJSONSchema(RECORD_KINDS.book.schema.shape[name]);
  const none = { maxLength: Infinity, maxItems: Infinity, maximum: Infinity };
  return Object.assign(none, schema.anyOf?.[0] ?? schema, schema.items);
});

/** The distinct items of a list, cut to what the field can store. */
export function fitList(row: RowCells, name: BookColumn, items: readonly string[]): string[] {
  const { maxLength, maxItems } = limitsOf(name);
  return row.fitAll(items, maxLength, maxItems);
}

export function splitTags(cells: readonly string[]): string[] {
  const tags: string[] = [];
  for (const cell of cells) {
    for (const tag of cell.split(/[;|]/.test(cell) ? /[;|]+/ : /[,\n]/)) tags.push(tag.trim());
  }
  return tags;
}

/** Apps put "Paperback" under Format and "Kindle edition" under Binding, so each reads both columns. */
const FORMAT_AND_BINDING = ['format', 'binding'] as const;

function readChoice(row: RowCells, name: ChoiceField): string | null {
  const columns = name === 'format' || name === 'binding' ? FORMAT_AND_BINDING : [name];
  const own = row.first(name);
  if (own && !columns.some((column) => CHOICE_NAMED[column](own))) row.flag('unknownChoice', own);
  const cells = [own, ...columns.map((column) => row.first(column))].filter(Boolean);
  return cells.map(CHOICE_NAMED[name]).find(Boolean) ?? RECORD_KINDS.book.defaults[name] ?? null;
}

function readSeries(row: RowCells): SeriesEntry[] {
  const text = row.first('series');
  if (!text) return [];
  const { name, number } = RECORD_KINDS.book.schema.shape.series.element.shape;
  const numberCell = row.first('seriesNumber');
  const apart = number.safeParse(typedSeriesNumber(numberCell));
  if (!apart.success) row.flag('badNumber', numberCell);
  const series = typedSeries(text);
  if (series.length > MAX_SERIES_PER_BOOK) row.flag('shortened', text);
  return series.slice(0, MAX_SERIES_PER_BOOK).map((entry, index) => ({
    name: row.fit(entry.name, name.maxLength ?? Infinity),
    number: entry.number ?? (index === 0 ? (apart.data ?? null) : null),
  }));
}

/** The cell, where it is an imprint such as "1317 H." or "xvi+1574" that can be kept as it is. */
function imprintIn(row: RowCells, name: 'year' | 'pageCount'): Partial<BookDetails> | undefined {
  const text = row.first(name);
  return /\D/.test(text) && imprintText(text) ? parseBookField(name, text).set : undefined;
}

function readMoney(row: RowCells): Pick<BookDetails, 'price' | 'currency'> {
  const text = row.first('price');
  if (!text) return { price: null, currency: null };
  const typed = typedMoney(text);
  const stated = row.first('currency');
  const currency = typed.currency ?? (stated ? currencyOf(stated) : row.conventions.currency);
  return currency && typed.price <= limitsOf('price').maximum
    ? { price: typed.price, currency }
    : { price: row.flag('badNumber', `${text} ${stated}`.trim()), currency: null };
}

const READERS: {
  [Type in ColumnType]: (row: RowCells, name: BookColumn) => FieldTypeValues[Type];
} = {
  text(row, name) {
    const text =
      row.first(name) ||
      (name === 'publisher' ? row.first('publication').replace(/[(,][^]*/, '') : '');
    return row.fit(text, limitsOf(name).maxLength) || null;
  },
  paragraph(row, name) {
    const [text, { maxLength }] = [row.first(name).trim(), limitsOf(name)];
    return (text.length > maxLength ? row.fit(text, maxLength) : text) || null;
  },
  names(row, name) {
    const names = row.all(name).flatMap((cell) => readNames(cell, row.conventions.format.names));
    return fitList(row, name, names);
  },
  tags: (row, name) => fitList(row, name, splitTags(row.all(name))),
  isbn(row, name) {
    const cells = row.all(name);
    const finding = readIsbnCells(cells);
    if (finding?.fault) row.flag(finding.fault, finding.isbn ?? cells[0] ?? '');
    return finding?.isbn ?? null;
  },
  year(row, name) {
    const imprint = imprintIn(row, 'year');
    if (imprint) return imprint.year ?? null;
    const text = row.first(name);
    const year = text ? readYear(text) : null;
    return Number.isNaN(year) ? row.flag('badNumber', text) : year;
  },
  pages: (row, name) =>
    imprintIn(row, 'pageCount')?.pageCount ?? row.count(name, limitsOf(name).maximum),
  money: (row) => readMoney(row).price,
  language(row, name) {
    const text = row.first(name);
    return text ? (readLanguage(text) ?? row.flag('unknownLanguage', text)) : null;
  },
  topics: (row, name) =>
    uniq(splitTags(row.all(name)).flatMap((word) => CHOICE_NAMED.topics(word) ?? [])),
  series: readSeries,
  choice: (row, name) => readChoice(row, name as ChoiceField),
  flag(row, name) {
    const text = row.first(name);
    if (!text) return false;
    // People also tick a column by repeating its header: "İmzalı".
    const { en, tr } = BOOK_FIELDS[name].column;
    if ([en, tr].map(wordKey).includes(wordKey(text))) return true;
    return readAnswer(text) ?? row.flag('unknownChoice', text) ?? false;
  },
  date: (row, name) => row.date(row.first(name)),
};

/** Reads one field of a book from its own columns, by the field's type. */
export const readDetail = <Name extends BookColumn>(row: RowCells, name: Name): BookDetails[Name] =>
  READERS[BOOK_FIELDS[name].type](row, name) as BookDetails[Name];

/** Each column that a field's reader looks in besides the field's own. */
const OTHER_COLUMN: Partial<Record<BookColumn, Field>> = {
  publisher: 'publication',
  format: 'binding',
  binding: 'format',
};

export const hasColumnFor = ({ positions }: Conventions, name: BookColumn): boolean =>
  positions.has(name) || positions.has(OTHER_COLUMN[name] ?? name);

/** The fields that have no column, since they come from the cell of another. */
export const readCompanions = (row: RowCells): Omit<BookDetails, BookColumn> => ({
  printedYear: imprintIn(row, 'year')?.printedYear ?? null,
  pagination: imprintIn(row, 'pageCount')?.pagination ?? null,
  currency: readMoney(row).currency,
});

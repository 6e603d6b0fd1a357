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
import * as z from 'zod';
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
  if (items.length === 0) return [];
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
const FORMAT_AND_BINDING: Partial<Record<ChoiceField, ChoiceField>> = {
  format: 'binding',
  binding: 'format',
};

function readChoice(row: RowCells, name: ChoiceField): string | null {
  const { choiceNamed } = row.conventions;
  const other = FORMAT_AND_BINDING[name] ?? name;
  const own = row.first(name);
  // Calibre lists every file that a book has: "epub, mobi".
  const word = own.includes(',') ? own.slice(0, own.indexOf(',')) : own;
  const choice = own ? choiceNamed[name](word) : undefined;
  if (own && !choice && !choiceNamed[other](word)) row.flag('unknownChoice', own);
  return choice ?? choiceNamed[name](row.first(other)) ?? RECORD_KINDS.book.defaults[name] ?? null;
}

/** "Dune (2)", "Dune [2]" or "Dune, #2". */
const NUMBER_AFTER_NAME = / ?(?:[([]#?([\d.,-]+)[)\]]|, ?#([\d.,-]+))(?=;|$)/g;

const SERIES_ENTRY = RECORD_KINDS.book.schema.shape.series.element.shape;

/** From a column of its own. */
export const readSeriesNumber = (row: RowCells): string | null =>
  SERIES_ENTRY.number.safeParse(typedSeriesNumber(row.first('seriesNumber'))).data ?? null;

function readSeries(row: RowCells): SeriesEntry[] {
  const text = row.first('series');
  if (!text) return [];
  const isOurs = row.conventions.format.app === 'Rafta';
  const series = typedSeries(
    isOurs ? text : text.replaceAll('|', ';').replace(NUMBER_AFTER_NAME, ' #$1$2'),
  );
  if (series.length > MAX_SERIES_PER_BOOK) row.flag('shortened', text);
  return series.slice(0, MAX_SERIES_PER_BOOK).map((entry, index) => ({
    name: row.fit(entry.name, SERIES_ENTRY.name.maxLength ?? Infinity),
    number: entry.number ?? (index === 0 ? readSeriesNumber(row) : null),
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

const TEXT_ELSEWHERE: Partial<Record<BookColumn, (row: RowCells) => string | undefined>> = {
  publisher: (row) => row.first('publication').replace(/[(,][^]*|^publisher unknown$/i, ''),
  edition: (row) => /\bEdition: ([^,]{1,100})/i.exec(row.first('publication'))?.[1],
  acquiredFrom: (row) => row.first('borrowedFrom'),
};

const READERS: {
  [Type in ColumnType]: (row: RowCells, name: BookColumn) => FieldTypeValues[Type];
} = {
  text(row, name) {
    const text = row.first(name) || (TEXT_ELSEWHERE[name]?.(row) ?? '');
    return (text && row.fit(text, limitsOf(name).maxLength)) || null;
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
  date: (row, name) => row.date(row.first(name) || row.first(OTHER_COLUMN[name] ?? name)),
};

/** Reads one field of a book from its own columns, by the field's type. */
export const readDetail = <Name extends BookColumn>(row: RowCells, name: Name): BookDetails[Name] =>
  READERS[BOOK_FIELDS[name].type](row, name) as BookDetails[Name];

/** Each column that a field's reader looks in besides the field's own. */
const OTHER_COLUMN: Partial<Record<BookColumn, Field>> = {
  publisher: 'publication',
  edition: 'publication',
  acquiredOn: 'addedOn',
  acquiredFrom: 'borrowedFrom',
  ...FORMAT_AND_BINDING,
};

export const hasColumnFor = ({ positions }: Conventions, name: BookColumn): boolean =>
  positions.has(name) || positions.has(OTHER_COLUMN[name] ?? name);

/** The fields that have no column, since they come from the cell of another. */
export const readCompanions = (row: RowCells): Omit<BookDetails, BookColumn> => ({
  printedYear: imprintIn(row, 'year')?.printedYear ?? null,
  pagination: imprintIn(row, 'pageCount')?.pagination ?? null,
  currency: readMoney(row).currency,
});

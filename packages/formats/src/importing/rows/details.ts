import {
  BOOK_FIELDS,
  type BookColumn,
  type BookDetails,
  type FieldTypeValues,
} from '@rafta/logic/books';
import { RECORD_KINDS } from '@rafta/types';
import { memoize } from 'es-toolkit';
import { z } from 'zod';
import { readIsbnCells } from '../cells/isbnCell';
import { readLanguage } from '../cells/languages';
import { readNames } from '../cells/names';
import { readYear } from '../cells/numbers';
import type { RowCells } from './RowCells';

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
  return cells.flatMap((cell) =>
    cell.split(/[;|]/.test(cell) ? /[;|]+/ : /[,\n]/).map((tag) => tag.trim()),
  );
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
    const text = row.first(name);
    const year = text ? readYear(text) : null;
    return Number.isNaN(year) ? row.flag('badNumber', text) : year;
  },
  count: (row, name) => row.count(name, limitsOf(name).maximum),
  language(row, name) {
    const text = row.first(name);
    return text ? (readLanguage(text) ?? row.flag('unknownLanguage', text)) : null;
  },
};

/** Reads one field of a book from its own columns, by the field's type. */
export const readDetail = <Name extends BookColumn>(row: RowCells, name: Name): BookDetails[Name] =>
  READERS[BOOK_FIELDS[name].type](row, name) as BookDetails[Name];

import { LIMITS } from '@rafta/types';
import { attempt, isPlainObject, mapKeys } from 'es-toolkit';
import { FileError, stepThrough, type Steps } from '../../files';
import { withPlainLineEnds } from '../cells/text';
import { findHeader, MAX_COLUMNS, type Table } from './findHeader';

type Item = Record<string, unknown>;

const MAX_DEPTH = 4;

export const isJson = (text: string): boolean => /^\s*(\{\s*["}]|\[\s*\{)/.test(text);

export const inLowerCase = (item: Item): Item => mapKeys(item, (_, key) => key.toLowerCase());

/** A list becomes its items between semicolons, and a labelled value its label. */
function cellOf(value: unknown, depth = 0): string {
  if (value === null || value === undefined || depth > MAX_DEPTH) return '';
  if (typeof value !== 'object') return withPlainLineEnds(String(value));
  const { text, lf, name } = inLowerCase(value as Item);
  const label = text ?? lf ?? name;
  return (label === undefined ? Object.values(value) : [label])
    .map((part) => cellOf(part, depth + 1))
    .filter(Boolean)
    .join('; ');
}

/** LibraryThing lists everyone under `authors`. Its table has the first apart from the rest. */
function withSecondaryAuthors(item: Item): Item {
  const { authors, ...rest } = item;
  if (!('books_id' in item || 'primaryauthor' in item) || !Array.isArray(authors)) return item;
  const [first, ...others] = authors.filter(isPlainObject).map(inLowerCase);
  return {
    primaryauthor: first,
    secondaryauthor: others,
    secondaryauthorroles: others.map(({ role }) => cellOf(role)).join('|'),
    ...rest,
  };
}

/** A list of books, or books keyed by id as LibraryThing exports them, with a column for each key. */
export function* readJson(text: string): Steps<Table> {
  const [, parsed] = attempt(() => JSON.parse(text) as object);
  if (!parsed) throw new FileError('file_cut_short');
  const items: unknown[] = Object.values(parsed);
  if (items.length > LIMITS.booksPerReader) throw new FileError('file_too_long');

  const positions = new Map<string, number>();
  const rows: string[][] = [];
  yield* stepThrough(items, (item) => {
    if (!isPlainObject(item)) throw new FileError('file_unsupported');
    const cells = Array<string>(positions.size).fill('');
    for (const [key, value] of Object.entries(withSecondaryAuthors(inLowerCase(item)))) {
      const position = positions.get(key) ?? positions.size;
      if (position === MAX_COLUMNS) throw new FileError('file_unsupported');
      positions.set(key, position);
      cells[position] = cellOf(value);
    }
    rows.push(cells);
  });
  const table = findHeader([[...positions.keys()], ...rows]);
  if (!table.columns.includes('title')) throw new FileError('file_unsupported');
  return table;
}

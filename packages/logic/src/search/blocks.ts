import type { Book, Row } from '@rafta/types';
import { once } from 'es-toolkit';
import { BOOK_FIELD_NAMES, BOOK_FIELDS, fieldText, type BookFieldName } from '../books';
import { Column, isbnText, RowMatcher, type ColumnKind } from './matching';

export const SEARCHED_ENTITIES = ['book', 'quote', 'note'] as const;
export type SearchedEntity = (typeof SEARCHED_ENTITIES)[number];
type SearchedRow = Row<SearchedEntity>;

/** Between equal scores, the shorter title comes first. */
export const BREVITY_STEPS = 64;

/** By a row's index, what it takes to rank it and to name it in a hit. */
export interface Labels {
  ids: string[];
  bookIds: string[];
  brevity: number[];
}

/** Neighbouring rows, ready to be searched. */
export interface Block {
  labels: () => Labels;
  columns: readonly Column[];
  matcher: RowMatcher;
}

interface BlockOfRows {
  block: Block;
  rows: readonly SearchedRow[];
  /** The list in which these rows were last seen, so that they are compared only once with each. */
  source?: readonly SearchedRow[];
}

const ROWS_PER_BLOCK = 500;
/** A match in a quote or note counts for less than one in any field of a book. */
const PROSE: ColumnKind = { weight: 2 };

/** `fieldText` for many books, without its lookups and escaping where the type allows. */
function fieldTexts(books: readonly Book[], name: BookFieldName): (string | null)[] {
  switch (BOOK_FIELDS[name].type) {
    case 'text':
      return books.map((book) => book[name] as string | null);
    case 'names':
    case 'tags':
      return books.map((book) => {
        const list = book[name] as string[];
        return list.length > 1 ? list.join(' ') : (list[0] ?? null);
      });
    case 'isbn':
      return books.map((book) => isbnText(book.isbn));
    case 'series':
      return books.map((book) => (book.series.length > 0 ? fieldText(book, name) : null));
    default:
      return books.map((book) => fieldText(book, name));
  }
}

export const SEARCHED_FIELDS = BOOK_FIELD_NAMES.flatMap((name) => {
  const { type, search } = BOOK_FIELDS[name];
  return search ? { name, ...search, isIsbn: type === 'isbn' } : [];
});

export const columnKindsOf = (entity: SearchedEntity): readonly ColumnKind[] =>
  entity === 'book' ? SEARCHED_FIELDS : [PROSE];

function labelsOf(rows: readonly SearchedRow[]): Labels {
  const ids = rows.map(({ id }) => id);
  return {
    ids,
    bookIds: rows[0] && 'text' in rows[0] ? (rows as Row<'note'>[]).map((row) => row.bookId) : ids,
    brevity: rows.map((row) =>
      'title' in row ? Math.max(0, BREVITY_STEPS - 1 - row.title.length) : 0,
    ),
  };
}

export function makeBlock(
  entity: SearchedEntity,
  rows: readonly SearchedRow[],
  fields = SEARCHED_FIELDS,
): Block {
  const columns =
    entity === 'book'
      ? fields.map((kind) => new Column(() => fieldTexts(rows as Book[], kind.name), kind))
      : [new Column(() => (rows as Row<'note'>[]).map(({ text }) => text), PROSE)];
  // Few queries hold a number, so the ISBNs wait for one.
  for (const column of columns) if (!column.kind.isIsbn) column.prepare();
  return {
    labels: once(() => labelsOf(rows)),
    columns,
    matcher: new RowMatcher(rows.length, columns),
  };
}

/** By first row. A row is a new object after an edit, so only the block that holds it is made again. */
const cache = new WeakMap<SearchedRow, BlockOfRows>();

/** Says that a block was made from rows with these values. */
export function adoptBlock(rows: readonly SearchedRow[], block: Block): void {
  if (rows[0]) cache.set(rows[0], { block, rows });
}

/** The block that begins at `start`, among rows of one kind. */
function blockAt(entity: SearchedEntity, all: readonly SearchedRow[], start: number): BlockOfRows {
  const first = all[start] as SearchedRow;
  const cached = cache.get(first);
  if (cached?.source === all) return cached;
  if (cached?.rows.every((row, at) => row === all[start + at])) {
    const next = all[start + cached.rows.length];
    if (!next || cached.rows.length === ROWS_PER_BLOCK || cache.has(next)) {
      cached.source = all;
      return cached;
    }
  }
  // Ending before the next cached block keeps a deletion from shifting all that follow.
  const most = all.slice(start, start + ROWS_PER_BLOCK);
  const end = most.findIndex((row, at) => at > 0 && cache.has(row));
  const rows = end < 0 ? most : most.slice(0, end);
  const made = { block: makeBlock(entity, rows), rows, source: all };
  cache.set(first, made);
  return made;
}

/** Each is made, if it has to be, only when it is reached. */
export function* blocksOf(entity: SearchedEntity, all: readonly SearchedRow[]): Generator<Block> {
  for (let start = 0; start < all.length;) {
    const { block, rows } = blockAt(entity, all, start);
    yield block;
    start += rows.length;
  }
}

import type { Book, Row } from '@rafta/types';
import { BOOK_FIELD_NAMES, BOOK_FIELDS, fieldText, type BookFieldName } from '../books';
import { Column, isbnText, RowMatcher } from './matching';

export type SearchedRow = Book | Row<'quote'> | Row<'note'>;

/** Neighbouring rows, ready to be searched. */
export interface Block {
  rows: readonly SearchedRow[];
  matcher: RowMatcher;
  /** The list in which these rows were last seen, so that they are compared only once with each. */
  source: readonly SearchedRow[];
}

const ROWS_PER_BLOCK = 500;
/** A match in a quote or note counts for less than one in any field of a book. */
const PROSE_WEIGHT = 2;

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

function columnsOf(rows: readonly SearchedRow[]): Column[] {
  if (rows[0] && 'text' in rows[0]) {
    const texts = (): string[] => (rows as Row<'note'>[]).map(({ text }) => text);
    return [new Column(texts, { weight: PROSE_WEIGHT })];
  }
  return BOOK_FIELD_NAMES.flatMap((name) => {
    const { type, search } = BOOK_FIELDS[name];
    if (!search) return [];
    return new Column(() => fieldTexts(rows as Book[], name), {
      ...search,
      isIsbn: type === 'isbn',
    });
  });
}

/** By first row. A row is a new object after an edit, so only the block that holds it is made again. */
const cache = new WeakMap<SearchedRow, Block>();

/** The block that begins at `start`, among rows of one kind. */
export function blockAt(all: readonly SearchedRow[], start: number): Block {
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
  const columns = columnsOf(rows);
  // Few queries hold a number, so the ISBNs wait for one.
  for (const column of columns) if (!column.kind.isIsbn) column.prepare();
  const block = { rows, matcher: new RowMatcher(rows.length, columns), source: all };
  cache.set(first, block);
  return block;
}

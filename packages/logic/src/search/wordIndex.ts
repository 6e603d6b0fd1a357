import type { Book } from '@rafta/types';
import { isEqual, uniq } from 'es-toolkit';
import type { IndexedBook } from '../library';
import { makeBlock, SEARCHED_FIELDS, type Block } from './blocks';
import { Column, RowMatcher } from './matching';
import { searchForm, SEPARATOR } from './searchForm';

const INDEXED_FIELDS = SEARCHED_FIELDS.filter(({ indexed }) => indexed);
/** A book's texts are stored under each of its words, so a long list of names must not give many. */
const MAX_WORDS_PER_FIELD = 8;

const wordsIn = (form: string): string[] => uniq(form.split(' ').filter((word) => word.length > 1));

/** A book that has every word of the query is indexed under one that begins with any of these. */
export const wordStartsOf = (query: string): string[] => wordsIn(searchForm(query));

export const isIndexedAlike = (one?: Book, other?: Book): boolean =>
  INDEXED_FIELDS.every(({ name }) => isEqual(one?.[name], other?.[name]));

/** For each book, what the matcher needs of it, and the words that lead to it. */
export function indexBooks(books: readonly Book[]): { book: IndexedBook; words: string[] }[] {
  const { labels, columns } = makeBlock('book', books, INDEXED_FIELDS);
  const { brevity } = labels();
  const forms = columns.map((column) => column.prepare().split(SEPARATOR));
  return books.map(({ id }, at) => {
    const texts = forms.map((form) => form[at]?.trim() ?? '');
    const words = texts.flatMap((text) => wordsIn(text).slice(0, MAX_WORDS_PER_FIELD));
    return { book: { id, brevity: brevity[at] as number, texts }, words };
  });
}

export function blockOfIndexed(books: readonly IndexedBook[]): Block {
  const ids = books.map(({ id }) => id);
  const labels = { ids, bookIds: ids, brevity: books.map(({ brevity }) => brevity) };
  const columns = INDEXED_FIELDS.map(
    (kind, at) => new Column(books.map(({ texts }) => ` ${texts[at]} ${SEPARATOR}`).join(''), kind),
  );
  return { labels: () => labels, columns, matcher: new RowMatcher(ids.length, columns) };
}

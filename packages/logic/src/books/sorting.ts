import { MAX_PAGE, type Book } from '@rafta/types';
import { compareKeys, surnameKey, titleKey } from '../text';

export const BOOK_SORTS = ['added', 'title', 'author', 'year', 'pages'] as const;
export type BookSort = (typeof BOOK_SORTS)[number];

interface Keyed {
  book: Book;
  key: string;
}

const SORTS_LAST = '\uffff';
const BOOKS_PER_STEP = 128;
const COMPARISONS_PER_STEP = 4096;

const ascending = (value: number): string => String(value).padStart(String(MAX_PAGE).length, '0');
const descending = (value: number): string => String(2e15 - value);

const byTitle = (book: Book): string => titleKey(book.title, book.language);
const thenTitle = (first: string, book: Book): string => `${first}\t${byTitle(book)}`;
export const arrivalOf = (book: Book): string => book.acquiredOn ?? book.addedAt.slice(0, 10);

const KEYS: Record<BookSort, (book: Book) => string> = {
  added: (book) => descending(Date.parse(arrivalOf(book))) + descending(Date.parse(book.addedAt)),
  title: byTitle,
  author: (book) => thenTitle(book.authors[0] ? surnameKey(book.authors[0]) : SORTS_LAST, book),
  year: (book) => thenTitle(book.year === null ? SORTS_LAST : descending(book.year), book),
  pages: (book) =>
    thenTitle(book.pageCount === null ? SORTS_LAST : ascending(book.pageCount), book),
};

/** Compares with `compareKeys`. */
export const bookSortKey = (book: Book, sort: BookSort): string => KEYS[sort](book);

function* merge(left: Keyed[], right: Keyed[]): Generator<void, Keyed[]> {
  const merged: Keyed[] = [];
  let [l, r] = [0, 0];
  for (let a = left[l], b = right[r]; a && b; a = left[l], b = right[r]) {
    if (a.key <= b.key) {
      merged.push(a);
      l++;
    } else {
      merged.push(b);
      r++;
    }
    if (merged.length % COMPARISONS_PER_STEP === 0) yield;
  }
  return merged.concat(left.slice(l), right.slice(r));
}

function* mergeSort(books: readonly Book[], sort: BookSort): Generator<void, Keyed[]> {
  if (books.length <= BOOKS_PER_STEP) {
    yield;
    return books
      .map((book) => ({ book, key: `${bookSortKey(book, sort)}\t${book.id}` }))
      .sort((a, b) => compareKeys(a.key, b.key));
  }
  const half = books.length >> 1;
  return yield* merge(
    yield* mergeSort(books.slice(0, half), sort),
    yield* mergeSort(books.slice(half), sort),
  );
}

export type BookSorter = (books: readonly Book[]) => Generator<void, Book[]>;

/**
 * Sorts in short steps, between which the screen can be drawn. It remembers its last result, so
 * after an edit only the books that changed are sorted in.
 */
export function createBookSorter(sort: BookSort): BookSorter {
  let last: Keyed[] = [];
  return function* (books) {
    const unsorted = new Set(books);
    yield;
    const unchanged = last.filter(({ book }) => unsorted.delete(book));
    last = yield* merge(unchanged, yield* mergeSort([...unsorted], sort));
    return last.map(({ book }) => book);
  };
}

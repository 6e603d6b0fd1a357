import type { Book, Edit, Fields } from '@rafta/types';
import { memoize, uniq } from 'es-toolkit';
import { tidySeries } from '../books';
import type { Library } from '../library';
import { compareKeys, fold, foldedWords, sortByText, sortKey } from '../text';
import { prefilter } from './textKeys';

/** The fields whose values have a page of their own. */
export const PAGE_FIELDS = ['series', 'authors', 'translators', 'publisher'] as const;
export type PageField = (typeof PAGE_FIELDS)[number];
export type NameField = PageField | 'tags';

export const isPageField = (name: unknown): name is PageField =>
  PAGE_FIELDS.some((field) => field === name);

export const isOwned = ({ ownership = 'owned' }: Partial<Pick<Book, 'ownership'>>): boolean =>
  ownership === 'owned';

export function namesIn(book: Book, field: NameField): readonly string[] {
  if (field === 'series') return book.series.map(({ name }) => name);
  if (field === 'publisher') return book.publisher === null ? [] : [book.publisher];
  return book[field];
}

/** Whether a text is this name, whatever its case and accents. */
export function nameMatcher(name: string): (text: string) => boolean {
  const [start, folded] = [prefilter(name), fold(name)];
  const foldsAlike = memoize((text: string) => fold(text) === folded);
  return (text) => start.test(text) && foldsAlike(text);
}

export function booksNaming(books: readonly Book[], field: NameField, name: string): Book[] {
  const isName = nameMatcher(name);
  return books.filter((book) => namesIn(book, field).some(isName));
}

/** A book that is being read again has been read too. */
export const hasBeenRead = (library: Library, book: Book): boolean =>
  book.status === 'finished' || library.children('read', book.id).some((read) => read.finished);

export interface NamePage {
  /** By title. */
  books: Book[];
  owned: number;
  read: number;
}

export function namePage(library: Library, field: PageField, name: string): NamePage {
  const books = booksNaming(library.rows('book'), field, name);
  return {
    books: sortByText(books, ({ title }) => title),
    owned: books.filter(isOwned).length,
    read: books.filter((book) => hasBeenRead(library, book)).length,
  };
}

export interface Spelling {
  name: string;
  books: Book[];
}

/** Each distinct value of a field with its books, the most used first. Works in short steps. */
export function* spellingsIn(
  books: readonly Book[],
  field: NameField,
): Generator<void, Spelling[]> {
  const byName = new Map<string, Spelling>();
  for (const book of books) {
    for (const name of namesIn(book, field)) {
      const known = byName.get(name);
      if (!known) byName.set(name, { name, books: [book] });
      else if (known.books.at(-1) !== book) known.books.push(book);
    }
    yield;
  }
  return [...byName.values()].sort((a, b) => b.books.length - a.books.length);
}

export interface IndexEntry extends Spelling {
  folded: string;
}

/** One entry for each page of a field, in alphabetical order. Works in short steps. */
export function* nameIndex(
  books: readonly Book[],
  field: PageField,
): Generator<void, IndexEntry[]> {
  const entries = new Map<string, IndexEntry & { key: string }>();
  for (const spelling of yield* spellingsIn(books, field)) {
    const folded = fold(spelling.name);
    const known = entries.get(folded);
    if (known) known.books = uniq([...known.books, ...spelling.books]);
    else entries.set(folded, { ...spelling, folded, key: sortKey(spelling.name) });
    yield;
  }
  return [...entries.values()].sort((a, b) => compareKeys(a.key, b.key));
}

export function filterIndex(entries: readonly IndexEntry[], query: string): IndexEntry[] {
  const words = foldedWords(query);
  return entries.filter(({ folded }) => words.every((word) => folded.includes(word)));
}

export interface Renaming {
  field: NameField;
  from: readonly string[];
  to: string;
}

function renamedField(book: Book, { field, from, to }: Renaming): Partial<Fields<'book'>> {
  const rename = (name: string): string => (from.includes(name) ? to : name);
  if (field === 'publisher') return { publisher: to };
  if (field !== 'series') return { [field]: uniq(book[field].map(rename)) };
  const series = tidySeries(book.series.map((entry) => ({ ...entry, name: rename(entry.name) })));
  const isNumbered = series.some(({ name, number }) => name === to && number);
  return { series: series.filter(({ name, number }) => name !== to || number || !isNumbered) };
}

/** Rewrites some spellings as one in a book. Gives nothing if it holds none of them. */
export function renameIn(book: Book, renaming: Renaming): Edit[] {
  const { field, from, to } = renaming;
  if (!namesIn(book, field).some((name) => name !== to && from.includes(name))) return [];
  return [{ entity: 'book', entityId: book.id, set: renamedField(book, renaming) }];
}

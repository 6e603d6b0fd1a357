import type { Book } from '@rafta/types';
import { memoize, uniq } from 'es-toolkit';
import type { Library } from '../library';
import { compareKeys, fold, surnameKey, titleKey } from '../text';
import { prefilter } from './textKeys';

/** The fields whose values have a page of their own. */
export const PAGE_FIELDS = ['series', 'authors', 'translators', 'publisher'] as const;
export type PageField = (typeof PAGE_FIELDS)[number];
export type NameField = PageField | 'tags';

export const isPageField = (name: unknown): name is PageField =>
  PAGE_FIELDS.some((field) => field === name);

export const isPersonField = (field: NameField): boolean =>
  field === 'authors' || field === 'translators';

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
  // Most texts are ruled out by their first letter, which is quicker still.
  const mayStartWith: Record<string, boolean> = {};
  return (text) => {
    const initial = text[0] ?? '';
    mayStartWith[initial] ??= folded.startsWith(fold(initial));
    return mayStartWith[initial] && start.test(text) && foldsAlike(text);
  };
}

export function booksNaming(books: readonly Book[], field: NameField, name: string): Book[] {
  const isName = nameMatcher(name);
  return books.filter((book) => namesIn(book, field).some(isName));
}

/** A name as the books write it, or undefined if none does. */
export function spellingOf(
  books: readonly Book[],
  field: NameField,
  name: string,
): string | undefined {
  if (books.some((book) => namesIn(book, field).includes(name))) return name;
  const [book] = booksNaming(books, field, name);
  return book && namesIn(book, field).find(nameMatcher(name));
}

/** A book that is being read again has been read too. */
const hasBeenRead = (library: Library, book: Book): boolean =>
  book.status === 'finished' || library.children('read', book.id).some((read) => read.finished);

export interface NamePage {
  /** By title. */
  books: Book[];
  /** How those books write the name. */
  spellings: string[];
  owned: number;
  read: number;
}

export function namePage(library: Library, field: PageField, name: string): NamePage {
  const books = booksNaming(library.rows('book'), field, name);
  return {
    books: books
      .map((book) => ({ book, key: titleKey(book.title, book.language) }))
      .sort((a, b) => compareKeys(a.key, b.key))
      .map(({ book }) => book),
    spellings: uniq(books.flatMap((book) => namesIn(book, field))).filter(nameMatcher(name)),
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

/** One entry for each page of a field, in alphabetical order. Works in short steps. */
export function* nameIndex(books: readonly Book[], field: PageField): Generator<void, Spelling[]> {
  const keyOf = isPersonField(field) ? surnameKey : titleKey;
  const entries = new Map<string, Spelling & { key: string }>();
  for (const spelling of yield* spellingsIn(books, field)) {
    const folded = fold(spelling.name);
    const known = entries.get(folded);
    if (known) known.books = uniq([...known.books, ...spelling.books]);
    else entries.set(folded, { ...spelling, key: keyOf(spelling.name) });
    yield;
  }
  return [...entries.values()].sort((a, b) => compareKeys(a.key, b.key));
}

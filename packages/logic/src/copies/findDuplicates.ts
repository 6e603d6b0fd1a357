import type { Book, Edit } from '@rafta/types';
import { sortBy } from 'es-toolkit';
import { isGone } from '../books';
import { dismissSuggestion, seriesKey, shareAnAuthor, volumesOf, workKeys } from '../collection';
import { mayShareAPerson } from '../collection/people';
import { normalIsbn } from '../isbn';
import type { Library } from '../library';
import { foldedWords } from '../text';

const BOOKS_PER_STEP = 50;
/** A newcomer is compared with this many of a group, so that a class set costs no more than a pair. */
const MAX_COMPARED = 5;
const TRADE_WORD = /^(yayin.*|kitap.*|kitabevi|books?|press|publish.*)$/;

const isbnOf = ({ isbn }: Book): string | null => (isbn ? normalIsbn(isbn) : null);

const keysByBook = new WeakMap<Book, string[]>();

function keysOf(book: Book): string[] {
  const keys = keysByBook.get(book) ?? [isbnOf(book) ?? [], workKeys(book)].flat();
  keysByBook.set(book, keys);
  return keys;
}

const conflict = <Value>(a: Value | null, b: Value | null): boolean =>
  a !== null && b !== null && a !== b;

/** Lenient: "Can" is "Can Yayınları", and "YKY" is "Yapı Kredi Yayınları". */
function mayShareAPublisher(a: Book, b: Book): boolean {
  if (!conflict(a.publisher, b.publisher)) return true;
  const [some, others] = [foldedWords(a.publisher ?? ''), foldedWords(b.publisher ?? '')];
  const abbreviates = (short: string[], long: string[]): boolean =>
    short[0] === long.map((word) => word[0]).join('');
  return (
    some.some((word) => !TRADE_WORD.test(word) && others.includes(word)) ||
    abbreviates(some, others) ||
    abbreviates(others, some)
  );
}

/** The volumes of a set often bear one ISBN, or one title. */
const areDifferentVolumes = (a: Book, b: Book): boolean =>
  volumesOf(a).some(({ name, number }) =>
    volumesOf(b).some(
      (other) => other.number !== number && seriesKey(other.name) === seriesKey(name),
    ),
  );

function mayBeOneCopy(a: Book, b: Book): boolean {
  if (a.format !== b.format || isGone(a) !== isGone(b)) return false;
  const [isbn, otherIsbn] = [isbnOf(a), isbnOf(b)];
  const isOneEdition =
    isbn && otherIsbn
      ? isbn === otherIsbn
      : !conflict(a.language, b.language) &&
        keysOf(a).some((key) => keysOf(b).includes(key)) &&
        shareAnAuthor(a, b) &&
        mayShareAPublisher(a, b) &&
        mayShareAPerson(a.translators, b.translators);
  return isOneEdition && !areDifferentVolumes(a, b);
}

/**
 * Groups the books that may be one copy entered twice: those with one ISBN, or one title and author
 * and nothing that tells their editions apart. Each group is in the order added.
 */
export function* findDuplicates(books: readonly Book[]): Generator<void, Book[][]> {
  const groups: Book[][] = [];
  const groupsByKey = new Map<string, Set<Book[]>>();
  for (const [index, book] of books.entries()) {
    const keys = keysOf(book);
    const group =
      keys
        .flatMap((key) => [...(groupsByKey.get(key) ?? [])])
        .find((some) => some.slice(0, MAX_COMPARED).every((other) => mayBeOneCopy(book, other))) ??
      [];
    if (group.push(book) === 2) groups.push(group);
    for (const key of keys)
      groupsByKey.set(key, (groupsByKey.get(key) ?? new Set<Book[]>()).add(group));
    if ((index + 1) % BOOKS_PER_STEP === 0) yield;
  }
  return groups.map((group) => sortBy(group, ['addedAt']));
}

const separateKey = ({ id }: Book): string => `separateCopy/${id}`;

/** Tells which books the reader has called real copies. Make it once for many books. */
export function separateCopyPredicate(library: Library): (book: Book) => boolean {
  const keys = new Set(library.rows('dismissal').map(({ key }) => key));
  return (book) => keys.has(separateKey(book));
}

export const markAsSeparate = (books: readonly Book[]): Edit[] =>
  books.map((book) => dismissSuggestion({ key: separateKey(book), name: book.title }));

/** The groups as they stand now, without those that have been merged or called real copies. */
export function unsettledDuplicates(library: Library, groups: readonly Book[][]): Book[][] {
  const isSeparate = separateCopyPredicate(library);
  return groups
    .map((group) => group.flatMap(({ id }) => library.row('book', id) ?? []))
    .filter((group) => group.length > 1 && !group.every(isSeparate));
}

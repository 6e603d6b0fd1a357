import type { Book } from '@rafta/types';
import { bareIsbn, normalIsbn } from '../isbn';
import { foldedWords } from '../text';
import type { Term } from './wordIndex';

export const WEIGHTS = {
  titleStart: 14,
  title: 12,
  isbn: 10,
  author: 10,
  tag: 7,
  translator: 6,
  prose: 2,
};

const MOST_TERMS = 32;
const ISBN_START = /^\d{5,17}[\dX]?$/;

/** ISBNs are filed apart from words, or "9" would find every book. */
const isbnWord = (digits: string): string => `#${digits}`;

/** "L'Étranger" is found by "letranger" and by "etranger". */
function nameWords(text: string): string[] {
  const parted = text.replace(/['’]/g, ' ');
  return foldedWords(parted === text ? text : `${text} ${parted}`);
}

/** The words by which a book is found, in groups of one weight. */
export function bookWords(book: Book): [words: string[], weight: number][] {
  const title = nameWords(book.title);
  const isbn = book.isbn && (normalIsbn(book.isbn) ?? bareIsbn(book.isbn));
  return [
    [title.slice(0, 1), WEIGHTS.titleStart],
    [title.slice(1), WEIGHTS.title],
    [isbn ? [isbnWord(isbn)] : [], WEIGHTS.isbn],
    [nameWords(book.authors.join(' ')), WEIGHTS.author],
    [nameWords(book.tags.join(' ')), WEIGHTS.tag],
    [nameWords(book.translators.join(' ')), WEIGHTS.translator],
  ];
}

export const wordTerms = (query: string): Term[] =>
  [...new Set(foldedWords(query))].slice(0, MOST_TERMS).map((word) => [word]);

/** The query as the start of an ISBN in either form. No terms, where it cannot be one. */
export function isbnTerms(query: string): Term[] {
  const digits = bareIsbn(query);
  if (!ISBN_START.test(digits)) return [];
  const forms = new Set([digits, normalIsbn(digits) ?? digits]);
  if (digits.length < 10) forms.add(`978${digits}`);
  return [[digits, ...[...forms].map(isbnWord)]];
}

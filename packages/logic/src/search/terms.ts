import type { Book } from '@rafta/types';
import { BOOK_FIELD_NAMES, BOOK_FIELDS, fieldText } from '../books';
import { bareIsbn, normalIsbn } from '../isbn';
import { foldedWords } from '../text';
import type { Term } from './wordIndex';

interface WeightedWords {
  words: string[];
  weight: number;
}

const SEARCHED_FIELDS = BOOK_FIELD_NAMES.flatMap((name) => {
  const { type, search } = BOOK_FIELDS[name];
  return search ? { name, type, ...search } : [];
}).sort((a, b) => b.weight - a.weight);

const MAX_TERMS = 32;
const ISBN_START = /^\d{5,17}[\dX]?$/;

/** The prefix keeps ISBNs apart from words. Without it, "9" would find every book. */
const isbnWord = (digits: string): string => `#${digits}`;

/** "L'Étranger" is found by "letranger" and by "etranger". */
function nameWords(text: string): string[] {
  const parted = text.replace(/['’]/g, ' ');
  return foldedWords(parted === text ? text : `${text} ${parted}`);
}

/** The words by which a book is found, in groups of one weight. */
export function bookWords(book: Book): WeightedWords[] {
  const groups: WeightedWords[] = [];
  SEARCHED_FIELDS.forEach(({ name, type, weight, firstWordWeight }) => {
    const text = fieldText(book, name);
    if (!text) return;
    const words =
      type === 'isbn' ? [isbnWord(normalIsbn(text) ?? bareIsbn(text))] : nameWords(text);
    if (firstWordWeight) groups.push({ words: words.splice(0, 1), weight: firstWordWeight });
    groups.push({ words, weight });
  });
  return groups;
}

/** A book needs indexing again only when this changes. */
export const searchedBookText = (book: Book): string =>
  SEARCHED_FIELDS.map(({ name }) => fieldText(book, name)).join('\n');

export const wordTerms = (query: string): Term[] =>
  [...new Set(foldedWords(query))].slice(0, MAX_TERMS).map((word) => [word]);

/** The query as the start of an ISBN in either form. Empty if it cannot be one. */
export function isbnTerms(query: string): Term[] {
  const digits = bareIsbn(query);
  if (!ISBN_START.test(digits)) return [];
  const forms = new Set([digits, normalIsbn(digits) ?? digits]);
  if (digits.length < 10) forms.add(`978${digits}`);
  return [[digits, ...[...forms].map(isbnWord)]];
}

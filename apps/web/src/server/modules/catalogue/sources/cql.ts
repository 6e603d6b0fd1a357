import { formatIsbn, readIsbn, withCheckDigit } from '@rafta/logic/isbn';
import { range, uniq } from 'es-toolkit';
import type { SruSource } from '../../../platform/settings/catalogue';
import type { Query } from '../listing';

const MAX_WORDS = 12;
const MAX_VARIED_LETTERS = 4;
/** In a longer query, fewer letters vary, which keeps its address short. */
const MAX_FULLY_VARIED_WORDS = 4;
const MIN_PREFIX_LENGTH = 3;
const ANY_I = /[iıİI]/g;

const escaped = (term: string): string => term.replace(/["\\*?^]/g, '\\$&');

const anyOf = (clauses: string[]): string =>
  clauses.length > 1 ? `(${clauses.join(' or ')})` : clauses.join();

/** One word of nothing but punctuation would empty the result. */
const wordsOf = (text: string): string[] =>
  text
    .split(' ')
    .filter((word) => /[\p{L}\p{N}]/u.test(word))
    .slice(0, MAX_WORDS)
    .map(escaped);

/**
 * Koha's stock index folds ş, ğ, ç, ö and ü, but takes neither ı nor İ for an i. So each i is asked
 * for both ways. Later ones follow the last that varies, as vowel harmony has them do.
 */
function spellingsOf(text: string, maxVaried = MAX_VARIED_LETTERS): string[] {
  const varied = Math.min(text.match(ANY_I)?.length ?? 0, maxVaried);
  const spellings = range(2 ** varied).map((choices) => {
    let nth = 0;
    return text.replace(ANY_I, (_, at: number) => {
      const letters = at === 0 || text[at - 1] === ' ' ? 'Iİ' : 'iı';
      return letters.charAt((choices >> Math.min(nth++, varied - 1)) & 1);
    });
  });
  return uniq([text, ...spellings]);
}

function everyWord(indexes: string[], words: string[], isUnfinished = false): string {
  const maxVaried = words.length > MAX_FULLY_VARIED_WORDS ? 2 : MAX_VARIED_LETTERS;
  const clauses = words.map((word, place) => {
    const isPrefix =
      isUnfinished &&
      place === words.length - 1 &&
      word.length >= MIN_PREFIX_LENGTH &&
      /\p{L}$/u.test(word);
    const terms = spellingsOf(word, maxVaried).map((term) => (isPrefix ? `${term}*` : term));
    return anyOf(indexes.map((index) => `${index} any "${terms.join(' ')}"`));
  });
  return clauses.join(' and ');
}

/** Older records have only the ten digits, and older Turkish books may be filed under 979-975. */
function isbnForms(isbn: string): string[] {
  const reading = readIsbn(isbn);
  if (reading.kind !== 'valid' || !reading.isbn10) return [isbn];
  const misfiled = isbn.startsWith('978975') ? [withCheckDigit(`979${isbn.slice(3, 12)}`)] : [];
  return [isbn, reading.isbn10, ...misfiled];
}

/** An index splits a number at its hyphens, and books often misplace the one after the publisher. */
function hyphenatedForms(isbn: string): string[] {
  const [prefix, group] = formatIsbn(isbn).split('-');
  if (!group) return [];
  const [, isbn10] = isbnForms(isbn);
  const digits = isbn.slice(3 + group.length, -1);
  const forms = range(1, digits.length).flatMap((cut) => {
    const middle = `${group}-${digits.slice(0, cut)}-${digits.slice(cut)}`;
    return [
      `${prefix}-${middle}-${isbn.at(-1)}`,
      ...(isbn10 ? [`${middle}-${isbn10.at(-1)}`] : []),
    ];
  });
  return [`${prefix}-${isbn.slice(3)}`, ...forms];
}

const anyTerm = (index: string, terms: string[]): string =>
  terms.map((term) => `${index}="${term}"`).join(' or ');

/** The query as it was typed, in the CQL that every server takes. */
export function plainCql({ wordIndexes, isbnIndex }: SruSource, query: Query): string {
  if ('isbn' in query) return anyTerm(isbnIndex, isbnForms(query.isbn));
  const words = wordsOf(query.words);
  if (wordIndexes.length === 1) return `${wordIndexes[0]} all "${words.join(' ')}"`;
  return words.map((word) => anyOf(wordIndexes.map((index) => `${index}="${word}"`))).join(' and ');
}

/** Also finds other spellings, and a last word that is still being typed. */
export const tolerantCql = ({ wordIndexes, isbnIndex }: SruSource, query: Query): string =>
  'isbn' in query
    ? anyTerm(isbnIndex, [...isbnForms(query.isbn), ...hyphenatedForms(query.isbn)])
    : everyWord(wordIndexes, wordsOf(query.words), true);

/** For the books with exactly this title, and for those with these words in their title or author. */
export function narrowCql({ titleIndex, authorIndex }: SruSource, text: string): string[] {
  const words = wordsOf(text);
  const wholeTitles = spellingsOf(words.join(' ')).map((title) => `^${title}^`);
  return [anyTerm(titleIndex, wholeTitles), everyWord([titleIndex, authorIndex], words)];
}

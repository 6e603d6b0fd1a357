import { foldInPlace } from './lines';
import { GIVEN_NAMES, TITLE_WORD } from './vocabulary';

const TURKISH_LETTER = /[çğıİöşüÇĞÖŞÜ]/;
const SMALL_WORD =
  /^(ve|ile|veya|ya|da|de|a|an|and|the|of|in|on|to|for|at|or|von|van|la|le|du|et)$/;
const KEEPS_CAPITALS = /^(?:[IVX]+|[^AEIİOÖUÜYÂÎÛÉ]+|YKY)$/;
/** Without its own letters, a Turkish word has ı only beside a and other ı, and no two vowels meet. */
const FITS_DOTLESS_I = /^(?:[^AEIOUQWX]?[AI](?![AI])[^AEIOUQWX]{0,2})+$/;

/** A full stop that follows no initial, and all after it. Its group is the word's last letters. */
export const SENTENCE_END = /(\p{L}{3})\.(?: .*|$)/u;

export const trimmed = (text: string): string =>
  text.replace(/^[\s,.:;/|"“”'‘*_–—-]+|[\s,.:;/|"“”*_–—-]+$/g, '');

/** Engines read small capitals as a mixture, so a few small letters do not count. */
export function isInCapitals(text: string): boolean {
  const count = (letters: RegExp): number =>
    text.replace(/\p{L}\./gu, '').match(letters)?.length ?? 0;
  return count(/\p{Lu}/gu) > 2 * count(/\p{Ll}/gu);
}

/** Whether the text itself fails to tell if its capital I is a Turkish ı. */
export const hasAmbiguousI = (text: string): boolean =>
  isInCapitals(text) &&
  text.replace(/YAYIN\p{L}*/u, '').includes('I') &&
  !TURKISH_LETTER.test(text);

/** Text printed in capitals, as a title or name is written. Other text stays as it is. */
export function inTitleCase(text: string, onTurkishPage: boolean): string {
  if (!isInCapitals(text)) return text;
  const isTurkish = /[ğıİşĞŞ]/.test(text) || (onTurkishPage && TURKISH_LETTER.test(text));
  return text.replace(/\p{L}[\p{L}'’]*/gu, (word, at: number) => {
    if (KEEPS_CAPITALS.test(word)) return word;
    const smallI = isTurkish || (onTurkishPage && FITS_DOTLESS_I.test(word)) ? 'ı' : 'i';
    const small = word.replaceAll('I', smallI).replaceAll('İ', 'i').toLowerCase();
    const isInitial = text[at + word.length] === '.';
    return at > 0 && !isInitial && SMALL_WORD.test(small) ? small : word[0] + small.slice(1);
  });
}

const HONORIFIC = /\b(?:Prof|Doç|Yrd|Dr|Öğr|Gör|Av|Uzm)\. ?/gi;

export const peopleIn = (text: string): string[] =>
  text
    .replace(HONORIFIC, '')
    .replace(/\(.*?\)|©|\d{4}| with .*/g, '')
    .split(/[,;&/](?! ?[JS]r\b)| (?:ve|and|[-–—]) /i)
    .map(trimmed)
    .filter((name) => /^\p{Lu}.*\p{L}/u.test(name));

const NAME = /^(?:(?:\p{Lu}[\p{L}'’.-]*|de|da|van|von|der|le|bin) ){1,4}\p{Lu}[\p{L}'’-]+$/u;

/** 0 for what cannot be people's names, 1 for what has their shape, and 2 for what very likely is. */
export function nameLikeness(text: string): number {
  const names = peopleIn(text);
  if (names.length === 0 || /\d/.test(text) || !names.every((name) => NAME.test(name))) return 0;
  const isTypical = (name: string): boolean =>
    GIVEN_NAMES.has(name.split(' ')[0] ?? '') || /(?:^| )[a-z]\./.test(name);
  const folded = names.map(foldInPlace);
  if (folded.some(isTypical) || text.search(HONORIFIC) >= 0) return 2;
  return folded.some((name) => TITLE_WORD.test(name)) ? 0 : 1;
}

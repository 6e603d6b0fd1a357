import { fold, respell } from './fold';

// A Turkish letter is written as the letter before it in the alphabet, then a mark above "z".
const TURKISH_LETTERS: Record<string, string> = {
  ç: 'c~',
  Ç: 'c~',
  ğ: 'g~',
  Ğ: 'g~',
  ı: 'h~',
  I: 'h~',
  İ: 'i',
  ö: 'o~',
  Ö: 'o~',
  ş: 's~',
  Ş: 's~',
  ü: 'u~',
  Ü: 'u~',
};
/** These get a "{" before them, which lies between "z" and that mark. */
const OTHER_SCRIPTS = /[^ -~]+/g;
const MAX_DIGITS = 40;

/** Puts a number's length before it, as one character between the space and the letters. */
const withLengthPrefix = (_: string, digits: string): string =>
  String.fromCharCode(0x30 + Math.min(digits.length, MAX_DIGITS)) + digits;

/**
 * Keys compare with `<` in the order of the Turkish alphabet, with numbers in numeric order. On
 * Hermes each call to a collator leaves JavaScript, which is far too slow for a long list.
 */
export function sortKey(text: string): string {
  const spelled = text
    .normalize()
    .replace(/[çÇğĞıIİöÖşŞüÜ~]/g, (letter) => TURKISH_LETTERS[letter] ?? ' ');
  return respell(fold(spelled))
    .replace(/[^~\p{L}\p{N}]+/gu, ' ')
    .replace(/0*(\d+)/g, withLengthPrefix)
    .replace(OTHER_SCRIPTS, '{$&')
    .trim();
}

/** One key for the sort keys of "İnce" and "Ince", or "Yaşar" and "Yasar". */
export const foldSortKey = (key: string): string => key.replaceAll('h~', 'i').replaceAll('~', '');

const INITIALS: Record<string, string> = {
  'c~': 'Ç',
  'g~': 'Ğ',
  'h~': 'I',
  i: 'İ',
  'o~': 'Ö',
  's~': 'Ş',
  'u~': 'Ü',
};

/** The letter that a key is filed under: "#" before the alphabet, and "…" for the scripts after it. */
export function initialOf(key: string): string {
  const first = key.charAt(0);
  if (first < 'a') return '#';
  if (first > 'z') return '…';
  return INITIALS[key.slice(0, 2)] ?? INITIALS[first] ?? first.toUpperCase();
}

export const compareKeys = <Key extends string | number>(a: Key, b: Key): number =>
  a < b ? -1 : a > b ? 1 : 0;

export function sortByText<T>(items: readonly T[], textOf: (item: T) => string): T[] {
  return items
    .map((item) => ({ item, key: sortKey(textOf(item)) }))
    .sort((a, b) => compareKeys(a.key, b.key))
    .map(({ item }) => item);
}

const PLAIN = /^[ -&(-_a-~]*$/;
const IGNORED = /[\u0300-\u036f]|['`´‘’ʻʼʾʿ]/g;
const WORD = /[\p{L}\p{N}]+/gu;

/** Text as it is matched: no case, accents or apostrophes, and one letter for I, İ, ı and i. */
export function fold(text: string): string {
  if (PLAIN.test(text)) return text.toLowerCase();
  return text.normalize('NFD').replace(IGNORED, '').toLowerCase().replaceAll('ı', 'i');
}

/** The words of a text as they are matched. */
export const foldedWords = (text: string): string[] => fold(text).match(WORD) ?? [];

const RESPELLINGS: Record<string, string> = {
  æ: 'ae',
  ð: 'd',
  đ: 'd',
  ə: 'e',
  ł: 'l',
  ø: 'o',
  œ: 'oe',
  ß: 'ss',
  þ: 'th',
  ς: 'σ',
};
const RESPELLED = new RegExp(`[${Object.keys(RESPELLINGS).join('')}]`, 'g');

/** Plain letters for the small ones that have no accent to drop, as in "Nesbø" and "Stanisław". */
export const respell = (text: string): string =>
  text.replace(RESPELLED, (letter) => RESPELLINGS[letter] ?? letter);

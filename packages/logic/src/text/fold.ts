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

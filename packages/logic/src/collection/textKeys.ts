import { fold, foldedWords } from '../text';

/** A text without its case, accents, punctuation and spaces. */
export const compactKey = (text: string): string => foldedWords(text).join('') || text;

const LETTERS_CHECKED = 5;
const SEPARATOR = '[^a-z0-9]*';

/**
 * Passes every text that folds to the same start as this one, with or without an article, and few
 * others. Testing it is many times quicker on Hermes than folding each text of a library.
 */
export function prefilter(text: string): RegExp {
  const letters = fold(text).match(/[a-z0-9]/g) ?? [];
  const start = letters.slice(0, LETTERS_CHECKED).map((letter) => `[${letter}\\u0080-\\uffff]`);
  return new RegExp(`^${SEPARATOR}(?:(?:the|an?)${SEPARATOR})?${start.join(SEPARATOR)}`, 'i');
}

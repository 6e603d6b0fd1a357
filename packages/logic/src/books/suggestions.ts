import type { Book } from '@rafta/types';
import { foldedWords } from '../text';
import { BOOK_FIELDS, type BookFieldName, type BookFieldWith } from './fields';

export type SuggestingField = BookFieldWith<{ suggests: true }>;

export const isSuggestingField = (name: BookFieldName): name is SuggestingField =>
  BOOK_FIELDS[name].suggests === true;

export interface UsedValue {
  value: string;
  /** How many books hold it. */
  count: number;
  /** Its folded words, each after a space. */
  words: string;
}

const BOOKS_PER_STEP = 500;
const MAX_SUGGESTIONS = 4;

function valuesOf(book: Book, name: SuggestingField): readonly string[] {
  if (name === 'series') return book.series.map((entry) => entry.name);
  const held = book[name] ?? [];
  return typeof held === 'string' ? [held] : held;
}

/** The distinct values of a field among these books. Works in short steps. */
export function* usedValues(
  books: readonly Book[],
  name: SuggestingField,
): Generator<void, UsedValue[]> {
  const used = new Map<string, UsedValue>();
  for (const [index, book] of books.entries()) {
    for (const value of valuesOf(book, name)) {
      const known = used.get(value);
      if (known) known.count += 1;
      else used.set(value, { value, count: 1, words: ` ${foldedWords(value).join(' ')}` });
    }
    if ((index + 1) % BOOKS_PER_STEP === 0) yield;
  }
  return [...used.values()];
}

/** The most used values in which each typed word begins a word. None once one is typed in full. */
export function suggestValues(used: readonly UsedValue[], typed: string): string[] {
  const starts = foldedWords(typed).map((word) => ` ${word}`);
  if (starts.length === 0) return [];
  const matches = used.filter(({ words }) => starts.every((start) => words.includes(start)));
  if (matches.some(({ value }) => value === typed.trim())) return [];
  return matches
    .sort((a, b) => b.count - a.count)
    .slice(0, MAX_SUGGESTIONS)
    .map(({ value }) => value);
}

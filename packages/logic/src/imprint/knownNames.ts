import type { Book } from '@rafta/types';
import { distance } from 'fastest-levenshtein';
import { ESSENTIAL_WORDS, PAGE_FIELDS, spellingsIn, type PageField } from '../collection';

/** How the reader's books write each name, by its essential letters. */
export type KnownNames = Partial<Record<PageField, Map<string, string>>>;

const keyOf = (field: PageField, name: string): string => ESSENTIAL_WORDS[field](name).join('');

/** Works in short steps. Of two spellings, the more used is kept. */
export function* knownNames(books: readonly Book[]): Generator<void, KnownNames> {
  const known: KnownNames = {};
  for (const field of PAGE_FIELDS) {
    const names = (known[field] = new Map<string, string>());
    for (const { name } of yield* spellingsIn(books, field)) {
      const key = keyOf(field, name);
      if (key && !names.has(key)) names.set(key, name);
      yield;
    }
  }
  return known;
}

/** Few enough that Ahmet Altan is not taken for Mehmet Altan. */
const LETTERS_PER_SLIP = 8;

/** The reader's spelling of a name that was read, perhaps with a wrong letter. */
export function knownSpelling(
  known: KnownNames,
  field: PageField,
  read: string,
): { name: string; isExact: boolean } | undefined {
  const key = keyOf(field, read);
  const exact = known[field]?.get(key);
  if (exact) return { name: exact, isExact: true };
  const slips = Math.min(2, Math.floor(key.length / LETTERS_PER_SLIP));
  if (slips === 0) return undefined;
  for (const [other, name] of known[field] ?? []) {
    const mayBeClose =
      Math.abs(other.length - key.length) <= slips && (other[0] === key[0] || other[1] === key[1]);
    if (mayBeClose && distance(key, other) <= slips) return { name, isExact: false };
  }
  return undefined;
}

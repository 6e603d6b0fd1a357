import { fingerprint, nthCopyKey } from '../../merging';
import type { Entry } from './entry';

/**
 * Gives the key by which a later import finds the book of the entry at an index. Keys are worked out
 * on demand, since a first import's preview needs none.
 */
export function sourceKeysOf(entries: readonly Entry[]): (index: number) => string {
  const keys: string[] = [];
  const copiesByKey = new Map<string, number>();
  function nextKey({ book }: Entry): string {
    if (!book) return '';
    const { authors, isbn, publisher } = book.details;
    const key = fingerprint({ title: book.writtenTitle, authors, isbn, publisher });
    const nth = (copiesByKey.get(key) ?? 0) + 1;
    copiesByKey.set(key, nth);
    return nthCopyKey(key, nth);
  }
  return (index) => {
    for (const entry of entries.slice(keys.length, index + 1)) keys.push(nextKey(entry));
    return keys[index] ?? '';
  };
}

import { fold } from '@rafta/logic/text';
import { MAX_SERIES_PER_BOOK, type SeriesEntry } from '@rafta/types';

/** "J.R.R. Tolkien" and "J. R. R. TOLKIEN" give one key. */
export const looseKey = (text: string): string => fold(text).replace(/[\s.,:;!?"“”()–—-]/g, '');

const isSameSeries = (a: SeriesEntry, b: SeriesEntry): boolean =>
  looseKey(a.name) === looseKey(b.name);

export const numbersDiffer = (a: readonly SeriesEntry[], b: readonly SeriesEntry[]): boolean =>
  a.some((one) => {
    const numbers = b.flatMap((other) => (isSameSeries(one, other) && other.number) || []);
    return one.number !== null && numbers.length > 0 && !numbers.includes(one.number);
  });

/** `held` with the series, and the numbers, that only `others` has. */
export function withSeries(
  held: readonly SeriesEntry[],
  others: readonly SeriesEntry[],
): SeriesEntry[] {
  const numbered = held.map((entry) => ({
    name: entry.name,
    number: entry.number ?? others.find((other) => isSameSeries(entry, other))?.number ?? null,
  }));
  const added = others.filter((other) => !held.some((entry) => isSameSeries(entry, other)));
  return [...numbered, ...added].slice(0, MAX_SERIES_PER_BOOK);
}

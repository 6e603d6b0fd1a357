import { groupBy, maxBy, sumBy } from 'es-toolkit';
import type { Quad } from '../pictures';

/** Where one photo shows a spine. */
export interface Appearance {
  partId: string;
  outline: Quad;
}

/** One book that was seen on a shelf, in a photo or by its barcode. */
export interface Sighting {
  key: string;
  /** Null where it matched no book. */
  bookId: string | null;
  /** What was read on its spine, or its ISBN. */
  text: string;
  /** The fullest first. A scanned book has none, and one in an overlap has two. */
  appearances: Appearance[];
  /** The reader scanned or chose it, so it is no misreading. */
  isCertain?: boolean;
  /** It is on the shelf, but was not seen in its turn. */
  isUnordered?: boolean;
}

const EXPECTED_WEIGHT = 5;

/** Of the shelves in one photo, the one that the reader most likely meant. */
export function likelyRow(spines: readonly { row: number; isExpected: boolean }[]): number {
  const rows = Object.values(groupBy(spines, ({ row }) => row));
  const weigh = ({ isExpected }: { isExpected: boolean }): number =>
    isExpected ? EXPECTED_WEIGHT : 1;
  return maxBy(rows, (row) => sumBy(row, weigh))?.[0]?.row ?? 0;
}

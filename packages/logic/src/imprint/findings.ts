import type { SeriesEntry } from '@rafta/types';

export const IMPRINT_FIELDS = [
  'title',
  'authors',
  'translators',
  'originalTitle',
  'publisher',
  'year',
  'edition',
  'series',
  'isbn',
] as const;
export type ImprintField = (typeof IMPRINT_FIELDS)[number];

export interface ImprintValues {
  title: string;
  authors: string[];
  translators: string[];
  originalTitle: string;
  publisher: string;
  year: number;
  edition: string;
  series: SeriesEntry[];
  isbn: string;
}

// How far a value can be trusted. The form marks all below SURE.
export const GUESS = 0;
export const LIKELY = 1;
export const SURE = 2;

export interface Finding<Value> {
  value: Value;
  certainty: number;
}

/** What one page says of its book. */
export type Imprint = { [Field in ImprintField]?: Finding<ImprintValues[Field]> };

export const CLEARLY_READ = 0.8;

/** Nothing is sure that comes from a line which the engine itself doubted. */
export function finding<Value>(
  value: Value,
  certainty: number,
  { confidence = 1 }: { confidence?: number },
): Finding<Value> {
  return { value, certainty: confidence < CLEARLY_READ ? Math.min(certainty, LIKELY) : certainty };
}

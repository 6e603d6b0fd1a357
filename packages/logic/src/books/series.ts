import type { SeriesEntry } from '@rafta/types';
import { uniqBy } from 'es-toolkit';
import { fold } from '../text';
import { romanNumber } from './imprint';
import { typedLine } from './typedValues';

const NUMBER_LABEL = /^(#|(no|vol|volume|book|cilt|kitap)\b\.?)\s*|\.?\s*(cilt|kitap)$|\.$/gi;

/** "03", "III", "Cilt 3", "2,5" or "1-3" in the stored form. Anything else is left for the schema to refuse. */
export function typedSeriesNumber(text: string): string | null {
  const line = typedLine(text);
  const ends = line
    .replace(NUMBER_LABEL, '')
    .split(/\s*[-–—]\s*/)
    .map((end) => (/^\d+([.,]\d+)?$/.test(end) ? Number(end.replace(',', '.')) : romanNumber(end)));
  return ends.some(Number.isNaN) ? line || null : ends.join('–');
}

/** The first and last volume that a number covers. */
export function seriesRange(number: string): { first: number; last: number } {
  const ends = number.split(/[-–]/).map(Number);
  return { first: Math.min(...ends), last: Math.max(...ends) };
}

/** A form's rows, without the empty and repeated ones. */
export function tidySeries(rows: readonly SeriesEntry[]): SeriesEntry[] {
  const filled = rows
    .map(({ name, number }) => ({ name: typedLine(name), number: typedSeriesNumber(number ?? '') }))
    .filter(({ name, number }) => name || number);
  return uniqBy(filled, ({ name, number }) => `${fold(name)}#${number}`);
}

const VOLUME = String.raw`\d{1,5}(?:[.,]\d{1,2})?`;
const NUMBERED = new RegExp(`^(.+?)(?: ?# ?(${VOLUME}(?: ?[-–] ?${VOLUME})?)| #)$`);

/** "Dune #2; Modern Klasikler". A semicolon in a name is doubled. */
export const seriesText = (series: readonly SeriesEntry[]): string =>
  series
    .map(({ name, number }) => (number || NUMBERED.test(name) ? `${name} #${number ?? ''}` : name))
    .map((entry) => entry.replaceAll(';', ';;'))
    .join('; ');

/** Reads back what `seriesText` writes. */
export function typedSeries(text: string): SeriesEntry[] {
  const entries = (text.match(/(?:[^;]|;;)+/g) ?? []).map((written) => {
    const entry = typedLine(written.replaceAll(';;', ';'));
    const [, name = entry, number = null] = NUMBERED.exec(entry) ?? [];
    return { name, number };
  });
  return tidySeries(entries);
}

import { pick } from 'es-toolkit';
import { fold } from '../text';
import { BOOK_FIELD_NAMES, BOOK_FIELDS, type BookDetails } from './fields';
import { romanNumber } from './imprint';
import { seriesRange } from './series';

const SAME_IN_SET = BOOK_FIELD_NAMES.filter((name) => BOOK_FIELDS[name].sameInSet);

const NAMED_VOLUME =
  /(?<=\b(?:c[iİ]lt|vol|volume|kitap|book)[.:]? ?)\d{1,3}\b|\b\d{1,3}(?=\.? (?:c[iİ]lt|kitap)\W*$)/i;
const LAST_NUMBER = /(?<=[ #(])(\d+|[IVXL]+)(?=\W*$)/;

/** The title with its volume number raised, or empty where only the reader can know it. */
function nextTitle(title: string, seriesName: string, volume: number): string {
  if (fold(title) === fold(seriesName)) return title;
  const holdsVolume = (pattern: RegExp): boolean => {
    const found = pattern.exec(title)?.[0] ?? '';
    return (Number(found) || romanNumber(found)) === volume;
  };
  const pattern = [NAMED_VOLUME, LAST_NUMBER].find(holdsVolume);
  return pattern ? title.replace(pattern, String(volume + 1)) : '';
}

/**
 * What the volume after this one starts with. Null unless the book belongs to a set: it is in a
 * series, or its title names a volume.
 */
export function nextVolume(book: BookDetails): Partial<BookDetails> | null {
  const numbered = book.series.find(({ number }) => number);
  const number = numbered?.number ?? NAMED_VOLUME.exec(book.title)?.[0];
  if (!number && book.series.length === 0) return null;
  const volume = number ? Math.floor(seriesRange(number).last) : NaN;
  return {
    ...pick(book, SAME_IN_SET),
    title: nextTitle(book.title, numbered?.name ?? '', volume),
    // A second series is usually the publisher's, whose numbers do not follow the set's.
    series: book.series.map((entry) => ({
      name: entry.name,
      number: entry === numbered ? String(volume + 1) : null,
    })),
  };
}

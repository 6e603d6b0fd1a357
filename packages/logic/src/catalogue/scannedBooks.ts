import type { Book, Edit } from '@rafta/types';
import { editionSchema, type Edition } from '@rafta/types/endpoints/catalogue';
import { intersection, pick, without } from 'es-toolkit';
import { fillGaps } from '../books';
import { formatIsbn } from '../isbn';
import { orderedBooks, placeBooks, type NewBook } from '../shelving';
import type { Library } from '../library';

const EDITION_FIELDS = editionSchema.keyof().options;

/** Only the fields known here, since a newer server may send more. */
export const bookFrom = (edition: Edition): NewBook => pick(edition, EDITION_FIELDS);

/** A scanned book is shelved at once, with its ISBN as its title until the catalogue answers. */
export const untitledBook = (isbn: string): NewBook => ({
  title: `ISBN ${formatIsbn(isbn)}`,
  isbn,
});

export const isUntitled = (book: Book): book is Book & { isbn: string } =>
  book.isbn !== null && /^ISBN [\dX-]{10,17}$/.test(book.title);

type Details = Pick<Edition, 'authors' | 'publisher' | 'pageCount' | 'coverUrl'>;

export const lacksDetails = ({ authors, publisher, pageCount, coverUrl }: Details): boolean =>
  !(authors[0] && publisher && pageCount && coverUrl);

/** Whether a source that failed in this lookup could have added to it. */
export const isPartialAnswer = ({
  results: [edition],
  failedSources,
}: {
  results: Edition[];
  failedSources: string[];
}): boolean => failedSources.length > 0 && (!edition || lacksDetails(edition));

/** Fills what is still empty, so that a late answer never overwrites the reader. */
export function fillFromEdition(
  library: Library,
  bookId: string,
  edition: Edition,
  fields: readonly (keyof Edition)[] = EDITION_FIELDS,
): Edit[] {
  const book = library.row('book', bookId);
  if (book?.isbn !== edition.isbn) return [];
  const set = fillGaps(isUntitled(book) ? { ...book, title: '' } : book, edition, fields);
  if (Object.keys(set).length === 0) return [];
  return [{ entity: 'book', entityId: bookId, set, housekeeping: true }];
}

/** When a scanned book turns out to be one already owned, moves the owned copy to its position. */
export function moveOwnedCopyToScan(library: Library, scannedId: string, ownedId: string): Edit[] {
  const scanned = library.row('book', scannedId);
  if (!scanned) return [];
  const index = orderedBooks(library, scanned.shelfId)
    .filter(({ id }) => id !== ownedId)
    .findIndex(({ id }) => id === scannedId);
  return placeBooks(library, [ownedId], scanned.shelfId, index);
}

/** Stands a book that is new to a shelf straight after the last one scanned there, or at the end. */
export function placeAfterScans(
  library: Library,
  scannedIds: readonly string[],
  bookId: string,
  shelfId: string,
): Edit[] {
  const ids = orderedBooks(library, shelfId).map(({ id }) => id);
  const others = without(ids, bookId);
  const previous = intersection(scannedIds, others).at(-1);
  const index = previous ? others.indexOf(previous) + 1 : others.length;
  return ids[index] === bookId ? [] : placeBooks(library, [bookId], shelfId, index);
}

/** A scanned book that stood on the shelf already stays. Those scanned before it go to its left. */
export function placeScansBefore(
  library: Library,
  scannedIds: readonly string[],
  bookId: string,
  shelfId: string,
): Edit[] {
  const ids = orderedBooks(library, shelfId).map(({ id }) => id);
  const index = ids.indexOf(bookId);
  if (index < 0) return [];
  return placeBooks(library, intersection(scannedIds, ids.slice(index + 1)), shelfId, index);
}

/** Long enough that a moment out of focus does not count as a new scan. */
const OUT_OF_VIEW_MS = 2500;

/** A camera reports a barcode in every frame. This passes each on once, when it comes into view. */
export function createBarcodeDebouncer(): (codes: readonly string[], now: number) => string[] {
  const lastSeen = new Map<string, number>();
  return (codes, now) =>
    codes.filter((code) => {
      const isNew = now - (lastSeen.get(code) ?? -Infinity) > OUT_OF_VIEW_MS;
      lastSeen.set(code, now);
      return isNew;
    });
}

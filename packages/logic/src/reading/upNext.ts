import type { Book, Edit, Row } from '@rafta/types';
import { sortBy } from 'es-toolkit';
import { nextVolume } from '../books/nextVolume';
import { isAtHand } from '../books/ownership';
import { seriesRange } from '../books/series';
import { derivedId } from '../ids';
import { trash, type Library } from '../library';
import { isShelvable, lentBookIds } from '../shelving';
import { fold } from '../text';

export const MAX_UP_NEXT = 10;

/** A book that another device or a script has started no longer waits. */
const entriesOf = (library: Library): Row<'queuedBook'>[] =>
  sortBy(library.rows('queuedBook'), ['order', 'id']).filter(
    ({ bookId }, index, all) =>
      canQueue(library.row('book', bookId)) &&
      all.findIndex((each) => each.bookId === bookId) === index,
  );

export const canQueue = (book: Book | undefined): boolean =>
  book?.status === 'want' || book?.status === 'paused';

export const upNext = (library: Library): Book[] =>
  entriesOf(library).flatMap(({ bookId }) => library.row('book', bookId) ?? []);

/** Joins the end. The order is the time, so that two offline devices' books keep their sequence. */
export function enqueue(library: Library, bookId: string, now: number): Edit[] {
  const entries = entriesOf(library);
  if (entries.length >= MAX_UP_NEXT || entries.some((entry) => entry.bookId === bookId)) return [];
  const order = Math.max(now, (entries.at(-1)?.order ?? 0) + 1);
  return [
    { entity: 'queuedBook', entityId: derivedId('queuedBook', bookId), set: { bookId, order } },
  ];
}

export const dequeue = (library: Library, bookId: string): Edit[] =>
  library.children('queuedBook', bookId).flatMap(({ id }) => trash(library, 'queuedBook', id));

/** Writes only the moved book's entry, since its neighbours may be locked. */
export function moveInQueue(library: Library, bookId: string, index: number): Edit[] {
  const entries = entriesOf(library);
  const moved = entries.find((entry) => entry.bookId === bookId);
  const others = entries.filter((entry) => entry !== moved);
  const [before, after] = [others[index - 1]?.order, others[index]?.order];
  const neighbour = before ?? after;
  if (!moved || neighbour === undefined) return [];
  const order = ((before ?? neighbour - 2) + (after ?? neighbour + 2)) / 2;
  return [{ entity: 'queuedBook', entityId: moved.id, set: { order } }];
}

export const BOOK_LENGTHS = ['short', 'medium', 'long'] as const;
export type BookLength = (typeof BOOK_LENGTHS)[number];

const MAX_PAGES = { short: 199, medium: 400 };

export function lengthOf({ pageCount }: Book): BookLength | null {
  if (pageCount === null) return null;
  if (pageCount <= MAX_PAGES.short) return 'short';
  return pageCount <= MAX_PAGES.medium ? 'medium' : 'long';
}

/** The books at home that were never finished or given up, and are not in Up next already. */
export function booksToPickFrom(library: Library): Book[] {
  const passedOver = new Set([...lentBookIds(library), ...upNext(library).map(({ id }) => id)]);
  for (const { bookId, finished, gaveUpOn } of library.rows('read')) {
    if (finished || gaveUpOn) passedOver.add(bookId);
  }
  return library
    .rows('book')
    .filter(
      (book) =>
        book.status === 'want' && !book.reference && isShelvable(book) && !passedOver.has(book.id),
    );
}

/** How far on in a series of `book` the other one starts, if it is no more than a volume on. */
function stepInSeries(book: Book, other: Book): number {
  const steps = book.series.flatMap(({ name, number }) =>
    other.series.flatMap((entry) => {
      if (!number || !entry.number) return [];
      const [{ last }, { first }] = [seriesRange(number), seriesRange(entry.number)];
      const follows = first > last && first <= Math.floor(last) + 1;
      return follows && fold(entry.name) === fold(name) ? first - last : [];
    }),
  );
  return Math.min(...steps);
}

/**
 * The volume that follows this one, if the reader has it and is yet to read it. One by the same
 * author comes first, since a publisher's series only shares its covers.
 */
export function followingVolume(library: Library, book: Book): Book | undefined {
  const next = nextVolume(book);
  if (!next) return undefined;
  const nextTitle = book.series.length === 0 && fold(next.title ?? '');
  const authors = new Set(book.authors.map(fold));
  const candidates = library.rows('book').filter((other) => {
    if (!isAtHand(other) || !canQueue(other) || other.reference) return false;
    return nextTitle ? fold(other.title) === nextTitle : stepInSeries(book, other) < Infinity;
  });
  return sortBy(candidates, [
    (other) => Number(!other.authors.some((name) => authors.has(fold(name)))),
    (other) => stepInSeries(book, other),
  ])[0];
}

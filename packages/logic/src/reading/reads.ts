import type { Book, BookStatus, Edit, Row } from '@rafta/types';
import { minBy, sortBy } from 'es-toolkit';
import { dateOf, type Today } from '../dates';
import { derivedId } from '../ids';
import { trash, type Library } from '../library';
import { compareKeys } from '../text';
import { daySharesOf, pagesOf } from './sessionDays';

export type Read = Omit<Row<'read'>, 'createdAt'>;
export type ReadDates = Pick<Read, 'startedOn' | 'finishedOn'>;

/** Derived, so that two offline devices that start or finish the same read create one record. */
function nextReadId(library: Library, bookId: string, reads: readonly Read[]): string {
  for (let pass = 1; ; pass++) {
    const id = derivedId('read', bookId, 'pass', String(pass));
    if (!library.record('read', id) && !reads.some((read) => read.id === id)) return id;
  }
}

function putRead({ id, bookId, startedOn, finishedOn, finished }: Read): Edit {
  return { entity: 'read', entityId: id, set: { bookId, startedOn, finishedOn, finished } };
}

function lastPageDate(library: Library, book: Book, zone: string): string | null {
  const closing = minBy(
    library.children('readingSession', book.id).filter(({ toPage }) => toPage === book.pageCount),
    ({ startedAt }) => Date.parse(startedAt),
  );
  const share = closing && pagesOf(closing) > 0 && daySharesOf(closing, zone).at(-1);
  return share ? dateOf(share.day) : null;
}

/**
 * A book's reads, oldest first. One that is marked finished with nothing more said has still been
 * read: that read is dated only if a session reached the last page.
 */
export function readsOf(library: Library, book: Book, zone: string): Read[] {
  const reads: Read[] = sortBy(library.children('read', book.id), [
    ({ finished }) => Number(!finished),
    ({ finishedOn, startedOn }) => finishedOn ?? startedOn ?? '',
    'createdAt',
  ]);
  if (book.status !== 'finished' || reads.at(-1)?.finished) return reads;
  const open = reads.pop() ?? {
    id: nextReadId(library, book.id, []),
    bookId: book.id,
    startedOn: null,
  };
  return [...reads, { ...open, finished: true, finishedOn: lastPageDate(library, book, zone) }];
}

/** Stores reads that were only implied by the book's status, before that status changes. */
const keepImpliedReads = (library: Library, reads: readonly Read[]): Edit[] =>
  reads.filter(({ id, finished }) => finished && !library.row('read', id)?.finished).map(putRead);

/** A past read of a book that was waiting to be read makes it a finished one. */
export function saveRead(library: Library, read: Read, zone: string): Edit[] {
  const book = library.row('book', read.bookId);
  if (!book) return [putRead(read)];
  const reads = readsOf(library, book, zone);
  const others = reads.filter(({ id }) => id !== read.id);
  const edits = [...keepImpliedReads(library, others), putRead(read)];
  if (book.status !== 'want' || reads.length > 0) return edits;
  const currentPage = book.pageCount ?? book.currentPage;
  return [
    ...edits,
    { entity: 'book', entityId: book.id, set: { status: 'finished', currentPage } },
  ];
}

/** Without its only read, a finished book is one to read. */
export function deleteRead(library: Library, { id, bookId }: Read): Edit[] {
  const edits = trash(library, 'read', id);
  const isOnly = library.children('read', bookId).every((read) => read.id === id);
  if (isOnly && library.row('book', bookId)?.status === 'finished') {
    edits.push({ entity: 'book', entityId: bookId, set: { status: 'want', currentPage: 0 } });
  }
  return edits;
}

/**
 * Starting a book opens a read, and finishing closes it and turns to the last page. Taking up a
 * finished book starts a new read from the first page, and keeps the old one.
 */
export function changeStatus(
  library: Library,
  bookId: string,
  status: BookStatus,
  { date, zone }: Omit<Today, 'day'>,
): Edit[] {
  const book = library.row('book', bookId);
  if (!book || book.status === status) return [];
  const reads = readsOf(library, book, zone);
  const open = reads.findLast(({ finished }) => !finished);
  // Pausing a finished book leaves it read to its end.
  const isPausedAfterFinish = book.status === 'paused' && !open && reads.length > 0;
  const isAtEnd = book.currentPage === (book.pageCount ?? book.currentPage);
  const isReadToEnd = book.status === 'finished' || (isPausedAfterFinish && isAtEnd);
  const read = {
    entity: 'read',
    entityId: open?.id ?? nextReadId(library, bookId, reads),
  } as const;
  const edits = keepImpliedReads(library, reads);
  let { currentPage } = book;

  if (status === 'finished') {
    currentPage = book.pageCount ?? currentPage;
    if (!isReadToEnd) edits.push({ ...read, set: { bookId, finished: true, finishedOn: date } });
  } else if (status !== 'paused') {
    if (isReadToEnd) currentPage = 0;
    const startedOn = book.status === 'paused' && !isReadToEnd ? null : date;
    if (status === 'reading' && (!open || (book.status === 'want' && currentPage === 0))) {
      edits.push({ ...read, set: { bookId, startedOn } });
    }
  }
  const set = { status, ...(currentPage !== book.currentPage && { currentPage }) };
  return [...edits, { entity: 'book', entityId: bookId, set }];
}

function lastActivityAt(library: Library, bookId: string): string {
  let at = '';
  for (const { endedAt } of library.children('readingSession', bookId)) {
    if (endedAt > at) at = endedAt;
  }
  for (const { createdAt } of library.children('read', bookId)) {
    if (createdAt > at) at = createdAt;
  }
  return at;
}

/** The books being read, most recently active first. */
export function currentBooks(library: Library): Book[] {
  return library
    .rows('book')
    .filter(({ status }) => status === 'reading')
    .map((book) => ({ book, at: lastActivityAt(library, book.id) }))
    .sort((a, b) => compareKeys(b.at, a.at) || compareKeys(a.book.addedAt, b.book.addedAt))
    .map(({ book }) => book);
}

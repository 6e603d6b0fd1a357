import type { BookStatus, Edit } from '@rafta/types';
import type { Library } from '../sync';
import { keepImpliedReads, nextReadId, readsOf } from './reads';
import type { Today } from './zone';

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
  const isShelved = book.status === 'paused' && !open && reads.length > 0;
  const isAtEnd = book.currentPage === (book.pageCount ?? book.currentPage);
  const isReadOut = book.status === 'finished' || (isShelved && isAtEnd);
  const read = {
    entity: 'read',
    entityId: open?.id ?? nextReadId(library, bookId, reads),
  } as const;
  const edits = keepImpliedReads(library, reads);
  let { currentPage } = book;

  if (status === 'finished') {
    currentPage = book.pageCount ?? currentPage;
    if (!isReadOut) edits.push({ ...read, set: { bookId, finished: true, finishedOn: date } });
  } else if (status !== 'paused') {
    if (isReadOut) currentPage = 0;
    const startedOn = book.status === 'paused' && !isReadOut ? null : date;
    if (status === 'reading' && (!open || (book.status === 'want' && currentPage === 0))) {
      edits.push({ ...read, set: { bookId, startedOn } });
    }
  }
  const set = { status, ...(currentPage !== book.currentPage && { currentPage }) };
  return [...edits, { entity: 'book', entityId: bookId, set }];
}

/** What takes a finish back. Call it on the library as it is before `finishing` is saved. */
export function undoFinish(library: Library, finishing: readonly Edit[]): Edit[] {
  return finishing.map(({ entity, entityId }): Edit => {
    const book = entity === 'book' && library.row('book', entityId);
    if (book)
      return { entity, entityId, set: { status: book.status, currentPage: book.currentPage } };
    return library.row('read', entityId)
      ? { entity: 'read', entityId, set: { finished: false, finishedOn: null } }
      : { entity: 'read', entityId, delete: true };
  });
}

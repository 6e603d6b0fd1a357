import { NEVER_SET } from '@rafta/sync';
import type { Book, Edit, Row } from '@rafta/types';
import { minBy, sortBy } from 'es-toolkit';
import { derivedId } from '../ids';
import type { Library } from '../sync';
import { dateOf } from './days';
import { daySharesOf, pagesOf } from './sessionDays';

export type Read = Omit<Row<'read'>, 'createdAt'>;
export type ReadDates = Pick<Read, 'startedOn' | 'finishedOn'>;

/** Derived, so that two devices which start or finish the same read while apart make one. */
export function nextReadId(library: Library, bookId: string, reads: readonly Read[]): string {
  for (let pass = 1; ; pass++) {
    const id = derivedId('read', bookId, 'pass', String(pass));
    // A deleted record keeps its stamp, and its id cannot be used again.
    const wasUsed = library.textStamp('read', id) !== NEVER_SET;
    if (!wasUsed && !reads.some((read) => read.id === id)) return id;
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

/** Writes down the read that only the book's status stood for, before that changes. */
export const keepImpliedReads = (library: Library, reads: readonly Read[]): Edit[] =>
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
  const edits: Edit[] = [{ entity: 'read', entityId: id, delete: true }];
  const isOnly = library.children('read', bookId).every((read) => read.id === id);
  if (isOnly && library.row('book', bookId)?.status === 'finished') {
    edits.push({ entity: 'book', entityId: bookId, set: { status: 'want', currentPage: 0 } });
  }
  return edits;
}

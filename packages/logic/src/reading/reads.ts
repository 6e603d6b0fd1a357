import type { Book, BookStatus, Edit } from '@rafta/types';
import type { Today } from '../dates';
import { trash, type Library } from '../library';
import { compareKeys } from '../text';
import { historyOf, readsOf, type Read } from './history';
import { editHistory } from './HistoryEditor';
import { positionOf } from './position';
import {
  applyStatus,
  questionFor,
  reopenable,
  type StatusAnswer,
  type StatusQuestion,
} from './status';

export type { StatusAnswer, StatusQuestion };

function putRead({ id, bookId, startedOn, finishedOn, finished, gaveUpOn }: Read): Edit {
  return {
    entity: 'read',
    entityId: id,
    set: { bookId, startedOn, finishedOn, finished, gaveUpOn },
  };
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
  const isOnly = library.children('read', bookId).every((read) => read.id === id || read.gaveUpOn);
  if (isOnly && library.row('book', bookId)?.status === 'finished') {
    edits.push({ entity: 'book', entityId: bookId, set: { status: 'want', currentPage: 0 } });
  }
  return edits;
}

/** What to ask before this change of status, if anything, and the page that a correction returns to. */
export function statusQuestion(
  library: Library,
  book: Book,
  status: BookStatus,
  zone: string,
): { question: StatusQuestion; page: number } | null {
  const history = historyOf(library, book, zone);
  const question = questionFor(history, book, status);
  const read = reopenable(history, book);
  return question && read ? { question, page: positionOf(history, read).page } : null;
}

/** Without an answer, taking up a finished book starts a new read and keeps the old one. */
export function changeStatus(
  library: Library,
  bookId: string,
  status: BookStatus,
  { date, zone }: Omit<Today, 'day'>,
  answer?: StatusAnswer,
): Edit[] {
  if (library.row('book', bookId)?.status === status && answer !== 'correction') return [];
  return editHistory(library, bookId, zone, (history) =>
    applyStatus(history, status, date, answer),
  );
}

export const isGivenUp = (library: Library, book: Book, zone: string): boolean =>
  book.status === 'paused' && Boolean(readsOf(library, book, zone).at(-1)?.gaveUpOn);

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

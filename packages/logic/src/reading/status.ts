import type { Book, BookStatus } from '@rafta/types';
import { isOpen, sessionsOf, type History, type Read } from './history';
import type { HistoryEditor } from './HistoryEditor';
import { dequeue } from './upNext';

/**
 * Where a change of status could either take back a mistake or be news, the reader is asked:
 * on leaving a finish, on leaving a book that was given up, and on finishing a re-read that holds
 * no reading.
 */
export type StatusQuestion = 'finished' | 'gaveUp' | 'emptyReread';

/** `correction` takes back the finish, the giving up or the re-read. `newRead` lets it stand. */
export type StatusAnswer = 'correction' | 'newRead';

const isEmpty = (history: History, read: Read, book: Book): boolean =>
  isOpen(read) && book.currentPage === 0 && sessionsOf(history, read).length === 0;

/** Pausing a finished book leaves it read to its end. */
function isReadToEnd({ reads }: History, { status, currentPage, pageCount }: Book): boolean {
  const isAtEnd = currentPage === (pageCount ?? currentPage);
  return status === 'finished' || (status === 'paused' && isAtEnd && !!reads.at(-1)?.finished);
}

export function questionFor(
  history: History,
  book: Book,
  status: BookStatus,
): StatusQuestion | null {
  const last = history.reads.at(-1);
  if (status === book.status || !last) return null;
  if (status === 'finished') {
    return isEmpty(history, last, book) && history.reads.at(-2)?.finished ? 'emptyReread' : null;
  }
  if (isReadToEnd(history, book)) return 'finished';
  return last.gaveUpOn && book.status === 'paused' ? 'gaveUp' : null;
}

/** The read that "I haven't finished" or carrying on after giving up would open again. */
export const reopenable = ({ reads }: History, { status }: Book): Read | undefined =>
  reads.findLast(({ finished }) => finished || status !== 'finished');

function reopen(history: HistoryEditor): void {
  const read = reopenable(history, history.book);
  if (!read) return;
  const open = history.setRead(read, { finished: false, finishedOn: null, gaveUpOn: null });
  history.reads = [...history.reads.filter(({ id }) => id !== open.id), open];
  if (!open.typedAt) history.assumePage(open, 0, new Date(0).toISOString());
}

function finish(history: HistoryEditor, date: string, takesBackReread: boolean): void {
  const { book, current } = history;
  if (current && takesBackReread) history.removeRead(current);
  else if (!isReadToEnd(history, book)) {
    const end = { finished: true, finishedOn: date, gaveUpOn: null };
    if (current) history.setRead(current, end);
    else history.addRead(end);
  }
  history.setBook({ status: 'finished', currentPage: book.pageCount ?? book.currentPage });
}

/** Starting a book opens a read, and finishing closes it and turns to the last page. */
export function applyStatus(
  history: HistoryEditor,
  status: BookStatus,
  date: string,
  answer: StatusAnswer = 'newRead',
): void {
  const { book, library } = history;
  const question = questionFor(history, book, status);
  if (status === book.status) {
    if (history.current?.gaveUpOn) reopen(history);
    return;
  }
  if (status === 'reading' || status === 'finished') history.add(dequeue(library, book.id));
  const isCorrection = question !== null && answer === 'correction';
  if (status === 'finished') return finish(history, date, isCorrection);

  if (isCorrection) reopen(history);
  const startsOver = question !== null && !isCorrection && status === 'want';
  history.setBook({ status, ...(startsOver && { currentPage: 0 }) });
  const { current } = history;
  if (status === 'reading') {
    if (!current) history.addRead(book.status === 'paused' && !question ? {} : { startedOn: date });
    else if (book.status === 'want' && (!current.startedOn || isEmpty(history, current, book))) {
      history.setRead(current, { startedOn: date });
    }
  } else if (status === 'want' && current && holdsNothing(history, current)) {
    history.removeRead(current);
    if (book.currentPage > 0) history.setBook({ currentPage: 0 });
  }
}

const holdsNothing = (history: History, read: Read): boolean =>
  read.typedPage === 0 && sessionsOf(history, read).length === 0;

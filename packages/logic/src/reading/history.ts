import type { Book, Row } from '@rafta/types';
import { minBy, sortBy } from 'es-toolkit';
import { dateOf, dayOf, periodOf } from '../dates';
import { derivedId } from '../ids';
import type { Library } from '../library';
import { daySharesOf, pagesOf, startDayOf, type ReadingSession } from './sessionDays';

/** One that is only implied, or not saved yet, has no `createdAt`. */
export type Read = Omit<Row<'read'>, 'createdAt'> & { createdAt?: string };
export type ReadDates = Pick<Read, 'startedOn' | 'finishedOn'>;

/** A book's reads, oldest first, and its sessions. */
export interface History {
  reads: readonly Read[];
  sessions: readonly ReadingSession[];
  zone: string;
}

type Ending = Pick<Read, 'finished' | 'finishedOn'> & Partial<Pick<Read, 'gaveUpOn'>>;

export const isOpen = ({ finished, gaveUpOn }: Ending): boolean => !finished && !gaveUpOn;
export const endOf = (read: Ending): string | null =>
  read.finished ? read.finishedOn : (read.gaveUpOn ?? null);

export const blankRead = (id: string, bookId: string): Read => ({
  id,
  bookId,
  startedOn: null,
  finishedOn: null,
  finished: false,
  gaveUpOn: null,
  typedPage: 0,
  typedAt: null,
});

/** Its id is derived, so that two offline devices that start the same read create one record. */
export function nextRead(library: Library, bookId: string, reads: readonly Read[]): Read {
  for (let pass = 1; ; pass++) {
    const id = derivedId('read', bookId, 'pass', String(pass));
    const isTaken = library.record('read', id) || reads.some((read) => read.id === id);
    if (!isTaken) return blankRead(id, bookId);
  }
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
 * A book's reads, oldest first, with the one that its status, page or sessions imply. A finish
 * that is only implied is dated if a session reached the last page.
 */
export function readsOf(library: Library, book: Book, zone: string): Read[] {
  const reads = sortBy<Read>(library.children('read', book.id), [
    (read) => Number(isOpen(read)),
    (read) => endOf(read) ?? read.startedOn ?? '',
    'createdAt',
  ]);
  const last = reads.at(-1);
  const open = last && isOpen(last) ? last : undefined;
  const closed = open ? reads.slice(0, -1) : reads;
  const implied = (): Read => open ?? nextRead(library, book.id, []);

  if (book.status === 'finished') {
    if (!open && reads.some(({ finished }) => finished)) return reads;
    const finishedOn = lastPageDate(library, book, zone);
    return [...closed, { ...implied(), finished: true, finishedOn }];
  }
  const isBegun = book.currentPage > 0 || library.count('readingSession', book.id) > 0;
  return book.status === 'reading' || (!last && isBegun) ? [...closed, implied()] : reads;
}

export const historyOf = (library: Library, book: Book, zone: string): History => ({
  reads: readsOf(library, book, zone),
  sessions: library.children('readingSession', book.id),
  zone,
});

/**
 * The one read that a session belongs to. Its day decides. Where that fits several reads or none,
 * its `readId` does, and without one the moment at which each read was opened.
 */
export function readOf({ reads, zone }: History, session: ReadingSession): Read | undefined {
  if (reads.length < 2) return reads[0];
  const day = startDayOf(session, zone);
  const notEnded = reads.filter((read) => {
    const end = endOf(read);
    return !end || day <= periodOf(end).last;
  });
  const fitting = notEnded.filter(({ startedOn }) => !startedOn || dayOf(startedOn) <= day);
  const isDated = (read: Read): boolean => isOpen(read) || endOf(read) !== null;
  const dated = fitting.filter(isDated);
  return (
    (dated.length > 0 ? fitting : reads).find(({ id }) => id === session.readId) ??
    dated.findLast(
      ({ startedOn, createdAt }) => startedOn && (createdAt ?? '') <= session.endedAt,
    ) ??
    dated[0] ??
    fitting.at(-1) ??
    notEnded.find(isDated) ??
    reads.at(-1)
  );
}

export const sessionsOf = (history: History, read: Read): ReadingSession[] =>
  history.sessions.filter((session) => readOf(history, session)?.id === read.id);

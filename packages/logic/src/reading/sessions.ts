import type { Book, Edit } from '@rafta/types';
import { isPastLastPage, turnToPage } from '../books/progress';
import { trash, type Library } from '../library';
import { compareKeys } from '../text';
import { changeStatus } from './reads';
import { dateOf } from '../dates';
import { keepEarnedDays, startDayOf, type ReadingSession } from './sessionDays';
import { continuousTimes, timesOf, type ReadingTimer } from './timer';

const putSession = ({ id, ...set }: ReadingSession): Edit => ({
  entity: 'readingSession',
  entityId: id,
  set,
});

export interface TimerEnd {
  /** Null leaves the book where it was. */
  toPage: number | null;
  pageCount: number | null;
  /** The length, where the reader corrected it. */
  minutes: number | null;
}

export const isTimerSaved = (library: Library, { sessionId }: ReadingTimer): boolean =>
  library.record('readingSession', sessionId) !== undefined ||
  library.rows('earnedDay').some((earned) => earned.sessionId === sessionId);

/**
 * Makes a timer's session, once, and turns the book's page. `lockedSince` is when the book was
 * locked, if it is: then only what the plan allows is written, so that the time is never refused.
 */
export function endTimer(
  library: Library,
  timer: ReadingTimer,
  end: TimerEnd,
  { now, zone, lockedSince }: { now: number; zone: string; lockedSince: number | null },
): Edit[] {
  if (isTimerSaved(library, timer)) return [];
  const { sessionId: id, bookId, fromPage, startedAt, utcOffset } = timer;
  const times =
    end.minutes === null
      ? timesOf(timer, now)
      : continuousTimes(startedAt, utcOffset, end.minutes * 60);
  // A session joins its book in the trash, and returns with it.
  const trashed = library.hiddenRow('book', bookId);
  const book = library.row('book', bookId) ?? trashed;
  if (!book || startedAt >= (lockedSince ?? Infinity))
    return keepEarnedDays({ id, ...times }, zone);

  const toPage = end.toPage ?? book.currentPage;
  const mayTurn =
    lockedSince === null ||
    (Date.parse(times.endedAt) >= lockedSince && !isPastLastPage(book, toPage));
  const turns = mayTurn && !trashed && (book.status !== 'finished' || toPage > book.currentPage);
  return [
    putSession({ id, bookId, fromPage, toPage, ...times }),
    ...(turns ? turnToPage(library, bookId, toPage, end.pageCount) : []),
  ];
}

/** Only the latest session of the current read sets the book's page. */
function setsCurrentPage(
  library: Library,
  book: Book,
  session: ReadingSession,
  date: string,
): boolean {
  const isLatest = library
    .children('readingSession', book.id)
    .every(({ id, endedAt }) => id === session.id || endedAt <= session.endedAt);
  const isOfPastRead = library
    .children('read', book.id)
    .some(({ finishedOn }) => (finishedOn ?? '') > date);
  if (!isLatest || isOfPastRead || book.status === 'finished') return false;
  const before = library.row('readingSession', session.id);
  return before ? before.toPage === book.currentPage : session.toPage > book.currentPage;
}

/** Adds or rewrites a session by hand. */
export function saveSession(
  library: Library,
  session: ReadingSession,
  pageCount: number | null,
  zone: string,
): Edit[] {
  const { bookId, toPage } = session;
  const book = library.row('book', bookId);
  const date = dateOf(startDayOf(session, zone));
  const edits = [putSession(session)];
  if (pageCount !== null) edits.push({ entity: 'book', entityId: bookId, set: { pageCount } });
  if (!book || !setsCurrentPage(library, book, session, date)) return edits;
  if (book.status === 'want')
    edits.push(...changeStatus(library, bookId, 'reading', { date, zone }));
  return [...edits, ...turnToPage(library, bookId, toPage, pageCount)];
}

export const deleteSession = (library: Library, id: string): Edit[] =>
  trash(library, 'readingSession', id);

export const latestFirst = (sessions: readonly ReadingSession[]): ReadingSession[] =>
  [...sessions].sort((a, b) => compareKeys(b.startedAt, a.startedAt));

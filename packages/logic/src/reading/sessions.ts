import type { Edit } from '@rafta/types';
import { isPastLastPage } from '../books/progress';
import { dateOf } from '../dates';
import type { Library } from '../library';
import { compareKeys } from '../text';
import { endOf, readOf, sessionsOf } from './history';
import { editHistory, type HistoryEditor } from './HistoryEditor';
import { carryCorrection, makeRoomFor, type Moment } from './pages';
import { positionOf } from './position';
import { keepEarnedDays, startDayOf, type ReadingSession, type SessionTimes } from './sessionDays';
import { applyStatus } from './status';
import { correctedTimes, timesOf, type ReadingTimer } from './timer';

/** A session as the reader gives it. */
export type EnteredSession = Omit<ReadingSession, 'readId' | 'loggedAt'>;

export interface TimerEnd {
  /** Null leaves the book where it was. */
  toPage: number | null;
  pageCount: number | null;
  /** The length, where the reader corrected it. */
  minutes: number | null;
}

const MIN_SESSION_SECONDS = 60;

const dateOfSession = (session: SessionTimes, zone: string): string =>
  dateOf(startDayOf(session, zone));

export const isTimerSaved = (library: Library, { sessionId }: ReadingTimer): boolean =>
  library.record('readingSession', sessionId) !== undefined ||
  library.rows('earnedDay').some((earned) => earned.sessionId === sessionId);

/** Puts a session in the latest read, unless its day belongs to an earlier one. */
function fileSession(
  history: HistoryEditor,
  entered: EnteredSession,
  loggedAt: string | null,
): void {
  const session = { ...entered, loggedAt, readId: history.reads.at(-1)?.id ?? null };
  const read = readOf(history, session);
  const isStored = read && (read === history.current || history.library.row('read', read.id));
  history.putSession({ ...session, readId: isStored ? read.id : null });
}

/**
 * Makes a timer's session, once, and only then changes the book, so that a discarded timer leaves
 * no trace. Under a minute with no page turned gives no edits. `lockedSince` is when the book was
 * locked, if it is: then only what the plan allows is written, so that the time is never refused.
 */
export function endTimer(
  library: Library,
  timer: ReadingTimer,
  end: TimerEnd,
  { now, zone, lockedSince }: Moment & { lockedSince: number | null },
): Edit[] {
  const { sessionId: id, bookId, fromPage, startedAt, reopens } = timer;
  const timed = timesOf(timer, now);
  const seconds = end.minutes === null ? Math.max(1, timed.seconds) : end.minutes * 60;
  const times = seconds === timed.seconds ? timed : correctedTimes(timer, now, seconds);
  const toPage = end.toPage ?? fromPage;
  const isSlip = times.seconds < MIN_SESSION_SECONDS && toPage === fromPage;
  if (isSlip || isTimerSaved(library, timer)) return [];

  // A session joins its book in the trash, and returns with it.
  const trashed = library.hiddenRow('book', bookId);
  const book = library.row('book', bookId) ?? trashed;
  if (!book || startedAt >= (lockedSince ?? Infinity))
    return keepEarnedDays({ id, ...times }, zone);

  const set = { bookId, fromPage, toPage, ...times };
  const bare: Edit = { entity: 'readingSession', entityId: id, set };
  if (trashed) return [bare];
  if (lockedSince !== null) {
    const mayTurn = Date.parse(times.endedAt) >= lockedSince && !isPastLastPage(book, toPage);
    const turns = mayTurn && toPage !== fromPage && book.status !== 'finished';
    return turns
      ? [bare, { entity: 'book', entityId: bookId, set: { currentPage: toPage } }]
      : [bare];
  }
  return editHistory(library, bookId, zone, (history) => {
    // Unless the reader said otherwise, leafing through a finished book is not reading it again.
    const isLeafing =
      !reopens && !history.current && book.status !== 'want' && history.reads.length > 0;
    if (!isLeafing)
      applyStatus(history, 'reading', dateOfSession(times, zone), reopens ?? 'correction');
    makeRoomFor(history, { page: toPage, pageCount: end.pageCount });
    fileSession(history, { id, ...set }, history.nextInstant(now));
  });
}

/** Adds or rewrites a session by hand. */
export function saveSession(
  library: Library,
  session: EnteredSession,
  pageCount: number | null,
  { now, zone }: Moment,
): Edit[] {
  const before = library.row('readingSession', session.id);
  const date = dateOfSession(session, zone);
  return editHistory(library, session.bookId, zone, (history) => {
    makeRoomFor(history, { page: session.toPage, pageCount });
    if (before) {
      carryCorrection(history, before, session.toPage);
      if (dateOfSession(before, zone) === date)
        return history.putSession({ ...before, ...session });
      moveStartWith(history, before, date);
    }
    const isOfPastRead = history.reads.some((read) => (endOf(read) ?? '') > date);
    if (history.book.status === 'want' && !isOfPastRead) applyStatus(history, 'reading', date);
    if (history.reads.length === 0) history.addRead();
    fileSession(history, session, before ? before.loggedAt : history.nextInstant(now));
  });
}

/** A read that began with its only session begins on that session's corrected date. */
function moveStartWith(history: HistoryEditor, before: ReadingSession, startedOn: string): void {
  const { current, zone } = history;
  if (current?.startedOn !== dateOfSession(before, zone)) return;
  const [only, ...others] = sessionsOf(history, current);
  const followsEarlierReads = history.reads.every(
    (read) => read === current || (endOf(read) ?? '') <= startedOn,
  );
  if (only?.id === before.id && others.length === 0 && followsEarlierReads) {
    history.setRead(current, { startedOn });
  }
}

export function deleteSession(library: Library, id: string, zone: string): Edit[] {
  const session = library.row('readingSession', id);
  if (!session) return [];
  return editHistory(library, session.bookId, zone, (history) => {
    const { current } = history;
    const gavePage = current && positionOf(history, current).session === session;
    history.removeSession(id);
    // Release 0.1 kept no typed pages, so only the session tells where the reader was before it.
    if (gavePage && !session.loggedAt && positionOf(history, current).page < session.fromPage) {
      history.assumePage(current, session.fromPage, session.startedAt);
    }
  });
}

/** The page that a book gets back when these sessions of it leave the trash. */
export const pageAfterRestoring = (
  library: Library,
  bookId: string,
  sessions: readonly ReadingSession[],
  zone: string,
): Edit[] =>
  editHistory(library, bookId, zone, (history) => {
    history.sessions = [...history.sessions, ...sessions];
  });

export const latestFirst = (sessions: readonly ReadingSession[]): ReadingSession[] =>
  [...sessions].sort((a, b) => compareKeys(b.startedAt, a.startedAt));

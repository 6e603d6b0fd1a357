import type { Book, Edit } from '@rafta/types';
import { minBy, noop, uniq } from 'es-toolkit';
import { isPastLastPage } from '../books/progress';
import { todayAt } from '../dates';
import type { Library } from '../library';
import { historyOf, readOf, sessionsOf, type History, type Read } from './history';
import { editHistory, type HistoryEditor } from './HistoryEditor';
import { enteredAt, positionOf } from './position';
import type { ReadingSession } from './sessionDays';
import { applyStatus } from './status';

export interface Moment {
  now: number;
  zone: string;
}

export interface PageEntry {
  page: number;
  /** The real count, where the page is past the stored one. */
  pageCount?: number | null;
  /** Ends the session that `overshootingSession` gives at this page. */
  correctsSession?: boolean;
}

export const pageReached = (history: History, read: Read): number => positionOf(history, read).page;

/** The session that put the book past this page, and so may hold a typo. */
export function overshootingSession(
  library: Library,
  book: Book,
  page: number,
  zone: string,
): ReadingSession | undefined {
  const history = historyOf(library, book, zone);
  const read = history.reads.at(-1);
  const session = read && !read.finished ? positionOf(history, read).session : undefined;
  return session && session.fromPage <= page && page < session.toPage ? session : undefined;
}

/** The session that began where a corrected one had ended begins at its new end. */
export function carryCorrection(
  history: HistoryEditor,
  before: ReadingSession,
  toPage: number,
): void {
  const read = readOf(history, before);
  if (!read || toPage === before.toPage) return;
  const later = sessionsOf(history, read).filter((each) => enteredAt(each) > enteredAt(before));
  const next = minBy(
    later.filter((each) => each.fromPage !== each.toPage),
    enteredAt,
  );
  if (next?.fromPage === before.toPage) history.moveFirstPage(next, toPage);
}

/** A page past the end raises the page count, to the reader's figure where they gave one. */
export function makeRoomFor(history: HistoryEditor, { page, pageCount }: PageEntry): void {
  if (isPastLastPage(history.book, page)) {
    history.setBook({ pageCount: Math.max(page, pageCount ?? 0) });
  }
}

function enterPage(history: HistoryEditor, entry: PageEntry, now: number): Read {
  const { library, book, zone } = history;
  const { page } = entry;
  const mistyped = entry.correctsSession && overshootingSession(library, book, page, zone);
  if (mistyped) history.setLastPage(mistyped, page);
  makeRoomFor(history, entry);
  const read = history.current ?? history.addRead();
  if (positionOf(history, read).page === page) return read;
  history.setBook({ currentPage: page });
  return history.setRead(read, { typedPage: page, typedAt: history.nextInstant(now) });
}

/** A page typed outside a session. It starts a book that was waiting to be read. */
export function updatePage(
  library: Library,
  bookId: string,
  entry: PageEntry,
  { now, zone }: Moment,
): Edit[] {
  if (library.row('book', bookId)?.currentPage === entry.page) return [];
  return editHistory(library, bookId, zone, (history) => {
    if (history.book.status === 'want' && entry.page > 0) {
      applyStatus(history, 'reading', todayAt(now, zone).date);
    }
    if (history.book.status !== 'finished') enterPage(history, entry, now);
  });
}

/** Ends the current read at a page without finishing it, and leaves the book paused. */
export function giveUp(
  library: Library,
  bookId: string,
  entry: PageEntry,
  { now, zone }: Moment,
): Edit[] {
  const { date } = todayAt(now, zone);
  return editHistory(library, bookId, zone, (history) => {
    // By way of Reading, which takes back a finish and leaves Up next.
    const isUnbegun = history.book.status === 'want' && !history.current;
    applyStatus(history, 'reading', date, 'correction');
    const read = enterPage(history, entry, now);
    history.setRead(read, { gaveUpOn: date, ...(isUnbegun && { startedOn: null }) });
    history.setBook({ status: 'paused' });
  });
}

/** Any other book is finished or untouched by the rules here, and keeps the page that it has. */
export function trackedBookIds(library: Library): string[] {
  const tracked = library.rows('read').filter(({ typedAt, finished }) => typedAt && !finished);
  return uniq(tracked.map(({ bookId }) => bookId));
}

export const reconcilePage = (library: Library, bookId: string, zone: string): Edit[] =>
  editHistory(library, bookId, zone, noop);

/** Brings books' pages into line with their reads and sessions, after a sync or an undo has changed those. */
export function reconcilePages(
  library: Library,
  zone: string,
  mayEdit: (bookId: string) => boolean = () => true,
): Edit[] {
  return trackedBookIds(library)
    .filter(mayEdit)
    .flatMap((bookId) => reconcilePage(library, bookId, zone));
}

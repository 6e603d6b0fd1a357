import type { Book } from '@rafta/types';
import { sumBy } from 'es-toolkit';
import type { Library } from '../library';
import { dayOf, type Day, type Today } from '../dates';
import { historyOf, sessionsOf } from './history';
import { pagesOf, startDayOf, type ReadingSession } from './sessionDays';

const RECENT_DAYS = 14;
const MAX_FORECAST_DAYS = 360;

/** Sessions that turned no page, or lasted under a minute, say nothing of speed. */
export function pagesPerHour(sessions: readonly ReadingSession[]): number | null {
  let [pages, seconds] = [0, 0];
  for (const session of sessions) {
    const turned = pagesOf(session);
    if (turned === 0 || session.seconds < 60) continue;
    pages += turned;
    seconds += session.seconds;
  }
  return seconds > 0 ? (pages * 3600) / seconds : null;
}

/** From the last two weeks' sessions or, for a book read without the timer, from its start. */
function pagesPerDay(library: Library, book: Book, { day, zone }: Today): number {
  const history = historyOf(library, book, zone);
  const read = history.reads.at(-1);
  if (!read) return 0;
  const start = read.startedOn ? dayOf(read.startedOn) : -Infinity;
  const timed = sessionsOf(history, read)
    .map((session) => ({ on: startDayOf(session, zone), pages: pagesOf(session) }))
    .filter(({ on, pages }) => on >= start && pages > 0);
  if (timed.length === 0) return start < day ? book.currentPage / (day - start + 1) : 0;
  const begun = timed.reduce((earliest, { on }) => Math.min(earliest, on), day);
  const since = Math.max(begun, day - RECENT_DAYS + 1);
  return sumBy(timed, ({ on, pages }) => (on >= since ? pages : 0)) / (day - since + 1);
}

interface Forecast {
  secondsLeft: number | null;
  finishDay: Day | null;
}

/** How much of a book is left at the reader's pace. Either part is null with too little to go on. */
export function forecastOf(library: Library, book: Book, today: Today): Forecast {
  const pagesLeft = (book.pageCount ?? 0) - book.currentPage;
  if (book.status !== 'reading' || pagesLeft <= 0) return { secondsLeft: null, finishDay: null };
  const speed = pagesPerHour(library.children('readingSession', book.id));
  const daysLeft = Math.ceil(pagesLeft / pagesPerDay(library, book, today));
  return {
    secondsLeft: speed && Math.round((pagesLeft * 3600) / speed),
    finishDay: daysLeft <= MAX_FORECAST_DAYS ? today.day + daysLeft : null,
  };
}

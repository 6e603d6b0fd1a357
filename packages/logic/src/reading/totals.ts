import type { Book } from '@rafta/types';
import { flatMap, range, sumBy } from 'es-toolkit';
import { dateOf, monthAfter, periodOf, weekStartOf, type Period, type Today } from '../dates';
import type { Library } from '../library';
import { compareKeys } from '../text';
import { endOf, historyOf, sessionsOf } from './history';
import { readingLog, type LoggedDay, type ReadingLog } from './log';
import { pagesPerHour } from './pace';
import { positionOf } from './position';
import { pagesOf, startDayOf, type ReadingSession } from './sessionDays';

export const SPANS = ['week', 'month', 'year'] as const;
export type Span = (typeof SPANS)[number];

/** The week, month or year `back` periods before the present one. */
export function periodAgo(span: Span, back: number, { day, date }: Today): Period {
  if (span === 'month') return periodOf(monthAfter(date, -back));
  if (span === 'year') return periodOf(monthAfter(date, -12 * back).slice(0, 4));
  const first = weekStartOf(day) - 7 * back;
  return { first, last: first + 6 };
}

export const daysOf = ({ first, last }: Period): Period[] =>
  range(first, last + 1).map((day) => ({ first: day, last: day }));

export const monthsOf = (year: string): Period[] =>
  range(12).map((month) => periodOf(monthAfter(year, month)));

/** The end of a read. */
interface Finish {
  book: Book;
  gaveUp: boolean;
  finishedOn: string;
  /** The pages of this read that no session accounts for. */
  untimedPages: number;
}

export interface Totals {
  seconds: number;
  pages: number;
  daysRead: number;
  pagesPerHour: number | null;
  /** One for each finished read, in order. A read known only to its year is in no month. */
  finishes: Finish[];
}

const daysIn = (log: ReadingLog, { first, last }: Period): Readonly<LoggedDay>[] =>
  range(first, last + 1).flatMap((day) => log.get(day) ?? []);

export const secondsIn = (log: ReadingLog, period: Period): number =>
  sumBy(daysIn(log, period), ({ seconds }) => seconds);

function finishesOf(library: Library, book: Book, zone: string): Finish[] {
  const history = historyOf(library, book, zone);
  return history.reads.flatMap((read) => {
    const finishedOn = endOf(read);
    if (!finishedOn) return [];
    const { last } = periodOf(finishedOn);
    const timed = sumBy(sessionsOf(history, read), (session) =>
      startDayOf(session, zone) <= last ? pagesOf(session) : 0,
    );
    const length = read.finished ? (book.pageCount ?? 0) : positionOf(history, read).page;
    return { book, gaveUp: !read.finished, finishedOn, untimedPages: Math.max(0, length - timed) };
  });
}

function finishesIn(
  library: Library,
  period: Period,
  sessions: ReadingSession[],
  zone: string,
): Finish[] {
  const [from, to] = [dateOf(period.first), dateOf(period.last)];
  function isWithin(date: string): boolean {
    if (date.length === from.length) return date >= from && date <= to;
    const { first, last } = periodOf(date);
    return first >= period.first && last <= period.last;
  }

  const books = new Set<Book | undefined>();
  library.rows('read').forEach((read) => {
    const end = endOf(read);
    if (end && isWithin(end)) books.add(library.row('book', read.bookId));
  });
  sessions.forEach(({ bookId, toPage }) => {
    const book = library.row('book', bookId);
    if (book?.pageCount === toPage) books.add(book);
  });
  return [...books]
    .flatMap((book) => (book ? finishesOf(library, book, zone) : []))
    .filter(({ finishedOn }) => isWithin(finishedOn))
    .sort((a, b) => compareKeys(a.finishedOn, b.finishedOn));
}

/** Timed pages count on their day, and the rest of a read on the day that it ended. */
export function totalsIn(library: Library, period: Period, zone: string): Totals {
  const days = daysIn(readingLog(library, zone), period);
  const sessions = flatMap(days, (day) => day.sessions);
  const finishes = finishesIn(library, period, sessions, zone);
  return {
    seconds: sumBy(days, ({ seconds }) => seconds),
    pages: sumBy(days, ({ pages }) => pages) + sumBy(finishes, ({ untimedPages }) => untimedPages),
    daysRead: days.length,
    pagesPerHour: pagesPerHour(sessions),
    finishes: finishes.filter(({ gaveUp }) => !gaveUp),
  };
}

import { groupBy, sortBy, sumBy } from 'es-toolkit';
import { dateOf, MINUTE_MS } from '../dates';
import { splitAtMidnight, type SessionTimes } from './sessionDays';
import type { StatusAnswer } from './status';

/** Past this, the timer was probably forgotten, so stopping asks about the length. */
export const LONG_SESSION_SECONDS = 4 * 60 * 60;

/** Only instants are kept, in epoch milliseconds, so nothing needs to run while it counts. */
export interface ReadingTimer {
  /** The id that its session will have, so that saving twice makes one session. */
  sessionId: string;
  bookId: string;
  /** The book that it was started on, if that has since been merged into `bookId`. */
  firstBookId?: string;
  /** For the lock screen before the library is open, and in case the book is deleted meanwhile. */
  title: string;
  fromPage: number;
  /** How saving takes up a book that was finished or given up. */
  reopens?: StatusAnswer;
  startedAt: number;
  utcOffset: number;
  /** The intervals timed before each pause. */
  stretches: readonly { from: number; to: number }[];
  /** Null while paused. */
  runningSince: number | null;
}

export function paused(timer: ReadingTimer, now: number): ReadingTimer {
  const { runningSince: from, stretches } = timer;
  if (from === null) return timer;
  // The clock may have been set back meanwhile.
  const stretch = { from, to: Math.max(from, now) };
  return { ...timer, runningSince: null, stretches: [...stretches, stretch] };
}

export const resumed = (timer: ReadingTimer, now: number): ReadingTimer =>
  timer.runningSince === null ? { ...timer, runningSince: now } : timer;

export const timedMs = (timer: ReadingTimer, now: number): number =>
  sumBy(paused(timer, now).stretches, ({ from, to }) => to - from);

/** The times of a session without pauses. */
export function continuousTimes(start: number, utcOffset: number, seconds: number): SessionTimes {
  return {
    startedAt: new Date(start).toISOString(),
    endedAt: new Date(start + seconds * 1000).toISOString(),
    utcOffset,
    seconds,
    split: null,
  };
}

export function timesOf(timer: ReadingTimer, now: number): SessionTimes {
  const { stretches, startedAt, utcOffset } = paused(timer, now);
  let counted = 0;
  const shares = stretches.flatMap(({ from, to }) => {
    const before = Math.floor(counted / 1000);
    counted += to - from;
    return splitAtMidnight(from + utcOffset * MINUTE_MS, Math.floor(counted / 1000) - before);
  });
  const split = Object.entries(groupBy(shares, ({ day }) => dateOf(day))).map(([date, some]) => ({
    date,
    seconds: sumBy(some, ({ seconds }) => seconds),
  }));
  return {
    ...continuousTimes(startedAt, utcOffset, Math.floor(counted / 1000)),
    endedAt: new Date(Math.max(startedAt, stretches.at(-1)?.to ?? 0)).toISOString(),
    split: stretches.length > 1 && split.length > 1 ? split : null,
  };
}

/**
 * A timer's times at the length that the reader gave. The excess comes off the end of its longest
 * stretch, which is the one that was forgotten, so the others stay on their days. Time that the
 * timer missed goes before its start.
 */
export function correctedTimes(timer: ReadingTimer, now: number, seconds: number): SessionTimes {
  const stretches = paused(timer, now).stretches.map((stretch) => ({ ...stretch }));
  let excess = timedMs(timer, now) - seconds * 1000;
  const startedAt = timer.startedAt + Math.min(0, excess);
  if (excess < 0) stretches.unshift({ from: startedAt, to: timer.startedAt });
  for (const stretch of sortBy(stretches, [({ from, to }) => from - to])) {
    const cut = Math.max(0, Math.min(excess, stretch.to - stretch.from));
    stretch.to -= cut;
    excess -= cut;
  }
  const kept = stretches.filter(({ from, to }) => to > from);
  const corrected = { startedAt: kept[0]?.from ?? startedAt, stretches: kept, runningSince: null };
  return timesOf({ ...timer, ...corrected }, now);
}

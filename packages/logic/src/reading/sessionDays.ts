import type { Edit, Row } from '@rafta/types';
import { sumBy } from 'es-toolkit';
import { derivedId } from '../ids';
import { dateOf, DAY_MS, dayOf, MINUTE_MS, MINUTES_A_DAY, type Day } from './days';
import { minuteOf } from './storedDates';
import { utcOffsetAt } from './zone';

export type ReadingSession = Row<'readingSession'>;
export type SessionTimes = Omit<ReadingSession, 'id' | 'bookId' | 'fromPage' | 'toPage'>;

export interface DayShare {
  day: Day;
  seconds: number;
}

/** Going back in a book reads no pages. */
export const pagesOf = ({ fromPage, toPage }: ReadingSession): number =>
  toPage > fromPage ? toPage - fromPage : 0;

/** The minute that the reader's clock showed at the start, counted as if it were in UTC. */
function wallMinute({ startedAt, utcOffset }: SessionTimes, zone: string): number {
  const minute = minuteOf(startedAt);
  return minute + (utcOffset ?? utcOffsetAt(minute * MINUTE_MS, zone));
}

export const startDayOf = (session: SessionTimes, zone: string): Day =>
  Math.floor(wallMinute(session, zone) / MINUTES_A_DAY);

/** "21:00", as the clock showed where it happened. */
export const startTimeOf = (session: SessionTimes, zone: string): string =>
  new Date(wallMinute(session, zone) * MINUTE_MS).toISOString().slice(11, 16);

/** The one day of a session that plainly has no other, as most have. Otherwise null. */
export function onlyDayOf(session: SessionTimes, zone: string): Day | null {
  if (session.split) return null;
  const minute = wallMinute(session, zone);
  const day = Math.floor(minute / MINUTES_A_DAY);
  const wholeMinutesLeft = (day + 1) * MINUTES_A_DAY - minute - 1;
  return session.seconds <= wholeMinutesLeft * 60 ? day : null;
}

export function splitAtMidnight(wall: number, seconds: number): DayShare[] {
  let day = Math.floor(wall / DAY_MS);
  const untilMidnight = Math.ceil(((day + 1) * DAY_MS - wall) / 1000);
  if (seconds <= untilMidnight) return [{ day, seconds }];
  const shares = [{ day, seconds: untilMidnight }];
  for (let left = seconds - untilMidnight; left > 0; left -= DAY_MS / 1000) {
    shares.push({ day: ++day, seconds: Math.min(left, DAY_MS / 1000) });
  }
  return shares;
}

export function daySharesOf(session: SessionTimes, zone: string): DayShare[] {
  const { split, seconds, startedAt } = session;
  // A client that knows nothing of `split` may have changed the length since.
  if (split && sumBy(split, (share) => share.seconds) === seconds) {
    return split.map((share) => ({ day: dayOf(share.date), seconds: share.seconds }));
  }
  const second = Number(startedAt.slice(17, 19));
  return splitAtMidnight(wallMinute(session, zone) * MINUTE_MS + second * 1000, seconds);
}

/** Keeps a session's time without its book. The ids are derived, so doing it twice adds nothing. */
export function keepEarnedDays(session: SessionTimes & { id: string }, zone: string): Edit[] {
  return daySharesOf(session, zone).map(({ day, seconds }, index) => ({
    entity: 'earnedDay',
    entityId: derivedId('earnedDay', session.id, String(index)),
    set: { date: dateOf(day), seconds, sessionId: session.id },
  }));
}

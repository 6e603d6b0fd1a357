import type { Edit, Row } from '@rafta/types';
import { sumBy } from 'es-toolkit';
import { derivedId } from '../ids';
import { dateOf, DAY_MS, dayOf, MINUTE_MS, utcOffsetAt, type Day } from '../dates';

export type ReadingSession = Row<'readingSession'>;
export type SessionTimes = Pick<
  ReadingSession,
  'startedAt' | 'endedAt' | 'utcOffset' | 'seconds' | 'split'
>;

interface DayShare {
  day: Day;
  seconds: number;
}

/** Going back in a book reads no pages. */
export const pagesOf = ({ fromPage, toPage }: ReadingSession): number =>
  toPage > fromPage ? toPage - fromPage : 0;

/** The start in local time, as milliseconds that read correctly when taken for UTC. */
function localStartOf({ startedAt, utcOffset }: SessionTimes, zone: string): number {
  const start = Date.parse(startedAt);
  return start + (utcOffset ?? utcOffsetAt(start, zone)) * MINUTE_MS;
}

export const startDayOf = (session: SessionTimes, zone: string): Day =>
  Math.floor(localStartOf(session, zone) / DAY_MS);

/** The local time at the start, as "21:00". */
export const startTimeOf = (session: SessionTimes, zone: string): string =>
  new Date(localStartOf(session, zone)).toISOString().slice(11, 16);

export function splitAtMidnight(localStart: number, seconds: number): DayShare[] {
  let day = Math.floor(localStart / DAY_MS);
  const untilMidnight = Math.ceil(((day + 1) * DAY_MS - localStart) / 1000);
  if (seconds <= untilMidnight) return [{ day, seconds }];
  const shares = [{ day, seconds: untilMidnight }];
  for (let left = seconds - untilMidnight; left > 0; left -= DAY_MS / 1000) {
    shares.push({ day: ++day, seconds: Math.min(left, DAY_MS / 1000) });
  }
  return shares;
}

export function daySharesOf(session: SessionTimes, zone: string): DayShare[] {
  const { split, seconds } = session;
  // A client that knows nothing of `split` may have changed the length since.
  if (split && sumBy(split, (share) => share.seconds) === seconds) {
    return split.map((share) => ({ day: dayOf(share.date), seconds: share.seconds }));
  }
  return splitAtMidnight(localStartOf(session, zone), seconds);
}

/** A session's time without its book. The ids are derived, so keeping them twice adds nothing. */
export const earnedDaysOf = (
  session: SessionTimes & { id: string },
  zone: string,
): Row<'earnedDay'>[] =>
  daySharesOf(session, zone).map(({ day, seconds }, index) => ({
    id: derivedId('earnedDay', session.id, String(index)),
    date: dateOf(day),
    seconds,
    sessionId: session.id,
  }));

export const keepEarnedDays = (session: SessionTimes & { id: string }, zone: string): Edit[] =>
  earnedDaysOf(session, zone).map(({ id, ...set }) => ({ entity: 'earnedDay', entityId: id, set }));

import { dateOf, dayOf, MINUTE_MS } from './days';
import { startDayOf, startTimeOf, type ReadingSession, type SessionTimes } from './sessionDays';
import { unbrokenTimes } from './timer';
import { instantAt, todayAt, utcOffsetAt } from './zone';

export const wholeMinutes = (seconds: number): number => Math.max(1, Math.floor(seconds / 60));

export interface Setting {
  now: number;
  zone: string;
  /** The session being edited. */
  before?: ReadingSession;
}

/** Without a time, it has just ended, or lies around noon of an earlier day: always within its day. */
function unstatedStart(date: string, seconds: number, { now, zone }: Setting): number {
  const midnight = instantAt(dayOf(date), '00:00', zone);
  const end =
    date === todayAt(now, zone).date ? now : instantAt(dayOf(date), '12:00', zone) + seconds * 500;
  return Math.max(midnight, end - seconds * 1000);
}

/** What the reader left alone stays exact, and a session stays in the zone where it happened. */
export function typedTimes(
  date: string,
  time: string | null,
  minutes: number,
  setting: Setting,
): SessionTimes {
  const { before, zone } = setting;
  const seconds =
    before && minutes === wholeMinutes(before.seconds) ? before.seconds : minutes * 60;
  if (!before || time === null) {
    const start =
      time === null ? unstatedStart(date, seconds, setting) : instantAt(dayOf(date), time, zone);
    return unbrokenTimes(start, utcOffsetAt(start, zone), seconds);
  }
  const { startedAt, endedAt, split } = before;
  const utcOffset = before.utcOffset ?? utcOffsetAt(Date.parse(startedAt), zone);
  const sameStart = date === dateOf(startDayOf(before, zone)) && time === startTimeOf(before, zone);
  if (sameStart && seconds === before.seconds) {
    return { startedAt, endedAt, utcOffset, seconds, split };
  }
  return unbrokenTimes(
    Date.parse(`${date}T${time}:00Z`) - utcOffset * MINUTE_MS,
    utcOffset,
    seconds,
  );
}

import type { Library } from '../sync';
import { dayOf, type Day } from './days';
import { daySharesOf, pagesOf, type ReadingSession } from './sessionDays';

export interface LoggedDay {
  day: Day;
  seconds: number;
  pages: number;
  /** Those that began on this day, which is also where their pages count. */
  sessions: ReadingSession[];
}

export type ReadingLog = ReadonlyMap<Day, Readonly<LoggedDay>>;

function buildLog(library: Library, zone: string): ReadingLog {
  const log = new Map<Day, LoggedDay>();
  function credit(day: Day, seconds: number): LoggedDay {
    let logged = log.get(day);
    if (!logged) log.set(day, (logged = { day, seconds: 0, pages: 0, sessions: [] }));
    logged.seconds += seconds;
    return logged;
  }

  for (const session of library.rows('readingSession')) {
    daySharesOf(session, zone).forEach(({ day, seconds }, index) => {
      const logged = credit(day, seconds);
      if (index > 0) return;
      logged.pages += pagesOf(session);
      logged.sessions.push(session);
    });
  }
  for (const { date, seconds } of library.rows('earnedDay')) credit(dayOf(date), seconds);
  return log;
}

const built = new WeakMap<object, { earned: object; zone: string; log: ReadingLog }>();

/** What was read on each local day. Screens, widgets and the streak all count from this. */
export function readingLog(library: Library, zone: string): ReadingLog {
  const sessions = library.rows('readingSession');
  const earned = library.rows('earnedDay');
  const held = built.get(sessions);
  if (held?.earned === earned && held.zone === zone) return held.log;
  const log = buildLog(library, zone);
  built.set(sessions, { earned, zone, log });
  return log;
}

/** Latest first. */
export const loggedDays = (log: ReadingLog): Readonly<LoggedDay>[] =>
  [...log.values()].sort((a, b) => b.day - a.day);

export const minutesOn = (log: ReadingLog, day: Day): number =>
  Math.floor((log.get(day)?.seconds ?? 0) / 60);

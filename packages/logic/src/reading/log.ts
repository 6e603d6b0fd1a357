import type { Row } from '@rafta/types';
import { pull } from 'es-toolkit';
import { diffLists } from '../lists';
import type { Library } from '../library';
import { dayOf, type Day } from '../dates';
import { daySharesOf, pagesOf, type ReadingSession } from './sessionDays';

export interface LoggedDay {
  day: Day;
  seconds: number;
  pages: number;
  /** Those that began on this day, which is also where their pages count. */
  sessions: ReadingSession[];
}

/** Latest first. */
export type ReadingLog = ReadonlyMap<Day, Readonly<LoggedDay>>;

interface LogCache {
  sessions: readonly ReadingSession[];
  earned: readonly Row<'earnedDay'>[];
  zone: string;
  log: ReadingLog;
}

const EMPTY_CACHE: LogCache = { sessions: [], earned: [], zone: '', log: new Map() };
let cache = EMPTY_CACHE;

/** A copy-on-write update, since screens still hold the earlier log. */
class LogUpdate {
  private readonly changed = new Map<Day, LoggedDay>();

  constructor(private readonly base: ReadingLog) {}

  addSeconds(day: Day, seconds: number): LoggedDay {
    let logged = this.changed.get(day);
    if (!logged) {
      const previous = this.base.get(day);
      logged = {
        day,
        seconds: previous?.seconds ?? 0,
        pages: previous?.pages ?? 0,
        sessions: previous?.sessions.slice() ?? [],
      };
      this.changed.set(day, logged);
    }
    logged.seconds += seconds;
    return logged;
  }

  count(session: ReadingSession, sign: 1 | -1, zone: string): void {
    const [first] = daySharesOf(session, zone).map(({ day, seconds }) =>
      this.addSeconds(day, sign * seconds),
    );
    if (!first) return;
    first.pages += sign * pagesOf(session);
    if (sign > 0) first.sessions.push(session);
    else pull(first.sessions, [session]);
  }

  finish(): ReadingLog {
    const days = [...new Map([...this.base, ...this.changed])]
      .filter(([, { seconds, sessions }]) => seconds > 0 || sessions.length > 0)
      .sort((a, b) => b[0] - a[0]);
    return new Map(days);
  }
}

/** Counts only what differs from `base`, so that saving a session does not recount the others. */
function recount(base: LogCache, { sessions, earned, zone }: Omit<LogCache, 'log'>): ReadingLog {
  const [removed, added] = diffLists(base.sessions, sessions);
  if (removed.length + added.length > sessions.length)
    return recount(EMPTY_CACHE, { sessions, earned, zone });

  const [removedDays, addedDays] = diffLists(base.earned, earned);
  const update = new LogUpdate(base.log);
  removed.forEach((session) => update.count(session, -1, zone));
  added.forEach((session) => update.count(session, 1, zone));
  for (const { date, seconds } of removedDays) update.addSeconds(dayOf(date), -seconds);
  for (const { date, seconds } of addedDays) update.addSeconds(dayOf(date), seconds);
  return update.finish();
}

/** What was read on each local day. Screens, widgets and the streak all count from this. */
export function readingLog(library: Library, zone: string): ReadingLog {
  const rows = {
    sessions: library.rows('readingSession'),
    earned: library.rows('earnedDay'),
    zone,
  };
  if (rows.sessions !== cache.sessions || rows.earned !== cache.earned || zone !== cache.zone) {
    cache = { ...rows, log: recount(zone === cache.zone ? cache : EMPTY_CACHE, rows) };
  }
  return cache.log;
}

/** Latest first. */
export const loggedDays = (log: ReadingLog): Readonly<LoggedDay>[] => [...log.values()];

export const minutesOn = (log: ReadingLog, day: Day): number =>
  Math.floor((log.get(day)?.seconds ?? 0) / 60);

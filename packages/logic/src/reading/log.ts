import type { Hidden } from '@rafta/sync';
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
  hidden: readonly Hidden<ReadingSession>[];
  earnedRows: readonly Row<'earnedDay'>[];
  /** Those of `earnedRows` whose session is gone. */
  earned: readonly Row<'earnedDay'>[];
  zone: string;
  log: ReadingLog;
}

const EMPTY_CACHE: LogCache = {
  sessions: [],
  hidden: [],
  earnedRows: [],
  earned: [],
  zone: '',
  log: new Map(),
};
const CACHE_KEYS = ['sessions', 'hidden', 'earnedRows', 'zone'] as const;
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

  /** A trashed book keeps the time that it earned. A session that was itself deleted does not. */
  countHidden(session: Hidden<ReadingSession>, sign: 1 | -1, zone: string): void {
    if (session.trashedAt !== null) return;
    for (const { day, seconds } of daySharesOf(session, zone)) this.addSeconds(day, sign * seconds);
  }

  finish(): ReadingLog {
    const days = [...new Map([...this.base, ...this.changed])]
      .filter(([, { seconds, sessions }]) => seconds > 0 || sessions.length > 0)
      .sort((a, b) => b[0] - a[0]);
    return new Map(days);
  }
}

/** Counts only what differs from `base`, so that saving a session does not recount the others. */
function recount(base: LogCache, rows: Omit<LogCache, 'log'>): ReadingLog {
  const { sessions, hidden, earned, zone } = rows;
  const [removed, added] = diffLists(base.sessions, sessions);
  if (removed.length + added.length > sessions.length) return recount(EMPTY_CACHE, rows);

  const [removedHidden, addedHidden] = diffLists(base.hidden, hidden);
  const [removedDays, addedDays] = diffLists(base.earned, earned);
  const update = new LogUpdate(base.log);
  removed.forEach((session) => update.count(session, -1, zone));
  added.forEach((session) => update.count(session, 1, zone));
  removedHidden.forEach((session) => update.countHidden(session, -1, zone));
  addedHidden.forEach((session) => update.countHidden(session, 1, zone));
  for (const { date, seconds } of removedDays) update.addSeconds(dayOf(date), -seconds);
  for (const { date, seconds } of addedDays) update.addSeconds(dayOf(date), seconds);
  return update.finish();
}

/** What was read on each local day. Screens, widgets and the streak all count from this. */
export function readingLog(library: Library, zone: string): ReadingLog {
  const rows = {
    sessions: library.rows('readingSession'),
    hidden: library.hiddenRows('readingSession'),
    earnedRows: library.rows('earnedDay'),
    zone,
  };
  if (CACHE_KEYS.some((key) => rows[key] !== cache[key])) {
    const isGone = (id: string): boolean =>
      !library.row('readingSession', id) && !library.hiddenRow('readingSession', id);
    const next = { ...rows, earned: rows.earnedRows.filter((day) => isGone(day.sessionId ?? '')) };
    cache = { ...next, log: recount(zone === cache.zone ? cache : EMPTY_CACHE, next) };
  }
  return cache.log;
}

/** Latest first. */
export const loggedDays = (log: ReadingLog): Readonly<LoggedDay>[] => [...log.values()];

export const minutesOn = (log: ReadingLog, day: Day): number =>
  Math.floor((log.get(day)?.seconds ?? 0) / 60);

import type { Row } from '@rafta/types';
import { pull } from 'es-toolkit';
import type { Library } from '../sync';
import { dayOf, type Day } from './days';
import { differing } from './differing';
import { daySharesOf, onlyDayOf, pagesOf, type ReadingSession } from './sessionDays';

export interface LoggedDay {
  day: Day;
  seconds: number;
  pages: number;
  /** Those that began on this day, which is also where their pages count. */
  sessions: ReadingSession[];
}

/** Latest first. */
export type ReadingLog = ReadonlyMap<Day, Readonly<LoggedDay>>;

interface Counted {
  sessions: readonly ReadingSession[];
  earned: readonly Row<'earnedDay'>[];
  zone: string;
  log: ReadingLog;
}

const NOTHING: Counted = { sessions: [], earned: [], zone: '', log: new Map() };
let last = NOTHING;

/** Changes to a log that leave the log itself as it was, since screens still hold it. */
class Revision {
  private readonly changed = new Map<Day, LoggedDay>();

  constructor(private readonly base: ReadingLog) {}

  credit(day: Day, seconds: number): LoggedDay {
    let logged = this.changed.get(day);
    if (!logged) {
      const held = this.base.get(day);
      logged = {
        day,
        seconds: held?.seconds ?? 0,
        pages: held?.pages ?? 0,
        sessions: held?.sessions.slice() ?? [],
      };
      this.changed.set(day, logged);
    }
    logged.seconds += seconds;
    return logged;
  }

  private creditShares(session: ReadingSession, sign: 1 | -1, zone: string): LoggedDay[] {
    return daySharesOf(session, zone).map(({ day, seconds }) => this.credit(day, sign * seconds));
  }

  count(session: ReadingSession, sign: 1 | -1, zone: string): void {
    const only = onlyDayOf(session, zone);
    const first =
      only === null
        ? this.creditShares(session, sign, zone)[0]
        : this.credit(only, sign * session.seconds);
    if (!first) return;
    first.pages += sign * pagesOf(session);
    if (sign > 0) first.sessions.push(session);
    else pull(first.sessions, [session]);
  }

  finish(): ReadingLog {
    const log = new Map<Day, Readonly<LoggedDay>>();
    // A typed array sorts without calling back into script.
    const days = new Int32Array([...this.base.keys(), ...this.changed.keys()]).sort().reverse();
    days.forEach((day) => {
      const logged = this.changed.get(day) ?? this.base.get(day);
      if (logged && (logged.seconds > 0 || logged.sessions.length > 0)) log.set(day, logged);
    });
    return log;
  }
}

/** Counts only what differs from `base`, so that saving a session does not recount the others. */
function recount(base: Counted, { sessions, earned, zone }: Omit<Counted, 'log'>): ReadingLog {
  const [gone, come] = differing(base.sessions, sessions);
  if (gone.length + come.length > sessions.length)
    return recount(NOTHING, { sessions, earned, zone });

  const [lost, won] = differing(base.earned, earned);
  const revision = new Revision(base.log);
  gone.forEach((session) => revision.count(session, -1, zone));
  come.forEach((session) => revision.count(session, 1, zone));
  for (const { date, seconds } of lost) revision.credit(dayOf(date), -seconds);
  for (const { date, seconds } of won) revision.credit(dayOf(date), seconds);
  return revision.finish();
}

/** What was read on each local day. Screens, widgets and the streak all count from this. */
export function readingLog(library: Library, zone: string): ReadingLog {
  const rows = {
    sessions: library.rows('readingSession'),
    earned: library.rows('earnedDay'),
    zone,
  };
  if (rows.sessions !== last.sessions || rows.earned !== last.earned || zone !== last.zone) {
    last = { ...rows, log: recount(zone === last.zone ? last : NOTHING, rows) };
  }
  return last.log;
}

/** Latest first. */
export const loggedDays = (log: ReadingLog): Readonly<LoggedDay>[] => [...log.values()];

export const minutesOn = (log: ReadingLog, day: Day): number =>
  Math.floor((log.get(day)?.seconds ?? 0) / 60);

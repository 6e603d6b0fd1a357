import type { Row } from '@rafta/types';
import { pull } from 'es-toolkit';
import { diffLists } from '../lists';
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

  count(session: ReadingSession, sign: 1 | -1, zone: string): void {
    const [first] = daySharesOf(session, zone).map(({ day, seconds }) =>
      this.credit(day, sign * seconds),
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
function recount(base: Counted, { sessions, earned, zone }: Omit<Counted, 'log'>): ReadingLog {
  const [gone, come] = diffLists(base.sessions, sessions);
  if (gone.length + come.length > sessions.length)
    return recount(NOTHING, { sessions, earned, zone });

  const [lost, won] = diffLists(base.earned, earned);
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

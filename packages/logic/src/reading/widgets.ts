import type { Row } from '@rafta/types';
import { sortBy } from 'es-toolkit';
import type { Library } from '../library';
import type { ActivityState, TimerPress } from './widgetSchemas';
import { instantAt, MINUTE_MS, type Day, type Today } from '../dates';
import { goalsOf } from './goals';
import { readingLog } from './log';
import { daySharesOf } from './sessionDays';
import { paused, resumed, timedMs, timesOf, type ReadingTimer } from './timer';

/**
 * Rotates through the quotes in the order of their ids, a shuffle that every device agrees on.
 * A quote saved today joins the rotation tomorrow, so that today's does not change.
 */
export function dailyQuotes(
  library: Library,
  today: Today,
): (day: Day) => Row<'quote'> | undefined {
  const midnight = new Date(instantAt(today.day, '00:00', today.zone)).toISOString();
  const quotes = library.rows('quote');
  const savedToday = new Set(
    quotes.filter(({ createdAt }) => createdAt >= midnight).map(({ id }) => id),
  );
  const all = quotes.map(({ id }) => id).sort();
  const older = all.filter((id) => !savedToday.has(id));
  return (day) => {
    const ids = day <= today.day && older.length > 0 ? older : all;
    return library.row('quote', ids[day % ids.length] ?? '');
  };
}

const lastChangeOf = (timer: ReadingTimer): number =>
  timer.runningSince ?? timer.stretches.at(-1)?.to ?? timer.startedAt;

/** Each press counts from when it was made. Replaying one that the timer has seen changes nothing. */
export function withPresses(
  timer: ReadingTimer | null,
  presses: readonly TimerPress[],
): ReadingTimer | null {
  if (!timer) return null;
  return sortBy(presses, ['receivedAt'])
    .filter(({ receivedAt }) => receivedAt > lastChangeOf(timer))
    .reduce(
      (before, { action, receivedAt }) =>
        (action === 'pause' ? paused : resumed)(before, receivedAt),
      timer,
    );
}

/** Lets the system run the clock without updates from the app. */
export function clockOf(timer: ReadingTimer): Pick<ActivityState, 'countsFrom' | 'pausedAfter'> {
  const changedAt = lastChangeOf(timer);
  const timed = timedMs(timer, changedAt);
  return { countsFrom: changedAt - timed, pausedAfter: timer.runningSince === null ? timed : null };
}

export function goalBarOf(
  library: Library,
  timer: ReadingTimer,
  { day, zone }: Today,
  now: number,
): Omit<ActivityState['goal'], 'label'> {
  const times = timesOf(timer, now);
  const timedToday = daySharesOf(times, zone).find((share) => share.day === day)?.seconds ?? 0;
  const savedToday = readingLog(library, zone).get(day)?.seconds ?? 0;
  return {
    length: Math.max(1, goalsOf(library, zone)(day)) * MINUTE_MS,
    readBefore: (savedToday + timedToday - times.seconds) * 1000,
    until: instantAt(day + 1, '00:00', zone),
  };
}

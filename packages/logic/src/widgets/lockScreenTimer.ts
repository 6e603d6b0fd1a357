import { sortBy } from 'es-toolkit';
import {
  daySharesOf,
  goalsOf,
  instantAt,
  MINUTE_MS,
  paused,
  readingLog,
  resumed,
  timedMs,
  timesOf,
  type ReadingTimer,
  type Today,
} from '../reading';
import type { Library } from '../sync';
import type { ActivityState, TimerPress } from './shapes';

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

/** From these the system ticks the clock with no further word from the app. */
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

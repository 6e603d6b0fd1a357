import type { Library } from '../sync';
import { dateOf, type Day, type Period } from './days';
import { goalsOf } from './goals';
import { minutesOn, readingLog } from './log';
import type { Today } from './zone';

/** The records that a day's minutes, its goal and the streak are worked out from. */
export const STREAK_ENTITIES = ['readingSession', 'earnedDay', 'goal'] as const;

export interface GoalStanding {
  /** Read today. */
  minutes: number;
  dailyMinutes: number;
  met: boolean;
  /** It stands until a whole day has been missed. */
  streakDays: number;
  /** Today or yesterday while there is a streak. */
  lastMetDate: string | null;
}

/** Tells whether a day reached the goal that it had. */
export function metDays(library: Library, zone: string): (day: Day) => boolean {
  const log = readingLog(library, zone);
  const goalOn = goalsOf(library, zone);
  return (day) => minutesOn(log, day) >= goalOn(day);
}

export function goalStanding(library: Library, { day, zone }: Today): GoalStanding {
  const isMet = metDays(library, zone);
  const last = isMet(day) ? day : day - 1;
  let streakDays = 0;
  while (isMet(last - streakDays)) streakDays += 1;
  return {
    minutes: minutesOn(readingLog(library, zone), day),
    dailyMinutes: goalsOf(library, zone)(day),
    met: last === day,
    streakDays,
    lastMetDate: streakDays > 0 ? dateOf(last) : null,
  };
}

const ALWAYS: Period = { first: -Infinity, last: Infinity };

export function bestStreak(library: Library, zone: string, { first, last } = ALWAYS): number {
  const isMet = metDays(library, zone);
  let [best, length, since] = [0, 0, Infinity];
  readingLog(library, zone).forEach(({ day }) => {
    if (day < first || day > last || !isMet(day)) return;
    length = day === since - 1 ? length + 1 : 1;
    since = day;
    best = Math.max(best, length);
  });
  return best;
}

import type { Edit } from '@rafta/types';
import { sortBy } from 'es-toolkit';
import { dateOf, dayOf, todayAt, type Day, type Period, type Today } from '../dates';
import { derivedId } from '../ids';
import type { Library } from '../library';
import { minutesOn, readingLog } from './log';

export const GOAL_MINUTES = { usual: 20, min: 5, max: 480, step: 5 } as const;

/** Gives the goal that was in force on a day, in minutes. It is at least one. */
export function goalsOf(library: Library, zone: string): (day: Day) => number {
  const goals = sortBy(library.rows('goal'), ['updatedAt']).map((goal, index) => {
    const undated = index === 0 ? -Infinity : todayAt(Date.parse(goal.updatedAt), zone).day;
    return {
      from: goal.from ? dayOf(goal.from) : undated,
      index,
      minutes: Math.max(1, goal.dailyMinutes),
    };
  });
  const latestFirst = sortBy(goals, ['from', 'index']).reverse();
  return (day) => latestFirst.find(({ from }) => from <= day)?.minutes ?? GOAL_MINUTES.usual;
}

/** From today on: earlier days keep the goal that they had. */
export function setDailyGoal(dailyMinutes: number, { date }: Pick<Today, 'date'>): Edit[] {
  return [{ entity: 'goal', entityId: derivedId('goal', date), set: { from: date, dailyMinutes } }];
}

/** The records that a day's minutes, its goal and the streak are worked out from. */
export const STREAK_ENTITIES = ['readingSession', 'earnedDay', 'goal'] as const;

export interface GoalProgress {
  /** Read today. */
  minutes: number;
  dailyMinutes: number;
  met: boolean;
  /** A streak ends only once a whole day has been missed. */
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

export function goalProgress(library: Library, { day, zone }: Today): GoalProgress {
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

const ALL_TIME: Period = { first: -Infinity, last: Infinity };

export function bestStreak(library: Library, zone: string, { first, last } = ALL_TIME): number {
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

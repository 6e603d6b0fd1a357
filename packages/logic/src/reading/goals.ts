import type { Edit } from '@rafta/types';
import { sortBy } from 'es-toolkit';
import { derivedId } from '../ids';
import type { Library } from '../sync';
import { dayOf, type Day } from './days';
import { todayAt, type Today } from './zone';

export const GOAL_MINUTES = { usual: 20, min: 5, max: 480, step: 5 } as const;

/** Gives the goal, in minutes, that was in force on a day. A goal of nothing still takes one. */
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

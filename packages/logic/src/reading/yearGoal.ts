import type { Book, Edit, Row } from '@rafta/types';
import { clamp, uniq } from 'es-toolkit';
import { periodOf, type Today } from '../dates';
import { derivedId } from '../ids';
import { trash, type Library } from '../library';
import { totalsIn } from './totals';

export type YearGoal = Pick<Row<'yearGoal'>, 'year' | 'unit' | 'target'>;

export const MAX_YEAR_GOAL = { books: 1000, pages: 500_000 } as const;

const goalsFor = (library: Library, year: number): Row<'yearGoal'>[] =>
  library.rows('yearGoal').filter((goal) => goal.year === year);

export function setYearGoal(library: Library, goal: YearGoal): Edit[] {
  const entityId = goalsFor(library, goal.year)[0]?.id ?? derivedId('yearGoal', String(goal.year));
  return [{ entity: 'yearGoal', entityId, set: goal }];
}

export const removeYearGoal = (library: Library, year: number): Edit[] =>
  goalsFor(library, year).flatMap(({ id }) => trash(library, 'yearGoal', id));

export interface YearProgress extends YearGoal {
  done: number;
  /** How far `done` is past an even pace through the year. Negative when behind. */
  ahead: number;
  /** Each finished book once, in the order finished. */
  books: Book[];
}

/** Null if the year has no goal. */
export function yearProgress(library: Library, year: number, today: Today): YearProgress | null {
  const [goal] = goalsFor(library, year);
  if (!goal) return null;
  const { unit, target } = goal;
  const period = periodOf(String(year));
  const { finishes, pages } = totalsIn(library, period, today.zone);
  const books = uniq(finishes.map(({ book }) => book));
  const done = unit === 'books' ? books.length : pages;
  const days = period.last - period.first + 1;
  const due = Math.floor((target * clamp(today.day - period.first, 0, days)) / days);
  return { year, unit, target, done, ahead: done - due, books };
}

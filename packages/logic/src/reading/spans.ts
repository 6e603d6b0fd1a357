import { range } from 'es-toolkit';
import { monthAfter, periodOf, weekStartOf, type Period } from './days';
import type { Today } from './zone';

export const SPANS = ['week', 'month', 'year'] as const;
export type Span = (typeof SPANS)[number];

/** The week, month or year that lies so many before the present one. */
export function periodBack(span: Span, back: number, { day, date }: Today): Period {
  if (span === 'month') return periodOf(monthAfter(date, -back));
  if (span === 'year') return periodOf(monthAfter(date, -12 * back).slice(0, 4));
  const first = weekStartOf(day) - 7 * back;
  return { first, last: first + 6 };
}

export const daysOf = ({ first, last }: Period): Period[] =>
  range(first, last + 1).map((day) => ({ first: day, last: day }));

export const monthsOf = (year: string): Period[] =>
  range(12).map((month) => periodOf(monthAfter(year, month)));

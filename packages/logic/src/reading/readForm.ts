import { field } from '@rafta/types';
import * as z from 'zod';
import { dayOf, periodOf } from '../dates';
import type { Read, ReadDates } from './history';

export const DATE_PRECISIONS = ['day', 'month', 'year', 'unknown'] as const;

/** The messages of this form's issues. */
export type ReadProblem = 'year' | 'future' | 'order';

/** A date being chosen. Changing its precision keeps the parts that are hidden. */
export interface DateParts {
  precision: (typeof DATE_PRECISIONS)[number];
  year: string;
  month: string;
  date: string;
}

export type ReadValues = Record<keyof ReadDates, DateParts>;

export function datePartsOf(known: string | null, today: string): DateParts {
  const date = known ? `${known}-01-01`.slice(0, 10) : today;
  const precision = DATE_PRECISIONS[3 - (known?.split('-').length ?? 0)] ?? 'unknown';
  return { precision, year: date.slice(0, 4), month: date.slice(5, 7), date };
}

export function joinDateParts({ precision, year, month, date }: DateParts): string | null {
  return { day: date, month: `${year.trim()}-${month}`, year: year.trim(), unknown: null }[
    precision
  ];
}

/** For a read that was given up, the form's second date is when. That one cannot be unknown. */
export const withDates = (read: Read, { startedOn, finishedOn }: ReadDates): Read =>
  read.gaveUpOn
    ? { ...read, startedOn, gaveUpOn: finishedOn ?? read.gaveUpOn }
    : { ...read, startedOn, finishedOn };

export function readFormSchema(today: string): z.ZodType<ReadDates, ReadValues> {
  const isDate = (date: string): boolean =>
    field.partialDate.safeParse(date).success && date >= '1900';
  const known = z
    .custom<DateParts>()
    .transform(joinDateParts)
    .refine((date) => date === null || isDate(date), { message: 'year', abort: true })
    .refine((date) => date === null || date <= today, 'future');
  return z
    .object({ startedOn: known, finishedOn: known })
    .refine(
      ({ startedOn, finishedOn }) =>
        !startedOn || !finishedOn || dayOf(startedOn) <= periodOf(finishedOn).last,
      { path: ['finishedOn'], message: 'order' },
    );
}

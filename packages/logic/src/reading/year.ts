import type { Book, Row } from '@rafta/types';
import { orderBy, uniq } from 'es-toolkit';
import type { Library } from '../library';
import { compareKeys, fold } from '../text';
import { DAY_MS, instantAt, periodOf, type Today } from '../dates';
import { readingLog } from './log';
import { monthsOf, secondsIn, totalsIn, type Totals } from './totals';
import { bestStreak } from './goals';

const MAX_RANKED = 5;

export interface Tally {
  name: string;
  count: number;
}

export interface YearSummary extends Totals {
  year: string;
  /** Each book once, in the order finished. */
  books: Book[];
  secondsByMonth: number[];
  bestStreak: number;
  authors: Tally[];
  feelings: Tally[];
  /** Those saved during the year. */
  quotes: Row<'quote'>[];
}

/** A year's summary opens on its first of December. */
export const isYearOpen = (year: string, { date }: Today): boolean => date >= `${year}-12-01`;

/** The years that have a summary to show, latest first. */
export function summaryYears(library: Library, today: Today): string[] {
  const years = new Set<string>();
  for (const day of readingLog(library, today.zone).keys())
    years.add(String(new Date(day * DAY_MS).getUTCFullYear()));
  for (const { finished, finishedOn } of library.rows('read')) {
    if (finished && finishedOn) years.add(finishedOn.slice(0, 4));
  }
  return [...years]
    .filter((year) => isYearOpen(year, today))
    .sort()
    .reverse();
}

function mostFrequent(names: readonly string[]): Tally[] {
  const tallies = new Map<string, Tally>();
  for (const name of names) {
    const key = fold(name);
    const tally = tallies.get(key) ?? { name, count: 0 };
    tally.count += 1;
    tallies.set(key, tally);
  }
  return orderBy([...tallies.values()], ['count'], ['desc']).slice(0, MAX_RANKED);
}

export function yearSummary(library: Library, year: string, zone: string): YearSummary {
  const period = periodOf(year);
  const totals = totalsIn(library, period, zone);
  const books = uniq(totals.finishes.map(({ book }) => book));
  const reviews = books.flatMap(({ id }) => library.children('review', id));
  const midnight = (day: number): string => new Date(instantAt(day, '00:00', zone)).toISOString();
  const [from, until] = [midnight(period.first), midnight(period.last + 1)];
  const quotes = library
    .rows('quote')
    .filter(({ createdAt }) => createdAt >= from && createdAt < until);
  return {
    ...totals,
    year,
    books,
    secondsByMonth: monthsOf(year).map((month) => secondsIn(readingLog(library, zone), month)),
    bestStreak: bestStreak(library, zone, period),
    authors: mostFrequent(books.flatMap(({ authors }) => authors)),
    feelings: mostFrequent(reviews.map(({ feeling }) => feeling.trim()).filter(Boolean)),
    quotes: quotes.sort((a, b) => compareKeys(a.createdAt, b.createdAt)),
  };
}

import type { Book } from '@rafta/types';
import { countBy, groupBy, mapValues, range, round, sumBy } from 'es-toolkit';
import { arrivalOf, countValues, type Facet } from '../books';
import type { Library } from '../library';
import { compareKeys, fold } from '../text';
import { isOwned } from './names';
import { spendingOn, sumPrices, type CurrencyTotal } from './spending';

export interface Share {
  /** As the filter of the same name takes it. */
  value: string;
  count: number;
}

export interface Breakdown {
  /** The largest first. */
  shares: Share[];
  /** How many books have no value. */
  unknown: number;
}

/** Amounts over periods that follow one another without a gap. */
export interface Timeline {
  /** A period is a year, a decade's first year, or a month such as "2027-01". */
  points: { period: string; amount: number }[];
  /** The sum of all before the first period. */
  earlier: number;
}

export interface CurrencySpending extends CurrencyTotal, Timeline {
  /** Paid for books with no date of acquisition. */
  undated: number;
}

/** Figures of the books that the reader owns. */
export interface Overview {
  books: number;
  notOwned: number;
  authors: number;
  pages: number;
  /** Its `unknown` are the unread reference books. */
  status: Breakdown;
  language: Breakdown;
  publisher: Breakdown;
  /** Its shares run from the latest. A year in a decade still to come counts as unknown. */
  decade: Breakdown & Timeline;
  /** How many books arrived. The `undated` count from when they were added. */
  growth: Timeline & { undated: number };
  spending: { currencies: CurrencySpending[]; unpriced: number };
}

/** Numbers the periods of one length, and says how many of them a chart shows. */
interface Scale {
  indexOf: (date: string) => number;
  periodAt: (index: number) => string;
  min: number;
  max: number;
}

const YEARS = { indexOf: (date: string): number => Number(date.slice(0, 4)), periodAt: String };
const GROWTH_YEARS: Scale = { ...YEARS, min: 4, max: 30 };
const SPENDING_YEARS: Scale = { ...YEARS, min: 4, max: 5 };
const MONTHS: Scale = {
  indexOf: (date) => YEARS.indexOf(date) * 12 + Number(date.slice(5, 7)) - 1,
  periodAt: (index) => `${Math.floor(index / 12)}-${String((index % 12) + 1).padStart(2, '0')}`,
  min: 6,
  max: 18,
};
const DECADES: Scale = {
  indexOf: (year) => Math.floor(Number(year) / 10),
  periodAt: (index) => String(index * 10),
  min: 5,
  max: 7,
};

/** Ends with the period of `end`, which also takes any amount that is dated later. */
function timelineOf(amounts: Record<string, number>, end: string, scale: Scale): Timeline {
  const last = scale.indexOf(end);
  const dated = Object.entries(amounts).map(([date, amount]) => ({
    index: Math.min(last, scale.indexOf(date)),
    amount,
  }));
  const oldest = dated.reduce((min, { index }) => Math.min(min, index), last - scale.min + 1);
  const first = Math.max(oldest, last - scale.max + 1);
  const byIndex = groupBy(dated, ({ index }) => Math.max(index, first - 1));
  const amountAt = (index: number): number =>
    round(
      sumBy(byIndex[index] ?? [], ({ amount }) => amount),
      2,
    );
  return {
    points: range(first, last + 1).map((index) => ({
      period: scale.periodAt(index),
      amount: amountAt(index),
    })),
    earlier: amountAt(first - 1),
  };
}

function breakdownOf(library: Library, books: readonly Book[], facet: Facet): Breakdown {
  const shares = Array.from(countValues(library, books, facet), ([value, count]) => ({
    value,
    count,
  })).sort((a, b) => b.count - a.count || compareKeys(a.value, b.value));
  return { shares, unknown: books.length - sumBy(shares, ({ count }) => count) };
}

function decadesOf(library: Library, books: readonly Book[], today: string): Overview['decade'] {
  // Books are often dated a year ahead.
  const nextYear = YEARS.indexOf(today) + 1;
  const shares = breakdownOf(library, books, 'decade')
    .shares.filter(({ value }) => Number(value) <= nextYear)
    .sort((a, b) => Number(b.value) - Number(a.value));
  const counts = Object.fromEntries(shares.map(({ value, count }) => [value, count]));
  return {
    shares,
    unknown: books.length - sumBy(shares, ({ count }) => count),
    ...timelineOf(counts, shares[0]?.value ?? today.slice(0, 4), DECADES),
  };
}

/** By month for a young collection, unless a date is known only to the year. */
function growthOf(books: readonly Book[], today: string): Overview['growth'] {
  const arrivals = countBy(books, (book) => arrivalOf(book).slice(0, 7));
  const isYoung = Object.keys(arrivals).every(
    (date) => date.length > 4 && MONTHS.indexOf(today) - MONTHS.indexOf(date) < MONTHS.max,
  );
  return {
    ...timelineOf(arrivals, today, isYoung ? MONTHS : GROWTH_YEARS),
    undated: books.filter(({ acquiredOn }) => !acquiredOn).length,
  };
}

function byYear(total: CurrencyTotal, today: string): CurrencySpending {
  const years = groupBy(total.books, ({ acquiredOn }) => acquiredOn?.slice(0, 4) ?? 'undated');
  const { undated = 0, ...paid } = mapValues(years, sumPrices);
  const latest = Object.keys(paid).sort().pop() ?? today;
  return {
    ...total,
    ...timelineOf(paid, latest < today ? latest : today, SPENDING_YEARS),
    undated,
  };
}

/** Works a chart a step. `today` is a calendar date. */
export function* overviewOf(
  library: Library,
  all: readonly Book[],
  today: string,
): Generator<void, Overview> {
  const books = all.filter(isOwned);
  const pages = sumBy(books, ({ pageCount }) => pageCount ?? 0);
  yield;
  const authors = new Set(Array.from(countValues(library, books, 'author').keys(), fold)).size;
  yield;
  const status = breakdownOf(library, books, 'status');
  yield;
  const language = breakdownOf(library, books, 'language');
  yield;
  const publisher = breakdownOf(library, books, 'publisher');
  yield;
  const decade = decadesOf(library, books, today);
  yield;
  const growth = growthOf(books, today);
  yield;
  const { totals, unpriced } = spendingOn(books);
  yield;
  return {
    books: books.length,
    notOwned: all.length - books.length,
    authors,
    pages,
    status,
    language,
    publisher,
    decade,
    growth,
    spending: { currencies: totals.map((total) => byYear(total, today)), unpriced },
  };
}

import type { Book } from '@rafta/types';
import { groupBy } from 'es-toolkit';
import { DEFAULT_CURRENCY, type Money } from '../money';
import { compareKeys } from '../text';

export interface CurrencyTotal extends Money {
  books: Book[];
}

/** What some books cost. Currencies are never converted or added together. */
export interface Spending {
  books: number;
  unpriced: number;
  /** The currency of the most books comes first. */
  totals: CurrencyTotal[];
}

/** For books of one currency. Whole cents are added, as fractions would drift. */
export const sumPrices = (books: readonly Book[]): number =>
  books.reduce((cents, { price }) => cents + Math.round((price ?? 0) * 100), 0) / 100;

export function spendingOn(books: readonly Book[]): Spending {
  const priced = books.filter(({ price }) => price !== null);
  const totals = Object.entries(groupBy(priced, ({ currency }) => currency ?? DEFAULT_CURRENCY))
    .map(([currency, paid]) => ({ currency, price: sumPrices(paid), books: paid }))
    .sort((a, b) => b.books.length - a.books.length || compareKeys(a.currency, b.currency));
  return { books: books.length, unpriced: books.length - priced.length, totals };
}

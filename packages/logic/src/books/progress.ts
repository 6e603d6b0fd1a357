import { field, type Book, type Fields } from '@rafta/types';
import { typedNumber } from './typedValues';

/** Whole percent read, or null without a page count. Only the last page gives 100. */
export function percentRead(book: Pick<Book, 'currentPage' | 'pageCount'>): number | null {
  if (book.pageCount === null) return null;
  return Math.min(100, Math.floor((book.currentPage * 100) / book.pageCount));
}

export const isPastLastPage = (book: Pick<Book, 'pageCount'>, page: number): boolean =>
  book.pageCount !== null && page > book.pageCount;

/**
 * A new page count moves a finished book to the last page. Any other keeps the page that was
 * entered, which returns if a count below it is corrected.
 */
export function withinPageCount(
  book: Pick<Book, 'status'>,
  set: Partial<Fields<'book'>>,
): Partial<Fields<'book'>> {
  const { pageCount } = set;
  return pageCount && book.status === 'finished' ? { ...set, currentPage: pageCount } : set;
}

/** A page number as it was typed, or null for anything else. */
export const typedPage = (text: string): number | null =>
  field.page.safeParse(typedNumber(text)).data ?? null;

export type PageUnit = 'page' | 'percent';

/**
 * A page typed as its number or as a percentage, or null for anything else. A percent sign, before
 * or after, makes it a percentage in either unit.
 */
export function typedPosition(
  text: string,
  { pageCount }: Pick<Book, 'pageCount'>,
  unit: PageUnit = 'page',
): number | null {
  if (unit === 'page' && !text.includes('%')) return typedPage(text);
  const digits = text.replace(/^\s*%|%\s*$/, '').trim();
  const percent = /^\d+([.,]\d+)?$/.test(digits) ? Number(digits.replace(',', '.')) : Infinity;
  if (pageCount === null || percent > 100) return null;
  // Rounded up, so that `percentRead` shows what was typed.
  const page = Math.ceil((percent * pageCount) / 100);
  return percent < 100 ? Math.min(page, pageCount - 1) : page;
}

import { field, type Book, type Edit, type Fields } from '@rafta/types';
import type { Library } from '../library';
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

/** A page past the end raises the page count, to `correctedCount` where the reader gave one. */
export function turnToPage(
  library: Library,
  bookId: string,
  page: number,
  correctedCount: number | null = null,
): Edit[] {
  const book = library.row('book', bookId);
  if (!book || book.currentPage === page) return [];
  const set: Partial<Fields<'book'>> = { currentPage: page };
  if (isPastLastPage(book, page)) set.pageCount = Math.max(page, correctedCount ?? 0);
  return [{ entity: 'book', entityId: bookId, set }];
}

import type { Book, Edit } from '@rafta/types';
import type { Library } from '../sync';

/** Whole percent read, or null without a page count. Only the last page gives 100. */
export function percentRead(book: Pick<Book, 'currentPage' | 'pageCount'>): number | null {
  if (book.pageCount === null) return null;
  return Math.min(100, Math.floor((book.currentPage * 100) / book.pageCount));
}

export const isPastLastPage = (book: Pick<Book, 'pageCount'>, page: number): boolean =>
  book.pageCount !== null && page > book.pageCount;

/** A page past the end corrects the page count, so ask the reader first. */
export function turnToPage(library: Library, bookId: string, page: number): Edit[] {
  const book = library.row('book', bookId);
  if (!book || book.currentPage === page) return [];
  const set = { currentPage: page, ...(isPastLastPage(book, page) && { pageCount: page }) };
  return [{ entity: 'book', entityId: bookId, set }];
}

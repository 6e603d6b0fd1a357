import type { Book, BookStatus, Edit } from '@rafta/types';
import type { Library } from '../sync';

function pageAfter(book: Book, status: BookStatus): number {
  if (status === 'finished') return book.pageCount ?? book.currentPage;
  const startsOver = book.status === 'finished' && status !== 'paused';
  return startsOver ? 0 : book.currentPage;
}

/** Finishing a book turns to its last page, and taking up a finished one starts it over. */
export function changeStatus(
  library: Library,
  bookId: string,
  status: BookStatus,
  _today: string,
): Edit[] {
  const book = library.row('book', bookId);
  if (!book || book.status === status) return [];
  const currentPage = pageAfter(book, status);
  const set = { status, ...(currentPage !== book.currentPage && { currentPage }) };
  return [{ entity: 'book', entityId: bookId, set }];
}

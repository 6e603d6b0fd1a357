import { RECORD_KINDS, type Edit } from '@rafta/types';
import type { Product } from '@rafta/types/endpoints/wishes';
import { fillGaps } from '../books';
import type { Library } from '../library';
import type { NewBook } from '../shelving';
import type { Wish } from './wishes';

/** Where no ISBN tells which edition was bought, the link stays in the copy's note. */
export function bookFromWish(wish: Wish, untitled: string): NewBook {
  const { title, isbn, authors, series, coverUrl, url } = wish;
  const copyNote = isbn ? null : RECORD_KINDS.book.schema.shape.copyNote.safeParse(url).data;
  return {
    title: title || untitled,
    isbn,
    authors,
    series,
    coverUrl,
    ...(copyNote && { copyNote }),
  };
}

/** Fills a book that was bought before its page was read. Only its `provisionalTitle` is replaced. */
export function fillBoughtBook(
  library: Library,
  bookId: string,
  page: Product,
  provisionalTitle?: string,
): Edit[] {
  const book = library.row('book', bookId);
  if (!book) return [];
  const gaps = book.title === provisionalTitle ? { ...book, title: '' } : book;
  const set = fillGaps(gaps, page, ['title', 'authors', 'isbn', 'coverUrl']);
  return Object.keys(set).length > 0
    ? [{ entity: 'book', entityId: bookId, set, housekeeping: true }]
    : [];
}

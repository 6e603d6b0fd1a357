import type { Edit } from '@rafta/types';
import type { Library } from '../sync';

export const BOOK_BELONGINGS = [
  'quote',
  'note',
  'review',
  'readingSession',
  'bookmark',
  'loan',
] as const;

interface Belonging {
  entity: (typeof BOOK_BELONGINGS)[number];
  count: number;
}

/** What would be deleted with a book, for the question that comes first. */
export function belongingsOf(library: Library, bookId: string): Belonging[] {
  return BOOK_BELONGINGS.map((entity) => ({ entity, count: library.count(entity, bookId) })).filter(
    ({ count }) => count > 0,
  );
}

export function deleteBook(library: Library, bookId: string): Edit[] {
  return library.row('book', bookId) ? [{ entity: 'book', entityId: bookId, delete: true }] : [];
}

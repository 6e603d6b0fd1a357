import type { Edit } from '@rafta/types';
import { keepEarnedDays } from './sessionDays';
import type { Library } from '../library';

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

/** Counts the records that would be deleted with a book, for the confirmation. */
export function belongingsOf(library: Library, bookId: string): Belonging[] {
  return BOOK_BELONGINGS.map((entity) => ({ entity, count: library.count(entity, bookId) })).filter(
    ({ count }) => count > 0,
  );
}

/** Keeps the streak days that its sessions earned. `zone` is for sessions with no UTC offset. */
export function deleteBook(
  library: Library,
  bookId: string,
  zone = new Intl.DateTimeFormat().resolvedOptions().timeZone,
): Edit[] {
  if (!library.row('book', bookId)) return [];
  const sessions = library.children('readingSession', bookId);
  return [
    ...sessions.flatMap((session) => keepEarnedDays(session, zone)),
    { entity: 'book', entityId: bookId, delete: true },
  ];
}

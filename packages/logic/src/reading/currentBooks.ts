import type { Book } from '@rafta/types';
import type { Library } from '../sync';
import { compareKeys } from '../text';

function lastTakenUp(library: Library, bookId: string): string {
  let at = '';
  for (const { endedAt } of library.children('readingSession', bookId)) {
    if (endedAt > at) at = endedAt;
  }
  for (const { createdAt } of library.children('read', bookId)) {
    if (createdAt > at) at = createdAt;
  }
  return at;
}

/** The books being read, with the one last taken up first. */
export function currentBooks(library: Library): Book[] {
  return library
    .rows('book')
    .filter(({ status }) => status === 'reading')
    .map((book) => ({ book, at: lastTakenUp(library, book.id) }))
    .sort((a, b) => compareKeys(b.at, a.at) || compareKeys(a.book.addedAt, b.book.addedAt))
    .map(({ book }) => book);
}

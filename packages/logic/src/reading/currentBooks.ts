import type { Book } from '@rafta/types';
import { difference } from 'es-toolkit';
import type { Library } from '../sync';
import { compareKeys } from '../text';
import { differing } from './differing';

let last: { books: readonly Book[]; beingRead: Book[] } = { books: [], beingRead: [] };

/** Looks only at the books that changed since the last call, as every edit redraws the widgets. */
function beingRead(books: readonly Book[]): Book[] {
  const [gone, come] = differing(last.books, books);
  const begun = come.filter(({ status }) => status === 'reading');
  last = { books, beingRead: difference(last.beingRead, gone).concat(begun) };
  return last.beingRead;
}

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
  return beingRead(library.rows('book'))
    .map((book) => ({ book, at: lastTakenUp(library, book.id) }))
    .sort((a, b) => compareKeys(b.at, a.at) || compareKeys(a.book.addedAt, b.book.addedAt))
    .map(({ book }) => book);
}

import type { Book } from '@rafta/types';
import type { NamedBook } from '@rafta/types/endpoints/librarian';
import type { Library } from '../library';
import { booksToPickFrom } from '../reading';
import { compareKeys } from '../text';

export const canSummarize = (book: Book): boolean => book.currentPage > 0;

/** The books read or being read: the latest finished first, and undated ones last. */
export function booksRead(library: Library): Book[] {
  const finishedOn = new Map<string, string>();
  for (const read of library.rows('read')) {
    const date = read.finishedOn ?? '';
    if (read.finished && date >= (finishedOn.get(read.bookId) ?? '')) {
      finishedOn.set(read.bookId, date);
    }
  }
  return library
    .rows('book')
    .filter(({ id, status }) => status === 'finished' || status === 'reading' || finishedOn.has(id))
    .map((book) => ({ book, date: finishedOn.get(book.id) ?? '' }))
    .sort((a, b) => compareKeys(b.date, a.date))
    .map(({ book }) => book);
}

/** The books that Recommend may choose among: those closest to the reads first, then the newest. */
export function unreadAtHome(library: Library, reads: readonly Book[]): Book[] {
  const traitsOf = ({ authors, topics }: Book): string[] => [...authors, ...topics];
  const familiar = new Set(reads.flatMap(traitsOf));
  return booksToPickFrom(library)
    .map((book) => ({ book, shared: traitsOf(book).filter((trait) => familiar.has(trait)).length }))
    .sort((a, b) => b.shared - a.shared || compareKeys(b.book.addedAt, a.book.addedAt))
    .map(({ book }) => book);
}

/** The only details of a read book that are sent to the librarian. */
export function ratedBook(library: Library, book: Book): NamedBook & { stars?: number } {
  const stars = library.children('review', book.id)[0]?.stars ?? undefined;
  return { title: book.title, authors: book.authors, stars };
}

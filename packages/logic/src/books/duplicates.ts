import type { Book } from '@rafta/types';
import { normalIsbn } from '../isbn';
import type { Library } from '../library';

/** The copies that the reader owns of one edition. A title alone never makes a duplicate. */
export function copiesOf(library: Library, isbn: string): Book[] {
  const wanted = normalIsbn(isbn);
  if (wanted === null) return [];
  // Every 13-digit form of a number shares these digits, so most books need no parsing.
  const core = wanted.slice(3, 12);
  const mayMatch = (owned: string): boolean =>
    owned.length !== 13 || owned.includes(core) || Number.isNaN(Number(owned));
  return library
    .rows('book')
    .filter(
      (book) => book.isbn !== null && mayMatch(book.isbn) && normalIsbn(book.isbn) === wanted,
    );
}

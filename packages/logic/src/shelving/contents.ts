import type { Book, Shelf } from '@rafta/types';
import type { Library } from '../sync';
import type { Furniture } from './furniture';
import { orderedBookcases, orderedBooks, orderedShelves } from './ordered';

/** Every shelf of a room, bookcase by bookcase. */
export const shelvesInRoom = (library: Library, roomId: string): Shelf[] =>
  orderedBookcases(library, roomId).flatMap((bookcase) => orderedShelves(library, bookcase.id));

/** How many books a room, bookcase or shelf holds, and so how many its deletion would unplace. */
export function countBooksIn(library: Library, entity: Furniture, id: string): number {
  if (entity === 'shelf') return library.count('book', id);
  const shelves = entity === 'room' ? shelvesInRoom(library, id) : library.children('shelf', id);
  return shelves.reduce((sum, shelf) => sum + library.count('book', shelf.id), 0);
}

/** The books that one meets first in a room. */
export function firstBooksIn(library: Library, roomId: string, count: number): Book[] {
  const books: Book[] = [];
  for (const shelf of shelvesInRoom(library, roomId)) {
    if (books.length === count) break;
    books.push(...orderedBooks(library, shelf.id).slice(0, count - books.length));
  }
  return books;
}

import { LIMITS, type Book, type Plan } from '@rafta/types';

export type Added = Pick<Book, 'id' | 'addedAt'>;

export const cameFirst = (a: Added, b: Added): boolean =>
  a.addedAt === b.addedAt ? a.id < b.id : a.addedAt < b.addedAt;

/** The ids of the books added first, in order. By default, the ones that a free reader keeps. */
export function earliestBooks(books: readonly Added[], count: number = LIMITS.freeBooks): string[] {
  const earliest: Added[] = [];
  for (const book of books) {
    const place = earliest.findLastIndex((other) => cameFirst(other, book)) + 1;
    if (place >= count) continue;
    earliest.splice(place, 0, book);
    if (earliest.length > count) earliest.pop();
  }
  return earliest.map(({ id }) => id);
}

/** How many more books a reader may add. */
export const roomForBooks = (plan: Plan, bookCount: number): number =>
  Math.max(0, (plan === 'free' ? LIMITS.freeBooks : LIMITS.booksPerReader) - bookCount);

/**
 * Whether a free reader may take a book out of the trash. One added with Pro always comes back. One
 * added since does while there is room for five and the five that replaced them, so that deleting,
 * adding and restoring cannot build a larger library. Either way only the first five are open.
 */
export const mayRestoreBook = ({ addedAt }: Added, bookCount: number, lapsedAt: number): boolean =>
  Date.parse(addedAt) < lapsedAt || bookCount < 2 * LIMITS.freeBooks;

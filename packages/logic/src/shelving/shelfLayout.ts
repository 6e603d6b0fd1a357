import type { Book } from '@rafta/types';
import { thicknessOf, USUAL_THICKNESS } from './spine';

const SPINE_GAP = 1;

/** The length of shelf that a book takes. */
export const widthOf = (book: Book): number => thicknessOf(book) + SPINE_GAP;

interface Slot {
  book: Book;
  index: number;
  /** From the left edge of the shelf's first book. */
  left: number;
}

interface ShelfView {
  from: number;
  to: number;
  /** The book being dragged. It takes no room, wherever it came from. */
  lifted?: Book | undefined;
  /** How many standing books are left of the gap that opens for the lifted one. */
  gapIndex?: number | undefined;
}

interface ShelfLayout {
  /** The books in view, and the lifted one unless it is to the right of them. */
  slots: Slot[];
  gapLeft: number | undefined;
  /** Exact once the last book is in view, and an estimate before. */
  length: number;
}

/** Lays out one stretch of a shelf. Books to the right of it cost nothing. */
export function layOutShelf(books: readonly Book[], view: ShelfView): ShelfLayout {
  const { from, to, lifted, gapIndex } = view;
  const slots: Slot[] = [];
  let gapLeft: number | undefined;
  let left = 0;
  let standing = 0;
  let index = 0;
  for (; left <= to; index += 1) {
    if (lifted && standing === gapIndex && gapLeft === undefined) {
      gapLeft = left;
      left += widthOf(lifted);
    }
    const book = books[index];
    if (!book) break;
    const width = widthOf(book);
    const inHand = book.id === lifted?.id;
    if (inHand || left + width > from) slots.push({ book, index, left });
    if (inHand) continue;
    left += width;
    standing += 1;
  }
  return { slots, gapLeft, length: left + (books.length - index) * (USUAL_THICKNESS + SPINE_GAP) };
}

/** The book under a finger at `x`. */
export const slotAt = (books: readonly Book[], x: number): Slot | undefined =>
  layOutShelf(books, { from: x, to: x }).slots[0];

/** The length of shelf that the first `count` books take. */
export const lengthOfFirst = (books: readonly Book[], count: number): number =>
  books.slice(0, count).reduce((sum, book) => sum + widthOf(book), 0);

/** The gap nearest to a lifted book whose left edge is at `x`. */
export function gapNearest(
  books: readonly Book[],
  liftedId: string,
  x: number,
): Omit<Slot, 'book'> {
  let index = 0;
  let left = 0;
  for (const book of books) {
    if (book.id === liftedId) continue;
    const width = widthOf(book);
    if (x < left + width / 2) break;
    left += width;
    index += 1;
  }
  return { index, left };
}

/** Wraps books, in order, onto as many shelves of this width as they need. */
export function fillShelves<Item extends Pick<Book, 'pageCount'>>(
  books: readonly Item[],
  width: number,
): Item[][] {
  const shelves: Item[][] = [];
  let room = 0;
  for (const book of books) {
    if (thicknessOf(book) > room) {
      shelves.push([]);
      room = width;
    }
    shelves.at(-1)?.push(book);
    room -= thicknessOf(book);
  }
  return shelves;
}

import type { Book } from '@rafta/types';
import { minBy, partition, sumBy } from 'es-toolkit';
import { hashOf } from '../text';
import { CARTON } from './carton';
import type { PlaceKind } from './location';
import { layOutShelf, lengthOfFirst, widthOf } from './shelfLayout';
import { MAX_THICKNESS, SPINE_HEIGHT, spineOf, type SpineLook } from './spine';

// Lengths are dp at the bookcase screen's scale, and y runs up from the floor or the board.

/** The rectangle that a spine takes, by its lower left corner. */
export interface SpineBox {
  book: Book;
  look: SpineLook;
  x: number;
  y: number;
  width: number;
  height: number;
  lying: boolean;
}

/** Seen from the front, a back row stands on a step this high, so that its heads show. */
export const BACK_ROW_STEP = 46;
/** Seen from the front, a taller pile goes on in a stack beside the first. */
const MAX_STACK_HEIGHT = 480;
const MAX_STACK_SHIFT = 7;
export const STACK_WIDTH = SPINE_HEIGHT.max + 2 * MAX_STACK_SHIFT;
const PACKED_ROW_HEIGHT = SPINE_HEIGHT.max + 6;
const MIN_PACKED_ROWS = 2;

function upright(book: Book, x: number, y: number): SpineBox {
  const look = spineOf(book);
  return { book, look, x, y, width: look.thickness, height: look.height, lying: false };
}

export type Rectangle = [x: number, y: number, width: number, height: number];

/** Where a part of an upright spine is in its box. A lying book has its head to the left. */
export function turnWithSpine({ lying, look }: SpineBox, part: Rectangle): Rectangle {
  const [x, y, width, height] = part;
  return lying ? [look.height - y - height, x, height, width] : part;
}

/** Lays books flat from the floor up, each a little off centre. */
function stackBooks(books: readonly Book[], maxHeight = MAX_STACK_HEIGHT): SpineBox[] {
  let left = 0;
  let y = 0;
  return books.map((book) => {
    const look = spineOf(book);
    if (y + look.thickness > maxHeight) [left, y] = [left + STACK_WIDTH, 0];
    const shift = ((hashOf(book.title) >>> 4) % (2 * MAX_STACK_SHIFT + 1)) - MAX_STACK_SHIFT;
    const x = left + (STACK_WIDTH - look.height) / 2 + shift;
    const box = { book, look, x, y, width: look.height, height: look.thickness, lying: true };
    y += widthOf(book);
    return box;
  });
}

/** A pile has no gaps. Its lent books go last, where leaving them out leaves none floating. */
export const settle = (
  kind: PlaceKind,
  books: readonly Book[],
  lentIds: ReadonlySet<string>,
): readonly Book[] =>
  kind === 'pile' ? partition(books, ({ id }) => !lentIds.has(id)).flat() : books;

/** The spines of a row that show from the front, between `from` and `to` along it. */
export function frontView(
  kind: PlaceKind,
  books: readonly Book[],
  from = 0,
  to = Infinity,
): SpineBox[] {
  const inRange = ({ x, width }: SpineBox): boolean => x + width > from && x <= to;
  if (kind === 'pile') return stackBooks(books).filter(inRange);
  if (kind === 'box') {
    const { x, y, length } = CARTON.books;
    return layOutShelf(books, { from: 0, to: length })
      .slots.map(({ book, left }) => upright(book, x + left, y))
      .filter((box) => box.x + box.width <= x + length && inRange(box));
  }
  const y = kind === 'backRow' ? BACK_ROW_STEP : 0;
  return layOutShelf(books, { from, to }).slots.map(({ book, left }) => upright(book, left, y));
}

/** How much space `frontView` takes. */
export function frontExtent(
  kind: PlaceKind,
  books: readonly Book[],
): { width: number; height: number } {
  if (kind === 'box') return { width: CARTON.width, height: CARTON.height };
  if (kind === 'pile') {
    const boxes = stackBooks(books);
    const stacks = Math.floor((boxes.at(-1)?.x ?? 0) / STACK_WIDTH) + 1;
    const height = boxes.reduce((top, box) => Math.max(top, box.y + box.height), MAX_THICKNESS);
    return { width: stacks * STACK_WIDTH, height };
  }
  const step = kind === 'backRow' ? BACK_ROW_STEP : 0;
  return { width: lengthOfFirst(books, books.length), height: SPINE_HEIGHT.max + step };
}

/** The space in which every book of a pile or a box shows. A box is seen from above. */
export interface OpenArea {
  kind: 'pile' | 'box';
  width: number;
  height: number;
}

function packInRows(books: readonly Book[], width: number, top: number): SpineBox[] {
  let x = 0;
  let y = top - PACKED_ROW_HEIGHT;
  return books.map((book) => {
    if (x > 0 && x + widthOf(book) > width) [x, y] = [0, y - PACKED_ROW_HEIGHT];
    const box = upright(book, x, y);
    x += widthOf(book);
    return box;
  });
}

/** The height that these books need, with space for one more. */
export function openHeight(kind: OpenArea['kind'], books: readonly Book[], width: number): number {
  if (kind === 'pile') return sumBy(books, widthOf) + MAX_THICKNESS;
  const last = packInRows(books, width, 0).at(-1);
  const spare = last && last.x + last.width + MAX_THICKNESS >= width ? PACKED_ROW_HEIGHT : 0;
  return Math.max(MIN_PACKED_ROWS * PACKED_ROW_HEIGHT, spare - (last?.y ?? 0));
}

/** One stack in the middle of the area, or rows from its top. */
export function openView({ kind, width, height }: OpenArea, books: readonly Book[]): SpineBox[] {
  if (kind === 'box') return packInRows(books, width, height);
  const left = (width - STACK_WIDTH) / 2;
  return stackBooks(books, Infinity).map((box) => ({ ...box, x: left + box.x }));
}

/** 0 for a point inside the spine. */
export const distanceTo = (box: Omit<SpineBox, 'book' | 'look'>, x: number, y: number): number =>
  Math.hypot(
    Math.max(0, box.x - x, x - box.x - box.width),
    Math.max(0, box.y - y, y - box.y - box.height),
  );

export const nearestSpine = (
  boxes: readonly SpineBox[],
  x: number,
  y: number,
): SpineBox | undefined => minBy(boxes, (box) => distanceTo(box, x, y));

/** How many of an open view's books come before one that is let go at a point. */
export function openIndexAt(boxes: readonly SpineBox[], x: number, y: number): number {
  const comesBefore = (box: SpineBox): boolean =>
    box.lying
      ? box.y + box.height / 2 < y
      : box.y > y || (box.y + PACKED_ROW_HEIGHT > y && box.x + box.width / 2 < x);
  return boxes.filter(comesBefore).length;
}

/** The books as they would be with this one at `index`, or taken out if there is none. */
export function withBookAt(books: readonly Book[], book: Book, index: number | undefined): Book[] {
  const list = books.filter(({ id }) => id !== book.id);
  if (index !== undefined) list.splice(index, 0, book);
  return list;
}

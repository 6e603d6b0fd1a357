import {
  distanceTo,
  gapNearest,
  openIndexAt,
  openView,
  orderedBooks,
  slotAt,
  withBookAt,
  type BoardRow,
  type OpenArea,
  type SpineBox,
} from '@rafta/logic/shelving';
import type { Book } from '@rafta/types';
import type { SharedValue } from 'react-native-reanimated';
import { currentLibrary } from '@/state/records';
import { slotHeightAt, type Point } from './boardGeometry';

// Points here are measured from the left of a row's first book, and from the row's top.

export interface DropRow {
  row: BoardRow;
  shelfId: string | null;
  scrollX: SharedValue<number>;
  scale: number;
  /** Set for a pile or a box, whose books are not in one line. */
  area?: OpenArea;
}

/** A place between books. */
export interface Gap extends DropRow {
  index: number;
  /** The top left corner of a slot that stands there. */
  corner: Point;
}

export interface Lift {
  book: Book;
  /** All the books that move, the held one among them. */
  ids: readonly string[];
  origin: Gap;
  /** Where the finger holds it, from the top left of its slot. */
  grip: Point;
}

export const isLying = ({ origin }: Lift): boolean => origin.area?.kind === 'pile';

const inLine = (row: DropRow, { index, left }: { index: number; left: number }): Gap => ({
  ...row,
  index,
  corner: { x: left * row.scale, y: 0 },
});

const inArea = (row: DropRow, area: OpenArea, index: number, { x, y }: SpineBox): Gap => ({
  ...row,
  index,
  corner: { x: x * row.scale, y: (area.height - y) * row.scale - slotHeightAt(row.scale) },
});

/** The book under a finger, and the gap that it would leave. */
export function bookUnder(
  row: DropRow,
  { x, y }: Point,
): Pick<Lift, 'book' | 'origin'> | undefined {
  const { area, scale, shelfId } = row;
  const books = orderedBooks(currentLibrary(), shelfId);
  if (!area) {
    const slot = slotAt(books, x / scale);
    return slot && { book: slot.book, origin: inLine(row, slot) };
  }
  const boxes = openView(area, books);
  const index = boxes.findIndex((box) => distanceTo(box, x / scale, area.height - y / scale) < 1);
  const box = boxes[index];
  return box && { book: box.book, origin: inArea(row, area, index, box) };
}

/** Where a held book would land in a row. */
export function gapUnder(row: DropRow, finger: Point, lift: Lift): Gap | null {
  const { area, scale, shelfId } = row;
  if (row.row === 'tray') {
    return lift.origin.row === 'tray' ? lift.origin : inLine(row, { index: 0, left: 0 });
  }
  const books = orderedBooks(currentLibrary(), shelfId);
  const left = (finger.x - lift.grip.x) / scale;
  if (!area) return inLine(row, gapNearest(books, lift.book.id, left));

  const y = isLying(lift) ? finger.y - lift.grip.y + slotHeightAt(scale) : finger.y;
  const others = openView(area, withBookAt(books, lift.book, undefined));
  const index = openIndexAt(others, left, area.height - y / scale);
  const box = openView(area, withBookAt(books, lift.book, index))[index];
  return box ? inArea(row, area, index, box) : null;
}

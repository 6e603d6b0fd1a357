import type { Book, Edit } from '@rafta/types';
import { newId } from '../ids';
import type { Library } from '../library';
import {
  createPileOrBox,
  lentBookIds,
  ORDER_STEP,
  orderedBookcases,
  orderedBooks,
  type ShelfLocation,
} from '../shelving';

export const BOOKS_PER_BOX = { min: 5, usual: 30, max: 200, step: 5 } as const;

/** What goes into one box, in order. */
export type BoxLoad = { book: Book; from: ShelfLocation }[];

/** A lent book takes no room, but its place travels with its neighbours. */
export function divideIntoBoxes(
  library: Library,
  rows: readonly ShelfLocation[],
  booksPerBox: number,
): BoxLoad[] {
  const lentIds = lentBookIds(library);
  const loads: BoxLoad[] = [];
  let packed = 0;
  for (const from of rows) {
    for (const book of orderedBooks(library, from.shelf.id)) {
      if (!lentIds.has(book.id)) packed++;
      (loads[Math.max(0, Math.ceil(packed / booksPerBox) - 1)] ??= []).push({ book, from });
    }
  }
  return loads;
}

/** One more than the highest that ends a box's name, so that no two labels read the same. */
export function nextBoxNumber(library: Library): number {
  const boxes = library.rows('bookcase').filter(({ kind }) => kind === 'box');
  return Math.max(0, ...boxes.map(({ name }) => Number(/\b\d{1,3}$/.exec(name)?.[0] ?? 0))) + 1;
}

/** Each book notes where it stood. `shelfIds` has the box of each load. */
function fillBoxes(library: Library, loads: readonly BoxLoad[], shelfIds: string[]): Edit[] {
  const packingId = newId();
  let position = 0;
  return shelfIds.flatMap((shelfId, nth) => {
    const lastOrder = orderedBooks(library, shelfId).at(-1)?.shelfOrder ?? 0;
    return (loads[nth] ?? []).map(({ book, from }, index): Edit => {
      const packedFrom = {
        packingId,
        position: position++,
        bookcaseId: from.bookcase.id,
        bookcaseName: from.bookcase.name,
        shelfId: from.shelf.id,
        shelfNumber: from.shelfNumber,
        isBackRow: from.kind === 'backRow',
      };
      const shelfOrder = lastOrder + (index + 1) * ORDER_STEP;
      return { entity: 'book', entityId: book.id, set: { shelfId, shelfOrder, packedFrom } };
    });
  });
}

export const packIntoBox = (
  library: Library,
  rows: readonly ShelfLocation[],
  shelfId: string,
): Edit[] => fillBoxes(library, divideIntoBoxes(library, rows, Infinity), [shelfId]);

/** The boxes stand in the room that is being packed. */
export function packIntoNewBoxes(
  library: Library,
  rows: readonly ShelfLocation[],
  { booksPerBox, nameOf }: { booksPerBox: number; nameOf: (number: number) => string },
): Edit[] {
  const roomId = rows[0]?.room.id;
  if (!roomId) return [];
  const loads = divideIntoBoxes(library, rows, booksPerBox);
  const shelfIds = loads.map(() => newId());
  const firstNumber = nextBoxNumber(library);
  const lastOrder = orderedBookcases(library, roomId).at(-1)?.order ?? 0;
  const boxes = shelfIds.flatMap((shelfId, nth) => {
    const box = { id: newId(), shelfId, roomId, name: nameOf(firstNumber + nth) };
    const order = lastOrder + (nth + 1) * ORDER_STEP;
    return createPileOrBox(library, { ...box, kind: 'box' }).map((edit) =>
      edit.entityId === box.id && 'set' in edit
        ? ({ ...edit, set: { ...edit.set, order } } as Edit)
        : edit,
    );
  });
  return [...boxes, ...fillBoxes(library, loads, shelfIds)];
}

import { ROOM_OBJECT_TYPES } from '@rafta/types';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { derivedId as id } from '../src/ids';
import {
  addObject,
  bookAt,
  booksBetween,
  layOutRoom,
  perspectiveOf,
  placeObjects,
  placeOfBook,
  screenX,
  screenY,
} from '../src/room';
import {
  addBooks,
  createBackRow,
  createPileOrBox,
  dropBooks,
  openHeight,
  openIndexAt,
  openView,
  orderedBooks,
} from '../src/shelving';
import { libraryOf } from '../src/sync';
import { roomId, roomWith, SEEDED } from './support/roomWith';

const pageCounts = fc.array(fc.integer({ min: 1, max: 1500 }), { maxLength: 45, size: 'max' });

function expectApart(boxes) {
  const apart = (a, b) =>
    a.x + a.width <= b.x || b.x + b.width <= a.x || a.y + a.height <= b.y || b.y + b.height <= a.y;
  expect(boxes.filter((a) => boxes.some((b) => a !== b && !apart(a, b)))).toEqual([]);
}

/** A bookcase with a back row, a pile and a box, each holding books of these lengths. */
function home(pages: number[]) {
  const library = libraryOf(roomWith([[6, 3]]));
  library.edit(createBackRow(library, library.rows('shelf')[0].id, id('back')));
  for (const kind of ['pile', 'box'] as const) {
    library.edit(
      createPileOrBox(library, {
        id: id(kind, 'piece'),
        shelfId: id(kind),
        roomId,
        name: kind,
        kind,
      }),
    );
  }
  for (const row of ['back', 'pile', 'box']) {
    const books = pages.map((pageCount, nth) => ({ title: `${row} ${nth}`, pageCount }));
    library.edit(addBooks(library, books, id(row)));
  }
  return library;
}

test.each(['pile', 'box'] as const)(
  'every book of an open %s shows, and takes a drop before it',
  (kind) => {
    const property = fc.property(pageCounts, fc.integer({ min: 250, max: 900 }), (pages, width) => {
      const books = pages.map((pageCount, nth) => ({
        title: `Cilt ${nth}`,
        pageCount,
        coverColor: null,
      }));
      const height = openHeight(kind, books.slice(0, -1), width);
      const boxes = openView({ kind, width, height }, books);
      expectApart(boxes);
      const outside = boxes.filter(
        (b) => b.x < 0 || b.y < 0 || b.x + b.width > width || b.y + b.height > height,
      );
      expect(outside).toEqual([]);
      expect(boxes.map(({ x, y }) => openIndexAt(boxes, x, y + 1))).toEqual([...books.keys()]);
    });
    fc.assert(property, SEEDED);
  },
);

test('in the room, every book has a place, and one that shows is found by a tap on it', () => {
  const property = fc.property(pageCounts, (pages) => {
    const library = home(pages);
    const layout = layOutRoom(library, roomId);
    const shown = booksBetween(layout, 0, layout.width);
    expectApart(layout.bookcases.map((piece) => ({ ...piece, y: 0 })));
    expectApart(shown.filter(({ setback }) => setback === 0));
    expect(shown.filter(({ lying }) => lying)).toHaveLength(pages.length);
    expect(shown.filter(({ setback }) => setback > 0)).toHaveLength(pages.length);
    for (const { book, x, y, width, height } of shown) {
      expect(bookAt(layout, x + width / 2, y + 0.95 * height).book).toBe(book);
    }
    for (const book of library.rows('book')) {
      const { x, y, width, height } = placeOfBook(layout, book.id);
      const piece = layout.bookcases.find(({ shelves }) =>
        shelves.some((row) => row.id === book.shelfId),
      );
      expect(
        x >= piece.x && x + width <= piece.x + piece.width && y + height <= piece.height + 1e-9,
      ).toBe(true);
    }
  });
  fc.assert(property, { ...SEEDED, numRuns: 15 });
});

test('lending the lowest book of a pile leaves none floating', () => {
  const library = home([200, 300]);
  const set = {
    bookId: orderedBooks(library, id('pile'))[0].id,
    borrowerName: 'Komşu',
    lentAt: '2027-01-05',
  };
  library.edit([{ entity: 'loan', entityId: id('loan'), set }]);
  const lying = booksBetween(layOutRoom(library, roomId), 0, 99).filter((book) => book.lying);
  expect(lying).toMatchObject([{ y: 0, book: { title: 'pile 1' } }]);
});

test('a dragged selection lands in the gap that was shown', () => {
  const library = libraryOf(roomWith([[6]]));
  const shelfId = library.rows('shelf')[0].id;
  const ids = orderedBooks(library, shelfId).map((book) => book.id);
  // The third is held, and the gap is between the fourth and the fifth.
  library.edit(dropBooks(library, { heldId: ids[2], ids: [ids[0], ids[2], ids[5]] }, shelfId, 3));
  expect(
    orderedBooks(library, shelfId)
      .map(({ title }) => title.at(-1))
      .join(''),
  ).toBe('241365');
});

test('added in any order and in any room, none of the five objects hides another', () => {
  const order = fc.shuffledSubarray([...ROOM_OBJECT_TYPES], {
    minLength: ROOM_OBJECT_TYPES.length,
  });
  const screen = fc.constantFrom([360, 380], [390, 570], [430, 660], [760, 900], [950, 540]);
  const bookcases = fc.array(fc.array(fc.nat(40), { minLength: 1, maxLength: 7 }), {
    maxLength: 4,
  });
  const property = fc.property(order, screen, bookcases, (types, [width, height], shelves) => {
    const library = libraryOf(roomWith(shelves));
    const layout = layOutRoom(library, roomId);
    const view = perspectiveOf(layout, width, height);
    for (const type of types) {
      library.edit(
        addObject(library, { roomId, type, roomWidth: layout.width, middle: view.start }),
      );
    }
    const outlines = placeObjects(library.rows('roomObject'), layout.width).map(
      ({ type, x, z, dimensions }) => {
        const [left, right] = [-0.5, 0.5].map((side) =>
          screenX(view, view.start, x + side * dimensions.width, z),
        );
        const [top, foot] = [dimensions.height, 0].map((y) => screenY(view, y, z));
        return { type, x: left, y: top, width: right - left, height: foot - top };
      },
    );
    expect(outlines).toHaveLength(5);
    expectApart(outlines);
  });
  fc.assert(property, { ...SEEDED, numRuns: 30 });
});

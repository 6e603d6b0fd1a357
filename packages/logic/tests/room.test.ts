import { skies } from '@rafta/tokens';
import { ROOM_OBJECT_TYPES, type Edit } from '@rafta/types';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { newId } from '../src/ids';
import {
  addObject,
  bookAt,
  booksBetween,
  clockHands,
  daylightAt,
  floorAt,
  layOutRoom,
  moveObject,
  nudgeObject,
  OBJECT_DIMENSIONS,
  perspectiveOf,
  placeObjects,
  placeOfBook,
  pointOfSpot,
  removeObject,
  screenX,
  screenY,
  spotOfPoint,
  WINDOW,
} from '../src/room';
import { spineOf } from '../src/shelving';
import { libraryOf } from '../src/sync';
import { fraction, roomId, roomWith, SEEDED } from './support/roomWith';

const shelfCounts = fc.array(fc.array(fc.nat(25), { maxLength: 7 }), { maxLength: 6 });

describe('the layout', () => {
  test('every book stands once, inside its bookcase, and is found where it stands', () => {
    fc.assert(
      fc.property(shelfCounts, fraction, (counts, cut) => {
        const library = libraryOf(roomWith(counts));
        const layout = layOutRoom(library, roomId);
        const seam = cut * layout.width;
        const books = [
          ...booksBetween(layout, 0, seam),
          ...booksBetween(layout, seam, layout.width),
        ];
        expect(books.map(({ book }) => book.id).sort()).toEqual(
          library
            .rows('book')
            .map(({ id }) => id)
            .sort(),
        );
        for (const placed of books) {
          const { book, x, y, width, height } = placed;
          const bookcase = layout.bookcases.find(({ shelves }) =>
            shelves.some(({ id }) => id === book.shelfId),
          );
          expect(x > bookcase.x && x + width < bookcase.x + bookcase.width).toBe(true);
          expect(y + height).toBeLessThan(bookcase.height);
          expect(bookAt(layout, x + width / 2, y + height / 2).book).toBe(book);
          expect(placeOfBook(layout, book.id).x).toBe(x);
        }
      }),
      { ...SEEDED, numRuns: 20 },
    );
  });

  test('bookcases and windows share the wall without touching', () => {
    fc.assert(
      fc.property(shelfCounts, (counts) => {
        const layout = layOutRoom(libraryOf(roomWith(counts)), roomId);
        const spans = [
          ...layout.bookcases.map(({ x, width }) => [x, x + width]),
          ...layout.windows.map((x) => [x - WINDOW.width / 2, x + WINDOW.width / 2]),
        ].sort((a, b) => a[0] - b[0]);
        const edges = [0, ...spans.flat(), layout.width];
        expect(edges).toEqual(edges.toSorted((a, b) => a - b));
        expect(layout.windows.length).toBeGreaterThan(0);
        expect(layout.bookcases.every(({ height }) => height < layout.height)).toBe(true);
      }),
      { ...SEEDED, numRuns: 20 },
    );
  });

  test('books run from the top left, look as on their bookcase, and leave a gap when lent', () => {
    const edits = roomWith([[3, 1]]);
    const [first, second, third, below] = booksBetween(layOutRoom(libraryOf(edits), roomId), 0, 9);
    expect([first, second, third].map(({ book }) => book.title)).toEqual([
      'Cilt 1',
      'Cilt 2',
      'Cilt 3',
    ]);
    expect(first.x + first.width).toBeLessThan(second.x);
    expect(below.y).toBeLessThan(first.y);
    expect(first.look).toEqual(spineOf(first.book));

    const set = { bookId: second.book.id, borrowerName: 'Komşu', lentAt: '2027-01-05' };
    const lent = layOutRoom(
      libraryOf([...edits, { entity: 'loan', entityId: newId(), set }]),
      roomId,
    );
    expect(booksBetween(lent, 0, 9).map(({ x }) => x)).toEqual([first.x, third.x, below.x]);
    expect(bookAt(lent, second.x + 0.01, second.y + 0.1)).toBeUndefined();
    expect(placeOfBook(lent, second.book.id).x).toBe(second.x);
  });
});

describe('objects', () => {
  test('one lands under the finger, and can be brought into view, on any screen', () => {
    const side = fc.integer({ min: 300, max: 1400 });
    fc.assert(
      fc.property(
        fraction,
        fraction,
        fc.integer({ min: 4, max: 400 }),
        side,
        side,
        (x, depth, width, across, down) => {
          const view = perspectiveOf({ width, height: 3.4 }, across, down);
          const point = pointOfSpot({ x, depth }, OBJECT_DIMENSIONS.cat, width);
          const camera = Math.min(view.rightmost, Math.max(view.leftmost, point.x));
          const [left, top] = [screenX(view, camera, point.x, point.z), screenY(view, 0, point.z)];
          expect(left > 0 && left < across && top < down).toBe(true);
          const under = floorAt(view, camera, left, top);
          const spot = spotOfPoint(under.x, under.z, OBJECT_DIMENSIONS.cat, width);
          expect([spot.x, spot.depth]).toEqual([expect.closeTo(x, 6), expect.closeTo(depth, 6)]);
        },
      ),
      SEEDED,
    );
  });

  test('one dragged above the horizon stops at the bookcases', () => {
    const { x, z } = floorAt(perspectiveOf({ width: 4, height: 3.4 }, 390, 600), 2, -900, -900);
    expect(spotOfPoint(x, z, OBJECT_DIMENSIONS.clock, 4)).toEqual({ x: 0, depth: 1 });
  });

  test('each kind is added once, where the reader is looking', () => {
    const edits: Edit[] = roomWith([]);
    for (const type of [...ROOM_OBJECT_TYPES, ...ROOM_OBJECT_TYPES]) {
      edits.push(...addObject(libraryOf(edits), { roomId, type, roomWidth: 60, middle: 40 }));
    }
    const objects = placeObjects(libraryOf(edits).rows('roomObject'), 60);
    expect(objects.map(({ type }) => type)).toEqual(ROOM_OBJECT_TYPES);
    expect(objects.every(({ x }) => Math.abs(x - 40) < 2)).toBe(true);
  });

  test('steps stop at the wall, and a removed one stays removed', () => {
    const id = newId();
    const edits: Edit[] = [
      ...roomWith([]),
      { entity: 'roomObject', entityId: id, set: { roomId, type: 'cat' } },
    ];
    for (let step = 0; step < 8; step += 1)
      edits.push(...nudgeObject(libraryOf(edits), id, 'back', 4));
    expect(libraryOf(edits).row('roomObject', id)).toMatchObject({
      x: expect.closeTo(0.5),
      depth: 1,
    });
    expect(
      moveObject(libraryOf([...edits, ...removeObject(libraryOf(edits), id)]), id, {
        x: 0,
        depth: 0,
      }),
    ).toEqual([]);
  });
});

test('light follows the hour without a jump, and the clock tells it', () => {
  expect(daylightAt(12 * 60)).toEqual({ ...skies.day, brightness: 1 });
  expect(daylightAt(0)).toEqual({ ...skies.night, brightness: 0 });
  for (let minute = 0; minute < 1440; minute += 5) {
    const change = daylightAt((minute + 5) % 1440).brightness - daylightAt(minute).brightness;
    expect(Math.abs(change)).toBeLessThan(0.03);
  }
  expect(clockHands(15 * 60 + 30)).toEqual({ hour: 105, minute: 180 });
});

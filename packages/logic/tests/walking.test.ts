import fc from 'fast-check';
import { expect, test } from 'vitest';
import {
  BOOKCASE,
  booksBetween,
  collides,
  layOutRoom,
  moveAndSlide,
  NO_INPUT,
  OBJECT_DIMENSIONS,
  pathBetween,
  Walker,
  withinWalls,
} from '../src/room';
import { libraryOf } from '../src/sync';
import { fraction, roomId, roomWith, SEEDED } from './support/roomWith';

const AHEAD = { right: 0, up: 0 };
const edits = roomWith([[9, 9, 9, 9], Array(12).fill(4), [300]]);
const layout = layOutRoom(libraryOf(edits), roomId);
const books = booksBetween(layout, 0, layout.width);
const armchair = { x: 2, z: 3, dimensions: OBJECT_DIMENSIONS.armchair };
const floor = {
  width: 5,
  obstacles: [armchair, { x: 3.2, z: 2.6, dimensions: OBJECT_DIMENSIONS.clock }],
};

/** Runs frames until the walker asks for no more, and gives the books that were taken out. */
function settle(walker: Walker, seconds = 1 / 60) {
  const taken = [];
  for (let frame = 0; frame < 1000; frame += 1) {
    const { moving, takenId } = walker.advance(seconds);
    if (takenId) taken.push(takenId);
    if (!moving) return taken;
  }
  throw new Error('The walker never came to rest.');
}

test('no walk ends in a wall or in furniture', () => {
  const step = fc.record({
    x: fraction.map((x) => 3 * x - 1.5),
    z: fraction.map((z) => 3 * z - 1.7),
  });
  fc.assert(
    fc.property(fc.array(step, { minLength: 20, maxLength: 30 }), (steps) => {
      let at = { x: 2, z: 5 };
      for (const by of steps) {
        at = moveAndSlide(at, by, floor);
        expect(withinWalls(at, floor.width)).toEqual(at);
        expect(floor.obstacles.some((obstacle) => collides(at, obstacle))).toBe(false);
      }
    }),
    SEEDED,
  );
});

test('a long frame does not carry one through furniture, nor a head-on push aside', () => {
  const at = moveAndSlide({ x: 2, z: 4 }, { x: 0, z: -3 }, floor);
  expect(at.z).toBeGreaterThan(3.7);
  expect(at.x).toBeCloseTo(2);
});

test('a slanting push slides past furniture', () => {
  expect(moveAndSlide({ x: 2, z: 4 }, { x: -1.5, z: -4 }, floor).z).toBeLessThan(3);
});

test('a guided walk goes round furniture', () => {
  const path = pathBetween({ x: 2, z: 6 }, { x: 2, z: 1 }, floor);
  for (let part = 0; part <= 1; part += 0.025) expect(collides(path(part), armchair)).toBe(false);
});

test('any book can be walked to and taken out once, at any frame rate', () => {
  fc.assert(
    fc.property(
      fc.constantFrom(...books),
      fc.constantFrom(1 / 120, 1 / 30, 0.5),
      (book, seconds) => {
        const walker = new Walker(layout, false);
        walker.enter(layout, [{ x: book.x, z: 0.6, dimensions: OBJECT_DIMENSIONS.fireplace }]);
        walker.visit(book);
        expect(settle(walker, seconds)).toEqual([]);
        expect([walker.shownId, walker.facingShelfId]).toEqual([book.book.id, book.book.shelfId]);
        walker.tap(AHEAD);
        expect(settle(walker, seconds)).toEqual([book.book.id]);
      },
    ),
    SEEDED,
  );
});

test('a tap on a distant book walks to it, unless furniture hides it', () => {
  const [book] = books;
  const walker = new Walker(layout, false);
  walker.look(0, -walker.pose.pitch);
  const { x, y, z } = walker.pose;
  const ray = {
    right: (book.x + 0.02 - x) / (z - BOOKCASE.front),
    up: (book.y + 0.1 - y) / (z - BOOKCASE.front),
  };

  walker.enter(layout, [{ x: x + 2 * ray.right, z: z - 2, dimensions: OBJECT_DIMENSIONS.clock }]);
  walker.tap(ray);
  expect(walker.advance(1).moving).toBe(false);

  walker.enter(layout, []);
  walker.tap(ray);
  expect(settle(walker)).toEqual([]);
  expect(walker.shownId).toBe(book.book.id);
});

test('with reduced motion one arrives in the first frame, and walking on puts the book back', () => {
  const walker = new Walker(layout, true);
  walker.visit(books[5]);
  walker.advance(0);
  expect(walker.shownId).toBe(books[5].book.id);
  walker.steer({ ...NO_INPUT, ahead: -1 });
  expect(walker.advance(0.1).moving).toBe(true);
  walker.steer(NO_INPUT);
  expect([walker.advance(0.1).moving, walker.shownId, walker.pull]).toEqual([false, undefined, 0]);
});

test('a book that is moved meanwhile is let go', () => {
  const walker = new Walker(layout, true);
  walker.visit(books[0]);
  settle(walker);
  const moved = libraryOf([
    ...edits,
    { entity: 'book', entityId: books[0].book.id, set: { shelfId: null } },
  ]);
  walker.enter(layOutRoom(moved, roomId), []);
  expect(walker.shownId).toBeUndefined();
});

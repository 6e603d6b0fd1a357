import type { Book } from '@rafta/types';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import {
  edgePush,
  gapNearest,
  layOutShelf,
  lengthOfFirst,
  rowAt,
  slotAt,
  SPINE_HEIGHT,
  spineOf,
  thicknessOf,
} from '../src/shelving';

const RUNS = { seed: 2027, numRuns: 300 };
const WHOLE = { from: 0, to: Infinity };

const shelf = fc
  .array(fc.option(fc.integer({ min: 1, max: 1500 })), { minLength: 1, maxLength: 40, size: 'max' })
  .map((counts) => counts.map((pageCount, n) => ({ id: `book ${n}`, pageCount }) as Book));

test('a stretch of shelf holds just the books that reach into it', () => {
  const property = fc.property(shelf, fc.nat(900), (books, from) => {
    const to = from + 200;
    const whole = layOutShelf(books, WHOLE);
    expect(whole.length).toBe(lengthOfFirst(books, books.length));
    expect(layOutShelf(books, { from, to }).slots).toEqual(
      whole.slots.filter(({ book, left }) => left <= to && left + thicknessOf(book) >= from),
    );
  });
  fc.assert(property, RUNS);
});

test('a book that is lifted and not moved has its own place as its gap', () => {
  const property = fc.property(shelf, fc.nat(), (books, point) => {
    const whole = layOutShelf(books, WHOLE);
    const { book, index, left } = slotAt(books, point % whole.length)!;
    expect(gapNearest(books, book.id, left)).toEqual({ index, left });
    const lifted = layOutShelf(books, { ...WHOLE, lifted: book, gapIndex: index });
    const others = ({ slots }: typeof whole) => slots.filter((slot) => slot.book !== book);
    expect(others(lifted)).toEqual(others(whole));
    expect(slotAt(books, whole.length)).toBeUndefined();
  });
  fc.assert(property, RUNS);
});

test('the gap opens where the book will land, and nothing stands in it', () => {
  const lifted = { id: 'lifted', pageCount: 400 } as Book;
  const property = fc.property(shelf, fc.integer({ min: -50, max: 2000 }), (books, x) => {
    const gap = gapNearest(books, lifted.id, x);
    const open = layOutShelf(books, { ...WHOLE, lifted, gapIndex: gap.index });
    const landed = [...books.slice(0, gap.index), lifted, ...books.slice(gap.index)];
    const lefts = layOutShelf(landed, WHOLE).slots.map(({ left }) => left);
    expect(lefts.splice(gap.index, 1)).toEqual([gap.left]);
    expect(open.gapLeft).toBe(gap.left);
    expect(open.slots.map(({ left }) => left)).toEqual(lefts);
  });
  fc.assert(property, RUNS);
});

test('a point is over a shelf, the tray or nothing', () => {
  const size = { width: 390, height: 700, trayTop: 520 };
  const board = { ...size, rowEdges: [20, 190, 360, 530, 700] };
  expect(rowAt(board, 0, 50, 189)).toBe(0);
  expect(rowAt(board, 0, 50, 190)).toBe(1);
  expect(rowAt(board, 340, 50, 190)).toBe(3);
  expect(rowAt(board, 0, 50, 520)).toBe('tray');
  expect(rowAt(board, 340, 50, 400)).toBeNull();
  expect(rowAt(board, 340, 50, -1)).toBeNull();
  expect(rowAt(board, 0, 391, 100)).toBeNull();
});

test('a finger pushes harder the nearer it is to an edge', () => {
  const pushes = [-30, 0, 25, 50, 200, 375, 400, 450].map((x) => edgePush(x, 400, 50));
  expect(pushes).toEqual([-1, -1, -0.5, 0, 0, 0.5, 1, 1]);
});

test('a spine fits its shelf, thickens with its pages and takes its cover’s colour', () => {
  const pages = fc.integer({ min: 100, max: 800 });
  const property = fc.property(fc.string(), pages, (title, pageCount) => {
    const look = spineOf({ title, pageCount, coverColor: '#336699' });
    expect(look.color).toBe('#336699');
    expect(look.height).toBeLessThanOrEqual(SPINE_HEIGHT.max);
    expect(look.thickness).toBeLessThan(thicknessOf({ pageCount: pageCount + 100 }));
  });
  fc.assert(property, RUNS);
});

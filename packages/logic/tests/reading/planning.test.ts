import { describe, expect, it } from 'vitest';
import { listedStatus, percentRead, typedPosition } from '../../src/books';
import { derivedId as id } from '../../src/ids';
import {
  booksToPickFrom,
  changeStatus,
  dequeue,
  enqueue,
  followingVolume,
  layOutGoal,
  MAX_UP_NEXT,
  moveInQueue,
  removeYearGoal,
  setYearGoal,
  upNext,
  yearProgress,
} from '../../src/reading';
import { libraryOf } from '../../src/sync';
import { on, put } from './support';

const book = (title, fields = {}) => ({
  ...put('book', { title, ...fields }),
  entityId: id(title),
});
const titles = (books) => books.map(({ title }) => title);
const numbered = (count) => Array.from({ length: count }, (_, index) => `Book ${index}`);
const finishedBooks = (count) =>
  libraryOf(
    numbered(count).flatMap((title) => [
      book(title, { pageCount: 250, status: 'finished' }),
      put('read', { bookId: id(title), finished: true, finishedOn: '2027-02' }),
    ]),
  );

describe('a yearly goal', () => {
  it.each([
    ['books', 40, '2027-04-05', 12, 2],
    ['books', 40, '2027-07-03', 12, -8],
    ['pages', 3650, '2027-04-11', 3000, 2000],
  ] as const)('in %s, of %i, stands on %s at %i, %i ahead', (unit, target, date, done, ahead) => {
    const library = finishedBooks(12);
    library.edit(setYearGoal(library, { year: 2027, unit, target }));
    expect(yearProgress(library, 2027, on(date))).toMatchObject({ done, ahead });
    expect(yearProgress(library, 2028, on(date))).toBeNull();
  });

  it('is one record on two devices, and can be set again once removed', () => {
    const library = libraryOf();
    const set = (target) => setYearGoal(library, { year: 2027, unit: 'books', target });
    library.edit([...set(10), ...set(20)]);
    expect(library.rows('yearGoal')).toMatchObject([{ target: 20 }]);
    library.edit(removeYearGoal(library, 2027));
    expect(yearProgress(library, 2027, on('2027-01-01'))).toBeNull();
    library.edit(set(30));
    expect(yearProgress(library, 2027, on('2027-01-01'))).toMatchObject({ target: 30, ahead: 0 });
  });

  it.each([
    [12, 40, 12, 40],
    [12, 5, 12, 12],
    [250, 1000, 30, 120],
  ])('with %i of %i draws %i spines in %i places', (done, target, spines, places) => {
    const library = finishedBooks(done);
    library.edit(setYearGoal(library, { year: 2027, unit: 'books', target }));
    const progress = yearProgress(library, 2027, on('2027-06-01'));
    const slots = layOutGoal(progress, [], { width: 260, height: 250 }).shelves.flat();
    expect([slots.filter(({ filled }) => filled === 1).length, slots.length]).toEqual([
      spines,
      places,
    ]);
  });
});

describe('Up next', () => {
  it('keeps its order through moves, and lets a book go once it is started', () => {
    const library = libraryOf(['A', 'B', 'C'].map((title) => book(title)));
    for (const title of 'ABCA') library.edit(enqueue(library, id(title), 1));
    library.edit(moveInQueue(library, id('C'), 0));
    library.edit(moveInQueue(library, id('B'), 1));
    expect(titles(upNext(library))).toEqual(['C', 'B', 'A']);
    for (const status of ['reading', 'paused'] as const) {
      library.edit(changeStatus(library, id('C'), status, on('2027-03-01')));
    }
    library.edit(dequeue(library, id('B')));
    library.edit(enqueue(library, id('B'), 1));
    expect(titles(upNext(library))).toEqual(['A', 'B']);
  });

  it('stays short', () => {
    const library = libraryOf(numbered(12).map((title) => book(title)));
    for (const title of numbered(12)) library.edit(enqueue(library, id(title), 1));
    expect(titles(upNext(library))).toEqual(numbered(MAX_UP_NEXT));
  });
});

it('picks only among unread books that are at home', () => {
  const library = libraryOf([
    ...['Unread', 'Lent', 'Read before', 'Given up'].map((title) => book(title)),
    book('Dictionary', { reference: true }),
    book('Sold', { ownership: 'sold' }),
    put('loan', { bookId: id('Lent'), borrowerName: 'Komşu', lentAt: '2027-01-05' }),
    put('read', { bookId: id('Read before'), finished: true }),
    put('read', { bookId: id('Given up'), gaveUpOn: '2026' }),
  ]);
  expect(titles(booksToPickFrom(library))).toEqual(['Unread']);
  expect(listedStatus(library.row('book', id('Dictionary')))).toBeNull();
});

it.each([
  ['Dune 1–2', 'Novella'],
  ['Novella', 'Dune 3'],
  ['Dune 3', undefined],
  ['Tarih, Cilt 1', 'Tarih, Cilt 2'],
  ['Huzur', undefined],
])('after %s offers %s', (finished, next) => {
  const volume = (title, number, name = 'Dune') => book(title, { series: [{ name, number }] });
  const library = libraryOf([
    volume('Dune 5', '5'),
    volume('Dune 3', '3', 'DUNE'),
    volume('Novella', '2.5'),
    volume('Dune 1–2', '1–2'),
    ...['Tarih, Cilt 1', 'Tarih, Cilt 2', 'Huzur'].map((title) => book(title)),
  ]);
  expect(followingVolume(library, library.row('book', id(finished)))?.title).toBe(next);
});

describe('a typed percentage', () => {
  it.each([
    ['50%', 'page', 167],
    ['% 12,5', 'page', 42],
    ['100', 'percent', 333],
    ['99.9', 'percent', 332],
    ['101', 'percent', null],
    ['%', 'page', null],
  ] as const)('%j as a %s is page %s', (text, unit, page) => {
    expect(typedPosition(text, { pageCount: 333 }, unit)).toBe(page);
    expect(typedPosition(text, { pageCount: null }, unit)).toBeNull();
  });

  it.each([100, 101, 333, 1574])('reads back as typed in a book of %i pages', (pageCount) => {
    for (let percent = 0; percent <= 100; percent++) {
      const currentPage = typedPosition(`${percent}%`, { pageCount });
      expect(percentRead({ currentPage, pageCount })).toBe(percent);
    }
  });
});

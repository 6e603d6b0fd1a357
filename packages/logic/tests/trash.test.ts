import { ENTITIES } from '@rafta/types';
import { expect, test } from 'vitest';
import { fulfilWishes } from '../src/collection';
import { derivedId as id } from '../src/ids';
import { changeStatus, deleteRead } from '../src/reading';
import { addBooks, createBackRow, orderedBooks, placeBooks, trashFurniture } from '../src/shelving';
import { libraryOf } from '../src/sync';
import {
  belongingsOf,
  countHidden,
  daysLeft,
  purge,
  restore,
  trash,
  trashItems,
} from '../src/trash';
import { NO_REVIEW, reviewOf, writeReview } from '../src/writing';

const put = (entity, name, set = {}) => ({ entity, entityId: id(name), set });
const book = (title, shelf?, shelfOrder = 0) =>
  put('book', title, { title, shelfId: shelf && id(shelf), shelfOrder });
const ref = (entity, name) => ({ entity, id: id(name) });
const titlesOn = (library, shelf) =>
  orderedBooks(library, shelf && id(shelf))
    .map(({ title }) => title)
    .join('');
const contentOf = (library) =>
  ENTITIES.map((entity) => new Map(library.rows(entity).map((row) => [row.id, row])));
const emptyTrash = (library) =>
  library.edit(
    purge(library.model, library, trashItems(library), { now: Date.now(), zone: 'UTC' }),
  );

const home = () =>
  libraryOf([
    put('room', 'salon', { name: 'Salon' }),
    put('bookcase', 'case', { roomId: id('salon'), name: 'Pencere yanı' }),
    put('shelf', 'low', { bookcaseId: id('case'), order: 2 }),
    put('shelf', 'top', { bookcaseId: id('case'), order: 1 }),
    ...[book('A', 'top', 1), book('B', 'top', 3), book('C', 'top', 5)],
    ...[book('D', 'low', 2), book('E', 'low', 4), book('x', null, 2), book('y', null, 4)],
    put('note', 'kept', { bookId: id('A'), text: 'Kalsın' }),
    put('note', 'dropped', { bookId: id('A'), text: 'Gitsin' }),
    put('review', 'review', { bookId: id('A'), text: 'İlk yorum' }),
  ]);

test.each([
  ['room', 'salon'],
  ['shelf', 'top'],
  ['book', 'A'],
  ['review', 'review'],
])('restoring a %s leaves the library exactly as it was', (entity, name) => {
  const library = home();
  const before = contentOf(library);
  library.edit(trash(library, entity, id(name)));
  expect(trashItems(library)).toMatchObject([ref(entity, name)]);
  library.edit(restore(library, trashItems(library), 'UTC'));
  expect(contentOf(library)).toEqual(before);
});

test('a deleted room’s books stay together in Unplaced, also once the trash is emptied', () => {
  const library = home();
  library.edit(trash(library, 'room', id('salon')));
  library.edit(addBooks(library, [{ title: 'z' }], null));
  expect(titlesOn(library, null)).toBe('zxyABCDE');
  expect(belongingsOf(library, ref('room', 'salon')).map(({ count }) => count)).toEqual([1, 2, 5]);
  emptyTrash(library);
  expect([titlesOn(library, null), library.hiddenRows('shelf')]).toEqual(['zxyABCDE', []]);
});

test('a restored shelf gets back the books not shelved since, in order', () => {
  const library = home();
  library.edit(trash(library, 'shelf', id('top')));
  library.edit(placeBooks(library, [id('B')], id('low')));
  library.edit(restore(library, [ref('shelf', 'top')], 'UTC'));
  expect(['top', 'low', null].map((shelf) => titlesOn(library, shelf))).toEqual([
    'AC',
    'DEB',
    'xy',
  ]);
});

test('a shelf and its back row are one entry, and return or go together', () => {
  const library = home();
  library.edit([...createBackRow(library, id('top'), id('back')), book('F', 'back')]);
  const before = contentOf(library);
  library.edit(trashFurniture(library, 'shelf', id('top')));
  expect(trashItems(library)).toMatchObject([ref('shelf', 'top')]);
  expect(belongingsOf(library, ref('shelf', 'top'))).toEqual([{ entity: 'book', count: 4 }]);
  library.edit(restore(library, trashItems(library), 'UTC'));
  expect(contentOf(library)).toEqual(before);

  // A back row that the reader deleted first is an entry of its own.
  for (const name of ['back', 'top']) library.edit(trashFurniture(library, 'shelf', id(name)));
  library.edit(restore(library, [ref('shelf', 'top')], 'UTC'));
  expect(trashItems(library)).toMatchObject([ref('shelf', 'back')]);

  library.edit(restore(library, trashItems(library), 'UTC'));
  library.edit(trashFurniture(library, 'shelf', id('top')));
  emptyTrash(library);
  expect([library.hiddenRows('shelf'), titlesOn(library, null)]).toEqual([[], 'xyABCF']);
});

test('a bought wish and a start that was taken back are not listed as deleted', () => {
  const library = libraryOf([
    book('A'),
    put('wishItem', 'wish', { isbn: '9789750802942', url: '' }),
  ]);
  library.edit(fulfilWishes(library, { title: 'Huzur', isbn: '9789750802942' }).edits);
  for (const status of ['reading', 'want'])
    library.edit(changeStatus(library, id('A'), status, { date: '2027-01-05', zone: 'UTC' }));
  expect([...library.hiddenRows('wishItem'), ...library.hiddenRows('read')]).toHaveLength(2);
  expect([trashItems(library), countHidden(library)]).toEqual([[], []]);
});

test('a note brings back its book; a book brings back neither its shelf nor a deleted note', () => {
  const library = home();
  for (const [entity, name] of [
    ['note', 'dropped'],
    ['note', 'kept'],
    ['book', 'A'],
    ['shelf', 'top'],
  ])
    library.edit(trash(library, entity, id(name)));
  expect(belongingsOf(library, ref('book', 'A'))).toEqual([{ entity: 'review', count: 1 }]);
  library.edit(restore(library, [ref('note', 'kept')], 'UTC'));
  expect(library.rows('note')).toMatchObject([{ text: 'Kalsın' }]);
  expect(library.row('book', id('A')).shelfId).toBeNull();
  expect(trashItems(library)).toMatchObject([ref('shelf', 'top'), ref('note', 'dropped')]);
});

test('a deleted review waits beside a new one, and restoring it swaps the two', () => {
  const library = libraryOf([book('A')]);
  const opening = { bookId: id('A'), original: NO_REVIEW, base: '' };
  const write = (text) =>
    library.edit(writeReview(library, opening, { ...NO_REVIEW, text }, new Date().toISOString()));
  const texts = () =>
    [reviewOf(library, id('A')), ...library.hiddenRows('review')].map((r) => r?.text);
  write('Eski');
  library.edit(trash(library, 'review', reviewOf(library, id('A')).id));
  write('Yeni');
  expect(texts()).toEqual(['Yeni', 'Eski']);
  library.edit(restore(library, trashItems(library), 'UTC'));
  expect(texts()).toEqual(['Eski', 'Yeni']);

  library.edit(trash(library, 'review', reviewOf(library, id('A')).id));
  emptyTrash(library);
  write('Son');
  expect(texts()).toEqual(['Son']);
});

test('a book’s only read finishes it again when it returns', () => {
  const library = libraryOf([book('A')]);
  library.edit(changeStatus(library, id('A'), 'finished', { date: '2027-01-05', zone: 'UTC' }));
  library.edit(deleteRead(library, library.rows('read')[0]));
  library.edit(restore(library, trashItems(library), 'UTC'));
  expect(library.rows('book')).toMatchObject([{ status: 'finished' }]);
  expect(library.rows('read')).toMatchObject([{ finishedOn: '2027-01-05' }]);
});

test.each([
  ['2027-01-01T12:00Z', 30],
  ['2027-01-02T12:00Z', 29],
  ['2027-01-31T11:00Z', 1],
  ['2030-01-01T00:00Z', 1],
  ['2020-01-01T00:00Z', 30],
])('at %s, %d days are left', (now, days) => {
  expect(daysLeft({ row: { trashedAt: '2027-01-01T12:00:00.000Z' } }, Date.parse(now))).toBe(days);
});

test('trashing one of the five opens the next, and restoring it locks that one again', () => {
  const library = libraryOf([...'ABCDEFGHIJKL'].map((title) => book(title)));
  const lapsedAt = Date.now() + 60_000;
  const editSixth = (...first) =>
    library.edit([...first, put('book', 'F', { year: 1949 })], lapsedAt);
  expect(() => editSixth()).toThrow('locked');
  editSixth(...trash(library, 'book', id('A')));
  const restoring = restore(library, [ref('book', 'A')], 'UTC');
  expect(() => editSixth(...restoring)).toThrow('locked');
  library.edit(restoring, lapsedAt);
  expect(library.firstBooks(5)).toEqual([...'ABCDE'].map((title) => id(title)));

  // A locked book goes to the trash and back, and is locked there too.
  library.edit(trash(library, 'book', id('L')), lapsedAt);
  const note = put('note', 'note', { bookId: id('L'), text: 'Not' });
  expect(() => library.edit([note], lapsedAt)).toThrow('locked');
  library.edit(restore(library, [ref('book', 'L')], 'UTC'), lapsedAt);
  expect(library.count('book')).toBe(12);
});

test.each([{}, { addedAt: '1999-01-01T00:00:00.000Z' }])(
  'deleting, adding %j and restoring builds no large library on the free plan',
  (fields) => {
    const [library, lapsedAt] = [libraryOf(), Date.parse('2020-01-01')];
    for (const title of 'ABCDEFGHIJKL') {
      library.edit([put('book', title, { title, ...fields })], lapsedAt);
      library.edit(trash(library, 'book', id(title)), lapsedAt);
    }
    library.edit(restore(library, trashItems(library).slice(0, 10), 'UTC'), lapsedAt);
    expect(() => library.edit(restore(library, trashItems(library), 'UTC'), lapsedAt)).toThrow(
      'free plan',
    );
    library.edit(restore(library, trashItems(library), 'UTC'));
    expect(library.count('book')).toBe(12);
  },
);

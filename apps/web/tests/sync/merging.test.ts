import { editWish, fillWish } from '@rafta/logic/add';
import { bookFormSchema, bookFormValues, editBook } from '@rafta/logic/books';
import { fillFromEdition, untitledBook } from '@rafta/logic/catalogue';
import { newId } from '@rafta/logic/ids';
import { changeStatus, setDailyGoal } from '@rafta/logic/reading';
import { addObject, moveObject, placeObjects, removeObject } from '@rafta/logic/room';
import {
  createBackRow,
  locate,
  moveFurniture,
  moveShelf,
  orderedBooks,
  orderedShelves,
  placeBooks,
} from '@rafta/logic/shelving';
import { pullRecords } from '@rafta/types/endpoints/sync';
import { beforeEach, describe, expect, test } from 'vitest';
import { SimulatedDevice } from '../../../../dev/harness/simulatedDevice';
import { backUp } from '../operation/support';
import { newEmail, serverForFile } from '../support/useServer';

const server = await serverForFile();
const [roomId, bookcaseId, upper, lower, bookId, otherId] = Array.from({ length: 6 }, newId);
const ISBN = '9789754180084';
const set = (entity, entityId, fields) => ({ entity, entityId, set: fields });
const on = (date) => ({ date, zone: 'Europe/Istanbul' });

let a, b, call;
const act = (device, rule, ...args) => device.save(rule(device.library, ...args));
const titlesOn = ({ library }, shelfId) => orderedBooks(library, shelfId).map(({ title }) => title);

const catsOn = ({ library }) => placeObjects(library.children('roomObject', roomId), 6);
const addCat = (device) => act(device, addObject, { roomId, type: 'cat', roomWidth: 6, middle: 3 });
const removeCat = (device) => act(device, removeObject, catsOn(device)[0].id);

function typeInForm(device, typed) {
  const opened = bookFormValues(device.library.row('book', bookId));
  return act(device, editBook, bookId, opened, bookFormSchema().parse({ ...opened, ...typed }));
}

async function syncInTurn(first, second) {
  for (const device of [first, second, first]) await device.sync();
  expect([a, b].map(({ replica }) => replica.queue.unaccepted)).toEqual([0, 0]);
}

/** On both devices, and in what a script pulls. */
async function expectEverywhere(entity, id, fields) {
  const { records } = await call(pullRecords, { query: { cursor: '0' } });
  const pulled = records.find((record) => record.entity === entity && record.id === id).fields;
  const rows = [a, b].map(({ library }) => library.row(entity, id));
  expect([...rows, pulled]).toMatchObject([fields, fields, fields]);
}

beforeEach(async () => {
  ({ call } = await server.signIn(newEmail()));
  [a, b] = [await new SimulatedDevice(call).start(), await new SimulatedDevice(call).start()];
  await a.save([
    set('room', roomId, { name: 'Salon' }),
    set('bookcase', bookcaseId, { roomId, name: 'Pencere yanı' }),
    set('shelf', upper, { bookcaseId, order: 1 }),
    set('shelf', lower, { bookcaseId, order: 2 }),
    set('book', bookId, { title: 'Y', pageCount: 460, shelfId: upper, shelfOrder: 9001 }),
    set('book', newId(), { title: 'X', shelfId: upper, shelfOrder: 9000 }),
    set('book', newId(), { title: 'L', shelfId: lower, shelfOrder: 100 }),
    set('book', otherId, { title: 'Z' }),
  ]);
  await syncInTurn(a, b);
});

describe.each(['A', 'B'])('offline on two devices, when %s syncs first', (first) => {
  const meet = () => (first === 'A' ? syncInTurn(a, b) : syncInTurn(b, a));

  test('a finish and a lower page count both stay', async () => {
    await act(a, changeStatus, bookId, 'finished', on('2027-01-05'));
    await typeInForm(b, { pageCount: '376', publisher: 'Dergâh' });
    await meet();
    const merged = { status: 'finished', currentPage: 376, pageCount: 376, publisher: 'Dergâh' };
    await expectEverywhere('book', bookId, merged);
  });

  test('correcting a finished book’s count keeps the page of a second reading', async () => {
    await act(a, changeStatus, bookId, 'finished', on('2027-01-05'));
    await syncInTurn(a, b);
    await a.save([set('book', bookId, { status: 'reading', currentPage: 20 })]);
    b.clockError = 60_000;
    await typeInForm(b, { pageCount: '470' });
    expect(b.library.row('book', bookId).currentPage).toBe(470);
    await meet();
    await expectEverywhere('book', bookId, { currentPage: 20, pageCount: 470 });
  });

  test('a read does not start after it ends, nor a loan fall due before it begins', async () => {
    const loanId = newId();
    await a.save([set('loan', loanId, { bookId, borrowerName: 'Komşu', lentAt: '2027-01-01' })]);
    await syncInTurn(a, b);
    await act(a, changeStatus, bookId, 'finished', on('2027-01-05'));
    await act(b, changeStatus, bookId, 'reading', on('2027-01-07'));
    await a.save([set('loan', loanId, { dueAt: '2027-01-03' })]);
    await b.save([set('loan', loanId, { lentAt: '2027-01-06' })]);
    await meet();
    expect(b.library.rows('read')).toMatchObject([{ startedOn: null, finishedOn: '2027-01-05' }]);
    await expectEverywhere('loan', loanId, { lentAt: '2027-01-06', dueAt: '2027-01-06' });
  });

  test('a move stands against a later renumbering', async () => {
    await act(a, placeBooks, [bookId], lower, 0);
    b.clockError = 60_000;
    await act(b, placeBooks, [otherId], upper, 1);
    expect(titlesOn(b, upper)).toEqual(['X', 'Z', 'Y']);
    expect(b.library.row('book', bookId).shelfOrder).not.toBe(9001);
    await meet();
    for (const device of [a, b]) {
      expect(titlesOn(device, upper)).toEqual(['X', 'Z']);
      expect(titlesOn(device, lower)).toEqual(['Y', 'L']);
    }
  });

  test('books put behind a shelf that has moved away stay in their bookcase', async () => {
    const [corner, back] = [newId(), newId()];
    await a.save([set('bookcase', corner, { roomId, name: 'Köşe' })]);
    await act(a, moveShelf, upper, corner);
    await act(b, createBackRow, upper, back);
    await act(b, placeBooks, [otherId], back);
    await meet();
    for (const { library } of [a, b]) {
      expect(locate(library, bookId).bookcase.name).toBe('Köşe');
      expect(locate(library, otherId)).toMatchObject({
        kind: 'shelf',
        bookcase: { id: bookcaseId },
      });
    }
  });

  test('a move of furniture stands against a later renumbering', async () => {
    const third = newId();
    await a.save([set('shelf', third, { bookcaseId, order: 5000 })]);
    await syncInTurn(a, b);
    await act(a, moveFurniture, 'shelf', lower, 0);
    b.clockError = 60_000;
    await act(b, moveFurniture, 'shelf', third, 1);
    await meet();
    expect(orderedShelves(b.library, bookcaseId).map(({ id }) => id)).toEqual([
      lower,
      upper,
      third,
    ]);
  });

  test('renumbering a book that is gone for good is not a refusal', async () => {
    await a.save([{ entity: 'book', entityId: bookId, delete: true }]);
    await act(b, placeBooks, [otherId], upper, 1);
    await meet();
    expect(titlesOn(a, upper)).toEqual(['X', 'Z']);
  });

  test('a late answer from the catalogue fills only what the reader left empty', async () => {
    const scanned = newId();
    await a.save([set('book', scanned, untitledBook(ISBN))]);
    await syncInTurn(a, b);
    await a.save([set('book', scanned, { title: 'Huzur', year: 1949 })]);
    b.clockError = 60_000;
    const edition = { isbn: ISBN, title: 'HUZUR: roman', year: 2004, publisher: 'Dergâh' };
    await act(b, fillFromEdition, scanned, edition);
    expect(b.library.row('book', scanned)).toMatchObject(edition);
    await meet();
    await expectEverywhere('book', scanned, { title: 'Huzur', year: 1949, publisher: 'Dergâh' });
  });

  test('a price keeps its currency, against another edit and against the shop’s page', async () => {
    const id = newId();
    const url = 'https://shop.example/huzur';
    await a.save([set('wishItem', id, { url, title: 'Huzur', price: 100, unread: true })]);
    await syncInTurn(a, b);
    const wish = a.library.row('wishItem', id);
    await b.save(editWish(wish, { ...wish, price: 9, currency: 'EUR' }));
    a.clockError = 60_000;
    await a.save([set('wishItem', id, { price: 250 })]);
    b.clockError = 120_000;
    await act(b, fillWish, wish, { store: 'Sahaf', price: 12, currency: 'USD' });
    await server.clock.advance(180_000);
    await meet();
    await expectEverywhere('wishItem', id, { price: 250, currency: 'TRY', store: 'Sahaf' });
  });

  test('the shop’s page leaves alone what was typed on either device', async () => {
    const id = newId();
    await a.save([set('wishItem', id, { url: 'https://shop.example/huzur', unread: true })]);
    await syncInTurn(a, b);
    const wish = a.library.row('wishItem', id);
    await a.save(editWish(wish, { ...wish, title: 'Huzur' }));
    await b.save(editWish(wish, { ...wish, price: 90 }));
    await meet();
    await act(b, fillWish, wish, { title: 'İndirim', store: 'Sahaf', price: 12, currency: 'USD' });
    await meet();
    await expectEverywhere('wishItem', id, { title: 'Huzur', price: 90, store: 'Sahaf' });
  });

  test('both add the cat and there is one, however often it was removed', async () => {
    const counts = () => [a, b].map(({ library }) => library.count('roomObject'));
    await addCat(a);
    await removeCat(a);
    for (const round of [1, 2]) {
      b.clockError = round * 60_000;
      await server.clock.advance(b.clockError);
      if (round === 2) await addCat(a);
      await addCat(b);
      await meet();
      expect(counts()).toEqual([1, 1]);
      await act(b, moveObject, catsOn(b)[0].id, { x: 0, depth: 0 });
      await removeCat(a);
      await meet();
      expect(counts()).toEqual([0, 0]);
    }
  });

  test('two cats that 0.1.1 stored show as one, go together, and come back as one', async () => {
    await a.save([0.1, 0.9].map((x) => set('roomObject', newId(), { roomId, type: 'cat', x })));
    await meet();
    expect(catsOn(a)).toHaveLength(1);
    expect(catsOn(b)).toEqual(catsOn(a));
    for (const device of [a, b]) {
      await removeCat(device);
      expect(catsOn(device)).toEqual([]);
      await addCat(device);
    }
    await meet();
    expect(b.library.count('roomObject')).toBe(1);

    await a.save([{ entity: 'roomObject', entityId: catsOn(a)[0].id, delete: true }]);
    await meet();
    for (const device of [a, b]) await addCat(device);
    await meet();
    expect(b.library.count('roomObject')).toBe(1);
  });

  test('a day has one goal, and a book finished twice one read', async () => {
    for (const device of [a, b]) {
      await device.save(setDailyGoal(30, on('2027-01-05')));
      await act(device, changeStatus, bookId, 'finished', on('2027-01-05'));
    }
    await meet();
    expect([a.library.count('goal'), a.library.count('read')]).toEqual([1, 1]);
  });
});

test('a mistyped page count loses no page, also on a restored server', async () => {
  const restore = await backUp(server);
  await a.save([set('book', bookId, { status: 'reading', currentPage: 300 })]);
  await typeInForm(a, { pageCount: '46' });
  await syncInTurn(a, b);
  await expectEverywhere('book', bookId, { currentPage: 46, pageCount: 46 });

  await restore();
  await syncInTurn(await b.start(), a);
  await expectEverywhere('book', bookId, { currentPage: 46, pageCount: 46 });
  await typeInForm(b, { pageCount: '460' });
  expect(b.library.row('book', bookId).currentPage).toBe(300);
  await syncInTurn(b, a);
  await expectEverywhere('book', bookId, { currentPage: 300, pageCount: 460 });
});

test('housekeeping returns to a restored server, and there still yields to the reader', async () => {
  const scanned = newId();
  await a.save([set('book', scanned, untitledBook(ISBN))]);
  await syncInTurn(a, b);
  const restore = await backUp(server);
  await b.save([set('book', scanned, { year: 1949 })]);
  await act(a, fillFromEdition, scanned, { isbn: ISBN, title: 'Huzur', year: 2004 });
  await act(a, placeBooks, [otherId], upper, 1);
  await a.sync();

  await restore();
  await syncInTurn(a, b);
  await expectEverywhere('book', scanned, { title: 'Huzur', year: 1949 });
  expect(titlesOn(b, upper)).toEqual(['X', 'Z', 'Y']);
});

test('housekeeping follows an edit whose time the server corrected, and earlier housekeeping', async () => {
  const renumber = (shelfOrder) => [{ ...set('book', bookId, { shelfOrder }), housekeeping: true }];
  a.clockError = 86_400_000;
  await act(a, placeBooks, [bookId], lower);
  await a.save(renumber(7));
  await syncInTurn(a, b);
  await expectEverywhere('book', bookId, { shelfId: lower, shelfOrder: 7 });
  b.clockError = -86_400_000;
  await b.save(renumber(8));
  await syncInTurn(b, a);
  await expectEverywhere('book', bookId, { shelfId: lower, shelfOrder: 8 });
});

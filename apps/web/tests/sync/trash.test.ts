import { readingLog } from '@rafta/logic/reading';
import { orderedBooks } from '@rafta/logic/shelving';
import { listRefusals } from '@rafta/logic/sync';
import {
  daysLeft,
  dismissLateWork,
  findLateWork,
  purge,
  restore,
  trash,
  trashItems,
} from '@rafta/logic/trash';
import { PEOPLE_LIMITS } from '@rafta/types';
import { listSharedBooks, share } from '@rafta/types/endpoints/circles';
import { getStats } from '@rafta/types/endpoints/community';
import { listBorrowed } from '@rafta/types/endpoints/loans';
import { listNotices } from '@rafta/types/endpoints/notices';
import { expect, test } from 'vitest';
import { SimulatedDevice } from '../../../../dev/harness/simulatedDevice';
import { learnEditions } from '../../src/server/modules/catalogue/own/learnEditions';
import { purgeTrash } from '../../src/server/modules/trash/purge';
import { ownedCopies } from '../../src/server/platform/db/tables/catalogue';
import { shares } from '../../src/server/platform/db/tables/circles';
import { trashedRecords } from '../../src/server/platform/db/tables/trash';
import { DAY } from '../../src/server/platform/services/clock';
import { circleOf, edit, loanTo, newReader, newReaders, record } from '../people/support';
import { serverForTest } from '../support/useServer';

const trashing = (target, trashedAt = new Date().toISOString()) => edit(target, { trashedAt });
const restoring = (target) => edit(target, { trashedAt: null });
const noteIn = (book, text) => record('note', { bookId: book.entityId, text });
const sitting = (book, startedAt) =>
  record('readingSession', { bookId: book.entityId, startedAt, endedAt: startedAt, seconds: 3600 });
const secondsRead = ({ library }) =>
  [...readingLog(library, 'UTC').values()].map((day) => day.seconds);

function lateTexts({ library }) {
  const search = findLateWork(library);
  let step = search.next();
  while (!step.done) step = search.next();
  return step.value.flatMap(({ work }) => work.map(({ row }) => row.text ?? row.title));
}

async function syncInTurn(...devices) {
  for (const device of [...devices, ...devices]) await device.sync();
}

async function twoDevices() {
  const server = await serverForTest();
  const reader = await newReader(server);
  const a = await new SimulatedDevice(reader.call).start();
  const b = await new SimulatedDevice(reader.call).start();
  const book = record('book', { title: 'Huzur' });
  await a.save([book, noteIn(book, 'Eski not'), sitting(book, '2026-05-01T10:00:00Z')]);
  await syncInTurn(a, b);
  async function wait(days) {
    await server.clock.advance(days * DAY);
    await purgeTrash.run(server.context);
  }
  return { server, reader, a, b, book, wait };
}

test.each(['A', 'B'])(
  'offline, A writes a note and B deletes the book; %s syncs first',
  async (first) => {
    const { a, b, book } = await twoDevices();
    await a.save([noteIn(book, 'Kaybolmasın')]);
    await b.save(trash(b.library, 'book', book.entityId));
    await (first === 'A' ? syncInTurn(a, b) : syncInTurn(b, a));
    for (const device of [a, b]) {
      expect([device.library.count('note'), device.replica.queue.unaccepted]).toEqual([0, 0]);
      expect(lateTexts(device)).toEqual(['Kaybolmasın']);
    }

    await a.save(restore(a.library, trashItems(a.library), 'UTC'));
    await syncInTurn(a, b);
    expect(
      b.library
        .rows('note')
        .map(({ text }) => text)
        .sort(),
    ).toEqual(['Eski not', 'Kaybolmasın']);
    expect([lateTexts(b), secondsRead(b)]).toEqual([[], [3600]]);
  },
);

test('the note outlives an offline emptying of the trash, and no minute counts twice', async () => {
  const { a, b, book } = await twoDevices();
  await a.save([noteIn(book, 'Kaybolmasın')]);
  await b.save(trash(b.library, 'book', book.entityId));
  const moment = { now: Date.now(), zone: 'UTC' };
  await b.save(purge(b.library.model, b.library, trashItems(b.library), moment));
  await syncInTurn(a, b);
  expect([lateTexts(b), secondsRead(b)]).toEqual([['Kaybolmasın'], [3600]]);

  await b.save(dismissLateWork(b.library, trashItems(b.library)[0]));
  await syncInTurn(b, a);
  expect([lateTexts(a), a.library.hiddenRows('note').length]).toEqual([[], 2]);
});

test.each([-1000, 0, 1000])(
  'a clock %d days out gets 30 days, and earned days stay',
  async (error) => {
    const { server, reader, a, book, wait } = await twoDevices();
    await reader.push(trashing(book, new Date(Date.now() + error * DAY).toISOString()));
    await wait(29.5);
    await a.sync();
    expect(trashItems(a.library).map((item) => daysLeft(item, Date.now() + 20.5 * DAY))).toEqual([
      10,
    ]);
    expect(secondsRead(a)).toEqual([3600]);

    await wait(1);
    await a.sync();
    expect([a.library.hiddenRows('book'), a.library.hiddenRows('note')]).toEqual([[], []]);
    expect([a.library.count('book'), secondsRead(a)]).toEqual([0, [3600]]);
    expect(await server.context.db.$count(trashedRecords)).toBe(0);
  },
);

test('a note that arrives on the last day gets 30 days, also from a free reader', async () => {
  const { server, reader, a, book, wait } = await twoDevices();
  await a.save([noteIn(book, 'Geç kalan')]);
  await reader.push(trashing(book));
  await wait(29.5);
  await a.sync();
  expect(daysLeft(trashItems(a.library)[0], server.context.clock.now())).toBe(30);
  await wait(29.5);
  await a.sync();
  expect(lateTexts(a)).toEqual(['Geç kalan']);

  await reader.push(restoring(book));
  await wait(31);
  await a.sync();
  expect(a.library.count('note')).toBe(2);
});

test('shares and loans leave circles with the trash and return; books outlast their room', async () => {
  const { server, reader, a, book, wait } = await twoDevices();
  const friend = await newReader(server);
  const circle = await circleOf(reader, friend);
  const room = record('room', { name: 'Salon' });
  const bookcase = record('bookcase', { roomId: room.entityId, name: 'Köşe' });
  const shelf = record('shelf', { bookcaseId: bookcase.entityId });
  const onShelf = (title, shelfOrder) =>
    record('book', { title, shelfId: shelf.entityId, shelfOrder });
  const loan = loanTo(friend, circle, book);
  await reader.push(room, bookcase, shelf, onShelf('Emma', 9), onShelf('Amat', -9), loan);
  for (const { entity: kind, entityId: itemId } of [book, shelf]) {
    await reader.call(share, { params: { circleId: circle.id, kind, itemId } });
  }
  async function seenAfter(...edits) {
    await reader.push(...edits);
    const { books } = await friend.call(listSharedBooks);
    const { loans } = await friend.call(listBorrowed);
    return [books.map(({ title, lent }) => title + (lent ? '*' : '')).join(), loans.length];
  }

  expect(await seenAfter(trashing(room), trashing(book))).toEqual(['', 0]);
  expect(await seenAfter(onShelf('Zorba', 99))).toEqual(['', 0]);
  expect(await seenAfter(restoring(room), restoring(book))).toEqual(['Amat,Emma,Huzur*,Zorba', 1]);
  expect(await seenAfter(trashing(loan), trashing(bookcase))).toEqual(['Huzur', 0]);
  const { notices } = await friend.call(listNotices);
  expect(notices.map(({ kind }) => kind)).toEqual([
    'loan_removed',
    'loan_offered',
    'loan_removed',
    'loan_offered',
  ]);

  await wait(31);
  await a.sync();
  expect(a.library.hiddenRows('shelf')).toEqual([]);
  expect(
    orderedBooks(a.library, null)
      .map(({ title }) => title)
      .join(),
  ).toBe('Huzur,Amat,Emma,Zorba');
});

test('a trashed book counts in no community figure, and teaches the catalogue nothing', async () => {
  const server = await serverForTest();
  await server.clock.set('2090-06-15T09:00:00Z');
  const readers = await newReaders(server, 6);
  const book = record('book', {
    title: 'Huzur',
    authors: ['Tanpınar'],
    pageCount: 200,
    isbn: '9780306406157',
  });
  const read = record('read', { bookId: book.entityId, finished: true, finishedOn: '2090-06-10' });
  for (const reader of readers)
    await reader.push(book, read, sitting(book, '2090-06-10T10:00:00Z'));
  async function figures() {
    await learnEditions.run(server.context);
    const { booksRead, minutesRead, topAuthors } = await readers[0].call(getStats);
    return [
      booksRead,
      minutesRead,
      topAuthors[0].readers,
      await server.context.db.$count(ownedCopies),
    ];
  }
  expect(await figures()).toEqual([6, 360, 6, 6]);
  await readers[0].push(trashing(book));
  expect(await figures()).toEqual([5, 300, 5, 5]);
  await readers[0].push(restoring(book));
  expect(await figures()).toEqual([6, 360, 6, 6]);
});

test('a trashed book makes room for another, and takes its place back when restored', async () => {
  const { reader, book, wait } = await twoDevices();
  await reader.push(...[2, 3, 4, 5].map((number) => record('book', { title: `Cilt ${number}` })));
  await wait(8);
  const { addedAt } = await reader.fieldsOf(book);
  const sixth = record('book', { title: 'Cilt 6' });
  await expect(reader.push(sixth)).rejects.toThrow('book_limit');
  await reader.push(trashing(book));
  await reader.push(sixth, edit(sixth, { year: 2001 }));
  await reader.push(restoring(book), edit(book, { year: 1949 }));
  await expect(reader.push(edit(sixth, { year: 2002 }))).rejects.toThrow('book_locked');
  expect(await reader.fieldsOf(book)).toMatchObject({ addedAt, trashedAt: null, year: 1949 });
});

function furniture() {
  const room = record('room', { name: 'Salon' });
  const bookcase = record('bookcase', { roomId: room.entityId, name: 'Köşe' });
  const shelf = record('shelf', { bookcaseId: bookcase.entityId, label: 'Şiir' });
  const bookOn = (title) => record('book', { title, shelfId: shelf.entityId });
  return { room, bookcase, shelf, bookOn };
}
const deleting = ({ entity, entityId }) => ({ entity, entityId, delete: true });

test('furniture added to a room that is gone is listed as refused, and its books are kept', async () => {
  const { a, b } = await twoDevices();
  const { room, bookcase, shelf, bookOn } = furniture();
  await a.save([room]);
  await syncInTurn(a, b);
  await b.save([deleting(room)]);
  await b.sync();
  await a.save([bookcase, shelf]);
  // The book goes in a later push than its shelf.
  const unsaved = [bookOn('Emma')];
  await a.sync([], () => a.save(unsaved.splice(0)));
  await syncInTurn(a, b);

  const [{ code, groups }] = listRefusals(a.library, a.replica.queue.refused());
  expect(code).toBe('record_deleted');
  expect(groups).toMatchObject([
    [
      { verb: 'add', fields: { name: 'Köşe' } },
      { verb: 'add', fields: { label: 'Şiir' } },
    ],
  ]);
  expect(orderedBooks(b.library, null).map(({ title }) => title)).toContain('Emma');
});

test.each(['room', 'shelf'])(
  'books shelved in a %s that is gone for good are kept whole, and listed until they are shelved',
  async (entity) => {
    const { a, b, book } = await twoDevices();
    const { bookOn, ...pieces } = furniture();
    const other = furniture();
    await a.save([...Object.values(pieces), other.room, other.bookcase, other.shelf]);
    await syncInTurn(a, b);
    await b.save([bookOn('Amat')]);
    await b.save([deleting(pieces[entity])]);
    await b.sync();
    const [emma, movedOn] = [bookOn('Emma'), bookOn('Kar')];
    const shelveElsewhere = (each) => edit(each, { shelfId: other.shelf.entityId });
    await a.save([emma, movedOn, edit(book, { shelfId: pieces.shelf.entityId, year: 1949 })]);
    await a.save([shelveElsewhere(movedOn)]);
    await syncInTurn(a, b);

    const listed = ({ library, replica }) =>
      listRefusals(library, replica.queue.refused()).flatMap(({ code, groups }) =>
        groups.flat().map(({ verb, fields }) => `${code}: ${verb} ${fields.title}`),
      );
    const both = ['reference_detached: move Emma', 'reference_detached: move Huzur'];
    expect([listed(await a.start()), listed(b)]).toEqual([both, []]);
    const unplaced = orderedBooks(b.library, null).map(({ title }) => title);
    expect(unplaced.sort()).toEqual(['Amat', 'Emma', 'Huzur']);
    expect(b.library.row('book', book.entityId).year).toBe(1949);

    await a.replica.updateQueue((queue) => queue.retryRefused(['reference_detached']));
    await a.sync();
    expect(listed(a)).toEqual(both);

    await b.save([shelveElsewhere(emma)]);
    await syncInTurn(b, a);
    expect(listed(a)).toEqual(both.slice(1));
  },
);

test.each(['room', 'shelf'])(
  'a book shelved in a %s that was deleted elsewhere is pointed out',
  async (entity) => {
    const { a, b } = await twoDevices();
    const { bookOn, ...pieces } = furniture();
    const earlier = bookOn('Amat');
    await a.save([...Object.values(pieces), earlier]);
    await syncInTurn(a, b);
    await a.save([bookOn('Emma'), edit(earlier, { year: 2005 })]);
    await b.save(trash(b.library, entity, pieces[entity].entityId));
    await b.sync();
    const { trashVersion } = b.library;
    await syncInTurn(a, b);
    expect([lateTexts(a), lateTexts(b)]).toEqual([['Emma'], ['Emma']]);
    expect(b.library.trashVersion).toBeGreaterThan(trashVersion);

    await a.save(dismissLateWork(a.library, trashItems(a.library)[0]));
    await syncInTurn(a, b);
    expect(lateTexts(b)).toEqual([]);
  },
);

test('what is in the trash leaves room among a circle’s shares', async () => {
  const { server, reader, a, book } = await twoDevices();
  const { id: circleId } = await circleOf(reader);
  const { room, bookcase, shelf } = furniture();
  const many = Array.from({ length: PEOPLE_LIMITS.sharesPerCircle - 1 }, () =>
    record('book', { title: 'Cilt' }),
  );
  await a.save([room, bookcase, shelf, ...many]);
  await a.sync();
  const sharing = ({ entity: kind, entityId: itemId }) => ({ circleId, kind, itemId });
  const shareOne = (item) => reader.call(share, { params: sharing(item) });
  await server.context.db
    .insert(shares)
    .values(many.map((each) => ({ ownerId: reader.id, ...sharing(each) })));
  await shareOne(shelf);
  await expect(shareOne(book)).rejects.toMatchObject({ code: 'too_many_shares' });
  await reader.push(trashing(room));
  await shareOne(book);
});

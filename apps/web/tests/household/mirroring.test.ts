import { isLockedBook } from '@rafta/logic/plans';
import { stampEdits } from '@rafta/logic/sync';
import { trash } from '@rafta/logic/trash';
import { deleteMe, updateMe } from '@rafta/types/endpoints/account';
import { listSharedBooks, share } from '@rafta/types/endpoints/circles';
import { leaveHousehold } from '@rafta/types/endpoints/household';
import { uploadCover } from '@rafta/types/endpoints/media';
import { pushChanges } from '@rafta/types/endpoints/sync';
import { and, eq, inArray } from 'drizzle-orm';
import { range } from 'es-toolkit';
import sharp from 'sharp';
import { expect, test } from 'vitest';
import { moveIn } from '../../../../dev/harness/household';
import { mirroringModule } from '../../src/server/modules/household/mirroring';
import { settleSlice } from '../../src/server/modules/household/mirroring/settling';
import { deleteUnusedCovers } from '../../src/server/modules/media/coverCleanup';
import { countFigures } from '../../src/server/modules/people/figures/countJob';
import { pruneHistory } from '../../src/server/modules/sync/pruneHistory';
import { purgeTrash } from '../../src/server/modules/trash/purge';
import { loanLinks } from '../../src/server/platform/db/tables/circles';
import { readerCounts } from '../../src/server/platform/db/tables/figures';
import { withdrawnBooks } from '../../src/server/platform/db/tables/household';
import { backUp } from '../operation/support';
import { circleOf } from '../people/support';
import { serverForFile, serverForTest } from '../support/useServer';
import { books, change, DAY, edit, remove, rowOf, snapshotOf, valuesOf } from '../sync/support';
import { corner, newMember, refusedCodes, setPlan, sync } from './support';

const server = await serverForFile({ settings: { RAFTA_CODES_PER_HOUR: '1000' } });
const { db } = server.context;

async function couple() {
  const [host, guest] = [await newMember(server), await newMember(server)];
  const [salon, study] = [corner('Salon', 'Huzur'), corner('Çalışma', 'Kar')];
  await host.save(salon.all);
  await guest.save(study.all);
  await sync(host, guest);
  await moveIn(host, guest);
  await sync(host, guest);
  return { host, guest, salon, study, book: salon.book };
}

async function wait(days, ...devices) {
  await server.clock.advance(days * DAY);
  for (const device of devices) device.clockError += days * DAY;
  for (const job of [purgeTrash, pruneHistory, deleteUnusedCovers, ...mirroringModule.jobs])
    await job.run(server.context);
}

/** Sends them as a script would, and gives each one's outcome. */
async function send({ call }, ...edits) {
  const changes = stampEdits(edits, server.context.clock.now() + 1000);
  const { results } = await call(pushChanges, { body: { changes } });
  return results.map(({ outcome, code }) => code ?? outcome);
}

const titles = (device) => valuesOf(device, 'book', 'title');
const noteIn = (book, text = 'Kenar notu') => edit('note', { bookId: book.entityId, text });
const loanOf = (book) =>
  edit('loan', { bookId: book.entityId, borrowerName: 'Üst komşu', lentAt: '2027-01-01' });

test('two members are in one copy at different pages, and share its details', async () => {
  const { host, guest, book, study } = await couple();
  await host.save([change(book, { status: 'reading', currentPage: 300, year: 1949 })]);
  const set = {
    status: 'paused',
    currentPage: 20,
    tags: ['yaz'],
    pageCount: 40,
    shelfId: study.shelf.entityId,
  };
  expect(await send(guest, change(book, set))).toEqual(['applied']);
  await sync(host, guest);
  const shared = { title: 'Huzur', year: 1949, shelfId: study.shelf.entityId };
  expect(rowOf(guest, book)).toMatchObject({ ...shared, ...set, ownerId: host.id });
  expect(rowOf(host, book)).toMatchObject({
    ...shared,
    status: 'reading',
    currentPage: 40,
    tags: [],
    ownerId: null,
  });

  await send(guest, change(book, { pageCount: 400 }));
  await host.sync();
  expect(rowOf(host, book).currentPage).toBe(300);
});

test('only its owner deletes a book, parts with it, hides it or hands it over', async () => {
  const { host, guest, book } = await couple();
  const sets = [
    { trashedAt: new Date().toISOString() },
    { ownership: 'sold' },
    { onlyMe: true },
    { ownerId: null },
  ];
  const outcomes = await send(guest, remove(book), ...sets.map((set) => change(book, set)));
  expect(outcomes).toEqual(Array(5).fill('owner_only'));
  expect(await send(guest, change(book, { year: 1949, ownership: 'owned' }))).toEqual(['applied']);

  await host.save([change(book, { ownerId: guest.id })]);
  await sync(host, guest);
  expect([host, guest].map(({ library }) => library.ownBookCount())).toEqual([0, 2]);
  expect(guest.library.firstBooks(2).at(-1)).toBe(book.entityId);
  expect([...(await send(host, remove(book))), ...(await send(guest, remove(book)))]).toEqual([
    'owner_only',
    'applied',
  ]);
});

test('a book is open or locked by its owner’s plan, and counts toward their five', async () => {
  const { host, guest, book, study } = await couple();
  const more = books(5);
  await host.save(more);
  await sync(host, guest);
  await guest.save([noteIn(more[4], 'Pro varken')]);
  await wait(1, host, guest);
  await setPlan(server, host, 'free');
  await wait(1, host, guest);
  await guest.sync();
  expect(refusedCodes(guest)).toEqual([]);

  const plan = { isFree: false, now: server.context.clock.now() };
  const locked = guest.library.rows('book').filter((row) => isLockedBook(guest.library, row, plan));
  expect(locked.map(({ id }) => id)).toEqual([more[4].entityId]);
  const given = [
    edit('book', { title: 'Hediye', ownerId: host.id }),
    change(study.book, { ownerId: host.id }),
  ];
  expect(await send(guest, noteIn(book), noteIn(more[4]), ...given)).toEqual([
    'applied',
    'book_locked',
    'book_limit',
    'book_limit',
  ]);
  const forGuest = edit('book', { title: 'Hediye', ownerId: guest.id });
  expect(await send(host, noteIn(study.book), forGuest)).toEqual(['applied', 'applied']);

  await send(host, remove(book));
  await guest.sync();
  expect(isLockedBook(guest.library, rowOf(guest, more[4]), plan)).toBe(false);
});

test.each([
  ['hidden', { onlyMe: true }, { onlyMe: false }],
  ['trashed', { trashedAt: '2027-01-01T00:00:00.000Z' }, { trashedAt: null }],
])(
  'a book that is %s stays with whoever wrote in it, and is shared again on its return',
  async (_, away, back) => {
    const { host, guest, book, salon } = await couple();
    await host.save([change(book, { price: 45 }), loanOf(book)]);
    await guest.save([noteIn(book)]);
    await sync(host, guest);
    await host.save([change(book, away)]);
    await sync(host, guest);
    expect(rowOf(guest, book)).toMatchObject({
      title: 'Huzur',
      ownerId: null,
      ownership: 'neverOwned',
      shelfId: null,
      price: null,
    });
    expect([guest.library.count('note'), guest.library.count('loan')]).toEqual([1, 0]);

    await host.save([change(book, back)]);
    await sync(host, guest);
    expect(rowOf(guest, book)).toMatchObject({
      ownerId: host.id,
      ownership: 'owned',
      shelfId: salon.shelf.entityId,
      price: 45,
    });
    expect([guest.library.count('note'), guest.library.count('loan')]).toEqual([1, 1]);
  },
);

test('a device that stays offline for months after parting loses nothing, even without Pro', async () => {
  const { host, guest, book, salon } = await couple();
  await guest.save(books(5));
  await guest.sync();
  await setPlan(server, guest, 'free');
  await guest.sync();
  await host.call(leaveHousehold);
  await wait(1, guest);
  await send(host, change(book, { title: 'Sonradan' }));
  await wait(80, guest);
  await guest.save([noteIn(book), change(book, { status: 'finished' })]);
  await guest.sync();

  expect(refusedCodes(guest)).toEqual([]);
  expect(rowOf(guest, book)).toMatchObject({
    title: 'Huzur',
    ownership: 'neverOwned',
    status: 'finished',
  });
  expect(valuesOf(guest, 'note', 'text')).toEqual(['Kenar notu']);
  expect(rowOf(guest, salon.room)).toBeUndefined();
  expect(await send(guest, noteIn(book))).toEqual(['book_locked']);

  const remembered = () => db.$count(withdrawnBooks, eq(withdrawnBooks.readerId, host.id));
  expect(await remembered()).toBe(1 + 5);
  await wait(300);
  expect(await remembered()).toBe(0);
});

test('each side keeps its books in their places, with the furniture that they stand in', async () => {
  const { host, guest, salon, study } = await couple();
  await guest.save([change(study.book, { shelfId: salon.shelf.entityId })]);
  await guest.sync();
  await guest.save([edit('book', { title: 'Hediye', ownerId: host.id })]);
  await guest.call(leaveHousehold);
  await sync(host, guest);
  expect([titles(host), valuesOf(host, 'room', 'name')]).toEqual([['Huzur'], ['Salon']]);
  expect([titles(guest), valuesOf(guest, 'room', 'name')]).toEqual([
    ['Hediye', 'Kar'],
    ['Salon', 'Çalışma'],
  ]);
  expect(valuesOf(guest, 'book', 'ownerId')).toEqual([null, null]);
  expect(rowOf(guest, study.book).shelfId).toBe(salon.shelf.entityId);

  await guest.save(trash(guest.library, 'room', salon.room.entityId));
  await guest.sync();
  await moveIn(guest, host);
  await sync(host, guest);
  for (const device of [host, guest])
    expect(device.library.count('book', salon.shelf.entityId)).toBe(2);
});

test('libraries from one archive show each book once, and part with their own details', async () => {
  const [host, guest] = [await newMember(server), await newMember(server)];
  const { book, all } = corner('Salon', 'Huzur');
  const study = corner('Çalışma', 'Kar');
  const own = { price: 90, edition: 'İlk', status: 'finished', shelfId: study.shelf.entityId };
  await host.save([...all, change(book, { price: 45, year: 1949 })]);
  await guest.save([...all, ...study.all, change(book, { ...own, year: 1950 })]);
  await sync(host, guest);
  await moveIn(host, guest);
  await sync(host, guest);
  expect(titles(guest)).toEqual(['Huzur', 'Kar']);
  expect(rowOf(guest, book)).toMatchObject({ ownerId: host.id, price: 45, status: 'finished' });
  expect(rowOf(host, book)).toMatchObject({ price: 45, edition: 'İlk', status: 'want' });

  await send(guest, change(book, { year: 1972 }));
  await guest.call(leaveHousehold);
  await sync(host, guest);
  expect(rowOf(guest, book)).toMatchObject({
    ...own,
    year: 1972,
    ownerId: null,
    ownership: 'owned',
  });
  expect(rowOf(host, book)).toMatchObject({ price: 45, shelfId: book.set.shelfId });
});

test('furniture that a housemate deletes sends hidden books to Unplaced too', async () => {
  const { host, guest, salon } = await couple();
  const shelfId = salon.shelf.entityId;
  await host.save(
    range(120).map((nth) => edit('book', { title: 'Cilt', shelfId, onlyMe: nth < 60 })),
  );
  await sync(host, guest);
  await guest.save(trash(guest.library, 'room', salon.room.entityId));
  await sync(guest, host);
  expect(host.library.count('book', null)).toBe(121);
  await wait(31, host, guest);
  await sync(host, guest);
  for (const { library } of [host, guest]) {
    expect(library.record('shelf', shelfId).deleted).toBe(true);
    expect(library.referrers('book', shelfId)).toEqual([]);
  }
  expect([host, guest].map(({ library }) => library.count('book', null))).toEqual([121, 61]);
});

test('housemates see a nickname, and the wishes and reading that are shown to them', async () => {
  const { host, guest, book } = await couple();
  const wish = edit('wishItem', { title: 'Beş Şehir', url: '', shown: true });
  await guest.save([
    wish,
    edit('wishItem', { url: '' }),
    change(book, { status: 'reading', showsReading: true }),
  ]);
  await guest.call(updateMe, { body: { nickname: 'gececi' } });
  await sync(guest, host);
  const shown = () => [valuesOf(host, 'housemateWish', 'title'), rowOf(host, book).readBy];
  expect(valuesOf(host, 'housemate', 'nickname')).toEqual(['gececi']);
  expect(shown()).toEqual([['Beş Şehir'], [guest.id]]);
  await guest.save([change(wish, { shown: false }), change(book, { status: 'finished' })]);
  await sync(guest, host);
  expect(shown()).toEqual([[], []]);
});

test('a cover outlives the account of the housemate who took it', async () => {
  const { host, guest, book } = await couple();
  const body = await sharp({ create: { width: 40, height: 60, channels: 3, background: 'teal' } })
    .jpeg()
    .toBuffer();
  const cover = await guest.call(uploadCover, { body });
  await send(guest, change(book, cover));
  await guest.call(deleteMe);
  await wait(40, host);
  await host.sync();
  expect(titles(host)).toEqual(['Huzur']);
  expect((await fetch(server.url + rowOf(host, book).coverUrl)).status).toBe(200);
  await send(host, remove(book));
  await wait(40);
  expect((await fetch(server.url + cover.coverUrl)).status).toBe(404);
});

test('the community counts a book once, for its owner', async () => {
  const { host, guest } = await couple();
  await countFigures.run(server.context);
  const counts = await db
    .select()
    .from(readerCounts)
    .where(
      and(eq(readerCounts.kind, 'books'), inArray(readerCounts.readerId, [host.id, guest.id])),
    );
  expect(counts.map(({ amount }) => amount)).toEqual([1, 1]);
});

test('after a rollback, a housemate’s device neither deletes a hidden book nor gets it back', async () => {
  const { host, guest, book } = await couple();
  await host.save([loanOf(book)]);
  await sync(host, guest);
  const rollBack = await snapshotOf(server);
  const lost = edit('book', { title: 'Yeni' });
  await host.save([change(book, { onlyMe: true }), lost]);
  await sync(host, guest);
  await guest.save([noteIn(lost)]);
  await guest.sync();
  await rollBack();
  await sync(guest, host);
  expect([titles(host), host.library.count('loan')]).toEqual([['Huzur', 'Kar', 'Yeni'], 1]);
  expect([titles(guest), guest.library.count('note')]).toEqual([['Kar', 'Yeni'], 1]);
  expect([...refusedCodes(host), ...refusedCodes(guest)]).toEqual([]);
});

test('a restore shows no book that was hidden before its owner joined', async () => {
  const own = await serverForTest();
  const [host, guest] = [await newMember(own), await newMember(own)];
  const [diary, novel] = books(2);
  await host.save([diary, novel]);
  await host.sync();
  const restore = await backUp(own);
  await host.save([change(diary, { onlyMe: true })]);
  await host.sync();
  await moveIn(host, guest);
  await guest.sync();
  await guest.save([noteIn(novel)]);
  await guest.sync();
  await restore();
  await guest.sync();
  expect([titles(guest), guest.library.count('note')]).toEqual([['Cilt 1'], 1]);
});

test('a loan that a housemate makes is offered once, from the owner', async () => {
  const { host, guest, book, salon } = await couple();
  const friend = await newMember(server);
  const circle = await circleOf(host, guest, friend);
  await guest.call(share, {
    params: { circleId: circle.id, kind: 'shelf', itemId: salon.shelf.entityId },
  });
  const loan = loanOf(book);
  await send(guest, change(loan, { ...loan.set, borrowerName: friend.nickname }));
  const links = await db.select().from(loanLinks).where(eq(loanLinks.borrowerId, friend.id));
  expect(links).toMatchObject([{ lenderId: host.id }]);
  expect((await friend.call(listSharedBooks)).books).toEqual([]);
});

test('a parting that stops halfway is finished by a job', async () => {
  const { host, guest } = await couple();
  await send(host, ...books(200));
  await guest.call(leaveHousehold);
  const withdrawn = () => db.$count(withdrawnBooks, eq(withdrawnBooks.readerId, guest.id));
  while ((await withdrawn()) === 0)
    await db.transaction((tx) => settleSlice(tx, guest.id, server.context));
  expect(await withdrawn()).toBeLessThan(201);
  await wait(0);
  expect(await withdrawn()).toBe(201);
});

test('housemates who write at once never wait on each other in a circle', async () => {
  const { host, guest, book } = await couple();
  const writes = range(20).map((nth) =>
    send(nth % 2 ? host : guest, change(book, { year: 1900 + nth })),
  );
  expect((await Promise.all(writes)).flat()).toEqual(Array(20).fill('applied'));
  await sync(host, guest);
  expect(rowOf(host, book).year).toBe(rowOf(guest, book).year);
});

import { followMerges, markAsSeparate, mergeBooks } from '@rafta/logic/copies';
import { changeStatus, readsOf, updatePage } from '@rafta/logic/reading';
import { findLateWork, trashItems } from '@rafta/logic/trash';
import { expect, test } from 'vitest';
import { finish, TODAY, WORDS } from '../../../../packages/logic/tests/copies/support';
import { serverForTest } from '../support/useServer';
import { change, Devices, edit, valuesOf } from './support';

async function twoDevices() {
  const devices = new Devices(await serverForTest());
  const [phone, tablet] = [await devices.add(), await devices.add()];
  const copies = [1, 2, 3].map(() => edit('book', { title: 'Huzur', pageCount: 400 }));
  const ids = copies.map(({ entityId }) => entityId);
  await phone.save([
    ...copies,
    ...ids.map((bookId, nth) => edit('note', { bookId, text: `${nth}` })),
  ]);
  await phone.save(
    changeStatus(phone.library, ids[1], 'reading', { ...TODAY, date: '2027-01-01' }),
  );
  await devices.sync();

  /** Both devices pass on what they find, before either hears that the other has. */
  async function settle() {
    for (let round = 0; round < 3; round++) {
      await devices.sync();
      for (const device of devices.all) await device.save(followMerges(device.library, WORDS));
    }
    const newcomer = await devices.converge();
    expect(followMerges(newcomer.library, WORDS)).toEqual([]);
    expect(finish(findLateWork(newcomer.library, trashItems(newcomer.library)))).toEqual([]);
    return newcomer;
  }
  const merge = (device, kept, other) =>
    device.save(mergeBooks(device.library, ids[kept], ids[other], WORDS));
  return { phone, tablet, copies, ids, merge, settle };
}

test('what an offline device does to a merged-away copy reaches the book that stays', async () => {
  const { phone, tablet, copies, ids, merge, settle } = await twoDevices();
  await merge(phone, 2, 1);
  await merge(phone, 0, 2);
  await phone.sync(['replyLost']);

  const bookId = ids[1];
  await tablet.save([
    edit('note', { bookId, text: 'Vapurda yazıldı' }),
    edit('review', { bookId, text: 'Bir İstanbul romanı', stars: 5 }),
    change(copies[1], { tags: ['vapur'] }),
    ...changeStatus(tablet.library, bookId, 'finished', TODAY),
  ]);
  const device = await settle();

  const books = device.library.rows('book');
  expect(books).toMatchObject([{ id: ids[0], tags: ['vapur'], status: 'finished' }]);
  expect(valuesOf(device, 'note', 'text')).toEqual(['0', '1', '2', 'Vapurda yazıldı']);
  expect(device.library.rows('review')).toMatchObject([{ text: 'Bir İstanbul romanı', stars: 5 }]);
  expect(readsOf(device.library, books[0], TODAY.zone)).toMatchObject([
    { startedOn: '2027-01-01', finishedOn: TODAY.date },
  ]);
});

test('a page typed offline does not reopen a book that was finished after it', async () => {
  const { phone, tablet, ids, merge, settle } = await twoDevices();
  const moment = { now: Date.now(), zone: TODAY.zone };
  await tablet.save(updatePage(tablet.library, ids[1], { page: 60 }, moment));
  await merge(phone, 0, 1);
  await phone.save(changeStatus(phone.library, ids[0], 'finished', TODAY));
  const { library } = await settle();
  expect(readsOf(library, library.row('book', ids[0]), TODAY.zone)).toMatchObject([
    { finished: true },
  ]);
});

test.each([
  ['the same way', 0, 1],
  ['opposite ways', 1, 0],
])('two devices that merge a pair %s end with one book', async (_, kept, other) => {
  const { phone, tablet, merge, settle } = await twoDevices();
  await merge(phone, 0, 1);
  await merge(tablet, kept, other);
  const device = await settle();
  expect(valuesOf(device, 'book', 'status')).toEqual(['reading', 'want']);
  expect(valuesOf(device, 'note', 'text')).toEqual(['0', '1', '2']);
  expect(valuesOf(device, 'read', 'startedOn')).toEqual(['2027-01-01']);
});

test('copies that two devices call separate are marked once', async () => {
  const { phone, tablet, settle } = await twoDevices();
  for (const device of [phone, tablet])
    await device.save(markAsSeparate(device.library.rows('book')));
  expect((await settle()).library.count('dismissal')).toBe(3);
});

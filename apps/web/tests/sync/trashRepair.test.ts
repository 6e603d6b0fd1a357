// Where deleting for good meets a rollback, or a device that was away.
import { orderedBooks } from '@rafta/logic/shelving';
import { purge, restore, trash, trashItems } from '@rafta/logic/trash';
import { describe, expect, test } from 'vitest';
import { purgeTrash } from '../../src/server/modules/trash/purge';
import { serverForTest } from '../support/useServer';
import { change, contentOf, Devices, edit, snapshotOf, valuesOf } from './support';

const room = edit('room', { name: 'Salon' });
const bookcase = edit('bookcase', { name: 'Köşe', roomId: room.entityId });
const shelf = edit('shelf', { bookcaseId: bookcase.entityId });
const [book, ...neighbours] = ['Huzur', 'Amat', 'Emma'].map((title, shelfOrder) =>
  edit('book', { title, shelfId: shelf.entityId, shelfOrder }),
);
const noteOf = (text) => edit('note', { bookId: book.entityId, text });

const trashOn = (device, { entity, entityId }) =>
  device.save(trash(device.library, entity, entityId));
const restoreAll = (device) =>
  device.save(restore(device.library, trashItems(device.library), 'UTC'));
function emptyTrash(device) {
  const { library } = device;
  return device.save(
    purge(library.model, library, trashItems(library), { now: Date.now(), zone: 'UTC' }),
  );
}

async function twoDevices() {
  const devices = new Devices(await serverForTest());
  const [phone, tablet] = [await devices.add(), await devices.add()];
  await phone.save([room, bookcase, shelf, book, ...neighbours, noteOf('Eski not')]);
  const whole = contentOf(await devices.converge());
  return { devices, phone, tablet, whole };
}

describe.each([
  ['at once', 0],
  ['after the tombstones have gone', 31],
])('a book and a room that expired come back whole, from a device that returns %s,', (_, days) => {
  async function withTrash() {
    const { devices, phone, tablet, whole } = await twoDevices();
    for (const doomed of [book, room]) await trashOn(phone, doomed);
    await devices.sync();
    async function expireAndExpectWhole() {
      await purgeTrash.run(devices.server.context);
      await tablet.sync();
      expect([trashItems(tablet.library), tablet.library.count('book')]).toEqual([[], 2]);
      await devices.wait(days);
      const laptop = await devices.converge();
      expect(contentOf(laptop)).toEqual(whole);
      expect(orderedBooks(laptop.library, shelf.entityId)).toHaveLength(3);
    }
    return { devices, phone, expireAndExpectWhole };
  }

  test('if a copied database lost their restoring', async () => {
    const { devices, phone, expireAndExpectWhole } = await withTrash();
    const putBack = await snapshotOf(devices.server);
    await restoreAll(phone);
    await phone.sync();
    await devices.wait(40);
    await putBack();
    await expireAndExpectWhole();
  });

  test('if they were restored offline', async () => {
    const { devices, phone, expireAndExpectWhole } = await withTrash();
    await restoreAll(phone);
    await devices.wait(31);
    await expireAndExpectWhole();
  });
});

test('a server that starts on an old copy gives its overdue trash 30 days more', async () => {
  const { devices, phone } = await twoDevices();
  const { context } = devices.server;
  async function trashAfter(days) {
    await devices.wait(days);
    for (const { onStart } of context.modules) await onStart?.(context);
    await purgeTrash.run(context);
    return trashItems((await devices.converge()).library).length;
  }
  await trashOn(phone, book);
  await phone.sync();
  expect([await trashAfter(40), await trashAfter(29.5), await trashAfter(1)]).toEqual([1, 1, 0]);
});

test('emptying the trash spares a book with any edit that the reader had not seen', async () => {
  const { devices, phone, tablet } = await twoDevices();
  await phone.save([change(book, { publisher: 'Dergâh' })]);
  await trashOn(tablet, book);
  await emptyTrash(tablet);
  expect(trashItems((await devices.converge()).library)).toMatchObject([
    { row: { publisher: 'Dergâh' } },
  ]);
  await emptyTrash(tablet);
  expect(trashItems((await devices.converge()).library)).toEqual([]);
});

test('an emptying that a rollback lost does not take a note written since', async () => {
  const { devices, phone, tablet } = await twoDevices();
  const rollBack = await snapshotOf(devices.server);
  await trashOn(phone, book);
  await emptyTrash(phone);
  await phone.sync();
  await rollBack();
  await tablet.save([noteOf('Kaybolmasın')]);
  await tablet.sync();
  expect((await devices.converge()).library.count('book')).toBe(2);
  await restoreAll(phone);
  expect(valuesOf(await devices.converge(), 'note', 'text')).toEqual(['Kaybolmasın']);
});

test('an undone move keeps its place, though the other shelf is emptied from the trash', async () => {
  const { devices, phone, tablet, whole } = await twoDevices();
  const other = edit('shelf', { bookcaseId: bookcase.entityId });
  await phone.save([other, change(book, { shelfId: other.entityId, shelfOrder: 7 })]);
  await devices.sync();
  await phone.save([
    { ...change(book, { shelfId: shelf.entityId, shelfOrder: 0 }), housekeeping: true },
  ]);
  await trashOn(tablet, other);
  await emptyTrash(tablet);
  expect(contentOf(await devices.converge())).toEqual(whole);
});

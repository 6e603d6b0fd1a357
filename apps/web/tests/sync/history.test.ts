import { pullRecords } from '@rafta/types/endpoints/sync';
import { eq } from 'drizzle-orm';
import { expect, test } from 'vitest';
import { countFigures } from '../../src/server/modules/people/figures/countJob';
import { readers } from '../../src/server/platform/db/tables/account';
import { countedRecords } from '../../src/server/platform/db/tables/figures';
import { appliedChanges, libraryWrites, records } from '../../src/server/platform/db/tables/sync';
import { serverForTest } from '../support/useServer';
import {
  books,
  change,
  Devices,
  edit,
  forgetPauses,
  remove,
  rowOf,
  snapshotOf,
  valuesOf,
} from './support';

async function twoDevices(edits) {
  const devices = new Devices(await serverForTest());
  const [phone, tablet] = [await devices.add(), await devices.add()];
  const { db } = devices.server.context;
  await db.update(readers).set({ plan: 'pro_life' });
  await phone.save(edits);
  await devices.sync();
  return { devices, phone, tablet, db };
}

async function send(device, ...saves) {
  for (const edits of saves) {
    await device.save(edits);
    await device.sync();
  }
}

const nextPull = ({ call, replica }) => call(pullRecords, { query: { cursor: replica.cursor } });

test('after many edits and undone imports, server and devices return to the library’s size', async () => {
  const live = books(50);
  const { devices, phone, tablet, db } = await twoDevices(live);
  const size = tablet.storage.characters;
  for (let round = 0; round < 3; round++) {
    const imported = books(400);
    await send(phone, imported);
    await tablet.sync();
    await send(phone, imported.map(remove));
  }
  for (let year = 1; year <= 120; year++)
    await send(
      phone,
      live.slice(0, 10).map((book) => change(book, { year })),
    );
  await tablet.sync();
  expect((await phone.call(pullRecords)).records).toHaveLength(50);
  expect(tablet.storage.characters).toBeGreaterThan(5 * size);

  await devices.wait(29);
  expect(await db.$count(records)).toBe(1250);
  await devices.wait(2);
  expect([await db.$count(records), await db.$count(appliedChanges)]).toEqual([50, 10]);
  // The longest pauses, the latest push, and the two versions that each device's cursor may hold.
  expect(await db.$count(libraryWrites)).toBeLessThanOrEqual(100 + 1 + 2 * 2);
  expect(await nextPull(tablet)).not.toHaveProperty('reset');
  await devices.converge();
  for (const { storage } of devices.all) {
    expect(storage.characters).toBeLessThan(1.1 * size);
    expect(storage.values.size).toBe(3);
  }
});

test('a first pull tells of a deletion made between its pages', async () => {
  const added = books(3);
  const { phone } = await twoDevices(added);
  const { cursor } = await phone.call(pullRecords, { query: { size: 1 } });
  await send(phone, [remove(added[0])]);
  const rest = await phone.call(pullRecords, { query: { cursor } });
  expect(rest.records.map(({ deleted }) => deleted)).toEqual([undefined, undefined, true]);
});

test('a device that never saw a deletion can use the id again', async () => {
  const [book] = books(1);
  const { devices, phone } = await twoDevices([book]);
  await send(phone, [remove(book)]);
  await devices.wait(1);
  await send(await devices.add(), [], [change(book, { title: 'Arşivden' })]);
  expect(valuesOf(await devices.converge(), 'book', 'title')).toEqual(['Arşivden']);
});

test('a device that was away for a year revives nothing, and loses none of its work', async () => {
  const room = edit('room', { name: 'Salon' });
  const bookcase = edit('bookcase', { name: 'Pencere yanı', roomId: room.entityId });
  const shelf = edit('shelf', { bookcaseId: bookcase.entityId });
  const [kept, gone, untouched, unconfirmed] = books(4);
  const { devices, phone, tablet, db } = await twoDevices([
    room,
    bookcase,
    shelf,
    kept,
    gone,
    untouched,
  ]);
  await tablet.save([unconfirmed]);
  await tablet.sync(['replyLost']);
  const shelved = edit('book', { title: 'Yeni', shelfId: shelf.entityId });
  await tablet.save([
    shelved,
    change(kept, { title: 'Kalan' }),
    change(gone, { title: 'Dirilmesin' }),
    edit('note', { bookId: gone.entityId, text: 'kaybolmasın' }),
  ]);
  await send(phone, [], [room, gone, untouched, unconfirmed].map(remove), [
    change(kept, { year: 1949 }),
  ]);
  await devices.wait(365);
  expect(await db.$count(records)).toBe(1);

  expect(await nextPull(tablet)).toHaveProperty('reset');
  expect(await nextPull(tablet)).not.toHaveProperty('rolledBack');
  await devices.converge([
    { refused: 'reference_detached', change: { set: { shelfId: shelf.entityId } } },
    { refused: 'record_deleted', change: { set: { title: 'Dirilmesin' } } },
    { refused: 'record_deleted', change: { set: { text: 'kaybolmasın' } } },
  ]);
  expect(valuesOf(phone, 'book', 'title')).toEqual(['Kalan', 'Yeni']);
  expect([rowOf(phone, kept).year, rowOf(phone, shelved).shelfId]).toEqual([1949, null]);
});

test.each(['remembered', 'forgotten'])(
  'a year after a %s rollback, a device brings back what was lost and not what was deleted',
  async (rollback) => {
    const [kept, gone] = books(2);
    const { devices, phone, tablet } = await twoDevices([kept, gone]);
    const rollBack = await snapshotOf(devices.server);
    await send(tablet, [edit('book', { title: 'Kayıp' })]);
    await devices.wait(1);
    await rollBack();
    await send(phone, [remove(gone)]);
    for (let year = 1; year <= 110; year++) await send(phone, [change(kept, { year })]);
    if (rollback === 'forgotten') await forgetPauses(devices.server);
    await devices.wait(365);

    expect(await nextPull(tablet)).toHaveProperty('rolledBack');
    expect(valuesOf(await devices.converge(), 'book', 'title')).toEqual(['Cilt 0', 'Kayıp']);
  },
);

test('a device that only reads, and missed its last reply, is not taken for a sign of a rollback', async () => {
  const [kept, gone] = books(2);
  const { devices, phone, tablet } = await twoDevices([kept, gone]);
  const edits = (...years) => years.map((year) => [change(kept, { year })]);
  await send(phone, ...edits(1, 2));
  await tablet.sync(['replyLost']);
  await send(phone, [remove(gone)], ...edits(3, 4));
  await forgetPauses(devices.server);
  await devices.wait(365);

  expect(await nextPull(tablet)).not.toHaveProperty('rolledBack');
  expect(valuesOf(await devices.converge(), 'book', 'title')).toEqual(['Cilt 0']);
});

test('a tombstone stays until the community’s figures have counted it', async () => {
  const [kept, gone] = books(2);
  const { devices, phone, db } = await twoDevices([kept, gone]);
  await devices.server.signIn(devices.email, 'Mümtaz');
  await countFigures.run(devices.server.context);
  await send(phone, [remove(gone)], [change(kept, { year: 1949 })]);
  const tombstones = () => db.$count(records, eq(records.id, gone.entityId));
  await devices.wait(31);
  expect(await tombstones()).toBe(1);
  await countFigures.run(devices.server.context);
  await devices.wait(1);
  expect([await tombstones(), await db.$count(countedRecords)]).toEqual([0, 1]);
});

import { cpSync, readFileSync, rmSync } from 'node:fs';
import { join } from 'node:path';
import { newId } from '@rafta/logic/ids';
import { recordPurchase } from '@rafta/types/endpoints/purchases';
import { pullRecords, pushChanges } from '@rafta/types/endpoints/sync';
import { sql } from 'drizzle-orm';
import { describe, expect, test } from 'vitest';
import { SimulatedDevice } from '../../../../dev/harness/simulatedDevice';
import { purgeTrash } from '../../src/server/modules/trash/purge';
import { libraries } from '../../src/server/platform/db/tables/sync';
import { rafta, scratchFolder } from '../operation/support';
import { onPostgres, serverForTest } from '../support/useServer';
import {
  books,
  change,
  contentOf,
  Devices,
  edit,
  remove,
  rowOf,
  snapshotOf,
  valuesOf,
} from './support';

const RELEASED = join(import.meta.dirname, '../operation/fixtures/0.1.1');
const released = (name) => JSON.parse(readFileSync(join(RELEASED, name), 'utf8'));

const notesIn = (some) =>
  some.map(({ entityId }) => edit('note', { bookId: entityId, text: 'not' }));

async function restore(server, file) {
  expect((await rafta(server, 'restore', file)).failure).toBeUndefined();
}

/** A reader in release 0.1.1's backup, on the day that it was made. The default is on trial. */
async function releasedReader(email = 'komsu@example.org') {
  const { writtenAt } = released('expected.json');
  const [server, file] = [await serverForTest(), join(RELEASED, 'backup.jsonl.gz')];
  await restore(server, file);
  await server.clock.set(writtenAt);
  return { devices: new Devices(server, email), file };
}

async function readerWithTwentyBooks() {
  const devices = new Devices(await serverForTest());
  await (await devices.add()).save(books(20, 'Eski'));
  await devices.sync();
  const file = join(await scratchFolder(), 'backup');
  await rafta(devices.server, 'backup', file);
  return { devices, file };
}

describe('after the trial has ended, a restore', () => {
  test.each([
    ['this release', 'over the database', readerWithTwentyBooks],
    ['this release', 'after its loss', readerWithTwentyBooks],
    ['0.1.1', 'over the database', releasedReader],
    ['0.1.1', 'after its loss', releasedReader],
  ])('of a backup by %s, %s, gets back 300 books and 50 notes', async (_, how, begin) => {
    const { devices, file } = await begin();
    const phone = await devices.add();
    const added = books(300);
    await phone.save([...added, ...notesIn(added.slice(100, 150))]);
    await devices.sync();
    await devices.wait(8);
    const before = contentOf(await devices.converge());

    if (how === 'after its loss') {
      const now = new Date(devices.server.context.clock.now()).toISOString();
      devices.server = await serverForTest();
      await devices.server.clock.set(now);
    }
    await restore(devices.server, file);
    // A sign-in after the trial has no grace, so only the seals can bring these back.
    for (const device of devices.all) await devices.signIn(device);
    expect(contentOf(await devices.converge())).toEqual(before);

    await phone.save([change(added[9], { year: 2000 }), ...books(1)]);
    await devices.converge([{ refused: 'book_locked' }, { refused: 'book_limit' }]);
  });

  test('takes back as many of 0.1.1’s unsealed records as the replaced database had more', async () => {
    const { devices, file } = await releasedReader(released('expected.json').email);
    const { db, clock } = devices.server.context;
    const store = released('device.json');
    const [first, ...others] = JSON.parse(store['records/book/0']);
    const later = books(11).map(({ entityId }) => ({ ...first, id: entityId }));
    await db
      .update(libraries)
      .set({ sequence: sql`sequence + 10`, unsealedSequence: sql`sequence + 10` });
    await devices.wait(370);
    await restore(devices.server, file);

    const phone = await devices.signIn(new SimulatedDevice(devices.server.call));
    phone.storage.values = new Map(
      Object.entries(store).filter(([key]) => !key.startsWith('queue/')),
    );
    phone.storage.values.set(
      'header',
      JSON.stringify({ format: 1, cursor: 'first.28', latestStampAt: clock.now() }),
    );
    phone.storage.values.set('records/book/0', JSON.stringify([first, ...others, ...later]));
    devices.all.push(await phone.start());
    const held = phone.library.count('book');
    const { library } = await devices.converge([{ refused: 'book_limit' }]);
    expect(library.count('book')).toBe(held - 1);
  });

  test('leaves a reader the Pro that they bought after the backup', async () => {
    const { devices, file } = await readerWithTwentyBooks();
    const [phone] = devices.all;
    await devices.wait(8);
    await phone.call(recordPurchase, { body: { receipt: `local:lifetime:paid:${newId()}` } });
    await restore(devices.server, file);
    await phone.save(books(1));
    expect((await devices.converge()).library.count('book')).toBe(21);
  });

  test('lets no client past the five books by claiming that it lost some', async () => {
    const { devices, file } = await readerWithTwentyBooks();
    const [phone] = devices.all;
    const neighbour = await new Devices(devices.server).add();
    const newest = async (device) => {
      await device.save(books(1));
      await device.sync();
      return (await device.call(pullRecords)).records.at(-1);
    };
    const [lost, foreign] = [await newest(phone), await newest(neighbour)];
    const [locked, deleted] = (await phone.call(pullRecords)).records.slice(10);
    await devices.wait(8);
    await phone.sync();
    await restore(devices.server, file);

    const send = async ({ entity, id, fields, stamps, seal }, rest) => {
      const at = new Date().toISOString();
      const sent = {
        id: newId(),
        entity,
        entityId: id,
        at,
        ...(rest ?? { set: fields, restores: { stamps, seal } }),
      };
      const [result] = (await phone.call(pushChanges, { body: { changes: [sent] } })).results;
      return result.code ?? result.outcome;
    };
    const retitled = (record) => ({
      ...record,
      fields: { ...record.fields, title: 'Başka' },
      stamps: { ...record.stamps, title: `${new Date().toISOString()}/${newId()}` },
    });
    expect(await send({ ...lost, seal: undefined })).toBe('book_limit');
    expect(await send({ ...lost, id: newId() })).toBe('book_limit');
    expect(await send(retitled(lost))).toBe('book_limit');
    expect(await send(foreign)).toBe('book_limit');
    expect(await send(retitled(locked))).toBe('book_locked');
    expect(await send({ ...lost, stamps: { '*': 'yesterday' } })).toBe('invalid_change');
    expect(await send(lost)).toBe('applied');

    // A genuine seal of a write that was never lost brings nothing back.
    await send(deleted, { delete: true });
    await send({ entity: 'room', id: newId() }, { set: { name: 'Salon' } });
    await devices.wait(31);
    await send(deleted);
    const ids = (await phone.call(pullRecords)).records.map(({ id }) => id);
    expect([ids.includes(lost.id), ids.includes(deleted.id)]).toEqual([true, false]);
  });
});

describe('data that goes back in time unannounced', () => {
  const book = edit('book', { title: 'Huzur' });
  const [note, doomed] = notesIn([book, book]);

  async function twoDevices(options) {
    const devices = new Devices(await serverForTest(options));
    const [phone, tablet] = [await devices.add(), await devices.add()];
    await phone.save([book, note, doomed]);
    await devices.sync();
    return { devices, phone, tablet };
  }

  test.skipIf(onPostgres)('is noticed when a copy of the data folder is put back', async () => {
    const [dataDir, copy] = [await scratchFolder(), await scratchFolder()];
    const { devices, phone, tablet } = await twoDevices({ dataDir });
    async function whileStopped(work) {
      await devices.server.close();
      work();
      devices.server = await serverForTest({ dataDir });
      for (const device of devices.all) await devices.signIn(device);
    }
    await whileStopped(() => cpSync(dataDir, copy, { recursive: true }));
    await phone.save(books(10, 'Önce'));
    await phone.sync();
    await whileStopped(() => {
      rmSync(dataDir, { recursive: true });
      cpSync(copy, dataDir, { recursive: true });
    });
    await tablet.save(books(30, 'Sonra'));
    await tablet.sync();
    await phone.save(books(1));
    expect((await devices.converge()).library.count('book')).toBe(42);
  });

  test('is noticed once the sequence has overtaken a cursor, and both sides’ work stays', async () => {
    const { devices, phone, tablet } = await twoDevices();
    const rollBack = await snapshotOf(devices.server);
    await phone.save([
      ...books(3),
      change(book, { year: 1949 }),
      change(note, { text: 'önce' }),
      remove(doomed),
    ]);
    await phone.sync();
    await rollBack();
    await tablet.save([
      ...books(20),
      change(book, { publisher: 'Dergâh' }),
      change(note, { text: 'sonra' }),
    ]);
    await tablet.sync();

    await phone.save([change(book, { pageCount: 391 })]);
    await phone.sync(['none', 'none', 'lost']);
    expect((await phone.start()).library.count('book')).toBe(24);
    const laptop = await devices.converge();
    expect(laptop.library.count('book')).toBe(24);
    expect(rowOf(laptop, book)).toMatchObject({ year: 1949, publisher: 'Dergâh', pageCount: 391 });
    expect(valuesOf(laptop, 'note', 'text')).toEqual(['sonra', 'önce']);
  });

  test('gets each record back once from devices that knew different amounts', async () => {
    const { devices, phone, tablet } = await twoDevices();
    const rollBack = await snapshotOf(devices.server);
    const [brief] = books(1);
    await phone.save([brief, change(note, { text: 'ikinci' }), remove(doomed)]);
    await devices.sync();
    await phone.save([remove(brief), change(note, { text: 'üçüncü' })]);
    await phone.sync();
    const stores = [phone, tablet].map(({ storage }) => new Map(storage.values));

    for (const first of [phone, tablet]) {
      await rollBack();
      for (const [index, device] of [phone, tablet].entries()) {
        device.storage.values = new Map(stores[index]);
        await device.start();
      }
      await first.sync();
      const laptop = await devices.converge();
      expect([valuesOf(laptop, 'book', 'title'), valuesOf(laptop, 'note', 'text')]).toEqual([
        ['Huzur'],
        ['üçüncü'],
      ]);
    }
  });

  test('keeps both texts when the same copy is put back twice', async () => {
    const { devices, phone, tablet } = await twoDevices();
    const rollBack = await snapshotOf(devices.server);
    for (const [text, device] of Object.entries({ ilk: phone, son: tablet })) {
      await device.save([change(note, { text })]);
      await device.sync();
      await rollBack();
    }
    expect(valuesOf(await devices.converge(), 'note', 'text')).toEqual(['ilk', 'not', 'son']);
  });

  test('gets back a push that it acknowledged, though no pull followed', async () => {
    const { devices, phone, tablet } = await twoDevices();
    const rollBack = await snapshotOf(devices.server);
    await phone.save([change(book, { year: 1949 })]);
    await phone.sync(['none', 'lost']);
    await rollBack();
    await tablet.save(books(2));
    await tablet.sync();
    await phone.start();
    expect(rowOf(await devices.converge(), book).year).toBe(1949);
  });

  test('lists lost work as refused if its record has since been deleted for good', async () => {
    const { devices, phone, tablet } = await twoDevices();
    const rollBack = await snapshotOf(devices.server);
    await phone.save([change(note, { text: 'kaybolmasın' })]);
    await phone.sync();
    await rollBack();
    await tablet.save([remove(note)]);
    await tablet.sync();
    await devices.converge([
      { refused: 'record_deleted', change: { set: { text: 'kaybolmasın' } } },
    ]);
  });

  test('keeps the trash longer, so that a book restored in the lost time still returns', async () => {
    const { devices, phone, tablet } = await twoDevices();
    await phone.save([change(book, { trashedAt: new Date().toISOString() })]);
    await devices.sync();
    await devices.wait(25);
    const rollBack = await snapshotOf(devices.server);
    await tablet.save(books(1));
    await tablet.sync();
    await phone.save([change(book, { trashedAt: null })]);
    await phone.sync();
    await rollBack();
    await tablet.sync();
    await devices.wait(10);
    await purgeTrash.run(devices.server.context);
    expect((await devices.converge()).library.children('note', book.entityId)).toHaveLength(2);
  });

  test.each([{}, { trashedAt: null }])(
    'keeps deleted a book with %j that was sent back, when another copy comes late',
    async (set) => {
      const { devices, phone, tablet } = await twoDevices();
      const rollBack = await snapshotOf(devices.server);
      const [lost, stillLost] = books(2, 'Kayıp');
      await phone.save([change(lost, { ...lost.set, ...set })]);
      await devices.sync();
      await tablet.save([stillLost]);
      await tablet.sync();
      await rollBack();
      for (const edits of [[], [remove(lost)], books(1)]) {
        await phone.save(edits);
        await phone.sync();
      }
      await devices.wait(40);
      const newcomer = await devices.converge([{ refused: 'record_deleted' }]);
      expect([lost, stillLost].map((each) => rowOf(newcomer, each)?.title)).toEqual([
        undefined,
        'Kayıp 1',
      ]);
    },
  );

  test('loses nothing wherever the device crashes while it repairs', async () => {
    const { devices, phone } = await twoDevices();
    const rollBack = await snapshotOf(devices.server);
    await phone.save([...books(2), remove(doomed)]);
    const expected = contentOf(await devices.converge());
    devices.all = [phone];
    for (let steps = 0, finished = false; !finished; steps++) {
      await rollBack();
      phone.storage.stepsUntilCrash = steps;
      finished = await phone.sync();
      phone.storage.stepsUntilCrash = Infinity;
      expect(contentOf(await devices.converge())).toEqual(expected);
    }
  });
});

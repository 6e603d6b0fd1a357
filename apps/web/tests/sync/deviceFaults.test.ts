import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { gzipSync } from 'node:zlib';
import { randomBytes } from 'node:crypto';
import { describe, expect, test } from 'vitest';
import { generateLibrary } from '../../../../dev/demo/generateLibrary';
import { Interruption } from '../../../../dev/harness/simulatedDevice';
import { serverForFile } from '../support/useServer';
import { books, change, DAY, Devices, edit, remove, rowOf, snapshotOf, valuesOf } from './support';

const server = await serverForFile();

async function twoDevices(edits) {
  const devices = new Devices(server);
  const [phone, tablet] = [await devices.add(), await devices.add()];
  await phone.save(edits);
  await devices.sync();
  return { devices, phone, tablet };
}

describe.each([
  ['synced', []],
  ['pushed, with the reply lost', ['replyLost']],
  ['not sent', ['lost']],
])('one save with the clock three years ahead, %s before it is corrected,', (_, mishaps) => {
  const [book] = books(1);

  async function afterWrongSave() {
    const all = await twoDevices([...books(6), book]);
    all.phone.clockError += 3 * 365 * DAY;
    await all.phone.save([change(book, { year: 1, publisher: 'Yanlış', pageCount: 100 })]);
    await all.phone.sync([...mishaps]);
    all.phone.clockError -= 3 * 365 * DAY;
    await all.phone.start();
    return all;
  }

  test('does no harm to later merges', async () => {
    const { devices, phone, tablet } = await afterWrongSave();
    await devices.wait(1);
    await phone.save([change(book, { title: 'Erken', year: 2 })]);
    await tablet.save([change(book, { language: 'en' })]);
    await devices.wait(1);
    await tablet.save([change(book, { title: 'Geç', publisher: 'Dergâh' })]);
    await phone.save([change(book, { language: 'tr' })]);
    await tablet.sync();
    await devices.wait(1);
    expect(rowOf(await devices.converge(), book)).toMatchObject({
      title: 'Geç',
      publisher: 'Dergâh',
      year: 2,
      language: 'tr',
      pageCount: 100,
    });
    await phone.save([change(book, { year: 3 })]);
    expect(Date.parse(phone.replica.queue.pending()[0].at)).toBeLessThan(
      server.context.clock.now() + DAY,
    );
  });

  test('does no harm to work done in the trial and sent after it', async () => {
    const { devices, phone } = await afterWrongSave();
    await devices.wait(1);
    await phone.save([...books(3), edit('note', { bookId: book.entityId, text: 'not' })]);
    await devices.wait(8);
    const laptop = await devices.converge();
    expect([laptop.library.count('book'), rowOf(laptop, book).pageCount]).toEqual([10, 100]);
  });
});

describe('a damaged store', () => {
  const DAMAGE = {
    'cut short': (values, key) => values.set(key, values.get(key).slice(0, -9)),
    missing: (values, key) => expect(values.delete(key)).toBe(true),
  };

  test.each(Object.keys(DAMAGE))(
    'is whole again, queue and all, whichever value is %s',
    async (how) => {
      const added = books(301);
      const note = edit('note', { bookId: added[0].entityId, text: 'ilk' });
      const { devices, phone, tablet } = await twoDevices([...added, note]);
      await phone.save([change(added[0], { year: 1949 })]);
      await phone.sync(['none', 'lost']);
      await phone.save([change(added[300], { year: 2000 }), change(note, { text: 'bekleyen' })]);
      await tablet.save([remove(added[150])]);
      await tablet.sync();
      const [stored, rollBack] = [new Map(phone.storage.values), await snapshotOf(server)];
      devices.all = [phone];

      expect(stored.size).toBeGreaterThan(8);
      for (const key of stored.keys()) {
        await rollBack();
        phone.storage.values = new Map(stored);
        DAMAGE[how](phone.storage.values, key);
        await phone.start();
        expect(phone.replica.hasPulled).toBe(!key.startsWith('records/'));
        expect(phone.replica.queue.pending()).toHaveLength(3);

        await phone.save([edit('room', { name: key })]);
        await phone.start();
        await devices.converge();
        expect([phone.library.count('book'), valuesOf(phone, 'room', 'name')]).toEqual([
          300,
          [key],
        ]);
        expect([added[0], added[300]].map((book) => rowOf(phone, book).year)).toEqual([1949, 2000]);
        expect(valuesOf(phone, 'note', 'text')).toEqual(['bekleyen']);
      }
    },
  );

  test('with neither header nor manifest still drops what was deleted elsewhere', async () => {
    const [kept, gone] = books(2);
    const { devices, phone, tablet } = await twoDevices([kept, gone]);
    await tablet.save([remove(gone)]);
    await tablet.sync();
    await phone.save([change(kept, { title: 'Kalan' })]);
    for (const key of ['header', 'manifest']) phone.storage.values.delete(key);
    await phone.start();
    expect(valuesOf(await devices.converge(), 'book', 'title')).toEqual(['Kalan']);
  });

  test('of format 1, whose queue has no copy, keeps what is readable and says so', async () => {
    const file = join(import.meta.dirname, '../operation/fixtures/0.1.1/device.json');
    const store = JSON.parse(readFileSync(file, 'utf8'));
    const phone = await new Devices(server).add();
    phone.storage.values = new Map(Object.entries(store));
    await phone.start();
    expect([phone.replica.hasPulled, phone.replica.queue.hasLostChanges]).toEqual([true, false]);

    const entry = store['queue/2'].slice(1, -1);
    phone.storage.values.set('queue/2', `[${entry},${entry.slice(0, 60)}`);
    await phone.start();
    expect(phone.replica.queue.hasLostChanges).toBe(true);
    expect(valuesOf(phone, 'note', 'text')).toContain('Çevrimdışı yazıldı.');
  });
});

test('3,000 books and some long notes go up and down a link of 20 kbit/s', async () => {
  const [BYTES_PER_MS, TIMEOUT_MS] = [2.5, 120_000];
  const { phone, tablet } = await twoDevices([]);
  const library = generateLibrary({ books: 3000, seed: 3 });
  const bookId = library.at(-1).entityId;
  const notes = books(60).map(() =>
    edit('note', { bookId, text: randomBytes(14_000).toString('base64') }),
  );
  await phone.save([...library, ...notes]);

  /** Time passes only on the device's clock. The app is restarted after every third request. */
  async function overSlowLink(device) {
    const { call } = device;
    const link = { timeouts: 0, requests: 0, changesSent: 0 };
    function carry(bytes) {
      device.clockError += Math.ceil(Math.min(bytes / BYTES_PER_MS, TIMEOUT_MS));
      if (bytes / BYTES_PER_MS <= TIMEOUT_MS) return;
      link.timeouts += 1;
      throw new Interruption();
    }
    device.call = async (endpoint, request) => {
      if (++link.requests % 4 === 0) {
        await device.start();
        throw new Interruption();
      }
      carry(Buffer.byteLength(JSON.stringify(request)));
      link.changesSent += request.body?.changes.length ?? 0;
      const reply = await call(endpoint, request);
      carry(gzipSync(JSON.stringify(reply)).length);
      return reply;
    };
    // As after a spell on a quick link.
    device.replica.pushSize.characters = 1_000_000;
    while (!(await device.sync())) expect(link.requests).toBeLessThan(100);
    return link;
  }

  const [up, down] = [await overSlowLink(phone), await overSlowLink(tablet)];
  expect(up.changesSent).toBe(library.length + notes.length);
  expect(Math.min(up.timeouts, down.timeouts)).toBeGreaterThan(0);
  expect([tablet.library.count('book'), tablet.library.count('note')]).toEqual([3000, 60]);
});

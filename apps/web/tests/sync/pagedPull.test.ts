import { newId } from '@rafta/logic/ids';
import { pullRecords } from '@rafta/types/endpoints/sync';
import { expect, onTestFinished, test } from 'vitest';
import { generateLibrary } from '../../../../dev/demo/generateLibrary';
import { pushEdits } from '../../../../dev/harness/pushEdits';
import { SimulatedDevice } from '../../../../dev/harness/simulatedDevice';
import { startServer } from '../../../../dev/harness/startServer';

test('a device knows that records are missing until the last page, across a restart', async () => {
  const server = await startServer();
  onTestFinished(server.close);
  const reader = await server.signIn('okur@example.com');
  const set = { bookId: newId(), text: 'a'.repeat(3000) };
  await pushEdits(reader, [
    { entity: 'book', entityId: set.bookId, set: { title: 'Huzur' } },
    ...Array.from({ length: 260 }, () => ({ entity: 'note' as const, entityId: newId(), set })),
  ]);
  const device = await new SimulatedDevice(reader.call).start();

  await device.sync(['none', 'lost']);
  await device.start();
  expect(device.library.count('note')).toBeGreaterThan(0);
  expect(device.replica.hasPulled).toBe(false);

  await device.sync();
  expect(device.library.count('note')).toBe(260);
  expect(device.replica.hasPulled).toBe(true);
});

test('a page shows an edit that was made after the page before', async () => {
  const server = await startServer();
  onTestFinished(server.close);
  const reader = await server.signIn('okur@example.com');
  const titled = (title, entityId = newId()) => ({ entity: 'book', entityId, set: { title } });
  const books = ['Huzur', 'Mahur Beste', 'Beş Şehir'].map((title) => titled(title));
  await pushEdits(reader, books);
  const pullOne = (cursor) => reader.call(pullRecords, { query: { cursor, size: 1 } });

  const first = await pullOne('0');
  await pushEdits(reader, [titled('Sahnenin Dışındakiler', books[1].entityId)]);
  const second = await pullOne(first.cursor);
  const third = await pullOne(second.cursor);
  expect([first, second, third].map(({ records }) => records[0].fields.title)).toEqual([
    'Huzur',
    'Beş Şehir',
    'Sahnenin Dışındakiler',
  ]);
});

test('pages that were compressed beforehand read the same in every encoding', async () => {
  const server = await startServer();
  onTestFinished(server.close);
  const reader = await server.signIn('okur@example.com');
  await pushEdits(reader, generateLibrary({ books: 60, seed: 1 }));

  async function pullAll(accepted, expected) {
    const headers = { authorization: `Bearer ${reader.token}`, 'accept-encoding': accepted };
    const pages = [];
    for (let page = { cursor: '0', more: true }; page.more; pages.push(page)) {
      const response = await fetch(`${server.url}/api/sync?size=9000&cursor=${page.cursor}`, {
        headers,
      });
      page = await response.json();
      if (page.more) expect(response.headers.get('content-encoding')).toBe(expected);
    }
    return pages;
  }
  const plain = await pullAll('identity', null);
  expect(plain.length).toBeGreaterThan(3);
  expect(await pullAll('gzip, br', 'br')).toEqual(plain);
  expect(await pullAll('br;q=0, gzip', 'gzip')).toEqual(plain);
});

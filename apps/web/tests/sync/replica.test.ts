import { newId } from '@rafta/logic/ids';
import { REFUSAL_CODES } from '@rafta/types';
import { afterAll, beforeAll, beforeEach, expect, test } from 'vitest';
import { generateLibrary } from '../../../../dev/demo/generateLibrary';
import { startServer } from '../../../../dev/harness/startServer';
import { SimulatedDevice } from '../../../../dev/harness/simulatedDevice';

let server, phone, tablet, newDevice;
const [bookId, noteId] = [newId(), newId()];
const book = (set, entityId = bookId) => ({ entity: 'book', entityId, set });
const note = (text, entityId = noteId) => ({ entity: 'note', entityId, set: { bookId, text } });
const all = (device, entity, field) =>
  device.library
    .rows(entity)
    .map((row) => row[field])
    .sort();
const syncBoth = async () => {
  for (const device of [phone, tablet, phone]) await device.sync();
};

beforeAll(async () => void (server = await startServer()));
afterAll(() => server.close());
beforeEach(async () => {
  const { call } = await server.signIn(`${newId()}@example.com`);
  newDevice = () => new SimulatedDevice(call).start();
  [phone, tablet] = [await newDevice(), await newDevice()];
  await phone.save([book({ title: 'Huzur' }), note('ilk')]);
  await syncBoth();
});

test('a text rewritten on two devices keeps both versions; rewriting in turn keeps one', async () => {
  phone.clockError = 3_600_000;
  await phone.save([note('ikinci')]);
  await phone.save([note('üçüncü')]);
  await syncBoth();
  expect(all(tablet, 'note', 'text')).toEqual(['üçüncü']);

  await phone.save([note('telefondan')]);
  await tablet.save([note('tabletten')]);
  await syncBoth();
  expect(all(phone, 'note', 'text')).toEqual(['tabletten', 'telefondan']);
});

test('a text can be rewritten after an undo, whose stamp is longer', async () => {
  await phone.save([note('yanlış')]);
  await phone.save([{ ...note('ilk'), housekeeping: true }]);
  await phone.save([note('doğru')]);
  await syncBoth();
  expect(all(tablet, 'note', 'text')).toEqual(['doğru']);
});

test('text for a book deleted elsewhere is listed as refused until it is discarded', async () => {
  await phone.save([{ entity: 'book', entityId: bookId, delete: true }]);
  await tablet.save([note('kaybolmasın', newId()), book({ title: 'Sonraki' }, newId())]);
  await syncBoth();
  await tablet.start();
  await tablet.replica.updateQueue((queue) => queue.retryRefused(REFUSAL_CODES));
  await tablet.sync();

  const [entry] = tablet.replica.queue.refused();
  expect(entry).toMatchObject({
    refused: 'record_deleted',
    change: { set: { text: 'kaybolmasın' } },
  });
  expect(all(phone, 'book', 'title')).toEqual(['Sonraki']);
  expect(all(tablet, 'note', 'text')).toEqual([]);
  await tablet.replica.updateQueue((queue) => queue.discardRefused(new Set([entry.change.id])));
  expect((await tablet.start()).replica.queue.unaccepted).toBe(0);
});

test('edits that cannot all be stored change nothing', async () => {
  await expect(phone.save([book({ year: 1949 }), book({ title: ' ' })])).rejects.toMatchObject({
    code: 'invalid_change',
  });
  const { setMany } = phone.storage;
  phone.storage.setMany = () => Promise.reject(new Error('The disk is full.'));
  await expect(phone.save([book({ year: 1949 })])).rejects.toThrow('full');
  expect(phone.library.row('book', bookId).year).toBeNull();

  phone.storage.setMany = setMany;
  await phone.save([book({ year: 1950 })]);
  expect(phone.replica.queue.pending().map(({ set }) => set)).toEqual([{ year: 1950 }]);
});

test('a large library of long notes fits the storage, and an edit writes little of it', async () => {
  const library = [...generateLibrary({ books: 2500, seed: 7 })];
  // Together they are more than one book may hold.
  const bookIds = [bookId, library.find(({ entity }) => entity === 'book').entityId];
  const longNotes = Array.from({ length: 150 }, (_, nth) => ({
    entity: 'note',
    entityId: newId(),
    set: { bookId: bookIds[nth % 2], text: 'ğ'.repeat(20_000) },
  }));
  await phone.save([...library, ...longNotes]);
  await syncBoth();
  await tablet.start();
  expect([tablet.library.count('book'), tablet.library.count('note')]).toEqual([2501, 151]);

  tablet.storage.bytesWritten = 0;
  await tablet.save([book({ year: 1949 })]);
  // The header, and two copies of the change.
  expect(tablet.storage.bytesWritten).toBeLessThan(700);
  await tablet.sync();
  expect(tablet.storage.bytesWritten).toBeLessThan(60_000);
});

test('a store from a newer release is left untouched', async () => {
  phone.storage.values.set('header', JSON.stringify({ format: 99 }));
  await expect(phone.start()).rejects.toMatchObject({ code: 'store_too_new' });
});

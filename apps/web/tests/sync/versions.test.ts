import { newId } from '@rafta/logic/ids';
import { SYNC_MODEL } from '@rafta/logic/sync';
import { defineModel, MemoryStore, Replica } from '@rafta/sync';
import { omit } from 'es-toolkit';
import { beforeEach, expect, test } from 'vitest';
import * as z from 'zod';
import { SimulatedDevice } from '../../../../dev/harness/simulatedDevice';
import { backUp } from '../operation/support';
import { newEmail, serverForFile } from '../support/useServer';

const server = await serverForFile();
const { book, roomObject, wishItem } = SYNC_MODEL.kinds;
const withShape = (kind, shape) => ({ ...kind, schema: { shape } });

/** A version from before shelves, quotes, publishers, paused books, cats and typed prices. */
const olderModel = defineModel({
  ...SYNC_MODEL,
  policies: {},
  kinds: {
    ...omit(SYNC_MODEL.kinds, ['bookcase', 'shelf', 'quote']),
    book: {
      ...withShape(book, {
        ...omit(book.schema.shape, ['publisher', 'shelfId']),
        status: z.enum(['want', 'reading', 'finished']),
      }),
      references: [],
      constrain: undefined,
      defaults: omit(book.defaults, ['publisher', 'shelfId']),
    },
    roomObject: withShape(roomObject, { ...roomObject.schema.shape, type: z.enum(['plant']) }),
    wishItem: withShape(wishItem, { ...wishItem.schema.shape, typed: z.array(z.enum(['title'])) }),
  },
});

async function startOlder(device) {
  device.replica = await Replica.open({
    model: olderModel,
    library: new MemoryStore(olderModel),
    storage: device.storage,
    loadFirst: [],
    firstCursor: '0',
    pushLimits: { maxChanges: 100, maxBytes: 1_000_000 },
    now: Date.now,
    onChange: () => undefined,
  });
  await device.replica.loadRest();
  return device;
}

const [roomId, bookcaseId, shelfId, bookId] = Array.from({ length: 4 }, newId);
const set = (entity, entityId, fields) => ({ entity, entityId, set: fields });
let older, newer, call;

function expectWhole({ library }) {
  expect(library.row('book', bookId)).toMatchObject({
    status: 'paused',
    publisher: 'Dergâh',
    shelfId,
  });
  expect(library.rows('quote')).toMatchObject([{ text: 'Ne içindeyim zamanın' }]);
  expect(library.count('roomObject')).toBe(2);
  expect(library.rows('wishItem')).toMatchObject([{ typed: ['title', 'price'] }]);
}

async function writeNewerThings() {
  await newer.save([
    set('room', roomId, { name: 'Salon' }),
    ...['cat', 'plant'].map((type) => set('roomObject', newId(), { roomId, type })),
    set('bookcase', bookcaseId, { roomId, name: 'Pencere yanı' }),
    set('shelf', shelfId, { bookcaseId }),
    set('book', bookId, { title: 'Huzur', status: 'paused', publisher: 'Dergâh', shelfId }),
    set('quote', newId(), { bookId, text: 'Ne içindeyim zamanın' }),
    set('wishItem', newId(), { url: '', typed: ['title', 'price'] }),
  ]);
  await newer.sync();
  await older.sync();
}

beforeEach(async () => {
  ({ call } = await server.signIn(newEmail()));
  older = await startOlder(new SimulatedDevice(call));
  newer = await new SimulatedDevice(call).start();
});

test('an older app shows what it knows, overwrites nothing, and finds the rest once updated', async () => {
  await writeNewerThings();
  expect(older.library.row('book', bookId)).toMatchObject({ title: 'Huzur', status: 'want' });
  expect(older.library.row('book', bookId)).not.toHaveProperty('publisher');
  expect(older.library.rows('roomObject')).toMatchObject([{ type: 'plant' }]);
  expect(older.library.rows('wishItem')).toMatchObject([{ typed: ['title'] }]);

  await older.replica.commit(() => [set('book', bookId, { year: 1949 })]);
  await older.sync();
  await newer.sync();
  expect(newer.library.row('book', bookId).year).toBe(1949);
  expectWhole(newer);
  expectWhole(await older.start());
});

test('an older app gives a restored server back what it cannot show', async () => {
  const restore = await backUp(server);
  await writeNewerThings();
  await restore();
  await (await startOlder(older)).sync();
  expect(older.replica.queue.unaccepted).toBe(0);

  const fresh = await new SimulatedDevice(call).start();
  await fresh.sync();
  expectWhole(fresh);
});

test('a record from before a field existed reads with its default', () => {
  const library = new MemoryStore(SYNC_MODEL);
  const record = { entity: 'book', id: bookId, fields: { title: 'Huzur' }, stamps: {} };
  library.merge([{ entity: 'book', id: bookId, record }]);
  expect(library.row('book', bookId)).toMatchObject({ title: 'Huzur', ...book.defaults });
});

import { newId } from '@rafta/logic/ids';
import { eq } from 'drizzle-orm';
import { afterAll, beforeAll, beforeEach, expect, test, vi } from 'vitest';
import { SimulatedDevice } from '../../../../dev/harness/simulatedDevice';
import { startServer } from '../../../../dev/harness/startServer';
import { findChildren } from '../../src/server/modules/sync/storedRecords';
import { recordReferences } from '../../src/server/platform/db/tables/sync';

// No kind has several references yet, so this file gives bookmarks two more.
vi.mock('../../../../packages/types/src/records/reading', async (importOriginal) => {
  const kinds = await importOriginal();
  const { schema, defaults, references } = kinds.bookmark;
  const optionalId = schema.shape.bookId.nullable();
  const bookmark = {
    schema: schema.extend({ readId: optionalId, noteId: optionalId }),
    defaults: { ...defaults, readId: null, noteId: null },
    references: [
      ...references,
      { field: 'readId', entity: 'read', onDelete: 'detach' },
      { field: 'noteId', entity: 'note', onDelete: 'cascade' },
    ],
  };
  return { ...kinds, bookmark };
});

let server, readerId, phone, tablet;
const [bookId, readId, noteId, markId] = [newId(), newId(), newId(), newId()];
const set = (entity, entityId, fields) => ({ entity, entityId, set: fields });
const remove = (entity, entityId) => ({ entity, entityId, delete: true });

async function saveAndSync(...edits) {
  await phone.save(edits);
  for (const device of [phone, tablet, phone]) await device.sync();
}

const storedReferences = () =>
  server.context.db.select().from(recordReferences).where(eq(recordReferences.readerId, readerId));

beforeAll(async () => void (server = await startServer()));
afterAll(() => server.close());
beforeEach(async () => {
  const { call, user } = await server.signIn(`${newId()}@example.com`);
  readerId = user.id;
  [phone, tablet] = await Promise.all([0, 1].map(() => new SimulatedDevice(call).start()));
  await saveAndSync(
    set('book', bookId, { title: 'Huzur' }),
    set('read', readId, { bookId }),
    set('note', noteId, { bookId, text: 'ilk' }),
    set('bookmark', markId, { bookId, readId, noteId, page: 1 }),
  );
});

test('the server finds a record by each of its references, and once by all', async () => {
  for (const targets of [[bookId], [readId], [noteId], [bookId, readId, noteId]]) {
    const found = await findChildren(server.context.db, readerId, targets, 'bookmark');
    expect(found.map(({ id }) => id)).toEqual([markId]);
  }
});

test('deleting a target does what that reference says', async () => {
  await saveAndSync(remove('read', readId));
  expect(tablet.library.row('bookmark', markId)).toMatchObject({ bookId, readId: null, noteId });
  await saveAndSync(remove('note', noteId));
  expect(tablet.library.count('bookmark')).toBe(0);
  expect(await storedReferences()).toEqual([]);
});

test('a reference that moves follows its new target only', async () => {
  const otherId = newId();
  await saveAndSync(
    set('note', otherId, { bookId, text: 'ikinci' }),
    set('bookmark', markId, { noteId: otherId }),
  );
  expect(await findChildren(server.context.db, readerId, [noteId])).toEqual([]);
  await saveAndSync(remove('note', otherId));
  expect(tablet.library.count('bookmark')).toBe(0);
});

test('a deletion with more referrers than one statement holds leaves no reference', async () => {
  await saveAndSync(
    ...Array.from({ length: 600 }, () => set('note', newId(), { bookId, text: 'not' })),
  );
  await saveAndSync(remove('book', bookId));
  expect(tablet.library.count('note')).toBe(0);
  expect(await storedReferences()).toEqual([]);
});

test('a bookcase moved into a room that was deleted elsewhere stays, and the move is refused', async () => {
  const [roomId, deletedRoomId, bookcaseId, shelfId] = [newId(), newId(), newId(), newId()];
  await saveAndSync(
    set('room', roomId, { name: 'Salon' }),
    set('room', deletedRoomId, { name: 'Antre' }),
    set('bookcase', bookcaseId, { roomId, name: 'Ceviz' }),
    set('shelf', shelfId, { bookcaseId }),
    set('book', bookId, { shelfId }),
  );
  await tablet.save([set('bookcase', bookcaseId, { roomId: deletedRoomId })]);
  await saveAndSync(remove('room', deletedRoomId));
  expect(tablet.replica.queue.refused()).toMatchObject([{ refused: 'record_deleted' }]);
  for (const { library } of [phone, tablet]) {
    expect(library.children('bookcase', roomId)).toMatchObject([{ name: 'Ceviz' }]);
    expect(library.children('book', shelfId)).toMatchObject([{ id: bookId }]);
  }
});

import { newId } from '@rafta/logic/ids';
import { LIFTED_BY_PRO } from '@rafta/logic/plans';
import { listRefusals } from '@rafta/logic/sync';
import { recordPurchase } from '@rafta/types/endpoints/purchases';
import { pushChanges } from '@rafta/types/endpoints/sync';
import { beforeEach, expect, test } from 'vitest';
import { SimulatedDevice } from '../../../../dev/harness/simulatedDevice';
import { DAY } from '../../src/server/platform/services/clock';
import { newEmail, serverForFile } from '../support/useServer';

const server = await serverForFile({ settings: { RAFTA_LOG_LEVEL: 'silent' } });
const [bookId, noteId] = [newId(), newId()];
const book = (title, entityId = newId()) => ({ entity: 'book', entityId, set: { title } });
const SIXTH_BOOK = [
  book('Huzur', bookId),
  { entity: 'note', entityId: noteId, set: { bookId, text: 'İlk not' } },
  { entity: 'book', entityId: bookId, set: { status: 'reading' } },
  { entity: 'note', entityId: noteId, set: { text: 'Son not' } },
];
const CODES = ['book_limit', 'unknown_reference', 'unknown_record', 'unknown_record'];

let call, phone;
beforeEach(async () => {
  ({ call } = await server.signIn(newEmail()));
  phone = await new SimulatedDevice(call).start();
  await phone.save([...'ABCDE'].map((title) => book(title)));
  await server.clock.advance(8 * DAY);
  await phone.sync();
});

const retry = (codes) => phone.replica.updateQueue((queue) => queue.retryRefused(codes));

async function buyProAndExpectAllSent() {
  await call(recordPurchase, { body: { receipt: `local:lifetime:paid:${newId()}` } });
  await retry(LIFTED_BY_PRO);
  await phone.sync();
  expect(phone.replica.queue.unaccepted).toBe(0);
  const tablet = await new SimulatedDevice(call).start();
  await tablet.sync();
  expect(tablet.library.row('book', bookId)).toMatchObject({ title: 'Huzur', status: 'reading' });
  expect(tablet.library.rows('note')).toMatchObject([{ bookId, text: 'Son not' }]);
}

test('a note and a status wait with their refused book, and are sent with it', async () => {
  for (const edit of SIXTH_BOOK) await phone.save([edit]);
  await phone.sync(['replyLost']);
  await phone.sync();
  await phone.start();

  await retry(['unknown_record', 'unknown_reference']);
  expect(phone.replica.queue.pending()).toEqual([]);
  await retry(['book_limit']);
  expect(phone.replica.queue.pending()).toMatchObject(SIXTH_BOOK);
  await phone.sync();
  expect(phone.replica.queue.refused().map(({ refused }) => refused)).toEqual(CODES);
  await buyProAndExpectAllSent();
});

test.each([
  ['with the book', 0],
  ['after sending the book alone', 1],
])('what 0.1.1 left refused %s is sent', async (_, sent) => {
  const entries = SIXTH_BOOK.map((edit, index) => ({
    change: { ...edit, id: newId(), at: new Date(Date.now() + index).toISOString() },
    refused: CODES[index],
  }));
  await call(recordPurchase, { body: { receipt: `local:monthly:paid:${newId()}` } });
  await call(pushChanges, {
    body: { changes: entries.slice(0, sent).map(({ change }) => change) },
  });
  phone = new SimulatedDevice(call);
  phone.storage.values.set('header', JSON.stringify({ format: 1, cursor: '0', latestStampAt: 0 }));
  phone.storage.values.set('queue/1', JSON.stringify(entries.slice(sent)));
  await phone.start();
  expect(phone.replica.queue.refused()).toHaveLength(entries.length - sent);
  await buyProAndExpectAllSent();
});

test('a refused import is one cause, with each book and what waits on it as a group', async () => {
  const books = Array.from({ length: 700 }, (_, index) => book(`Cilt ${index}`));
  await phone.save([...SIXTH_BOOK, ...books, book('Huzur (1949)', bookId)]);
  await phone.save(
    books.map(({ entityId }) => ({ entity: 'read', entityId: newId(), set: { bookId: entityId } })),
  );
  await phone.sync();

  const [cause, ...others] = listRefusals(phone.library, phone.replica.queue.refused());
  expect([cause.code, cause.groups.length, others]).toEqual(['book_limit', 701, []]);
  const summary = (group) => group.map(({ verb, change }) => `${verb} ${change.entity}`);
  expect(summary(cause.groups[0])).toEqual([
    'add book',
    'add note',
    'edit book',
    'edit note',
    'edit book',
  ]);
  expect(summary(cause.groups[700])).toEqual(['add book', 'add read']);
  expect(cause.groups[700][1].book.title).toBe('Cilt 699');
});

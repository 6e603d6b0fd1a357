import { newId } from '@rafta/logic/ids';
import { pullRecords, pushChanges } from '@rafta/types/endpoints/sync';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { startServer } from '../../../../dev/harness/startServer';

const DAY = 86_400_000;
let server;
let tick = 0;
beforeAll(async () => void (server = await startServer()));
afterAll(() => server.close());

function change(entity, entityId, set, extra = {}) {
  tick = Math.max(tick + 1, server.context.clock.now());
  const at = new Date(tick).toISOString();
  return { id: newId(), entity, entityId, at, ...(set ? { set } : { delete: true }), ...extra };
}

async function signIn(email = `${newId()}@example.com`) {
  const { call } = await server.signIn(email);
  const pull = async () => (await call(pullRecords, { query: { cursor: '0' } })).records;
  return {
    email,
    call,
    pull,
    fields: async (id) => (await pull()).find((record) => record.id === id)?.fields,
    push: async (...changes) =>
      (await call(pushChanges, { body: { changes } })).results.map((r) => r.code ?? r.outcome),
  };
}

const [room, bookcase, shelf, book] = [newId(), newId(), newId(), newId()];
const furnished = () => [
  change('room', room, { name: 'Salon' }),
  change('bookcase', bookcase, { roomId: room, name: 'Pencere yanı' }),
  change('shelf', shelf, { bookcaseId: bookcase }),
  change('book', book, { title: 'Huzur', shelfId: shelf, pageCount: 400 }),
];

test('no reader can read, change or refer to the records of another', async () => {
  const [owner, other] = [await signIn(), await signIn()];
  await owner.push(...furnished());
  const before = await owner.pull();
  expect(await other.pull()).toEqual([]);
  expect(
    await other.push(
      change('book', book, { year: 1 }),
      change('book', newId(), { title: 'Misafir', shelfId: shelf }),
      change('note', newId(), { bookId: book, text: 'not' }),
      change('room', room),
    ),
  ).toEqual(['unknown_record', 'unknown_reference', 'unknown_reference', 'applied']);
  expect(await owner.pull()).toEqual(before);
  await expect(server.call(pullRecords)).rejects.toMatchObject({ status: 401 });
});

test('a bad change is refused alone and changes nothing', async () => {
  const reader = await signIn();
  await reader.push(...furnished());
  const before = await reader.fields(book);
  const bad = [
    ...[
      { title: '' },
      { title: 'a\0' },
      { title: '\ud800' },
      { year: '1949' },
      { status: 1 },
      { currentPage: -1 },
      { shelfOrder: 2 ** 60 },
    ].map((set) => change('book', book, set)),
    ...[
      { at: 'yesterday' },
      { at: '2027-02-30T00:00:00Z' },
      { at: '9999-12-31T23:59:59-10:00' },
      { id: 'x' },
      { entity: null },
      { delete: 'yes' },
      { delete: true },
    ].map((extra) => change('book', book, { year: 1 }, extra)),
  ];
  const unknown = [
    change('user', book, { year: 1 }),
    ...[{ locked: false }, { pdfPath: 'a.pdf' }, { constructor: 1 }, { status: 'skimmed' }].map(
      (set) => change('book', book, { year: 1, ...set }),
    ),
  ];
  expect(await reader.push(...bad, ...unknown, change('room', room, { name: 'Oda 📚' }))).toEqual([
    ...bad.map(() => 'invalid_change'),
    ...unknown.map(() => 'server_too_old'),
    'applied',
  ]);
  expect(await reader.fields(book)).toEqual(before);

  const tooMany = Array.from({ length: 1001 }, () => change('book', book, { year: 1 }));
  await expect(reader.push(...tooMany)).rejects.toMatchObject({ code: 'invalid_request' });
  await expect(reader.call(pullRecords, { query: { cursor: '?' } })).rejects.toMatchObject({
    status: 400,
  });
});

test('fields merge one by one, and a retried change from the future applies once', async () => {
  const reader = await signIn();
  await reader.push(...furnished());
  const early = change('book', book, { title: 'Erken', year: 1949 });
  const future = change('book', book, { title: 'Gelecek' }, { at: '2099-01-01T03:00:00+03:00' });
  await reader.push(future);
  await server.clock.advance(1000);
  await reader.push(change('book', book, { title: 'Son' }));
  expect(await reader.push(future, early)).toEqual(['applied', 'applied']);
  expect(await reader.fields(book)).toMatchObject({ title: 'Son', year: 1949, status: 'want' });
});

test('deleting a room unplaces its books, and deleted stays deleted', async () => {
  const reader = await signIn();
  const attic = newId();
  await reader.push(...furnished(), change('room', attic, { name: 'Çatı' }));
  const { cursor } = await reader.call(pullRecords);
  await reader.push(change('bookcase', bookcase, { roomId: attic }), change('room', attic));
  expect(await reader.push(change('shelf', shelf, { bookcaseId: bookcase }))).toEqual([
    'record_deleted',
  ]);
  await reader.push(change('book', book, { shelfId: shelf }));
  const { records } = await reader.call(pullRecords, { query: { cursor } });
  const deleted = records.filter((record) => record.deleted).map(({ id }) => id);
  expect(deleted.sort()).toEqual([attic, bookcase, shelf].sort());
  expect(await reader.fields(book)).toMatchObject({ title: 'Huzur', shelfId: null });
});

test('of two loans of one copy, the later closes the earlier', async () => {
  const reader = await signIn();
  const [first, second] = [newId(), newId()];
  const loan = (id, lentAt) => change('loan', id, { bookId: book, borrowerName: 'Komşu', lentAt });
  await reader.push(...furnished(), loan(second, '2027-01-09'));
  await reader.push(loan(first, '2027-01-05'));
  expect(await reader.fields(first)).toMatchObject({ state: 'returned', returnedAt: '2027-01-09' });
  expect(await reader.fields(second)).toMatchObject({ state: 'out' });
});

describe('the five-book rule', () => {
  const ids = Array.from({ length: 7 }, newId);
  const loan = newId();

  async function withSevenBooks() {
    const reader = await signIn();
    await reader.push(
      ...ids.map((id, index) => change('book', id, { title: `Cilt ${index + 1}` })),
      change('loan', loan, { bookId: ids[6], borrowerName: 'Komşu', lentAt: '2027-01-05' }),
    );
    return reader;
  }

  test('after the trial the first five stay open, and deleting one opens the next', async () => {
    const reader = await withSevenBooks();
    const backdated = { addedAt: '2000-01-01T00:00:00Z' };
    const eighth = newId();
    await reader.push(
      change('book', ids[6], backdated),
      change('book', eighth, { title: 'Eski', ...backdated }),
    );
    await server.clock.advance(8 * DAY);
    const edit = (id) => change('book', id, { year: 2000 });
    expect(
      await reader.push(
        edit(ids[4]),
        edit(ids[5]),
        change('note', newId(), { bookId: ids[5], text: 'not' }),
        change('book', newId(), { title: 'Fazla' }),
        change('book', ids[0]),
        edit(ids[5]),
        edit(ids[6]),
        edit(eighth),
      ),
    ).toEqual([
      'applied',
      'book_locked',
      'book_locked',
      'book_limit',
      'applied',
      'applied',
      'book_locked',
      'book_locked',
    ]);
  });

  test('a locked book can be renumbered, returned, have its timer saved and be deleted', async () => {
    const reader = await withSevenBooks();
    const startedAt = new Date(server.context.clock.now()).toISOString();
    await server.clock.advance(8 * DAY);
    const endedAt = new Date(server.context.clock.now()).toISOString();
    expect(
      await reader.push(
        change('book', ids[6], { currentPage: 40 }),
        change('book', ids[6], { shelfOrder: 9 }),
        change('loan', loan, { state: 'returned', returnedAt: '2027-01-20' }),
        change('readingSession', newId(), {
          bookId: ids[6],
          startedAt,
          endedAt,
          seconds: 60,
          toPage: 40,
        }),
        change('book', ids[6], { currentPage: 40 }),
        change('book', ids[6]),
      ),
    ).toEqual(['book_locked', ...Array(5).fill('applied')]);
  });

  test('work from before the lapse is accepted from an earlier device, until its queue is empty', async () => {
    const phone = await withSevenBooks();
    const offlineWork = [1, 2, 3].map((n) => change('book', newId(), { title: `Uçakta ${n}` }));
    await server.clock.advance(8 * DAY);
    const laterDevice = await signIn(phone.email);
    expect(await laterDevice.push(offlineWork[0])).toEqual(['book_limit']);
    expect(await phone.push(offlineWork[0])).toEqual(['applied']);
    expect(await phone.push(offlineWork[1])).toEqual(['applied']);
    await phone.pull();
    expect(await phone.push(offlineWork[2])).toEqual(['book_limit']);
  });

  test('parallel pushes never add a sixth book', async () => {
    const reader = await signIn();
    await server.clock.advance(8 * DAY);
    const pushes = Array.from({ length: 12 }, () =>
      reader.push(change('book', newId(), { title: 'A' })),
    );
    expect((await Promise.all(pushes)).flat().filter((code) => code === 'applied')).toHaveLength(5);
    expect(await reader.pull()).toHaveLength(5);
  });
});

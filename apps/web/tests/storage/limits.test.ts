import { LIMITS, MEGABYTE } from '@rafta/types';
import { uploadCover } from '@rafta/types/endpoints/media';
import { getStorage } from '@rafta/types/endpoints/storage';
import { range, sumBy } from 'es-toolkit';
import { expect, it } from 'vitest';
import { noisyPicture } from '../../../../dev/catalogue/pictures';
import { seededRandom } from '../../../../dev/demo/random';
import { pushEdits } from '../../../../dev/harness/pushEdits';
import { libraries, records } from '../../src/server/platform/db/tables/sync';
import { newEmail, serverForTest, tally } from '../support/useServer';
import { books, change, DAY, Devices, edit, remove, snapshotOf } from '../sync/support';
import { longNotes } from './support';

const settings = { RAFTA_READER_RECORDS_MB: '1', RAFTA_READER_PICTURES_MB: '1' };
const trash = (record) => change(record, { trashedAt: new Date().toISOString() });
const restore = (record) => change(record, { trashedAt: null });
const refusalsOf = (device) => device.replica.queue.refused().map(({ refused }) => refused);

it('refuses what does not fit, keeps it on the device, and takes it once there is room', async () => {
  const devices = new Devices(await serverForTest({ settings }));
  const phone = await devices.add();
  const [first, second] = books(2);
  await phone.save([first, second, ...longNotes(first, 30), ...longNotes(second, 30)]);
  await phone.sync();
  expect(refusalsOf(phone)).toEqual(Array(9).fill('storage_full'));
  const { bytes, maxBytes } = (await phone.call(getStorage)).records;
  expect(maxBytes - bytes).toSatisfy((free) => free >= 0 && free < 21_000);

  await phone.save([trash(first)]);
  await phone.sync();
  await phone.replica.updateQueue((queue) => queue.retryRefused(['storage_full']));
  expect((await devices.converge()).library.rows('note')).toHaveLength(30);
});

it('lets the trash reach twice the limit and no more', async () => {
  const reader = await (await serverForTest({ settings })).signIn(newEmail());
  const [first, second, third] = books(3);
  for (const book of [first, second]) {
    await pushEdits(reader, [book, ...longNotes(book, 50), trash(book)]);
  }
  expect((await reader.call(getStorage)).records.bytes).toBe(0);
  await expect(pushEdits(reader, [third, ...longNotes(third, 5)])).rejects.toThrow('storage_full');
  await pushEdits(reader, [remove(first), ...longNotes(third, 5), restore(second)]);
});

it('lets a library above the limit be read in, edited down and restored after a rollback', async () => {
  const server = await serverForTest();
  const devices = new Devices(server);
  const phone = await devices.add();
  const [book] = books(1);
  const notes = longNotes(book, 70);
  const rollBack = await snapshotOf(server);
  await phone.save([book, ...notes]);
  await phone.sync();

  server.context.settings.RAFTA_READER_RECORDS_MB = 1;
  await rollBack();
  expect((await devices.converge()).library.rows('note')).toHaveLength(70);
  await phone.save([
    change(notes[0], { text: 'a'.repeat(19_999) }),
    change(notes[1], { text: 'Kısa' }),
    change(book, { currentPage: 120, status: 'reading' }),
    trash(notes[2]),
  ]);
  await devices.converge();
  await phone.save([change(notes[1], { text: 'uzun'.repeat(100) }), edit('room', { name: 'Oda' })]);
  await phone.sync();
  expect(refusalsOf(phone)).toEqual(['storage_full', 'storage_full']);

  // This would keep the text that it replaces as another note.
  const rewrite = { ...change(notes[3], { text: 'b'.repeat(20_000) }), base: '' };
  await expect(pushEdits(phone, [rewrite])).rejects.toThrow('storage_full');
});

it('holds each book to 5 MB of quotes and notes', async () => {
  const reader = await (await serverForTest()).signIn(newEmail());
  const [book, other] = books(2);
  const notes = longNotes(book, 250);
  await pushEdits(reader, [book, other, ...notes]);
  await expect(pushEdits(reader, longNotes(book, 20))).rejects.toThrow('book_full');
  expect((await reader.call(getStorage)).records.bytes / MEGABYTE).toBeCloseTo(5, 1);
  const quotes = range(12).map(() =>
    edit('quote', { bookId: book.entityId, text: 'a'.repeat(2000) }),
  );
  await expect(pushEdits(reader, quotes)).rejects.toThrow('book_full');
  await pushEdits(reader, [...longNotes(other, 1), trash(notes[0]), trash(notes[1])]);
  await pushEdits(reader, quotes);
});

it('lets notes move into a full book only out of a trashed one', async () => {
  const reader = await (await serverForTest()).signIn(newEmail());
  const [full, other] = books(2);
  const notes = longNotes(other, 20);
  await pushEdits(reader, [full, other, ...notes]);
  await pushEdits(reader, longNotes(full, 250));
  const moves = () => notes.map((note) => change(note, { bookId: full.entityId }));
  await expect(pushEdits(reader, moves())).rejects.toThrow('book_full');
  await pushEdits(reader, [trash(other), ...moves()]);
});

it('keeps its counts equal to what is stored, through any order of edits', async () => {
  const server = await serverForTest();
  const reader = await server.signIn(newEmail());
  const random = seededRandom(1);
  const shelf = books(4);
  const made = [...shelf];
  await pushEdits(reader, shelf);
  const text = () => 'ığş'.repeat(random.pick([1, 30, 200]));
  const actions = [
    () => made[made.push(edit('note', { bookId: random.pick(shelf).entityId, text: text() })) - 1],
    trash,
    restore,
    (record) => change(record, record.entity === 'note' ? { text: text() } : { year: 1949 }),
    (record) =>
      change(record, record.entity === 'note' ? { bookId: random.pick(shelf).entityId } : {}),
  ];
  async function expectCounts() {
    const rows = (await server.context.db.select().from(records))
      .map(({ body }) => ({ ...JSON.parse(body), bytes: Buffer.byteLength(body) }))
      .filter(({ deleted }) => !deleted);
    const trashed = new Set(rows.filter(({ fields }) => fields.trashedAt).map(({ id }) => id));
    const isHidden = ({ id, fields }) => trashed.has(id) || trashed.has(fields.bookId);
    expect(await reader.call(getStorage)).toMatchObject({
      records: { bytes: sumBy(rows, (row) => (isHidden(row) ? 0 : row.bytes)) },
      trashBytes: sumBy(rows, (row) => (isHidden(row) ? row.bytes : 0)),
    });
  }
  for (let round = 0; round < 50; round++) {
    await pushEdits(
      reader,
      [1, 2, 3].map(() => random.pick(actions)(random.pick(made))),
    );
    await expectCounts();
  }
  for (const book of shelf) {
    await pushEdits(reader, [remove(made.pop()), remove(book)]);
    await expectCounts();
  }
});

it('bounds the history that edits leave, and lifts that with the next period', async () => {
  const server = await serverForTest();
  const reader = await server.signIn(newEmail());
  const [book] = books(1);
  await pushEdits(reader, [book]);
  await server.context.db.update(libraries).set({ periodChanges: LIMITS.changesPerMonth - 1 });
  const turnPage = () => pushEdits(reader, [change(book, { currentPage: 2 })]);
  await turnPage();
  await expect(turnPage()).rejects.toMatchObject({
    code: 'rate_limited',
    resetsAt: expect.any(String),
  });
  await server.clock.advance(30 * DAY);
  await turnPage();
});

it('limits each reader’s pictures, and frees those that are deleted for good', async () => {
  const server = await serverForTest({ settings });
  const [reader, other] = [await server.signIn(newEmail()), await server.signIn(newEmail())];
  const bodies = await Promise.all([1, 2, 3].map(noisyPicture));
  const upload = (who, nth) => who.call(uploadCover, { body: bodies[nth] });
  expect(await tally([0, 1, 2].map((nth) => upload(other, nth)))).toEqual({
    ok: 2,
    pictures_full: 1,
  });

  const covers = [await upload(reader, 0), await upload(reader, 1), await upload(reader, 1)];
  const [first, second, twin] = covers.map((cover) => edit('book', { title: 'Huzur', ...cover }));
  await pushEdits(reader, [first, second, twin]);
  const used = async () => (await reader.call(getStorage)).pictures.bytes;
  const full = await used();
  await pushEdits(reader, [trash(first), remove(twin)]);
  await expect(upload(reader, 2)).rejects.toMatchObject({ code: 'pictures_full' });
  expect(await used()).toBe(full);

  await pushEdits(reader, [remove(first)]);
  expect((await used()) / full).toBeCloseTo(0.5, 1);
  await upload(reader, 2);
  expect((await fetch(server.url + second.set.coverUrl)).status).toBe(200);
});

import { MAX_PER_READER } from '@rafta/logic/people';
import { updateMe } from '@rafta/types/endpoints/account';
import { getProfile, getStats } from '@rafta/types/endpoints/community';
import { pushChanges } from '@rafta/types/endpoints/sync';
import { eq, gt, sql } from 'drizzle-orm';
import fc from 'fast-check';
import { expect, it } from 'vitest';
import { countFigures } from '../../src/server/modules/people/figures/countJob';
import { rekeyNames } from '../../src/server/modules/people/moderation/rekeyNames';
import { MIGRATIONS } from '../../src/server/platform/db/migrations';
import { hiddenNames } from '../../src/server/platform/db/tables/moderation';
import { countedRecords, figures, readerCounts } from '../../src/server/platform/db/tables/figures';
import { libraries } from '../../src/server/platform/db/tables/sync';
import { serverForTest } from '../support/useServer';
import { about, edit, newModerator, newReader, newReaders, record, removal } from './support';

async function inJune() {
  const server = await serverForTest();
  await server.clock.set('2090-06-15T09:00:00Z');
  return server;
}

const finish = (book, finishedOn = '2090-06-10') =>
  record('read', { bookId: book.entityId, finished: true, finishedOn });

const sitting = (book, seconds, toPage) => {
  const times = { startedAt: '2090-06-10T10:00:00Z', endedAt: '2090-06-10T11:00:00Z' };
  return record('readingSession', { bookId: book.entityId, ...times, seconds, toPage });
};

function oneBookRead(more = {}) {
  const set = { title: 'Huzur', authors: ['Ahmet Hamdi Tanpınar'], topics: ['fiction'] };
  const book = record('book', { ...set, pageCount: 200, ...more });
  return [book, finish(book), sitting(book, 3600, 40)];
}

it('shows nothing for four readers and everything for five, name by name', async () => {
  const server = await inJune();
  const four = await newReaders(server, 4);
  const rare = { title: 'Tutunamayanlar', authors: ['Oğuz Atay'], topics: ['poetry'] };
  for (const reader of four)
    await reader.push(...oneBookRead(), record('book', rare), record('book', rare));
  const fifth = await newReader(server, null);
  await fifth.push(...oneBookRead());

  const nothing = { readers: null, booksRead: null, pagesRead: null, minutesRead: null };
  const empty = { ...nothing, month: '2090-06', topAuthors: [], topTopics: [] };
  expect(await fifth.call(getStats)).toEqual(empty);

  await fifth.call(updateMe, { body: { nickname: 'beşinci' } });
  const full = {
    readers: 5,
    month: '2090-06',
    booksRead: 5,
    pagesRead: 1000,
    minutesRead: 300,
    topAuthors: [{ name: 'Ahmet Hamdi Tanpınar', readers: 5 }],
    topTopics: [{ name: 'fiction', readers: 5 }],
  };
  expect(await fifth.call(getStats)).toEqual(full);

  const moderator = await newModerator(server);
  await moderator.decide({ action: 'suspend', readerId: fifth.id });
  expect(await four[0].call(getStats)).toEqual(empty);
  await moderator.decide({ action: 'restore', readerId: fifth.id });
  expect(await four[0].call(getStats)).toEqual(full);

  // Half past midnight in Istanbul.
  await server.clock.set('2090-06-30T21:30:00Z');
  expect(await fifth.call(getStats)).toEqual({ ...full, ...nothing, readers: 5, month: '2090-07' });
});

it('counts every spelling of an author as one, and shows the commonest', async () => {
  const server = await inJune();
  const spellings = ['ATAY, OGUZ', 'Oğuz Atay', 'oguz 💩 atay', 'Oğuz Atay', 'Oğuz Atay'];
  let stats;
  for (const name of spellings) {
    const reader = await newReader(server);
    await reader.push(record('book', { title: 'Günlük', authors: [name] }));
    stats = await reader.call(getStats);
  }
  expect(stats.topAuthors).toEqual([{ name: 'Oğuz Atay', readers: 5 }]);
});

it('leaves imported history out of the month, and caps absurd numbers', async () => {
  const server = await inJune();
  const [importer, boaster, ...five] = await newReaders(server, 7);
  for (const reader of five) await reader.push(...oneBookRead());
  const month = { booksRead: 5, pagesRead: 1000, minutesRead: 300 };

  const imported = record('book', { title: 'Eylül', pageCount: 300, sourceKey: 'row-1' });
  const typed = record('book', { title: 'Yaban', pageCount: 300 });
  await importer.call(pushChanges, {
    body: { changes: [{ ...imported, id: imported.entityId, at: '2090-06-15T08:00:00Z' }] },
  });
  await importer.push(finish(imported, '2090-06-15'), finish(imported, '2090-06'), typed);
  await importer.push(finish(typed, null), finish(typed, '2090'), finish(typed, '2089-06-10'));
  expect(await importer.call(getStats)).toMatchObject(month);

  const tome = record('book', { title: 'Sonsuz', pageCount: 100_000 });
  const feats = Array.from({ length: 150 }, () => [finish(tome), sitting(tome, 604_800, 100_000)]);
  await boaster.push(tome, ...feats.flat());
  await settle(server);
  expect(await boaster.call(getStats)).toMatchObject({
    booksRead: month.booksRead + MAX_PER_READER.reads,
    pagesRead: month.pagesRead + MAX_PER_READER.pages,
    minutesRead: month.minutesRead + MAX_PER_READER.minutes,
  });
});

it('rounds a profile’s totals, and counts a book with the most authors and topics', async () => {
  const server = await inJune();
  const [reader, viewer] = await newReaders(server, 2);
  const names = (count) => Array.from({ length: count }, (_, index) => `Ad ${index}`);
  const books = names(13).map((title, index) =>
    record('book', {
      title,
      authors: names(50),
      topics: names(30),
      status: index < 4 ? 'finished' : 'want',
    }),
  );
  await reader.push(...books, sitting(books[0], 7 * 3600, 10));
  await settle(server);
  const { totals } = await viewer.call(getProfile, about(reader));
  expect(totals).toEqual({ books: 10, finished: 0, hours: 5 });
});

it('arrives, edit by edit and on two servers, at the figures of a count from scratch', async () => {
  const server = await inJune();
  const twin = await serverForTest({ beside: server });
  const { db } = server.context;
  const moderator = await newModerator(server);
  const readers = (await newReaders(server, 3)).map((reader) => ({ ...reader, books: [] }));
  const step = fc.record({
    reader: fc.constantFrom(...readers),
    action: fc.constantFrom('add', 'add', 'edit', 'read', 'sit', 'delete', 'suspend', 'restore'),
    authors: fc.subarray(['Ada', 'Bora', 'Can']),
    pageCount: fc.integer({ min: 1, max: 2000 }),
    count: fc.boolean(),
  });

  for (const { reader, action, count, ...set } of fc.sample(step, { seed: 5, numRuns: 80 })) {
    const book = reader.books[set.pageCount % reader.books.length];
    if (action === 'suspend' || action === 'restore') {
      await moderator.decide({ action, readerId: reader.id });
    } else if (action === 'add' || !book) {
      reader.books.push(record('book', { title: 'Kitap', ...set }));
      await reader.push(reader.books.at(-1));
    } else if (action === 'delete') {
      await reader.push(removal(reader.books.shift()));
    } else {
      const edits = {
        edit: edit(book, set),
        read: finish(book),
        sit: sitting(book, 9000, set.pageCount),
      };
      await reader.push(edits[action]);
    }
    if (count) await Promise.all([settle(server), settle(twin)]);
  }
  for (const { id } of readers) await moderator.decide({ action: 'restore', readerId: id });

  async function allFigures() {
    await settle(server);
    const { kind, key, readers, amount } = figures;
    return db.select({ kind, key, readers, amount }).from(figures).orderBy(kind, key);
  }
  const stepwise = await allFigures();
  for (const table of [figures, readerCounts, countedRecords]) await db.delete(table);
  await db.update(libraries).set({ counted: 0 });
  expect(stepwise.map(({ kind }) => kind)).toEqual(
    expect.arrayContaining(['author', 'pages', 'reads']),
  );
  expect(await allFigures()).toEqual(stepwise);
});

async function settle({ context }) {
  const behind = () =>
    context.db.select().from(libraries).where(gt(libraries.sequence, libraries.counted));
  while ((await behind()).length > 0) await countFigures.run(context);
}

async function tolkienOnFiveShelves() {
  const server = await serverForTest();
  const readers = await newReaders(server, 5);
  const names = ['J.R.R. Tolkien', 'JRR Tolkien'];
  for (const [index, { push }] of readers.entries()) {
    await push(record('book', { title: 'Hobbit', authors: [names[index % 2]] }));
  }
  return { ...server, topAuthors: async () => (await readers[0].call(getStats)).topAuthors };
}

it('counts an author once however the initials are written, also in what 0.1.1 counted and hid', async () => {
  const { context, topAuthors } = await tolkienOnFiveShelves();
  const { db } = context;
  const tolkien = [{ name: 'J.R.R. Tolkien', readers: 5 }];
  expect(await topAuthors()).toEqual(tolkien);

  const old = { kind: 'author', key: 'j r r tolkien' };
  await db.execute(
    sql`update counted_records set counts = replace(counts, 'jrr tolkien', ${old.key})`,
  );
  for (const table of [readerCounts, figures])
    await db.update(table).set(old).where(eq(table.kind, 'author'));
  const { statements } = MIGRATIONS.find(({ name }) => name === 'figures-2');
  await db.execute(sql.raw(statements[0]));
  expect(await topAuthors()).toEqual(tolkien);

  await db.insert(hiddenNames).values({ ...old, id: 'hidden', name: 'J.R.R. Tolkien' });
  await rekeyNames(context);
  expect(await topAuthors()).toEqual([]);
});

import {
  countGoneBooks,
  createBookSorter,
  FIRST_LIST_VIEW,
  keptOpening,
  listBooks,
  openingOf,
} from '@rafta/logic/books';
import { atOnce } from '@rafta/formats/files';
import { searchIndexed, searchLibrary } from '@rafta/logic/search';
import { countUnplacedBooks, locate, orderedBooks } from '@rafta/logic/shelving';
import { DeviceLibrary } from '@rafta/logic/start';
import { NotLoadedError, readTogether, whenReadable } from '@rafta/sync';
import { LIMITS, RECORD_KINDS } from '@rafta/types';
import { noop, pick, range, sortBy } from 'es-toolkit';
import { expect, test, vi } from 'vitest';
import { generateLibrary } from '../../../../dev/demo/generateLibrary';
import { seededRandom } from '../../../../dev/demo/random';
import { pushEdits } from '../../../../dev/harness/pushEdits';
import { FragileStorage, SimulatedDevice } from '../../../../dev/harness/simulatedDevice';
import { newEmail, serverForFile } from '../support/useServer';

const server = await serverForFile();

class Phone extends SimulatedDevice {
  snapshotStorage = new FragileStorage();
  release = '1.0.0';

  async start() {
    this.storage.stepsUntilCrash = this.snapshotStorage.stepsUntilCrash = Infinity;
    const quiet = { pause: noop, onChange: noop, onEarlyRead: noop };
    this.opened = await DeviceLibrary.open({ ...this, ...quiet, now: Date.now });
    this.replica = this.opened.replica;
    return this;
  }

  keep = (pause = noop) => this.opened.keepSnapshot(pause);
}

async function phoneWith(books, seed = 1) {
  const reader = await server.signIn(newEmail());
  await pushEdits(reader, generateLibrary({ books, otherRecords: 150, seed }));
  const phone = await new Phone(reader.call).start();
  await phone.sync();
  await phone.keep();
  return phone.start();
}

const find = (library, query) => atOnce(searchLibrary(library, query, { limit: Infinity })).hits;

/** What the index finds or, with none, what a scan of the titles and authors does. */
function lookUp(library, query) {
  const { kept } = library;
  if (kept) return atOnce(searchIndexed(kept.indexedBooks(query), query, Infinity)).hits;
  const books = library
    .rows('book')
    .map((book) => ({ ...RECORD_KINDS.book.defaults, ...pick(book, ['id', 'title', 'authors']) }));
  return find({ rows: (entity) => (entity === 'book' ? books : []) }, query);
}
const exact = (hits) => hits.filter(({ isClose }) => !isClose);

function firstOfAllBooks(library) {
  const sorted = () => atOnce(createBookSorter('added')(library.rows('book')));
  return keptOpening(library) ?? openingOf(listBooks(library, sorted(), FIRST_LIST_VIEW));
}

async function allThatShows(library) {
  const each = (items, read) => Promise.all(items.map((item) => whenReadable(() => read(item))));
  const byId = (rows) => sortBy(rows, ['id']);
  const [shelves] = await each(['shelf'], (entity) => byId(library.rows(entity)));
  const hits = await each(['ve', 'the', 'değişti'], (query) => byId(find(library, query)));
  return JSON.stringify({
    indexed: await each(['deniz ve', 'Değişti', 'ay'], (query) =>
      byId(exact(lookUp(library, query))),
    ),
    hits: await each(hits.flat(), ({ entity, id, bookId }) => [
      library.row(entity, id),
      locate(library, bookId),
      byId(library.children('note', bookId)),
    ]),
    shelves: await each([null, ...shelves.map(({ id }) => id)], (id) => [
      library.count('book', id),
      orderedBooks(library, id),
    ]),
    opening: await whenReadable(() => firstOfAllBooks(library)),
    counts: [library.count('book'), countUnplacedBooks(library), countGoneBooks(library)],
    open: library.firstBooks(LIMITS.freeBooks),
  });
}

/** Restarts, and tells whether the snapshot alone answered. */
async function expectSameBeforeLoading(phone) {
  await phone.start();
  const early = await allThatShows(phone.opened.library);
  const stoodIn = phone.replica.loaded.size === 0;
  await phone.replica.loadRest();
  const plain = Object.assign(new SimulatedDevice(phone.call), { storage: phone.storage });
  const expected = await allThatShows((await plain.start()).library);
  expect(early === expected, 'while loading').toBe(true);
  expect((await allThatShows(phone.opened.library)) === expected, 'once loaded').toBe(true);
  return stoodIn;
}

function randomEdits(random, library) {
  const any = (entity) => random.pick(library.rows(entity)).id;
  const edit = (entity, set, entityId = any(entity)) => ({ entity, entityId, set });
  const trashedAt = new Date().toISOString();
  const restore = (entity) =>
    library.hiddenRows(entity).map(({ id }) => edit(entity, { trashedAt: null }, id));
  return random.pick([
    () => [edit('book', { title: `Değişti ${random.int(1, 99)}` })],
    () => [edit('book', { shelfId: random.chance(30) ? null : any('shelf'), shelfOrder: 7 })],
    () => [edit('book', { authors: random.pick([[], ['Ayşe Değişti']]) })],
    () => [edit('book', { ownership: 'sold' })],
    () => [edit(random.pick(['book', 'shelf', 'note']), { trashedAt })],
    () => library.children('book', any('shelf')).map(({ id }) => edit('book', { trashedAt }, id)),
    () => [{ entity: 'book', entityId: any('book'), delete: true }],
    () => restore(random.pick(['book', 'shelf'])),
    () =>
      range(120).map((n) =>
        edit('book', { title: `Deniz ve ${n}`, shelfId: n % 2 ? any('shelf') : null }, random.id()),
      ),
    () => [edit('note', { bookId: any('book'), text: 'Değişti 📚 '.repeat(700) }, random.id())],
  ])();
}

test.each([1, 2])(
  'a start shows what the records will, whatever came before (seed %i)',
  async (seed) => {
    const random = seededRandom(seed + 100);
    const phone = await phoneWith(520, seed);
    const edit = () => phone.save(randomEdits(random, phone.library));
    expect(await expectSameBeforeLoading(phone)).toBe(true);

    for (const ending of range(12).map(
      (round) => ['kept', 'overtaken', 'kept', 'crash'][round % 4],
    )) {
      for (let step = 0; step < 4; step++) {
        await edit();
        if (random.chance(30)) await phone.keep();
        if (random.chance(60)) continue;
        await phone.sync();
        await pushEdits(phone, randomEdits(random, phone.library));
        await phone.sync();
      }
      await edit();
      if (ending === 'crash') phone.snapshotStorage.stepsUntilCrash = random.int(0, 24);
      let editsLeft = ending === 'overtaken' ? 3 : 0;
      await phone.surviving(() => phone.keep(() => (editsLeft-- > 0 ? edit() : undefined)));
      if (ending === 'overtaken') await phone.keep();
      const stoodIn = await expectSameBeforeLoading(phone);
      if (ending !== 'crash') expect(stoodIn).toBe(true);
    }
  },
);

test('an edit that it missed, another release and any damage put the snapshot aside', async () => {
  const phone = await phoneWith(400);
  const { values } = phone.snapshotStorage;
  const cut = (key) => values.set(key, values.get(key).slice(0, -9));
  const pageWith = (text) => [...values].find(([, value]) => value.includes(text))[0];
  for (const mishap of [
    () => phone.save([{ entity: 'book', entityId: crypto.randomUUID(), set: { title: 'Ve' } }]),
    () => ['queue/1', 'queue-copy/1'].forEach((key) => phone.storage.values.delete(key)),
    () => (phone.release = '1.0.1'),
    () => cut('head'),
    () => cut('directory'),
    () => cut(pageWith('"title"')),
    () => cut(pageWith('"byStatus"')),
    () => cut(pageWith('["deniz ')),
    () => values.delete(pageWith('["order"')),
  ]) {
    await mishap();
    expect(await expectSameBeforeLoading(phone), String(mishap)).toBe(false);
    await phone.keep();
    expect(await expectSameBeforeLoading(phone), String(mishap)).toBe(true);
  }
});

test('what the snapshot lacks is waited for, and never read as empty', async () => {
  const { library } = (await phoneWith(400)).opened;
  const sessions = () => library.rows('readingSession');
  expect(sessions).toThrow(NotLoadedError);
  expect((await whenReadable(sessions)).length).toBeGreaterThan(50);
});

test('an edit after a start rewrites a few pages of the snapshot, and an empty pull none', async () => {
  const phone = await phoneWith(3000);
  const { snapshotStorage } = phone;
  snapshotStorage.bytesWritten = 0;
  await phone.sync();
  await phone.keep();
  expect(snapshotStorage.bytesWritten).toBe(0);

  const [{ id }] = phone.library.rows('book');
  async function bytesFor(set) {
    snapshotStorage.bytesWritten = 0;
    await phone.save([{ entity: 'book', entityId: id, set }]);
    await phone.keep();
    return snapshotStorage.bytesWritten;
  }
  expect(await bytesFor({ publisher: 'Dergâh' })).toBeLessThan(200_000);
  // A title is also stored under each of the book's words.
  expect(await bytesFor({ title: 'Huzur' })).toBeLessThan(350_000);
  expect(snapshotStorage.characters).toBeGreaterThan(3_000_000);
  for (const value of snapshotStorage.values.values()) expect(value.length).toBeLessThan(100_000);
});

test('the index ranks titles and authors as a scan does, from a few pages', async () => {
  const phone = await phoneWith(3000);
  const { library } = phone.opened;
  const plain = Object.assign(new SimulatedDevice(phone.call), { storage: phone.storage });
  const loaded = (await plain.start()).library;
  const fetched = vi.spyOn(phone.snapshotStorage, 'getMany');
  const random = seededRandom(5);
  for (let round = 0; round < 40; round++) {
    const { title, authors } = random.pick(loaded.rows('book'));
    const phrase = random.pick([title, authors[0], `${authors[0]} ${title}`]);
    const query = phrase.slice(0, random.int(4, 30));
    fetched.mockClear();
    const hits = exact(await whenReadable(() => lookUp(library, query)));

    expect(hits, query).toEqual(exact(lookUp(loaded, query)));
    expect(hits.length, query).toBeGreaterThan(0);
    expect(fetched.mock.calls.flat(2).length, query).toBeLessThanOrEqual(4);
  }
  expect(phone.replica.loaded.size).toBe(0);
});

test('the index forgives a slip beside a whole word, and leaves other queries to the scan', async () => {
  const phone = await phoneWith(520);
  const entityId = crypto.randomUUID();
  const set = {
    title: "Efrâsiyâb'ın Hikâyeleri",
    authors: ['İhsan Oktay Anar'],
    publisher: 'İletişim',
  };
  await phone.replica.loadRest();
  await phone.save([{ entity: 'book', entityId, set }]);
  await phone.keep();
  const { library } = (await phone.start()).opened;
  const indexed = (query) => whenReadable(() => lookUp(library, query));

  for (const query of ['EFRASİYAB’IN', 'anar efra', "Anar'ın"]) {
    expect(await indexed(query), query).toMatchObject([{ id: entityId, isClose: false }]);
  }
  expect(await indexed('efrasiyap oktay')).toMatchObject([{ id: entityId, isClose: true }]);
  for (const query of ['efrasiyap', 'iletişim', 'e']) {
    expect(await indexed(query), query).toEqual([]);
    const scanned = await whenReadable(() => find(library, query));
    expect(
      scanned.map(({ id }) => id),
      query,
    ).toContain(entityId);
  }
});

test('a first start has the furniture at hand, and fetches many shelves in one wait', async () => {
  const { opened, replica } = await phoneWith(3000);
  const { library } = opened;
  const shelfIds = library.rows('shelf').map(({ id }) => id);
  let attempts = 0;
  await whenReadable(() => {
    attempts += 1;
    readTogether(shelfIds, (id) => orderedBooks(library, id));
  });

  expect(attempts).toBe(2);
  expect(replica.isLoaded).toBe(false);
  const onShelves = shelfIds.flatMap((id) => orderedBooks(library, id));
  expect(onShelves).toHaveLength(3000 - countUnplacedBooks(library));
});

import { mkdir, writeFile } from 'node:fs/promises';
import { isSharedBook, sharedFieldsOf } from '@rafta/logic/household';
import { isMine } from '@rafta/logic/plans';
import { restoreEdit, trash } from '@rafta/logic/trash';
import { RefusedError } from '@rafta/sync';
import { kindOf, REFUSAL_CODES } from '@rafta/types';
import { getHousehold, leaveHousehold } from '@rafta/types/endpoints/household';
import { eq } from 'drizzle-orm';
import { keyBy, pick, range } from 'es-toolkit';
import { afterEach, expect, test, vi } from 'vitest';
import { seededRandom } from '../../../../dev/demo/random';
import { moveIn } from '../../../../dev/harness/household';
import { MISHAPS, SimulatedDevice } from '../../../../dev/harness/simulatedDevice';
import { fromRoot } from '../../../../dev/paths';
import { resumeDetaching } from '../../src/server/modules/sync/detaching';
import { pruneHistory } from '../../src/server/modules/sync/pruneHistory';
import { purgeTrash } from '../../src/server/modules/trash/purge';
import { readers } from '../../src/server/platform/db/tables/account';
import { libraries } from '../../src/server/platform/db/tables/sync';
import { serverForFile } from '../support/useServer';
import { contentOf, DAY, edit } from '../sync/support';
import { corner, newMember, setPlan, sync } from './support';

const { RAFTA_SEED = 1, RAFTA_RUNS = 3, RAFTA_STEPS = 200 } = process.env;
const SEEDS = range(Number(RAFTA_SEED), Number(RAFTA_SEED) + Number(RAFTA_RUNS));
const FURNITURE = ['room', 'bookcase', 'shelf'];
/** Any longer, and a device that stays offline would have to sign in again. */
const MAX_MONTHS = 2;

// Ids and times break ties, so a story repeats only if they follow from its seed.
const ids = vi.hoisted(() => ({ seed: 0, count: 0 }));
vi.mock(import('@rafta/logic/ids'), async (importOriginal) => {
  const original = await importOriginal();
  return { ...original, newId: () => original.derivedId(`${ids.seed}/${++ids.count}`) };
});

const server = await serverForFile({
  services: { clock: { now: () => Date.now() } },
  settings: { RAFTA_CODES_PER_HOUR: '100000', RAFTA_LOG_LEVEL: 'error' },
});
const { db } = server.context;
afterEach(async () => void (await db.delete(readers)));

const pass = (ms) => vi.setSystemTime(Date.now() + ms);
const housematesOf = async ({ call, id }) =>
  (await call(getHousehold)).members.map((each) => each.id).filter((each) => each !== id);

/** Every private text of a member starts with this. */
const secretOf = ({ id }) => `gizli-${id.slice(0, 8)}`;

function editsBy(member, random, step) {
  const { library } = member;
  const any = (entity, holds = () => true) => {
    const rows = library
      .rows(entity)
      .filter(holds)
      .sort((a, b) => a.id.localeCompare(b.id));
    return rows.length > 0 ? random.pick(rows) : undefined;
  };
  const housemates = library
    .rows('housemate')
    .toSorted((a, b) => a.nickname.localeCompare(b.nickname, 'en', { numeric: true }));
  const ownerId = random.pick([...housemates, ...housemates, undefined])?.id ?? null;
  const [book, own, loan] = [any('book'), any('book', isMine), any('loan')];
  const [name, text] = [`Cilt ${step}`, `${secretOf(member)} ${step}`];
  const shelfId = any('shelf')?.id ?? null;
  const kind = random.pick([...FURNITURE, 'book', 'book', 'loan']);
  const [piece, [hidden]] = [any(kind), library.hiddenRows(kind)];
  const on = (row, set) => row && [edit('book', set, row.id)];
  const about = (entity, set) => book && [edit(entity, { bookId: book.id, ...set })];
  return (
    random.pick([
      () => corner(name, name).all,
      () => [edit('book', { title: name, shelfId, ownerId, tags: [text] })],
      () => [edit('book', { title: text, shelfId, onlyMe: true })],
      () => on(book, { year: 1900 + step, copyNote: name }),
      () => on(book, { shelfId, shelfOrder: step }),
      () =>
        on(book, {
          status: 'reading',
          currentPage: step,
          tags: [text],
          showsReading: random.chance(50),
        }),
      // A book with a private title stays hidden.
      () => !own?.title.startsWith('gizli') && on(own, { onlyMe: !own?.onlyMe }),
      () => !own?.title.startsWith('gizli') && on(own, { ownerId }),
      () => on(own, { ownership: random.pick(['owned', 'sold', 'neverOwned']) }),
      () => about('note', { text }),
      () => about('note', { text }),
      () => about('quote', { text }),
      () => about('loan', { borrowerName: name, lentAt: '2027-01-01' }),
      () => about('bookPhoto', {}),
      () =>
        loan &&
        book && [edit('loan', random.pick([{ state: 'returned' }, { bookId: book.id }]), loan.id)],
      () => [edit('wishItem', random.pick([{ url: text }, { url: name, shown: true }]))],
      () => piece && trash(library, kind, piece.id),
      () => piece && trash(library, kind, piece.id),
      () => hidden && [restoreEdit(library.record(kind, hidden.id))],
    ])() || []
  );
}

function sharedView({ id, library }) {
  const isShared = (bookId) => isSharedBook(library.record('book', bookId));
  const view = (entity, holds, more = () => ({})) =>
    keyBy(
      library
        .rows(entity)
        .filter(holds)
        .map((row) => ({ ...pick(row, ['id', ...sharedFieldsOf(entity)]), ...more(row) })),
      (row) => row.id,
    );
  return [
    ...FURNITURE.map((entity) => view(entity, () => true)),
    view(
      'book',
      (book) => isShared(book.id),
      ({ ownerId }) => ({ ownerId: ownerId ?? id }),
    ),
    ...['loan', 'bookPhoto'].map((entity) => view(entity, ({ bookId }) => isShared(bookId))),
  ];
}

/** Two who own a book of one id each keep theirs, with its loans and photos, while one of them hides or trashes it. */
function expectSameShelves(a, b) {
  const withholds = ({ library }, { entity, id, fields }) => {
    const book = library.record('book', entity === 'book' ? id : fields.bookId);
    return isMine(book.fields) && (book.fields.onlyMe || book.fields.trashedAt);
  };
  const isApart = ({ id }) =>
    ['book', 'loan', 'bookPhoto'].some((entity) => {
      const copies = [a, b].map(({ library }) => library.record(entity, id));
      return (
        copies.every((copy) => copy && !copy.deleted) &&
        (withholds(a, copies[0]) || withholds(b, copies[1]))
      );
    });
  const views = [a, b].map(sharedView);
  const apart = new Set(
    views
      .flat()
      .flatMap(Object.values)
      .filter((row) => isApart(row) || isApart({ id: row.bookId }))
      .map(({ id }) => id),
  );
  const [first, second] = views.map(
    (view) => new Map(view.flatMap(Object.entries).filter(([id]) => !apart.has(id))),
  );
  expect(first).toEqual(second);
}

async function expectWhole(member, members) {
  const { library } = member;
  const newcomer = await new SimulatedDevice(member.call).start();
  await newcomer.sync();
  expect(member.replica.queue.pending()).toEqual([]);
  expect(contentOf(member)).toEqual(contentOf(newcomer));

  const housemateIds = await housematesOf(member);
  expect(
    library
      .rows('housemate')
      .map(({ id }) => id)
      .sort(),
  ).toEqual(housemateIds.toSorted());
  for (const { ownerId, readBy } of library.rows('book')) {
    expect([null, ...housemateIds]).toEqual(expect.arrayContaining([ownerId, ...readBy]));
  }
  const housemates = members.filter(({ id }) => housemateIds.includes(id));
  for (const other of housemates) expectSameShelves(member, other);
  const wishes = housemates.flatMap((other) =>
    other.library.rows('wishItem').filter(({ shown }) => shown),
  );
  expect(library.count('housemateWish')).toBe(wishes.length);

  for (const entity of ['bookcase', 'shelf', 'book', 'loan', 'bookPhoto', 'note', 'quote']) {
    const [{ field, entity: target }] = kindOf(entity).references;
    expect(
      library.rows(entity).filter((row) => row[field] && !library.row(target, row[field])),
    ).toEqual([]);
  }
  const [{ bookCount }] = await db
    .select()
    .from(libraries)
    .where(eq(libraries.readerId, member.id));
  expect(bookCount).toBe(library.ownBookCount());
}

test.for(SEEDS)(
  'three members converge, keep their secrets and lose no writing, with seed %i',
  async (seed, { onTestFailed }) => {
    Object.assign(ids, { seed, count: 0 });
    vi.setSystemTime(Date.parse('2027-01-05T12:00:00Z'));
    const random = seededRandom(seed);
    const log = [];
    onTestFailed(async () => {
      await mkdir(fromRoot('test-results'), { recursive: true });
      await writeFile(fromRoot(`test-results/household-${seed}.log`), log.join('\n'));
    });

    const members = [await newMember(server), await newMember(server), await newMember(server)];
    const saved = new Map(members.map((member) => [member, []]));
    const archive = [corner('Salon', 'Huzur'), corner('Çalışma', 'Kar')].flatMap(({ all }) => all);
    for (const member of members.slice(0, 2)) await member.save(archive);
    await sync(...members);
    await moveIn(...members);
    await sync(...members);

    let months = 0;
    const events = {
      async save(member, step) {
        const edits = editsBy(member, random, step);
        try {
          await member.save(edits);
          saved.get(member).push(...edits);
          log.push(JSON.stringify(edits));
        } catch (error) {
          if (!(error instanceof RefusedError)) throw error;
        }
      },
      async sync(member) {
        await member.sync([random.pick(MISHAPS.filter((each) => each !== 'late'))]);
        const store = [...member.storage.values.values()].join();
        expect(
          members.filter((other) => other !== member && store.includes(secretOf(other))).length,
        ).toBe(0);
      },
      async join(member) {
        const host = random.pick(members.filter((other) => other !== member));
        if ((await housematesOf(member)).length === 0) await moveIn(host, member);
      },
      leave: (member) => member.call(leaveHousehold),
      plan: (member) => setPlan(server, member, random.pick(['free', 'pro_life'])),
      async month() {
        if (++months > MAX_MONTHS) return;
        pass(35 * DAY);
        for (const job of [purgeTrash, pruneHistory]) await job.run(server.context);
      },
    };
    const weights = { save: 64, sync: 22, join: 7, leave: 3, plan: 3, month: 1 };
    const names = Object.entries(weights).flatMap(([name, weight]) => Array(weight).fill(name));
    for (const step of range(Number(RAFTA_STEPS))) {
      const [member, name] = [random.pick(members), random.pick(names)];
      log.push(`${step}: ${member.id} ${name}`);
      pass(60_000);
      await events[name](member, step);
    }

    // What a plan held back goes through once everyone has Pro.
    for (const member of members) await setPlan(server, member, 'pro_life');
    await sync(...members);
    for (const { replica } of members)
      await replica.updateQueue((queue) => queue.retryRefused(REFUSAL_CODES));
    await sync(...members);
    await resumeDetaching.run(server.context);
    await sync(...members);

    for (const member of members) {
      await events.sync(member);
      await expectWhole(member, members);
      const edits = saved.get(member);
      const trashedIds = edits.flatMap(({ entityId, set }) => (set.trashedAt ? entityId : []));
      const writing = edits.filter(({ set }) => set.text && !trashedIds.includes(set.bookId));
      expect(
        writing.filter(({ entity, entityId }) => !member.library.row(entity, entityId)),
      ).toEqual([]);
    }
  },
);

import { ENTITIES, BOOK_STATUSES, ROOM_OBJECT_TYPES } from '@rafta/types';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { withinPageCount } from '../src/books';
import { newId } from '../src/ids';
import { packedRows, packIntoNewBoxes, trashEmptiedBoxes, unpack } from '../src/moving';
import { markPage, unmarkPage } from '../src/pdf';
import { editLoan, returnedOn } from '../src/people';
import { changeStatus, readsOf, saveSession, setDailyGoal, updatePage } from '../src/reading';
import { addObject, nudgeObject } from '../src/room';
import {
  addBooks,
  createBookcase,
  createRoom,
  locateRowsIn,
  moveFurniture,
  orderedBooks,
  placeBooks,
  createBackRow,
  moveBookcase,
  moveShelf,
  swapShelves,
  trashFurniture,
  renameFurniture,
} from '../src/shelving';
import { acceptPlan, planSort } from '../src/sorting';
import { openReplica } from '../src/sync';
import { trash, trashItems } from '../src/trash';
import { planUndo, undoEdits } from '../src/undo';
import { NO_REVIEW, writeReview } from '../src/writing';
import { finish } from './support/shelved';

const TODAY = { date: '2027-03-02', zone: 'Europe/Istanbul' };
const [NOON, ONE] = ['2027-03-02T09:00:00.000Z', '2027-03-02T10:00:00.000Z'];
const MOMENT = { now: Date.parse(ONE), zone: TODAY.zone };

/** Four books with no gap between their numbers, so that a move among them renumbers. */
async function openLibrary() {
  const nothing = async () => [];
  const replica = await openReplica({
    storage: {
      getAllKeys: nothing,
      getMany: async () => ({}),
      setMany: nothing,
      removeMany: nothing,
    },
    now: Date.now,
    onChange: () => undefined,
  });
  const { library } = replica;
  const save = (plan) => replica.commit(plan);
  const roomId = newId();
  await save(() => createRoom(library, { id: roomId, name: 'Salon' }));
  await save(() => createBookcase(library, { id: newId(), roomId, name: 'Ceviz', shelfCount: 3 }));
  const shelfId = library.rows('shelf')[0].id;
  const ids = Object.fromEntries([...'ABCD'].map((title) => [title, newId()]));
  await save(() =>
    Object.entries(ids).map(([title, entityId], shelfOrder) => ({
      entity: 'book',
      entityId,
      set: { title, shelfId, shelfOrder, pageCount: 300 },
    })),
  );

  async function undo(revisions) {
    const planning = planUndo(library, revisions);
    let step = planning.next();
    while (!step.done) step = planning.next();
    await save(() => undoEdits(library, step.value.steps));
    return step.value.kept;
  }
  const shelf = () =>
    orderedBooks(library, shelfId)
      .map(({ title }) => title)
      .join('');
  return { library, save, undo, ids, shelfId, shelf };
}

const visible = (library) =>
  ENTITIES.map(
    (entity) =>
      new Map(library.rows(entity).map((row) => [row.id, JSON.parse(JSON.stringify(row))])),
  );

const nth = (items, n) => items[n % items.length];
/** An action on the nth row of a kind, if there is any. */
const on = (entity, act) => (library, n, m) => {
  const row = nth(library.rows(entity), n);
  return row ? act(library, row, m) : [];
};
const write = (entity, entityId, set) => [{ entity, entityId, set }];
const anyShelf = (library, m) => nth([null, ...library.rows('shelf').map(({ id }) => id)], m);

const ACTIONS = {
  add: (library, n, m) => addBooks(library, [{ title: `Cilt ${n}` }], anyShelf(library, m)),
  move: on('book', (library, { id }, m) => placeBooks(library, [id], anyShelf(library, m), 0)),
  reorder: on('book', (library, { id, shelfId }, m) =>
    placeBooks(library, [id], shelfId, m % library.count('book', shelfId)),
  ),
  backRow: on('shelf', (library, { id }) => createBackRow(library, id)),
  swapShelves: on('shelf', (library, { id }, m) =>
    swapShelves(library, id, nth(library.rows('shelf'), m).id),
  ),
  moveShelf: on('shelf', (library, { id }, m) =>
    moveShelf(library, id, nth(library.rows('bookcase'), m).id),
  ),
  moveBookcase: on('bookcase', (library, { id }, m) =>
    moveBookcase(library, id, nth(library.rows('room'), m).id),
  ),
  trashShelf: on('shelf', (library, { id }) => trashFurniture(library, 'shelf', id)),
  moveAll: (library, n) =>
    placeBooks(
      library,
      library.rows('book').map(({ id }) => id),
      anyShelf(library, n),
    ),
  sort: on('room', (library, { id }) =>
    acceptPlan(finish(planSort(library, { piece: { entity: 'room', id }, by: 'color' }))),
  ),
  pack: on('shelf', (library, { id }) =>
    packIntoNewBoxes(library, locateRowsIn(library, { entity: 'shelf', id }), {
      booksPerBox: 3,
      nameOf: String,
    }),
  ),
  unpack: on('room', (library, { id }) => {
    const boxes = locateRowsIn(library, { entity: 'room', id }).filter(
      ({ kind }) => kind === 'box',
    );
    const rows = packedRows(library, boxes).filter(({ shelfId }) => shelfId);
    return [
      ...unpack(library, rows),
      ...trashEmptiedBoxes(
        library,
        rows.flatMap(({ books }) => books),
      ),
    ];
  }),
  status: on('book', (library, { id }, m) =>
    changeStatus(library, id, nth(BOOK_STATUSES, m), TODAY),
  ),
  turn: on('book', (library, { id }, m) => updatePage(library, id, { page: m }, MOMENT)),
  edit: on('book', (_, book, m) =>
    write('book', book.id, withinPageCount(book, { pageCount: m + 1, tags: [`${m}`] })),
  ),
  restore: (library, n) => {
    const item = nth(library.hiddenRows('book'), n);
    return item ? write('book', item.id, { trashedAt: null, seenAtTrash: null }) : [];
  },
  partWith: on('book', (_, { id }, m) =>
    write('book', id, { ownership: nth(['sold', 'owned'], m) }),
  ),
  session: on('book', (library, { id: bookId, pageCount }, m) => {
    const times = { startedAt: NOON, endedAt: ONE, seconds: 3600, utcOffset: 180, split: null };
    return saveSession(
      library,
      { id: newId(), bookId, ...times, fromPage: 0, toPage: m },
      pageCount,
      MOMENT,
    );
  }),
  note: on('book', (_, { id }, m) => write('note', newId(), { bookId: id, text: `Not ${m}` })),
  rewrite: on('note', (_, { id }, m) => write('note', id, { text: `Yeni ${m}`, page: m })),
  review: on('book', (library, { id }, m) =>
    writeReview(library, { bookId: id, original: NO_REVIEW }, { ...NO_REVIEW, text: `${m}` }, NOON),
  ),
  lend: on('book', (_, { id }, m) => [
    editLoan(newId(), { bookId: id, borrowerName: `Ece ${m}`, lentAt: TODAY.date }),
  ]),
  takeBack: on('loan', (_, loan) => [editLoan(loan.id, returnedOn(loan, TODAY.date))]),
  mark: on('book', (_, { id }, m) => markPage(id, m % 2)),
  unmark: on('bookmark', (library, { bookId, page }) => unmarkPage(library, bookId, page)),
  goal: (_, n) => setDailyGoal(n + 5, TODAY),
  furnish: on('room', (library, { id }) =>
    createBookcase(library, { id: newId(), roomId: id, name: 'Meşe', shelfCount: 2 }),
  ),
  rename: on('shelf', (_, { id }, m) => renameFurniture('shelf', id, `Raf ${m}`)),
  raise: on('shelf', (library, { id }) => moveFurniture(library, 'shelf', id, 0)),
  decorate: on('room', (library, { id }, m) =>
    addObject(library, {
      roomId: id,
      type: nth(ROOM_OBJECT_TYPES, m % 2),
      roomWidth: 6,
      middle: 3,
    }),
  ),
  nudge: on('roomObject', (library, { id }) => nudgeObject(library, id, 'left', 6)),
  ...Object.fromEntries(
    ['room', 'shelf', 'book', 'note', 'review', 'read', 'readingSession', 'loan', 'roomObject'].map(
      (entity) => [`trash ${entity}`, on(entity, (library, { id }) => trash(library, entity, id))],
    ),
  ),
};

test('any actions, then their undo, leave the library as it looked', async () => {
  const action = fc.tuple(fc.constantFrom(...Object.keys(ACTIONS)), fc.nat(9), fc.nat(299));
  const history = fc.array(action, { maxLength: 30, size: 'max' });
  const work = fc.array(action, { minLength: 1, maxLength: 4 });
  await fc.assert(
    fc.asyncProperty(
      history,
      fc.array(work, { minLength: 1, maxLength: 5 }),
      async (past, works) => {
        const { library, save, undo } = await openLibrary();
        async function perform(actions) {
          const revisions = [];
          for (const [name, n, m] of actions)
            revisions.push(...(await save(() => ACTIONS[name](library, n, m))));
          return revisions;
        }
        await perform(past);
        const before = visible(library);
        for (const actions of works) {
          expect(await undo(await perform(actions))).toEqual([]);
          expect(visible(library)).toEqual(before);
        }
      },
    ),
    { seed: Number(process.env.RAFTA_SEED ?? 15), numRuns: Number(process.env.RAFTA_RUNS ?? 200) },
  );
});

test('a book that is started after a finish was taken back has not been finished', async () => {
  const { library, save, undo, ids } = await openLibrary();
  await undo(await save(() => changeStatus(library, ids.A, 'finished', TODAY)));
  await save(() => changeStatus(library, ids.A, 'reading', TODAY));
  await undo(await save(() => changeStatus(library, ids.A, 'finished', TODAY)));
  expect(readsOf(library, library.row('book', ids.A), TODAY.zone)).toMatchObject([
    { startedOn: TODAY.date, finished: false, finishedOn: null },
  ]);
});

test('undoing a move does not displace a book that was put among its renumbered neighbours', async () => {
  const { library, save, undo, shelfId, shelf } = await openLibrary();
  const [x, y] = [newId(), newId()];
  await save(() =>
    addBooks(
      library,
      [
        { id: x, title: 'X' },
        { id: y, title: 'Y' },
      ],
      null,
    ),
  );
  const move = await save(() => placeBooks(library, [x], shelfId, 2));
  expect(move.length).toBeGreaterThan(1);
  await save(() => placeBooks(library, [y], shelfId, 4));
  expect(shelf()).toBe('ABXCYD');
  await undo(move);
  expect(shelf()).toBe('ABCYD');
});

test('an undone finish is not listed as deleted, but an undone note is', async () => {
  const { library, save, undo, ids } = await openLibrary();
  await undo(await save(() => changeStatus(library, ids.A, 'finished', TODAY)));
  await undo(await save(() => write('note', newId(), { bookId: ids.A, text: 'Not' })));
  expect(library.hiddenRows('read')).toHaveLength(1);
  expect(trashItems(library)).toMatchObject([{ entity: 'note' }]);
});

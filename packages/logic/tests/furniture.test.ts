import fc from 'fast-check';
import { expect, test } from 'vitest';
import { derivedId as id } from '../src/ids';
import {
  addBooks,
  countBooksIn,
  createBackRow,
  createPileOrBox,
  indexAtPosition,
  locate,
  moveBookcase,
  moveFurniture,
  moveShelf,
  orderedBooks,
  placeBooks,
  swapShelves,
  tiersOf,
  trashFurniture,
} from '../src/shelving';
import { libraryOf } from '../src/sync';
import { formerTierOf, purge, restore, trash } from '../src/trash';

const put = (entity, name, set) => ({ entity, entityId: id(name), set });
const SHELVES = { oak: ['a', 'b', 'c'], pine: ['d', 'e'] };

/** Shelves b and d have back rows. Each row holds two books named after it. */
function home({ orderStep = 1 } = {}) {
  const library = libraryOf([
    put('room', 'salon', { name: 'Salon' }),
    put('room', 'study', { name: 'Study' }),
    ...Object.entries(SHELVES).flatMap(([name, shelves]) => [
      put('bookcase', name, { roomId: id('salon'), name }),
      ...shelves.map((label, nth) =>
        put('shelf', label, { bookcaseId: id(name), label, order: nth * orderStep }),
      ),
    ]),
  ]);
  for (const name of 'bd') library.edit(createBackRow(library, id(name), id(name.toUpperCase())));
  for (const kind of ['pile', 'box'] as const) {
    const piece = { id: id(kind, 'piece'), shelfId: id(kind), roomId: id('salon'), name: kind };
    library.edit(createPileOrBox(library, { ...piece, kind }));
  }
  for (const row of [...'abcdeBD', 'pile', 'box']) {
    const books = [1, 2].map((nth) => ({ id: id(row + nth), title: row + nth }));
    library.edit(addBooks(library, books, id(row)));
  }
  const placeOf = (title: string) => {
    const { room, bookcase, shelfNumber, kind, position } = locate(library, id(title))!;
    return [room.name, bookcase.name, shelfNumber, kind, position].join(' ');
  };
  const unplaced = () => orderedBooks(library, null).map(({ title }) => title);
  return { library, placeOf, unplaced };
}

test('a back row has the number of its shelf, and a pile counts from the top', () => {
  const { library, placeOf } = home();
  expect(['b2', 'B2', 'c1', 'pile1', 'box1'].map(placeOf)).toEqual([
    'Salon oak 2 shelf 2',
    'Salon oak 2 backRow 2',
    'Salon oak 3 shelf 1',
    'Salon pile 1 pile 2',
    'Salon box 1 box 1',
  ]);
  expect(createBackRow(library, id('b'))).toEqual([]);
  expect(createBackRow(library, id('B'))).toEqual([]);

  library.edit(placeBooks(library, [id('a1')], id('pile')));
  library.edit(placeBooks(library, [id('a2')], id('pile'), indexAtPosition('pile', 3, 4)));
  expect(['a1', 'a2'].map(placeOf)).toEqual(['Salon pile 1 pile 1', 'Salon pile 1 pile 3']);
});

test('a bookcase moves to another room in one edit', () => {
  const { library, placeOf } = home();
  const edits = moveBookcase(library, id('oak'), id('study'));
  library.edit(edits);
  expect([edits.length, placeOf('B1')]).toEqual([1, 'Study oak 2 backRow 1']);
  expect(moveBookcase(library, id('oak'), id('no such room'))).toEqual([]);
  expect(moveShelf(library, id('a'), id('box', 'piece'))).toEqual([]);
});

test.each([1, 0])(
  'shelves %i apart move and swap as in plain lists, with their back rows',
  (orderStep) => {
    const shelf = fc.constantFrom(...'abcde');
    const step = fc.tuple(fc.constantFrom('swap', 'move', 'top'), shelf, shelf);
    const property = fc.property(fc.array(step, { maxLength: 12 }), (steps) => {
      const { library } = home({ orderStep });
      const tiers = () => ['oak', 'pine'].map((name) => tiersOf(library, id(name)));
      const labels = () => tiers().map((list) => list.map(({ front }) => front.label));
      let lists = labels();
      for (const [action, one, other] of steps) {
        const from = lists.findIndex((list) => list.includes(one));
        const rest = lists.map((list) => list.filter((name) => name !== one));
        if (action === 'swap') {
          library.edit(swapShelves(library, id(one), id(other)));
          lists = lists.map((list) =>
            list.map((name) => ({ [one]: other, [other]: one })[name] ?? name),
          );
        } else if (action === 'move') {
          library.edit(moveShelf(library, id(one), id(from === 0 ? 'pine' : 'oak')));
          lists = rest.map((list, nth) => (nth === from ? list : [...list, one]));
        } else {
          library.edit(moveFurniture(library, 'shelf', id(one), 0));
          lists = rest.map((list, nth) => (nth === from ? [one, ...list] : list));
        }
        expect(labels()).toEqual(lists);
      }
      const doubled = tiers()
        .flat()
        .filter(({ back }) => back);
      expect(doubled.map(({ front }) => front.label).sort()).toEqual(['b', 'd']);
    });
    fc.assert(property, { seed: 17, numRuns: 60 });
  },
);

test('a deleted shelf takes its back row, and their books stay together in Unplaced', () => {
  const { library, placeOf, unplaced } = home();
  const rows = ['b', 'B'].map((name) => ({ entity: 'shelf' as const, id: id(name) }));
  expect(countBooksIn(library, 'shelf', id('b'))).toBe(4);
  library.edit(placeBooks(library, [id('a1')], null));
  library.edit(trashFurniture(library, 'shelf', id('b')));
  expect(unplaced()).toEqual(['a1', 'b1', 'b2', 'B1', 'B2']);
  expect(formerTierOf(library, library.hiddenRow('shelf', id('B'))!)).toMatchObject({
    kind: 'backRow',
    shelfNumber: 2,
  });

  library.edit(restore(library, rows, 'UTC'));
  expect(placeOf('B2')).toBe('Salon oak 2 backRow 2');

  library.edit(trashFurniture(library, 'shelf', id('b')));
  library.edit(purge(library.model, library, rows, { now: Date.now(), zone: 'UTC' }));
  expect(unplaced()).toEqual(['a1', 'b1', 'b2', 'B1', 'B2']);
});

test('a back row stays in sight when another device deletes its shelf or adds a second', () => {
  const { library, placeOf } = home();
  library.edit(trash(library, 'shelf', id('b')));
  expect(placeOf('B1')).toBe('Salon oak 2 shelf 1');

  library.edit([...createBackRow(library, id('e')), ...createBackRow(library, id('e'))]);
  const rows = tiersOf(library, id('pine')).flatMap(({ front, back }) =>
    [front, back ?? []].flat(),
  );
  expect(rows).toHaveLength(library.count('shelf', id('pine')));
});

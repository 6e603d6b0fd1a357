import { SHELF_SORTS } from '@rafta/types';
import { sumBy } from 'es-toolkit';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { derivedId as id } from '../src/ids';
import { addBooks, orderedBooks, placeBooks, thicknessOf } from '../src/shelving';
import {
  acceptPlan,
  allotmentOf,
  keyBooks,
  makeMove,
  planArrivals,
  planSort,
  rememberOrder,
  spotsIn,
} from '../src/sorting';
import { trash } from '../src/trash';
import { SEEDED } from './support/roomWith';
import { bookcaseWith, finish, lend, put, shelved, titlesOn } from './support/shelved';

const OAK = { entity: 'bookcase', id: id('oak') };
const plan = (library, by = 'title', more = {}) =>
  finish(planSort(library, { piece: OAK, by, ...more }));
const idsOf = (books) => books.map((book) => book.id);
const standing = (library, { rows }) =>
  rows.map(({ place }) => orderedBooks(library, place.shelf.id));
const sortedTitles = (books, by) =>
  plan(shelved(books), by).rows[0].sorted.map(({ title }) => title);

const anyBook = fc.record({
  title: fc.constantFrom(
    'Huzur',
    'Çalıkuşu',
    'Cemile',
    'Işık',
    'İnce Memed',
    'The Hobbit',
    'Yaban',
  ),
  authors: fc.subarray(['Oğuz Atay', 'Ursula K. Le Guin', 'Yaşar Kemal']),
  publisher: fc.constantFrom(null, 'YKY', 'İletişim'),
  topics: fc.subarray(['fiction', 'poetry']),
  pageCount: fc.option(fc.integer({ min: 1, max: 1200 })),
  series: fc.array(
    fc.record({
      name: fc.constantFrom('Yerdeniz', 'Klasikler'),
      number: fc.constantFrom(null, '2', '10'),
    }),
    { maxLength: 1 },
  ),
});
const anyHome = fc.record({
  rows: fc.array(fc.array(anyBook, { maxLength: 9 }), { minLength: 1, maxLength: 4 }),
  by: fc.constantFrom(...SHELF_SORTS),
  lent: fc.uniqueArray(fc.nat(20), { maxLength: 3 }),
});

function furnish({ rows, lent }) {
  const library = shelved(...JSON.parse(JSON.stringify(rows)));
  library.edit(idsOf(library.rows('book').filter((_, nth) => lent.includes(nth))).map(lend));
  return library;
}

/** As the guide does: one move, then a new plan. */
function follow(library, by, more) {
  const made = [];
  for (let [move] = plan(library, by, more).moves; move; [move] = plan(library, by, more).moves) {
    library.edit(makeMove(library, move));
    expect(made.push(move)).toBeLessThanOrEqual(library.count('book'));
  }
  return made;
}

function expectInOrder(books, by) {
  const keys = finish(keyBooks(books, by)).map(({ key }) => key);
  expect(keys).toEqual([...keys].sort());
}

/** Searches every sequence of moves, shortest first. "|" parts the shelves. */
function fewestMoves(from, to) {
  const distances = new Map([[from, 0]]);
  for (const [state, distance] of distances) {
    if (state === to) return distance;
    for (let take = 0; take < state.length; take++) {
      if (state[take] === '|') continue;
      const rest = state.slice(0, take) + state.slice(take + 1);
      for (let at = 0; at <= rest.length; at++) {
        const next = rest.slice(0, at) + state[take] + rest.slice(at);
        if (!distances.has(next)) distances.set(next, distance + 1);
      }
    }
  }
}

describe('the guide', () => {
  test('from any arrangement it reaches the order, loses no book and moves none twice', () => {
    const reaches = (home) => {
      const library = furnish(home);
      const first = plan(library, home.by);
      const more = { allotment: allotmentOf(first) };
      const made = follow(library, home.by, more);
      expect(made).toHaveLength(first.moves.length);
      expect(new Set(made.map(({ book }) => book.id)).size).toBe(made.length);
      const named = made.flatMap(({ book, after }) => [book.id, after?.id]);
      expect(named.filter((bookId) => first.absentIds.has(bookId))).toEqual([]);

      // Finishing gives lent books their places, and shifts no book that is there.
      const atHome = () =>
        standing(library, first).map((books) =>
          idsOf(books).filter((each) => !first.absentIds.has(each)),
        );
      const beforeFinishing = atHome();
      library.edit(acceptPlan(plan(library, home.by, more)));
      expect(atHome()).toEqual(beforeFinishing);

      const rows = standing(library, first);
      expectInOrder(rows.flat(), home.by);
      expect(rows.map(({ length }) => length)).toEqual(
        first.rows.map(({ sorted }) => sorted.length),
      );
      expect(idsOf(rows.flat()).sort()).toEqual(idsOf(library.rows('book')).sort());
    };
    fc.assert(fc.property(anyHome, reaches), SEEDED);
  });

  test('it moves no more books than a search of all moves needs, ties included', () => {
    const anyShelves = fc.string({
      unit: fc.constantFrom(...'AABBCD|'),
      minLength: 4,
      maxLength: 7,
    });
    const isFewest = (start) => {
      const library = shelved(...start.split('|'));
      const first = plan(library);
      const made = follow(library, 'title', { allotment: allotmentOf(first) });
      // The books are equally thick, so each shelf keeps its count.
      const letters = [...start.replaceAll('|', '')].sort();
      const goal = start.replace(/\w/g, () => letters.shift());
      expect(titlesOn(library, ...first.rows.map((_, row) => `oak${row}`)).join('|')).toBe(goal);
      expect(made).toHaveLength(fewestMoves(start, goal));
    };
    fc.assert(fc.property(anyShelves, isFewest), { ...SEEDED, numRuns: 300 });
  });

  test('its whole list, and accepting it at once, both give the preview', () => {
    const agree = ({ rows, by }) => {
      const [stepped, accepted] = [furnish({ rows, lent: [] }), furnish({ rows, lent: [] })];
      const first = plan(stepped, by);
      for (const move of first.moves) stepped.edit(makeMove(stepped, move));
      accepted.edit(acceptPlan(plan(accepted, by)));
      const preview = first.rows.map(({ sorted }) => idsOf(sorted));
      expect(standing(stepped, first).map(idsOf)).toEqual(preview);
      expect(standing(accepted, first).map(idsOf)).toEqual(preview);

      const lengthOf = (books) => sumBy(books, thicknessOf);
      const slack = Math.max(54, lengthOf(rows.flat()) / rows.length / 3);
      for (const { present, sorted } of first.rows) {
        expect(Math.abs(lengthOf(sorted) - lengthOf(present))).toBeLessThanOrEqual(slack);
        if (present.length === 0) expect(sorted).toEqual([]);
      }
    };
    fc.assert(fc.property(anyHome, agree), SEEDED);
  });

  test('no shelf is ever more than one book over, so there is room to work', () => {
    const library = shelved('MNOPQR', 'ABCDEF', 'GHIJKL');
    for (const move of plan(library).moves) {
      library.edit(makeMove(library, move));
      expect(library.count('book', move.shelfId)).toBeLessThanOrEqual(7);
    }
  });

  test('after another device moves, adds or deletes, it does only what that calls for', () => {
    const library = shelved('BCD', 'EFG', 'HIJ');
    const more = { allotment: allotmentOf(plan(library)) };
    library.edit(placeBooks(library, [id('oak2/2')], id('oak0'), 0));
    library.edit(addBooks(library, [{ title: 'A' }], id('oak2')));
    library.edit(trash(library, 'book', id('oak1/1')));
    expect(follow(library, 'title', more)).toHaveLength(2);
    expect(titlesOn(library, 'oak0', 'oak1', 'oak2')).toEqual(['ABCD', 'EG', 'HIJ']);
    library.edit(trash(library, 'shelf', id('oak1')));
    expect(plan(library, 'title', more).moves).toEqual([]);
  });

  test('a move whose neighbour has just left is not recorded', () => {
    const library = shelved('CAB');
    const [move] = plan(library).moves;
    library.edit(placeBooks(library, [move.after.id], null));
    expect(makeMove(library, move)).toEqual([]);
  });

  test('a book that cannot be found is passed over, and still has its place', () => {
    const library = shelved('DCAB');
    const more = { missingIds: [id('oak0/1')] };
    expect(follow(library, 'title', more)).toMatchObject([
      { book: { title: 'D' }, after: { title: 'B' } },
    ]);
    const last = plan(library, 'title', more);
    expect(spotsIn(last, last.absentIds)).toMatchObject([
      { book: { title: 'C' }, after: { title: 'B' }, before: { title: 'D' } },
    ]);
  });
});

describe('orders', () => {
  const book = (title, author, name, number = null, more = {}) => ({
    title,
    authors: [author],
    series: name ? [{ name, number }] : [],
    ...more,
  });
  const BOOKS = [
    book('Tehanu', 'Ursula K. Le Guin', 'Yerdeniz', '10'),
    book('Satranç', 'Stefan Zweig', 'Modern Klasikler', '1'),
    book('Mülksüzler', 'Ursula K. Le Guin'),
    book('Atuan Mezarları', 'Le Guin, Ursula K.', 'yerdeniz', '2'),
    book('Dönüşüm', 'Franz Kafka', 'Modern Klasikler', '2'),
  ];

  test.each([
    ['author', 'Dönüşüm, Atuan Mezarları, Tehanu, Mülksüzler, Satranç'],
    ['title', 'Atuan Mezarları, Tehanu, Dönüşüm, Mülksüzler, Satranç'],
    ['series', 'Satranç, Dönüşüm, Atuan Mezarları, Tehanu, Mülksüzler'],
    ['publisher', 'Atuan Mezarları, Tehanu, Mülksüzler, Satranç, Dönüşüm'],
  ])('by %s, a story stays together', (by, titles) => {
    expect(sortedTitles(BOOKS, by).join(', ')).toBe(titles);
  });

  test.each(['title', 'series'])('by %s, so does one that is typed without accents', (by) => {
    const books = [
      book('Zor', 'Yasar Kemal', 'Ince Memed', '2'),
      book('Kar', 'Orhan Pamuk', 'Işık'),
      book('Dağ', 'Yaşar Kemal', 'İnce Memed', '1'),
    ];
    expect(sortedTitles(books, by).join(', ')).toBe('Dağ, Zor, Kar');
    expect(sortedTitles(books.reverse(), by).join(', ')).toBe('Dağ, Zor, Kar');
  });

  test('colours run through the rainbow, then from white to black', () => {
    const colors = {
      black: '#111111',
      blue: '#2050c0',
      white: '#fafafa',
      crimson: '#c01028',
      green: '#20a040',
    };
    const books = Object.entries(colors).map(([title, coverColor]) => ({ title, coverColor }));
    expect(sortedTitles(books, 'color')).toEqual(['crimson', 'green', 'blue', 'white', 'black']);
  });

  test('a book with no topic comes last, and "fiction" counts only alone', () => {
    const books = [
      { title: 'A' },
      { title: 'B', topics: ['fiction', 'mystery'] },
      { title: 'C', topics: ['poetry'] },
      { title: 'D', topics: ['fiction'] },
    ];
    expect(sortedTitles(books, 'topic')).toEqual([...'DCBA']);
  });

  test('a room is sorted across bookcases and back rows, but not its boxes', () => {
    const library = shelved('FE', 'D');
    library.edit([...bookcaseWith('pine', ['CB']), ...bookcaseWith('box', ['ZA'])]);
    library.edit([
      put('shelf', 'oak1', { behindId: id('oak0') }),
      put('bookcase', 'pine', { order: 1 }),
      put('bookcase', 'box', { kind: 'box' }),
    ]);
    library.edit(
      acceptPlan(plan(library, 'title', { piece: { entity: 'room', id: id('salon') } })),
    );
    expect(titlesOn(library, 'oak0', 'oak1', 'pine0', 'box0')).toEqual(['BC', 'D', 'EF', 'ZA']);
  });
});

describe('a remembered order', () => {
  function arrive(rows, books, shelf) {
    const library = shelved(...rows);
    library.edit(rememberOrder(id('oak'), 'title'));
    const edits = addBooks(library, books, id(shelf));
    library.edit(edits);
    const ids = new Set(edits.map(({ entityId }) => entityId));
    const arrivals = finish(planArrivals(library, id('oak'), ids));
    library.edit(acceptPlan(arrivals));
    const shelves = titlesOn(library, ...rows.map((_, row) => `oak${row}`)).join('|');
    return { shelves, moves: arrivals.moves.length, spots: spotsIn(arrivals, ids) };
  }
  const titled = (titles) => [...titles].map((title) => ({ title }));

  test.each([
    ['BD|FH', 'G', 'oak0', 'BD|FGH', 1],
    ['BD|FH', 'A', 'oak1', 'ABD|FH', 1],
    ['BD|FH', 'E', 'oak0', 'BDE|FH', 0],
    ['BD|FH', 'E', 'oak1', 'BD|EFH', 1],
    ['BD|FH|', 'K', 'oak2', 'BD|FH|K', 0],
    ['BD|DH', 'D', 'oak0', 'BDD|DH', 0],
    ['ZBD|FH', 'C', 'oak1', 'ZBCD|FH', 1],
    ['B', 'A', 'oak0', 'AB', 1],
    ['|', 'CAB', 'oak1', '|ABC', 1],
  ])('%s takes %s, put on %s, as %s', (rows, titles, shelf, shelves, moves) => {
    expect(arrive(rows.split('|'), titled(titles), shelf)).toMatchObject({ shelves, moves });
  });

  test('it names both neighbours', () => {
    expect(arrive(['BD'], titled('C'), 'oak0').spots).toMatchObject([
      { place: { shelfNumber: 1 }, after: { title: 'B' }, before: { title: 'D' } },
    ]);
  });

  test('a first volume joins its series, though its title belongs elsewhere', () => {
    const volume = (title, number) => ({ title, series: [{ name: 'Dizi', number }] });
    const rows = [['A', volume('B', '2'), volume('X', '3'), ...'CDE']];
    expect(arrive(rows, [volume('Z', '1')], 'oak0').shelves).toBe('AZBXCDE');
  });

  test('a sorted bookcase stays sorted, whatever arrives', () => {
    const letters = fc.string({ unit: fc.constantFrom(...'ABCDEFG'), maxLength: 8 });
    const staysSorted = (old, arriving, cut, shelf) => {
      const sorted = [...old].sort();
      const rows = [sorted.slice(0, cut), [], sorted.slice(cut)];
      const { shelves } = arrive(rows, titled(arriving), `oak${shelf}`);
      expect(shelves.replaceAll('|', '')).toBe([...old, ...arriving].sort().join(''));
    };
    fc.assert(fc.property(letters, letters, fc.nat(8), fc.nat(2), staysSorted), {
      ...SEEDED,
      numRuns: 300,
    });
  });
});

import type { Edit } from '@rafta/types';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { derivedId } from '../src/ids';
import {
  addBooks,
  countBooksIn,
  createBookcase,
  createRoom,
  createShelf,
  lentBookIds,
  locate,
  moveFurniture,
  orderedBooks,
  orderedShelves,
  placeBooks,
} from '../src/shelving';
import { libraryOf } from '../src/sync';

const RUNS = { seed: 2027, numRuns: 25 };
const roomId = derivedId('room');
const bookcaseId = derivedId('bookcase');
const bookId = (n: number) => derivedId('book', String(n));
const bookIds = (count: number) => Array.from({ length: count }, (_, n) => bookId(n));

function home(books: number) {
  const library = libraryOf([]);
  library.edit(createRoom(library, { id: roomId, name: 'Salon' }));
  library.edit(createBookcase(library, { id: bookcaseId, roomId, name: 'Köşe', shelfCount: 3 }));
  const shelfIds = () => orderedShelves(library, bookcaseId).map(({ id }) => id);
  const shelves = shelfIds() as [string, string, string];
  const drafts = bookIds(books).map((id) => ({ id, title: id }));
  library.edit(addBooks(library, drafts, shelves[0]));
  const on = (shelfId: string | null) => orderedBooks(library, shelfId).map(({ id }) => id);
  return { library, shelves, shelfIds, on };
}

describe('placing books', () => {
  test.each([12, 230])(
    'any moves among %i books give the order that a plain list gives',
    (size) => {
      const move = fc.record({
        books: fc.uniqueArray(fc.nat(size - 1), { minLength: 1, maxLength: 4 }),
        shelf: fc.nat(2),
        index: fc.nat(size),
      });
      const property = fc.property(fc.array(move, { maxLength: 30, size: 'max' }), (moves) => {
        const { library, shelves, on } = home(size);
        let lists = [bookIds(size), [], []];
        for (const { books, shelf, index } of moves) {
          const ids = books.map(bookId);
          library.edit(placeBooks(library, ids, shelves[shelf]!, index));
          lists = lists.map((list) => list.filter((id) => !ids.includes(id)));
          lists[shelf]!.splice(index, 0, ...ids);
          expect(shelves.map(on).join('|')).toBe(lists.join('|'));
        }
      });
      fc.assert(property, RUNS);
    },
  );

  test('a move writes one book until its gap runs out, and then only a few neighbours', () => {
    const { library, shelves, on } = home(300);
    const writes = bookIds(300)
      .slice(200)
      .map((id) => {
        const edits = placeBooks(library, [id], shelves[0], 100);
        library.edit(edits);
        return edits.length;
      });
    expect(writes.slice(0, 10)).toEqual(Array(10).fill(1));
    expect(writes.filter((count) => count > 1).length).toBeLessThan(16);
    expect(Math.max(...writes)).toBeLessThan(40);
    expect(on(shelves[0]).slice(100, 200)).toEqual(bookIds(300).slice(200).reverse());
  });

  test('books with one order stand the same way on every device, and can be parted', () => {
    const tied = (ids: string[], shelfOrder: number) => {
      const device = home(0);
      const addedAt = '2027-01-01T00:00:00.000Z';
      const set = { title: 'Huzur', shelfId: device.shelves[0], shelfOrder, addedAt };
      device.library.edit(ids.map((entityId): Edit => ({ entity: 'book', entityId, set })));
      return device;
    };
    const arrival = fc.shuffledSubarray(bookIds(8), { minLength: 8 });
    const order = fc.constantFrom(0, Number.MAX_SAFE_INTEGER, Number.MIN_SAFE_INTEGER);
    const property = fc.property(arrival, order, fc.nat(7), (ids, shelfOrder, index) => {
      const { library, shelves, on } = tied(ids, shelfOrder);
      expect(on(shelves[0])).toEqual(bookIds(8).sort());
      library.edit(placeBooks(library, [bookId(0)], shelves[0], index));
      expect(on(shelves[0]).indexOf(bookId(0))).toBe(index);
    });
    fc.assert(property, RUNS);
  });

  test('the latest arrivals lie on top of Unplaced, in their own order', () => {
    const { library, on } = home(1);
    const drafts = [5, 6].map((n) => ({ id: bookId(n), title: 'Yeni' }));
    library.edit(addBooks(library, drafts, null));
    library.edit(placeBooks(library, [bookId(0)], null));
    expect(on(null)).toEqual([0, 5, 6].map(bookId));
    expect(placeBooks(library, [bookId(6)], null)).toEqual([]);
  });

  test('a book that was deleted meanwhile is left out of a move', () => {
    const { library, shelves } = home(1);
    expect(placeBooks(library, [bookId(9), bookId(0)], shelves[1])).toHaveLength(1);
  });
});

describe('furniture', () => {
  test('shelves keep the order that they are moved into, and a new one goes last', () => {
    const moves = fc.array(fc.tuple(fc.nat(2), fc.nat(2)), { maxLength: 60, size: 'max' });
    const property = fc.property(moves, (steps) => {
      const { library, shelves, shelfIds } = home(0);
      for (const [from, to] of steps) {
        library.edit(moveFurniture(library, 'shelf', shelves[from]!, to));
        shelves.splice(to, 0, ...shelves.splice(from, 1));
      }
      library.edit(createShelf(library, bookcaseId));
      expect(shelfIds()).toEqual([...shelves, expect.any(String)]);
    });
    fc.assert(property, RUNS);
  });

  test('a location names the room, bookcase, shelf and position', () => {
    const { library, shelves } = home(4);
    library.edit(placeBooks(library, [bookId(3), bookId(1)], shelves[1]));
    expect(locate(library, bookId(1))).toMatchObject({
      room: { name: 'Salon' },
      bookcase: { name: 'Köşe' },
      shelfNumber: 2,
      position: 2,
    });
  });

  test('deleting a room unplaces as many books as were counted in it', () => {
    const { library, shelves, on } = home(4);
    library.edit(placeBooks(library, [bookId(0)], shelves[2]));
    expect(countBooksIn(library, 'shelf', shelves[0])).toBe(3);
    expect(countBooksIn(library, 'room', roomId)).toBe(4);
    library.edit([{ entity: 'room', entityId: roomId, delete: true }]);
    expect(on(null)).toHaveLength(4);
    expect(locate(library, bookId(0))).toBeNull();
  });
});

test('a book is lent until its loan is returned', () => {
  const { library } = home(1);
  const loan = { entity: 'loan', entityId: derivedId('loan') } as const;
  const set = { bookId: bookId(0), borrowerName: 'Komşu', lentAt: '2027-01-05' };
  library.edit([{ ...loan, set }]);
  expect(lentBookIds(library).has(bookId(0))).toBe(true);
  library.edit([{ ...loan, set: { state: 'returned' } }]);
  expect(lentBookIds(library).has(bookId(0))).toBe(false);
});

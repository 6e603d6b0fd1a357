import fc from 'fast-check';
import { expect, test } from 'vitest';
import { derivedId as id } from '../src/ids';
import {
  findLabelled,
  labelledShelfId,
  labelLink,
  matchingShelf,
  packedRows,
  packIntoBox,
  packIntoNewBoxes,
  unpack,
} from '../src/moving';
import { addBooks, locateRowsIn, orderedBooks, placeBooks } from '../src/shelving';
import { trash } from '../src/trash';
import { SEEDED } from './support/roomWith';
import { bookcaseWith, lend, put, shelved, titlesOn } from './support/shelved';

const rowsIn = (library, entity, name) => locateRowsIn(library, { entity, id: id(name) });
const boxesIn = (library) => rowsIn(library, 'room', 'salon').filter(({ kind }) => kind === 'box');
const contents = (library) =>
  boxesIn(library).map(({ bookcase, shelf }) => {
    const titles = orderedBooks(library, shelf.id).map(({ title }) => title);
    return `${bookcase.name}: ${titles.join('')}`;
  });

function pack(library, booksPerBox, rows = rowsIn(library, 'bookcase', 'oak')) {
  library.edit(packIntoNewBoxes(library, rows, { booksPerBox, nameOf: (nth) => `Koli ${nth}` }));
  return boxesIn(library);
}

function unpackBoxes(library, boxes, bookcase) {
  const rows = packedRows(library, boxes).map((row) =>
    bookcase ? { ...row, shelfId: matchingShelf(library, row.from, id(bookcase)) } : row,
  );
  library.edit(unpack(library, rows));
}

test('boxes opened in any order restore every shelf, on the same furniture or on new', () => {
  const anyRows = fc.array(fc.string({ unit: fc.constantFrom(...'ABCDEFGH'), maxLength: 7 }), {
    minLength: 1,
    maxLength: 3,
  });
  const restores = (rows, booksPerBox, picks, isNew) => {
    const library = shelved(...rows);
    const boxes = pack(library, booksPerBox);
    if (isNew) {
      library.edit([{ entity: 'bookcase', entityId: id('oak'), delete: true }]);
      library.edit(
        bookcaseWith(
          'pine',
          rows.map(() => ''),
        ),
      );
    }
    for (const pick of picks) {
      if (boxes.length === 0) break;
      unpackBoxes(library, boxes.splice(pick % boxes.length, 1), isNew && 'pine');
    }
    const name = isNew ? 'pine' : 'oak';
    expect(titlesOn(library, ...rows.map((_, row) => name + row))).toEqual(rows);
  };
  const anySize = fc.integer({ min: 1, max: 6 });
  fc.assert(
    fc.property(anyRows, anySize, fc.infiniteStream(fc.nat()), fc.boolean(), restores),
    SEEDED,
  );
});

test('boxes are numbered on, and a lent book takes no room but keeps its place', () => {
  const library = shelved('ABC', 'DE', 'F');
  library.edit([lend(id('oak0/1'))]);
  pack(library, 2, rowsIn(library, 'shelf', 'oak0'));
  const [, second] = pack(library, 2, rowsIn(library, 'shelf', 'oak1'));
  library.edit(packIntoBox(library, rowsIn(library, 'shelf', 'oak2'), second.shelf.id));
  expect(contents(library)).toEqual(['Koli 1: ABC', 'Koli 2: DEF']);
  unpackBoxes(library, boxesIn(library));
  expect(titlesOn(library, 'oak0', 'oak1', 'oak2')).toEqual(['ABC', 'DE', 'F']);
});

test('books may be taken out, added and changed between boxes meanwhile', () => {
  const library = shelved('ABCDEF', '');
  const [first, second] = pack(library, 3);
  library.edit(placeBooks(library, [id('oak0/0')], second.shelf.id));
  library.edit(placeBooks(library, [id('oak0/1')], id('oak1')));
  library.edit(placeBooks(library, [id('oak0/1')], first.shelf.id));
  library.edit(trash(library, 'book', id('oak0/4')));
  library.edit(addBooks(library, [{ title: 'X' }], first.shelf.id));
  library.edit(addBooks(library, [{ title: 'Y' }], id('oak0')));
  unpackBoxes(library, [second]);
  unpackBoxes(library, [first]);
  expect(titlesOn(library, 'oak0')).toEqual(['YACDF']);
  // These were not packed from anywhere, so they wait for the reader to name a shelf.
  expect(contents(library)).toEqual(['Koli 1: BX', 'Koli 2: ']);
  const [added] = packedRows(library, [first]);
  library.edit(unpack(library, [{ ...added, shelfId: id('oak0') }]));
  expect(titlesOn(library, 'oak0')).toEqual(['YACDFBX']);
});

test('the rest of a shelf follows its first box to the new furniture', () => {
  const library = shelved('ABCD');
  const [first, second] = pack(library, 2);
  library.edit([...trash(library, 'bookcase', id('oak')), ...bookcaseWith('pine', ['Z'])]);
  expect(packedRows(library, [first])).toMatchObject([
    { shelfId: null, from: { bookcaseName: 'oak', shelfNumber: 1 } },
  ]);
  unpackBoxes(library, [second], 'pine');
  unpackBoxes(library, [first]);
  expect(titlesOn(library, 'pine0')).toEqual(['ZABCD']);
});

test('a smaller bookcase takes back rows and further shelves in their old order', () => {
  const library = shelved('AB', 'C', 'D', 'EF');
  library.edit([put('shelf', 'oak1', { behindId: id('oak0') }), ...bookcaseWith('pine', ['', ''])]);
  unpackBoxes(library, pack(library, 4).reverse(), 'pine');
  expect(titlesOn(library, 'pine0', 'pine1')).toEqual(['ABC', 'DEF']);
});

test('a label opens only in its own library, and says what became of its box', () => {
  const library = shelved('A');
  const [{ bookcase, shelf }] = pack(library, 5);
  const scanned = labelledShelfId(labelLink(shelf.id));
  expect(findLabelled(library, scanned)).toMatchObject({ bookcase: { name: 'Koli 1' } });
  expect(findLabelled(shelved('A'), scanned)).toBe('unknown');
  library.edit(trash(library, 'bookcase', bookcase.id));
  expect(findLabelled(library, scanned)).toBe('trashed');
  library.edit([{ entity: 'bookcase', entityId: bookcase.id, delete: true }]);
  expect(findLabelled(library, scanned)).toBe('deleted');
  for (const code of [
    '9789750802942',
    `https://example.com/labels/${shelf.id}`,
    'rafta://labels/',
  ]) {
    expect(labelledShelfId(code)).toBeUndefined();
  }
});

import { expect, it } from 'vitest';
import { takeInventory } from '../../src/collection';
import { derivedId as id } from '../../src/ids';
import { trash } from '../../src/trash';
import { bookcaseWith, put, shelved } from '../support/shelved';

it('lists each owned book once, in a back row, a pile, a box or from a deleted shelf', () => {
  const library = shelved('ABCD', 'EF', 'G');
  library.edit([...bookcaseWith('pile', ['HI']), ...bookcaseWith('box', ['JK'])]);
  library.edit([
    put('shelf', 'oak1', { behindId: id('oak0') }),
    put('bookcase', 'pile', { kind: 'pile', order: 1e6 }),
    put('bookcase', 'box', { kind: 'box', order: 2e6 }),
    put('book', 'oak0/0', { ownership: 'sold' }),
    put('book', 'oak0/1', { ownership: 'borrowed' }),
    ...trash(library, 'book', id('oak0/2')),
    ...trash(library, 'shelf', id('oak2')),
  ]);
  const { sections, notOwned } = takeInventory(library);
  expect(
    sections
      .flatMap(({ places }) => places)
      .map(({ location, entries }) => [
        location?.kind,
        entries.map(({ book, position }) => `${position}${book.title}`).join(' '),
      ]),
  ).toEqual([
    ['shelf', '2D'],
    ['backRow', '1E 2F'],
    ['pile', '1I 2H'],
    ['box', '1J 2K'],
    [undefined, '1G'],
  ]);
  expect(notOwned).toBe(2);
});

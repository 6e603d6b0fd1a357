import { detailsToSetAside } from '@rafta/logic/household';
import { newId } from '@rafta/logic/ids';
import { locate } from '@rafta/logic/shelving';
import { libraryOf } from '@rafta/logic/sync';
import { expect, it } from 'vitest';
import { pull } from '../../logic/tests/support/pull';
import { bookTable } from '../src/exporting';
import { atOnce } from '../src/files';
import { findCopies, mergeDetails } from '../src/merging';
import { archiveOf, restoringOf } from './archives';

const AYSE = newId();

function household() {
  const library = libraryOf();
  function add(entity, set, entityId = newId()) {
    pull(library, { entity, entityId, set });
    return entityId;
  }
  function shelfIn(name) {
    const roomId = add('room', { name, fromHousemate: true });
    return add('shelf', { bookcaseId: add('bookcase', { roomId, name, fromHousemate: true }) });
  }
  add('housemate', { nickname: 'ayse' }, AYSE);
  const hers = {
    ownerId: AYSE,
    shelfId: shelfIn('Atölye'),
    price: 90,
    currency: 'TRY',
    copyNote: 'İmzalı',
  };
  const own = add('book', { title: 'Momo', shelfId: shelfIn('Salon') });
  const read = add('book', {
    ...hers,
    title: 'Huzur',
    authors: ['Tanpınar'],
    status: 'reading',
    currentPage: 12,
    readBy: [AYSE],
  });
  add('book', { ...hers, title: 'Dune' });
  add('loan', { bookId: read, borrowerName: 'Cem', lentAt: '2027-01-02' });
  library.edit([{ entity: 'note', entityId: newId(), set: { bookId: read, text: 'Mümtaz' } }]);
  return { library, add, own, read };
}

it('restores a member’s archive into a lone account, with their work in housemates’ books', async () => {
  const { library, own, read } = household();
  const alone = libraryOf();
  const { groups } = await restoringOf(alone, archiveOf(library));
  alone.edit(groups.flat());

  expect(alone.count('book')).toBe(2);
  expect(locate(alone, own).room.name).toBe('Salon');
  expect(alone.row('book', read)).toMatchObject({
    ownership: 'neverOwned',
    status: 'reading',
    currentPage: 12,
  });
  expect(alone.children('note', read)).toMatchObject([{ text: 'Mümtaz' }]);
  expect(JSON.stringify(groups)).not.toMatch(new RegExp(`${AYSE}|Atölye|İmzalı|Cem|Dune`));
});

it('changes nothing when that archive is restored in the household', async () => {
  const { library } = household();
  expect(await restoringOf(library, archiveOf(library), 'free')).toMatchObject({
    groups: [],
    booksWithheld: 0,
  });
});

it('archives a book that both members brought from one archive as the reader’s own', async () => {
  const { library, add } = household();
  const id = add('book', { title: 'Sodom', ownerId: AYSE, year: 1966 });
  const hers = library.record('book', id);
  const mine = { ...hers, fields: { ...hers.fields, year: 1928 } };
  add('book', { ownDetails: detailsToSetAside(mine, hers) }, id);
  const alone = libraryOf((await restoringOf(libraryOf(), archiveOf(library))).groups.flat());
  expect(alone.row('book', id)).toMatchObject({ ownership: 'owned', ownerId: null, year: 1928 });
});

it('names owners in a table’s last column', () => {
  const table = atOnce(bookTable(household().library, 'en', (id) => (id ? '=ayse' : 'Me')));
  const lastCells = table
    .trim()
    .split('\r\n')
    .map((line) => line.split(',').at(-1));
  expect(lastCells.sort()).toEqual(["'=ayse", "'=ayse", 'Belongs to', 'Me']);
});

it('matches an imported row to the reader’s copy first, and parts with no housemate’s book', () => {
  const { library, add, read } = household();
  const hers = library.row('book', read);
  const id = add('book', {
    title: 'Huzur',
    authors: ['Tanpınar'],
    addedAt: '2027-02-01T00:00:00.000Z',
  });
  const details = { ...hers, year: 1949, ownership: 'sold', partedTo: 'Sahaf' };
  const found = atOnce(
    findCopies(library.rows('book'), ['row'], () => ({ details, sourceKey: null })),
  );
  expect(found.get('row').id).toBe(id);
  expect(mergeDetails(library, hers, details)).toMatchObject({ gained: ['year'], differing: [] });
});

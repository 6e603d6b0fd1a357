import { expect, it } from 'vitest';
import {
  bookPredicate,
  countValues,
  createSavedFilter,
  filterBooks,
  NO_ROOM,
  pruneFilter,
  savedFilters,
} from '../src/books';
import { namePage } from '../src/collection';
import { derivedId } from '../src/ids';
import { trash } from '../src/library';
import { libraryOf } from '../src/sync';

const edit = (entity, name, set) => ({ entity, entityId: derivedId(name), set });
const book = (title, set) => edit('book', title, { title, ...set });
const roomId = derivedId('Salon');

const home = () =>
  libraryOf([
    edit('room', 'Salon', { name: 'Salon' }),
    book('Dune', {
      authors: ['Frank Herbert'],
      series: [{ name: 'Dune', number: '1' }],
      publisher: 'İthaki',
    }),
    book('Solaris', { format: 'ebook', publisher: 'İletişim', status: 'finished' }),
    book('Vakıf', { ownership: 'sold', publisher: 'İthaki', tags: ['sahaf'] }),
    book('Sözlük', { reference: true }),
  ]);

it.each([
  [{ author: 'Frank Herbert' }, ['Dune']],
  [{ series: 'Dune' }, ['Dune']],
  [{ publisher: 'İthaki' }, ['Dune', 'Vakıf']],
  [{ publisher: 'İthaki', ownership: 'sold' }, ['Vakıf']],
  [{ format: 'ebook' }, ['Solaris']],
  [{ status: 'want' }, ['Dune', 'Vakıf']],
])('%j leaves %j', (filter, titles) => {
  const library = home();
  expect(filterBooks(library, library.rows('book'), filter).map(({ title }) => title)).toEqual(
    titles,
  );
});

it.each([
  ['author', 'authors', 'Frank Herbert'],
  ['series', 'series', 'Dune'],
  ['publisher', 'publisher', 'İthaki'],
])('in any spelling, a filter by %s passes the books of that page', (facet, field, name) => {
  const library = home();
  const series = [{ name: 'DUNE', number: '2' }];
  library.edit([book('Mesih', { authors: ['FRANK HERBERT'], series, publisher: 'Ithaki' })]);
  const passes = bookPredicate(library, { [facet]: name }, { anySpelling: true });
  const { books } = namePage(library, field, name);
  expect(books.map(({ title }) => title)).toContain('Mesih');
  expect(new Set(library.rows('book').filter(passes))).toEqual(new Set(books));
});

it('counts no reference book as waiting to be read', () => {
  const library = home();
  expect(countValues(library, library.rows('book'), 'status').get('want')).toBe(2);
});

it('drops a room and a tag that are gone, and keeps the rest', () => {
  const library = home();
  const filter = { roomId, tag: 'sahaf', publisher: 'İthaki', status: 'paused' };
  expect(pruneFilter(library, filter)).toBe(filter);
  library.edit([...trash(library, 'room', roomId), book('Vakıf', { tags: [] })]);
  expect(pruneFilter(library, filter)).toEqual({ publisher: 'İthaki', status: 'paused' });
});

it('hides a saved filter while what it names is deleted', () => {
  const library = home();
  const saved = [{ roomId, lent: true }, { tag: 'sahaf' }, { roomId: NO_ROOM, status: 'want' }].map(
    (filter, at) => ({ id: derivedId(`filter ${at}`), name: `${at}`, filter }),
  );
  library.edit(saved.flatMap(createSavedFilter));
  expect(savedFilters(library)).toEqual(saved);
  library.edit([...trash(library, 'room', roomId), ...trash(library, 'book', derivedId('Vakıf'))]);
  expect(savedFilters(library)).toEqual([saved[2]]);
  library.edit([edit('room', 'Salon', { trashedAt: null }), book('Vakıf', { trashedAt: null })]);
  expect(savedFilters(library)).toEqual(saved);
});

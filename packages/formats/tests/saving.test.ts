import { ENTITIES } from '@rafta/types';
import { expect, test } from 'vitest';
import { derivedId, newId } from '@rafta/logic/ids';
import { addBooks, createRoom, orderedBooks, placeBooks } from '@rafta/logic/shelving';
import { libraryOf } from '@rafta/logic/sync';
import { fillFromEdition } from '@rafta/logic/catalogue';
import { changeStatus } from '@rafta/logic/reading';
import { newBooks } from '../src/importing';
import { fixture, importInto, placeOf, preview, titled, undo } from './support';

const everything = (library) => ENTITIES.flatMap((entity) => library.rows(entity));
const titles = (books) => books.map(({ details }) => details.title);

test('importing twice adds nothing, even after the book was edited', async () => {
  const library = libraryOf();
  const file = fixture('goodreads.csv').toString();
  await importInto(library, file);
  const { id } = titled(library, 'İnce Memed');
  expect(library.row('review', derivedId('review', id)).stars).toBe(5);
  expect(library.count('read', titled(library, '1984').id)).toBe(1);
  expect(orderedBooks(library, null).map(({ title }) => title)).toEqual(
    titles((await preview(file)).books),
  );

  library.edit([{ entity: 'book', entityId: id, set: { title: 'Memed', isbn: null } }]);
  const before = everything(library);
  await importInto(library, file);
  expect(everything(library)).toEqual(before);
  await importInto(library, file.replaceAll('to-read', 'read'));
  expect([library.count('book'), titled(library, 'Çalıkuşu').status]).toEqual([5, 'finished']);
});

test('a book added by hand is known by its ISBN, or its title with its author', async () => {
  const library = libraryOf();
  const owned = [
    { title: 'Memed', isbn: '9789754180084' },
    { title: 'Casus', authors: ['Joseph Conrad'] },
    { title: 'IŞIK', authors: ['Amin Maalouf'], isbn: '9789750718533' },
  ];
  library.edit(addBooks(library, owned, null));
  const file = `Title,Author,ISBN
İnce Memed,Yaşar Kemal,9754180083
Second copy,Yaşar Kemal,9754180083
Casus,Paulo Coelho,
Işık,Amin Maalouf,9786053755111
ışık,Amin Maalouf,`;
  expect(titles((await preview(file, { library })).books)).toEqual([
    'Second copy',
    'Casus',
    'Işık',
  ]);
});

test('the reader can leave out statuses, books not owned and single rows', async () => {
  const result = await preview(fixture('goodreads.csv'));
  const chosen = (choice) => titles(newBooks(result, choice));
  expect(chosen({ statuses: ['want'] })).toEqual(['Çalıkuşu', 'Tutunamayanlar']);
  const byRow = new Map([[2, false]]).set(3, true);
  expect(chosen({ unowned: 'leftOut', byRow })).toEqual(['1984', 'Huzur']);
});

test('location columns find or make rooms, bookcases and shelves', async () => {
  const library = libraryOf();
  library.edit(createRoom(library, { id: newId(), name: 'SALON' }));
  await importInto(library, fixture('kitaplarim.csv'));
  await importInto(library, 'Kitap;Oda;Kitaplık;Raf\nYaban;;;3\nHuzur;salon;PENCERE YANI;2. raf');
  expect(placeOf(library, 'Saatleri')).toEqual(['SALON', 'Pencere yanı', 2, 1]);
  expect(placeOf(library, 'Huzur')).toEqual(['SALON', 'Pencere yanı', 2, 3]);
  expect(placeOf(library, 'Işık')).toEqual(['Çalışma odası', 'Ceviz kitaplık', 'Üst raf', 1]);
  expect(placeOf(library, 'Yaban')).toEqual(['Home', 'Bookcase', 3, 1]);
  expect(titled(library, 'Bir Dönem').shelfId).toBeNull();
});

test('a review too long for its field is kept whole in notes', async () => {
  const library = libraryOf();
  const review = 'uzun'.repeat(6000);
  await importInto(library, `Title,Review,Rating\nHuzur,${review},4.5`);
  expect(library.rows('review')).toMatchObject([{ text: '', stars: 5 }]);
  expect(
    library
      .rows('note')
      .map(({ text }) => text)
      .join(''),
  ).toBe(`${review}Rating: 4.5/5`);
});

test('undoing leaves the library as it was', async () => {
  const library = libraryOf();
  await importInto(library, fixture('my-books.csv'));
  const before = everything(library);
  const run = await importInto(library, fixture('kitaplarim.csv'));
  undo(library, run);
  expect(everything(library)).toEqual(before);
});

test('undoing keeps the books that have been written in since, and their shelves', async () => {
  const library = libraryOf();
  const run = await importInto(library, fixture('kitaplarim.csv'));
  const [note] = library.children('note', titled(library, 'Saatleri').id);
  const bookId = titled(library, 'Bir Dönem').id;
  library.edit([
    { entity: 'note', entityId: note.id, set: { text: 'Yeniden yazdım' } },
    { entity: 'quote', entityId: newId(), set: { bookId, text: 'Bir cümle' } },
  ]);
  expect(undo(library, run)).toMatchObject({ books: 2, keptBooks: 2 });
  expect(placeOf(library, 'Saatleri')).toEqual(['Salon', 'Pencere yanı', 2, 1]);
  expect(library.count('room')).toBe(1);
});

const ISBN = '9789754180084';
const SHELVED = `Title,ISBN,Room,Bookcase,Shelf,Status,Rating,Notes
Huzur,,Salon,Pencere,2,,4,İmzalı
İnce Memed,${ISBN},Salon,Kapı,1,read,5,
Yaban,,Hol,Dar,1,,,`;

const editOf = (entity, entityId, set) => [{ entity, entityId, set }];
const TODAY = { date: '2027-01-08', zone: 'Europe/Istanbul' };

test.each([
  ['finished', (library, id) => changeStatus(library, id, 'finished', TODAY)],
  ['retitled', (_, id) => editOf('book', id, { title: 'Huzur (1949)' })],
  ['given a page count', (_, id) => editOf('book', id, { pageCount: 391 })],
  ['rated again', (_, id) => editOf('review', derivedId('review', id), { stars: 5 })],
  ['given its PDF', () => [], true],
])('a book that was %s outlasts the undo, whole and in its place', async (_, act, hasFile) => {
  const library = libraryOf();
  const run = await importInto(library, SHELVED);
  const { id } = titled(library, 'Huzur');
  library.edit(act(library, id));
  const idsInUse = new Set(hasFile === true ? [id] : []);
  expect(undo(library, run, idsInUse)).toMatchObject({ books: 2, keptBooks: 1 });
  expect(placeOf(library, 'Huzur')).toEqual(['Salon', 'Pencere', 2, 1]);
  const counts = ['book', 'room', 'bookcase', 'note', 'review'].map((kind) => library.count(kind));
  expect(counts).toEqual([1, 1, 1, 1, 1]);
});

test('a book that was shelved elsewhere keeps that furniture, and not its first', async () => {
  const library = libraryOf();
  const run = await importInto(library, SHELVED);
  const { shelfId } = titled(library, 'Yaban');
  library.edit(placeBooks(library, [titled(library, 'Huzur').id], shelfId, 0));
  undo(library, run);
  expect(placeOf(library, 'Huzur')).toEqual(['Hol', 'Dar', 1, 1]);
  expect([library.count('book'), library.count('room')]).toEqual([1, 1]);
});

test('filling in the background keeps no book from the undo', async () => {
  const library = libraryOf();
  const run = await importInto(library, SHELVED);
  const { id } = titled(library, 'İnce Memed');
  library.edit(fillFromEdition(library, id, { isbn: ISBN, pageCount: 436, publisher: 'YKY' }));
  expect(library.row('book', id)).toMatchObject({ currentPage: 436, publisher: 'YKY' });
  undo(library, run);
  expect(everything(library)).toEqual([]);
});

test('an import that 0.1.1 stored, and filled in by plain edits, is undone', async () => {
  const library = libraryOf();
  const { idPrefix, startedAt } = await importInto(library, SHELVED);
  const { id } = titled(library, 'İnce Memed');
  library.edit([
    ...editOf('book', id, { coverUrl: '/cover', pageCount: 436, currentPage: 436 }),
    ...editOf('book', id, { coverUrl: '/cover', coverColor: '#804020' }),
    ...editOf('book', titled(library, 'Huzur').id, { currentPage: 12 }),
  ]);
  undo(library, { idPrefix, startedAt, lookedUpTo: id });
  expect(library.rows('book')).toMatchObject([{ title: 'Huzur' }]);
});

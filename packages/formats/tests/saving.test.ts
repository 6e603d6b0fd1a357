import { ENTITIES } from '@rafta/types';
import { expect, test } from 'vitest';
import { atOnce } from '../src/files';
import { derivedId, newId } from '@rafta/logic/ids';
import { chosenBooks, EVERYTHING_NEW, undoImport } from '../src/importing';
import { addBooks, createRoom, locate, orderedBooks } from '@rafta/logic/shelving';
import { libraryOf } from '@rafta/logic/sync';
import { fixture, importInto, preview } from './support';

const titled = (library, start) =>
  library.rows('book').find(({ title }) => title.startsWith(start));
const everything = (library) => ENTITIES.flatMap((entity) => library.rows(entity));
const titles = (books) => books.map(({ details }) => details.title);

function placeOf(library, title) {
  const { room, bookcase, shelf, shelfNumber, position } = locate(
    library,
    titled(library, title).id,
  );
  return [room.name, bookcase.name, shelf.label || shelfNumber, position];
}

test('importing twice adds nothing, even after the book was edited or the row changed', async () => {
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
  await importInto(library, file.replaceAll('to-read', 'read'));
  expect(everything(library)).toEqual(before);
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
  const chosen = (choice) => titles(chosenBooks(result, { ...EVERYTHING_NEW, ...choice }));
  expect(chosen({ statuses: ['want'] })).toEqual(['Çalıkuşu', 'Tutunamayanlar']);
  const byRow = new Map([[2, false]]).set(3, true);
  expect(chosen({ ownedOnly: true, byRow })).toEqual(['1984', 'Huzur']);
});

test('location columns find or make rooms, bookcases and shelves', async () => {
  const library = libraryOf();
  library.edit(createRoom(library, { id: newId(), name: 'SALON' }));
  await importInto(library, fixture('kitaplarim.csv'));
  await importInto(library, 'Kitap;Oda;Kitaplık;Raf\nHuzur;salon;PENCERE YANI;2. raf\nYaban;;;3');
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
  library.edit(atOnce(undoImport(library, run)).edits);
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
  const undoing = atOnce(undoImport(library, run));
  library.edit(undoing.edits);
  expect(undoing).toMatchObject({ books: 2, keptBooks: 2 });
  expect(placeOf(library, 'Saatleri')).toEqual(['Salon', 'Pencere yanı', 2, 1]);
  expect(library.count('room')).toBe(1);
});

import { createBookSorter } from '@rafta/logic/books';
import { libraryOf } from '@rafta/logic/sync';
import Papa from 'papaparse';
import { expect, test } from 'vitest';
import { atOnce } from '../src/files';
import { newBooks } from '../src/importing';
import { fixture, importInto, preview } from './support';

const previewOf = (cells, options) =>
  preview(Papa.unparse([{ Title: 'Yaban', ...cells }]), options);
const GOODREADS = { 'My Rating': 0, 'Exclusive Shelf': 'to-read' };

test.each([
  [{ Shelf: 'currently-reading' }, { details: { status: 'reading' }, place: null }],
  [{ Read: '2020-03-05' }, { reads: [{ finishedOn: '2020-03-05' }] }],
  [{ Finished: 'yes' }, { details: { status: 'finished' } }],
  [{ Durum: 'Yeni gibi' }, { details: { condition: 'likeNew', tags: [] } }],
  [{ Yayın: '1932' }, { details: { year: 1932, publisher: null } }],
  [{ Kod: '978-975-418-008-4' }, { details: { isbn: '9789754180084' } }],
  [{ author_name: 'Yakup Kadri', publish_date: '16.08.2023' }, { details: { year: 2023 } }],
  [
    { kitap_yazar: 'Yakup Kadri', kitap_barkod: '9754180083' },
    { details: { authors: ['Yakup Kadri'], isbn: '9789754180084' } },
  ],
  [
    { 'First name': 'Yakup', 'Last name': 'Kadri', Author: 'Yakup Kadri' },
    { details: { authors: ['Yakup Kadri'] } },
  ],
  [
    { 'Author (Last, First)': 'García Márquez, Gabriel José' },
    { details: { authors: ['Gabriel José García Márquez'] } },
  ],
  [
    { Yazar: 'Oya Baydar', 'Yazar 2': 'Melek Ulagay' },
    { details: { authors: ['Oya Baydar', 'Melek Ulagay'] } },
  ],
  [
    { ...GOODREADS, Author: 'Demir & Ortakları A.Ş.' },
    { details: { authors: ['Demir & Ortakları A.Ş.'] } },
  ],
  [
    { Author: 'Oya Baydar, Demir & Ortakları A.Ş.' },
    { details: { authors: ['Oya Baydar', 'Demir & Ortakları A.Ş.'] } },
  ],
  [{ Author: 'Little, Brown & Co.' }, { details: { authors: ['Little, Brown & Co.'] } }],
  [{ ...GOODREADS, 'Date Added': '2012/03/14' }, { details: { acquiredOn: '2012-03-14' } }],
  [{ ...GOODREADS, Binding: 'Kindle Edition' }, { details: { format: 'ebook' } }],
  [
    { ...GOODREADS, 'Owned Copies': 0, Oda: 'Salon' },
    { details: { ownership: 'owned' }, place: { room: 'Salon' } },
  ],
  [
    { 'Read Status': 'read', 'Date Added': '11/02/2023', 'Last Date Read': '11/24/2023' },
    { details: { acquiredOn: '2023-11-02' }, reads: [{ finishedOn: '2023-11-24' }] },
  ],
  [{ 'Bende var mı': 'Hayır' }, { details: { ownership: 'neverOwned' } }],
  [{ 'Borrowed from': 'Ece' }, { details: { ownership: 'borrowed', acquiredFrom: 'Ece' } }],
  [
    { Kimde: 'Ece', 'Ödünç tarihi': '5.1.2024', Returned: '20.1.2024' },
    { loan: { lentAt: '2024-01-05', returnedAt: '2024-01-20', state: 'returned' } },
  ],
  [
    { Title: 'Mort (Discworld, #4; Death #1)' },
    {
      details: {
        title: 'Mort',
        series: [
          { name: 'Discworld', number: '4' },
          { name: 'Death', number: '1' },
        ],
      },
    },
  ],
  [
    { Title: 'Learn Fast (C# Edition)' },
    { details: { title: 'Learn Fast (C# Edition)', series: [] } },
  ],
  [
    { Series: 'Dune (2)|Klasikler' },
    { details: { series: [{ name: 'Dune', number: '2' }, { name: 'Klasikler' }] } },
  ],
  [{ Series: 'Raporlar', 'Series number': '7D' }, { asides: { volume: '7D' } }],
  [
    { ISBN: '9754180083 : 9789754180084', Language: 'РУССКИЙ' },
    { details: { isbn: '9789754180084', language: 'ru' } },
  ],
  [
    { Title: 'Hobbit, The', author_details: '', read: 0, read_start: '2020-02-01' },
    { details: { title: 'The Hobbit', status: 'reading' } },
  ],
])('%j is understood', async (cells, book) => {
  expect(await previewOf(cells)).toMatchObject({ books: [book], problems: [] });
});

test('a Shelf column of statuses makes no furniture', async () => {
  const { books } = await preview(
    'title,shelf\nHuzur,read\nYaban,currently-reading\nKar,to-read\nAmat,sahafta',
  );
  expect(books.map(({ details, place }) => [details.status, ...details.tags, place])).toEqual([
    ['finished', null],
    ['reading', null],
    ['want', null],
    ['want', 'sahafta', null],
  ]);
});

test('two owned copies are two books', async () => {
  expect((await previewOf({ ...GOODREADS, 'Owned Copies': 2 })).books).toHaveLength(2);
});

test('the books that an app does not mark as owned can be brought as never owned', async () => {
  const books = newBooks(await preview(fixture('storygraph.csv')), { unowned: 'neverOwned' });
  expect(books.map(({ details }) => details.ownership)).toEqual([
    'owned',
    ...Array(3).fill('neverOwned'),
  ]);
});

test('a finish in the future is left out, with a warning', async () => {
  const finish = `${new Date().getFullYear() + 4}-03-05`;
  expect(
    await previewOf({ 'Date read': finish, Borrower: 'Ece', 'Due date': finish }),
  ).toMatchObject({
    books: [{ reads: [{ finished: true, finishedOn: null }], loan: { dueAt: finish } }],
    problems: ['2 futureDate'],
  });
});

test('every filled column that is not imported is named, and can be kept in a note', async () => {
  const blank = Array.from({ length: 500 }, (_, n) => `Kitap ${n},,,,`);
  const file = [
    'Title,Year,Publication date,Empty,Hediye eden',
    ...blank,
    'Yaban,1932,2023,-,Ece',
  ].join('\n');
  expect((await preview(file)).leftOut).toEqual(['Publication date', 'Hediye eden']);
  const library = libraryOf();
  await importInto(library, file);
  for (const keep of [[4], [2, 4], [2, 4]]) await importInto(library, file, { keep });
  expect(library.rows('note').map(({ text }) => text)).toEqual([
    'Hediye eden: Ece',
    'Publication date: 2023',
  ]);
});

test.each(
  'goodreads.csv storygraph.csv calibre.csv openreads.csv bookwyrm.csv libib.csv jelu.csv bookbuddy.csv book-catalogue.csv zotero.csv'.split(
    ' ',
  ),
)('%s is still known without any one column, and with another added', async (name) => {
  const { table } = await preview(fixture(name));
  const grid = table.grid.filter((cells) => cells.length > 1);
  for (const removed of table.columns.keys()) {
    const rows = grid.map((cells, at) => [
      at ? 'Salon' : 'Room',
      ...cells.filter((_, n) => n !== removed),
    ]);
    const { format, columns } = (await preview(Papa.unparse(rows))).table;
    expect([format.app, columns[0]]).toEqual([table.format.app, 'room']);
  }
});

test('“Recently added” follows the file’s date added', async () => {
  const library = libraryOf();
  await importInto(
    library,
    'Title,Date Added,Exclusive Shelf\nYeni Gelen,2026/12/20,to-read\nOrtanca,2020/06/15,to-read\nEn Eski,2012/03/14,to-read',
  );
  const sorted = atOnce(createBookSorter('added')(library.rows('book')));
  expect(sorted.map(({ title }) => title)).toEqual(['Yeni Gelen', 'Ortanca', 'En Eski']);
});

import { expect, test } from 'vitest';
import { fixture, preview } from './support';
import { textCell, workbook } from './workbooks';

const span = (read) =>
  `${read.startedOn ?? ''}>${read.finished ? (read.finishedOn ?? '?') : ''}${read.gaveUpOn ? `✗${read.gaveUpOn}` : ''}`;
const line = ({ details: { title, authors, isbn, status }, stars, reads }) =>
  [title, authors.join(' + '), isbn, status, stars, reads.map(span).join(' ')].join('|');

async function read(name, app) {
  const result = await preview(fixture(name));
  expect(result.table.format.app).toBe(app);
  return { ...result, lines: result.books.map(line) };
}

test('Goodreads', async () => {
  const { lines, books, problems } = await read('goodreads.csv', 'Goodreads');
  expect(lines).toEqual([
    'İnce Memed|Yaşar Kemal|9789754180084|finished|5|>? >2024-03-05',
    '1984|George Orwell|9789750718533|finished|4|>?',
    'Çalıkuşu|Reşat Nuri Güntekin||want||',
    'Huzur|Ahmet Hamdi Tanpınar||reading||>',
    'Tutunamayanlar|Oğuz Atay||want||',
  ]);
  expect(books[0]).toMatchObject({
    details: {
      series: [{ name: 'İnce Memed', number: '1' }],
      acquiredOn: '2015-06-02',
      publisher: 'Adam',
      year: 1995,
      currentPage: 436,
      tags: ['köy', 'imzalı'],
    },
    review: 'Çukurova gözümün önünde.\n\nYine okurum & öneririm <3',
    notes: ['Dedemden kaldı'],
    owned: true,
  });
  expect(books[1].asides.contributors).toBe('Celâl Üster');
  expect(books[2].details).toMatchObject({ pageCount: null, tags: [] });
  expect(books[4].details.tags).toEqual(['sahafta']);
  expect(problems).toEqual(['5 notAnIsbn', '6 unknownStatus']);
});

test('StoryGraph', async () => {
  const { lines, books, problems, freshOwned } = await read('storygraph.csv', 'StoryGraph');
  expect(lines).toEqual([
    'Kıyamet Gösterisi|Terry Pratchett + Neil Gaiman|9786053755111|finished|4|2021-01-02>2021-01-09 2023-06-01>2023-06-20',
    '84, Charing Cross Road|Helene Hanff|9780140143508|finished||>? >2014',
    'Ulysses|James Joyce||paused||2022-02-10>✗2022-03-04',
    'Middlemarch|George Eliot||reading||2024-05-02>',
  ]);
  expect(books[0]).toMatchObject({
    details: { translators: ['Niran Elçi'], tags: ['mizah', 'yaz'] },
    review: 'Çok güldüm.',
    asides: { rating: '3.75/5' },
  });
  expect(problems).toEqual(['4 notAnIsbn', '5 isbnRounded']);
  expect(freshOwned).toBe(1);
});

test('LibraryThing', async () => {
  const { lines, books, problems } = await read('librarything.tsv', 'LibraryThing');
  expect(lines).toEqual([
    'Mülksüzler|Ursula K. Le Guin|9789754180084|finished|5|2007-04-20>2007-05-08',
    '"Emma" and Other Novels|Jane Austen||finished|3|>?',
    '"Emma" and Other Novels|Jane Austen||finished||',
    'Les Misérables|Victor Hugo||reading||>',
  ]);
  expect(books[0].details).toMatchObject({
    translators: ['Levent Mollamustafaoğlu'],
    publisher: 'Metis',
    language: 'tr',
    pageCount: 336,
    tags: ['ütopya'],
  });
  expect(problems).toEqual([]);
});

test('stray bytes in a column that is not imported raise no question', async () => {
  const bytes = fixture('librarything.tsv');
  bytes[bytes.indexOf('Utopias')] = 0xe9;
  expect(await preview(bytes)).toMatchObject({ garbled: undefined, problems: [] });
});

test('Calibre', async () => {
  const { lines, books, problems } = await read('calibre.csv', 'Calibre');
  expect(lines).toEqual([
    'Good Omens|Terry Pratchett + Neil Gaiman|9780007487295|want|4|',
    'Tarifler|||want||',
  ]);
  expect(books).toMatchObject([
    { details: { year: 2006, language: 'en' }, notes: [] },
    { details: { year: null, language: 'tr' } },
  ]);
  expect(problems).toEqual([]);
});

test('Openreads', async () => {
  const { lines, books, problems } = await read('openreads.csv', 'Openreads');
  expect(lines).toEqual([
    'Aylak Adam|Yusuf Atılgan||finished|5|2020-01-01>2020-01-31 >2022-08-15',
    'Walden|Henry David Thoreau||paused||2021-12-01>',
  ]);
  expect(books[0].details.tags).toEqual(['roman', 'istanbul']);
  expect(problems).toEqual(['3 deletedThere']);
});

test('BookWyrm', async () => {
  const { lines, books } = await read('bookwyrm.csv', 'BookWyrm');
  expect(lines).toEqual([
    'The Hobbit|J. R. R. Tolkien|9780007487295|finished|5|2023-01-02>2023-01-20',
    'Moby-Dick|Herman Melville||paused||2023-03-01>✗2023-04-01',
    'Persuasion|Jane Austen||finished||>?',
  ]);
  expect(books[0].review).toBe('There and back\n\nStill a joy.');
});

test('Libib', async () => {
  const { lines, books, problems } = await read('libib.csv', 'Libib');
  expect(lines).toEqual([
    'Kuyucaklı Yusuf|Sabahattin Ali|9789750800016|finished|4|2019-07-01>2019-07-09',
    'Sinekli Bakkal|Halide Edib Adıvar||want||',
  ]);
  expect(books[0].details).toMatchObject({ year: 1999, pageCount: 220 });
  expect(problems).toEqual(['3 notABook']);
});

test('Jelu', async () => {
  expect((await read('jelu.csv', 'Jelu')).lines).toEqual([
    'Garip|Orhan Veli + Oktay Rifat||reading||>✗2020-01-01 2024-09-01>',
    'Semaver|Sait Faik||finished||>2018-02-03 >2023-04-04',
    'Devlet Ana|Kemal Tahir||paused||>✗2021-06-06',
  ]);
});

test('a Turkish reader’s own sheet', async () => {
  const { lines, books, problems } = await read('kitaplarim.csv', null);
  expect(lines).toEqual([
    'Saatleri Ayarlama Enstitüsü|Ahmet Hamdi Tanpınar|9789754180084|finished|5|>2025-12-31',
    'Karamazov Kardeşler|Fyodor Dostoyevski||paused||',
    'Işık Bahçeleri|Amin Maalouf||finished|3|>2024-03-05',
    'Bir Dönem İki Kadın|Oya Baydar + Melek Ulagay||want||',
  ]);
  expect(books[1].details.pageCount).toBe(1025);
  expect(problems).toEqual([]);
});

test('an English reader’s own sheet', async () => {
  const { lines, books } = await read('my-books.csv', null);
  expect(lines[2]).toBe(
    'Slaughterhouse-Five, or The Children’s Crusade|Kurt Vonnegut Jr.||reading||>',
  );
  expect(books[0].place).toEqual({ room: 'Study', bookcase: 'Oak', shelf: '1' });
});

test('a workbook opens at its sheet of books, with numbers and dates as they show', async () => {
  const header = ['KİTAP ADI', 'ISBN', 'Okuma Tarihi'].map((name, n) =>
    textCell(`${'BCD'[n]}3`, name),
  );
  const { books, groups } = await preview(
    workbook({
      Özet: `<row r="1">${textCell('A1', 'Bu yılın hedefi')}</row>`,
      Liste: `<row r="1">${textCell('A1', 'Evdekiler')}</row><row r="3">${header.join('')}</row>
        <row r="5"><c r="B5"><v>1984</v></c><c r="C5"><v>9.789750718533E12</v></c>
        <c r="D5" s="1"><v>45356</v></c></row>`,
    }),
  );
  expect(books.map(line)).toEqual(['1984||9789750718533|finished||>2024-03-05']);
  expect(groups.all[0].row).toBe(5);
});

test('BookBuddy', async () => {
  const { lines, books, problems } = await read('bookbuddy.csv', 'BookBuddy');
  expect(lines).toEqual([
    'Yaban|Yakup Kadri||finished||>?',
    'Sıcak Külleri|Oya Baydar + Melek Ulagay||want||',
    'İlyada|Homeros + Azra Erhat||want||',
    'Körlük|José Saramago||want||',
  ]);
  expect(books[0].loan).toMatchObject({ borrowerName: 'Komşu Deniz', lentAt: '2024-01-05' });
  expect([books[3].details.language, problems]).toEqual(['pt', []]);
});

test('Book Catalogue', async () => {
  const { lines, books } = await read('book-catalogue.csv', 'Book Catalogue');
  expect(lines).toEqual([
    'Kuyucaklı Yusuf|Sabahattin Ali||finished||2020-02-01>2020-02-20',
    'Bir Dönem İki Kadın|Oya Baydar + Melek Ulagay||want||',
  ]);
  expect(books).toMatchObject([
    { details: { tags: [] }, place: null, loan: { borrowerName: 'Komşu Deniz', state: 'out' } },
    { details: { tags: ['Anı'] }, place: null, loan: null },
  ]);
});

test('Book Catalogue, with every column as its exporter writes it', async () => {
  const line = (cells) => `${cells.map((cell) => `"${cell}",`).join('')}\n`;
  const header =
    '_id author_details title isbn publisher date_published rating bookshelf_id bookshelf read series_details pages notes list_price anthology location read_start read_end format signed loaned_to anthology_titles description genre language date_added goodreads_book_id last_goodreads_sync_date last_update_date book_uuid'.split(
      ' ',
    );
  const usual = {
    rating: 0,
    read: 0,
    signed: 0,
    anthology: 0,
    bookshelf: 'Default,',
    date_added: '2019-04-02 18:20:11',
    last_goodreads_sync_date: '0000-00-00',
  };
  const rows = [
    {
      author_details: 'Le Guin, Ursula K.',
      title: 'Farthest Shore, The',
      date_published: '1972-09-01',
      rating: 4,
      read: 1,
      series_details: String.raw`Earthsea (3)|Sea\\, Sky`,
      notes: String.raw`First line\r\nSecond, in C:\\notes`,
      format: 'Paperback',
      signed: 1,
    },
    { author_details: 'Author, Unknown', title: 'Dede Korkut' },
  ].map((row) => header.map((name) => row[name] ?? usual[name] ?? ''));
  const { books, problems } = await preview([header, ...rows].map(line).join(''));
  expect(problems).toEqual([]);
  expect(books).toMatchObject([
    {
      details: {
        title: 'The Farthest Shore',
        authors: ['Ursula K. Le Guin'],
        year: 1972,
        status: 'finished',
        binding: 'paperback',
        signed: true,
        acquiredOn: '2019-04-02',
        series: [{ name: 'Earthsea', number: '3' }, { name: 'Sea, Sky' }],
      },
      stars: 4,
      notes: ['First line\nSecond, in C:\\notes'],
    },
    { details: { authors: [], status: 'want', signed: false } },
  ]);
});

test('a book given up on no known day keeps the file’s word for it as a tag', async () => {
  const { books } = await preview(
    'Title,Status,Date finished\nUlysses,did-not-finish,\nKar,,Yarım kaldı\nAmat,DNF,2024-02-03\nYaban,paused,',
  );
  expect(books.map(({ details }) => [details.status, ...details.tags])).toEqual([
    ['paused', 'did-not-finish'],
    ['paused', 'Yarım kaldı'],
    ['paused'],
    ['paused'],
  ]);
});

test('Zotero', async () => {
  const { lines, books, problems, leftOut } = await read('zotero.csv', 'Zotero');
  expect(lines).toEqual(['Yüzyıllık Yalnızlık|Gabriel José García Márquez|9789754180084|want||']);
  expect(books[0].details).toMatchObject({ year: 1984, pageCount: 464, tags: ['roman', 'latin'] });
  expect([problems, leftOut]).toEqual([['3 notABook'], ['Key']]);
});

test('LibraryThing’s JSON', async () => {
  const { lines } = await read('librarything.json', 'LibraryThing');
  expect(lines).toEqual(['Yaban|Yakup Kadri|9789754180084|want||']);
  const book = {
    books_id: '7',
    title: 'K&ouml;rl&uuml;k',
    authors: [{ lf: 'Saramago, José' }, { lf: 'Ergüden, Işık', role: 'Translator' }],
    format: [{ code: '1.1.1', text: 'Paperback' }],
    collections: ['Read but unowned'],
    pages: '336 ',
    awards: ['Nobel'],
  };
  const json = JSON.stringify({ 7: book, 8: { books_id: '8', title: 'Adsız', authors: [[]] } });
  expect(await preview(json)).toMatchObject({
    books: [
      {
        details: {
          title: 'Körlük',
          authors: ['José Saramago'],
          translators: ['Işık Ergüden'],
          binding: 'paperback',
          ownership: 'neverOwned',
          currentPage: 336,
        },
      },
      { details: { authors: [] } },
    ],
    leftOut: ['books_id', 'awards'],
  });
  await expect(preview(json.slice(0, -9))).rejects.toMatchObject({ code: 'file_cut_short' });
  await expect(preview('{"name":"x"}')).rejects.toMatchObject({ code: 'file_unsupported' });
});

test('JSON reads the same with other spacing, line ends and letter case', async () => {
  const text = fixture('librarything.json').toString();
  const { books } = await preview(text);
  for (const variant of [
    JSON.stringify(JSON.parse(text)),
    JSON.stringify(Object.values(JSON.parse(text))),
    `\ufeff${text.replaceAll('\n', '\r\n')}`,
    text.replace(/"\w+":|Your library/g, (word) => word.toUpperCase()),
  ]) {
    expect((await preview(variant)).books).toEqual(books);
  }
});

test('a list saved as .ods', async () => {
  expect((await read('list.ods', null)).lines).toEqual(['Yaban|Yakup Kadri||want||']);
});

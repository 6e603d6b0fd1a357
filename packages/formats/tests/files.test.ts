import { LIMITS } from '@rafta/types';
import fc from 'fast-check';
import { zipSync } from 'fflate';
import Papa from 'papaparse';
import { describe, expect, test } from 'vitest';
import { atOnce } from '../src/files';
import { checkFileSize, previewTable, withColumn } from '../src/importing';
import { libraryOf } from '@rafta/logic/sync';
import { fixture, importInto, preview } from './support';

const sheet = (...rows) => Papa.unparse(rows);
const column = (header, ...cells) => sheet(['Title', header], ...cells.map((cell) => ['A', cell]));
const finishes = ({ books }) => books.map(({ reads }) => reads[0]?.finishedOn ?? null);

describe('a table gives the same books however it was saved', () => {
  test.each([
    'goodreads.csv',
    'kitaplarim.csv',
    'openreads.csv',
    'bookbuddy.csv',
    'book-catalogue.csv',
    'zotero.csv',
  ])('%s', async (name) => {
    const [header, ...rows] = Papa.parse(fixture(name).toString().trim()).data;
    const { books } = await preview(fixture(name));
    const savings = fc.record({
      delimiter: fc.constantFrom(',', ';', '\t', '|'),
      newline: fc.constantFrom('\n', '\r\n', '\r'),
      quotes: fc.boolean(),
      above: fc.constantFrom([], [['Kitaplar'], []], [['Liste', '2025']]),
      below: fc.constantFrom([], [[]], [header.map(() => ''), ['Toplam', '5'], []]),
      locale: fc.constantFrom('tr', 'en'),
      encoding: fc.constantFrom('utf8', 'utf16le'),
    });
    await fc.assert(
      fc.asyncProperty(savings, async ({ above, below, locale, encoding, ...options }) => {
        const shouted = header.map((cell) => ` ${cell.toLocaleUpperCase(locale)}`);
        const text = Papa.unparse([...above, shouted, [], ...rows, ...below], options);
        expect((await preview(Buffer.from(`\ufeff${text}`, encoding))).books).toEqual(books);
      }),
      { seed: 9, numRuns: 40 },
    );
  });
});

test('a long file loses nothing where its chunks meet', async () => {
  const rows = Array.from({ length: 3000 }, (_, n) => [
    `Kitap ${n}`,
    `"Bir",\n${'iki '.repeat(n % 60)}üç`,
  ]);
  const { books } = await preview(sheet(['Title', 'Notes'], ...rows));
  expect(books.map(({ details, notes }) => [details.title, ...notes])).toEqual(rows);
});

test('two headers are enough, and unknown ones wait for the reader', async () => {
  expect((await preview('Kitap;Yazar\nA;B\nC, D;E\nF')).books).toHaveLength(3);
  expect((await preview('Kitap\nSavaş, Barış\n')).books[0].details.title).toBe('Savaş, Barış');
  const { table, books } = await preview('Ne;Kimden\nHuzur;Tanpınar');
  expect([table.columns, books]).toEqual([[null, null], []]);
  const matched = { ...table, columns: withColumn(table.columns, 0, 'title') };
  expect(atOnce(previewTable(libraryOf(), matched)).groups.fresh).toHaveLength(1);
});

test('“Adı” is the book’s name or the author’s, by the columns beside it', async () => {
  for (const file of ['Adı;Soyadı;Eser\nOğuz;Atay;Günlük', 'Adı;Yazarı\nGünlük;Oğuz Atay']) {
    expect((await preview(file)).books[0].details).toMatchObject({
      title: 'Günlük',
      authors: ['Oğuz Atay'],
    });
  }
});

test('another encoding is named, never guessed', async () => {
  const bytes = Buffer.from('Kitap;Yazar\n\xc7al\xfdku\xfeu;G\xfcntekin', 'latin1');
  expect(await preview(bytes)).toMatchObject({ garbled: '�al�ku�u', problems: ['2 garbled'] });
  const { books, garbled } = await preview(bytes, { encoding: 'windows-1254' });
  expect([books[0].details.title, garbled]).toEqual(['Çalıkuşu', undefined]);
});

test.each([
  ['5 Mart 2024', '2024-03-05'],
  ['March 5th, 2024', '2024-03-05'],
  ['5-Mar-24', '2024-03-05'],
  ['5.3.2024 14:30', '2024-03-05'],
  ['2024-03-05T23:30:00-05:00', '2024-03-05'],
  ['45356', '2024-03-05'],
  ['ARALIK 2024', '2024-12'],
  ['2014', '2014'],
  ['0000-00-00', null],
  ['30.02.2024', null],
  ['geçen yaz', null],
])('the date %s is %s', async (cell, date) => {
  expect(finishes(await preview(column('Date read', cell)))).toEqual([date]);
});

test('day and month are taken from the file’s other dates, or else asked', async () => {
  const dates = (...cells) => column('Date read', '03/04/2024', ...cells);
  expect(finishes(await preview(dates('12/25/2023')))).toEqual(['2024-03-04', '2023-12-25']);
  expect(finishes(await preview(dates('25/12/2023')))).toEqual(['2024-04-03', '2023-12-25']);
  const unsure = await preview(dates());
  expect([unsure.ambiguousDate, finishes(unsure)]).toEqual(['03/04/2024', [null]]);
  expect(finishes(await preview(dates(), { order: 'dayFirst' }))).toEqual(['2024-04-03']);
});

test.each([
  ['9789754180083', '9789754180084', []],
  ['9799754180083', '9789754180084', []],
  ['140143505', '9780140143508', []],
  ['9789754180084,00', '9789754180084', []],
  ["'9789754180084", '9789754180084', []],
  ['9789754180085', '9789754180085', ['2 isbnCheckDigit']],
  ['140143506', null, ['2 notAnIsbn']],
  ['9,789754180084E+12', '9789754180084', []],
  ['9,789750000000E+12', null, ['2 isbnRounded']],
  ['9,78975E+12', null, ['2 isbnRounded']],
  ['9789750000000', null, ['2 isbnRounded']],
])('the ISBN cell %s gives %s', async (cell, isbn, problems) => {
  const result = await preview(column('ISBN', cell));
  expect([result.books[0].details.isbn, result.problems]).toEqual([isbn, problems]);
});

test('ratings out of ten are halved as a column, and a lone slip is not', async () => {
  const stars = async (...cells) =>
    (await preview(column('Puan', ...cells))).books.map((book) => book.stars);
  expect(await stars('10', '7', '4')).toEqual([5, 4, 2]);
  expect(await stars('4', '7', '0,25', '★★★☆☆', '0')).toEqual([4, null, 1, 3, null]);
});

test('every row that gives no book says why', async () => {
  const { problems, rowCount } = await preview(
    'Title,Author\n,Oğuz Atay\n\nWar, Peace,Tolstoy\nTitle,Author\nHuzur,Tanpınar\nTotal,2\n',
  );
  expect(problems).toEqual(['2 noTitle', '4 extraCells', '5 repeatedHeader', '7 totalRow']);
  expect(rowCount).toBe(5);
});

const goodreads = fixture('goodreads.csv');
test.each([
  ['an empty file', () => '', 'file_empty'],
  ['a header alone', () => 'Title,Author\n', 'file_empty'],
  ['a PDF', () => '%PDF-1.7\n1 0 obj', 'file_unsupported'],
  ['a picture', () => [0xff, 0xd8, 0xff, 0xe0, 0, 16], 'file_unsupported'],
  ['a web page', () => '<!doctype html><title>Sign in</title>', 'file_unsupported'],
  ['another zip', () => zipSync({ 'a.txt': new Uint8Array(3) }), 'file_unsupported'],
  ['a table cut in a row', () => goodreads.subarray(0, -20), 'file_cut_short'],
  [
    'a table cut in a quote',
    () => goodreads.subarray(0, goodreads.indexOf('imzalı')),
    'file_stray_quote',
  ],
  ['a quote that runs on', () => `Title\n"${'a\n'.repeat(1e6)}`, 'file_cut_short'],
  ['too many rows', () => `Title\n${'A\n'.repeat(LIMITS.booksPerReader + 1)}`, 'file_too_long'],
])('%s is refused', async (_, file, code) => {
  await expect(preview(file())).rejects.toMatchObject({ code });
});

test('an oversized file is refused before it is read', () => {
  expect(() => checkFileSize({ name: 'a.csv', size: LIMITS.importBytes + 1 })).toThrow('50 MB');
  expect(() => checkFileSize({ name: 'a.zip', size: 1e9 })).toThrow('300 MB');
});

test('whatever the cells hold, what the preview accepts can be saved', async () => {
  const cell = fc.oneof(
    fc.string({ unit: 'binary', maxLength: 12 }),
    fc.constantFrom(
      '',
      '0',
      '-3',
      '999999',
      '&#0;&#xD800;',
      '2024-13-01',
      'read',
      ', ,',
      '31/31/31',
    ),
    fc.constantFrom('a😀'.repeat(200), 'x,'.repeat(150)),
  );
  for (const name of ['goodreads.csv', 'storygraph.csv', 'kitaplarim.csv', 'bookbuddy.csv']) {
    const [header, ...clean] = Papa.parse(fixture(name).toString().trim()).data;
    const row = fc.array(cell, { minLength: header.length, maxLength: header.length });
    await fc.assert(
      fc.asyncProperty(fc.array(row, { maxLength: 3 }), async (rows) => {
        const file = sheet(header, ...clean, ...clean, ...clean, ...rows);
        const library = libraryOf();
        await importInto(library, file);
        expect((await preview(file, { library })).books).toEqual([]);
      }),
      { seed: 9, numRuns: 25 },
    );
  }
});

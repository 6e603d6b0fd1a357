import Papa from 'papaparse';
import { expect, test } from 'vitest';
import { libraryOf } from '@rafta/logic/sync';
import { newBooks } from '../src/importing';
import { importInto, preview } from './support';

async function bookWith(cells) {
  const { books, problems } = await preview(Papa.unparse([{ Title: 'A', ...cells }]));
  expect(problems).toEqual([]);
  return books[0];
}

test.each([
  'KİTABIN ADI;YAZARIN ADI SOYADI;SAYFA SAY.;Başladığım Tarih;Bitirdiğim Tarih;Puan 10 üzerinden',
  'Book Title,Author(s),# of Pages,Date Started,Date Completed,Rating /5',
])('the header %s is known', async (header) => {
  const { table } = await preview(`${header}\nA`);
  expect(table.columns.join(' ')).toBe('title authors pageCount startedOn finishedOn stars');
});

test.each([
  ['Puanım (10)', '4', 2],
  ['Puan （10）', '4', 2],
  ['Rating (1-10)', '4', 2],
  ['PUAN (10 ÜZERİNDEN)', '4', 2],
  ['Score out of 100', '80', 4],
  ['Rating /10', '4/5', 4],
  ['Puan', '10 üzerinden 6', 3],
  ['Rating', '3 out of 5 stars', 3],
  ['Rating', '3.5 ⭐️', 4],
  ['Rating', '3½', 4],
  ['Rating', '★★½☆☆', 3],
])('under %s, %s is %i stars', async (header, cell, stars) => {
  expect((await bookWith({ [header]: cell })).stars).toBe(stars);
});

test.each([
  ['King, Martin Luther, Jr.', ['Martin Luther King Jr.'], []],
  ['by Jane Austen', ['Jane Austen'], []],
  ['Eliot, George, 1819-1880', ['George Eliot'], []],
  ['Victor Hugo (çev. Volkan Yalçıntoklu)', ['Victor Hugo'], ['Volkan Yalçıntoklu']],
  ['Homeros (çev. Azra Erhat)'.normalize('NFD'), ['Homeros'], ['Azra Erhat']],
  ['Homer, translated by Emily Wilson', ['Homer'], ['Emily Wilson']],
  ['Homeros; Azra Erhat (çev.)', ['Homeros'], ['Azra Erhat']],
])('the author %s', async (Author, authors, translators) => {
  expect((await bookWith({ Author })).details).toMatchObject({ authors, translators });
});

test('an inverted name keeps what follows it', async () => {
  const { details } = await bookWith({
    'Primary Author': 'Doyle, Arthur Conan, Sir',
    Collections: '',
  });
  expect(details.authors).toEqual(['Arthur Conan Doyle, Sir']);
});

test.each([
  ['', '12.03.2022 - 04.04.2022', 'finished', '2022-04-04'],
  ['12.03.2022', '4 - 4 - 2022', 'finished', '2022-04-04'],
  ['12.03.2022', 'Nisan - 2022', 'finished', '2022-04'],
  ['12.03.2022', 'devam ediyor', 'reading', null],
  ['12.03.2022', 'DNF', 'paused', null],
])('a start of “%s” and a finish of “%s”', async (Started, Finished, status, finishedOn) => {
  expect(await bookWith({ Started, Finished })).toMatchObject({
    details: { status },
    reads: [{ startedOn: '2022-03-12', finishedOn }],
  });
});

test('a sum is no book, wherever its figures stand', async () => {
  const { problems } = await preview('Sayfa;Kitap;Yazar\n416;Huzur;Tanpınar\n1.416;TOPLAM;');
  expect(problems).toEqual(['3 totalRow']);
});

test('months and years between the books are headings, which can still be ticked', async () => {
  const result = await preview('Kitap;Yazar\n2024\nOCAK;\nHuzur;\nŞubat 2024:\nEylül;Mehmet Rauf');
  const titlesOf = (books) => books.map(({ details }) => details.title);
  expect(result.problems).toEqual(['2 heading', '3 heading', '5 heading']);
  expect(result.groups.fresh).toHaveLength(2);
  expect(titlesOf(result.books)).toEqual(['Huzur', 'Eylül']);
  const ticked = { byRow: new Map([[3, true]]) };
  expect(titlesOf(newBooks(result, ticked))).toEqual(['OCAK', 'Huzur', 'Eylül']);
});

test('a lone title that names a month is a book', async () => {
  expect((await bookWith({ Title: 'Eylül', Author: '' })).details.title).toBe('Eylül');
});

test.each([
  ['King, Stephen, Straub, Peter', 4, ['2 ambiguousNames']],
  ['King, Stephen; Straub, Peter', 2, []],
  ['Erich Gamma, Richard Helm, Ralph Johnson, John Vlissides', 4, []],
])('“%s” gives %i authors', async (Author, count, expected) => {
  const { books, problems } = await preview(Papa.unparse([{ Title: 'A', Author }]));
  expect([books[0].details.authors.length, problems]).toEqual([count, expected]);
});

test.each([
  ['3.82E+02', 382, []],
  ['9,60E+01', 96, []],
  ['1.02E+03', null, ['2 badNumber']],
  ['3.825E+02', null, ['2 badNumber']],
])('%s pages', async (Pages, pageCount, expected) => {
  const { books, problems } = await preview(Papa.unparse([{ Title: 'A', Pages }]));
  expect([books[0].details.pageCount, problems]).toEqual([pageCount, expected]);
});

test('a room is made once, however its name is typed', async () => {
  const library = libraryOf();
  await importInto(library, 'Kitap;Oda\nA;Salon\nB;SALON.\nC;Ｓalon');
  expect(library.rows('room')).toMatchObject([{ name: 'Salon' }]);
});

test('a ditto mark repeats the cell above it', async () => {
  const { books } = await preview('Kitap;Yazar\nHuzur;Tanpınar\nBeş Şehir;""""\n\nMahur Beste;〃');
  expect(books.flatMap(({ details }) => details.authors)).toEqual(Array(3).fill('Tanpınar'));
});

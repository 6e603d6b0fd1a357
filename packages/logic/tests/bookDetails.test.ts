import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import {
  bookFormSchema,
  bookFormValues,
  doubtAbout,
  fieldText,
  filterBooks,
  nextVolume,
  NO_ROOM,
  parseBookField,
  seriesText,
  suggestValues,
  tidySeries,
  typedSeries,
  usedValues,
} from '../src/books';
import { derivedId as id } from '../src/ids';
import { countBooksIn, locate, orderedBooks, placeBooks } from '../src/shelving';
import { updatePage } from '../src/reading';
import { libraryOf } from '../src/sync';

const put = (entity, name, set) => ({ entity, entityId: id(name), set });
const titles = (books) => books.map(({ title }) => title);

describe('imprints', () => {
  it.each([
    ['1317 H.', 1899],
    ['H. 1318', 1900],
    ['AH 1400', 1980],
    ['Rumi 1328', 1912],
    ['1317/1900', 1900],
    ['[1923?]', 1923],
    ['c. 1950', 1950],
    ['1985–1987', 1985],
    ['MCMXXIII', 1923],
    ['MÖ 400', -400],
    ['t.y.', null],
  ])('keeps the year %j and reads it as %j', (typed, year) => {
    const { set } = parseBookField('year', typed);
    expect(set).toEqual({ year, printedYear: typed });
    expect(fieldText(set, 'year')).toBe(typed);
  });

  it.each([
    ['xvi+1574', 1574],
    ['XVI + 1.574 s.', 1574],
    ['xii, 320 p.', 320],
    ['[8]+320+[16]', 320],
    ['320+48', 368],
  ])('keeps the pages %j and counts %j', (typed, pageCount) => {
    expect(parseBookField('pageCount', typed).set).toEqual({ pageCount, pagination: typed });
  });

  it('shows a corrected page count in place of the outdated text', () => {
    const library = libraryOf([
      put('book', 'a', { title: 'Kamus', pageCount: 157, pagination: 'xvi+157' }),
    ]);
    library.edit(
      updatePage(library, id('a'), { page: 200, pageCount: 1574 }, { now: 0, zone: 'UTC' }),
    );
    expect(fieldText(library.row('book', id('a')), 'pageCount')).toBe('1574');
  });
});

it.each([
  ['$12.99', 12.99, 'USD'],
  ['1.249,90 TL', 1249.9, 'TRY'],
  ['₺1.250', 1250, 'TRY'],
  ['45 tl.', 45, 'TRY'],
  ['$12.99 CAD', 12.99, 'CAD'],
  ['120', 120, 'TRY'],
  ['0 €', 0, 'EUR'],
  [' ', null, null],
])('reads the price %j', (typed, price, currency) => {
  expect(parseBookField('price', typed).set).toEqual({ price, currency });
});

it.each([
  ['price', '-5 TL'],
  ['price', '10-15 TL'],
  ['price', 'hediye'],
  ['pageCount', 'xvi'],
  ['pageCount', '320+'],
  ['year', '12.03.1998'],
  ['series', [{ name: '', number: '2' }]],
  ['series', [{ name: 'Dune', number: 'son' }]],
  ['acquiredOn', '19'],
])('refuses %s %j', (name, typed) => {
  expect(parseBookField(name, typed)).toEqual({ error: expect.any(String) });
});

it.each([
  ['year', '19', 'shortYear'],
  ['year', '1317', 'hijriYear'],
  ['year', '1317 H.', null],
  ['year', '2028', null],
  ['year', '2207', 'futureYear'],
  ['pageCount', '43', 'belowCurrentPage'],
  ['pageCount', '120', null],
  ['acquiredOn', '2027-02', 'futureDate'],
  ['acquiredOn', '2027', null],
])('questions %s %j as %s', (name, typed, doubt) => {
  const book = { status: 'reading', currentPage: 120 };
  expect(doubtAbout(parseBookField(name, typed).set, '2027-01-08', book)).toBe(doubt);
});

describe('series', () => {
  it.each([
    ['03', '3'],
    ['2,5', '2.5'],
    ['1 - 3', '1–3'],
    ['IV', '4'],
    ['3. cilt', '3'],
    ['Vol. 2', '2'],
    ['0', '0'],
    [' ', null],
  ])('reads the number %j as %j', (typed, number) => {
    const rows = [
      { name: ' Dune ', number: typed },
      { name: '', number: null },
    ];
    expect(parseBookField('series', rows).set).toEqual({ series: [{ name: 'Dune', number }] });
  });

  it('reads back any series that it writes', () => {
    const name = fc
      .string({ unit: fc.constantFrom(...'aİ #;,1-'), minLength: 1 })
      .filter((text) => text.trim() !== '');
    const entries = fc.array(fc.record({ name, number: fc.constantFrom(null, '3', '2.5', '1–3') }));
    fc.assert(
      fc.property(entries.map(tidySeries), (series) => {
        expect(typedSeries(seriesText(series))).toEqual(series);
      }),
      { seed: 16, numRuns: 2000 },
    );
  });

  const after = (book) => nextVolume(bookFormSchema().parse(bookFormValues(book)));

  it.each([
    ['İnce Memed 1', '1', 'İnce Memed 2', '2'],
    ['İnce Memed III', '3', 'İnce Memed 4', '4'],
    ['İnce Memed', '1–3', 'İnce Memed', '4'],
    ['Fahrenheit 451', '2.5', '', '3'],
    ['Tarih, Cilt 2 (1774)', '2', 'Tarih, Cilt 3 (1774)', '3'],
    ['Teneke', null, '', null],
  ])('follows %j, number %j, with %j', (title, number, nextTitle, nextNumber) => {
    expect(after({ title, series: [{ name: 'İnce Memed', number }] })).toMatchObject({
      title: nextTitle,
      series: [{ name: 'İnce Memed', number: nextNumber }],
    });
  });

  it('carries over what a set shares, and nothing from a single book', () => {
    const shared = { authors: ['Ahmed Cevdet'], binding: 'leather', acquiredOn: '2019' };
    const own = { isbn: '9789754180084', pageCount: 320, price: 90, signed: true };
    const next = after({ title: 'Tarih-i Cevdet 3. Cilt', ...shared, ...own });
    expect(next).toMatchObject({ title: 'Tarih-i Cevdet 4. Cilt', ...shared });
    expect(Object.keys(own).filter((name) => name in next)).toEqual([]);
    expect(after({ title: 'Fahrenheit 451', ...shared })).toBeNull();
  });
});

it('suggests the reader’s own names, the most used first', () => {
  const authors = ['Orhan Kemal', 'Yaşar Kemal', 'Yaşar Kemal', 'Oğuz Atay'];
  const library = libraryOf(
    authors.map((name, n) => put('book', `${n}`, { title: 'x', authors: [name] })),
  );
  const used = usedValues(library.rows('book'), 'authors').next().value;
  expect(suggestValues(used, 'kem')).toEqual(['Yaşar Kemal', 'Orhan Kemal']);
  expect(suggestValues(used, 'yasar kemal')).toEqual(['Yaşar Kemal']);
  expect(suggestValues(used, 'Yaşar Kemal')).toEqual([]);
});

describe.each([
  { format: 'ebook' },
  { format: 'audiobook' },
  { ownership: 'sold' },
  { ownership: 'neverOwned' },
])('a book with %j', (away) => {
  it('leaves its shelf and Unplaced, and returns when that is corrected', () => {
    const library = libraryOf([
      put('room', 'room', { name: 'Salon' }),
      put('bookcase', 'bookcase', { roomId: id('room'), name: 'Köşe' }),
      put('shelf', 'shelf', { bookcaseId: id('bookcase') }),
      put('book', 'a', { title: 'Huzur', shelfId: id('shelf'), shelfOrder: 1 }),
      put('book', 'b', {
        title: 'Kar',
        shelfId: id('shelf'),
        shelfOrder: 2,
        ownership: 'borrowed',
      }),
      put('book', 'c', { title: 'Amat', ...away }),
      put('book', 'a', away),
    ]);
    expect(titles(orderedBooks(library, id('shelf')))).toEqual(['Kar']);
    expect(countBooksIn(library, 'room', id('room'))).toBe(1);
    expect(orderedBooks(library, null)).toEqual([]);
    expect(filterBooks(library, library.rows('book'), { roomId: NO_ROOM })).toEqual([]);
    expect(locate(library, id('a'))).toBeNull();
    expect(placeBooks(library, [id('c')], id('shelf'))).toEqual([]);

    library.edit([put('book', 'a', { format: 'print', ownership: 'owned' })]);
    expect(titles(orderedBooks(library, id('shelf')))).toEqual(['Huzur', 'Kar']);
  });
});

it('takes a sold book whose shelf is long forgotten, and returns it to Unplaced', () => {
  const library = libraryOf([
    put('book', 'a', { title: 'Huzur', ownership: 'sold', shelfId: id('gone') }),
  ]);
  library.edit([put('book', 'a', { ownership: 'owned' })]);
  expect(titles(orderedBooks(library, null))).toEqual(['Huzur']);
});

import { sumBy } from 'es-toolkit';
import fc from 'fast-check';
import { expect, it } from 'vitest';
import { createSavedFilter, filterBooks, savedFilters } from '../../src/books';
import { overviewOf } from '../../src/collection';
import { newId } from '../../src/ids';
import { finish, libraryWith } from './support';

const TODAY = '2027-03-08';
const libraryHolding = (books) =>
  libraryWith(
    ...books.map((set) => ({ title: 'Kitap', addedAt: '2027-02-10T09:00:00.000Z', ...set })),
  );
const overviewIn = (library) => finish(overviewOf(library, library.rows('book'), TODAY));
const overview = (...books) => overviewIn(libraryHolding(books));
const line = ({ points }) => points.map(({ period, amount }) => `${period}=${amount}`).join(' ');

it('counts only owned books, and says how many lack a value', () => {
  expect(
    overview(
      { status: 'finished', language: 'tr', pageCount: 100, authors: ['A', 'B'] },
      { format: 'ebook', language: 'tr', authors: ['A'] },
      { reference: true },
      ...['borrowed', 'sold', 'lost', 'givenAway', 'neverOwned'].map((ownership) => ({
        ownership,
        language: 'en',
        pageCount: 7,
        price: 5,
        currency: 'TRY',
      })),
    ),
  ).toMatchObject({
    books: 3,
    notOwned: 5,
    authors: 2,
    pages: 100,
    status: {
      shares: [
        { value: 'finished', count: 1 },
        { value: 'want', count: 1 },
      ],
      unknown: 1,
    },
    language: { shares: [{ value: 'tr', count: 2 }], unknown: 1 },
    publisher: { shares: [], unknown: 3 },
    spending: { currencies: [], unpriced: 3 },
  });
});

it('adds each currency by itself, to the cent, and dates no price by guess', () => {
  const [lira, euro] = overview(
    { price: 900, currency: 'EUR', acquiredOn: '2026' },
    { price: 0.1, currency: 'TRY', acquiredOn: '2025-04' },
    { price: 0.2, currency: 'TRY', acquiredOn: '2025-12-31' },
    { price: 7, currency: 'TRY', acquiredOn: '1999' },
    { price: 40, currency: 'TRY' },
    { price: 0, currency: 'TRY' },
  ).spending.currencies;
  expect(lira).toMatchObject({ currency: 'TRY', price: 47.3, earlier: 7, undated: 40 });
  expect(lira.books).toHaveLength(5);
  expect(line(lira)).toBe('2021=0 2022=0 2023=0 2024=0 2025=0.3');
  expect(euro).toMatchObject({ currency: 'EUR', price: 900, earlier: 0, undated: 0 });
});

it('keeps empty decades, gathers the oldest, and is not stretched by a mistyped year', () => {
  const { decade } = overview(
    ...[-375, 1899, 1970, 1979, 2011, 9999, null].map((year) => ({ year })),
  );
  expect(line(decade)).toBe('1950=0 1960=0 1970=2 1980=0 1990=0 2000=0 2010=1');
  expect(decade).toMatchObject({ earlier: 2, unknown: 2 });
  expect(decade.shares.map(({ value }) => value)).toEqual(['2010', '1970', '1890', '-380']);
});

it('shows growth by month while that is known and short, and else by year', () => {
  const young = overview({ acquiredOn: '2026-11-30' }, {}).growth;
  expect(line(young)).toBe('2026-10=0 2026-11=1 2026-12=0 2027-01=0 2027-02=1 2027-03=0');
  expect(young.undated).toBe(1);
  expect(line(overview({ acquiredOn: '2026' }, {}).growth)).toBe('2024=0 2025=0 2026=1 2027=1');
  expect(overview({ acquiredOn: '1950-01' }).growth.earlier).toBe(1);
});

it('accounts for every book in each chart, and each share’s filter finds as many', () => {
  const book = fc.record({
    ownership: fc.constantFrom('owned', 'owned', 'borrowed', 'sold'),
    status: fc.constantFrom('want', 'finished', 'paused'),
    reference: fc.boolean(),
    language: fc.constantFrom('tr', 'en', null),
    publisher: fc.constantFrom('Can', 'CAN', 'constructor', '__proto__', null),
    year: fc.option(fc.integer({ min: -3000, max: 2100 })),
    acquiredOn: fc.constantFrom('1980', '2026-12', '2027-01-05', '2031-01-01', null),
  });
  const addsUp = fc.property(fc.array(book, { maxLength: 12 }), (books) => {
    const library = libraryHolding(books);
    const all = overviewIn(library);
    for (const facet of ['status', 'language', 'publisher', 'decade']) {
      for (const { value, count } of all[facet].shares) {
        const filter = { [facet]: value, ownership: 'owned' };
        expect(filterBooks(library, library.rows('book'), filter)).toHaveLength(count);
      }
    }
    for (const { points, earlier, unknown = 0 } of [all.decade, all.growth]) {
      expect(sumBy(points, ({ amount }) => amount) + earlier + unknown).toBe(all.books);
    }
  });
  fc.assert(addsUp, { seed: 1 });
});

it('counts an author once, whatever the case and accents', () => {
  const books = ['Oğuz Atay', 'OGUZ ATAY', 'Orhan Pamuk'].map((name) => ({ authors: [name] }));
  expect(overview(...books).authors).toBe(2);
});

it('can save a decade as a filter', () => {
  const library = libraryHolding([{ year: 1975 }]);
  const saved = { id: newId(), name: 'Yetmişler', filter: { decade: '1970' } };
  library.edit(createSavedFilter(saved));
  expect(savedFilters(library)).toEqual([saved]);
});

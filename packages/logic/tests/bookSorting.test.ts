import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { BOOK_SORTS, createBookSorter } from '../src/books';
import { compareKeys, sortByText, sortKey } from '../src/text';

function finish(steps) {
  for (;;) {
    const step = steps.next();
    if (step.done) return step.value;
  }
}

const book = (title, fields) => ({
  id: title,
  title,
  authors: [],
  year: null,
  pageCount: null,
  addedAt: '2027-01-01T00:00:00.000Z',
  ...fields,
});

describe('the order of titles', () => {
  it('follows the Turkish alphabet, with numbers in numeric order', () => {
    const titles = [
      'Cemile',
      'Çalıkuşu',
      'Huzur',
      'Işık Bahçeleri',
      'İnce Memed 2',
      'İnce Memed 10',
      'Oblomov',
      'Ölü Canlar',
      'Zeytindağı',
    ];
    expect(sortByText(titles.toReversed(), String)).toEqual(titles);
  });

  it('ignores case, circumflexes, quotation marks and how a letter is encoded', () => {
    expect(sortKey('“ÇOCUK Hikâyesi”'.normalize('NFD'))).toBe(sortKey('çocuk hikayesi'));
  });

  it("agrees with the platform's Turkish collator", () => {
    const word = fc.string({
      unit: fc.constantFrom(...'acçÇdgğhıIiİoöÖsşŞuüzâ0129'),
      minLength: 1,
      maxLength: 4,
    });
    const title = fc.array(word, { minLength: 1, maxLength: 2 }).map((words) => words.join(' '));
    const { compare } = new Intl.Collator('tr', { numeric: true, sensitivity: 'base' });
    const property = fc.property(word, title, title, (shared, a, b) => {
      expect(compareKeys(sortKey(shared + a), sortKey(shared + b))).toBe(
        compare(shared + a, shared + b),
      );
    });
    fc.assert(property, { seed: 4, numRuns: 2000 });
  });
});

describe('sorting books', () => {
  const books = [
    book('Huzur', { authors: ['Ahmet Hamdi Tanpınar'], year: 1949, pageCount: 416 }),
    book('Beowulf', { addedAt: '2027-01-03T00:00:00.000Z' }),
    book('Şölen', {
      authors: ['Platon'],
      year: -385,
      pageCount: 96,
      addedAt: '2027-01-02T00:00:00.000Z',
    }),
  ];

  it.each([
    ['added', 'Beowulf Şölen Huzur'],
    ['title', 'Beowulf Huzur Şölen'],
    ['author', 'Şölen Huzur Beowulf'],
    ['year', 'Huzur Şölen Beowulf'],
    ['pages', 'Şölen Huzur Beowulf'],
  ])('by %s gives %s', (sort, expected) => {
    expect(
      finish(createBookSorter(sort)(books))
        .map(({ title }) => title)
        .join(' '),
    ).toBe(expected);
  });

  it('gives the order of a fresh sort after edits and abandoned runs', () => {
    const many = Array.from({ length: 400 }, (_, n) =>
      book(`Cilt ${(n * 37) % 400}`, { year: n % 7 }),
    );
    expect(finish(createBookSorter('title')(many))).toEqual(sortByText(many, ({ title }) => title));
    const property = fc.property(
      fc.constantFrom(...BOOK_SORTS),
      fc.nat(399),
      fc.string(),
      (sort, at, title) => {
        const sorter = createBookSorter(sort);
        finish(sorter(many));
        sorter(many.slice(at)).next();
        const edited = many.with(at, { ...many[at], title }).slice(3);
        expect(finish(sorter(edited))).toEqual(finish(createBookSorter(sort)(edited.toReversed())));
      },
    );
    fc.assert(property, { seed: 5, numRuns: 30 });
  });
});

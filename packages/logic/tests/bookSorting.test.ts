import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { BOOK_SORTS, createBookSorter, sectionsOf } from '../src/books';
import { compareKeys, sortByText, sortKey, surnameKey, titleKey } from '../src/text';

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

describe('filing', () => {
  it.each([
    ['The Hobbit', null, 'Hobbit'],
    ['“A Wizard of Earthsea”', 'en', 'Wizard of Earthsea'],
    ['An Artist', null, 'Artist'],
    ['An Gelir', null, 'An Gelir'],
    ['An ve Anı', 'tr', 'An ve Anı'],
    ['A is for Alibi', 'en', 'A is for Alibi'],
    ['A’dan Z’ye', null, 'A’dan Z’ye'],
    ['L’Étranger', 'fr', 'Étranger'],
    ['Die Verwandlung', 'de', 'Verwandlung'],
    ['Die Trying', 'en', 'Die Trying'],
    ['The', 'en', 'The'],
  ])('files %s (%s) as %s', (title, language, filed) => {
    expect(titleKey(title, language)).toBe(sortKey(filed));
  });

  it.each([
    ['Ursula K. Le Guin', 'Le Guin, Ursula K.'],
    ['Kurt Vonnegut Jr.', 'Vonnegut, Kurt'],
    ['Martin Luther King, Jr.', 'King, Martin Luther'],
    ['Honoré de Balzac', 'Balzac, Honoré de'],
    ['Thomas De Quincey', 'De Quincey, Thomas'],
    ['Jean de La Fontaine', 'La Fontaine, Jean de'],
    ['John le Carré', 'le Carré, John'],
    ['Van Morrison', 'Morrison, Van'],
    ['Murathan Mungan (haz.)', 'Mungan, Murathan'],
  ])('files %s as %s', (name, filed) => {
    expect(surnameKey(name)).toBe(surnameKey(filed));
  });

  const shelf = [
    book('The Hobbit', { authors: ['J. R. R. Tolkien'], acquiredOn: '2019' }),
    book('Momo', { authors: ['Michael Ende'], acquiredOn: '2019-03-04' }),
    book('A Wizard of Earthsea', { authors: ['Ursula K. Le Guin'], acquiredOn: '1968-11' }),
    book('Dune', { authors: ['Frank Herbert'], addedAt: '2027-01-01T10:00:00.000Z' }),
    book('Slapstick', { authors: ['Kurt Vonnegut Jr.'] }),
    book('Çizgiler', { acquiredOn: '2020' }),
  ];

  it.each([
    ['author', false, 'E Momo, H Dune, L A Wi, T The , V Slap, null Çizg'],
    ['author', true, 'V Slap, T The , L A Wi, H Dune, E Momo, null Çizg'],
    ['title', false, 'Ç Çizg, D Dune, H The , M Momo, S Slap, W A Wi'],
    ['added', false, '2027 Dune+Slap, 2020 Çizg, 2019 Momo+The , 1968 A Wi'],
    ['added', true, '1968 A Wi, 2019 The +Momo, 2020 Çizg, 2027 Slap+Dune'],
  ])('heads the books by %s, reversed: %s', (sort, reversed, expected) => {
    const sections = sectionsOf(finish(createBookSorter(sort)(shelf)), sort, reversed);
    const starts = (books) => books.map(({ title }) => title.slice(0, 4)).join('+');
    expect(sections.map(({ heading, books }) => `${heading} ${starts(books)}`).join(', ')).toBe(
      expected,
    );
  });

  it('puts every book under its own heading, and gives no heading twice', () => {
    const text = fc.string({ unit: fc.constantFrom(...'aAcçhıIiİzøЖ9 ,.(~'), maxLength: 4 });
    const anyBook = fc
      .record({
        title: text,
        authors: fc.array(text, { maxLength: 1 }),
        year: fc.option(fc.integer({ min: -30, max: 30 })),
        pageCount: fc.option(fc.nat(400)),
      })
      .map((fields) => book(fields.title, fields));
    const property = fc.property(
      fc.array(anyBook, { size: 'medium' }),
      fc.constantFrom(...BOOK_SORTS),
      (books, sort) => {
        const sections = sectionsOf(finish(createBookSorter(sort)(books)), sort, true);
        expect(new Set(sections.map(({ heading }) => heading)).size).toBe(sections.length);
        expect(sections.flatMap((section) => section.books)).toHaveLength(books.length);
        for (const section of sections) {
          for (const each of section.books)
            expect(sectionsOf([each], sort, false)[0].heading).toBe(section.heading);
        }
      },
    );
    fc.assert(property, { seed: 8, numRuns: 100 });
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

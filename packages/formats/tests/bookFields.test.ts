import {
  BOOK_COLUMNS,
  BOOK_FIELD_NAMES,
  BOOK_FIELDS,
  bookFormSchema,
  bookFormValues,
  editBook,
  fieldText,
  fillGaps,
} from '@rafta/logic/books';
import { derivedId } from '@rafta/logic/ids';
import { LibrarySearch } from '@rafta/logic/search';
import { libraryOf } from '@rafta/logic/sync';
import { describe, expect, test } from 'vitest';
import { bookTable } from '../src/exporting';
import { atOnce } from '../src/files';
import { recognize } from '../src/importing/formats/recognize';
import { importInto, preview } from './support';

const SAMPLES = {
  text: ['Çalıkuşu, "Dağ"; Taş', '1984', '=Eşit değil'],
  names: [['Oğuz Atay'], ['King, Jr.'], ['Le Guin, Ursula K.', 'İhsan Oktay Anar']],
  tags: [['imzalı'], ['ilk baskı', 'sahaf']],
  isbn: ['9789754180084'],
  year: [1955, -400],
  count: [1, 96],
  language: ['tr', 'de'],
  topics: [['classics', 'poetry']],
};

const ID = derivedId('book');
const libraryWith = (details) =>
  libraryOf([{ entity: 'book', entityId: ID, set: { title: 'Huzur', ...details } }]);
const bookWith = (details) => libraryWith(details).row('book', ID);

const CASES = BOOK_FIELD_NAMES.flatMap((name) =>
  SAMPLES[BOOK_FIELDS[name].type].map((value) => [name, value]),
);

describe.each(CASES)('%s holding %j', (name, value) => {
  const { column, search } = BOOK_FIELDS[name];
  const book = bookWith({ [name]: value });

  test('is set and changes nothing else when entered in the form', () => {
    const opened = bookFormValues(bookWith({}));
    const saved = bookFormSchema().parse(bookFormValues(book));
    const edits = editBook(libraryWith({}), ID, opened, saved);
    expect(edits.map(({ set }) => set)).toEqual([{ [name]: value }]);
  });

  test.each(column ? ['en', 'tr'] : [])('comes back from the %s table', async (language) => {
    const copy = libraryOf();
    await importInto(copy, atOnce(bookTable(libraryWith({ [name]: value }), language)));
    expect(copy.rows('book').map(bookFormValues)).toEqual([bookFormValues(book)]);
    expect(copy.rows('book')[0][name]).toEqual(value);
  });

  test(`is ${search ? 'found' : 'ignored'} by search, as it is added and removed`, () => {
    const index = new LibrarySearch();
    const states = [undefined, bookWith({}), book, bookWith({})];
    const totals = states.slice(1).map((after, step) => {
      index.update({ entity: 'book', before: states[step], after });
      return index.find(fieldText(book, name), { limit: 1 }).total;
    });
    expect(totals).toEqual([0, search ? 1 : 0, 0]);
  });

  test('fills a gap, and is not overwritten by one', () => {
    const empty = { ...bookWith({}), title: '' };
    expect(fillGaps(empty, { [name]: value })).toEqual({ [name]: value });
    expect(fillGaps(book, empty)).toEqual({});
  });
});

test.each(BOOK_COLUMNS)('every header of %s is recognised as that field', (name) => {
  const { en, tr, aliases } = BOOK_FIELDS[name].column;
  const headers = [en, tr, ...(aliases?.split(', ') ?? [])];
  expect(recognize(headers).columns).toEqual(headers.map(() => name));
});

test('a surname and a subtitle in columns of their own are read', async () => {
  const { books } = await preview('Kitap;Alt başlık;Yazar adı;Soyadı\nHuzur;Roman;Ahmet;Tanpınar');
  expect(books).toMatchObject([
    { details: { authors: ['Ahmet Tanpınar'] }, asides: { subtitle: 'Roman' } },
  ]);
});

test('an import keeps within the limits of the schema', async () => {
  const names = Array.from({ length: 120 }, (_, index) => `${index}${'a'.repeat(300)}`).join('|');
  const long = 'a'.repeat(600);
  const { books } = await preview(
    `Title,Publisher,Translator,Tags,Pages\n${long},${long},${names},${names},100001`,
  );
  const { title, publisher, translators, tags, pageCount } = books[0].details;
  const sizes = [title, publisher, translators, translators[0], tags, tags[0]];
  expect(sizes.map(({ length }) => length)).toEqual([500, 200, 50, 200, 100, 100]);
  expect(pageCount).toBeNull();
});

test.each([
  [
    'en',
    'Title,Authors,Translators,ISBN,Publisher,Year,Language,Pages,Room,Bookcase,Shelf,Status,Current page,Stars,Date finished,Reading history,Tags,Review,Notes',
  ],
  [
    'tr',
    'Kitap adı;Yazar;Çevirmen;ISBN;Yayınevi;Basım yılı;Dil;Sayfa sayısı;Oda;Kitaplık;Raf;Durum;Kaldığım sayfa;Puan;Bitiş tarihi;Okuma geçmişi;Etiketler;Yorum;Notlar',
  ],
])('the released columns of the %s table keep their places', (language, header) => {
  expect(atOnce(bookTable(libraryOf(), language)).slice(1, 1 + header.length)).toBe(header);
});

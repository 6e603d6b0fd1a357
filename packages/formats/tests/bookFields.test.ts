import {
  BOOK_COLUMNS,
  BOOK_FIELDS,
  bookFormSchema,
  bookFormValues,
  editBook,
  fieldText,
  fillGaps,
  isEmptyValue,
} from '@rafta/logic/books';
import { derivedId } from '@rafta/logic/ids';
import { searchLibrary } from '@rafta/logic/search';
import { libraryOf } from '@rafta/logic/sync';
import { RECORD_KINDS } from '@rafta/types';
import { describe, expect, test } from 'vitest';
import { bookTable } from '../src/exporting';
import { atOnce } from '../src/files';
import { recognize } from '../src/importing/formats/recognize';
import { archiveOf, restoringOf } from './archives';
import { FIELD_CASES } from './fieldSamples';
import { importInto, preview } from './support';

const ID = derivedId('book');
const libraryWith = (details) =>
  libraryOf([{ entity: 'book', entityId: ID, set: { title: 'Huzur', ...details } }]);
const bookWith = (details) => libraryWith(details).row('book', ID);

describe.each(FIELD_CASES)('%s holding %j', (name, details) => {
  const { column, search } = BOOK_FIELDS[name];
  const book = bookWith(details);

  test('is set and changes nothing else when entered in the form', () => {
    const opened = bookFormValues(bookWith({}));
    const saved = bookFormSchema().parse(bookFormValues(book));
    const edits = editBook(libraryWith({}), ID, opened, saved);
    expect(edits.map(({ set }) => set)).toEqual([details]);
  });

  test.each(column ? ['en', 'tr'] : [])('comes back from the %s table', async (language) => {
    const copy = libraryOf();
    await importInto(copy, atOnce(bookTable(libraryWith(details), language)));
    expect(copy.rows('book').map(bookFormValues)).toEqual([bookFormValues(book)]);
    expect(copy.rows('book')[0]).toMatchObject(details);
  });

  test('comes back from an archive', async () => {
    const copy = libraryOf();
    copy.edit((await restoringOf(copy, archiveOf(libraryWith(details)))).groups.flat());
    expect(copy.row('book', ID)).toMatchObject(details);
  });

  test(`is ${search ? 'found' : 'ignored'} by search, as it is added and removed`, () => {
    const totals = [bookWith({}), book, bookWith({})].map((row) => {
      const options = { limit: 1, entities: ['book'] };
      return atOnce(searchLibrary({ rows: () => [row] }, fieldText(book, name), options)).total;
    });
    expect(totals).toEqual([0, search ? 1 : 0, 0]);
  });

  // A flag, a format and an ownership always hold a value.
  if (isEmptyValue(RECORD_KINDS.book.defaults[name])) {
    test('fills a gap, and is not overwritten by one', () => {
      const empty = { ...bookWith({}), title: '' };
      expect(fillGaps(empty, details)).toEqual(details);
      expect(fillGaps(book, empty)).toEqual({});
    });
  }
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

test('a collector’s own sheet gives series, copies and prices', async () => {
  const { books, problems } = await preview(
    [
      'Kitap;Dizi;Dizi no;Yıl;Sayfa;Format;Fiyat (€);Para birimi;İmzalı;Konular',
      'Kamus;Sözlükler;II;1317 H.;"xvi, 1574 s.";Ciltli;1.249,90 TL;;imzalı;Tarih, Lügat',
      'Dune;Dune #1;;1965-08-01;412 s.;Kindle Edition;12,99;;;',
      'Huzur;;;İstanbul, 1949;;Parşömen;8;usd;hayır;',
      'Kar;;;;;;hediye;;;',
    ].join('\n'),
  );
  expect(books.map(({ details }) => details)).toMatchObject([
    {
      series: [{ name: 'Sözlükler', number: '2' }],
      year: 1899,
      printedYear: '1317 H.',
      pageCount: 1574,
      format: 'print',
      binding: 'hardcover',
      price: 1249.9,
      currency: 'TRY',
      signed: true,
      topics: ['history'],
      tags: ['Lügat'],
    },
    {
      series: [{ name: 'Dune', number: '1' }],
      year: 1965,
      printedYear: null,
      pageCount: 412,
      pagination: null,
      format: 'ebook',
      price: 12.99,
      currency: 'EUR',
    },
    { year: 1949, price: 8, currency: 'USD', signed: false },
    { price: null, currency: null },
  ]);
  expect(problems).toEqual(['4 unknownChoice', '5 badNumber']);
});

test('a book stores no detail that it lacks, however it arrives', async () => {
  const typed = libraryWith(bookFormSchema().parse(bookFormValues({ title: 'Huzur' })));
  typed.edit([{ entity: 'book', entityId: ID, set: { year: 1949 } }]);
  const [imported, restored] = [libraryOf(), libraryOf()];
  await importInto(imported, atOnce(bookTable(typed, 'tr')));
  restored.edit((await restoringOf(restored, archiveOf(typed))).groups.flat());
  for (const library of [typed, imported, restored]) {
    const [book] = library.rows('book');
    const { fields, stamps } = library.record('book', book.id);
    expect(
      RECORD_KINDS.book.sparseFields.filter((name) => name in fields || name in stamps),
    ).toEqual([]);
    expect(book).toMatchObject({ format: 'print', ownership: 'owned', series: [] });
  }
});

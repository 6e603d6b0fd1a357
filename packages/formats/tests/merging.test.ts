import { newId } from '@rafta/logic/ids';
import { locate } from '@rafta/logic/shelving';
import { libraryOf } from '@rafta/logic/sync';
import { ENTITIES } from '@rafta/types';
import { omit, sortBy } from 'es-toolkit';
import fc from 'fast-check';
import Papa from 'papaparse';
import { expect, test } from 'vitest';
import { fingerprint } from '../src/merging';
import { fixture, importInto, placeOf, preview, titled, undo } from './support';

const OWN_TO_A_LIBRARY = [
  'id',
  'bookId',
  'addedAt',
  'createdAt',
  'sourceKey',
  'shelfId',
  'shelfOrder',
];

function described(library) {
  const books = library.rows('book').map((book) => {
    const children = (entity) =>
      library.children(entity, book.id).map((row) => omit(row, OWN_TO_A_LIBRARY));
    const place = locate(library, book.id);
    return {
      ...omit(book, OWN_TO_A_LIBRARY),
      tags: [...book.tags].sort(),
      place: place && [place.room.name, place.bookcase.name, place.shelfNumber, place.kind],
      reads: sortBy(children('read'), [({ finishedOn }) => finishedOn ?? '']),
      notes: children('note')
        .flatMap(({ text }) => text.split('\n'))
        .sort(),
      review: children('review'),
      loans: children('loan'),
    };
  });
  const furniture = ['room', 'bookcase', 'shelf'].map((entity) => library.count(entity));
  return { books: sortBy(books, ['title']), furniture };
}

async function libraryFrom(...files) {
  const library = libraryOf();
  for (const file of files) await importInto(library, file);
  return library;
}

const row = (cells) => Papa.unparse([{ Title: 'Huzur', Author: 'Tanpınar', ...cells }]);

async function mergeOf(library, file) {
  const [merge] = (await preview(file, { library })).merges.values();
  return merge && { gains: merge.gains, differing: merge.differences.map(({ field }) => field) };
}

const [HEADER, ...FACTS] = Papa.parse(
  `Title,Author,ISBN,Publisher,Pages,Series,Location,Status,Started,Date read,Read count,Rating,Review,Notes,Tags,Genre,Subtitle,Lent to,Date added,Format,Price
Huzur,Ahmet Hamdi Tanpınar,9789754180084,Dergâh,413,,"Salon, Ceviz, 2",read,2020-02-01,2020-03-05,2,4.5,Güzeldi,Dedemden,imzalı,roman,Bir roman,Deniz,2019-01-02,Hardcover,120
Dune Mesihi,Frank Herbert,9786053755111,İthaki,304,Dune #2,"Salon, Ceviz, 3, back row",reading,2024-05-02,,,,,,,bilimkurgu,,,2024-05-01,Paperback,
Yaban,Yakup Kadri,,İletişim,214,,"Depo, Koli 1",to read,,,,,,Sahaftan,,,,,,,$4
Kar,Orhan Pamuk,9789750718533,,436,,,read,,2018,1,3,,,kış,,,,,Kindle,`,
).data;

const partOfTheFacts = fc
  .tuple(fc.shuffledSubarray(HEADER.slice(2)), fc.shuffledSubarray(FACTS, { minLength: 1 }))
  .map(([others, books]) => {
    const positions = ['Title', 'Author', ...others].map((name) => HEADER.indexOf(name));
    return Papa.unparse([HEADER, ...books].map((cells) => positions.map((at) => cells[at])));
  })
  // A start with nothing after it says "still reading", which another file would contradict.
  .filter((file) => !file.includes('Started') || /Status|Date read/.test(file));

test('two overlapping files give the same library in either order, once, and can be undone', async () => {
  await fc.assert(
    fc.asyncProperty(partOfTheFacts, partOfTheFacts, async (one, other) => {
      const library = await libraryFrom(one);
      const before = described(library);
      expect((await preview(other, { library })).groups.differing).toEqual([]);
      const run = await importInto(library, other);
      const after = described(library);
      expect(after).toEqual(described(await libraryFrom(other, one)));
      for (const file of [one, other])
        expect((await preview(file, { library })).merges.size).toBe(0);
      expect((await importInto(library, other)).edits).toEqual([]);

      undo(library, run);
      expect(described(library)).toEqual(before);
      await importInto(library, other);
      expect(described(library)).toEqual(after);
    }),
    { seed: 19, numRuns: 80 },
  );
});

const MINE = {
  Pages: 413,
  Location: 'Salon, Ceviz, 1',
  'Date read': '2020-03-05',
  Rating: 4,
  Review: 'Benim',
  'Lent to': 'Ece',
};
const THEIRS = {
  Pages: 420,
  Location: 'Hol, Dar, 2',
  'Date read': '2020-03-07',
  Rating: 5,
  Review: 'Dosyanın',
  'Lent to': 'Deniz',
  Year: 1949,
};

test('a differing value is asked about, and stays unless the file’s is chosen', async () => {
  const library = await libraryFrom(row(MINE));
  const differing = ['pageCount', 'place', 'finishedOn', 'stars', 'review', 'lentTo'];
  expect(await mergeOf(library, row(THEIRS))).toEqual({ gains: ['year'], differing });
  const [original] = described(library).books;
  await importInto(library, row(THEIRS));
  const kept = described(library);
  expect(kept.books).toEqual([{ ...original, year: 1949 }]);

  const verdicts = Object.fromEntries(differing.map((field) => [field, true]));
  const run = await importInto(library, row(THEIRS), { choice: { verdicts } });
  expect(described(library).books).toMatchObject([
    {
      pageCount: 420,
      currentPage: 420,
      place: ['Hol', 'Dar', 2, 'shelf'],
      reads: [{ finishedOn: '2020-03-07' }],
      review: [{ stars: 5, text: 'Dosyanın' }],
      notes: ['Benim'],
    },
  ]);
  expect(library.rows('loan').filter(({ state }) => state === 'out')).toMatchObject([
    { borrowerName: 'Deniz' },
  ]);
  expect(await mergeOf(library, row(THEIRS))).toBeUndefined();
  expect(undo(library, run)).toMatchObject({ books: 0, completedBooks: 1 });
  expect(described(library)).toEqual(kept);
});

test('undoing a merge leaves what the reader has changed since', async () => {
  const library = await libraryFrom(row({}));
  const run = await importInto(library, row({ Year: 1949, Pages: 413 }));
  library.edit([{ entity: 'book', entityId: titled(library, 'Huzur').id, set: { year: 1950 } }]);
  undo(library, run);
  expect(library.rows('book')).toMatchObject([{ year: 1950, pageCount: null }]);
});

test('a newer export closes the open read, if the reader agrees', async () => {
  const library = await libraryFrom(row({ Started: '2024-01-02' }));
  const newer = row({ 'Date read': '2024-02-03' });
  expect(await mergeOf(library, newer)).toEqual({ gains: [], differing: ['status'] });
  await importInto(library, newer, { choice: { verdicts: { status: true } } });
  expect(described(library).books).toMatchObject([
    {
      status: 'finished',
      reads: [{ startedOn: '2024-01-02', finishedOn: '2024-02-03', finished: true }],
    },
  ]);
});

test('a finish from before the present read is an earlier read', async () => {
  const library = await libraryFrom(row({ Started: '2024-01-02' }), row({ 'Date read': '2015' }));
  expect(described(library).books).toMatchObject([
    { status: 'reading', reads: [{ finished: false }, { finishedOn: '2015' }] },
  ]);
});

test('no file takes a book off its shelf unasked', async () => {
  const library = await libraryFrom(row({ Location: 'Salon, Ceviz, 1' }));
  const file = row({ Format: 'Kindle', Owned: 'no' });
  expect(await mergeOf(library, file)).toEqual({ gains: [], differing: ['format', 'ownership'] });
  expect((await importInto(library, file)).edits).toEqual([]);
});

test('an e-book, and another volume of one title, are books of their own', async () => {
  const library = await libraryFrom(
    row({ Format: 'Paperback' }),
    row({ Format: 'Kindle', Publisher: 'Dergâh' }),
    row({ Title: 'Saga (Saga, #1)' }),
    row({ Title: 'Saga (Saga, #2)' }),
  );
  expect(library.count('book')).toBe(4);
});

test('each of two copies keeps its own row, when one of them was here before', async () => {
  const twice = 'Title,Author,Room,Notes\nHuzur,Tanpınar,Salon,Bir\nHuzur,Tanpınar,Hol,İki';
  const library = await libraryFrom(row({ ISBN: '9789754180084' }), twice);
  expect([library.count('book'), placeOf(library, 'Huzur')[0]]).toEqual([2, 'Salon']);
  expect(await preview(twice, { library })).toMatchObject({ books: [], merges: new Map() });
});

test('a book that 0.1.1 imported with its series in the title gains the series', async () => {
  const set = {
    title: 'Dune Mesihi (Dune, #2)',
    authors: ['Tanpınar'],
    isbn: null,
    publisher: null,
  };
  const library = libraryOf([
    { entity: 'book', entityId: newId(), set: { ...set, sourceKey: fingerprint(set) } },
  ]);
  expect(await mergeOf(library, row({ Title: set.title }))).toEqual({
    gains: ['series'],
    differing: [],
  });
});

test('a locked book is recognised, and left as it is', async () => {
  const library = await libraryFrom(row({}));
  expect((await importInto(library, row({ Year: 1949 }), { isLocked: () => true })).edits).toEqual(
    [],
  );
});

test('every sample, imported over all the others, changes nothing the second time', async () => {
  const names =
    'goodreads.csv storygraph.csv librarything.tsv calibre.csv openreads.csv bookwyrm.csv libib.csv jelu.csv bookbuddy.csv book-catalogue.csv zotero.csv librarything.json kitaplarim.csv';
  const files = names.split(' ').map(fixture);
  const library = await libraryFrom(...files);
  const before = ENTITIES.map((entity) => library.rows(entity));
  for (const file of files) await importInto(library, file);
  expect(ENTITIES.map((entity) => library.rows(entity))).toEqual(before);
});

test('a book that a newer file gives up ends its open read, if the reader agrees', async () => {
  const library = await libraryFrom(row({ Started: '2024-01-02' }));
  const newer = row({ Status: 'DNF', 'Date read': '2024-02-03' });
  expect((await importInto(library, newer)).edits).toEqual([]);
  await importInto(library, newer, { choice: { verdicts: { status: true } } });
  expect(described(library).books).toMatchObject([
    {
      status: 'paused',
      reads: [{ startedOn: '2024-01-02', gaveUpOn: '2024-02-03', finished: false }],
    },
  ]);
  expect(await mergeOf(library, newer)).toBeUndefined();
});

import fc from 'fast-check';
import { expect, it } from 'vitest';
import {
  fillFromEdition,
  createBarcodeDebouncer,
  moveOwnedCopyToScan,
  placeAfterScans,
  placeScansBefore,
  topicsOf,
  untitledBook,
} from '../src/catalogue';
import { derivedId as id } from '../src/ids';
import { addBooks, createBookcase, createRoom, orderedBooks } from '../src/shelving';
import { libraryOf } from '../src/sync';
import { shelved, titlesOn } from './support/shelved';

const isbn = '9789754180084';

it('counts a barcode once for as long as it stays in view', () => {
  const see = createBarcodeDebouncer();
  const frames = [['A'], [], ['A', 'B'], ['A'], ['A', 'C'], [], [], ['A']];
  expect(frames.flatMap((codes, second) => see(codes, second * 1000))).toEqual([
    'A',
    'B',
    'C',
    'A',
  ]);
});

it('fills a scanned book without overwriting the reader', () => {
  const library = libraryOf(
    addBooks(libraryOf([]), [{ ...untitledBook(isbn), id: id('new'), year: 1955 }], null),
  );
  const edition = { isbn, title: 'İnce Memed', authors: ['Yaşar Kemal'], year: 1987 };
  expect(fillFromEdition(library, id('new'), { ...edition, isbn: '9780765319197' })).toEqual([]);
  library.edit(fillFromEdition(library, id('new'), edition));
  expect(library.rows('book')).toMatchObject([{ ...edition, year: 1955 }]);
  expect(fillFromEdition(library, id('new'), { ...edition, title: 'Başka' })).toEqual([]);
});

it('turns a finished book to its last page once that is known, and fills only what is asked', () => {
  const library = libraryOf(
    addBooks(
      libraryOf([]),
      [{ title: 'İnce Memed', isbn, id: id('read'), status: 'finished' }],
      null,
    ),
  );
  library.edit(
    fillFromEdition(library, id('read'), { isbn, pageCount: 436, year: 1987 }, ['pageCount']),
  );
  expect(library.rows('book')).toMatchObject([{ pageCount: 436, currentPage: 436, year: null }]);
});

it('stands an owned copy where it was scanned', () => {
  const library = libraryOf(createRoom(libraryOf([]), { id: id('room'), name: 'Salon' }));
  library.edit(
    createBookcase(library, { id: id('case'), roomId: id('room'), name: 'Köşe', shelfCount: 1 }),
  );
  const shelfId = library.rows('shelf')[0].id;
  const named = (...titles) => titles.map((title) => ({ title, id: id(title) }));
  library.edit([
    ...addBooks(library, named('owned'), null),
    ...addBooks(library, named('a', 'scanned', 'c'), shelfId),
  ]);
  library.edit(moveOwnedCopyToScan(library, id('scanned'), id('owned')));
  expect(orderedBooks(library, shelfId).map(({ title }) => title)).toEqual([
    'a',
    'owned',
    'scanned',
    'c',
  ]);
});

it.each([
  ['Türk romanı', ['fiction']],
  ['Science fiction, American', ['scienceFiction']],
  ['ŞİİR -- Tarih ve eleştiri', ['poetry']],
  ['Çocuk psikolojisi', ['psychology']],
  ['Çizgi roman', ['comics']],
  ['Roman law', []],
  ['Non-fiction', []],
])('finds the topics of %s', (subject, topics) => expect(topicsOf([subject])).toEqual(topics));

function afterScanning(held, scanned) {
  const library = shelved(held);
  const shelfId = id('oak0');
  const ids = [];
  for (const title of scanned) {
    const standing = library.rows('book').find((book) => book.title === title);
    const bookId = standing?.id ?? id(title);
    if (!standing) library.edit(addBooks(library, [{ title, id: bookId }], shelfId));
    library.edit((standing ? placeScansBefore : placeAfterScans)(library, ids, bookId, shelfId));
    ids.push(bookId);
  }
  return titlesOn(library, 'oak0')[0];
}

it.each([
  ['B', 'ABC', 'ABC'],
  ['XY', 'AB', 'XYAB'],
  ['XBY', 'ABC', 'XABCY'],
  ['DB', 'ABCDE', 'ABCDE'],
])('a shelf that holds %s, scanned as %s, holds %s', (held, scanned, expected) => {
  expect(afterScanning(held, scanned)).toBe(expected);
});

it('keeps scanned books in the order of their scans, and the others in theirs', () => {
  const titles = fc.shuffledSubarray([...'ABCDEFGH']);
  fc.assert(
    fc.property(titles, titles, (held, scanned) => {
      const after = [...afterScanning(held, scanned)];
      const unscanned = (row) => row.filter((title) => !scanned.includes(title));
      expect(after.filter((title) => scanned.includes(title))).toEqual(scanned);
      expect(unscanned(after)).toEqual(unscanned(held));
    }),
    { seed: 1 },
  );
});

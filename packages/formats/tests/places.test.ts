import { locate } from '@rafta/logic/shelving';
import { libraryOf } from '@rafta/logic/sync';
import { expect, test } from 'vitest';
import { bookTable } from '../src/exporting';
import { atOnce } from '../src/files';
import { importInto, preview } from './support';

async function placesFrom(file, { library = libraryOf(), ...options } = {}) {
  await importInto(library, file, options);
  expect((await preview(file, { library, ...options })).merges.size).toBe(0);
  return library.rows('book').map(({ id }) => {
    const place = locate(library, id);
    if (!place) return null;
    const { room, bookcase, front, shelfNumber, kind } = place;
    return [room.name, bookcase.name, shelfNumber, front.label, kind !== 'shelf' && kind]
      .filter(Boolean)
      .join('/');
  });
}

test.each([
  ['Living room, Shelf 2', 'Living room/Bookcase/2'],
  ['SALON 3. RAF', 'SALON/Bookcase/3'],
  ['Ceviz kitaplık - Üst raf', 'Home/Ceviz kitaplık/1/Üst raf'],
  ['Study > Oak > Poetry', 'Study/Oak/1/Poetry'],
  ['Study / Left / Oak / 2nd shelf', 'Study/Left, Oak/2'],
  ['Study, Oak, Shelf 2 (back row)', 'Study/Oak/2/backRow'],
  ['Salon › Ceviz › Raf 2, ARKA SIRA', 'Salon/Ceviz/2/backRow'],
  ['Salon, Ceviz, 2, ön sıra', 'Salon/Ceviz/2'],
  ['Koli 1', 'Home/Koli 1/1/box'],
  ['Depo, Koli 12', 'Depo/Koli 12/1/box'],
  ['Bedroom, Bedside pile', 'Bedroom/Bedside pile/1/pile'],
  ['Box room', 'Box room/Bookcase/1'],
])('the location “%s” is %s', async (location, place) => {
  expect(await placesFrom(`Title;Location\nA;${location}`)).toEqual([place]);
});

test('a shelf with no bookcase is in the room’s only one', async () => {
  const places = await placesFrom('Title;Location\nA;Salon, Ceviz, 1\nB;Salon, Raf 2');
  expect(places).toEqual(['Salon/Ceviz/1', 'Salon/Ceviz/2']);
});

test('rows and boxes may have columns of their own', async () => {
  const places = await placesFrom(
    'Kitap;Oda;Raf;Sıra;Koli no\nA;Salon;2;Arka;\nB;Salon;2;Ön;\nC;Depo;;;3',
  );
  expect(places).toEqual(['Salon/Bookcase/2/backRow', 'Salon/Bookcase/2', 'Depo/Koli 3/1/box']);
});

test('a room and bookcase on a group’s first row are carried down', async () => {
  const places = await placesFrom(
    'Kitap;Oda;Kitaplık;Raf\nA;Salon;Ceviz;1\nB;;;2\nC;;Çam;1\nD;Hol;Dar;1\nE;;;1',
  );
  expect(places).toEqual([
    'Salon/Ceviz/1',
    'Salon/Ceviz/2',
    'Salon/Çam/1',
    'Hol/Dar/1',
    'Hol/Dar/1',
  ]);
});

test('rows with no place at all, under places that are named once, are asked about', async () => {
  const file = 'Kitap;Oda;Kitaplık;Raf\nA;Salon;Ceviz;2\nB;;;\nC;Hol;Dar;1\nD;;;';
  expect(await preview(file)).toMatchObject({
    ambiguousPlace: 'B',
    problems: ['3 ambiguousPlace'],
  });
  const [salon, hol] = ['Salon/Ceviz/2', 'Hol/Dar/1'];
  expect(await placesFrom(file, { blankPlaces: 'asAbove' })).toEqual([salon, salon, hol, hol]);
  expect(await placesFrom(file, { blankPlaces: 'unplaced' })).toEqual([salon, null, hol, null]);
});

test.each([
  [
    ['Alt raf', 'Üst raf'],
    ['2/Alt raf', '1/Üst raf'],
  ],
  [
    ['Bottom', 'Top shelf', 'Middle'],
    ['3/Bottom', '1/Top shelf', '2/Middle'],
  ],
  [
    ['Alt raf', '2', 'Üst raf', '3'],
    ['4/Alt raf', '2', '1', '3'],
  ],
])('the shelves %j stand from the top down', async (shelves, expected) => {
  const file = ['Kitap;Oda;Kitaplık;Raf', ...shelves.map((shelf, n) => `K${n};A;B;${shelf}`)];
  expect(await placesFrom(file.join('\n'))).toEqual(expected.map((place) => `A/B/${place}`));
});

test.each(['en', 'tr'])(
  'back rows, piles and boxes come back from the %s table',
  async (language) => {
    const library = libraryOf();
    const file =
      'Kitap;Oda;Kitaplık;Raf\nA;Salon;Ceviz;1 arka\nB;Salon;Ceviz;2\nC;Salon;Ceviz;Şiir, arka sıra\nD;Salon;Sehpa;Yığın\nE;Salon;Kışlık;Koli';
    const places = await placesFrom(file, { library });
    expect(places).toEqual([
      'Salon/Ceviz/1/backRow',
      'Salon/Ceviz/2',
      'Salon/Ceviz/3/Şiir/backRow',
      'Salon/Sehpa/1/pile',
      'Salon/Kışlık/1/box',
    ]);
    expect(await placesFrom(atOnce(bookTable(library, language)))).toEqual(places);
  },
);

test('a place in a row of its own is that of the books under it', async () => {
  const places = await placesFrom(
    'Oda;Kitaplık;Raf;Kitap\nSalon;Ceviz;;\n;;1;A\n;;2;B\nHol;Dar;;\n;;1;C',
  );
  expect(places).toEqual(['Salon/Ceviz/1', 'Salon/Ceviz/2', 'Hol/Dar/1']);
});

test('an e-reader is a format, and no room', async () => {
  const { books, problems } = await preview('Title,Location\nA,Salon\nB,Kindle');
  expect([books[1], problems]).toMatchObject([{ details: { format: 'ebook' }, place: null }, []]);
});

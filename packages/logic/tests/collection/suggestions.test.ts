import { expect, it } from 'vitest';
import {
  collectionSuggestions,
  dismissSuggestion,
  joinSeries,
  renameIn,
  stillApplies,
  withoutDismissed,
} from '../../src/collection';
import { create, finish, libraryWith, volume } from './support';

const suggested = (library) =>
  withoutDismissed(library, finish(collectionSuggestions(library.rows('book'))));
const titled = (...titles) => titles.map((title) => ({ title, authors: ['Yaşar Kemal'] }));

it('suggests series from titles, and no more once they are applied', () => {
  const library = libraryWith(
    ...titled('İnce Memed III', 'İnce Memed', 'İnce Memed 2', 'Mort (Discworld, #4)'),
    ...titled('Fahrenheit 451', 'Henry V', 'Mezbaha 5', 'Mezbaha 5', '1984', 'Catch-22'),
    volume('Klasikler', '40', { title: 'Sefiller Cilt II' }),
  );
  const found = suggested(library);
  expect(found.map(({ name, volumes }) => `${name} ${volumes.map((at) => at.number)}`)).toEqual([
    'İnce Memed 1,2,3',
    'Discworld 4',
    'Sefiller 2',
  ]);
  expect(found.every((suggestion) => stillApplies(library, suggestion))).toBe(true);
  for (const { name, volumes } of found)
    library.edit(volumes.flatMap(({ book, number }) => joinSeries(book, { name, number })));
  expect(found.some((suggestion) => stillApplies(library, suggestion))).toBe(false);
  expect(suggested(library)).toEqual([]);
  expect(
    library
      .rows('book')
      .at(-1)
      .series.map(({ name }) => name),
  ).toEqual(['Sefiller', 'Klasikler']);
});

it.each([
  ['authors', ['JRR Tolkien', 'Tolkien, J. R. R.', 'J.R.R. Tolkien'], 'J.R.R. Tolkien'],
  ['authors', ['A. H. Tanpınar', 'Ahmet Hamdi Tanpınar'], 'Ahmet Hamdi Tanpınar'],
  ['authors', ['YAŞAR KEMAL', 'Yasar Kemal', 'Yaşar Kemal'], 'Yaşar Kemal'],
  ['authors', ['Fyodor Dostoevsky', 'Fyodor Dostoyevski'], 'Fyodor Dostoyevski'],
  ['authors', ['A. Altan', 'Ahmet Altan', 'Ali Altan'], undefined],
  ['publisher', ['İletişim', 'İletişim Yay.', 'İletişim Yayınları'], 'İletişim Yayınları'],
  ['publisher', ['Can Yayınları', 'Can Çocuk Yayınları'], undefined],
  ['tags', ['bilimkurgu', 'Bilim Kurgu'], 'Bilim Kurgu'],
  ['tags', ['C', 'C++', 'C#', '★', '★★'], undefined],
])('merges the %s %j as %s', (field, names, kept) => {
  const books = names.map((name) => ({
    title: 'Kitap',
    [field]: field === 'publisher' ? name : [name],
  }));
  expect(
    suggested(libraryWith(...books)).map(({ name, spellings }) => [name, spellings.length]),
  ).toEqual(kept ? [[kept, names.length]] : []);
});

it('leaves one tag where a book held both spellings', () => {
  const [book] = libraryWith({ title: 'Dune', tags: ['sci-fi', 'uzun', 'scifi'] }).rows('book');
  expect(renameIn(book, { field: 'tags', from: ['scifi'], to: 'sci-fi' })).toMatchObject([
    { set: { tags: ['sci-fi', 'uzun'] } },
  ]);
});

it('keeps a suggestion dismissed as books arrive', () => {
  const library = libraryWith(
    { title: 'Ada 1', publisher: 'Can' },
    { title: 'Ada 2', publisher: 'Can Yayınları' },
  );
  expect(suggested(library)).toHaveLength(2);
  library.edit(suggested(library).map(dismissSuggestion));
  library.edit([create('book', { title: 'ADA 3', publisher: 'CAN YAYINEVİ' })]);
  expect(suggested(library)).toEqual([]);
});

import { RECORD_KINDS } from '@rafta/types';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { splitSeriesSuffix, titleVolume } from '../../src/books';
import {
  fulfilWishes,
  nameIndex,
  namePage,
  renameIn,
  renameElsewhere,
  seriesPage,
  wishForVolume,
} from '../../src/collection';
import { compactKey, prefilter } from '../../src/collection/textKeys';
import { trash } from '../../src/library';
import { create, finish, libraryWith, volume } from './support';

const outline = (library, name, opened?) =>
  seriesPage(library, name, opened).rows.map((row) =>
    row.kind === 'gaps'
      ? `gaps ${row.first}…${row.last}`
      : `${row.isMissing ? 'gone' : row.kind} ${row.number}${row.wish ? ' wished' : ''}`,
  );

describe('a title', () => {
  it.each([
    ['İnce Memed 2', 'İnce Memed', '2'],
    ['İnce Memed - 02', 'İnce Memed', '2'],
    ['İnce Memed IV', 'İnce Memed', '4'],
    ['Sefiller, Cilt II', 'Sefiller', '2'],
    ['SEFİLLER CİLT: 3', 'SEFİLLER', '3'],
    ['Nutuk (2. Cilt)', 'Nutuk', '2'],
    ['Nutuk II. Cilt', 'Nutuk', '2'],
    ['Nutuk İkinci Cilt', 'Nutuk', '2'],
    ['Nutuk Dördüncü Kitap', 'Nutuk', '4'],
    ['Kapital Cilt 1-3', 'Kapital', '1–3'],
    ['The Sandman, Vol. 3: Dream Country', 'The Sandman', '3'],
    ['My Struggle: Book Two', 'My Struggle', '2'],
    ['1Q84 Book 3', '1Q84', '3'],
  ])('%s names a volume', (title, name, number) => {
    expect(titleVolume(title)).toMatchObject({ name, number });
  });

  it.each(['1984', 'Cilt II', 'The Book Thief', 'Kara Kitap', 'Sefiller (2 Cilt)', 'Metro 2033'])(
    '%s names none',
    (title) => expect(titleVolume(title)).toBeNull(),
  );

  it.each([
    ['Dune Messiah (Dune, #2)', 'Dune Messiah', ['Dune 2']],
    ['Mort (Discworld, #4; Death #1)', 'Mort', ['Discworld 4', 'Death 1']],
    ['Tales (Earthsea (Gollancz), #0.5)', 'Tales', ['Earthsea (Gollancz) 0.5']],
    ['Omnibus (Boxed) (Foundation, #1-3)', 'Omnibus (Boxed)', ['Foundation 1–3']],
    ['Emma (Penguin Classics)', 'Emma (Penguin Classics)', []],
    ['Patterns (in C#)', 'Patterns (in C#)', []],
  ])('%s gives up its series', (text, title, series) => {
    const split = splitSeriesSuffix(text);
    expect(split.title).toBe(title);
    expect(split.series.map(({ name, number }) => `${name} ${number}`)).toEqual(series);
  });

  it('never gives a series that a book would refuse', () => {
    const part = fc.constantFrom(...'A| |(|)| (|#|, #|;|2|.|-|999999|II| Cilt |İ'.split('|'));
    const check = fc.property(fc.array(part, { maxLength: 14, size: 'max' }), (parts) => {
      const title = parts.join('');
      const series = [...splitSeriesSuffix(title).series, titleVolume(title)].filter(Boolean);
      return RECORD_KINDS.book.schema.shape.series.safeParse(series).success;
    });
    fc.assert(check, { seed: 1, numRuns: 3000 });
  });
});

it('the prefilter passes every text that folds alike', () => {
  const unit = fc.constantFrom(..."aAiIıİşSçé’'. -(7Жж한", '\u0327');
  const check = fc.property(fc.string({ unit }), (text) => prefilter(compactKey(text)).test(text));
  fc.assert(check, { seed: 1, numRuns: 1000 });
});

describe('a series', () => {
  it('shows its gaps between ranges, halves and copies that are gone', () => {
    const library = libraryWith(
      volume('Vakıf', '7'),
      volume('VAKIF', '1–3'),
      volume('Vakıf', '4.5'),
      volume('Vakıf', '2', { ownership: 'sold' }),
      volume('Vakıf', '6', { ownership: 'lost', status: 'finished' }),
      volume('Vakıf', null),
    );
    expect(outline(library, 'Vakıf').join(', ')).toBe(
      'book 1–3, book 2, gap 4, book 4.5, gap 5, gone 6, book 7, next 8, book null',
    );
    expect(seriesPage(library, 'Vakıf')).toMatchObject({ owned: 4, read: 1, missing: 3 });
  });

  it('folds a long run of gaps until it is opened', () => {
    const library = libraryWith(volume('Klasikler', '2'), volume('Klasikler', '214'));
    expect(outline(library, 'Klasikler')).toContain('gaps 3…213');
    expect(seriesPage(library, 'Klasikler').missing).toBe(212);
    library.edit([wishForVolume(library, { name: 'Klasikler', number: '100' })]);
    expect(outline(library, 'Klasikler', [{ first: 3, last: 213 }])).toHaveLength(215);
  });

  it('keeps one wish for a gap, through a change of mind and a new name, until it is bought', () => {
    const library = libraryWith(volume('Ince Memed', '1'), volume('Ince Memed', '3'));
    const wish = wishForVolume(library, { name: 'Ince Memed', number: '2' });
    library.edit([wish]);
    library.edit(trash(library, 'wishItem', wish.entityId));
    library.edit([wish]);
    library.edit([create('savedFilter', { name: 'Dörtleme', series: 'Ince Memed' })]);
    const renaming = { field: 'series', from: ['Ince Memed'], to: 'Memed' } as const;
    library.edit(library.rows('book').flatMap((book) => renameIn(book, renaming)));
    library.edit(renameElsewhere(library, renaming));
    expect(library.rows('savedFilter')).toMatchObject([{ series: 'Memed' }]);
    expect(outline(library, 'Memed')).toEqual(['book 1', 'gap 2 wished', 'book 3', 'next 4']);

    const bought = { title: 'Memed II', authors: ['Kemal, Yaşar'] };
    expect(fulfilWishes(library, { ...bought, ownership: 'borrowed' }).edits).toEqual([]);
    expect(fulfilWishes(library, { ...bought, authors: ['Orhan Kemal'] }).edits).toEqual([]);
    const { book, edits } = fulfilWishes(library, bought);
    library.edit([create('book', book), ...edits]);
    expect(outline(library, 'Memed')).toEqual(['book 1', 'book 2', 'book 3', 'next 4']);
    expect(library.count('wishItem')).toBe(0);
  });
});

it('gives each co-author a page, whatever the case and accents, and a translator another', () => {
  const library = libraryWith(
    { title: 'B', authors: ['Işık Öğütçü', 'Orhan Kemal'], status: 'finished' },
    { title: 'A', authors: ['IŞIK ÖĞÜTÇÜ'], ownership: 'sold' },
    { title: 'C', translators: ['Işık Öğütçü'] },
  );
  expect(namePage(library, 'authors', 'isik ogutcu')).toMatchObject({
    books: [{ title: 'A' }, { title: 'B' }],
    owned: 1,
    read: 1,
  });
  const index = finish(nameIndex(library.rows('book'), 'authors'));
  expect(Object.fromEntries(index.map(({ name, books }) => [name, books.length]))).toEqual({
    'Işık Öğütçü': 2,
    'Orhan Kemal': 1,
  });
});

import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { derivedId } from '../src/ids';
import { excerpt, LibrarySearch } from '../src/search';
import { libraryOf } from '../src/sync';
import { foldedWords } from '../src/text';

const book = (title, fields = {}) => ({
  entity: 'book',
  entityId: derivedId(title),
  set: { title, ...fields },
});
const writing = (entity, title, text) => ({
  entity,
  entityId: derivedId(text),
  set: { bookId: derivedId(title), text },
});

function searchOver(edits) {
  const library = libraryOf(edits);
  const search = new LibrarySearch();
  Array.from(search.read(library));
  const titles = (query) =>
    search.find(query, { limit: 50 }).hits.map((hit) => library.row('book', hit.bookId).title);
  return { search, titles };
}

describe('searching the library', () => {
  const { search, titles } = searchOver([
    book("Efrâsiyâb'ın Hikâyeleri"),
    book('İnce Memed', { authors: ['Yaşar Kemal'], isbn: '9789754180084', tags: ['imzalı'] }),
    book('Işık'),
    book('The Idiot'),
    book('L’Étranger'),
    book('Harp 1914-1918'),
    book('Kemal ve Arkadaşları'),
    book('Kemal'),
    book('Kıyamet Gösterisi', {
      authors: ['Terry Pratchett', 'Neil Gaiman'],
      translators: ['Niran Elçi'],
    }),
    writing('note', 'The Idiot', 'Kemal lent me this on the ferry.'),
    writing('quote', 'Işık', 'Vapur sisin içinden çıktı.'),
  ]);

  it.each([
    ['efrasiyabin hikayeleri', "Efrâsiyâb'ın Hikâyeleri"],
    ["efrasiyab'ın", "Efrâsiyâb'ın Hikâyeleri"],
    ['Efrâsiyâb’ın', "Efrâsiyâb'ın Hikâyeleri"],
    ['ince', 'İnce Memed'],
    ['isik', 'Işık'],
    ['IŞIK', 'Işık'],
    ['idiot', 'The Idiot'],
    ['etranger', 'L’Étranger'],
    ['mem yas inc', 'İnce Memed'],
    ['imzali', 'İnce Memed'],
    ['9754180083', 'İnce Memed'],
    ['975-418', 'İnce Memed'],
    ['ISBN 978-975-418-008-4', 'İnce Memed'],
    ['1914-1918', 'Harp 1914-1918'],
    ['pratchett', 'Kıyamet Gösterisi'],
    ['gaiman', 'Kıyamet Gösterisi'],
    ['elci', 'Kıyamet Gösterisi'],
    ['ferry', 'The Idiot'],
    ['cikti vapur', 'Işık'],
  ])('%s finds %s', (query, title) => {
    expect(titles(query)).toEqual([title]);
  });

  it.each(['', '  ', '.*', '#', 'ince idiot', '9'])('%j finds nothing', (query) => {
    expect(titles(query)).toEqual([]);
  });

  it('ranks the exact title, longer titles, authors and then notes', () => {
    expect(titles('kemal')).toEqual(['Kemal', 'Kemal ve Arkadaşları', 'İnce Memed', 'The Idiot']);
  });

  it('counts the hits past its limit, and can keep to one kind', () => {
    expect(search.find('kemal', { limit: 1 })).toMatchObject({
      hits: [{ entity: 'book' }],
      total: 4,
    });
    expect(search.find('kemal', { limit: 9, entities: ['note'] }).total).toBe(1);
  });

  it('agrees with a plain scan after any edits, also those made while it reads', () => {
    const phrase = fc.string({ unit: fc.constantFrom(...'aıİşs '), maxLength: 8 });
    const step = fc.record({ at: fc.nat(7), title: fc.option(phrase), reads: fc.boolean() });
    const property = fc.property(
      fc.array(phrase, { maxLength: 6 }),
      fc.array(step),
      phrase,
      (first, steps, query) => {
        const row = (title, at) => ({
          id: `${at}`,
          title,
          authors: [],
          translators: [],
          tags: [],
          isbn: null,
        });
        const rows = first.map(row);
        const live = new LibrarySearch();
        const reading = live.read({
          rows: (entity) => (entity === 'book' ? rows.filter(Boolean) : []),
        });
        for (const { at, title, reads } of steps) {
          if (reads) reading.next();
          const before = rows[at];
          rows[at] = title === null ? undefined : row(title, at);
          live.update({ entity: 'book', before, after: rows[at] });
        }
        Array.from(reading);
        const starts = foldedWords(query);
        const expected = rows.filter(
          (each) =>
            each &&
            starts.length > 0 &&
            starts.every((start) => foldedWords(each.title).some((word) => word.startsWith(start))),
        );
        const found = live.find(query, { limit: 50 }).hits;
        expect(found.map(({ id }) => id).sort()).toEqual(expected.map(({ id }) => id));
      },
    );
    fc.assert(property, { seed: 3, numRuns: 500 });
  });
});

describe('an excerpt', () => {
  const shown = (parts) =>
    parts.map(({ text, matched }) => (matched ? `[${text}]` : text)).join('');

  it('marks words as they were written', () => {
    expect(shown(excerpt('“İstanbul’da\nIŞIK var.”', 'isik istanbulda'))).toBe(
      '“[İstanbul’da] [IŞIK] var.”',
    );
  });

  it('opens shortly before a match deep in a long text', () => {
    const text = `${'önce '.repeat(200)}vapur${' sonra'.repeat(200)}`;
    expect(shown(excerpt(text, 'vap'))).toMatch(/^…(önce ){5}\[vapur\]( sonra){27}…$/);
  });
});

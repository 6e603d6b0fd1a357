import fc from 'fast-check';
import Papa from 'papaparse';
import { expect, test } from 'vitest';
import { bookTable, writingsMarkdown } from '../src/exporting';
import { atOnce, encodeText } from '../src/files';
import { newId } from '@rafta/logic/ids';
import { locate } from '@rafta/logic/shelving';
import { libraryOf } from '@rafta/logic/sync';
import { fixture, importInto, preview } from './support';

const withTitles = (titles) =>
  libraryOf(titles.map((title) => ({ entity: 'book', entityId: newId(), set: { title } })));

test.each(['tr', 'en'])('the %s table comes back as the same books', async (language) => {
  const library = libraryOf();
  for (const name of ['kitaplarim.csv', 'storygraph.csv', 'goodreads.csv', 'calibre.csv']) {
    await importInto(library, fixture(name));
  }
  const table = atOnce(bookTable(library, language));
  expect([...encodeText(table).subarray(0, 3)]).toEqual([0xef, 0xbb, 0xbf]);
  expect(await preview(table, { library })).toMatchObject({ books: [], problems: [] });

  const copy = libraryOf();
  await importInto(copy, encodeText(table));
  expect(atOnce(bookTable(copy, language))).toBe(table);
  expect(copy.count('read')).toBe(library.count('read'));
  expect(locate(copy, copy.rows('book')[0].id).shelfNumber).toBe(2);
  expect(table).toContain(language === 'tr' ? 'Çalıkuşu;Reşat' : 'Çalıkuşu,Reşat');
});

test('a spreadsheet is given no formula to run and no text to convert', () => {
  const titles = [
    '1984',
    '1 Mayıs',
    '11/22/63',
    '=HYPERLINK("x")',
    '@ev',
    '-de hâli',
    'Fahrenheit 451',
  ];
  const { data } = Papa.parse(atOnce(bookTable(withTitles(titles), 'en')).trim());
  expect(data.slice(1).map(([title]) => title)).toEqual([
    '="1984"',
    '="1 Mayıs"',
    '="11/22/63"',
    `'=HYPERLINK("x")`,
    "'@ev",
    "'-de hâli",
    'Fahrenheit 451',
  ]);
});

test('any title survives the table', async () => {
  const piece = fc.constantFrom(...`="'+-@,;|<&1ş?`, ' a', 'Total', 'Mart');
  const title = fc.string({ unit: piece, minLength: 1 }).map((text) => text.trim());
  await fc.assert(
    fc.asyncProperty(fc.array(title, { minLength: 1 }), async (titles) => {
      const { books } = await preview(atOnce(bookTable(withTitles(titles), 'tr')));
      expect(books.map(({ details }) => details.title)).toEqual(titles);
    }),
    { seed: 9 },
  );
});

test('Markdown lists what was written, by book and page, as plain words', () => {
  const library = withTitles(['Zaman *ve* İnsan', 'Boş', 'Çalıkuşu']);
  const [last, , first] = library.rows('book');
  const write = (entity, book, set) => ({
    entity,
    entityId: newId(),
    set: { bookId: book.id, ...set },
  });
  library.edit([
    write('quote', first, { text: 'Sonra\n# başlık değil', page: 90 }),
    write('quote', first, { text: '1. <b>Önce</b>', page: 12 }),
    write('review', first, { stars: 4, feeling: 'moved', text: 'Güzeldi.' }),
    write('note', last, { text: '- [bak](x)' }),
  ]);
  const words = { title: 'Mine', review: 'Review', quotes: 'Quotes', notes: 'Notes' };
  const markdown = atOnce(
    writingsMarkdown(library, { ...words, page: (page) => `p. ${page}`, feeling: () => 'Moved' }),
  );
  expect(markdown.split('\n\n')).toEqual([
    '# Mine',
    '## Çalıkuşu',
    '### Review',
    '★★★★☆ · Moved',
    'Güzeldi.',
    '### Quotes',
    '> 1\\. \\<b\\>Önce\\</b\\>  \n> — p. 12',
    '> Sonra  \n> \\# başlık değil  \n> — p. 90',
    '## Zaman \\*ve\\* İnsan',
    '### Notes',
    '\\- \\[bak\\](x)\n',
  ]);
});

import { newId } from '@rafta/logic/ids';
import { libraryOf } from '@rafta/logic/sync';
import { trash } from '@rafta/logic/trash';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { atOnce } from '../src/files';
import { booksToSave, highlightEdits, newImportRun, withTarget } from '../src/importing';
import {
  clipping,
  importHighlights,
  libraryFrom,
  previewOf,
  WRITERS,
  writingOf,
} from './highlights';
import { titled, undo } from './support';

const HUZUR = { title: 'Huzur', author: 'Ahmet Hamdi Tanpınar' };
const SHORT = 'iskeleden ağır ağır ayrıldı';
const LONG = `Vapur ${SHORT}, deniz durgundu.`;

const marked = (range, text, minute = 10, name = 'Huzur (Ahmet Hamdi Tanpınar)') =>
  clipping(
    name,
    `Your Highlight at location ${range} | Added on Tuesday, 5 March 2024 21:${minute}:00`,
    text,
  );
const book = (title, author, more) => ({
  entity: 'book',
  entityId: newId(),
  set: { title, authors: [author], ...more },
});
const quotesOf = (library) => library.rows('quote').map(({ text }) => text);

test.each([
  ['extended', [marked('10-11', SHORT), marked('9-12', LONG, 11)], [LONG]],
  ['trimmed', [marked('9-12', `${LONG} Sonra`), marked('9-12', LONG, 11)], [LONG]],
  ['grown from a word', [marked('9-9', 'Vapur'), marked('9-12', LONG, 11)], [LONG]],
  ['in a shortened range', [marked('1010', SHORT), marked('1009-12', LONG, 11)], [LONG]],
  [
    'joined from two',
    [marked('10', SHORT), marked('12', 'deniz durgundu.'), marked('9-12', LONG, 11)],
    [LONG],
  ],
  ['whose words recur far away', [marked('900', SHORT), marked('9-12', LONG, 11)], [SHORT, LONG]],
  [
    'beside another',
    [marked('12-13', 'Martılar uçtu.'), marked('9-12', LONG, 11)],
    ['Martılar uçtu.', LONG],
  ],
])('a highlight %s, in one file or as the file grows', async (_, entries, quotes) => {
  const whole = entries.join('');
  expect(quotesOf(await libraryFrom(whole))).toEqual(quotes);
  expect(quotesOf(await libraryFrom(entries.slice(0, -1).join(''), whole, whole))).toEqual(quotes);
  expect(quotesOf(await libraryFrom(whole, entries[0]))).toEqual(quotes);
});

const SHELF = [
  book('Kürk Mantolu Madonna', 'Sabahattin Ali'),
  book('Suç ve Ceza', 'Fyodor Dostoyevski', { originalTitle: 'Crime and Punishment' }),
  book('Sapiens', 'Yuval Noah Harari'),
  book('İnce Memed 2', 'Yaşar Kemal'),
  book('Dune', 'Frank Herbert'),
  book('Casus', 'Joseph Conrad'),
  book('Casus', 'Paulo Coelho'),
];

test.each([
  ['KÜRK MANTOLU MADONNA (Ali, Sabahattin)', 'Kürk Mantolu Madonna', true],
  ['sabahattin_ali-kurk_mantolu_madonna.epub', 'Kürk Mantolu Madonna', true],
  ['Kurk Mantolu Madonna - Sabahattin Ali (Unknown)', 'Kürk Mantolu Madonna', true],
  ['Ali, Sabahattin - Kürk Mantolu Madonna (1943) (admin)', 'Kürk Mantolu Madonna', true],
  ['kurk-mantolu-madonna', 'Kürk Mantolu Madonna', false],
  ['Crime and Punishment (Penguin Classics) (Dostoevsky, Fyodor)', 'Suç ve Ceza', true],
  ['Sapiens: A Brief History (Harari, Yuval Noah)', 'Sapiens', false],
  ['İnce Memed (Yaşar Kemal)'],
  ['dune_messiah_frank_herbert'],
  ['Dune (Brian Aldiss)'],
  ['Casus'],
])('“%s” is matched to %s', async (name, title, isSure = true) => {
  const { books } = await previewOf(libraryOf(SHELF), marked('9', LONG, 10, name));
  expect([books[0].target?.title, books[0].isSure]).toEqual([title, isSure]);
});

test.each(Object.keys(WRITERS))(
  'a grown %s file leaves the reader’s edits, deletions and titles alone',
  async (format) => {
    const marks = ['edited', 'trashed', 'purged', 'extended', 'new'].map((word, index) => ({
      ...HUZUR,
      page: 10 * index + 1,
      text: `The passage that will be ${word}`,
    }));
    const library = await libraryFrom(WRITERS[format](marks.slice(0, 4)));
    const [edited, trashed, purged, extended] = library.rows('quote');
    library.edit(
      [
        { entity: 'quote', entityId: edited.id, set: { text: 'In my own words' } },
        trash(library, 'quote', trashed.id),
        { entity: 'quote', entityId: purged.id, delete: true },
        { entity: 'book', entityId: edited.bookId, set: { title: 'A Mind at Peace', authors: [] } },
      ].flat(),
    );
    expect((await importHighlights(library, WRITERS[format](marks.slice(0, 4)))).edits).toEqual([]);

    const before = writingOf(library);
    const grown = WRITERS[format](
      marks.map((mark) => ({ ...mark, text: `Yes. ${mark.text}, and more.` })),
    );
    const after = [
      'In my own words',
      'Yes. The passage that will be extended, and more.',
      'Yes. The passage that will be new, and more.',
    ];
    const run = await importHighlights(library, grown);
    expect(quotesOf(library).sort()).toEqual(after);
    expect(library.row('quote', extended.id).text).toBe(after[1]);
    expect([library.count('book'), library.count('note')]).toEqual([1, 0]);

    undo(library, run);
    expect(writingOf(library)).toEqual(before);
    await importHighlights(library, grown);
    expect(quotesOf(library).sort()).toEqual(after);
  },
);

test('overlapping files give the same library in either order', () => {
  const file = fc
    .tuple(
      fc.constantFrom(...Object.values(WRITERS)),
      fc.uniqueArray(fc.tuple(fc.nat(7), fc.nat(2)), { selector: ([n]) => n, minLength: 1 }),
    )
    .map(([write, picks]) =>
      write(
        picks.map(([n, growth]) => ({
          ...(n % 2 ? HUZUR : { title: 'Kar', author: 'Orhan Pamuk' }),
          page: 1 + n,
          text: `${'Önce bu. '.repeat(growth)}Kitabın ${n} numaralı cümlesi${' ve devamı'.repeat(growth)}`,
          note: n % 3 ? '' : `Not ${n}`,
        })),
      ),
    );
  const contentOf = (library) => [
    library
      .rows('book')
      .map(({ title, authors }) => `${title}|${authors}`)
      .sort(),
    writingOf(library),
  ];
  return fc.assert(
    fc.asyncProperty(file, file, async (one, other) => {
      const library = await libraryFrom(one, other);
      expect(contentOf(library)).toEqual(contentOf(await libraryFrom(other, one, other)));
      expect(new Set(library.rows('quote').map(({ page }) => page)).size).toBe(
        library.count('quote'),
      );
    }),
    { seed: 2, numRuns: 200 },
  );
});

test('a corrected match and a book left out are remembered, and a typed quote is not doubled', async () => {
  const mine = book('A Mind at Peace', 'Tanpınar');
  const library = libraryOf([
    mine,
    { entity: 'quote', entityId: newId(), set: { bookId: mine.entityId, text: `“${LONG}”` } },
  ]);
  const file =
    marked('9-12', LONG) +
    marked('50', 'Martılar uçtu.') +
    marked('1', 'Welcome', 10, 'User’s Guide');
  await importHighlights(library, file, ([huzur, guide]) => [
    atOnce(withTarget(library, huzur.source, titled(library, 'A Mind'))),
    { ...guide, isChosen: false },
  ]);
  await importHighlights(library, file + marked('90', 'Akşam oldu.'));
  expect(library.count('book')).toBe(1);
  expect(quotesOf(library)).toEqual([`“${LONG}”`, 'Martılar uçtu.', 'Akşam oldu.']);
});

test('locked books gain nothing, and e-books stop where the plan does', async () => {
  const names = ['Dune (Frank Herbert)', 'Kar', 'Sapiens (Yuval Noah Harari)', 'Yaban'];
  const { books } = await previewOf(
    libraryOf(SHELF),
    names.map((name) => marked('9', LONG, 10, name)).join(''),
  );
  const saved = booksToSave(books, 1, (id) => id === SHELF[4].entityId);
  expect(saved.map(({ source }) => source.title)).toEqual(['Kar', 'Sapiens']);
});

test('an import that stopped halfway is finished by the same file', async () => {
  const file = WRITERS.kindle(
    Array.from({ length: 200 }, (_, n) => ({ ...HUZUR, page: n + 1, text: `Cümle ${n} burada.` })),
  );
  const library = libraryOf();
  const [ebook, firstGroup] = highlightEdits(
    library,
    (await previewOf(library, file)).books,
    newImportRun(new Date()),
  );
  library.edit([...ebook, ...firstGroup]);
  expect(library.count('quote')).toBeLessThan(200);
  await importHighlights(library, file);
  expect(writingOf(library)).toEqual(writingOf(await libraryFrom(file)));
});

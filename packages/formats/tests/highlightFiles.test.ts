import { libraryOf } from '@rafta/logic/sync';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { FileError } from '../src/files';
import { countHighlights, openFile } from '../src/importing';
import { clipping, libraryFrom, previewOf, WRITERS, writingOf } from './highlights';

const HUZUR = { title: 'Huzur', author: 'Ahmet Hamdi Tanpınar' };
const MARKS = [
  {
    ...HUZUR,
    page: 12,
    text: '“Işık”, dedi; <sonra> sustu & "gitti".\n- İkinci satır | son',
    note: 'Yeniden oku',
  },
  { ...HUZUR, page: 40, text: 'Vapur iskeleden ağır ağır ayrıldı.' },
  { title: 'Tide & Time', author: 'Ursula K. Le Guin', page: 7, text: 'The boat came in late.' },
];
const DATE = 'Added on Tuesday, 5 March 2024 21:15:00';

test.each(Object.keys(WRITERS))(
  '%s reads the same with other separators, line ends and letter case',
  (format) =>
    fc.assert(
      fc.asyncProperty(
        fc.constantFrom(
          String,
          (text) => text.toLowerCase(),
          (text) => text.toUpperCase(),
          (text) => text.toLocaleUpperCase('tr'),
        ),
        fc.constantFrom(',', ';', '\t', '|'),
        fc.constantFrom('\n', '\r\n', '\r'),
        fc.constantFrom('utf8', 'utf16le'),
        async (cased, delimiter, newline, encoding) => {
          const text = WRITERS[format](MARKS, cased, delimiter).replaceAll('\n', newline);
          const library = await libraryFrom(Buffer.from(`\ufeff${text}`, encoding));
          expect(writingOf(library)).toEqual([
            'Huzur|note|12|Yeniden oku',
            ...MARKS.map(({ title, page, text }) => `${title}|quote|${page}|${text}`),
          ]);
          const authors = format === 'koreaderText' ? [] : [HUZUR.author];
          expect(library.rows('book')[0]).toMatchObject({ authors, format: 'ebook' });
          expect(library.rows('quote')[0].createdAt).toMatch(/^2024-03-0[456]/);
        },
      ),
      { seed: 4, numRuns: 30 },
    ),
);

test.each([
  ['Your Highlight at location 98-102 | Added on Tuesday, 5 March 2024 21:15:00', 'quote', null],
  [
    'Your Highlight on page xiv | Location 98 | Added on Tuesday, March 5, 2024 9:15:00 PM',
    'quote',
    null,
  ],
  ['Your Highlight on Page 33-33 | Added on Tuesday, March 05, 2024, 09:15 PM', 'quote', 33],
  [
    'Highlight on Page 4 | Loc. 150-51  | Added on Tuesday, 5 March 24 21:15:00 GMT+00:59',
    'quote',
    4,
  ],
  ['Note Loc. 591  | Added on Tuesday, 5 March 24 21:15:00 Greenwich Mean Time', 'note', null],
  [
    'Ihre Markierung auf Seite 6 | bei Position 80-81 | Hinzugefügt am Dienstag, 5. März 2024 21:15:00',
    'quote',
    6,
  ],
  ['Ihre Notiz bei Position 81 | Hinzugefügt am Dienstag, 5. März 2024 21:15:00', 'note', null],
  [
    'La subrayado en la página 6 | posición 36-40 | Añadido el martes, 5 de marzo de 2024 21:15:00',
    'quote',
    6,
  ],
  [
    'Votre surlignement sur la page\u00a014 | emplacement 122-123 | Ajouté le mardi 5 mars 2024 21:15:00',
    'quote',
    14,
  ],
  [
    'La tua nota a pagina 9 | posizione 130 | Aggiunto in data martedì 5 marzo 2024 21:15:00',
    'note',
    9,
  ],
  [
    'Seu destaque ou posição 29-29 | Adicionado: terça-feira, 5 de março de 2024 21:15:00',
    'quote',
    null,
  ],
  [
    'Ваша заметка на странице 8 | Место 120 | Добавлено: вторник, 5 марта 2024 г. в 21:15:00',
    'note',
    8,
  ],
  ['57ページ|位置No. 783のメモ |作成日: 2024年3月5日火曜日 21:15:00', 'note', 57],
  ['您在第 81 页（位置 #465-466）的标注 | 添加于 2024年3月5日星期二 下午9:15:00', 'quote', 81],
  ['12. sayfadaki notunuz | Eklenme tarihi: 5 Mart 2024 Salı 21:15:00', 'note', 12],
])('Kindle’s “%s”', async (details, kind, page) => {
  const library = await libraryFrom(clipping('Huzur', details, 'Bir cümle.'));
  const createdAt = new Date(2024, 2, 5, 21, 15).toISOString();
  expect(library.rows(kind)).toMatchObject([{ text: 'Bir cümle.', page, createdAt }]);
});

test.each([
  ['Good Omens (Pratchett, Terry;Gaiman, Neil)', 'Good Omens', 'Terry Pratchett', 'Neil Gaiman'],
  ['Emma (Illustrated) (J. (Jane) Austen)', 'Emma (Illustrated)', 'J. (Jane) Austen'],
  ['Stefan Zweig - Satranç (Stefan Zweig)', 'Satranç', 'Stefan Zweig'],
  ['Sabahattin-Ali-Kuyucaklı-Yusuf (Sabahattin Ali)', 'Kuyucaklı Yusuf', 'Sabahattin Ali'],
  ['Walden_ Life in the Woods.epub (Unknown)', 'Walden: Life in the Woods'],
  ['Yaban -- Karaosmanoğlu -- İletişim -- 0a1b (Yakup Kadri)', 'Yaban', 'Yakup Kadri'],
  ['Catch-22 (Joseph Heller)', 'Catch-22', 'Joseph Heller'],
  ['Ders Notları (2019)  ', 'Ders Notları (2019)'],
])('the e-book made from “%s”', async (name, title, ...authors) => {
  const library = await libraryFrom(
    clipping(name, `Your Highlight on page 1 | ${DATE}`, 'Bir cümle.'),
  );
  expect(library.rows('book')).toMatchObject([{ title, authors }]);
});

test('what is no quote is skipped, and counted by its cause', async () => {
  const text = [
    clipping('Huzur', `Your Bookmark on page 3 | ${DATE}`),
    clipping(
      'Huzur',
      `Your Highlight on page 4 | ${DATE}`,
      ' <You have reached the clipping limit for this item>',
    ),
    clipping(
      'Huzur',
      `Your Highlight on page 5 | ${DATE}`,
      ' <このアイテムのクリップの上限に達しました>',
    ),
    clipping('Huzur', `Your Highlight on page 6 | ${DATE}`),
    clipping('Huzur', `Your Highlight on page 7 | ${DATE}`, '<html>'),
    'Huz',
  ].join('');
  const { file } = await previewOf(libraryOf(), text);
  expect(Object.fromEntries(file.skipped)).toEqual({
    bookmark: [1],
    clippingLimit: [2, 3],
    noText: [4],
    unreadable: [6],
  });
  expect(writingOf(await libraryFrom(text))).toEqual(['Huzur|quote|7|<html>']);
});

test('Readwise’s positions are no pages, and its headings, discards and tweets are no quotes', async () => {
  const text = WRITERS.readwise([
    ...['location', 'offset', 'order'].map((unit) => ({ ...HUZUR, unit, page: 30, text: unit })),
    { ...HUZUR, page: 1, text: 'Birinci Bölüm', note: '.h1' },
    { ...HUZUR, page: 2, text: 'Elenen', tags: 'roman,discard' },
    { title: 'A thread', author: '@handle on Twitter', page: 1, text: 'A post' },
  ]);
  expect(writingOf(await libraryFrom(text))).toEqual([
    'Huzur|quote||location',
    'Huzur|quote||offset',
    'Huzur|quote||order',
  ]);
  expect((await previewOf(libraryOf(), text)).file.leftOut).toEqual(['Color', 'Tags']);
});

test('an older KOReader writes a book a line', async () => {
  const line = (title) =>
    JSON.stringify({
      title,
      author: 'Oya Baydar\nMelek Ulagay',
      1: [{ sort: 'highlight', page: '/body/p[2]', text: 'Bir cümle.' }],
    });
  const library = await libraryFrom(`${line('Bir')}\n${line('İki')}\n`);
  expect(writingOf(library)).toEqual(['Bir|quote||Bir cümle.', 'İki|quote||Bir cümle.']);
  expect(library.rows('book')[0].authors).toEqual(['Oya Baydar', 'Melek Ulagay']);
});

test.each([2001, 45_000])(
  'a highlight of %i characters is kept whole, and the preview says how',
  async (length) => {
    const text = Array.from({ length }, (_, at) => at)
      .join('')
      .slice(0, length);
    const file = WRITERS.kindle([{ ...HUZUR, page: 1, text }]);
    expect(countHighlights((await previewOf(libraryOf(), file)).books)).toMatchObject({
      quotes: 0,
      long: 1,
    });
    expect(
      (await libraryFrom(file, file))
        .rows('note')
        .map((note) => note.text)
        .join(''),
    ).toBe(text);
  },
);

test('another encoding is noticed', async () => {
  const bytes = Buffer.from(
    WRITERS.koreaderClippings([
      { title: 'Kar', author: 'Orhan Pamuk', page: 1, text: 'Bir \xfeiir' },
    ]),
    'latin1',
  );
  expect((await previewOf(libraryOf(), bytes)).file.garbled).toEqual({
    row: 1,
    value: '\ufffdiir',
  });
  const { books } = await previewOf(libraryOf(), bytes, 'windows-1254');
  expect(books[0].source.highlights).toMatchObject([{ text: 'Bir şiir' }]);
});

test('a damaged file is refused with a reason, or gives records that can be saved', () =>
  fc.assert(
    fc.asyncProperty(
      fc.constantFrom(...Object.values(WRITERS)),
      fc.nat(900),
      fc.nat(60),
      fc.string({ unit: 'binary' }),
      async (write, at, lost, junk) => {
        const text = write(MARKS);
        const outcome = await openFile(
          Buffer.from(text.slice(0, at) + junk + text.slice(at + lost)),
        ).catch((error) => error);
        if (outcome instanceof Error) expect(outcome).toBeInstanceOf(FileError);
        if (outcome.kind !== 'highlights') return;
        const library = await libraryFrom(text.slice(0, at) + junk + text.slice(at + lost));
        expect(library.count('quote')).toBeLessThanOrEqual(MARKS.length + 1);
      },
    ),
    { seed: 11, numRuns: 400 },
  ));

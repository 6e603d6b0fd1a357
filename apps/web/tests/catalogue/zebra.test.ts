import { expect, it, onTestFinished } from 'vitest';
import { SAMPLE_EDITIONS } from '../../../../dev/catalogue/editions';
import { marcFromLines, marcOf } from '../../../../dev/catalogue/formats';
import { hasZebra, startZebra } from '../../../../dev/catalogue/zebra';
import { searchSource } from '../../src/server/modules/catalogue/sources/askSource';
import { readerWithSources, sru } from './support';

const installed = hasZebra();

const OLDER = [
  { title: 'Nasıl Yapmalı?', authors: ['Nikolay Çernişevski'], isbn: '9754180083' },
  { title: 'Eski Barkod', isbn: '9799758364038' },
];

it.for(['stock', 'icu'] as const)(
  'searches a real SRU server with %s indexing',
  async (indexing, { skip }) => {
    skip(!installed && !process.env.CI, 'Install idzebra-2.0 to run this test.');
    const zebra = await startZebra([...SAMPLE_EDITIONS, ...OLDER].map(marcOf), indexing);
    onTestFinished(zebra.close);

    for (const settings of [
      {},
      { version: '1.2', wordIndexes: ['dc.title', 'dc.creator'] },
      { version: '2.0' },
    ]) {
      const { search, titles } = await readerWithSources([sru('Zebra', zebra, settings)]);
      expect(await titles('crime and punishment')).toEqual(['Suç ve Ceza', 'Crime and Punishment']);
      expect(await titles('madonna - "sabahattin"')).toEqual(['Kürk Mantolu Madonna']);
      expect(await titles('nasıl yapmalı?')).toEqual(['Nasıl Yapmalı?']);
      expect(await search({ q: 'zzz\\ or ^qqq*' })).toEqual({ results: [], failedSources: [] });
      expect((await search({ isbn: '9758364030' })).results).toMatchObject([
        { title: 'Eski Barkod' },
      ]);
      expect((await search({ isbn: '9789750718533' })).results).toEqual([
        {
          title: '1984',
          authors: ['George Orwell'],
          translators: ['Celâl Üster'],
          isbn: '9789750718533',
          publisher: 'Can Yayınları',
          year: 2000,
          language: 'tr',
          pageCount: 352,
          topics: [],
          coverUrl: null,
        },
      ]);
    }

    const { search } = await readerWithSources([
      sru('Right', zebra),
      sru('Wrong index', zebra, { isbnIndex: 'dc.nothing' }),
      sru('Wrong schema', zebra, { recordSchema: 'nothing' }),
      sru('Wrong path', { url: `${zebra.url}x` }),
    ]);
    expect(await search({ isbn: '9789754180084' })).toMatchObject({
      results: [{ title: 'Nasıl Yapmalı?', isbn: '9789754180084' }],
      failedSources: ['Wrong index', 'Wrong schema', 'Wrong path'],
    });
  },
);

it('finds Turkish books in a catalogue that is indexed as Koha’s is when installed', async ({
  skip,
}) => {
  skip(!installed && !process.env.CI, 'Install idzebra-2.0 to run this test.');
  const thirty = (lines) => Array.from({ length: 30 }, (_, nth) => marcFromLines(lines(nth)));
  const books = [
    { title: 'İnce Memed', authors: ['Yaşar Kemal'], isbn: '978-975-418-008-4' },
    { title: 'Huzur', authors: ['Ahmet Hamdi Tanpınar'], isbn: '975-8364-03-0 (karton)' },
    { title: 'Kürk Mantolu Madonna', authors: ['Sabahattin Ali'], isbn: '978-975-36-3802-9' },
    { title: 'Kırmızı Saçlı Kadın', authors: ['Orhan Pamuk'] },
    { title: 'Kar', authors: ['Orhan Pamuk'] },
    { title: 'IŞIK BAHÇELERİ' },
  ];
  const zebra = await startZebra(
    [
      ...thirty((nth) => [`245 10 $aDeneme ${nth}`, '650  4 $aHuzur', '650  4 $aPamuk']),
      ...thirty((nth) => [`245 10 $aKar altında ${nth}`]),
      ...books.map(marcOf),
    ],
    'stock',
  );
  onTestFinished(zebra.close);
  const { server, titles } = await readerWithSources([sru('Koha', zebra)]);
  expect((await titles('huzur'))[0]).toBe('Huzur');
  expect((await titles('kar'))[0]).toBe('Kar');

  // The source is asked directly, since a search would also find what an earlier one has stored.
  const [source] = server.context.settings.RAFTA_CATALOGUE_SOURCES;
  const found = async (query) =>
    (await searchSource(server.context, source, query)).map(({ title }) => title);
  for (const [words, title] of [
    ['ince memed', 'İnce Memed'],
    ['INCE MEMED', 'İnce Memed'],
    ['tanpinar', 'Huzur'],
    ['TANPINAR', 'Huzur'],
    ['kürk mant', 'Kürk Mantolu Madonna'],
    ['kirmizi sacli kad', 'Kırmızı Saçlı Kadın'],
    ['ışık bahçeleri', 'IŞIK BAHÇELERİ'],
  ])
    expect(await found({ words }), words).toEqual([title]);
  expect(await found({ words: 'pamuk' })).toContain('Kırmızı Saçlı Kadın');
  expect(await found({ isbn: '9789754180084' })).toEqual(['İnce Memed']);
  expect(await found({ isbn: '9789758364039' })).toEqual(['Huzur']);
  expect(await found({ isbn: '9789753638029' })).toEqual(['Kürk Mantolu Madonna']);
});

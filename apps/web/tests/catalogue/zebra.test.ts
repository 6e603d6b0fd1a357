import { expect, it, onTestFinished } from 'vitest';
import { SAMPLE_EDITIONS } from '../../../../dev/catalogue/editions';
import { marcOf } from '../../../../dev/catalogue/formats';
import { hasZebra, startZebra } from '../../../../dev/catalogue/zebra';
import { findReaderByIdentity, sru } from './support';

const installed = hasZebra();

const OLDER = [
  { title: 'Nasıl Yapmalı?', authors: ['Nikolay Çernişevski'], isbn: '9754180083' },
  { title: 'Eski Barkod', isbn: '9799758364038' },
];

it('searches a real SRU server', async ({ skip }) => {
  skip(!installed && !process.env.CI, 'Install idzebra-2.0 to run this test.');
  const zebra = await startZebra([...SAMPLE_EDITIONS, ...OLDER].map(marcOf));
  onTestFinished(zebra.close);

  for (const settings of [
    {},
    { version: '1.2', wordIndexes: ['dc.title', 'dc.creator'] },
    { version: '2.0' },
  ]) {
    const { search, titles } = await findReaderByIdentity([sru('Zebra', zebra, settings)]);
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

  const { search } = await findReaderByIdentity([
    sru('Right', zebra),
    sru('Wrong index', zebra, { isbnIndex: 'dc.nothing' }),
    sru('Wrong schema', zebra, { recordSchema: 'nothing' }),
    sru('Wrong path', { url: `${zebra.url}x` }),
  ]);
  expect(await search({ isbn: '9789754180084' })).toMatchObject({
    results: [{ title: 'Nasıl Yapmalı?', isbn: '9789754180084' }],
    failedSources: ['Wrong index', 'Wrong schema', 'Wrong path'],
  });
});

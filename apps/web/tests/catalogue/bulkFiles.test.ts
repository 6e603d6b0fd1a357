import { gzipSync } from 'node:zlib';
import { editionSchema } from '@rafta/types/endpoints/catalogue';
import { uniq } from 'es-toolkit';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { binaryMarcFromLines, dumpLine } from '../../../../dev/catalogue/formats';
import { editionOf } from '../../src/server/modules/catalogue/listing';
import { readDumpEdition } from '../../src/server/modules/catalogue/load/dumpEdition';
import { rafta } from '../operation/support';
import { operator } from './support';

describe('binary MARC', () => {
  const MEMED = [
    '020    $a975-418-008-3',
    '041 0  $atur',
    '100 0  $aYaşar Kemal,',
    '245 10 $aİnce Memed /',
    '490 0  $aİnce Memed ;$v1',
  ];
  const memed = binaryMarcFromLines(MEMED);
  const emma = binaryMarcFromLines(['041 0  $aeng', '245 10 $aEmma.']);

  it.each([
    ['as exported', 'a.mrc', memed + emma],
    ['gzipped', 'a.dat.gz', gzipSync(memed + emma)],
    ['with a line for each record', 'a', `${memed}\r\n${emma}\r\n\x1a`],
    ['whose UTF-8 claims to be MARC-8', 'a.mrc', binaryMarcFromLines(MEMED, ' ') + emma],
    ['whose lengths no longer fit its text', 'a.mrc', memed.normalize('NFD') + emma],
  ])('loads a file %s', async (_, name, content) => {
    const { load, search } = await operator();
    expect(await load(name, content, { language: 'Türkçe' })).toMatchObject({
      loaded: 1,
      filteredOut: 1,
      warnings: [],
    });
    expect((await search({ isbn: '9789754180084' })).results).toMatchObject([
      {
        title: 'İnce Memed',
        authors: ['Yaşar Kemal'],
        series: [{ name: 'İnce Memed', number: '1' }],
      },
    ]);
  });

  it('names MARC-8, and goes on past a damaged record', async () => {
    const { load } = await operator();
    const accented = (mark) => binaryMarcFromLines(['245 10 $aK\xe8urk'], mark);
    await expect(load('a.mrc', Buffer.from(emma + accented(' '), 'latin1'))).rejects.toThrow(
      /Record 2 .*MARC-8.*yaz-marcdump/,
    );
    expect(
      await load('a.mrc', Buffer.from(accented('a') + emma + emma.slice(0, -9), 'latin1')),
    ).toMatchObject({
      loaded: 1,
      warnings: [
        { record: 1, message: expect.stringContaining('not UTF-8') },
        { record: 3, message: expect.stringContaining('cut short') },
      ],
    });
  });
});

describe('Open Library’s dumps', () => {
  const authors =
    dumpLine('author', '/authors/OL1A', { name: 'Orwell, George, 1903-1950.' }) +
    dumpLine('author', '/authors/OL2A', { name: 'Ahmet Hamdi Tanpınar' }) +
    dumpLine('redirect', '/authors/OL3A', { location: '/authors/OL2A' });
  const works = dumpLine('work', '/works/OL1W', {
    title: 'A Mind at Peace',
    authors: [{ author: { key: '/authors/OL2A' } }],
    subjects: ['Fiction'],
  });
  const turkish = [{ key: '/languages/tur' }];
  const editions = [
    {
      title: 'Hayvan Çiftliği',
      authors: [{ key: '/authors/OL1A' }],
      contributors: [{ role: 'Translator', name: 'Celâl Üster' }],
      languages: turkish,
      translation_of: 'Animal Farm',
      series: ['Modern klasikler -- no. 12'],
      publishers: ['Can'],
      publish_date: 'Mar 05, 2001',
      pagination: '152 p. ;',
      covers: [123],
    },
    {
      title: 'Huzur',
      isbn_10: ['9754180083'],
      authors: [{ key: '/authors/OL3A' }],
      works: [{ key: '/works/OL1W' }],
    },
    { title: 'Emma', isbn_13: ['9780141439518'], languages: [{ key: '/languages/eng' }] },
    { title: 'Huzur', languages: turkish, physical_format: 'Audio CD' },
  ]
    .map((fields, nth) => dumpLine('edition', `/books/OL${nth}M`, fields))
    .join('');

  it.each([
    [
      'three gzipped files',
      { 'a.gz': gzipSync(authors), 'e.gz': gzipSync(editions), 'w.gz': gzipSync(works) },
    ],
    [
      'one file with Windows line ends',
      { all: `\ufeff${works}${editions}\n${authors}`.replaceAll('\n', '\r\n') },
    ],
  ])('joins editions to their works and authors in %s', async (_, contents) => {
    const { write, loadFiles, search, reports } = await operator();
    const files = Object.entries(contents).map(([name, content]) => write(name, content));
    for (let times = 0; times < 2; times++) {
      expect(await loadFiles(files, { language: 'tr', isbnPrefix: '978-605, 975' })).toMatchObject({
        loaded: 2,
        skipped: 1,
        filteredOut: 1,
        warnings: [],
      });
    }
    expect(uniq(reports.map(({ stage }) => stage))).toEqual([
      'editions',
      'works',
      'authors',
      'storing',
    ]);
    expect((await search({ q: 'animal farm' })).results).toEqual([
      {
        title: 'Hayvan Çiftliği',
        authors: ['George Orwell'],
        translators: ['Celâl Üster'],
        originalTitle: 'Animal Farm',
        series: [{ name: 'Modern klasikler', number: '12' }],
        isbn: null,
        publisher: 'Can',
        year: 2001,
        language: 'tr',
        pageCount: 152,
        topics: [],
        coverUrl: null,
      },
    ]);
    expect((await search({ q: 'mind at peace' })).results).toMatchObject([
      {
        title: 'Huzur',
        isbn: '9789754180084',
        authors: ['Ahmet Hamdi Tanpınar'],
        topics: ['fiction'],
      },
    ]);
  });

  it('is loaded by the command, with several files and filters', async () => {
    const { server, write } = await operator();
    const files = Object.entries({ editions, works, authors }).map(([name, text]) =>
      write(name, text),
    );
    const filters = ['--language', 'en', '--isbn-prefix', '975', '--isbn-prefix', '605'];
    expect((await rafta(server, 'catalogue', 'load', ...files, ...filters)).lines).toEqual([
      'The filter left out 2',
      expect.stringMatching(/^Loaded 2 and skipped 0/),
    ]);
  });

  it('names what is missing, damaged or mistyped', async () => {
    const { load } = await operator();
    expect((await load('e.txt', editions.slice(0, -20))).warnings).toEqual([
      { record: 4, message: expect.stringContaining('cut short') },
      { record: 1, message: expect.stringContaining('authors dumps') },
    ]);
    await expect(load('e.gz', gzipSync(editions).subarray(0, -30))).rejects.toThrow('cut short');
    await expect(load('e.txt', editions, { language: 'de' })).rejects.toThrow('No edition has');
    await expect(load('e.txt', editions, { language: 'turkiye' })).rejects.toThrow(
      'not a language',
    );
    await expect(load('e.txt', editions, { isbnPrefix: 'tr' })).rejects.toThrow('978-975');
  });

  it('gives only what a book accepts, whatever a line holds', () => {
    const value = fc.oneof(fc.jsonValue(), fc.array(fc.string({ unit: 'binary' })));
    const keys =
      'title name authors works series translation_of contributions contributors isbn_10 languages number_of_pages publishers';
    fc.assert(
      fc.property(
        fc.record(Object.fromEntries(keys.split(' ').map((key) => [key, value]))),
        (record) => {
          const listing = readDumpEdition({ ...record }, () => ({ ...record }));
          fc.pre(listing !== null);
          expect(editionSchema.parse(editionOf(listing))).toEqual(editionOf(listing));
        },
      ),
      { seed: 3 },
    );
  });
});

it('brings a CSV’s series and original title, and filters it too', async () => {
  const { load, search } = await operator();
  const csv =
    'Title,ISBN,Series,Series number,Original title\nDune Mesihi,9754180083,Dune,2,Dune Messiah\nEmma,9780141439518,,,';
  expect(await load('a.csv', csv, { isbnPrefix: '975' })).toMatchObject({
    loaded: 1,
    filteredOut: 1,
  });
  expect((await search({ q: 'messiah' })).results).toMatchObject([
    { series: [{ name: 'Dune', number: '2' }], originalTitle: 'Dune Messiah' },
  ]);
});

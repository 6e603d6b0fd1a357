import { editionSchema } from '@rafta/types/endpoints/catalogue';
import { escape } from 'es-toolkit';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { marcFromLines, sruReply } from '../../../../dev/catalogue/formats';
import { editionOf } from '../../src/server/modules/catalogue/listing';
import { mergeListings } from '../../src/server/modules/catalogue/merge';
import { readFeed } from '../../src/server/modules/catalogue/sources/opds';
import { readSruReply } from '../../src/server/modules/catalogue/sources/sru';

const read = (...records) => readSruReply({ bytes: Buffer.from(sruReply(records)) }).listings;
const book = (...lines) => read(marcFromLines([...lines, '245 10 $aHuzur']))[0];
const listed = (feed) =>
  readFeed({ bytes: Buffer.from(feed), url: 'https://raf.test/opds/' }).listings;

describe('MARC', () => {
  it.each([
    [
      ['245 10 $a\u0098Das\u009c Schloss$h[metin] :$bein Fragment /$cKafka.'],
      { title: 'Das Schloss: ein Fragment' },
    ],
    [
      ['245 10 $aİnce Memed :$broman.$n2'.normalize('NFD')],
      { title: 'İnce Memed. 2', topics: ['fiction'] },
    ],
    [['245 10 $aİstanbul =$bConstantinople'], { title: 'İstanbul', aliases: ['Constantinople'] }],
    [['100 1  $aEliot, T.S.', '700 0  $aYunus Emre,'], { authors: ['T.S. Eliot', 'Yunus Emre'] }],
    [
      [
        '100 1  $aAtay, Oğuz,$d1934-1977.',
        '700 1  $aKafka, Franz.$tDava',
        '700 1  $aAk, Su,$eresimleyen',
      ],
      { authors: ['Oğuz Atay'] },
    ],
    [
      [
        '245 10 $aX /$cAda Er, Can Su ; çev. Nur Ak ; haz. Ali Öz',
        '700 1  $aSu, Can',
        '700 1  $aAk, Nur',
        '700 1  $aÖz, Ali',
      ],
      { authors: ['Can Su'], translators: ['Nur Ak'] },
    ],
    [
      ['020    $a9789750718533 (tk.)', '020    $a975-418-008-3 (1.c.)', '020    $z9780007487295'],
      { isbns: ['9789754180084', '9789750718533'] },
    ],
    [
      ['264  4 $c©1999', '264  1 $aİstanbul :$bDergâh,$c[2003?]'],
      { publisher: 'Dergâh', year: 2003 },
    ],
    [
      ['260    $b[y.y.],$c1305 [1889]', '041 1  $ager$htur'],
      { publisher: null, year: 1889, language: 'de' },
    ],
    [['300    $aXXXIII, 512, [21] s. ;'], { pageCount: 512 }],
    [['300    $a2 c. ;$c24 sm.'], { pageCount: null }],
    [
      ['490 1  $aCan Yayınları ;$v1250.$aDünya klasikleri ;$vsayı: 12', '830  0 $aCan ;$v1250'],
      {
        series: [
          { name: 'Can Yayınları', number: '1250' },
          { name: 'Dünya klasikleri', number: '12' },
        ],
      },
    ],
    [['800 1  $aHerbert, Frank.$tDune ;$vbk. II.'], { series: [{ name: 'Dune', number: '2' }] }],
    [['440  0 $aRapor ;$v2003/4-B'], { series: [{ name: 'Rapor', number: null }] }],
    [['240 10 $aAnimal farm.$lTürkçe'], { originalTitle: 'Animal farm' }],
    [['246 1  $iÖzgün adı:$aDer Prozess'], { originalTitle: 'Der Prozess' }],
    [['500    $aTranslation of: Kar.', '240 10 $aNovels.$lEnglish'], { originalTitle: 'Kar' }],
  ])('reads %j', (lines, expected) => expect(book(...lines)).toMatchObject(expected));

  it('takes no original title from a book that is not translated, or from collected works', () => {
    for (const line of ['240 10 $aHuzur', '240 10 $aPoems.$lTurkish'])
      expect(book(line)).not.toHaveProperty('originalTitle');
  });

  it.each([
    ['&#152;The&#156; Time Machine', 'The Time Machine'],
    ['&#x98;Das&#x9C; Schlo&#223; &amp;lt; 2', 'Das Schloß &lt; 2'],
    ['<![CDATA[A &amp; B]]> &amp; C & D', 'A &amp; B & C & D'],
  ])('reads %s by XML’s rules', (written, title) => {
    const record = marcFromLines(['245 10 $aTITLE']).replace('TITLE', written);
    expect(read(record)).toMatchObject([{ title }]);
  });

  it('keeps the books among discs, serials, holdings and a diagnostic, also when packed as text', () => {
    const of = (kind) => marcFromLines([`245 10 $a${kind}`], `00000n${kind} a2200000 i 4500`);
    const diagnostic = '<diagnostic><uri>info:srw/diagnostic/1/64</uri></diagnostic>';
    expect(
      read(
        of('jm'),
        of('as'),
        of('x '),
        diagnostic,
        of('am'),
        escape(`<?xml version="1.0"?>${of('tm')}`),
      ),
    ).toMatchObject([{ title: 'am' }, { title: 'tm' }]);
  });

  it('keeps apart the volumes of a set, and unnumbered editions of one title', () => {
    const set = '020    $a9789750718533$qtakım';
    const editions = [
      book(set, '020    $a9754180083'),
      book(set, '020    $a9758364030'),
      book('260    $c1949'),
      book('260    $c1972'),
    ];
    expect(mergeListings([...editions, ...editions])).toEqual(editions);
  });
});

describe('OPDS', () => {
  it('reads Atom books and leaves out navigation', () => {
    expect(
      listed(`<feed><entry><title>Yeniler</title><link rel="subsection" href="new"/></entry>
        <entry><title>Huzur</title><id>urn:uuid:1</id><published>2020-01-01</published><dc:issued>March 5, 1949</dc:issued>
        <author><name/><s:sort_name>Tanpınar, A. H. (Ahmet Hamdi)</s:sort_name></author><publisher><name>Remzi</name></publisher>
        <dc:language>tr-TR</dc:language><dc:extent>90000 words</dc:extent><category term="X1" label="Science Fiction"/>
        <link rel="http://opds-spec.org/image/thumbnail" href="s.png"/><link rel="http://opds-spec.org/image" href="l.png"/>
        <link rel="http://opds-spec.org/acquisition/borrow" href="b"/></entry></feed>`),
    ).toMatchObject([
      {
        title: 'Huzur',
        authors: ['A. H. Tanpınar'],
        isbns: [],
        publisher: 'Remzi',
        year: 1949,
        language: 'tr',
        pageCount: null,
        topics: ['scienceFiction'],
        coverUrl: 'https://raf.test/opds/l.png',
      },
    ]);
  });

  it('reads JSON names in each of their shapes', () => {
    const metadata = {
      title: { en: 'Snow', tr: 'Kar' },
      language: ['tr'],
      author: ['Orhan Pamuk', { name: { en: 'Ada Er' } }],
      translator: { name: 'Nur Ak' },
      altIdentifier: [{ value: '9754180083' }],
    };
    expect(
      listed(
        JSON.stringify({
          groups: [{ publications: [{ metadata, images: [{ href: 'file:///kapak.png' }] }] }],
        }),
      ),
    ).toMatchObject([
      {
        title: 'Kar',
        authors: ['Orhan Pamuk', 'Ada Er'],
        translators: ['Nur Ak'],
        isbns: ['9789754180084'],
        coverUrl: null,
      },
    ]);
  });

  it('gives only what a book accepts, whatever a feed holds', () => {
    const value = fc.oneof(fc.jsonValue(), fc.string({ unit: 'binary', size: 'large' }));
    const keys = [
      'title',
      'subtitle',
      'author',
      'publisher',
      'language',
      'published',
      'numberOfPages',
      'identifier',
      'subject',
    ];
    fc.assert(
      fc.property(fc.record(Object.fromEntries(keys.map((key) => [key, value]))), (metadata) => {
        for (const edition of listed(JSON.stringify({ publications: [{ metadata }] })).map(
          editionOf,
        )) {
          expect(editionSchema.parse(edition)).toEqual(edition);
        }
      }),
      { seed: 3, numRuns: 200 },
    );
  });
});

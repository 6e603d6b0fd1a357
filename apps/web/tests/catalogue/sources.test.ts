import { gzipSync } from 'node:zlib';
import { LIMITS } from '@rafta/types';
import { describe, expect, it } from 'vitest';
import { marcOf, opdsFeed, sruReply } from '../../../../dev/catalogue/formats';
import { readSettings } from '../../src/server/platform/settings';
import { opds, readerWithSources, site, sru } from './support';

const ENGLISH = {
  title: 'The Hobbit',
  authors: ['J. R. R. Tolkien'],
  language: 'en',
  isbn: '9780007487295',
};
const TURKISH = {
  ...ENGLISH,
  title: 'Hobbit',
  originalTitle: 'The Hobbit',
  language: 'tr',
  isbn: '9789754180084',
};

const library = (...editions) => site(() => sruReply(editions.map(marcOf)));
const feed = (...editions) => site(() => JSON.stringify(opdsFeed(editions)));
const EVENTUALLY = { timeout: 20_000 };

describe('merging', () => {
  it('gives one result an edition, filled from every source, the relevant Turkish one first', async () => {
    const unrelated = { title: 'Yemek Kitabı', language: 'tr' };
    const { search } = await readerWithSources([
      sru(
        'A',
        await library(
          unrelated,
          ENGLISH,
          { ...TURKISH, isbn: '975-418-008-3', pageCount: 336 },
          TURKISH,
        ),
      ),
      opds('B', await feed({ ...TURKISH, topics: ['Fantastik edebiyat'] })),
    ]);
    const { results, failedSources } = await search({ q: 'the hobbit' });
    expect(failedSources).toEqual([]);
    expect(results).toMatchObject([
      {
        title: 'Hobbit',
        isbn: TURKISH.isbn,
        pageCount: 336,
        topics: ['fantasy'],
        coverUrl: expect.stringMatching(/^\/api\/media\/covers\//),
      },
      { title: 'The Hobbit', authors: ['J. R. R. Tolkien'] },
      { title: 'Yemek Kitabı' },
    ]);
  });

  it('answers an ISBN with that edition only, and with nothing rather than another book', async () => {
    const { search } = await readerWithSources([
      sru('A', await library(TURKISH, ENGLISH, { title: 'Other', isbn: '9780765319197' })),
    ]);
    for (const query of [
      { isbn: ENGLISH.isbn },
      { isbn: `${ENGLISH.isbn}90000` },
      { q: '0-00-748729-0' },
    ]) {
      expect((await search(query)).results).toMatchObject([
        { title: 'The Hobbit', isbn: ENGLISH.isbn },
      ]);
    }
    expect(await search({ isbn: '0586010807' })).toEqual({ results: [], failedSources: [] });
    await expect(search({ isbn: '8690000000012' })).rejects.toMatchObject({
      code: 'invalid_request',
    });
    await expect(search({})).rejects.toMatchObject({ code: 'invalid_request' });
  });

  it('asks all sources at once', async () => {
    let release;
    const bothAsked = new Promise((resolve) => (release = resolve));
    const waits = await site(async () => {
      if (waits.requests.length === 2) release();
      await bothAsked;
      return sruReply([]);
    });
    const { search } = await readerWithSources([sru('A', waits), sru('B', waits)]);
    expect((await search({ q: 'hobbit' })).failedSources).toEqual([]);
  });
});

describe('failing sources', () => {
  const whole = sruReply([marcOf({ title: 'Hobbit' })]);
  const huge = whole + ' '.repeat(LIMITS.fetchedBytes);
  const FAULTS = {
    silent: () => undefined,
    stalling: (_, response) => response.write('<'),
    'hanging up': (_, response) => response.destroy(),
    down: (_, response) => response.writeHead(503).end(),
    looping: (_, response) => response.writeHead(302, { location: '/' }).end(),
    oversized: () => huge,
    'oversized once unpacked': (_, response) =>
      response.writeHead(200, { 'content-encoding': 'gzip' }).end(gzipSync(huge)),
    'cut short': () => whole.slice(0, -60),
    'deeply nested': () => '<a>'.repeat(100_000),
    empty: () => '',
    'a web page': () => '<html><body>Bakımdayız</body></html>',
    'a JSON error': () => '{"error":"quota"}',
    'a diagnostic':
      () => `<searchRetrieveResponse><numberOfRecords>0</numberOfRecords><diagnostics><diagnostic>
      <uri>info:srw/diagnostic/1/2</uri></diagnostic></diagnostics></searchRetrieveResponse>`,
  };

  it.each([sru, opds])(
    'names each that fails, and gives the results of the rest: %o',
    async (kind) => {
      const broken = await Promise.all(
        Object.entries(FAULTS).map(async ([name, respond]) =>
          kind(name, await site(respond), {
            timeoutSeconds: /silent|stalling/.test(name) ? 0.2 : 8,
          }),
        ),
      );
      const { search } = await readerWithSources([sru('Good', await library(ENGLISH)), ...broken]);
      expect(await search({ q: 'hobbit' })).toMatchObject({
        results: [{ title: 'The Hobbit' }],
        failedSources: Object.keys(FAULTS),
      });
    },
  );

  it('says retry when all fail, rests one that keeps failing, and serves what it once returned', async () => {
    let isUp = true;
    const source = await site((_, response) => (isUp ? whole : response.writeHead(500).end()));
    const { server, search, titles } = await readerWithSources([sru('A', source)]);
    await search({ q: 'hobbit' });

    isUp = false;
    for (let tries = 0; tries < 3; tries++) {
      await expect(search({ q: 'huzur' })).rejects.toMatchObject({ code: 'catalogue_unavailable' });
    }
    await expect.poll(() => titles('hobbit'), EVENTUALLY).toEqual(['Hobbit']);
    expect(source.requests).toHaveLength(4);

    isUp = true;
    await server.clock.advance(60_000);
    await expect
      .poll(() => search({ q: 'hobbit' }), EVENTUALLY)
      .toMatchObject({ failedSources: [] });
  });
});

it('finds an OPDS 1 search through its description, once, with the login', async () => {
  const pages = {
    '/opds': `<feed><link rel="search" type="application/opensearchdescription+xml" href="osd/d.xml"/></feed>`,
    '/osd/d.xml': `<OpenSearchDescription><Url type="text/html" template="/web?q={searchTerms}"/>
      <Url type="application/atom+xml" template="find?q={searchTerms}&amp;by={atom:author}&amp;n={count?}"/></OpenSearchDescription>`,
    '/osd/find': `<feed><entry><title>Aşk &amp; Gurur</title><dc:identifier>urn:ISBN:9754180083</dc:identifier></entry></feed>`,
  };
  const calibre = await site(({ pathname }, response, { headers }) =>
    headers.authorization === `Basic ${btoa('okur:gizli')}`
      ? pages[pathname]
      : response.writeHead(401).end(),
  );
  const { titles } = await readerWithSources([
    opds('Ev', { url: `${calibre.url}/opds` }, { username: 'okur', password: 'gizli' }),
  ]);
  expect(await titles('aşk & gurur')).toEqual(['Aşk & Gurur']);
  await titles('gurur');
  expect(calibre.requests.map(({ url }) => url)).toEqual([
    '/opds',
    '/osd/d.xml',
    '/osd/find?q=a%C5%9Fk%20%26%20gurur&by=&n=',
    '/osd/find?q=gurur&by=&n=',
  ]);
});

it('ships no source, and names what is wrong with a setting', () => {
  expect(readSettings({}).RAFTA_CATALOGUE_SOURCES).toEqual([]);
  expect(() => readSettings({ RAFTA_CATALOGUE_SOURCES: 'koha' })).toThrow('expected JSON');
  expect(() =>
    readSettings({ RAFTA_CATALOGUE_SOURCES: JSON.stringify([sru('A', { url: 'ftp://a.test' })]) }),
  ).toThrow('RAFTA_CATALOGUE_SOURCES.0.url');
});

import { deleteMe } from '@rafta/types/endpoints/account';
import { coverIdOf, keepCover } from '@rafta/types/endpoints/media';
import { getStorage } from '@rafta/types/endpoints/storage';
import { readShopPage } from '@rafta/types/endpoints/wishes';
import { expect, it } from 'vitest';
import { noisyPicture } from '../../../../dev/catalogue/pictures';
import { LOOPBACK } from '../../../../dev/paths';
import { publicWeb } from '../../src/server/platform/outbound/publicWeb';
import { newEmail } from '../support/useServer';
import { opds, readerWithSources, site } from './support';

// These are only ever judged as text. Every connection in this file is to its own listeners.
const NOT_PUBLIC = `0.0.0.0 10.1.2.3 100.64.0.1 127.0.0.1 127.9.9.9 169.254.1.1 172.16.0.1 192.168.1.1 192.0.2.1
  198.18.0.1 224.0.0.1 255.255.255.255 :: ::1 ::ffff:10.0.0.1 ::7f00:1 fe80::1 fec0::1 fd00::1 ff02::1
  64:ff9b::a00:1 2002:a00:1:: 2001::1 2001:db8::1 nonsense`;

it('tells public addresses from all others', () => {
  expect(NOT_PUBLIC.split(/\s+/).filter((address) => publicWeb.allows(address, 443))).toEqual([]);
  expect(
    ['11.0.0.1', '172.32.0.1', '2a00::1'].filter((address) => !publicWeb.allows(address, 443)),
  ).toEqual([]);
});

const PAGE = '<h1>Huzur</h1><p class="price">1.249,90 TL</p>';
const REFUSED = { code: 'link_refused' };

/** One listener plays the public shop and another the private service. Every name leads to them. */
async function neighbourhood(sources = (_inner) => []) {
  const inner = await site(() => PAGE);
  const shop = await site(({ searchParams }, response) => {
    const [location, status] = [searchParams.get('to'), searchParams.get('status')];
    return response
      .writeHead(location ? 302 : Number(status ?? 200), location ? { location } : {})
      .end(PAGE);
  });
  const resolved = [];
  const addressRule = {
    async resolve(name) {
      resolved.push(name);
      return [LOOPBACK];
    },
    allows: (_address, port) => port === shop.port,
  };
  const rafta = await readerWithSources(await Promise.all(sources(inner)), {
    services: { addressRule },
  });
  const read = (url, html?) => rafta.reader.call(readShopPage, { body: { url, html } });
  return {
    ...rafta,
    inner,
    shop,
    read,
    resolved,
    shopUrl: `http://www.kitapci.test:${shop.port}/`,
  };
}

it('follows a short link, asks for each name once, and takes the store from the last', async () => {
  const { read, shop, shopUrl, resolved } = await neighbourhood();
  expect(await read(`http://kisa.test:${shop.port}/?to=${shopUrl}`)).toEqual({
    title: 'Huzur',
    store: 'kitapci.test',
    price: 1249.9,
    currency: 'TRY',
    isbn: null,
    authors: [],
  });
  expect(resolved).toEqual(['kisa.test', 'www.kitapci.test']);
});

it('refuses a private address by name, by number and after redirects', async () => {
  const { read, inner, shopUrl } = await neighbourhood();
  for (const url of [
    inner.url,
    `http://ic.test:${inner.port}`,
    `https://ic.test:${inner.port}`,
    `http://0x7f000001:${inner.port}`,
  ]) {
    await expect(read(url)).rejects.toMatchObject(REFUSED);
    await expect(read(`${shopUrl}?to=${encodeURIComponent(`/?to=${url}`)}`)).rejects.toMatchObject(
      REFUSED,
    );
  }
  for (const url of [
    `data:text/html,${PAGE}`,
    shopUrl.replace('http', 'ftp'),
    shopUrl.replace('//', '//a:b@'),
    'huzur',
  ]) {
    await expect(read(url)).rejects.toMatchObject(REFUSED);
  }
  await expect(read(`${shopUrl}?to=data:text/html,x`)).rejects.toMatchObject({
    code: 'site_unavailable',
  });
  expect(inner.requests).toEqual([]);
});

it('refuses loopback where no rule is given', async () => {
  const inner = await site(() => PAGE);
  const { reader } = await readerWithSources([], { services: { addressRule: undefined } });
  await expect(reader.call(readShopPage, { body: { url: inner.url } })).rejects.toMatchObject(
    REFUSED,
  );
  expect(inner.requests).toEqual([]);
});

it('trusts a named source, but not the addresses that it names', async () => {
  const feedNaming = ({ url }) =>
    JSON.stringify({ publications: [{ metadata: { title: 'Huzur' }, images: [{ href: url }] }] });
  const { inner, reader, search } = await neighbourhood((hidden) => [
    site(() => feedNaming(hidden)).then((source) => opds('Covers', source)),
    site((_, response) => response.writeHead(302, { location: hidden.url }).end()).then((source) =>
      opds('Moved', source),
    ),
  ]);
  const { results, failedSources } = await search({ q: 'huzur' });
  expect(failedSources).toEqual(['Moved']);
  await expect(
    reader.call(keepCover, { params: { id: coverIdOf(results[0].coverUrl) } }),
  ).rejects.toMatchObject(REFUSED);
  expect(inner.requests).toEqual([]);
});

it('keeps a shop’s cover as the reader’s own picture', async () => {
  const picture = await noisyPicture();
  const shop = await site(() => picture);
  const addressRule = { resolve: async () => [LOOPBACK], allows: (_, port) => port === shop.port };
  const { server, reader } = await readerWithSources([], { services: { addressRule } });
  const html = `<meta property="og:image" content="${shop.url}/1.jpg">${PAGE}`;
  const coverFor = async ({ call }) =>
    (await call(readShopPage, { body: { url: shop.url, html } })).coverUrl;

  const coverUrl = await coverFor(reader);
  const { byteLength } = await (await fetch(server.url + coverUrl)).arrayBuffer();
  expect(shop.requests).toHaveLength(1);
  expect((await reader.call(getStorage)).pictures.bytes).toBe(byteLength);
  expect(await coverFor(await server.signIn(newEmail()))).not.toBe(coverUrl);
  await reader.call(deleteMe);
  expect((await fetch(server.url + coverUrl)).status).toBe(404);
});

it('takes no shop’s cover from a private address or a named source', async () => {
  const source = await site(() => PAGE);
  const { read, inner, shopUrl } = await neighbourhood(() => [opds('Covers', source)]);
  const coverAt = async ({ url }) =>
    (await read(shopUrl, `<meta property="og:image" content="${url}/1.jpg">${PAGE}`)).coverUrl;
  expect(await coverAt(inner)).toBeUndefined();
  expect(await coverAt(source)).toBeUndefined();
  expect([...inner.requests, ...source.requests]).toEqual([]);
});

it('takes nothing from an error page, and reads the shared markup in its place', async () => {
  const { read, shop, shopUrl } = await neighbourhood();
  expect(await read(`${shopUrl}?status=403`, PAGE)).toMatchObject({ price: 1249.9 });
  expect(shop.requests).toEqual([]);
  expect(await read(`${shopUrl}?status=403`, '<title>Kar</title>')).toMatchObject({
    title: 'Kar',
    price: null,
  });
  await expect(read(`${shopUrl}?status=403`)).rejects.toMatchObject({ code: 'page_unreadable' });
  await expect(read(`${shopUrl}?status=502`)).rejects.toMatchObject({ code: 'site_unavailable' });
});

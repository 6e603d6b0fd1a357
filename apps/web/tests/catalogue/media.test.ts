import { randomUUID } from 'node:crypto';
import { LIMITS } from '@rafta/types';
import {
  coverIdOf,
  getCover,
  getShelfPhoto,
  keepCover,
  uploadCover,
  uploadShelfPhoto,
} from '@rafta/types/endpoints/media';
import sharp from 'sharp';
import { expect, it } from 'vitest';
import { opdsFeed } from '../../../../dev/catalogue/formats';
import { pushEdits } from '../../../../dev/harness/pushEdits';
import { shelfPhotos } from '../../src/server/platform/db/tables/media';
import { deleteUnusedCovers } from '../../src/server/modules/media/coverCleanup';
import { deleteExpiredShelfPhotos } from '../../src/server/modules/media/shelfPhotos';
import { DAY, MINUTE } from '../../src/server/platform/services/clock';
import { newEmail } from '../support/useServer';
import { opds, readerWithSources, site } from './support';

const red = (width, height) =>
  sharp({ create: { width, height, channels: 3, background: { r: 200, g: 40, b: 40 } } });
const small = await red(40, 60).png().toBuffer();
const at = ({ coverUrl }) => ({ params: { id: coverIdOf(coverUrl) } });

it('turns a cover upright, shrinks it, strips its metadata and finds its colour', async () => {
  const { server, reader } = await readerWithSources();
  const body = await red(3000, 2000)
    .withMetadata({ orientation: 6 })
    .withExifMerge({ IFD0: { Artist: 'Okurun adı' } })
    .jpeg()
    .toBuffer();
  const cover = await reader.call(uploadCover, { body });
  expect([...Buffer.from(cover.coverColor.slice(1), 'hex')]).toEqual([200, 40, 40]);
  const stored = await sharp(await server.call(getCover, at(cover))).metadata();
  expect([stored.format, stored.width, stored.height, stored.exif]).toEqual([
    'jpeg',
    800,
    1200,
    undefined,
  ]);
});

it('refuses what is no picture, or too large a one', async () => {
  const { reader } = await readerWithSources();
  const jpeg = await red(600, 600).jpeg().toBuffer();
  const vast = Buffer.from(jpeg);
  vast.writeUInt32BE(0x20002000, vast.indexOf(Buffer.from([0xff, 0xc0])) + 5);
  for (const [body, code] of [
    [Buffer.alloc(0), 'invalid_image'],
    [
      Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>'),
      'invalid_image',
    ],
    [jpeg.subarray(0, jpeg.length / 2), 'invalid_image'],
    [vast, 'image_too_large'],
    [Buffer.alloc(LIMITS.imageBytes + 1), 'too_large'],
  ] as const) {
    await expect(reader.call(uploadCover, { body })).rejects.toMatchObject({ code });
  }
});

it('shows a shelf photo to its owner alone, for minutes', async () => {
  const { server, reader } = await readerWithSources();
  const params = await reader.call(uploadShelfPhoto, { body: small });
  expect((await sharp(await reader.call(getShelfPhoto, { params })).metadata()).width).toBe(40);
  await expect(server.call(getShelfPhoto, { params })).rejects.toMatchObject({ status: 401 });
  await expect(server.call(getCover, { params })).rejects.toMatchObject({ status: 404 });
  await expect(
    (await server.signIn(newEmail())).call(getShelfPhoto, { params }),
  ).rejects.toMatchObject({ status: 404 });
  await server.clock.advance(11 * MINUTE);
  await expect(reader.call(getShelfPhoto, { params })).rejects.toMatchObject({ status: 404 });
  await deleteExpiredShelfPhotos.run(server.context);
  expect(await server.context.db.select().from(shelfPhotos)).toEqual([]);
});

it('fetches a source’s cover once, waits when told to, and keeps only what books use', async () => {
  let isLimited = false;
  const editions = ['9780007487295', '9789754180084', '9780765319197'].map((isbn) => ({
    title: 'Hobbit',
    isbn,
  }));
  const source = await site(({ pathname }, response) => {
    if (!pathname.includes('covers')) return JSON.stringify(opdsFeed(editions));
    return isLimited ? response.writeHead(429, { 'retry-after': '600' }).end() : small;
  });
  const { server, reader, search } = await readerWithSources([opds('A', source)]);
  const [first, second, third] = (await search({ q: 'hobbit' })).results;
  await reader.call(keepCover, at(first));

  isLimited = true;
  source.requests.length = 0;
  await server.call(getCover, at(first));
  for (const edition of [second, third]) {
    await expect(reader.call(keepCover, at(edition))).rejects.toMatchObject({
      code: 'site_unavailable',
      resetsAt: expect.any(String),
    });
  }
  expect(source.requests).toHaveLength(1);
  isLimited = false;
  await server.clock.advance(11 * MINUTE);
  await server.call(getCover, at(second));

  const [used, unused] = await Promise.all(
    [small, await red(41, 60).png().toBuffer()].map((body) => reader.call(uploadCover, { body })),
  );
  await pushEdits(reader, [
    { entity: 'book', entityId: randomUUID(), set: { title: 'Huzur', ...used } },
  ]);
  isLimited = true;
  await server.clock.advance(31 * DAY);
  await deleteUnusedCovers.run(server.context);
  const statuses = await Promise.all(
    [first, second, used, unused].map(
      async ({ coverUrl }) => (await fetch(server.url + coverUrl)).status,
    ),
  );
  expect(statuses).toEqual([200, 503, 200, 404]);
});

import * as api from '@rafta/types/endpoints/media';
import { handle } from '../../platform/http/handle';
import { limitRate, type RateLimit } from '../../platform/http/rateLimit';
import { DAY, HOUR } from '../../platform/services/clock';
import { pinCover, readCover, storeOwnCover } from './covers';
import { readShelfPhoto, storeShelfPhoto } from './shelfPhotos';

const NEW_COVERS: RateLimit = { name: 'covers', max: 5000, windowMs: DAY };
const SHELF_PHOTOS: RateLimit = { name: 'shelf-photos', max: 60, windowMs: HOUR };

const jpegReply = (jpeg: Buffer, caching: string): Response =>
  new Response(new Uint8Array(jpeg), {
    headers: { 'content-type': 'image/jpeg', 'cache-control': caching },
  });

export const uploadCover = handle(api.uploadCover, async ({ context, reader, body }) => {
  await limitRate(context, NEW_COVERS, reader.id);
  const { id, color } = await storeOwnCover(context, reader.id, body);
  return { coverUrl: api.coverUrlOf(id), coverColor: color };
});

export const getCover = handle(api.getCover, async ({ context, params }) =>
  jpegReply((await readCover(context, params.id)).jpeg, 'private, max-age=31536000, immutable'),
);

export const keepCover = handle(api.keepCover, async ({ context, reader, params: { id } }) => {
  await limitRate(context, NEW_COVERS, reader.id, 'from a source');
  return { coverUrl: api.coverUrlOf(id), coverColor: (await pinCover(context, id)).color };
});

export const uploadShelfPhoto = handle(api.uploadShelfPhoto, async ({ context, reader, body }) => {
  await limitRate(context, SHELF_PHOTOS, reader.id);
  const photo = await storeShelfPhoto(context, reader.id, body);
  return { ...photo, url: `${api.uploadShelfPhoto.path}/${photo.id}` };
});

export const getShelfPhoto = handle(api.getShelfPhoto, async ({ context, reader, params }) =>
  jpegReply(await readShelfPhoto(context, reader.id, params.id), 'no-store'),
);

import * as z from 'zod';
import { endpoint, imageBytes } from '../endpoint';
import { instant } from '../fields';
import { LIMITS } from '../limits';

export const pictureId = z.string().regex(/^[\w-]{22}$/);
const params = z.object({ id: pictureId });

/** The fields to set on a book. The address is a path on this server. */
const cover = z.object({ coverUrl: z.string(), coverColor: z.string() });

const COVERS = '/api/media/covers';

export const coverUrlOf = (id: string): string => `${COVERS}/${id}`;

/** Undefined for any address that this server did not give out. */
export function coverIdOf(url: string | null): string | undefined {
  if (!url?.startsWith(coverUrlOf(''))) return undefined;
  return pictureId.safeParse(url.slice(coverUrlOf('').length)).data;
}

export const uploadCover = endpoint({
  method: 'POST',
  path: COVERS,
  summary: 'Store a picture as a cover, resized and without its metadata',
  access: 'reader',
  body: imageBytes,
  maxBytes: LIMITS.imageBytes,
  reply: cover,
});

export const getCover = endpoint({
  method: 'GET',
  path: `${COVERS}/{id}`,
  summary: 'A cover as JPEG; only those given its address can find it',
  access: 'public',
  params,
  reply: imageBytes,
});

export const keepCover = endpoint({
  method: 'PUT',
  path: `${COVERS}/{id}`,
  summary: 'Keep a search result’s cover for good, and learn its colour',
  access: 'reader',
  repeatable: true,
  params,
  reply: cover,
});

export const uploadShelfPhoto = endpoint({
  method: 'POST',
  path: '/api/media/shelf-photos',
  summary: 'Store a private photo for a few minutes, without its metadata',
  access: 'reader',
  body: imageBytes,
  maxBytes: LIMITS.imageBytes,
  reply: z.object({ id: pictureId, url: z.string(), expiresAt: instant }),
});

export const getShelfPhoto = endpoint({
  method: 'GET',
  path: '/api/media/shelf-photos/{id}',
  summary: 'A shelf photo as JPEG, for its owner alone',
  access: 'reader',
  params,
  reply: imageBytes,
});

import { and, eq, gt, type SQL } from 'drizzle-orm';
import type { ServerContext } from '../../platform/context';
import { shelfPhotos } from '../../platform/db/tables/media';
import { HttpError } from '../../platform/http/HttpError';
import { expiryJob } from '../../platform/jobs/scheduler';
import { instantFrom, MINUTE } from '../../platform/services/clock';
import { newPictureId, normalizePicture } from './pictures';

const MAX_SIZE = { width: 2048, height: 2048 };
const PHOTO_TTL_MS = 10 * MINUTE;

const ownPhoto = (readerId: string, id: string): SQL | undefined =>
  and(eq(shelfPhotos.readerId, readerId), eq(shelfPhotos.id, id));

export async function storeShelfPhoto(
  { db, clock }: ServerContext,
  readerId: string,
  bytes: Uint8Array,
): Promise<{ id: string; expiresAt: string }> {
  const jpeg = await normalizePicture(bytes, MAX_SIZE);
  const photo = { id: newPictureId(), expiresAt: instantFrom(clock, PHOTO_TTL_MS) };
  await db.insert(shelfPhotos).values({ ...photo, readerId, jpeg });
  return photo;
}

/** The JPEG. Another reader's photo, like an expired one, is not found. */
export async function readShelfPhoto(
  { db, clock }: ServerContext,
  readerId: string,
  id: string,
): Promise<Buffer> {
  const [photo] = await db
    .select({ jpeg: shelfPhotos.jpeg })
    .from(shelfPhotos)
    .where(and(ownPhoto(readerId, id), gt(shelfPhotos.expiresAt, instantFrom(clock))));
  if (!photo) throw new HttpError('not_found', 'There is no such photo, or it has expired.');
  return photo.jpeg;
}

export async function deleteShelfPhoto(
  { db }: ServerContext,
  readerId: string,
  id: string,
): Promise<void> {
  await db.delete(shelfPhotos).where(ownPhoto(readerId, id));
}

export const deleteExpiredShelfPhotos = expiryJob(
  'forget-shelf-photos',
  MINUTE,
  shelfPhotos.expiresAt,
);

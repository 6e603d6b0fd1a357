import { MEGABYTE } from '@rafta/types';
import { coverUrlOf } from '@rafta/types/endpoints/media';
import { and, eq, inArray, isNull } from 'drizzle-orm';
import { LRUCache } from 'lru-cache';
import type { ServerContext } from '../../platform/context';
import { covers, pictures } from '../../platform/db/tables/media';
import { digest } from '../../platform/digest';
import { HttpError } from '../../platform/http/HttpError';
import { download } from '../../platform/outbound/download';
import type { Source } from '../../platform/settings/catalogue';
import { instantFrom } from '../../platform/services/clock';
import { lockReader } from '../account/readers';
import { REVIEW_AFTER_MS, reviewOwnCovers } from './coverCleanup';
import { normalizePicture, measurePicture, newPictureId, PICTURE_ID_LENGTH } from './pictures';
import { pictureUsage } from './pictureUsage';
import { pictureIdOf, storePicture } from './storedPictures';

const MAX_SIZE = { width: 800, height: 1200 };
/** Catalogues answer with a single pixel where they have no cover. */
const MIN_SIDE = 16;
const DATA_URL = /^data:[^,]*;base64,/;

interface Cover {
  jpeg: Buffer;
  color: string;
}

async function coverFrom(bytes: Uint8Array, minSide = 1): Promise<Cover> {
  const jpeg = await normalizePicture(bytes, MAX_SIZE);
  const { color, side } = await measurePicture(jpeg);
  if (side < minSide) throw new HttpError('not_found', 'The source has no such cover.');
  return { jpeg, color };
}

/** Gives the cover's id, or nothing if the reader has no room for it. */
function addOwnCover(
  { db, clock, settings }: ServerContext,
  readerId: string,
  { jpeg, color }: Cover,
): Promise<string | undefined> {
  const fresh = { reviewAt: instantFrom(clock, REVIEW_AFTER_MS), released: false };
  return db.transaction(async (tx) => {
    await lockReader(tx, readerId);
    const [known] = await tx
      .update(covers)
      .set(fresh)
      .where(and(eq(covers.readerId, readerId), eq(covers.pictureId, pictureIdOf(jpeg))))
      .returning({ id: covers.id });
    if (known) return known.id;
    const { storedBytes } = await pictureUsage(tx, readerId);
    if (storedBytes + jpeg.length > settings.RAFTA_READER_PICTURES_MB * MEGABYTE) return undefined;
    const cover = { id: newPictureId(), readerId, color, ...(await storePicture(tx, jpeg)) };
    await tx.insert(covers).values({ ...cover, ...fresh });
    return cover.id;
  });
}

/** A reader gets one address for one picture. Another reader gets another, whatever is stored. */
export async function storeOwnCover(
  context: ServerContext,
  readerId: string,
  bytes: Uint8Array,
  minSide?: number,
): Promise<{ id: string; color: string }> {
  const cover = await coverFrom(bytes, minSide);
  let id = await addOwnCover(context, readerId, cover);
  if (!id) {
    await reviewOwnCovers(context, readerId, eq(covers.released, true));
    id = await addOwnCover(context, readerId, cover);
  }
  if (!id) throw new HttpError('pictures_full', 'This account has no room for more pictures.');
  return { id, color: cover.color };
}

/** Gives each source's picture an address on this server, so that phones never visit the source. */
export async function adoptCovers(
  { db }: ServerContext,
  sourceUrls: string[],
): Promise<Map<string, string>> {
  const rows = sourceUrls.map((sourceUrl) => ({
    id: digest(sourceUrl).slice(0, PICTURE_ID_LENGTH),
    sourceUrl,
  }));
  const ids = [...new Set(rows.map(({ id }) => id))];
  if (ids.length > 0) {
    const known = await db.select({ id: covers.id }).from(covers).where(inArray(covers.id, ids));
    if (known.length < ids.length) await db.insert(covers).values(rows).onConflictDoNothing();
  }
  return new Map(rows.map(({ id, sourceUrl }) => [sourceUrl, coverUrlOf(id)]));
}

/** The operator's catalogue source that this address belongs to. */
export const sourceAt = ({ settings }: ServerContext, url: string): Source | undefined =>
  settings.RAFTA_CATALOGUE_SOURCES.find(
    (source) => new URL(source.url).origin === new URL(url).origin,
  );

/** Each origin's latest 429, which is repeated until its Retry-After has passed. */
const backoffs = new LRUCache<string, HttpError>({ max: 1000 });

async function fetchFromSource(context: ServerContext, url: string): Promise<Buffer> {
  if (DATA_URL.test(url)) return Buffer.from(url.replace(DATA_URL, ''), 'base64');
  const { origin } = new URL(url);
  const backoff = backoffs.get(origin);
  if (backoff?.resetsAt && backoff.resetsAt > instantFrom(context.clock)) throw backoff;
  const trusted = sourceAt(context, url);
  try {
    return (await download(context, url, { accept: 'image/jpeg, image/*', trusted })).bytes;
  } catch (error) {
    if (error instanceof HttpError && error.resetsAt) backoffs.set(origin, error);
    throw error;
  }
}

/** A picture from an address that the reader chose is their own, so it counts toward their limit. */
export async function fetchOwnCover(
  context: ServerContext,
  readerId: string,
  url: string,
): Promise<string> {
  return (await storeOwnCover(context, readerId, await fetchFromSource(context, url), MIN_SIDE)).id;
}

export async function readCover(context: ServerContext, id: string): Promise<Cover> {
  const { db, clock } = context;
  const [row] = await db
    .select({ jpeg: pictures.jpeg, color: covers.color, sourceUrl: covers.sourceUrl })
    .from(covers)
    .leftJoin(pictures, eq(pictures.id, covers.pictureId))
    .where(eq(covers.id, id));
  if (row?.jpeg && row.color) return { jpeg: row.jpeg, color: row.color };
  if (!row?.sourceUrl) throw new HttpError('not_found', 'There is no such cover.');

  const cover = await coverFrom(await fetchFromSource(context, row.sourceUrl), MIN_SIDE);
  await db.transaction(async (tx) => {
    const claimed = await tx
      .update(covers)
      .set({ color: cover.color, reviewAt: instantFrom(clock, REVIEW_AFTER_MS) })
      // Another request may have fetched and kept it meanwhile.
      .where(and(eq(covers.id, id), isNull(covers.color)))
      .returning({ id: covers.id });
    if (claimed.length === 0) return;
    const picture = await storePicture(tx, cover.jpeg);
    await tx.update(covers).set(picture).where(eq(covers.id, id));
  });
  return cover;
}

/** A book has taken this cover, so it must outlive its source. */
export async function pinCover(context: ServerContext, id: string): Promise<Cover> {
  const cover = await readCover(context, id);
  await context.db
    .update(covers)
    .set({ reviewAt: null })
    .where(and(eq(covers.id, id), isNull(covers.readerId)));
  return cover;
}

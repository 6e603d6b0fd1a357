import { coverUrlOf } from '@rafta/types/endpoints/media';
import { and, eq, inArray, isNull } from 'drizzle-orm';
import { LRUCache } from 'lru-cache';
import type { ServerContext } from '../../platform/context';
import { covers } from '../../platform/db/tables/media';
import { digest } from '../../platform/digest';
import { HttpError } from '../../platform/http/HttpError';
import { download } from '../../platform/outbound/download';
import { DAY, instantFrom } from '../../platform/services/clock';
import { normalizePicture, measurePicture, newPictureId, PICTURE_ID_LENGTH } from './pictures';

export const REVIEW_AFTER_MS = 30 * DAY;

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

export async function storeOwnCover(
  { db, clock }: ServerContext,
  readerId: string,
  bytes: Uint8Array,
): Promise<{ id: string; color: string }> {
  const cover = { id: newPictureId(), ...(await coverFrom(bytes)) };
  await db
    .insert(covers)
    .values({ ...cover, readerId, reviewAt: instantFrom(clock, REVIEW_AFTER_MS) });
  return cover;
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

/** Each origin's latest 429, which is repeated until its Retry-After has passed. */
const backoffs = new LRUCache<string, HttpError>({ max: 1000 });

async function fetchFromSource(context: ServerContext, url: string): Promise<Buffer> {
  if (DATA_URL.test(url)) return Buffer.from(url.replace(DATA_URL, ''), 'base64');
  const { origin } = new URL(url);
  const backoff = backoffs.get(origin);
  if (backoff?.resetsAt && backoff.resetsAt > instantFrom(context.clock)) throw backoff;
  const trusted = context.settings.RAFTA_CATALOGUE_SOURCES.find(
    (source) => new URL(source.url).origin === origin,
  );
  try {
    return (await download(context, url, { accept: 'image/jpeg, image/*', trusted })).bytes;
  } catch (error) {
    if (error instanceof HttpError && error.resetsAt) backoffs.set(origin, error);
    throw error;
  }
}

export async function readCover(context: ServerContext, id: string): Promise<Cover> {
  const { db, clock } = context;
  const [row] = await db.select().from(covers).where(eq(covers.id, id));
  if (row?.jpeg && row.color) return { jpeg: row.jpeg, color: row.color };
  if (!row?.sourceUrl) throw new HttpError('not_found', 'There is no such cover.');

  const cover = await coverFrom(await fetchFromSource(context, row.sourceUrl), MIN_SIDE);
  await db
    .update(covers)
    .set({ ...cover, reviewAt: instantFrom(clock, REVIEW_AFTER_MS) })
    // Another request may have fetched and kept it meanwhile.
    .where(and(eq(covers.id, id), isNull(covers.color)));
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

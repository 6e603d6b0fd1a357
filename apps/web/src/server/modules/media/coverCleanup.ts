import { PICTURE_FIELDS, type SyncedRecord } from '@rafta/types';
import { coverUrlOf } from '@rafta/types/endpoints/media';
import { and, eq, inArray, lte, type SQL } from 'drizzle-orm';
import { chunk, partition, uniq } from 'es-toolkit';
import type { Job, ServerContext } from '../../platform/context';
import type { Queries } from '../../platform/db/database';
import { covers } from '../../platform/db/tables/media';
import { records } from '../../platform/db/tables/sync';
import { yieldToRequests } from '../../platform/jobs/yieldToRequests';
import { DAY, HOUR, instantFrom } from '../../platform/services/clock';
import { lockReader } from '../account/readers';
import { booksAfter } from '../sync/booksAfter';
import { deleteCovers, releasePictures } from './storedPictures';

export const REVIEW_AFTER_MS = 30 * DAY;
export const COVERS_PER_TRANSACTION = 16;
const COVERS_PER_RUN = 2000;

async function coversInUse(db: Queries, readerId: string): Promise<Set<unknown>> {
  const used = new Set<unknown>();
  for await (const books of booksAfter(db, readerId, 0)) {
    for (const { fields } of books) for (const name of PICTURE_FIELDS) used.add(fields[name]);
  }
  const others = await db
    .select({ body: records.body })
    .from(records)
    .where(and(eq(records.readerId, readerId), inArray(records.entity, ['bookPhoto', 'wishItem'])));
  for (const { body } of others) used.add((JSON.parse(body) as SyncedRecord).fields.coverUrl);
  return used;
}

/** Deletes those of a reader's chosen covers that no record of theirs shows. */
export async function reviewOwnCovers(
  { db, clock }: ServerContext,
  readerId: string,
  chosen: SQL,
): Promise<void> {
  const due = await db
    .select({ id: covers.id })
    .from(covers)
    .where(and(eq(covers.readerId, readerId), chosen));
  if (due.length === 0) return;
  const inUse = await coversInUse(db, readerId);
  for (const some of chunk(due, COVERS_PER_TRANSACTION)) {
    const ids = some.map(({ id }) => id);
    const [used, unused] = partition(ids, (id) => inUse.has(coverUrlOf(id)));
    await db.transaction(async (tx) => {
      await lockReader(tx, readerId);
      // One that has been uploaded again meanwhile is no longer chosen.
      await deleteCovers(tx, and(inArray(covers.id, unused), chosen));
      await tx
        .update(covers)
        .set({ reviewAt: instantFrom(clock, REVIEW_AFTER_MS), released: false })
        .where(inArray(covers.id, used));
    });
    await yieldToRequests();
  }
}

/** Removes readers' pictures that no book of theirs has, and sources' pictures that no book took. */
export const deleteUnusedCovers: Job = {
  name: 'forget-unused-covers',
  everyMs: HOUR,
  async run(context) {
    const { db, clock } = context;
    const isDue = lte(covers.reviewAt, instantFrom(clock));
    const due = await db
      .select({ id: covers.id, readerId: covers.readerId, pictureId: covers.pictureId })
      .from(covers)
      .where(isDue)
      .limit(COVERS_PER_RUN);
    for (const readerId of uniq(due.flatMap((cover) => cover.readerId ?? []))) {
      await reviewOwnCovers(context, readerId, isDue);
    }
    const fromSources = due.filter(({ readerId }) => !readerId);
    for (const some of chunk(fromSources, COVERS_PER_TRANSACTION)) {
      const ids = some.map(({ id }) => id);
      await db.transaction(async (tx) => {
        await tx
          .update(covers)
          .set({ pictureId: null, size: null, color: null, reviewAt: null })
          .where(and(inArray(covers.id, ids), isDue));
        await releasePictures(tx, some);
      });
      await yieldToRequests();
    }
  },
};

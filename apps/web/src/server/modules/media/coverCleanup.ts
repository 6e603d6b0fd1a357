import type { SyncedRecord } from '@rafta/types';
import { coverUrlOf } from '@rafta/types/endpoints/media';
import { and, eq, inArray, lte } from 'drizzle-orm';
import { groupBy, partition } from 'es-toolkit';
import type { Job } from '../../platform/context';
import type { Queries } from '../../platform/db/database';
import { covers } from '../../platform/db/tables/media';
import { records } from '../../platform/db/tables/sync';
import { HOUR, instantFrom } from '../../platform/services/clock';
import { booksAfter } from '../sync/booksAfter';
import { REVIEW_AFTER_MS } from './covers';

const COVERS_PER_RUN = 2000;

async function coversInUse(db: Queries, readerId: string): Promise<Set<unknown>> {
  const used = new Set<unknown>();
  for await (const books of booksAfter(db, readerId, 0)) {
    for (const { fields } of books) used.add(fields.coverUrl);
  }
  const photos = await db
    .select({ body: records.body })
    .from(records)
    .where(and(eq(records.readerId, readerId), eq(records.entity, 'bookPhoto')));
  for (const { body } of photos) used.add((JSON.parse(body) as SyncedRecord).fields.coverUrl);
  return used;
}

/** Removes readers' pictures that no book of theirs has, and sources' pictures that no book took. */
export const deleteUnusedCovers: Job = {
  name: 'forget-unused-covers',
  everyMs: HOUR,
  async run({ db, clock }) {
    const due = await db
      .select({ id: covers.id, readerId: covers.readerId })
      .from(covers)
      .where(lte(covers.reviewAt, instantFrom(clock)))
      .limit(COVERS_PER_RUN);
    for (const [readerId, rows] of Object.entries(groupBy(due, (row) => row.readerId ?? ''))) {
      const ids = rows.map(({ id }) => id);
      if (!readerId) {
        await db
          .update(covers)
          .set({ jpeg: null, color: null, reviewAt: null })
          .where(inArray(covers.id, ids));
        continue;
      }
      const inUse = await coversInUse(db, readerId);
      const [used, unused] = partition(ids, (id) => inUse.has(coverUrlOf(id)));
      await db.delete(covers).where(inArray(covers.id, unused));
      await db
        .update(covers)
        .set({ reviewAt: instantFrom(clock, REVIEW_AFTER_MS) })
        .where(inArray(covers.id, used));
    }
  },
};

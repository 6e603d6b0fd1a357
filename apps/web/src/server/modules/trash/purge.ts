import { SYNC_MODEL } from '@rafta/logic/sync';
import { isTrashEntity, purge, type RecordRef } from '@rafta/logic/trash';
import { isTrashed } from '@rafta/sync';
import { ENTITIES, LIMITS } from '@rafta/types';
import { and, eq, inArray, lte } from 'drizzle-orm';
import { chunk } from 'es-toolkit';
import type { Job, RecordWrite, ServerContext, TransactionContext } from '../../platform/context';
import { MAX_ROWS_PER_STATEMENT, type Queries } from '../../platform/db/database';
import { readers, type Reader } from '../../platform/db/tables/account';
import { trashedRecords } from '../../platform/db/tables/trash';
import { bulkTransaction } from '../../platform/jobs/bulkTransaction';
import { Pace } from '../../platform/jobs/Pace';
import { DAY, HOUR, instantFrom } from '../../platform/services/clock';
import { lockLibrary } from '../sync/storeWrite';
import { resumeDetaching } from '../sync/detaching';
import { editAsServer } from '../sync/editAsServer';
import { CHANGES_PER_SLICE, sliceLength } from '../sync/slices';
import { loadWithContents, trashedIn } from './trashedIn';

const KEPT_MS = LIMITS.trashDays * DAY;

async function unschedule(tx: Queries, readerId: string, refs: RecordRef[]): Promise<void> {
  for (const entity of ENTITIES) {
    const ids = refs.filter((ref) => ref.entity === entity).map(({ id }) => id);
    for (const some of chunk(ids, MAX_ROWS_PER_STATEMENT)) {
      const ofKind = [eq(trashedRecords.readerId, readerId), eq(trashedRecords.entity, entity)];
      await tx.delete(trashedRecords).where(and(...ofKind, inArray(trashedRecords.id, some)));
    }
  }
}

/** Gives 30 days to whatever a device has just trashed, or has written in while it was trashed. */
export async function schedulePurges(tx: Queries, write: RecordWrite): Promise<void> {
  const { readerId, records, previous, byServer, now } = write;
  const left = records.filter((record) => !isTrashed(record) && isTrashed(previous(record)));
  if (left.length > 0) await unschedule(tx, readerId, left);
  if (byServer) return;

  const purgeAt = new Date(now + KEPT_MS).toISOString();
  const rows = trashedIn(write)
    .filter(({ entity }) => isTrashEntity(entity))
    .map(({ entity, id }) => ({ readerId, entity, id, purgeAt }));
  const target = [trashedRecords.readerId, trashedRecords.entity, trashedRecords.id];
  for (const some of chunk(rows, MAX_ROWS_PER_STATEMENT)) {
    await tx.insert(trashedRecords).values(some).onConflictDoUpdate({ target, set: { purgeAt } });
  }
}

/** Readers may have restored things in the time that was lost, and devices need time to say so. */
export async function postponePurges(
  tx: Queries,
  { clock }: TransactionContext,
  onlyReaderId?: string,
): Promise<void> {
  await tx
    .update(trashedRecords)
    .set({ purgeAt: instantFrom(clock, KEPT_MS) })
    .where(onlyReaderId ? eq(trashedRecords.readerId, onlyReaderId) : undefined);
}

/** Over a day's delay suggests an old copy of the data. A server that is off at night has less. */
export async function postponeOverduePurges({ db, clock }: ServerContext): Promise<void> {
  await db
    .update(trashedRecords)
    .set({ purgeAt: instantFrom(clock, KEPT_MS) })
    .where(lte(trashedRecords.purgeAt, instantFrom(clock, -DAY)));
}

const pace = new Pace();

async function purgeSome(
  tx: Queries,
  reader: Pick<Reader, 'id' | 'timeZone'>,
  context: TransactionContext,
): Promise<void> {
  const { clock } = context;
  await lockLibrary(tx, reader.id);
  const next = await tx
    .select({ entity: trashedRecords.entity, id: trashedRecords.id })
    .from(trashedRecords)
    .where(
      and(eq(trashedRecords.readerId, reader.id), lte(trashedRecords.purgeAt, instantFrom(clock))),
    )
    .limit(pace.size(CHANGES_PER_SLICE));
  const due = next.slice(0, await sliceLength(tx, reader.id, next, ({ id }) => id, pace));
  const source = await loadWithContents(tx, reader.id, due);
  const edits = purge(SYNC_MODEL, source, due, { now: clock.now(), zone: reader.timeZone });
  await editAsServer(tx, reader.id, edits, context);
  await unschedule(tx, reader.id, due);
}

/** Deletes for good what has waited its 30 days. No device's clock has a say. */
export const purgeTrash: Job = {
  name: 'purge-trash',
  everyMs: HOUR,
  async run(context) {
    const { db, clock } = context;
    for (;;) {
      const [reader] = await db
        .select({ id: readers.id, timeZone: readers.timeZone })
        .from(trashedRecords)
        .innerJoin(readers, eq(readers.id, trashedRecords.readerId))
        .where(lte(trashedRecords.purgeAt, instantFrom(clock)))
        .limit(1);
      if (!reader) return resumeDetaching.run(context);
      await bulkTransaction(db, (tx) => purgeSome(tx, reader, context), pace);
    }
  },
};

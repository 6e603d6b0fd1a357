// Deleting a room takes thousands of books off their shelves. The furniture goes in one
// transaction, and the books follow a slice at a time, also after a restart.
import { SYNC_MODEL } from '@rafta/logic/sync';
import { Overlay, type RecordLoader } from '@rafta/sync';
import { kindOf, type Entity } from '@rafta/types';
import { and, eq, gte, inArray, isNotNull } from 'drizzle-orm';
import { partition } from 'es-toolkit';
import type { Job, ServerContext, TransactionContext } from '../../platform/context';
import type { Queries } from '../../platform/db/database';
import { libraries, recordReferences, records } from '../../platform/db/tables/sync';
import { bulkTransaction } from '../../platform/jobs/bulkTransaction';
import { Pace } from '../../platform/jobs/Pace';
import { CHANGES_PER_SLICE } from './slices';
import { findEach, recordLoader } from './storedRecords';
import { findReferrers } from './storedReferences';
import { lockLibrary, storeWrite } from './storeWrite';
import { nextVersion } from './versions';

const JOB_INTERVAL_MS = 5000;

const pace = new Pace();

const outlivesItsTargets = ({ entity }: { entity: Entity }): boolean =>
  kindOf(entity).references.every(({ onDelete }) => onDelete === 'detach');

/** Loads only a slice of the records that a deletion merely detaches, and reports leaving any. */
export function deferringLoader(
  tx: Queries,
  readerId: string,
  onDeferred: () => void,
): RecordLoader<Entity> {
  return {
    ...recordLoader(tx, readerId),
    async referringTo(targetIds, only) {
      const referrers = await findReferrers(tx, readerId, targetIds, only);
      const [detached, others] = partition(referrers, (each) => !only && outlivesItsTargets(each));
      if (detached.length > CHANGES_PER_SLICE) onDeferred();
      return findEach(tx, readerId, [...others, ...detached.slice(0, CHANGES_PER_SLICE)]);
    },
  };
}

/** False once there is nothing left to detach. */
async function detachSlice(
  tx: Queries,
  readerId: string,
  { clock, modules }: TransactionContext,
): Promise<boolean> {
  const library = await lockLibrary(tx, readerId);
  if (library.detachFrom === null) return false;
  const deleted = tx
    .select({ id: records.id })
    .from(records)
    .where(and(eq(records.readerId, readerId), gte(records.deletedVersion, library.detachFrom)));
  const referrers = await tx
    .select()
    .from(recordReferences)
    .where(
      and(eq(recordReferences.readerId, readerId), inArray(recordReferences.targetId, deleted)),
    )
    .limit(pace.size(CHANGES_PER_SLICE));

  const stored = new Overlay(SYNC_MODEL);
  const targets = referrers.flatMap(({ entity, targetId }) =>
    kindOf(entity).references.map((reference) => ({ entity: reference.entity, id: targetId })),
  );
  for (const record of await findEach(tx, readerId, [...referrers, ...targets])) stored.put(record);
  const overlay = new Overlay(SYNC_MODEL, stored);
  for (const record of stored.written().filter(outlivesItsTargets)) {
    // As in any deletion, the field keeps its stamp.
    const emptied = kindOf(record.entity)
      .references.filter(
        ({ entity, field }) => stored.record(entity, String(record.fields[field]))?.deleted,
      )
      .map(({ field }) => [field, null] as const);
    if (emptied.length === 0) continue;
    overlay.put({ ...record, fields: { ...record.fields, ...Object.fromEntries(emptied) } });
  }

  if (overlay.writes.size === 0) {
    await tx.update(libraries).set({ detachFrom: null }).where(eq(libraries.readerId, readerId));
    return false;
  }
  const now = clock.now();
  const version = nextVersion(library.version, now);
  await storeWrite(tx, { library, stored, overlay, version, now, byServer: true }, modules);
  return true;
}

export async function finishDetaching(context: ServerContext, readerId: string): Promise<void> {
  while (await bulkTransaction(context.db, (tx) => detachSlice(tx, readerId, context), pace));
}

export const resumeDetaching: Job = {
  name: 'resume-detaching',
  everyMs: JOB_INTERVAL_MS,
  async run(context) {
    const unfinished = await context.db
      .select({ readerId: libraries.readerId })
      .from(libraries)
      .where(isNotNull(libraries.detachFrom));
    for (const { readerId } of unfinished) await finishDetaching(context, readerId);
  },
};

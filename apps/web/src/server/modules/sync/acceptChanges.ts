import { BookQuota, type PlanTerms } from '@rafta/logic/plans';
import { serverPolicies, SYNC_MODEL } from '@rafta/logic/sync';
import { admitChange, loadAffectedRecords, Overlay, type Refusal } from '@rafta/sync';
import type { Change, RefusalCode } from '@rafta/types';
import { eq, sql } from 'drizzle-orm';
import type { ServerModule, RecordWrite } from '../../platform/context';
import type { Queries } from '../../platform/db/database';
import { preparedQuery } from '../../platform/db/prepared';
import { libraries } from '../../platform/db/tables/sync';
import { alreadyApplied, markApplied } from './appliedChanges';
import { findEarliestBooks, recordLoader, storeRecords } from './storedRecords';
import { storeReferences } from './storedReferences';

export interface Terms extends PlanTerms {
  now: number;
  /** The server made these changes itself, rather than a device. */
  byServer?: boolean;
}

const lockedLibrary = preparedQuery((db) =>
  db
    .insert(libraries)
    .values({
      readerId: sql.placeholder('readerId'),
      sequence: 0,
      latestStampAt: 0,
      latestAddedAt: 0,
      bookCount: 0,
    })
    .onConflictDoUpdate({ target: libraries.readerId, set: { sequence: sql`libraries.sequence` } })
    .returning()
    .prepare('locked_library'),
);

const advanceLibrary = preparedQuery((db) =>
  db
    .update(libraries)
    .set({
      sequence: sql`${sql.placeholder('sequence')}`,
      bookCount: sql`${sql.placeholder('bookCount')}`,
      latestStampAt: sql`${sql.placeholder('latestStampAt')}`,
      latestAddedAt: sql`${sql.placeholder('latestAddedAt')}`,
    })
    .where(eq(libraries.readerId, sql.placeholder('readerId')))
    .prepare('advance_library'),
);

export async function lockLibrary(
  tx: Queries,
  readerId: string,
): Promise<typeof libraries.$inferSelect> {
  const [library] = await lockedLibrary(tx).execute({ readerId });
  if (!library) throw new Error('An upsert returned no row.');
  return library;
}

/** Applies one reader's changes in order, and gives those that were refused. */
export async function acceptChanges(
  tx: Queries,
  readerId: string,
  changes: readonly Change[],
  terms: Terms,
  modules: readonly ServerModule[],
): Promise<Map<Change, Refusal<RefusalCode>>> {
  const library = await lockLibrary(tx, readerId);
  const appliedBefore = await alreadyApplied(
    tx,
    readerId,
    changes.map(({ id }) => id),
  );
  const fresh = changes.filter(({ id }) => !appliedBefore.has(id));
  const stored = await loadAffectedRecords(SYNC_MODEL, recordLoader(tx, readerId), fresh);
  const overlay = new Overlay(SYNC_MODEL, stored);
  const earliest =
    terms.lapsedAt === null
      ? []
      : await findEarliestBooks(tx, readerId, BookQuota.earliestNeeded(fresh));
  const { policies, counters } = serverPolicies(terms, library, earliest);

  const applied = new Set<string>();
  const refusals = new Map<Change, Refusal<RefusalCode>>();
  for (const change of fresh) {
    const refusal = applied.has(change.id)
      ? null
      : admitChange(SYNC_MODEL, overlay, change, policies);
    if (refusal) refusals.set(change, refusal);
    else applied.add(change.id);
  }
  if (applied.size === 0) return refusals;

  const write = (): RecordWrite => ({
    readerId,
    records: overlay.written(),
    previous: ({ entity, id }) => stored.record(entity, id),
    byServer: terms.byServer ?? false,
    now: terms.now,
  });
  for (const { beforeWrite } of modules) {
    if (beforeWrite) for (const corrected of await beforeWrite(tx, write())) overlay.put(corrected);
  }
  const written = overlay.written();
  await storeRecords(tx, readerId, written, library.sequence);
  await storeReferences(tx, readerId, written, stored);
  await markApplied(tx, readerId, [...applied]);
  await advanceLibrary(tx).execute({
    readerId,
    sequence: library.sequence + written.length,
    ...counters(),
  });

  for (const { afterWrite } of modules) if (afterWrite) await afterWrite(tx, write());
  return refusals;
}

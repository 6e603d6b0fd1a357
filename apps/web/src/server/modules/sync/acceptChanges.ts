import { BookQuota, type PlanTerms } from '@rafta/logic/plans';
import { serverPolicies, SYNC_MODEL } from '@rafta/logic/sync';
import {
  admitChange,
  latestTime,
  loadAffectedRecords,
  Overlay,
  Refusal,
  type AdmissionPolicy,
  type RecordLoader,
  type RecordRef,
} from '@rafta/sync';
import type { Change, Entity, RefusalCode } from '@rafta/types';
import { eq, sql } from 'drizzle-orm';
import { differenceBy } from 'es-toolkit';
import type { ServerModule, RecordWrite } from '../../platform/context';
import type { Queries } from '../../platform/db/database';
import { preparedQuery } from '../../platform/db/prepared';
import { libraries, type LibraryRow } from '../../platform/db/tables/sync';
import { appliedVersions, markApplied } from './appliedChanges';
import { RESTORED } from './mergeSentRecord';
import { planRestorations, policiesFor } from './restorations';
import { findEarliestBooks, recordLoader, storeRecords } from './storedRecords';
import { storeReferences } from './storedReferences';
import { latestStampFrom, nextVersion, recordWrite } from './versions';

export interface Terms extends PlanTerms {
  now: number;
  /** The server made these changes itself, rather than a device. */
  byServer?: boolean;
  sessionId?: string;
  /** Records that the device knows to be deleted, whose tombstones may have been pruned. */
  deleted?: readonly RecordRef<string>[];
  /** From the device's cursor. */
  lostAfter?: number;
}

export interface Outcome {
  refusals: Map<Change, Refusal<RefusalCode>>;
  /** The library's version afterwards. */
  version: number;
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
      version: sql`${sql.placeholder('version')}`,
      unprunedVersion: sql`${sql.placeholder('version')}`,
    })
    .where(eq(libraries.readerId, sql.placeholder('readerId')))
    .prepare('advance_library'),
);

export async function lockLibrary(tx: Queries, readerId: string): Promise<LibraryRow> {
  const [library] = await lockedLibrary(tx).execute({ readerId });
  if (!library) throw new Error('An upsert returned no row.');
  return library;
}

/** Fills in the tombstones that only the device still has. */
function withTombstones(
  loader: RecordLoader<Entity>,
  deleted: Terms['deleted'] = [],
): RecordLoader<Entity> {
  return {
    ...loader,
    async byIds(entity, ids) {
      const found = await loader.byIds(entity, ids);
      const named = deleted.filter((each) => each.entity === entity && ids.includes(each.id));
      const forgotten = differenceBy(named, found, ({ id }) => id);
      return found.concat(
        forgotten.map(({ id }) => ({ entity, id, deleted: true, fields: {}, stamps: {} })),
      );
    },
  };
}

/** A first pull holds no tombstones, so a device may reuse the id of a record deleted earlier. */
function admitOverTombstone(
  overlay: Overlay<Entity>,
  change: Change,
  policies: readonly AdmissionPolicy<Entity, RefusalCode>[],
  revives = false,
): Refusal<RefusalCode> | null {
  const { entity, entityId: id } = change;
  const current = overlay.record(entity, id);
  const reusesId =
    current?.deleted &&
    (revives || (change.isNew && latestTime([current]) < Date.parse(change.at)));
  if (reusesId) overlay.write({ entity, id, record: undefined });
  const refusal = admitChange(SYNC_MODEL, overlay, change, policies);
  if (reusesId && refusal) overlay.put(current);
  return refusal;
}

/** Applies one reader's changes in order, each of them once. */
export async function acceptChanges(
  tx: Queries,
  readerId: string,
  changes: readonly Change[],
  terms: Terms,
  modules: readonly ServerModule[],
): Promise<Outcome> {
  const library = await lockLibrary(tx, readerId);
  const appliedBefore = await appliedVersions(
    tx,
    readerId,
    changes.map(({ id }) => id),
  );
  const unapplied = changes.filter(({ id }) => !appliedBefore.has(id));
  const restorations = await planRestorations(tx, library, unapplied, terms.lostAfter);
  const stepsOf = (change: Change): (Change | Refusal)[] =>
    restorations.get(change)?.steps ?? [change];
  const fresh = unapplied.flatMap(stepsOf).flatMap((step) => (step instanceof Refusal ? [] : step));
  const loader = withTombstones(recordLoader(tx, readerId), terms.deleted);
  const stored = await loadAffectedRecords(SYNC_MODEL, loader, fresh);
  const overlay = new Overlay(SYNC_MODEL, stored);
  const earliest =
    terms.lapsedAt === null
      ? []
      : await findEarliestBooks(tx, readerId, BookQuota.earliestNeeded(fresh));
  const senderStampAt =
    terms.sessionId && fresh.some(({ madeAt }) => madeAt)
      ? await latestStampFrom(tx, readerId, terms.sessionId)
      : 0;
  const { policies, counters } = serverPolicies(terms, { ...library, senderStampAt }, earliest);

  const version = nextVersion(library.version, terms.now);
  const applied = new Map<string, number>();
  const refusals = new Map<Change, Refusal<RefusalCode>>();
  for (const change of unapplied) {
    if (applied.has(change.id)) continue;
    const restoration = restorations.get(change);
    const applicable = policiesFor(restoration, policies);
    for (const step of stepsOf(change)) {
      const refusal =
        step instanceof Refusal
          ? step
          : admitOverTombstone(overlay, step, applicable, restoration?.revives);
      if (refusal && !refusals.has(change)) refusals.set(change, refusal);
      if (!refusal && 'id' in step) applied.set(step.id, restoration ? RESTORED : version);
    }
  }
  if (applied.size === 0) return { refusals, version: library.version };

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
  await storeRecords(tx, readerId, written, library.sequence, version);
  await storeReferences(tx, readerId, written, stored);
  await markApplied(tx, readerId, applied);
  await recordWrite(tx).execute({
    readerId,
    version,
    previous: library.version,
    sessionId: terms.sessionId ?? null,
    stampAt: counters().senderStampAt,
  });
  await advanceLibrary(tx).execute({
    readerId,
    sequence: library.sequence + written.length,
    version,
    ...counters(),
  });

  for (const { afterWrite } of modules) if (afterWrite) await afterWrite(tx, write());
  return { refusals, version };
}

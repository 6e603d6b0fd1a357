import { BookQuota, type Added, type PlanTerms } from '@rafta/logic/plans';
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
import { differenceBy } from 'es-toolkit';
import type { ServerModule } from '../../platform/context';
import type { Queries } from '../../platform/db/database';
import type { LibraryRow } from '../../platform/db/tables/sync';
import { appliedVersions, markApplied } from './appliedChanges';
import { spendChanges } from './changeAllowance';
import { deferringLoader } from './detaching';
import { termsFor } from './grace';
import { findJoinedLibraries } from './joinedLibraries';
import { RESTORED } from './mergeSentRecord';
import { planRestorations, policiesFor } from './restorations';
import { StorageQuota } from './StorageQuota';
import { loadWritingBytes } from './storageUsage';
import { findEarliestBooks } from './storedRecords';
import { lockLibrary, storeWrite, type WriteOrigin } from './storeWrite';
import { latestStampFrom, nextVersion } from './versions';

export interface Terms extends PlanTerms, WriteOrigin {
  /** The server's own changes have no limit. */
  maxRecordBytes?: number;
  /** Records that the device knows to be deleted, whose tombstones may have been pruned. */
  deleted?: readonly RecordRef<string>[];
  /** From the device's cursor. */
  lostAfter?: number;
}

export interface Outcome {
  refusals: Map<Change, Refusal<RefusalCode>>;
  /** The library's version afterwards. */
  version: number;
  /** A deletion has left work for `finishDetaching`. */
  isDetaching: boolean;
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

const earliestFor = async (
  tx: Queries,
  readerId: string,
  { lapsedAt }: PlanTerms,
  changes: readonly Change[],
): Promise<Added[]> =>
  lapsedAt === null ? [] : findEarliestBooks(tx, readerId, BookQuota.earliestNeeded(changes));

/** Each housemate's books go by that housemate's plan. */
async function housemateQuotas(
  tx: Queries,
  { readerId, householdId }: LibraryRow,
  changes: readonly Change[],
  terms: Terms,
): Promise<BookQuota[]> {
  const quotas: BookQuota[] = [];
  for (const { reader, library } of await findJoinedLibraries(tx, householdId)) {
    if (reader.id === readerId) continue;
    const theirs = terms.byServer
      ? terms
      : termsFor(reader, terms.drainedAt ?? terms.now, terms.now);
    const earliest = await earliestFor(tx, reader.id, theirs, changes);
    quotas.push(new BookQuota(theirs, library.bookCount, earliest, reader.id));
  }
  return quotas;
}

/** Applies one reader's changes in order, each of them once. */
export async function acceptChanges(
  tx: Queries,
  readerId: string,
  changes: readonly Change[],
  terms: Terms,
  modules: readonly ServerModule[],
): Promise<Outcome> {
  let library = await lockLibrary(tx, readerId);
  const appliedBefore = await appliedVersions(
    tx,
    readerId,
    changes.map(({ id }) => id),
  );
  const unapplied = changes.filter(({ id }) => !appliedBefore.has(id));
  if (library.withdrawnAt !== null && !terms.byServer) {
    const push = { readerId, changes: unapplied, now: terms.now };
    for (const { beforeLateChanges } of modules) await beforeLateChanges?.(tx, push, modules);
    library = await lockLibrary(tx, readerId);
  }
  const restorations = await planRestorations(tx, library, unapplied, terms.lostAfter);
  const stepsOf = (change: Change): (Change | Refusal)[] =>
    restorations.get(change)?.steps ?? [change];
  const fresh = unapplied.flatMap(stepsOf).flatMap((step) => (step instanceof Refusal ? [] : step));
  let hasDeferred = false;
  const loader = withTombstones(
    deferringLoader(tx, readerId, () => (hasDeferred = true)),
    terms.deleted,
  );
  const stored = await loadAffectedRecords(SYNC_MODEL, loader, fresh);
  const overlay = new Overlay(SYNC_MODEL, stored);
  const earliest = await earliestFor(tx, readerId, terms, fresh);
  const housemates = await housemateQuotas(tx, library, fresh, terms);
  const senderStampAt =
    terms.sessionId && fresh.some(({ madeAt }) => madeAt)
      ? await latestStampFrom(tx, readerId, terms.sessionId)
      : 0;
  const { policies, counters } = serverPolicies(
    terms,
    { ...library, senderStampAt },
    earliest,
    housemates,
  );
  const writingBytes = await loadWritingBytes(tx, readerId, stored, fresh);
  const usage = { ...library, writingBytes };
  if (terms.maxRecordBytes && StorageQuota.isNeeded(usage, terms.maxRecordBytes, fresh)) {
    policies.push(new StorageQuota(usage, terms.maxRecordBytes));
  }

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
  if (applied.size === 0 && overlay.writes.size === 0) {
    return { refusals, version: library.version, isDetaching: library.detachFrom !== null };
  }

  const isNew = (change: Change): boolean =>
    !terms.byServer && !refusals.has(change) && !restorations.get(change)?.proof;
  const allowance = spendChanges(library, unapplied.filter(isNew).length, terms.now);
  await markApplied(tx, readerId, applied);
  const detachFrom = library.detachFrom ?? (hasDeferred ? version : null);
  const moved = counters();
  const write = {
    ...terms,
    library: { ...library, ...moved, ...allowance, detachFrom },
    senderStampAt: moved.senderStampAt,
    stored,
    overlay,
    version,
    writingBytes,
  };
  await storeWrite(tx, write, modules);
  return { refusals, version, isDetaching: detachFrom !== null };
}

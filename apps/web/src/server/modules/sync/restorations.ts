import { SYNC_MODEL } from '@rafta/logic/sync';
import {
  fieldStamp,
  latestTime,
  OTHER_FIELDS,
  Overlay,
  parseChange,
  parseStamp,
  replayChanges,
  restoredRecord,
  type AdmissionPolicy,
  type Refusal,
} from '@rafta/sync';
import type { Change, Entity, RefusalCode, SyncedRecord } from '@rafta/types';
import { eq } from 'drizzle-orm';
import { memoize, uniq } from 'es-toolkit';
import type { Queries } from '../../platform/db/database';
import { libraries, type LibraryRow } from '../../platform/db/tables/sync';
import { appliedVersions } from './appliedChanges';
import { sealedVersion, sealsFor } from './seals';
import { findRecords } from './storedRecords';
import { versionStatus } from './versions';

type Policy = AdmissionPolicy<Entity, RefusalCode>;

/** How a record that a device has sent back is merged into what the server holds. */
export interface Restoration {
  steps: (Change | Refusal)[];
  /** What shows that the server once accepted it: its seal, or the count that a restore left. */
  proof?: 'seal' | 'count';
}

/** Restored changes are marked with this version, which tells them from those made since. */
export const RESTORED = 0;

/** With proof, no plan refuses a record. A sealed one also keeps its times and its `addedAt`. */
export function policiesFor(
  restoration: Restoration | undefined,
  policies: readonly Policy[],
): readonly Policy[] {
  if (!restoration?.proof) return policies;
  return policies.map((policy) => ({
    amend: restoration.proof === 'count' ? policy.amend?.bind(policy) : undefined,
    onAdmit: policy.onAdmit?.bind(policy),
  }));
}

/** Whether the change behind a stored stamp was made after the rollback that lost `sent`. */
async function isMadeSince(
  tx: Queries,
  readerId: string,
  sent: SyncedRecord,
  stored: SyncedRecord,
  field: string,
): Promise<boolean> {
  if (!stored.seal) return false;
  const { id } = parseStamp(fieldStamp(stored, field));
  const version = (await appliedVersions(tx, readerId, [id])).get(id) ?? RESTORED;
  return version > sealedVersion(sent);
}

/** The changes that merge a record into the stored one. None, if it adds nothing. */
async function changesToMerge(
  tx: Queries,
  readerId: string,
  sent: SyncedRecord,
  stored: SyncedRecord | undefined,
): Promise<Change[]> {
  const changes = replayChanges(SYNC_MODEL, sent);
  if (!stored) return changes;
  if (sent.deleted) {
    return stored.deleted || (!sent.seal && latestTime([stored]) > latestTime([sent]))
      ? []
      : changes;
  }
  if (stored.deleted) {
    // Deleted by someone who never saw this work: it is refused, which keeps it on the device.
    if (await isMadeSince(tx, readerId, sent, stored, OTHER_FIELDS)) return changes;
    const reusedId = sealedVersion(stored) < sealedVersion(sent);
    return reusedId ? changes.map((change) => ({ ...change, isNew: true })) : [];
  }

  const field = SYNC_MODEL.kinds[sent.entity].protectedText?.field;
  if (field && (await isMadeSince(tx, readerId, sent, stored, field))) {
    // A text that was rewritten both before and after the rollback keeps both versions.
    const { id, at } = parseStamp(fieldStamp(sent, field));
    if (id && (await appliedVersions(tx, readerId, [id])).size === 0) {
      const set = { [field]: sent.fields[field] };
      return [{ id, at, entity: sent.entity, entityId: sent.id, set, base: '' }, ...changes];
    }
  }
  const isLater = (name: string): boolean => fieldStamp(sent, name) > fieldStamp(stored, name);
  return Object.keys(sent.fields).some(isLater) ? changes : [];
}

/** Works out a restoration for each of these changes that sends a record back. */
export async function planRestorations(
  tx: Queries,
  { readerId, unsealedLost }: LibraryRow,
  changes: readonly Change[],
): Promise<Map<Change, Restoration>> {
  const restorations = new Map<Change, Restoration>();
  const restoring = changes.filter(({ restores }) => restores);
  if (restoring.length === 0) return restorations;

  const seals = await sealsFor(tx, readerId);
  const statusOf = memoize((version: number) => versionStatus(tx, readerId, version));
  const held = new Overlay(SYNC_MODEL);
  for (const entity of uniq(restoring.map((change) => change.entity))) {
    const ids = restoring.filter((each) => each.entity === entity).map((each) => each.entityId);
    for (const record of await findRecords(tx, readerId, entity, ids)) held.put(record);
  }

  let stillLost = unsealedLost;
  for (const change of restoring) {
    const sent = restoredRecord(change) as SyncedRecord;
    const stored = held.record(sent.entity, sent.id);
    const isSealed = seals.isGenuine(sent);
    // A write that the server did not lose has since been replaced or deleted on purpose.
    const isLost = !isSealed || (await statusOf(sealedVersion(sent))) === 'lost';
    const merging = isLost ? await changesToMerge(tx, readerId, sent, stored) : [];
    const steps = merging.map((step) => parseChange(SYNC_MODEL, step));
    const isCounted = !isSealed && steps.length > 0 && stillLost > 0;
    if (isCounted) stillLost -= 1;
    restorations.set(change, {
      steps,
      ...(isSealed && { proof: 'seal' }),
      ...(isCounted && { proof: 'count' }),
    });
  }
  if (stillLost < unsealedLost) {
    await tx
      .update(libraries)
      .set({ unsealedLost: stillLost })
      .where(eq(libraries.readerId, readerId));
  }
  return restorations;
}

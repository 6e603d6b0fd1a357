import { OWNER_ONLY_FIELDS } from '@rafta/logic/household';
import { BookQuota, isMine } from '@rafta/logic/plans';
import { SYNC_MODEL } from '@rafta/logic/sync';
import {
  parseChange,
  replayChanges,
  restoredRecord,
  loadAffectedRecords,
  isTrashed,
  type AdmissionPolicy,
  type Refusal,
} from '@rafta/sync';
import {
  isWritable,
  SERVER_FIELDS,
  type Change,
  type Entity,
  type RefusalCode,
  type SyncedRecord,
} from '@rafta/types';
import { eq } from 'drizzle-orm';
import { memoize, omit } from 'es-toolkit';
import type { Queries } from '../../platform/db/database';
import { libraries, type LibraryRow } from '../../platform/db/tables/sync';
import { changesToMerge, changesToReattach } from './mergeSentRecord';
import { sealedVersion, sealsFor } from './seals';
import { markSentBack } from './sentBackRecords';
import { recordLoader } from './storedRecords';
import { versionStatus } from './versions';
import { isWithdrawn } from './withdrawal';

type Policy = AdmissionPolicy<Entity, RefusalCode>;

/** How a record that a device has sent back is merged into what the server holds. */
export interface Restoration {
  steps: (Change | Refusal)[];
  /** What shows that the server once accepted it: its seal, or the count that a restore left. */
  proof?: 'seal' | 'count';
  /** The steps take the place of a tombstone. */
  revives: boolean;
}

/** With proof, no plan applies to a record. A sealed one also keeps its times and its `addedAt`. */
export function policiesFor(
  restoration: Restoration | undefined,
  policies: readonly Policy[],
): readonly Policy[] {
  if (!restoration?.proof) return policies;
  return policies.map((policy) => ({
    amend:
      restoration.proof === 'count' && !(policy instanceof BookQuota)
        ? policy.amend?.bind(policy)
        : undefined,
    onAdmit: policy.onAdmit?.bind(policy),
  }));
}

/** Only these can have been deleted from the trash. A book that merely stood on a shelf was not. */
const mayHaveBeenHidden = (record: SyncedRecord): boolean =>
  isTrashed(record) ||
  SYNC_MODEL.kinds[record.entity].references.some(({ onDelete }) => onDelete === 'cascade');

/** A seal lifts every policy, but gives no say over what only a housemate or the server decides. */
function withinRights(steps: Change[], stored: SyncedRecord | undefined): Change[] {
  const isHousemates = !!stored && !isMine(stored.fields);
  const barred = [
    ...(stored && !stored.deleted ? SERVER_FIELDS : ['readBy']),
    ...(isHousemates ? OWNER_ONLY_FIELDS : []),
  ];
  return steps
    .filter(({ set }) => set || !isHousemates)
    .map((step) => (step.set ? { ...step, set: omit(step.set, barred) } : step));
}

/** Works out a restoration for each of these changes that sends a record back. */
export async function planRestorations(
  tx: Queries,
  { readerId, unsealedLost }: LibraryRow,
  changes: readonly Change[],
  lostAfter = Infinity,
): Promise<Map<Change, Restoration>> {
  const restorations = new Map<Change, Restoration>();
  const restoring = changes.filter(({ restores }) => restores);
  if (restoring.length === 0) return restorations;

  const seals = await sealsFor(tx, readerId);
  const copies = new Map(
    restoring.map((change) => [change, restoredRecord(change) as SyncedRecord]),
  );
  const sealed = new Set([...copies.values()].filter((sent) => seals.isGenuine(sent)));
  const repeatedSeals = await markSentBack(tx, readerId, [...sealed]);
  const wasLost = memoize(async (version: number) => {
    const status = await versionStatus(tx, readerId, version);
    return status === 'lost' || (status === 'pruned' && version > lostAfter);
  });
  async function isWantedBack({ revives, restores }: Change): Promise<boolean> {
    for (const seal of revives?.ifLost ?? []) {
      // The server had this restore back before, so a deletion since was made in knowledge of it.
      if (seal === restores?.seal && repeatedSeals.has(seal)) continue;
      if (await wasLost(sealedVersion({ seal }))) return true;
    }
    return revives !== undefined && !revives.ifLost;
  }
  const held = await loadAffectedRecords(SYNC_MODEL, recordLoader(tx, readerId), restoring);

  let stillLost = unsealedLost;
  for (const [change, sent] of copies) {
    if (isWithdrawn(sent) || !isWritable(sent.entity)) {
      restorations.set(change, { steps: [], revives: false });
      continue;
    }
    const stored = held.record(sent.entity, sent.id);
    const isSealed = sealed.has(sent);
    // A write that the server did not lose has since been replaced or deleted on purpose.
    const isLost = !isSealed || (await wasLost(sealedVersion(sent)));
    const isWanted = await isWantedBack(change);
    const revives =
      isWanted &&
      (!stored || !!stored.deleted) &&
      (mayHaveBeenHidden(sent) || (isLost && 'trashedAt' in sent.fields));
    const merging: Change[] = [];
    if (revives) merging.push(...replayChanges(SYNC_MODEL, sent));
    else if (isLost) merging.push(...(await changesToMerge(tx, readerId, sent, held)));
    if (isWanted && stored) merging.push(...changesToReattach(sent, stored, change.at));
    const steps = withinRights(merging, stored).map((step) => parseChange(SYNC_MODEL, step));
    const isCounted = !isSealed && steps.length > 0 && stillLost > 0;
    if (isCounted) stillLost -= 1;
    restorations.set(change, {
      steps,
      revives,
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

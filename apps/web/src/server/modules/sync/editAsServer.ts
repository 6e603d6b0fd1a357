import { stampEdits, SYNC_MODEL } from '@rafta/logic/sync';
import { fieldStamp, loadAffectedRecords } from '@rafta/sync';
import { LIMITS, type Change, type Edit } from '@rafta/types';
import { chunk, mapValues } from 'es-toolkit';
import type { TransactionContext } from '../../platform/context';
import type { Queries } from '../../platform/db/database';
import { acceptChanges } from './acceptChanges';
import { recordLoader } from './storedRecords';

// A stamp from the future is replaced by one just past all of the reader's, so these edits win.
const FAR_FUTURE = Date.UTC(9999, 0);

/** Housekeeping names the stamps that it was made on, which here are the stored ones. */
async function changesOf(tx: Queries, readerId: string, edits: Edit[]): Promise<Change[]> {
  const changes = stampEdits(edits, FAR_FUTURE);
  const housekeeping = changes.filter(({ seen }) => seen);
  const stored = await loadAffectedRecords(SYNC_MODEL, recordLoader(tx, readerId), housekeeping);
  for (const change of housekeeping) {
    const record = stored.record(change.entity, change.entityId);
    change.seen = mapValues(change.set ?? {}, (_, field) => fieldStamp(record, field));
  }
  return changes;
}

/** Changes a reader's records unasked, whatever their plan. */
export async function editAsServer(
  tx: Queries,
  readerId: string,
  edits: readonly Edit[],
  { clock, modules }: TransactionContext,
): Promise<void> {
  const terms = { now: clock.now(), lapsedAt: null, inGrace: false, byServer: true };
  for (const some of chunk(edits, LIMITS.changesPerPush)) {
    await acceptChanges(tx, readerId, await changesOf(tx, readerId, some), terms, modules);
  }
}

// How a record that the server lost, and a device has sent back, merges with what is stored now.
import { newId } from '@rafta/logic/ids';
import { SYNC_MODEL, type RecordSource } from '@rafta/logic/sync';
import {
  contentsOf,
  enteredFields,
  fieldStamp,
  latestTime,
  markOf,
  NEVER_SET,
  OTHER_FIELDS,
  parseStamp,
  replayChanges,
} from '@rafta/sync';
import type { Change, SyncedRecord } from '@rafta/types';
import { mapValues, omit, pick } from 'es-toolkit';
import type { Queries } from '../../platform/db/database';
import { appliedVersions } from './appliedChanges';
import { sealedVersion } from './seals';
import { isWithdrawn } from './withdrawal';

/** Restored changes are marked with this version, which tells them from those made since. */
export const RESTORED = 0;

const isWrittenSince = (sent: SyncedRecord, stored: SyncedRecord): boolean =>
  sealedVersion(stored) > sealedVersion(sent);

/** What has been written in since goes to the trash instead, as the deleter may not have seen it. */
function mergeDeletion(sent: SyncedRecord, stored: SyncedRecord, source: RecordSource): Change[] {
  if (stored.deleted || (!sent.seal && latestTime([stored]) > latestTime([sent]))) return [];
  const deletion = replayChanges(SYNC_MODEL, sent);
  const going = [stored, ...contentsOf(SYNC_MODEL, source, stored)];
  if (!going.some((record) => isWrittenSince(sent, record))) return deletion;
  return deletion.map((change) => ({
    ...omit(change, ['delete']),
    set: { trashedAt: change.at, seenAtTrash: '' },
  }));
}

/** Work that the deleter may not have seen is sent on to be refused, which keeps it on the device. */
async function mergeIntoDeleted(
  tx: Queries,
  readerId: string,
  sent: SyncedRecord,
  tombstone: SyncedRecord,
): Promise<Change[]> {
  const changes = replayChanges(SYNC_MODEL, sent);
  const reusesId = isWrittenSince(tombstone, sent);
  if (reusesId) return changes.map((change) => ({ ...change, isNew: true }));
  if (!tombstone.seal || isWithdrawn(tombstone)) return [];
  if (SYNC_MODEL.kinds[sent.entity].protectedText) return changes;
  const { id } = parseStamp(fieldStamp(tombstone, OTHER_FIELDS));
  const deletedAt = (await appliedVersions(tx, readerId, [id])).get(id) ?? Infinity;
  return deletedAt > sealedVersion(sent) ? changes : [];
}

function laterFields(sent: SyncedRecord, stored: SyncedRecord): Change[] {
  const isLater = (name: string): boolean => fieldStamp(sent, name) > fieldStamp(stored, name);
  return Object.keys(sent.fields).some(isLater) ? replayChanges(SYNC_MODEL, sent) : [];
}

/** A text that was rewritten both before and after the rollback keeps both versions. */
function mergeIntoLive(sent: SyncedRecord, stored: SyncedRecord): Change[] {
  const field = SYNC_MODEL.kinds[sent.entity].protectedText?.field;
  if (!field || !isWrittenSince(sent, stored)) return laterFields(sent, stored);
  const [sentStamp, storedStamp] = [fieldStamp(sent, field), fieldStamp(stored, field)];
  if (['', markOf(storedStamp)].includes(markOf(sentStamp))) return laterFields(sent, stored);
  if (stored.replaced?.includes(markOf(sentStamp))) {
    return laterFields({ ...sent, fields: omit(sent.fields, [field]) }, stored);
  }
  const rewrite: Change = {
    ...parseStamp(sentStamp),
    entity: sent.entity,
    entityId: sent.id,
    set: pick(sent.fields, [field]),
    base: sent.replaced?.includes(markOf(storedStamp)) ? storedStamp : NEVER_SET,
    replaced: sent.replaced,
  };
  return [rewrite, ...replayChanges(SYNC_MODEL, sent)];
}

/** The changes that merge a record into the stored one. None, if it adds nothing. */
export async function changesToMerge(
  tx: Queries,
  readerId: string,
  sent: SyncedRecord,
  source: RecordSource,
): Promise<Change[]> {
  const stored = source.record(sent.entity, sent.id);
  if (!stored) return replayChanges(SYNC_MODEL, sent);
  if (sent.deleted) return mergeDeletion(sent, stored, source);
  return stored.deleted
    ? mergeIntoDeleted(tx, readerId, sent, stored)
    : mergeIntoLive(sent, stored);
}

/** Fills again each reference that was emptied only because its target was deleted. */
export function changesToReattach(sent: SyncedRecord, stored: SyncedRecord, at: string): Change[] {
  const { references, fieldGroups } = SYNC_MODEL.kinds[sent.entity];
  const values = enteredFields(sent);
  return references
    .filter(({ field }) => values[field] && enteredFields(stored)[field] === null)
    .filter(({ field }) => fieldStamp(stored, field) === fieldStamp(sent, field))
    .map(({ field }) => {
      const set = pick(values, fieldGroups?.find((group) => group.includes(field)) ?? [field]);
      const seen = mapValues(set, (_, name) => fieldStamp(stored, name));
      return { id: newId(), entity: sent.entity, entityId: sent.id, at, set, seen };
    });
}

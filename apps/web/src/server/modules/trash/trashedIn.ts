import { SYNC_MODEL, type RecordSource } from '@rafta/logic/sync';
import type { RecordRef } from '@rafta/logic/trash';
import { isHidden, isTrashed, loadAffectedRecords, Overlay, ownersOf } from '@rafta/sync';
import type { Entity, SyncedRecord } from '@rafta/types';
import { uniq } from 'es-toolkit';
import type { RecordWrite } from '../../platform/context';
import type { Queries } from '../../platform/db/database';
import { recordLoader } from '../sync/storedRecords';

/** The trashed records that a write touches: those written, and those that they belong to. */
export function trashedIn({ records, previous }: RecordWrite): SyncedRecord[] {
  const after = new Overlay(SYNC_MODEL, {
    record: (entity, id) => previous({ entity, id }),
    referrers: () => [],
  });
  for (const record of records) after.put(record);
  const owners = records.flatMap((record) => ownersOf(SYNC_MODEL, after, record));
  return uniq([...records, ...owners].filter(isTrashed));
}

/** The ids of the records of one kind that a write moves into the trash or out of it. */
export const trashedOrRestored = ({ records, previous }: RecordWrite, entity: Entity): string[] =>
  records.flatMap((record) => {
    const before = record.entity === entity && !record.deleted && previous(record);
    return before && isTrashed(before) !== isTrashed(record) ? record.id : [];
  });

/** Those of these records that the trash hides. */
export async function findHiddenIds(
  db: Queries,
  readerId: string,
  entity: Entity,
  ids: readonly string[],
): Promise<Set<string>> {
  const edits = ids.map((entityId) => ({ entity, entityId, set: {} }));
  const source = await loadAffectedRecords(SYNC_MODEL, recordLoader(db, readerId), edits);
  const records = ids.flatMap((id) => source.record(entity, id) ?? []);
  return new Set(records.filter((each) => isHidden(SYNC_MODEL, source, each)).map(({ id }) => id));
}

/** Loads these records, and all that deleting them would change. */
export function loadWithContents(
  db: Queries,
  readerId: string,
  refs: readonly RecordRef[],
): Promise<RecordSource> {
  const edits = refs.map(({ entity, id }) => ({ entity, entityId: id, delete: true as const }));
  return loadAffectedRecords(SYNC_MODEL, recordLoader(db, readerId), edits);
}

// A record that a reader may no longer see leaves a tombstone too, but nobody has deleted it.
import { SYNC_MODEL } from '@rafta/logic/sync';
import {
  admitChange,
  fieldStamp,
  OTHER_FIELDS,
  parseStamp,
  type RecordRef,
  type RecordStore,
} from '@rafta/sync';
import type { Entity, SyncedRecord } from '@rafta/types';

const WITHDRAWAL_ID = '00000000-0000-0000-0000-000000000000';

/** Takes a record out of one library, with all that belongs to it. */
export function withdraw(
  store: RecordStore<Entity>,
  { entity, id }: RecordRef<Entity>,
  now: number,
): void {
  const at = new Date(now).toISOString();
  admitChange(SYNC_MODEL, store, { id: WITHDRAWAL_ID, entity, entityId: id, at, delete: true }, []);
}

export const isWithdrawn = (record: SyncedRecord | undefined): boolean =>
  !!record?.deleted && parseStamp(fieldStamp(record, OTHER_FIELDS)).id === WITHDRAWAL_ID;

import { kindOf, type Entity, type FieldValues, type SyncedRecord } from '@rafta/types';

/** The records that a change can see. Deleted ones stay, as tombstones. */
export interface RecordSource {
  record(entity: Entity, id: string): SyncedRecord | undefined;
  recordsUnder(entity: Entity, parentId: string): SyncedRecord[];
}

export interface RecordStore extends RecordSource {
  put(record: SyncedRecord): void;
}

export const isLive = (record: SyncedRecord | undefined): boolean =>
  record !== undefined && !record.deleted;

export function parentIdIn(entity: Entity, fields: FieldValues | undefined): string | null {
  const link = kindOf(entity).parent;
  const parentId = link && fields?.[link.field];
  return typeof parentId === 'string' ? parentId : null;
}

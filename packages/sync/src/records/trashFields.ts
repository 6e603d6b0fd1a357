import type { SyncedRecord } from './types';

/** Every kind has these fields. They have no default, so a record lacks them until it is trashed. */
export const TRASH_FIELDS: readonly string[] = ['trashedAt', 'seenAtTrash', 'autoTrashed'];

/** Whether the record itself is in the trash. One that only belongs to such a record is not. */
export const isTrashed = (record: Pick<SyncedRecord<string>, 'fields'> | undefined): boolean =>
  typeof record?.fields.trashedAt === 'string';

/** Whether it went there as part of another action, and not because a reader deleted it. */
export const isAutoTrashed = (record: SyncedRecord<string> | undefined): boolean =>
  isTrashed(record) && record?.fields.autoTrashed === true;

/** Whether the record exists, and is neither deleted nor itself in the trash. */
export const isLive = (record: SyncedRecord<string> | undefined): boolean =>
  record !== undefined && !record.deleted && !isTrashed(record);

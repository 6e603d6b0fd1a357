import { groupBy, pickBy } from 'es-toolkit';
import { housekeepingIn } from '../merge/housekeeping';
import { editIdOf, fieldStamp } from '../records/stamps';
import type { SyncedRecord } from '../records/types';
import type { Revision } from './revisions';

const oldestStampOf = ({ stamps }: SyncedRecord<string>): string =>
  Object.values(stamps).filter(editIdOf).sort()[0] ?? '';

/**
 * The revision that created a record, for work that kept none: its oldest edit. `isOwnEdit` may
 * claim later edits for that work too, by the fields that they set.
 */
export function asCreated<E extends string>(
  record: SyncedRecord<E>,
  isOwnEdit?: (fields: string[]) => boolean,
): Revision<E> {
  const oldest = oldestStampOf(record);
  const fieldsByEdit =
    isOwnEdit &&
    groupBy(Object.keys(record.fields), (field) => editIdOf(fieldStamp(record, field)));
  const stamps = pickBy(
    record.stamps,
    (stamp) => stamp === oldest || Boolean(isOwnEdit?.(fieldsByEdit?.[editIdOf(stamp)] ?? [])),
  );
  return { after: { ...record, stamps: stamps as SyncedRecord<E>['stamps'] } };
}

/** Whether a field holds what a later edit entered, and not what creating or housekeeping left. */
export function isEditedSinceCreation(
  record: SyncedRecord<string> | undefined,
  field: string,
): boolean {
  const stamp = fieldStamp(record, field);
  if (!record || !editIdOf(stamp) || housekeepingIn(stamp)) return false;
  return editIdOf(stamp) !== editIdOf(oldestStampOf(record));
}

import { groupBy, pickBy } from 'es-toolkit';
import { fieldStamp } from '../records/stamps';
import type { SyncedRecord } from '../records/types';
import type { Revision } from './revisions';
import { editIdOf } from './rewindRecord';

/**
 * The revision that created a record, for work that kept none: its oldest edit. `isOwnEdit` may
 * claim later edits for that work too, by the fields that they set.
 */
export function asCreated<E extends string>(
  record: SyncedRecord<E>,
  isOwnEdit?: (fields: string[]) => boolean,
): Revision<E> {
  const [oldest = ''] = Object.values(record.stamps).filter(editIdOf).sort();
  const fieldsByEdit =
    isOwnEdit &&
    groupBy(Object.keys(record.fields), (field) => editIdOf(fieldStamp(record, field)));
  const stamps = pickBy(
    record.stamps,
    (stamp) => stamp === oldest || Boolean(isOwnEdit?.(fieldsByEdit?.[editIdOf(stamp)] ?? [])),
  );
  return { after: { ...record, stamps: stamps as SyncedRecord<E>['stamps'] } };
}

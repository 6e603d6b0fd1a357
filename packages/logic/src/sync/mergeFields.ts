import { kindOf, type Change, type FieldValues, type SyncedRecord } from '@rafta/types';
import { fieldStamp, NEVER_SET, packStamps, stampOf } from './stamps';

/** The fields that take a change's own time when it leaves them out. */
const TIMES_OF_CREATION = ['addedAt', 'createdAt', 'updatedAt'];
const TIMES_OF_EDIT = ['updatedAt'];

function valuesOf(change: Change, isNew: boolean): FieldValues {
  const values = { ...change.set };
  const { shape } = kindOf(change.entity).schema;
  for (const field of isNew ? TIMES_OF_CREATION : TIMES_OF_EDIT) {
    if (field in shape) values[field] ??= change.at;
  }
  // It decides which five books a free reader keeps, so it is written once.
  if (!isNew) delete values.addedAt;
  return values;
}

/** The record after a change: field by field, the later stamp wins. */
export function mergeFields(current: SyncedRecord | undefined, change: Change): SyncedRecord {
  const fields: FieldValues = { ...kindOf(change.entity).defaults, ...current?.fields };
  const stamps: Record<string, string> = {};
  for (const field of Object.keys(fields)) {
    stamps[field] = current && field in current.fields ? fieldStamp(current, field) : NEVER_SET;
  }

  const stamp = stampOf(change);
  for (const [field, value] of Object.entries(valuesOf(change, !current))) {
    if (stamp <= (stamps[field] ?? NEVER_SET)) continue;
    fields[field] = value;
    stamps[field] = stamp;
  }
  return { entity: change.entity, id: change.entityId, fields, stamps: packStamps(stamps) };
}

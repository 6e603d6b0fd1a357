import { kindOf, type Change, type FieldValues, type SyncedRecord } from '@rafta/types';
import { fieldStamp, NEVER_SET, OTHER_FIELDS, packStamps, stampOf } from './stamps';

/** The fields that take a change's own time when it leaves them out. */
const TIMES_OF_CREATION = ['addedAt', 'createdAt', 'updatedAt'];
const TIMES_OF_EDIT = ['updatedAt'];

function valuesOf(change: Change, isNew: boolean): FieldValues {
  const values: FieldValues = Object.assign({}, change.set);
  const { shape } = kindOf(change.entity).schema;
  for (const field of isNew ? TIMES_OF_CREATION : TIMES_OF_EDIT) {
    if (field in shape) values[field] ??= change.at;
  }
  // It decides which five books a free reader keeps, so it is written once.
  if (!isNew) delete values.addedAt;
  return values;
}

/** A new record has nothing to compare, which matters when an import makes thousands. */
function created(change: Change): SyncedRecord {
  const { defaults } = kindOf(change.entity);
  const fields = valuesOf(change, true);
  const stamp = stampOf(change);
  const stamps: SyncedRecord['stamps'] = { [OTHER_FIELDS]: stamp };
  if ('text' in fields) stamps.text = stamp;
  for (const field in defaults) {
    if (field in fields) continue;
    fields[field] = defaults[field];
    stamps[field] = NEVER_SET;
  }
  return { entity: change.entity, id: change.entityId, fields, stamps };
}

/** The record after a change: field by field, the later stamp wins. */
export function mergeFields(current: SyncedRecord | undefined, change: Change): SyncedRecord {
  if (!current) return created(change);
  const fields: FieldValues = { ...kindOf(change.entity).defaults, ...current.fields };
  const stamps: Record<string, string> = {};
  for (const field of Object.keys(fields)) {
    stamps[field] = field in current.fields ? fieldStamp(current, field) : NEVER_SET;
  }

  const stamp = stampOf(change);
  for (const [field, value] of Object.entries(valuesOf(change, false))) {
    if (stamp <= (stamps[field] ?? NEVER_SET)) continue;
    fields[field] = value;
    stamps[field] = stamp;
  }
  return { entity: change.entity, id: change.entityId, fields, stamps: packStamps(stamps) };
}

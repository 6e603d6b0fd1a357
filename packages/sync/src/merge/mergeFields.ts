import { pick } from 'es-toolkit';
import type { Model } from '../records/model';
import { fieldStamp, NEVER_SET, OTHER_FIELDS, packStamps, stampOf } from '../records/stamps';
import { TRASH_FIELDS } from '../records/trashFields';
import type { Change, FieldValues, SyncedRecord } from '../records/types';
import { housekeepingStamp } from './housekeeping';

/** A record's values as they were entered, before any rule across fields. */
export const enteredFields = ({ fields, entered }: SyncedRecord<string>): FieldValues =>
  entered ? { ...fields, ...entered } : fields;

export function constrained<E extends string>(
  model: Model<E>,
  record: SyncedRecord<E>,
): SyncedRecord<E> {
  const { fields } = record;
  const shown = model.kinds[record.entity].constrain?.(fields);
  if (!shown) return record;
  return { ...record, fields: { ...fields, ...shown }, entered: pick(fields, Object.keys(shown)) };
}

function valuesOf<E extends string>(
  model: Model<E>,
  change: Change<E>,
  isNew: boolean,
): FieldValues {
  const { createdAtField, updatedAtField, immutableFields } = model.kinds[change.entity];
  const values: FieldValues = Object.assign({}, change.set);
  if (createdAtField && isNew) values[createdAtField] ??= change.at;
  const isEdit = (): boolean =>
    isNew || Object.keys(values).some((field) => !TRASH_FIELDS.includes(field));
  if (updatedAtField && isEdit()) values[updatedAtField] ??= change.at;
  if (immutableFields && !isNew) for (const field of immutableFields) delete values[field];
  return values;
}

function createRecord<E extends string>(model: Model<E>, change: Change<E>): SyncedRecord<E> {
  const { storedDefaults, protectedText } = model.kinds[change.entity];
  const fields = valuesOf(model, change, true);
  const stamp = stampOf(change);
  const stamps: Record<string, string> = { [OTHER_FIELDS]: stamp };
  if (protectedText && protectedText.field in fields) stamps[protectedText.field] = stamp;
  for (const field in storedDefaults) {
    if (field in fields) continue;
    fields[field] = storedDefaults[field];
    stamps[field] = NEVER_SET;
  }
  return { entity: change.entity, id: change.entityId, fields, stamps };
}

/** The record after a change: field by field, the later stamp wins. */
export function mergeFields<E extends string>(
  model: Model<E>,
  current: SyncedRecord<E> | undefined,
  change: Change<E>,
): SyncedRecord<E> {
  if (!current) return constrained(model, createRecord(model, change));
  const { storedDefaults, protectedText } = model.kinds[change.entity];
  const fields: FieldValues = { ...storedDefaults, ...enteredFields(current) };
  const stamps: Record<string, string> = {};
  for (const field in fields) stamps[field] = fieldStamp(current, field);

  const ownStamp = stampOf(change);
  const values = valuesOf(model, change, false);
  for (const field in values) {
    const stored = stamps[field] ?? NEVER_SET;
    const stamp = change.seen ? housekeepingStamp(change, field, stored) : ownStamp;
    if (stamp === null || stamp <= stored) continue;
    fields[field] = values[field];
    stamps[field] = stamp;
  }
  // Clients read the protected text's stamp by name, to send it as `base`.
  const packed = packStamps(stamps, protectedText?.field);
  return constrained(model, { entity: change.entity, id: change.entityId, fields, stamps: packed });
}

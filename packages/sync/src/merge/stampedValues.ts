// For a server that builds one record from parts of others, rather than by applying a change.
import type { Model } from '../records/model';
import { fieldStamp, NEVER_SET, packStamps } from '../records/stamps';
import type { FieldValues, RecordRef, SyncedRecord } from '../records/types';
import { constrained, enteredFields } from './mergeFields';

/** Each field's value as it was entered, with its stamp. */
export type StampedValues = Record<string, readonly [value: unknown, stamp: string]>;

export function stampedValues(record: SyncedRecord<string> | undefined): StampedValues {
  const values: StampedValues = {};
  const entered = record ? enteredFields(record) : {};
  for (const field in entered) values[field] = [entered[field], fieldStamp(record, field)];
  return values;
}

export function recordFrom<E extends string>(
  model: Model<E>,
  { entity, id }: RecordRef<E>,
  values: StampedValues,
): SyncedRecord<E> {
  const { storedDefaults, protectedText } = model.kinds[entity];
  const fields: FieldValues = { ...storedDefaults };
  const stamps: Record<string, string> = {};
  for (const field in fields) stamps[field] = NEVER_SET;
  for (const [field, value] of Object.entries(values)) [fields[field], stamps[field]] = value;
  return constrained(model, {
    entity,
    id,
    fields,
    stamps: packStamps(stamps, protectedText?.field),
  });
}

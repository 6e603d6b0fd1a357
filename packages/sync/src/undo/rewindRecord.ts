import { isEqual } from 'es-toolkit';
import { enteredFields } from '../merge/mergeFields';
import type { Model } from '../records/model';
import { editIdOf, fieldStamp, NEVER_SET } from '../records/stamps';
import type { FieldValues, SyncedRecord } from '../records/types';
import type { Revision } from './revisions';

const stampIn = (record: SyncedRecord<string>, field: string): string =>
  field in record.fields ? fieldStamp(record, field) : NEVER_SET;

interface Rewound {
  /** The earlier values of the fields that nothing else has edited since. */
  values: FieldValues;
  /** Whether the revisions did no more than housekeeping. */
  isHousekeeping: boolean;
  /** Whether a field that they changed has another edit's value now. */
  isOverwritten: boolean;
  /** Whether any field at all has been edited since. */
  isEdited: boolean;
}

/** Walks back through one record's revisions, which are given oldest first. */
export function rewindRecord<E extends string>(
  model: Model<E>,
  current: SyncedRecord<E>,
  revisions: readonly Revision<E>[],
): Rewound {
  const { defaults, updatedAtField } = model.kinds[current.entity];
  const valueIn = (record: SyncedRecord<E>, field: string): unknown =>
    field in record.fields ? enteredFields(record)[field] : (defaults[field] ?? null);
  const rewoundStamps: Record<string, string> = {};
  const lastEditOf = (field: string): string =>
    editIdOf(rewoundStamps[field] ?? stampIn(current, field));

  const values: FieldValues = {};
  let [isHousekeeping, isOverwritten, earliest] = [true, false, current];
  for (const { before, after } of [...revisions].reverse()) {
    earliest = before ?? after;
    if (!before) break;
    for (const field of Object.keys(after.fields)) {
      const [oldStamp, newStamp] = [stampIn(before, field), stampIn(after, field)];
      const oldValue = valueIn(before, field);
      const differsIn = (record: SyncedRecord<E>): boolean =>
        !isEqual(valueIn(record, field), oldValue);
      // A sibling rule changes a value and leaves its stamp.
      if (oldStamp === newStamp && !differsIn(after)) continue;

      const wasEdit = oldStamp === newStamp || editIdOf(oldStamp) !== editIdOf(newStamp);
      if (wasEdit) isHousekeeping = false;
      if (lastEditOf(field) === editIdOf(newStamp)) {
        values[field] = oldValue;
        rewoundStamps[field] = oldStamp;
      } else if (wasEdit && field !== updatedAtField && differsIn(after) && differsIn(current)) {
        isOverwritten = true;
      }
    }
  }
  const known = new Set([NEVER_SET, ...Object.values(earliest.stamps)].map(editIdOf));
  const isEdited = Object.keys(current.fields).some((field) => !known.has(lastEditOf(field)));
  return { values, isHousekeeping, isOverwritten, isEdited };
}

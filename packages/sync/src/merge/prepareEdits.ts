import { isEqual } from 'es-toolkit';
import type { Model } from '../records/model';
import { Overlay } from '../records/Overlay';
import { Refusal, RefusedError } from '../records/Refusal';
import { fieldStamp } from '../records/stamps';
import { isTrashed, TRASH_FIELDS } from '../records/trashFields';
import type { Change, Edit, RecordSource, SyncedRecord } from '../records/types';
import { admitChange, type AdmissionPolicy } from './admitChange';
import { withPriority } from './housekeeping';
import { enteredFields } from './mergeFields';
import { parseEdit } from './parseChange';

/** Turns edits into valid changes, stamped a millisecond apart so that they keep their order. */
export function stampEdits<E extends string>(
  model: Model<E>,
  edits: readonly Edit<E>[],
  firstTime: number,
): Change<E>[] {
  return edits.map((edit, index) => {
    const change = parseEdit(model, edit, new Date(firstTime + index).toISOString());
    if (change instanceof Refusal) throw new RefusedError(change);
    return change;
  });
}

/** Adds to a change what it needs from the record that it was made on. */
function completeChange<E extends string>(
  model: Model<E>,
  { set = {}, seen }: Change<E>,
  current: SyncedRecord<E>,
): void {
  const { fieldGroups = [], defaults } = model.kinds[current.entity];
  if (seen) {
    // So an undone move keeps its order, though another device renumbers the shelf that it left.
    const setTogether = fieldGroups.filter((group) => group.every((name) => name in set)).flat();
    for (const field of Object.keys(set)) {
      const stamp = fieldStamp(current, field);
      seen[field] = setTogether.includes(field) ? withPriority(stamp) : stamp;
    }
    return;
  }
  // Rules cannot see the trash, so such an edit makes the record again, as under a derived id.
  if (isTrashed(current) && !TRASH_FIELDS.some((field) => field in set)) set.trashedAt = null;
  const entered = enteredFields(current);
  for (const field of fieldGroups.filter((group) => group.some((name) => name in set)).flat()) {
    if (!(field in set)) set[field] = field in entered ? entered[field] : defaults[field];
  }
}

/** Forms, imports and archives name every field, but a new record need not store the unused ones. */
function dropSparseDefaults<E extends string>(
  model: Model<E>,
  { entity, set = {} }: Change<E>,
): void {
  const { sparseFields = [], defaults } = model.kinds[entity];
  for (const field of sparseFields) {
    if (field in set && isEqual(set[field], defaults[field])) delete set[field];
  }
}

/** Works out what a device's edits would do, leaving `source` as it is. One refusal stops all. */
export function prepareEdits<E extends string>(
  model: Model<E>,
  source: RecordSource<E>,
  edits: readonly Edit<E>[],
  firstTime: number,
  policies: readonly AdmissionPolicy<E>[],
): { changes: Change<E>[]; overlay: Overlay<E> } {
  const changes = stampEdits(model, edits, firstTime);
  const overlay = new Overlay(model, source);
  for (const change of changes) {
    const current = overlay.record(change.entity, change.entityId);
    if (current) completeChange(model, change, current);
    else dropSparseDefaults(model, change);
    if (!current && change.set) change.isNew = true;
    const textField = model.kinds[change.entity].protectedText?.field;
    if (textField && change.set?.[textField] !== undefined) {
      change.base ??= fieldStamp(source.record(change.entity, change.entityId), textField);
    }
    const refusal = admitChange(model, overlay, change, policies);
    if (refusal) throw new RefusedError(refusal);
  }
  return { changes, overlay };
}

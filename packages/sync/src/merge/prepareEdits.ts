import type { Model } from '../records/model';
import { Overlay } from '../records/Overlay';
import { Refusal, RefusedError } from '../records/Refusal';
import { fieldStamp } from '../records/stamps';
import type { Change, Edit, RecordSource } from '../records/types';
import { admitChange, type AdmissionPolicy } from './admitChange';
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
    const textField = model.kinds[change.entity].protectedText?.field;
    if (textField && change.set?.[textField] !== undefined) {
      change.base ??= fieldStamp(source.record(change.entity, change.entityId), textField);
    }
    const refusal = admitChange(model, overlay, change, policies);
    if (refusal) throw new RefusedError(refusal);
  }
  return { changes, overlay };
}

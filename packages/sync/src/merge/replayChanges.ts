import { isEqual, pick, pickBy, sortBy } from 'es-toolkit';
import type { Model } from '../records/model';
import { fieldStamp, latestTime, parseStamp, stampOf } from '../records/stamps';
import type { Change, FieldValues, SyncedRecord } from '../records/types';
import { housekeepingIn } from './housekeeping';
import { enteredFields } from './mergeFields';

/** The changes that stamped these values: edits, oldest first, and the housekeeping after them. */
function changesBehind<E extends string>(
  record: SyncedRecord<E>,
  values: FieldValues,
): Record<'edits' | 'housekeeping', Change<E>[]> {
  const target = { entity: record.entity, entityId: record.id };
  const edits = new Map<string, Change<E>>();
  const housekeeping = new Map<string, Change<E>>();
  for (const [field, value] of Object.entries(values)) {
    const stamp = fieldStamp(record, field);
    const { id, at } = parseStamp(stamp);
    if (id) edits.set(id, { ...target, id, at, set: { ...edits.get(id)?.set, [field]: value } });

    const later = housekeepingIn(stamp);
    if (!later) continue;
    const { set, seen } = housekeeping.get(later.id) ?? {};
    housekeeping.set(later.id, {
      ...target,
      ...later,
      set: { ...set, [field]: value },
      seen: { ...seen, [field]: later.seen },
    });
  }
  return {
    edits: sortBy([...edits.values()], [stampOf]),
    housekeeping: [...housekeeping.values()],
  };
}

/** The changes that rebuild a record, with its stamps, on a server that lost it. */
export function replayChanges<E extends string>(
  model: Model<E>,
  record: SyncedRecord<E>,
): Change<E>[] {
  const { entity, id } = record;
  const derived = (purpose: string): Change<E> => ({
    id: model.derivedId(purpose, entity, id),
    entity,
    entityId: id,
    at: new Date(latestTime([record])).toISOString(),
  });
  if (record.deleted) return [{ ...derived('deletion'), delete: true }];

  // Defaults stay out, so that they still yield to any edit. A sibling rule leaves no stamp.
  const { defaults } = model.kinds[entity];
  const wasSet = (value: unknown, field: string): boolean =>
    fieldStamp(record, field)
      ? parseStamp(fieldStamp(record, field)).id !== ''
      : !isEqual(value, defaults[field]);
  const values = enteredFields(record);
  const { edits, housekeeping } = changesBehind(record, values);
  // The oldest change carries every field, since it may have to create the record.
  const [oldest = derived('creation'), ...later] = edits;
  const creation = { ...oldest, set: pickBy(values, wasSet), ...pick(record, ['replaced']) };
  return [creation, ...later, ...housekeeping];
}

import { isEqual, pickBy } from 'es-toolkit';
import type { Model } from '../records/model';
import { fieldStamp, latestTime, parseStamp, stampOf } from '../records/stamps';
import type { Change, FieldValues, SyncedRecord } from '../records/types';
import { housekeepingIn } from './housekeeping';
import { enteredFields } from './mergeFields';

/** A newer version's kind has no entry. */
const kindOf = <E extends string>(model: Model<E>, entity: E): Model<E>['kinds'][E] | undefined =>
  model.kinds[entity];

/** A newer version's field, in a kind that this version knows. */
function isNewerField<E extends string>(model: Model<E>, entity: E, field: string): boolean {
  const kind = kindOf(model, entity);
  return kind !== undefined && !(field in kind.schema.shape);
}

const compareText = (a: string, b: string): number => Number(a > b) - Number(a < b);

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
    edits: [...edits.values()].sort((a, b) => compareText(stampOf(a), stampOf(b))),
    housekeeping: [...housekeeping.values()],
  };
}

function changesToRebuild<E extends string>(model: Model<E>, record: SyncedRecord<E>): Change<E>[] {
  const { entity, id } = record;
  const derived = (purpose: string): Change<E> => ({
    id: model.derivedId(purpose, entity, id),
    entity,
    entityId: id,
    at: new Date(latestTime([record])).toISOString(),
  });
  if (record.deleted) return [{ ...derived('deletion'), delete: true }];

  // Defaults stay out, so that they still yield to any edit. A sibling rule leaves no stamp.
  const defaults = kindOf(model, entity)?.defaults;
  const wasSet = (value: unknown, field: string): boolean =>
    fieldStamp(record, field)
      ? parseStamp(fieldStamp(record, field)).id !== ''
      : defaults !== undefined && !isEqual(value, defaults[field]);
  const values = pickBy(enteredFields(record), (_, field) => !isNewerField(model, entity, field));
  const { edits, housekeeping } = changesBehind(record, values);
  // The oldest change carries every field, since it may have to create the record.
  const [oldest = derived('creation'), ...later] = edits;
  return [{ ...oldest, set: pickBy(values, wasSet) }, ...later, ...housekeeping];
}

/** These go apart, under ids of their own, since they may refer to a record of any kind. */
function changesToNewerFields<E extends string>(
  model: Model<E>,
  record: SyncedRecord<E>,
): Change<E>[] {
  const { edits, housekeeping } = changesBehind(
    record,
    pickBy(enteredFields(record), (_, field) => isNewerField(model, record.entity, field)),
  );
  return [...edits, ...housekeeping].map((change) => ({
    ...change,
    id: model.derivedId('newerFields', change.id, ...Object.keys(change.set ?? {})),
  }));
}

/** Targets before their referrers. A newer version's kinds come after the others, oldest first. */
function replayOrder<E extends string>(model: Model<E>, record: SyncedRecord<E>): string {
  const kind = kindOf(model, record.entity);
  if (!kind) return `newer/${changesBehind(record, record.fields).edits[0]?.at ?? ''}`;
  const rank = String(model.entities.indexOf(record.entity)).padStart(3, '0');
  const withinKind = kind.replayOrderField && record.fields[kind.replayOrderField];
  return `${rank}/${String(withinKind ?? '')}`;
}

/** The changes that rebuild these records, with their stamps, on a server that lost them. */
export function replayChanges<E extends string>(
  model: Model<E>,
  records: readonly SyncedRecord<E>[],
): Change<E>[] {
  const live = records
    .filter(({ deleted }) => !deleted)
    .map((record) => ({ record, order: replayOrder(model, record) }))
    .sort((a, b) => compareText(a.order, b.order))
    .map(({ record }) => record);
  // Deletions go last, so that none cascades to what has moved away.
  const deletions = records.filter(({ deleted }) => deleted);
  return [
    live.flatMap((record) => changesToRebuild(model, record)),
    live.flatMap((record) => changesToNewerFields(model, record)),
    deletions.flatMap((record) => changesToRebuild(model, record)),
  ].flat();
}

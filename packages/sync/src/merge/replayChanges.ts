import type { Model } from '../records/model';
import { fieldStamp, latestTime, NEVER_SET, parseStamp } from '../records/stamps';
import type { Change, FieldValues, SyncedRecord } from '../records/types';

function changesToRebuild<E extends string>(model: Model<E>, record: SyncedRecord<E>): Change<E>[] {
  const target = { entity: record.entity, entityId: record.id };
  const derived = (purpose: string): Change<E> => ({
    ...target,
    id: model.derivedId(purpose, record.entity, record.id),
    at: new Date(latestTime([record])).toISOString(),
  });
  if (record.deleted) return [{ ...derived('deletion'), delete: true }];

  const byStamp = new Map<string, FieldValues>();
  for (const [field, value] of Object.entries(record.fields)) {
    const stamp = fieldStamp(record, field);
    if (stamp !== NEVER_SET) byStamp.set(stamp, { ...byStamp.get(stamp), [field]: value });
  }
  // A record that holds only defaults has no stamped field, but must still be created.
  if (byStamp.size === 0) return [{ ...derived('creation'), set: {} }];
  // The oldest change carries every field, since it may have to create the record.
  return [...byStamp.keys()].sort().map((stamp, index) => ({
    ...target,
    ...parseStamp(stamp),
    set: index === 0 ? record.fields : byStamp.get(stamp),
  }));
}

/** Targets before their referrers. Deletions last, so that none cascades to what has moved away. */
function replayOrder<E extends string>(
  model: Model<E>,
  { entity, deleted, fields }: SyncedRecord<E>,
): string {
  const rank = deleted ? model.entities.length : model.entities.indexOf(entity);
  const { replayOrderField } = model.kinds[entity];
  const withinKind = replayOrderField && fields[replayOrderField];
  return `${String(rank).padStart(3, '0')}/${String(withinKind ?? '')}`;
}

/** The changes that rebuild these records, with their stamps, on a server that lost them. */
export function replayChanges<E extends string>(
  model: Model<E>,
  records: readonly SyncedRecord<E>[],
): Change<E>[] {
  return records
    .map((record) => ({ record, order: replayOrder(model, record) }))
    .sort((a, b) => Number(a.order > b.order) - Number(a.order < b.order))
    .flatMap(({ record }) => changesToRebuild(model, record));
}

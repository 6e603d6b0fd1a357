import { ENTITIES, type Change, type FieldValues, type SyncedRecord } from '@rafta/types';
import { derivedId } from '../ids';
import { fieldStamp, latestTime, NEVER_SET, partsOf } from './stamps';

function changesBehind(record: SyncedRecord): Change[] {
  const target = { entity: record.entity, entityId: record.id };
  if (record.deleted) {
    const id = derivedId('deletion', record.entity, record.id);
    return [{ ...target, id, at: new Date(latestTime([record])).toISOString(), delete: true }];
  }

  const byStamp = new Map<string, FieldValues>();
  for (const [field, value] of Object.entries(record.fields)) {
    const stamp = fieldStamp(record, field);
    if (stamp !== NEVER_SET) byStamp.set(stamp, { ...byStamp.get(stamp), [field]: value });
  }
  // The oldest change carries every field, since it may have to create the record.
  return [...byStamp.keys()].sort().map((stamp, index) => ({
    ...target,
    ...partsOf(stamp),
    set: index === 0 ? record.fields : byStamp.get(stamp),
  }));
}

/** Parents first, books as they were added, and deletions once all has moved out of their way. */
function replayOrder({ entity, deleted, fields }: SyncedRecord): string {
  const rank = deleted ? ENTITIES.length : ENTITIES.indexOf(entity);
  return `${String(rank).padStart(3, '0')}/${String(fields.addedAt ?? '')}`;
}

/** The changes that rebuild these records, with their stamps, on a server that lost them. */
export function replayChanges(records: readonly SyncedRecord[]): Change[] {
  return records
    .map((record) => ({ record, order: replayOrder(record) }))
    .sort((a, b) => Number(a.order > b.order) - Number(a.order < b.order))
    .flatMap(({ record }) => changesBehind(record));
}

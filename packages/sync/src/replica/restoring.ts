import { isEqual, partition, sortBy } from 'es-toolkit';
import { enteredFields } from '../merge/mergeFields';
import type { Model } from '../records/model';
import { latestTime } from '../records/stamps';
import type { Change, SyncedRecord } from '../records/types';

/** Targets before their referrers. Deletions last, so that none cascades to what has moved away. */
function inRestoringOrder<E extends string>(
  model: Model<E>,
  records: readonly SyncedRecord<E>[],
): SyncedRecord<E>[] {
  const [deleted, live] = partition(records, (record) => record.deleted === true);
  const byId = new Map<unknown, SyncedRecord<E>>(live.map((record) => [record.id, record]));
  const visited = new Set<SyncedRecord<E>>();
  const ordered: SyncedRecord<E>[] = [];
  // A newer version's references are not in the model, so any value that is an id counts as one.
  function add(record: SyncedRecord<E> | undefined): void {
    if (!record || visited.has(record)) return;
    visited.add(record);
    for (const value of Object.values(enteredFields(record))) add(byId.get(value));
    ordered.push(record);
  }

  for (const entity of model.entities) {
    const field = model.kinds[entity].replayOrderField;
    const ofKind = live.filter((record) => record.entity === entity);
    (field ? sortBy(ofKind, [({ fields }) => fields[field]]) : ofKind).forEach(add);
  }
  live.forEach(add);
  return ordered.concat(deleted);
}

/**
 * The changes that send back what this device held and the server no longer gives. The server tells
 * by each seal whether it lost that record, or has replaced it since.
 */
export function restoringChanges<E extends string>(
  model: Model<E>,
  replaced: readonly { held: SyncedRecord<E>; pulled: SyncedRecord<E> | undefined }[],
): Change<E>[] {
  const records = replaced
    .filter(({ held, pulled }) => !isEqual(held.stamps, pulled?.stamps))
    .map(({ held }) => held);
  return inRestoringOrder(model, records).map((record) => {
    const { entity, id: entityId, deleted, fields, ...restores } = record;
    const at = new Date(latestTime([record])).toISOString();
    const content = deleted ? { delete: deleted } : { set: fields };
    return { id: model.newId(), entity, entityId, at, ...content, restores };
  });
}

/** The record that a change sends back, if it is such a change. */
export const restoredRecord = <E extends string>(change: Change<E>): SyncedRecord<E> | undefined =>
  change.restores && {
    entity: change.entity,
    id: change.entityId,
    ...(change.delete && { deleted: true }),
    fields: change.set ?? {},
    ...change.restores,
  };

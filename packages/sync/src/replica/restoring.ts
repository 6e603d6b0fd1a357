import { isEqual, uniq } from 'es-toolkit';
import { replayChanges } from '../merge/replayChanges';
import type { Model } from '../records/model';
import { recordKey } from '../records/Overlay';
import { latestTime } from '../records/stamps';
import type { Change, SyncedRecord } from '../records/types';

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
  const keys = replayChanges(model, records).map((each) => recordKey(each.entity, each.entityId));
  const ranks = new Map(uniq(keys).map((key, rank) => [key, rank]));
  const rankOf = ({ entity, id }: SyncedRecord<E>): number => ranks.get(recordKey(entity, id)) ?? 0;
  return records
    .sort((a, b) => rankOf(a) - rankOf(b))
    .map((record) => {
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

import type { AdmissionPolicy } from '../merge/admitChange';
import type { Model } from '../records/model';
import { fieldStamp, stampOf } from '../records/stamps';
import { isLive, isTrashed } from '../records/trashFields';
import type { Change, Edit, RecordSource, SyncedRecord } from '../records/types';
import { contentsOf } from '../records/ownership';
import { markOf, seenChanges } from './unseenWork';

export const trashEdit = <E extends string>(
  model: Model<E>,
  source: RecordSource<E>,
  record: SyncedRecord<E>,
  at: string,
): Edit<E> => ({
  entity: record.entity,
  entityId: record.id,
  set: { trashedAt: at, seenAtTrash: seenChanges(model, source, record) },
});

export const restoreEdit = <E extends string>({ entity, id }: SyncedRecord<E>): Edit<E> => ({
  entity,
  entityId: id,
  set: { trashedAt: null, seenAtTrash: null },
});

/** What `isLive` will say of the record once the change has merged. */
export function isLiveAfter(
  current: SyncedRecord<string> | undefined,
  change: Change<string>,
): boolean {
  if (!change.set || current?.deleted) return false;
  const { trashedAt } = change.set;
  if (!current || !('trashedAt' in current.fields)) return !trashedAt;
  const wins = trashedAt !== undefined && stampOf(change) > fieldStamp(current, 'trashedAt');
  return wins ? trashedAt === null : isLive(current);
}

/** Differs whenever a protected text in the record or its contents does. */
function textsFingerprint<E extends string>(
  model: Model<E>,
  source: RecordSource<E>,
  record: SyncedRecord<E>,
): string {
  const marks = [record, ...contentsOf(model, source, record)].flatMap((each) => {
    const field = model.kinds[each.entity].protectedText?.field;
    return field && each.fields[field] ? markOf(fieldStamp(each, field)) : [];
  });
  return marks.length > 0 ? model.derivedId(marks.sort().join()) : '';
}

/** Deletes a trashed record for good, unless `PurgeGuard` finds that it has changed meanwhile. */
export const purgeEdit = <E extends string>(
  model: Model<E>,
  source: RecordSource<E>,
  record: SyncedRecord<E>,
): Edit<E> => ({
  entity: record.entity,
  entityId: record.id,
  delete: true,
  base: textsFingerprint(model, source, record),
});

/**
 * On a server: a purge does nothing to a record that another device has restored or written in.
 * The record then returns to the device that purged it. A deletion with no `base` is not checked.
 */
export class PurgeGuard<E extends string> implements AdmissionPolicy<E, never> {
  constructor(private readonly model: Model<E>) {}

  amend(source: RecordSource<E>, change: Change<E>): Change<E> {
    if (!change.delete || change.base === undefined) return change;
    const { id, entity, entityId, at } = change;
    const record = source.record(entity, entityId);
    if (!record || record.deleted) return change;
    const isAsSeen =
      isTrashed(record) && textsFingerprint(this.model, source, record) === change.base;
    return isAsSeen ? change : { id, entity, entityId, at, set: {} };
  }
}

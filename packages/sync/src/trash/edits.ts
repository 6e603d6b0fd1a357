import { compact, difference, uniq } from 'es-toolkit';
import type { AdmissionPolicy } from '../merge/admitChange';
import type { Model } from '../records/model';
import { fieldStamp, markOf, stampOf } from '../records/stamps';
import { isLive, isTrashed, TRASH_FIELDS } from '../records/trashFields';
import type { Change, Edit, FieldValues, RecordSource, SyncedRecord } from '../records/types';
import { contentsOf } from '../records/ownership';
import { seenChanges } from './unseenWork';

/** As many as fit in `base`. Hashing them would slow the emptying of a large trash. */
const MAX_UNHASHED_MARKS = 12;

/** Few records ever need the field, so it is written only where it changes. */
const autoTrashedField = ({ fields }: SyncedRecord<string>, autoTrashed: boolean): FieldValues =>
  autoTrashed === Boolean(fields.autoTrashed) ? {} : { autoTrashed };

export const trashEdit = <E extends string>(
  model: Model<E>,
  source: RecordSource<E>,
  record: SyncedRecord<E>,
  at: string,
  { auto = false } = {},
): Edit<E> => ({
  entity: record.entity,
  entityId: record.id,
  set: {
    trashedAt: at,
    seenAtTrash: seenChanges(model, source, record),
    ...autoTrashedField(record, auto),
  },
});

export const restoreEdit = <E extends string>(record: SyncedRecord<E>): Edit<E> => ({
  entity: record.entity,
  entityId: record.id,
  set: { trashedAt: null, seenAtTrash: null, ...autoTrashedField(record, false) },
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

/** Differs whenever a reader has edited the record or its contents, beyond trashing or restoring. */
function editsFingerprint<E extends string>(
  model: Model<E>,
  source: RecordSource<E>,
  record: SyncedRecord<E>,
): string {
  const stamps = [record, ...contentsOf(model, source, record)].flatMap((each) =>
    difference(Object.keys(each.fields), TRASH_FIELDS).map((field) => fieldStamp(each, field)),
  );
  const marks = compact(uniq(uniq(stamps).map(markOf))).sort();
  return marks.length > MAX_UNHASHED_MARKS ? model.derivedId(marks.join()) : marks.join();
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
  base: editsFingerprint(model, source, record),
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
      isTrashed(record) && editsFingerprint(this.model, source, record) === change.base;
    return isAsSeen ? change : { id, entity, entityId, at, set: {} };
  }
}

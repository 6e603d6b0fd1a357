import { pick } from 'es-toolkit';
import { targetId, type Reference } from '../records/model';
import { editIdOf, fieldStamp, OTHER_FIELDS } from '../records/stamps';
import type { Change, RecordRef, SyncedRecord } from '../records/types';

/** The code under which a device lists a detached part among its refusals. No server sends it. */
export const DETACHED = 'reference_detached';

/**
 * The references that an accepted change set, and that stand empty because their target was deleted
 * for good. `ownDeletions` are the ids of this device's deleting changes, which its reader knows of.
 */
export function detachedPart<E extends string>(
  change: Change<E>,
  references: readonly Reference<E>[],
  records: { get(ref: RecordRef<E>): SyncedRecord<E> | undefined },
  ownDeletions: ReadonlySet<string>,
): Change<E> | undefined {
  const record = records.get({ entity: change.entity, id: change.entityId });
  if (!change.set || !record || record.fields.trashedAt) return undefined;

  const detached = references.filter(({ entity, field, reportIfDetached }) => {
    const id = targetId(change.set, field);
    if (!reportIfDetached || id === null || record.fields[field] !== null) return false;
    const target = records.get({ entity, id });
    return (
      target?.deleted &&
      editIdOf(fieldStamp(record, field)) === change.id &&
      !ownDeletions.has(editIdOf(fieldStamp(target, OTHER_FIELDS)))
    );
  });
  if (detached.length === 0) return undefined;
  const fields = detached.map(({ field }) => field);
  return { ...pick(change, ['id', 'entity', 'entityId', 'at']), set: pick(change.set, fields) };
}

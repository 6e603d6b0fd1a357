import type { Change, RecordSource } from '../records/types';

interface Refused<E extends string> {
  change: Change<E>;
  refused: string;
}

/** A refused change, with the later ones that cannot be accepted until it is. */
interface RefusalGroup<E extends string> {
  code: string;
  changes: [cause: Change<E>, ...dependents: Change<E>[]];
}

/** The refusals that end once a missing record arrives. */
export const MISSING_RECORD_CODES: readonly string[] = ['unknown_record', 'unknown_reference'];

function missingIds<E extends string>(
  { change, refused }: Refused<E>,
  source: RecordSource<E> | undefined,
  neverCreated: ReadonlySet<unknown>,
): unknown[] {
  // Any value may be the reference, so this also serves kinds that only a newer version knows.
  const values = Object.values(change.set ?? {});
  if (refused === 'unknown_reference') return values;
  const deleted = refused === 'record_deleted' ? [change.entityId, ...values] : [];
  const isMissing = source && !source.record(change.entity, change.entityId);
  const own = refused === 'unknown_record' || isMissing ? [change.entityId] : [];
  return [...own, ...deleted.filter((id) => neverCreated.has(id))];
}

/**
 * Groups a queue's refusals, in order, from their codes alone. With `source`, an edit of a record
 * that it lacks joins that record's refused creation, whatever the edit's own code.
 */
export function groupRefusals<E extends string>(
  entries: readonly Refused<E>[],
  source?: RecordSource<E>,
): RefusalGroup<E>[] {
  const groups: RefusalGroup<E>[] = [];
  const byRecordId = new Map<unknown, RefusalGroup<E>>();
  const neverCreated = new Set<unknown>();
  for (const entry of entries) {
    const { change, refused: code } = entry;
    let group = byRecordId.get(
      missingIds(entry, source, neverCreated).find((id) => byRecordId.has(id)),
    );
    if (group) group.changes.push(change);
    else groups.push((group = { code, changes: [change] }));
    if (!byRecordId.has(change.entityId)) byRecordId.set(change.entityId, group);
    if (change.isNew) neverCreated.add(change.entityId);
  }
  return groups;
}

import { compact, isEqual, partition, sortBy, uniq } from 'es-toolkit';
import { enteredFields } from '../merge/mergeFields';
import type { Model } from '../records/model';
import { recordKey } from '../records/Overlay';
import { latestTime } from '../records/stamps';
import { isTrashed } from '../records/trashFields';
import type { Change, SyncedRecord } from '../records/types';
import type { Replacement } from './ConfirmedRecords';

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

type Revival = NonNullable<Change<string>['revives']>;

const eitherOf = (revivals: Revival[]): Revival =>
  revivals.every(({ ifLost }) => ifLost)
    ? { ifLost: uniq(revivals.flatMap(({ ifLost = [] }) => ifLost)) }
    : {};

/** Passes each revival on to what belongs to its record, and to what refers to any of that. */
function withDependents<E extends string>(
  model: Model<E>,
  held: readonly SyncedRecord<E>[],
  roots: ReadonlyMap<SyncedRecord<E>, Revival>,
): Map<SyncedRecord<E>, Revival> {
  const revivals = new Map<SyncedRecord<E>, Revival>();
  const byTargetId = new Map<unknown, Revival>();
  for (const record of roots.size > 0 ? inRestoringOrder(model, held) : []) {
    const links = Object.entries(enteredFields(record)).filter(([, id]) => byTargetId.has(id));
    const causes = compact([roots.get(record), ...links.map(([, id]) => byTargetId.get(id))]);
    if (causes.length === 0) continue;
    revivals.set(record, eitherOf(causes));

    const references = record.entity in model.kinds ? model.kinds[record.entity].references : [];
    const detaches = (field: string): boolean =>
      references.some((each) => each.field === field && each.onDelete === 'detach');
    if (roots.has(record) || links.some(([field]) => !detaches(field))) {
      byTargetId.set(record.id, eitherOf(causes));
    }
  }
  return revivals;
}

/** The keys of the records that these changes take out of the trash. */
export const untrashedBy = (changes: readonly Change<string>[]): Set<string> =>
  new Set(
    changes
      .filter(({ set, restores }) => set?.trashedAt === null && !restores)
      .map(({ entity, entityId }) => recordKey(entity, entityId)),
  );

/**
 * The changes that send back what this device held and the server no longer gives: after a rollback
 * all of it, and otherwise what was deleted from the trash though the queue takes it out. The server
 * tells by each seal whether it lost that record, or has replaced it since.
 */
export function restoringChanges<E extends string>(
  model: Model<E>,
  replaced: readonly Replacement<E>[],
  { rolledBack, untrashed }: { rolledBack: boolean; untrashed: ReadonlySet<string> },
): Change<E>[] {
  const roots = new Map<SyncedRecord<E>, Revival>();
  for (const { held, pulled } of replaced) {
    if ((pulled && !pulled.deleted) || !('trashedAt' in held.fields)) continue;
    if (isTrashed(held) && untrashed.has(recordKey(held.entity, held.id))) roots.set(held, {});
    // A server that went back in time may have counted the 30 days from an earlier deletion.
    else if (rolledBack && held.seal) roots.set(held, { ifLost: [held.seal] });
  }
  const revivals = withDependents(
    model,
    replaced.map(({ held }) => held),
    roots,
  );
  const records = replaced
    .filter(
      ({ held, pulled }) =>
        revivals.has(held) || (rolledBack && !isEqual(held.stamps, pulled?.stamps)),
    )
    .map(({ held }) => held);
  return inRestoringOrder(model, records).map((record) => {
    const { entity, id: entityId, deleted, fields, ...restores } = record;
    const at = new Date(latestTime([record])).toISOString();
    const content = deleted ? { delete: deleted } : { set: fields };
    const revives = revivals.get(record);
    return { id: model.newId(), entity, entityId, at, ...content, restores, revives };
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

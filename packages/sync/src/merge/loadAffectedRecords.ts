import { targetId, type Model } from '../records/model';
import { Overlay } from '../records/Overlay';
import { ownerIds } from '../records/ownership';
import type { Edit, RecordSource, SyncedRecord } from '../records/types';
import { enteredFields } from './mergeFields';

/** One account's records in the server's storage. A list of ids may be empty, or repeat one. */
export interface RecordLoader<E extends string> {
  /** Tombstones included. */
  byIds(entity: E, ids: string[]): Promise<SyncedRecord<E>[]>;
  referringTo(targetIds: string[], only?: E): Promise<SyncedRecord<E>[]>;
}

function idsNamedIn<E extends string>(
  model: Model<E>,
  changes: readonly Edit<E>[],
): Map<E, string[]> {
  const ids = new Map(model.entities.map((entity): [E, string[]] => [entity, []]));
  for (const { entity, entityId, set } of changes) {
    ids.get(entity)?.push(entityId);
    for (const reference of model.kinds[entity].references) {
      const id = targetId(set, reference.field);
      if (id !== null) ids.get(reference.entity)?.push(id);
    }
  }
  return ids;
}

/** Loads what these records belong to, all the way up, since any of those may be trashed. */
async function loadOwners<E extends string>(
  model: Model<E>,
  loader: RecordLoader<E>,
  loaded: Overlay<E>,
  records: readonly Pick<SyncedRecord<E>, 'entity' | 'fields'>[],
): Promise<void> {
  const owners = records.flatMap((record) => ownerIds(model, record));
  if (owners.length === 0) return;
  const missing = owners.filter(({ entity, id }) => !loaded.record(entity, id));
  for (const entity of new Set(missing.map((owner) => owner.entity))) {
    const ids = missing.filter((owner) => owner.entity === entity).map(({ id }) => id);
    for (const owner of await loader.byIds(entity, ids)) loaded.put(owner);
  }
  const found = new Set(owners.flatMap(({ entity, id }) => loaded.record(entity, id) ?? []));
  await loadOwners(model, loader, loaded, [...found]);
}

/** Loads, in a few queries, every record that applying these changes may read, and their owners. */
export async function loadAffectedRecords<E extends string>(
  model: Model<E>,
  loader: RecordLoader<E>,
  changes: readonly Edit<E>[],
): Promise<RecordSource<E>> {
  const loaded = new Overlay(model);
  for (const [entity, ids] of idsNamedIn(model, changes)) {
    if (ids.length === 0) continue;
    const named = await loader.byIds(entity, ids);
    for (const record of named) loaded.put(record);

    const { constrain, references, siblingRule } = model.kinds[entity];
    // A reference that a rule hides, already or after an earlier change, may show again.
    const mayHide = constrain ? named.filter(({ entered }) => entered || changes.length > 1) : [];
    for (const { entity: target, field } of references) {
      const ids = mayHide.flatMap((record) => targetId(enteredFields(record), field) ?? []);
      if (ids.length > 0) for (const record of await loader.byIds(target, ids)) loaded.put(record);
    }

    if (!siblingRule) continue;
    const sharedTargets = changes
      .filter((change) => change.entity === entity && change.set)
      .flatMap(({ entityId, set }) => [loaded.record(entity, entityId)?.fields, set])
      .flatMap((fields) => targetId(fields, siblingRule.field) ?? []);
    for (const sibling of await loader.referringTo(sharedTargets, entity)) loaded.put(sibling);
  }

  const changed = changes.flatMap(({ entity, entityId, set }) =>
    [set, loaded.record(entity, entityId)?.fields].map((fields = {}) => ({ entity, fields })),
  );
  await loadOwners(model, loader, loaded, changed);

  const isTarget = (entity: E): boolean => model.kinds[entity].referencedBy.length > 0;
  const continuesCascade = (entity: E): boolean =>
    isTarget(entity) &&
    model.kinds[entity].references.some(({ onDelete }) => onDelete === 'cascade');
  const deletesATarget = changes.some((change) => change.delete && isTarget(change.entity));
  // An edit can move a record under one that is deleted already, or by a later change.
  const mayCascade = ({ entity, set }: Edit<E>): boolean =>
    continuesCascade(entity) &&
    (deletesATarget ||
      model.kinds[entity].references.some(
        (reference) =>
          loaded.record(reference.entity, targetId(set, reference.field) ?? '')?.deleted,
      ));

  let targets = changes
    .filter((change) => (change.delete ? isTarget(change.entity) : mayCascade(change)))
    .map(({ entityId }) => entityId);
  // Records of different kinds can share an id, which must not make this loop for ever.
  const visited = new Set<string>();
  while (targets.length > 0) {
    for (const id of targets) visited.add(id);
    const referrers = await loader.referringTo(targets);
    for (const referrer of referrers) loaded.put(referrer);
    targets = referrers
      .filter(({ entity, id }) => continuesCascade(entity) && !visited.has(id))
      .map(({ id }) => id);
  }
  return loaded;
}

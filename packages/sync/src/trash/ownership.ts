import { uniq } from 'es-toolkit';
import type { RecordLoader } from '../merge/loadAffectedRecords';
import { targetId, type Model } from '../records/model';
import { isTrashed } from '../records/trashFields';
import type { RecordSource, RecordStore, SyncedRecord } from '../records/types';

// A record belongs to the targets of its `cascade` references, and so to their owners too.

const ownerIds = <E extends string>(
  model: Model<E>,
  record: SyncedRecord<E>,
): { entity: E; id: string }[] =>
  model.kinds[record.entity].references.flatMap(({ entity, field, onDelete }) => {
    const id = targetId(record.fields, field);
    return onDelete === 'cascade' && id !== null ? { entity, id } : [];
  });

/** All that the record belongs to, innermost first. */
export const ownersOf = <E extends string>(
  model: Model<E>,
  source: RecordSource<E>,
  record: SyncedRecord<E>,
): SyncedRecord<E>[] =>
  uniq(
    ownerIds(model, record)
      .flatMap(({ entity, id }) => source.record(entity, id) ?? [])
      .flatMap((owner) => [owner, ...ownersOf(model, source, owner)]),
  );

/** All that belongs to the record: it hides with it, and is deleted with it. */
export function contentsOf<E extends string>(
  model: Model<E>,
  source: RecordSource<E>,
  record: SyncedRecord<E>,
): SyncedRecord<E>[] {
  const found = new Set([record]);
  for (const { entity: owner, id } of found) {
    for (const { entity, reference } of model.kinds[owner].referencedBy) {
      if (reference.onDelete !== 'cascade') continue;
      for (const referrer of source.referrers(entity, id)) {
        if (referrer.fields[reference.field] === id) found.add(referrer);
      }
    }
  }
  return [...found].slice(1);
}

/** Whether the record, or one that it belongs to, is in the trash. */
export const isHidden = <E extends string>(
  model: Model<E>,
  source: RecordSource<E>,
  record: SyncedRecord<E>,
): boolean => isTrashed(record) || ownersOf(model, source, record).some(isTrashed);

/** On a server: adds to `store` the owners of these records that it lacks. */
export async function loadOwners<E extends string>(
  model: Model<E>,
  loader: RecordLoader<E>,
  store: RecordStore<E>,
  records: readonly SyncedRecord<E>[],
): Promise<void> {
  const owners = records.flatMap((record) => ownerIds(model, record));
  if (owners.length === 0) return;
  const missing = owners.filter(({ entity, id }) => !store.record(entity, id));
  for (const entity of uniq(missing.map((owner) => owner.entity))) {
    const ids = missing.filter((owner) => owner.entity === entity).map(({ id }) => id);
    for (const owner of await loader.byIds(entity, ids)) store.put(owner);
  }
  const loaded = owners.flatMap(({ entity, id }) => store.record(entity, id) ?? []);
  await loadOwners(model, loader, store, uniq(loaded));
}

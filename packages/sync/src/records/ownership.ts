import { uniq } from 'es-toolkit';
import { targetId, type Model } from './model';
import { isTrashed } from './trashFields';
import type { RecordSource, SyncedRecord } from './types';

// A record belongs to the targets of its `cascade` references, and so to their owners too.

export const ownerIds = <E extends string>(
  model: Model<E>,
  record: Pick<SyncedRecord<E>, 'entity' | 'fields'>,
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

/** What only refers to these records, and so shows an empty `field` while they are hidden. */
export const detachedBy = <E extends string>(
  model: Model<E>,
  source: RecordSource<E>,
  targets: readonly SyncedRecord<E>[],
): { record: SyncedRecord<E>; field: string }[] =>
  targets.flatMap(({ entity: target, id }) =>
    model.kinds[target].referencedBy
      .filter(({ reference }) => reference.onDelete === 'detach')
      .flatMap(({ entity, reference: { field } }) =>
        source
          .referrers(entity, id)
          .filter(({ fields }) => fields[field] === id)
          .map((record) => ({ record, field })),
      ),
  );

/** Whether the record, or one that it belongs to, is in the trash. */
export const isHidden = <E extends string>(
  model: Model<E>,
  source: RecordSource<E>,
  record: SyncedRecord<E>,
): boolean => isTrashed(record) || ownersOf(model, source, record).some(isTrashed);

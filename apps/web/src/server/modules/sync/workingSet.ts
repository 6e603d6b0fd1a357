import { Draft, parentIdIn, type RecordSource } from '@rafta/logic/sync';
import { ENTITIES, kindOf, type Change, type Entity } from '@rafta/types';
import type { Queries } from '../../platform/db/database';
import { findChildren, findRecords } from './storedRecords';

const goesWithParent = (entity: Entity): boolean => kindOf(entity).parent?.onDelete === 'cascade';
const hasChildren = (entity: Entity): boolean =>
  ENTITIES.some((child) => kindOf(child).parent?.entity === entity);
const passesDeletionOn = (entity: Entity): boolean => goesWithParent(entity) && hasChildren(entity);

function idsNamedIn(changes: readonly Change[], entity: Entity): string[] {
  return changes.flatMap((change) => {
    if (change.entity === entity) return change.entityId;
    const refersToIt = kindOf(change.entity).parent?.entity === entity;
    return (refersToIt && parentIdIn(change.entity, change.set)) || [];
  });
}

/** Loads, in a few queries, every record that applying these changes may look at. */
export async function loadWorkingSet(
  tx: Queries,
  readerId: string,
  changes: readonly Change[],
): Promise<RecordSource> {
  const loaded = new Draft();
  for (const entity of ENTITIES) {
    const named = await findRecords(tx, readerId, entity, idsNamedIn(changes, entity));
    for (const record of named) loaded.put(record);
  }

  const deletesAParent = changes.some((change) => change.delete && hasChildren(change.entity));
  let parentIds = changes.flatMap(({ entity, entityId, set }) => {
    if (!set) return hasChildren(entity) ? entityId : [];
    // A bookcase may move into a room that a later change deletes.
    if (deletesAParent && passesDeletionOn(entity)) return entityId;
    // A loan closes the other open loans of its book.
    if (entity !== 'loan') return [];
    return parentIdIn(entity, { ...loaded.record(entity, entityId)?.fields, ...set }) ?? [];
  });
  while (parentIds.length > 0) {
    const children = await findChildren(tx, readerId, parentIds);
    for (const child of children) loaded.put(child);
    parentIds = children.filter(({ entity }) => passesDeletionOn(entity)).map(({ id }) => id);
  }
  return loaded;
}

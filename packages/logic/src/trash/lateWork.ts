import { seenChanges, unseenWork } from '@rafta/sync';
import type { Edit, SyncedRecord } from '@rafta/types';
import type { Library } from '../library';
import { allTrashed, isTrashEntity, type RecordRef, type RowOfKind, type TrashItem } from './items';

/** A deleted item that holds work which the deleting device had not seen. */
export interface LateWork {
  item: TrashItem;
  /** What was written, edited or shelved, which may be the item itself. */
  work: RowOfKind[];
}

function rowsOf(library: Library, { entity, id }: SyncedRecord): RowOfKind[] {
  const row = library.hiddenRow(entity, id) ?? library.row(entity, id);
  return row && isTrashEntity(entity) ? [{ entity, row } as RowOfKind] : [];
}

/** Yields after each item, since a trash may hold a whole import. */
export function* findLateWork(library: Library): Generator<void, LateWork[]> {
  const found: LateWork[] = [];
  for (const item of allTrashed(library)) {
    const trashed = library.record(item.entity, item.id);
    const unseen = trashed ? unseenWork(library.model, library, trashed) : [];
    const work = unseen.flatMap(({ record }) => rowsOf(library, record));
    if (work.length > 0) found.push({ item, work });
    yield;
  }
  return found;
}

/** The reader has seen the late work and leaves it in the trash. Their other devices stop asking. */
export function dismissLateWork(library: Library, { entity, id }: RecordRef): Edit[] {
  const trashed = library.hiddenRow(entity, id) && library.record(entity, id);
  if (!trashed) return [];
  const seenAtTrash = seenChanges(library.model, library, trashed);
  return [{ entity, entityId: id, set: { seenAtTrash } } as Edit];
}

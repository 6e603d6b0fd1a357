import { seenChanges, unseenWork } from '@rafta/sync';
import type { Edit } from '@rafta/types';
import type { Library } from '../library';
import { trashItemOf, type RecordRef, type TrashItem } from './items';

/** A deleted item that holds work which the deleting device had not seen. */
export interface LateWork {
  item: TrashItem;
  /** What was written or edited, which may be the item itself. */
  work: TrashItem[];
}

/** Yields after each item, since a trash may hold a whole import. */
export function* findLateWork(
  library: Library,
  items: readonly TrashItem[],
): Generator<void, LateWork[]> {
  const found: LateWork[] = [];
  for (const item of items) {
    const trashed = library.record(item.entity, item.id);
    const unseen = trashed ? unseenWork(library.model, library, trashed) : [];
    const work = unseen.flatMap(({ record }) => trashItemOf(library, record) ?? []);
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

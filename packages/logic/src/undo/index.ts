import * as engine from '@rafta/sync';
import type { Edit, Entity, SyncedRecord } from '@rafta/types';
import { needsOwner } from '../household';
import type { Library, Rows } from '../library';
import { isMine } from '../plans';
import { locateShelf, siblingsOf } from '../shelving';
import type { MemoryLibrary } from '../sync';

export { asCreated, isEditedSinceCreation } from '@rafta/sync';
export type Revision = engine.Revision<Entity>;
export type UndoPlan = engine.UndoPlan<Entity>;

/** A book stays whole. A row keeps the shelves above it and before it, which give it its number. */
function staysWith(library: Library, record: SyncedRecord): { entity: Entity; id: string }[] {
  if (record.entity === 'book') return engine.contentsOf(library.model, library, record);
  const place = record.entity === 'shelf' && locateShelf(library, record.id);
  if (!place) return [];
  return siblingsOf(library, 'shelf', place.front.id)
    .slice(0, place.kind === 'backRow' ? place.shelfNumber : place.shelfNumber - 1)
    .map(({ id }) => ({ entity: 'shelf', id }));
}

/** Works out how to take saves back. `idsInUse` are created records that must stay even so. */
export const planUndo = (
  library: MemoryLibrary,
  revisions: readonly Revision[],
  idsInUse?: ReadonlySet<string>,
): Generator<void, UndoPlan> =>
  engine.planUndo(library, revisions, {
    at: new Date().toISOString(),
    // A book that has been handed over is no longer the reader's to delete.
    isInUse: ({ id, fields }) => !isMine(fields) || (idsInUse?.has(id) ?? false),
    isIncidental: ({ entity }) => entity === 'read',
    staysWith: (record) => staysWith(library, record),
  });

/** The edits of those steps whose records are still as they were when the plan was made. */
export const undoEdits = (library: Library, steps: UndoPlan['steps']): Edit[] =>
  steps
    .filter((step) => engine.isStepCurrent<Rows>(library, step))
    .map(({ edit }) => edit as Edit)
    .filter((edit) => {
      const book = library.row('book', edit.entityId);
      return !book || !needsOwner(book, [edit]);
    });

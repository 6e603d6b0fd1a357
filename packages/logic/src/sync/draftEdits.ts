import { kindOf, type Change, type Edit } from '@rafta/types';
import { newId } from '../ids';
import { admitChange } from './admitChange';
import { BookRoll } from './BookRoll';
import { Draft } from './Draft';
import { MemoryLibrary } from './MemoryLibrary';
import type { RowUpdate } from './library';
import { parseEdit } from './parseChange';
import { Refusal, RefusedError } from './Refusal';

/** Turns edits into checked changes, stamped a millisecond apart so that they keep their order. */
export function stampEdits(edits: readonly Edit[], firstTime: number): Change[] {
  return edits.map((edit, index) => {
    const at = new Date(firstTime + index).toISOString();
    const change = parseEdit(edit, newId(), at);
    if (change instanceof Refusal) throw new RefusedError(change);
    return change;
  });
}

/** Works out what a device's edits would do, leaving the library as it is. One refusal stops all. */
export function draftEdits(
  library: MemoryLibrary,
  edits: readonly Edit[],
  firstTime: number,
  lapsedAt: number | null,
): { changes: Change[]; draft: Draft } {
  const changes = stampEdits(edits, firstTime);
  const earliest = lapsedAt === null ? [] : [...library.firstBooks(BookRoll.depthFor(changes))];
  const books = new BookRoll(library.count('book'), earliest);
  const draft = new Draft(library);
  for (const change of changes) {
    if (kindOf(change.entity).prose && change.set?.text !== undefined) {
      change.base ??= library.textStamp(change.entity, change.entityId);
    }
    const refusal = admitChange(draft, change, books, lapsedAt);
    if (refusal) throw new RefusedError(refusal);
  }
  return { changes, draft };
}

class ScratchLibrary extends MemoryLibrary {
  private nextTime = Date.now();

  edit(edits: readonly Edit[]): RowUpdate[] {
    const { draft } = draftEdits(this, edits, this.nextTime, null);
    this.nextTime += edits.length;
    return this.merge(draft.writes.values());
  }
}

/** A library that lives only in memory, for trying edits out. */
export function libraryOf(edits: readonly Edit[] = []): ScratchLibrary {
  const library = new ScratchLibrary();
  library.edit(edits);
  return library;
}

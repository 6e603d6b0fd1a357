import { fieldStamp, MemoryStore, prepareEdits, type Write } from '@rafta/sync';
import type { Edit, Entity } from '@rafta/types';
import type { Library, Rows, RowUpdate } from '../library';
import { earliestBooks, isMine } from '../plans';
import { devicePolicies, SYNC_MODEL } from './policies';

const reordersBooks = (update: RowUpdate): boolean =>
  update.entity === 'book' &&
  (update.before?.addedAt !== update.after?.addedAt ||
    update.before?.ownerId !== update.after?.ownerId);

export class MemoryLibrary extends MemoryStore<Rows> implements Library {
  private readonly firstByCount = new Map<number, readonly string[]>();
  private ownCount: number | undefined;

  constructor(model = SYNC_MODEL) {
    super(model);
  }

  firstBooks(count: number): readonly string[] {
    const ids =
      this.firstByCount.get(count) ?? earliestBooks(this.rows('book').filter(isMine), count);
    this.firstByCount.set(count, ids);
    return ids;
  }

  ownBookCount(): number {
    if (this.count('housemate') === 0) return this.count('book');
    return (this.ownCount ??= this.rows('book').filter(isMine).length);
  }

  textStamp(entity: Entity, id: string): string {
    return fieldStamp(this.record(entity, id), 'text');
  }

  override merge(writes: Iterable<Write<Entity>>): RowUpdate[] {
    const updates = super.merge(writes);
    if (updates.some(reordersBooks)) {
      this.firstByCount.clear();
      this.ownCount = undefined;
    }
    return updates;
  }
}

class ScratchLibrary extends MemoryLibrary {
  private nextTime = Date.now();

  /** Applies the edits as a device would. `lapsedAt` is when Pro ended, if it has. */
  edit(edits: readonly Edit[], lapsedAt: number | null = null): RowUpdate[] {
    const policies = devicePolicies(lapsedAt)(this, edits);
    const { overlay } = prepareEdits(SYNC_MODEL, this, edits, this.nextTime, policies);
    this.nextTime += edits.length;
    return this.merge(overlay.writes.values());
  }
}

/** A library that lives only in memory, for trying edits out. */
export function libraryOf(edits: readonly Edit[] = []): ScratchLibrary {
  const library = new ScratchLibrary();
  library.edit(edits);
  return library;
}

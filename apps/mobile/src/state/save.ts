import { devicePolicies, type Library } from '@rafta/logic/sync';
import type { Revision } from '@rafta/logic/undo';
import { RefusedError } from '@rafta/sync';
import type { Edit } from '@rafta/types';
import { activeReplica } from './activeReplica';
import { currentEntitlement } from './plan';
import { showError } from './showError';
import { syncSoon } from './syncStatus';

/** Small enough to be checked within a frame or two, large enough not to wait on the disk. */
export const EDITS_PER_SAVE = 250;

export type EditPlan = (library: Library) => readonly Edit[];

type SaveListener = (edits: readonly Edit[]) => void;
const listeners = new Set<SaveListener>();

/** Hears of this device's own saves, once they are stored. Returns a function that stops it. */
export function onSaved(listener: SaveListener): () => void {
  listeners.add(listener);
  return () => void listeners.delete(listener);
}

/**
 * The one way to write. `plan` sees the library as all earlier saves left it, and its edits are
 * stored together or not at all. On failure the reader is told why, and the result is false.
 * What it takes to undo the save is added to `revisions`.
 */
export async function save(plan: EditPlan, revisions?: Revision[]): Promise<boolean> {
  try {
    const replica = activeReplica();
    if (!replica) throw new Error('No account is open.');
    const entitlement = currentEntitlement();
    const lapsedAt = entitlement.plan === 'free' ? entitlement.endsAt : null;
    let edits: readonly Edit[] = [];
    const written = await replica.commit(
      (library) => (edits = plan(library)),
      devicePolicies(lapsedAt),
    );
    for (const revision of written) revisions?.push(revision);
    syncSoon();
    for (const listener of listeners) listener(edits);
    return true;
  } catch (error) {
    showError(error instanceof RefusedError ? error : { code: 'save_failed' });
    return false;
  }
}

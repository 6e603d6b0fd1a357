import { devicePolicies, type Library } from '@rafta/logic/sync';
import { RefusedError } from '@rafta/sync';
import type { Edit } from '@rafta/types';
import { activeReplica } from './activeReplica';
import { currentEntitlement } from './plan';
import { showError } from './showError';
import { syncSoon } from './syncStatus';

/**
 * The one way to write. `plan` sees the library as all earlier saves left it, and its edits are
 * stored together or not at all. On failure the reader is told why, and the result is false.
 */
export async function save(plan: (library: Library) => readonly Edit[]): Promise<boolean> {
  try {
    const replica = activeReplica();
    if (!replica) throw new Error('No account is open.');
    const entitlement = currentEntitlement();
    const lapsedAt = entitlement.plan === 'free' ? entitlement.endsAt : null;
    await replica.commit(plan, devicePolicies(lapsedAt));
    syncSoon();
    return true;
  } catch (error) {
    showError(error instanceof RefusedError ? error : { code: 'save_failed' });
    return false;
  }
}

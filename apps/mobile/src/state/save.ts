import { RefusedError, type Library } from '@rafta/logic/sync';
import type { Edit } from '@rafta/types';
import { errorMessage } from '../i18n/errors';
import { activeReplica } from './activeReplica';
import { currentEntitlement } from './plan';
import { syncSoon } from './syncStatus';
import { showToast } from './toasts';

/**
 * The one way to write. `plan` sees the library as all earlier saves left it, and its edits are
 * stored together or not at all. On failure the reader is told why, and the result is false.
 */
export async function save(plan: (library: Library) => readonly Edit[]): Promise<boolean> {
  try {
    const replica = activeReplica();
    if (!replica) throw new Error('No account is open.');
    const entitlement = currentEntitlement();
    await replica.commit(plan, entitlement.plan === 'free' ? entitlement.endsAt : null);
    syncSoon();
    return true;
  } catch (error) {
    const reason = error instanceof RefusedError ? error : { code: 'save_failed' };
    showToast(errorMessage(reason), { tone: 'danger' });
    return false;
  }
}

import { reconcilePages } from '@rafta/logic/reading';
import { debounce } from 'es-toolkit';
import { activeReplica } from '@/state/activeReplica';
import { currentLocks } from '@/state/plan';
import { save } from '@/state/save';
import { useSyncStatus } from '@/state/syncStatus';
import { currentToday } from '@/state/today';
import type { Library } from '@rafta/logic/sync';
import type { Edit } from '@rafta/types';

/** Outlasts the gaps between the saves of an import or an undo. */
const DEBOUNCE_MS = 500;

function reconcile(): void {
  const replica = activeReplica();
  const { phase, hasPulled, refusedChanges } = useSyncStatus.getState();
  const isLoaded = replica?.loaded.has('read') && replica.loaded.has('readingSession');
  if (!replica || !isLoaded || !hasPulled || phase === 'syncing') return;

  // Writing again what the server has refused would only be refused again.
  const refused = new Set(
    refusedChanges.map(({ change }) => change.set?.bookId ?? change.entityId),
  );
  const isLocked = currentLocks();
  const mayEdit = (id: string): boolean => !refused.has(id) && !isLocked(id);
  const plan = (library: Library): Edit[] =>
    reconcilePages(library, currentToday().zone, mayEdit).filter(
      ({ entityId }) => !refused.has(entityId),
    );
  // Every save starts a sync, which leads back here.
  if (plan(replica.library).length > 0) void save(plan);
}

/** Keeps each book's page true to its sessions once other devices' work has come in. */
export function watchPages(): () => void {
  const soon = debounce(reconcile, DEBOUNCE_MS);
  const stop = useSyncStatus.subscribe(soon);
  soon();
  return () => {
    stop();
    soon.cancel();
  };
}

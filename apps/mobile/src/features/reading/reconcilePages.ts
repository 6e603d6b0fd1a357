import { PageChecker } from '@rafta/logic/reading';
import { debounce } from 'es-toolkit';
import { activeReplica } from '@/state/activeReplica';
import { currentLocks } from '@/state/plan';
import { save } from '@/state/save';
import { rejectedChanges, useSyncStatus } from '@/state/syncStatus';
import { currentToday } from '@/state/today';

/** Outlasts the gaps between the saves of an import or an undo. */
const DEBOUNCE_MS = 500;

function reconcile(checker: PageChecker): void {
  const replica = activeReplica();
  const { phase, hasPulled } = useSyncStatus.getState();
  const isLoaded = replica?.loaded.has('read') && replica.loaded.has('readingSession');
  if (!replica || !isLoaded || !hasPulled || phase === 'syncing') return;

  const plan = checker.check(replica.library, {
    zone: currentToday().zone,
    refused: rejectedChanges(),
    isLocked: currentLocks(),
  });
  // Every save starts a sync, which leads back here.
  if (plan) void save(plan);
}

/** Keeps each book's page true to its sessions once other devices' work has come in. */
export function watchPages(): () => void {
  const checker = new PageChecker();
  const soon = debounce(() => reconcile(checker), DEBOUNCE_MS);
  const stop = useSyncStatus.subscribe(soon);
  soon();
  return () => {
    stop();
    soon.cancel();
  };
}

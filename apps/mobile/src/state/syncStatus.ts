import { REFUSAL_CODES } from '@rafta/types';
import { create } from 'zustand';
import { shallow } from 'zustand/shallow';
import { onForeground } from '@/device/foreground';
import { onReconnect } from '@/device/network';
import { activeReplica, onReplicaChange } from './activeReplica';
import type { Replica } from './replica/Replica';
import type { RefusedChange, WriteQueue } from './replica/WriteQueue';
import { useSession } from './session';
import { showError } from './showError';
import { SyncRunner, type SyncProgress } from './SyncRunner';

/** Lets a burst of edits travel together, and a drop's animation finish first. */
const SETTLE_MS = 300;

export interface SyncStatus extends SyncProgress {
  /** How many changes have yet to reach the server. */
  waiting: number;
  /** How many the server refused. */
  refused: number;
  refusedChanges: readonly RefusedChange[];
  /** False on a new device, and between the pages of a pull, when books may be missing. */
  hasPulled: boolean;
}

const AT_REST: SyncStatus = {
  phase: 'syncing',
  waiting: 0,
  refused: 0,
  refusedChanges: [],
  hasPulled: false,
};

export const useSyncStatus = create<SyncStatus>(() => AT_REST);

let runner: SyncRunner | undefined;

/** Resolves once the server has been tried. Never fails: the status tells how it went. */
export const syncNow = (): Promise<void> => runner?.run() ?? Promise.resolve();

export const syncSoon = (): void => runner?.runIn(SETTLE_MS);

function report(news: Partial<SyncStatus>): void {
  const status = useSyncStatus.getState();
  if (!shallow(status, { ...status, ...news })) useSyncStatus.setState(news);
}

function reportQueue({ queue, hasPulled }: Replica): void {
  const shown = useSyncStatus.getState().refusedChanges;
  const refused = queue.refused();
  report({
    waiting: queue.unaccepted - refused.length,
    refused: refused.length,
    refusedChanges: shallow(shown, refused) ? shown : refused,
    hasPulled,
  });
}

/** Keeps the replica in step with the server. Returns the way to stop. */
export function startSync(userId: string, replica: Replica): () => Promise<void> {
  const started = (runner = new SyncRunner(userId, replica, report));
  const run = (): void => void started.run();
  const stops = [
    onReplicaChange(() => reportQueue(replica)),
    onReconnect(run),
    onForeground(run),
    useSession.subscribe(syncSoon),
  ];
  reportQueue(replica);
  // An exchange first loads the rest of the store, which must not hold up the first screen.
  started.runIn(replica.hasPulled ? SETTLE_MS : 0);
  return () => {
    runner = undefined;
    for (const stop of stops) stop();
    useSyncStatus.setState(AT_REST, true);
    return started.stop();
  };
}

async function updateQueue(update: (queue: WriteQueue) => Promise<void>): Promise<void> {
  await activeReplica()
    ?.updateQueue(update)
    .catch(() => showError({ code: 'save_failed' }));
}

export const retryRefused = (): Promise<void> =>
  updateQueue((queue) => queue.retryRefused(REFUSAL_CODES)).then(syncNow);

export const discardRefused = (changeIds: readonly string[]): Promise<void> =>
  updateQueue((queue) => queue.discardRefused(new Set(changeIds)));

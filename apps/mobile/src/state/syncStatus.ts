import { changeIdsByAction, type LibraryReplica, type RefusedChange } from '@rafta/logic/sync';
import { DETACHED, type WriteQueue } from '@rafta/sync';
import type { Change, Entity } from '@rafta/types';
import { uniq } from 'es-toolkit';
import { create } from 'zustand';
import { shallow } from 'zustand/shallow';
import { onForeground } from '@/device/foreground';
import { onReconnect } from '@/device/network';
import { activeReplica, onReplicaChange } from './activeReplica';
import { onServerChange } from './serverChanges';
import { useSession } from './session';
import { showError } from './showError';
import { SyncRunner, type SyncProgress } from './SyncRunner';

/** Lets a burst of edits travel together, and a drop's animation finish first. */
const DEBOUNCE_MS = 300;
/** A change of status would make React start the first screen again. Once drawn, that asks sooner. */
const FIRST_SYNC_MS = 1500;

export interface SyncStatus extends SyncProgress {
  /** How many changes have yet to reach the server. */
  waiting: number;
  /** How many of the reader's actions the server refused. */
  refused: number;
  refusedChanges: readonly RefusedChange[];
  /** False on a new device, and between the pages of a pull, when books may be missing. */
  hasPulled: boolean;
}

const INITIAL_STATUS: SyncStatus = {
  phase: 'syncing',
  waiting: 0,
  refused: 0,
  refusedChanges: [],
  hasPulled: false,
};

export const useSyncStatus = create<SyncStatus>(() => INITIAL_STATUS);

/** The changes that the server refused whole. One that lost only its shelf was accepted. */
export const rejectedChanges = (): Change[] =>
  useSyncStatus
    .getState()
    .refusedChanges.flatMap(({ change, refused }) => (refused === DETACHED ? [] : change));

let runner: SyncRunner | undefined;

/** Resolves once the server has been tried. Never fails: the status tells how it went. */
export const syncNow = (): Promise<void> => runner?.run() ?? Promise.resolve();

export const syncSoon = (): void => runner?.runIn(DEBOUNCE_MS);

function report(changed: Partial<SyncStatus>): void {
  const status = useSyncStatus.getState();
  if (!shallow(status, { ...status, ...changed })) useSyncStatus.setState(changed);
}

function reportQueue({ queue, hasPulled }: LibraryReplica): void {
  const shown = useSyncStatus.getState().refusedChanges;
  const refused = queue.refused();
  report({
    waiting: queue.unaccepted - refused.length,
    refused: changeIdsByAction(refused).size,
    refusedChanges: shallow(shown, refused) ? shown : refused,
    hasPulled,
  });
}

/** Keeps the replica in step with the server. Returns a function that stops it. */
export function startSync(userId: string, replica: LibraryReplica): () => Promise<void> {
  const started = (runner = new SyncRunner(userId, replica, report));
  const run = (): void => void started.run();
  const stops = [
    onReplicaChange(() => reportQueue(replica)),
    onReconnect(run),
    onForeground(run),
    onServerChange('records', run),
    useSession.subscribe(({ user }, before) => {
      if (user !== before.user) syncSoon();
    }),
  ];
  reportQueue(replica);
  started.runIn(replica.hasPulled ? FIRST_SYNC_MS : 0);
  return () => {
    runner = undefined;
    for (const stop of stops) stop();
    useSyncStatus.setState(INITIAL_STATUS, true);
    return started.stop();
  };
}

async function updateQueue(update: (queue: WriteQueue<Entity>) => Promise<void>): Promise<void> {
  await activeReplica()
    ?.updateQueue(update)
    .catch(() => showError({ code: 'save_failed' }));
}

export const retryRefused = (): Promise<void> =>
  updateQueue((queue) =>
    queue.retryRefused(uniq(queue.refused().map(({ refused }) => refused))),
  ).then(syncNow);

export const discardRefused = (changeIds: readonly string[]): Promise<void> =>
  updateQueue((queue) => queue.discardRefused(new Set(changeIds)));

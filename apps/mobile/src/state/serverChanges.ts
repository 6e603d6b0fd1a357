import type { ChangeTopic } from '@rafta/types/endpoints/changes';
import { watchServer } from '@/api/watchServer';
import { isInBackground, onBackground, onForeground } from '@/device/foreground';
import { onReconnect } from '@/device/network';
import { withAbortSignal } from '@/lib/abort';

/** A start fetches everything anyway, and its first screen comes first. */
const START_DELAY_MS = 2000;

const subscriptions = new Set<{ topic: ChangeTopic; refresh: () => unknown }>();

/** Calls back within seconds of a change on the server. Returns an unsubscribe function. */
export function onServerChange(topic: ChangeTopic, refresh: () => unknown): () => void {
  const subscription = { topic, refresh };
  subscriptions.add(subscription);
  return () => void subscriptions.delete(subscription);
}

function announce(changed: ChangeTopic): void {
  for (const { topic, refresh } of subscriptions) if (topic === changed) refresh();
}

/** Watches the server whenever the app is in view. Returns a function that stops it. */
export function followServerChanges(): () => void {
  let stopWatching: (() => void) | undefined;
  function pause(): void {
    clearTimeout(start);
    stopWatching?.();
  }
  // A request that waited through a sleep or a change of network may never be answered.
  function restart(): void {
    pause();
    if (isInBackground()) return;
    stopWatching = withAbortSignal((signal) => watchServer(signal, announce));
  }

  const start = setTimeout(restart, START_DELAY_MS);
  const stops = [onForeground(restart), onReconnect(restart), onBackground(pause), pause];
  return () => {
    for (const stop of stops) stop();
  };
}

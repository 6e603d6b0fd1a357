import type { Entity, Row } from '@rafta/types';
import { ApiError } from '@/api/client';
import { onForeground } from '@/device/foreground';
import { onReconnect } from '@/device/network';
import { onAbort } from '@/lib/abort';
import { createRetryQueue, type RetriedJob, type RetryQueue } from '@/lib/retryQueue';
import { currentLibrary, onRowUpdates } from './records';

const MAX_DELAY_MS = 60_000;

/** Offline or past a limit, the other requests would fail too. */
function pauseMs(error: unknown): number | undefined {
  if (!(error instanceof ApiError)) return undefined;
  if (error.resetsAt) return Date.parse(error.resetsAt) - Date.now();
  return ['offline', 'pictures_full'].includes(error.code) ? 0 : undefined;
}

/** A retry queue for jobs that need the server. Returns the function that adds one. */
export function startRequestQueue(
  signal: AbortSignal,
  job: RetriedJob,
  concurrency?: number,
): RetryQueue['add'] {
  const queue = createRetryQueue(job, { signal, concurrency, pauseMs, maxDelayMs: MAX_DELAY_MS });
  onAbort(signal, onReconnect(queue.retryNow), onForeground(queue.retryNow));
  return queue.add;
}

/** Queues a job for each row that needs it, now and after every change. */
export function queueRows<E extends Entity>(
  signal: AbortSignal,
  entity: E,
  needsJob: (row: Row<E>) => boolean,
  job: (row: Row<E>, failures: number) => Promise<unknown>,
  concurrency?: number,
): void {
  const ifStillNeeded: RetriedJob = async (id, failures) => {
    const row = currentLibrary().row(entity, id);
    if (row && needsJob(row)) await job(row, failures);
  };
  const add = startRequestQueue(signal, ifStillNeeded, concurrency);
  for (const row of currentLibrary().rows(entity)) if (needsJob(row)) add(row.id);
  const unsubscribe = onRowUpdates((updates) => {
    for (const { after, ...update } of updates) {
      const row = update.entity === entity && after && currentLibrary().row(entity, after.id);
      if (row && needsJob(row)) add(row.id);
    }
  });
  onAbort(signal, unsubscribe);
}

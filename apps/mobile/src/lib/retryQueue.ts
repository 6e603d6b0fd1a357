import { onAbort } from './abort';

const FIRST_DELAY_MS = 2000;

/** Does the work that `id` names. If it throws, it is tried again later. */
export type RetriedJob = (id: string, failures: number) => Promise<unknown>;

interface Options {
  /** Stops the queue. */
  signal: AbortSignal;
  maxDelayMs: number;
  concurrency?: number;
  /** For an error that every job would meet: the least time for which the whole queue pauses. */
  pauseMs?: (error: unknown) => number | undefined;
}

export interface RetryQueue {
  /** An id that is already waiting runs once. */
  add: (id: string) => void;
  /** Cuts the present delay short. */
  retryNow: () => void;
}

/**
 * Runs jobs in order, new ones before failed ones, with exponential backoff. It stores nothing:
 * after a restart, its owner adds again whatever is still undone.
 */
export function createRetryQueue(job: RetriedJob, options: Options): RetryQueue {
  const { signal, maxDelayMs, concurrency = 1, pauseMs } = options;
  const fresh = new Set<string>();
  const failed = new Map<string, number>();
  let workers = 0;
  let timer: ReturnType<typeof setTimeout> | undefined;

  async function work(): Promise<void> {
    while (!signal.aborted) {
      const id = fresh.values().next().value ?? failed.keys().next().value;
      if (id === undefined) break;
      const failures = failed.get(id) ?? 0;
      fresh.delete(id);
      failed.delete(id);
      try {
        await job(id, failures);
      } catch (error) {
        failed.set(id, failures + 1);
        const pause = pauseMs?.(error);
        if (fresh.size > 0 && pause === undefined) continue;
        const delay = Math.max(pause ?? 0, FIRST_DELAY_MS * 2 ** failures);
        clearTimeout(timer);
        if (!signal.aborted) timer = setTimeout(startWorker, Math.min(delay, maxDelayMs));
        break;
      }
    }
    workers -= 1;
  }

  function startWorker(): void {
    if (workers === concurrency) return;
    workers += 1;
    clearTimeout(timer);
    // Not at once: the caller may be in the middle of announcing a save.
    setTimeout(() => void work());
  }

  onAbort(signal, () => clearTimeout(timer));
  return {
    add(id) {
      fresh.add(id);
      startWorker();
    },
    retryNow: startWorker,
  };
}

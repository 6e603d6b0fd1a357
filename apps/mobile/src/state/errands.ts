import type { Entity, Row } from '@rafta/types';
import { ApiError } from '@/api/client';
import { onForeground } from '@/device/foreground';
import { onReconnect } from '@/device/network';
import { currentLibrary, onRowUpdates } from './records';

const FIRST_WAIT_MS = 2000;
const LONGEST_WAIT_MS = 60_000;

/** Does what one record still needs from the server. If it throws, it is tried again later. */
type Errand = (id: string, failures: number) => Promise<unknown>;

/** For an effect: starts work, and gives the cleanup that aborts its signal. */
export function whileMounted(start: (signal: AbortSignal) => unknown): () => void {
  const stopping = new AbortController();
  start(stopping.signal);
  return () => stopping.abort();
}

export function untilStopped(signal: AbortSignal, ...stops: (() => void)[]): void {
  for (const stop of stops) signal.addEventListener('abort', stop);
}

/**
 * Runs errands in turn, new ones before those that failed. It stores nothing: what waits is
 * known from the records and files themselves. Returns the way to add one.
 */
export function startErrands(
  signal: AbortSignal,
  errand: Errand,
  atOnce = 1,
): (id: string) => void {
  const fresh = new Set<string>();
  const failed = new Map<string, number>();
  let running = 0;
  let timer: ReturnType<typeof setTimeout> | undefined;

  async function work(): Promise<void> {
    while (!signal.aborted) {
      const id = fresh.values().next().value ?? failed.keys().next().value;
      if (id === undefined) return;
      const failures = failed.get(id) ?? 0;
      fresh.delete(id);
      failed.delete(id);
      try {
        await errand(id, failures);
      } catch (error) {
        failed.set(id, failures + 1);
        const { code, resetsAt }: Partial<ApiError> = error instanceof ApiError ? error : {};
        if (fresh.size > 0 && code !== 'offline' && !resetsAt) continue;
        const wait = Math.max(
          resetsAt ? Date.parse(resetsAt) - Date.now() : 0,
          FIRST_WAIT_MS * 2 ** failures,
        );
        clearTimeout(timer);
        if (!signal.aborted) timer = setTimeout(wake, Math.min(wait, LONGEST_WAIT_MS));
        return;
      }
    }
  }

  function wake(): void {
    if (running === atOnce) return;
    running += 1;
    clearTimeout(timer);
    // Not at once: the caller may be in the middle of announcing a save.
    setTimeout(() => void work().finally(() => (running -= 1)));
  }

  untilStopped(signal, onReconnect(wake), onForeground(wake), () => clearTimeout(timer));
  return (id) => {
    fresh.add(id);
    wake();
  };
}

/** Runs an errand for each record that needs it, now and whenever one comes to. */
export function errandsFor<E extends Entity>(
  signal: AbortSignal,
  entity: E,
  needsIt: (row: Row<E>) => boolean,
  errand: (row: Row<E>, failures: number) => Promise<unknown>,
  atOnce?: number,
): void {
  const ifStillNeeded: Errand = async (id, failures) => {
    const row = currentLibrary().row(entity, id);
    if (row && needsIt(row)) await errand(row, failures);
  };
  const add = startErrands(signal, ifStillNeeded, atOnce);
  for (const row of currentLibrary().rows(entity)) if (needsIt(row)) add(row.id);
  const stop = onRowUpdates((updates) => {
    for (const { after, ...update } of updates) {
      const row = update.entity === entity && after && currentLibrary().row(entity, after.id);
      if (row && needsIt(row)) add(row.id);
    }
  });
  untilStopped(signal, stop);
}

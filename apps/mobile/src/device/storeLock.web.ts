/** Long enough for a reloading page to let go of its own lock. */
const LOCK_TIMEOUT_MS = 3000;

class StoreBusyError extends Error {
  readonly code = 'store_busy';
}

/** Two tabs writing one store would overwrite each other's queue, so the second is turned away. */
export function lockStore(name: string): Promise<() => void> {
  return new Promise((resolve, reject) => {
    const hold = (): Promise<void> => new Promise((release) => resolve(release));
    navigator.locks
      .request(name, { signal: AbortSignal.timeout(LOCK_TIMEOUT_MS) }, hold)
      .catch(() => reject(new StoreBusyError(name)));
  });
}

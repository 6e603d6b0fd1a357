/** Long enough for a reloading page to let go of its own lock. */
const PATIENCE_MS = 3000;

class StoreBusyError extends Error {
  readonly code = 'store_busy';
}

/** Two tabs writing one store would overwrite each other's queue, so the second is turned away. */
export function lockStore(name: string): Promise<() => void> {
  return new Promise((granted, refused) => {
    const hold = (): Promise<void> => new Promise((release) => granted(release));
    navigator.locks
      .request(name, { signal: AbortSignal.timeout(PATIENCE_MS) }, hold)
      .catch(() => refused(new StoreBusyError(name)));
  });
}

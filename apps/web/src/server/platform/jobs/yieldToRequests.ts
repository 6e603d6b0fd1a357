import { setImmediate as afterPendingInput, setTimeout as sleep } from 'node:timers/promises';

/** A request takes several turns of the event loop, and should not wait for a job in each. */
const REQUEST_MS = 10;

// Kept on the global object, because the host and the routes are bundled apart.
const shared = globalThis as { raftaLastRequestAt?: number };

export function markRequest(): void {
  shared.raftaLastRequestAt = performance.now();
}

export const lastRequestAt = (): number => shared.raftaLastRequestAt ?? -Infinity;

/** Long jobs call this between steps. They run at full speed only while no request is under way. */
export async function yieldToRequests(): Promise<void> {
  await afterPendingInput();
  const sinceLastRequest = performance.now() - lastRequestAt();
  if (sinceLastRequest < 2 * REQUEST_MS) await sleep(REQUEST_MS);
}

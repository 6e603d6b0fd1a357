import { setImmediate as afterPendingInput, setTimeout as sleep } from 'node:timers/promises';

/** A request takes several turns of the event loop, and should not wait for a job in each. */
const REQUEST_MS = 10;

let lastRequestAt = -Infinity;

export function markRequest(): void {
  lastRequestAt = performance.now();
}

/** Long jobs call this between steps. They run at full speed only while no request is under way. */
export async function yieldToRequests(): Promise<void> {
  await afterPendingInput();
  if (performance.now() - lastRequestAt < 2 * REQUEST_MS) await sleep(REQUEST_MS);
}

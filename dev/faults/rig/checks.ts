import assert from 'node:assert/strict';
import { setTimeout as pause } from 'node:timers/promises';
import type { ErrorCode } from '@rafta/types';
import { withTimeout } from 'es-toolkit';

const QUICKLY_MS = 5000;
const RETRY_MS = 250;
const TRIES = 120;

/** The request must fail in the API's error shape, with this code, within this time. */
export const refused = (
  code: ErrorCode,
  request: () => Promise<unknown>,
  withinMs = QUICKLY_MS,
): Promise<void> => assert.rejects(withTimeout(request, withinMs), { code });

/** Tries for about half a minute, then fails as the last try did. */
export async function eventually<T>(attempt: () => Promise<T>): Promise<T> {
  for (let tries = 1; tries < TRIES; tries++) {
    const [result] = await Promise.allSettled([attempt()]);
    if (result.status === 'fulfilled') return result.value;
    await pause(RETRY_MS);
  }
  return attempt();
}

/** Whether `fetch` failed because the server went away, before or during its reply. */
export const isCutOff = (error: unknown): boolean =>
  error instanceof TypeError && ['fetch failed', 'terminated'].includes(error.message);

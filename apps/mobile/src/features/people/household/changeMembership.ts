import type { Endpoint, RequestOf } from '@rafta/types';
import { call } from '@/api/client';
import { syncNow } from '@/state/syncStatus';
import { refreshPeople } from '../peopleQueries';

/** The server shares or parts whole libraries before it answers. */
const TIMEOUT_MS = 120_000;

/**
 * Joins or parts libraries. Waiting changes go first, while they can still reach the books that
 * they were made to, and it resolves once the device holds the outcome.
 */
export async function changeMembership<E extends Endpoint>(
  endpoint: E,
  request: RequestOf<E>,
): Promise<void> {
  await syncNow();
  await call(endpoint, request, { timeoutMs: TIMEOUT_MS });
  await Promise.all([syncNow(), refreshPeople()]);
}

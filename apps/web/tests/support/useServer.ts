import { randomUUID } from 'node:crypto';
import { afterAll, onTestFinished } from 'vitest';
import { startServer, type ServerOptions } from '../../../../dev/harness/startServer';

export const onPostgres = Boolean(process.env.RAFTA_TEST_CLUSTER_URL);

export const newEmail = () => `${randomUUID()}@example.org`;

/** One server for all the tests of a file: `const server = await serverForFile()`. */
export async function serverForFile(options?: ServerOptions) {
  const server = await startServer(options);
  afterAll(() => server.close());
  return server;
}

export async function serverForTest(options?: ServerOptions) {
  const server = await startServer(options);
  onTestFinished(() => server.close());
  return server;
}

/** How many of these calls succeeded, under `ok`, and how many failed with each code. */
export async function tally(calls: Promise<unknown>[]) {
  const counts: Record<string, number> = {};
  for (const result of await Promise.allSettled(calls)) {
    const outcome = result.status === 'fulfilled' ? 'ok' : result.reason.code;
    counts[outcome] = (counts[outcome] ?? 0) + 1;
  }
  return counts;
}

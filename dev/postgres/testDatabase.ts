import { randomUUID } from 'node:crypto';
import pg from 'pg';
import type { Teardown } from '../teardown';

/** Runs a statement on the cluster that the `postgres` test project has started. */
export async function administer(statement: string): Promise<void> {
  const client = new pg.Client(process.env.RAFTA_TEST_CLUSTER_URL);
  await client.connect();
  try {
    await client.query(statement);
  } finally {
    await client.end();
  }
}

/** The URL of a new, empty database in that cluster. Elsewhere there is none, so SQLite is used. */
export async function createTestDatabase(teardown: Teardown): Promise<string | undefined> {
  const clusterUrl = process.env.RAFTA_TEST_CLUSTER_URL;
  if (!clusterUrl) return undefined;
  const name = `rafta_${randomUUID().replaceAll('-', '')}`;
  await administer(`CREATE DATABASE ${name}`);
  teardown.add(() => administer(`DROP DATABASE ${name} WITH (FORCE)`));
  return new URL(name, clusterUrl).href;
}

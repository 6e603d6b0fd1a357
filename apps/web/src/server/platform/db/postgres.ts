import type { RemoteCallback } from 'drizzle-orm/pg-proxy';
import { noop } from 'es-toolkit';
import pg from 'pg';
import type { Engine } from './database';
import { faultOf, markFault, type Fault } from './faults';

const CONNECT_TIMEOUT_MS = 10_000;
// A peer that vanishes closes no connection. Without a limit on each side, its queries would keep
// the whole pool, and its transactions their locks, until TCP gave up.
const IDLE_TIMEOUT_MS = 60_000;
const BEGIN = `begin; set local idle_in_transaction_session_timeout = ${IDLE_TIMEOUT_MS}`;

// Connection, authorisation, missing database, resources, shutdown, system, read-only, idle, closed.
const UNAVAILABLE_STATES = /^(08|28|3D|53|57|58|25006|25P03|55000)/;

function faultIn(error: unknown): Fault | undefined {
  // An error that did not come from PostgreSQL is a failure to reach it.
  if (!(error instanceof pg.DatabaseError)) return 'unavailable';
  if (error.code === '23505') return 'duplicate';
  if (error.code === '23503') return 'missing_reference';
  return UNAVAILABLE_STATES.test(error.code ?? '') ? 'unavailable' : undefined;
}

function rethrow(error: unknown): never {
  throw markFault(error, faultIn(error));
}

const runOn =
  (client: pg.Pool | pg.PoolClient): RemoteCallback =>
  (text, values, method) =>
    (method === 'all'
      ? client.query({ text, values, rowMode: 'array' })
      : client.query({ text, values })
    ).catch(rethrow);

export function openPostgres(url: string): Engine {
  // Counts and sums come back as numbers, as they do from SQLite.
  const types = new pg.TypeOverrides();
  types.setTypeParser(pg.types.builtins.INT8, Number);
  types.setTypeParser(pg.types.builtins.NUMERIC, Number);

  const pool = new pg.Pool({
    connectionString: url,
    connectionTimeoutMillis: CONNECT_TIMEOUT_MS,
    query_timeout: IDLE_TIMEOUT_MS,
    keepAlive: true,
    types,
  });
  // A lost connection also fails the query that needs it, which is where it is reported.
  pool.on('error', noop);
  pool.on('connect', (client) => client.on('error', noop));

  async function transaction<T>(work: (run: RemoteCallback) => Promise<T>): Promise<T> {
    const client = await pool.connect().catch(rethrow);
    let broken = false;
    try {
      await client.query(BEGIN).catch(rethrow);
      const result = await work(runOn(client));
      const { command } = await client.query('commit').catch(rethrow);
      // After a failed statement, even a caught one, "commit" quietly rolls back.
      if (command !== 'COMMIT') throw new Error('The transaction was rolled back.');
      return result;
    } catch (error) {
      // Closing the connection rolls back too, without another wait for an answer.
      broken = faultOf(error) === 'unavailable';
      if (!broken) await client.query('rollback').catch(() => (broken = true));
      throw error;
    } finally {
      client.release(broken);
    }
  }

  return { name: 'postgres', run: runOn(pool), transaction, close: () => pool.end() };
}

// Locks between processes. The operating system or PostgreSQL drops one when its holder dies.
import { mkdirSync } from 'node:fs';
import { join } from 'node:path';
import { noop } from 'es-toolkit';
import type { Client } from 'pg';
import type { Settings } from '../settings';

/** Each lock's key among PostgreSQL's advisory locks. */
const LOCK_KEYS = { database: 72_383, backups: 72_384 };
const CONNECT_TIMEOUT_MS = 10_000;
const RELOCK_INTERVAL_MS = 500;
/** So that PostgreSQL notices within a minute that the holder's machine is gone. */
const KEEP_ALIVE =
  'set tcp_keepalives_idle = 30; set tcp_keepalives_interval = 10; set tcp_keepalives_count = 3';

type LockName = keyof typeof LOCK_KEYS;
export type LockMode = 'shared' | 'exclusive';
export type Release = () => Promise<unknown>;

/** Node has no file locks, so this borrows those that SQLite takes on an empty database. */
async function lockFile(folder: string, name: LockName, mode: LockMode): Promise<Release | null> {
  const { default: Sqlite } = await import('better-sqlite3');
  mkdirSync(folder, { recursive: true, mode: 0o700 });
  const handle = new Sqlite(join(folder, `${name}.lock`), { timeout: 0 });
  try {
    handle.pragma('journal_mode = MEMORY');
    handle.exec(mode === 'shared' ? 'begin; select * from sqlite_master' : 'begin exclusive');
    return async () => handle.close();
  } catch (error) {
    handle.close();
    if (error instanceof Sqlite.SqliteError && error.code === 'SQLITE_BUSY') return null;
    throw error;
  }
}

/** A connection outside the pool. */
export async function connectToPostgres(connectionString: string): Promise<Client> {
  const { default: pg } = await import('pg');
  const client = new pg.Client({
    connectionString,
    connectionTimeoutMillis: CONNECT_TIMEOUT_MS,
    keepAlive: true,
    keepAliveInitialDelayMillis: CONNECT_TIMEOUT_MS,
  });
  // A lost connection also fails the next query, which is where it is reported.
  client.on('error', noop);
  await client.connect();
  return client;
}

async function lockSession(url: string, name: LockName, mode: LockMode): Promise<Client | null> {
  const client = await connectToPostgres(url);
  let locked = false;
  try {
    await client.query(KEEP_ALIVE);
    const lock = mode === 'shared' ? 'pg_try_advisory_lock_shared' : 'pg_try_advisory_lock';
    locked = (await client.query(`select where ${lock}(${LOCK_KEYS[name]})`)).rowCount === 1;
    return locked ? client : null;
  } finally {
    if (!locked) await client.end();
  }
}

/** A server outlives a restart of PostgreSQL, so it takes a lost lock again. */
async function lockPostgres(url: string, name: LockName, mode: LockMode): Promise<Release | null> {
  let session = await lockSession(url, name, mode);
  if (!session) return null;
  let released = false;

  const relockSoon = (): void => void setTimeout(() => void relock(), RELOCK_INTERVAL_MS).unref();
  async function relock(): Promise<void> {
    if (released) return;
    session = await lockSession(url, name, mode).catch(() => null);
    if (released) await session?.end();
    else if (session) session.once('end', relockSoon);
    else relockSoon();
  }
  session.once('end', relockSoon);

  return async () => {
    released = true;
    await session?.end();
  };
}

/** Null if another process is in the way. */
export const tryLock = (
  settings: Settings,
  name: LockName,
  mode: LockMode,
): Promise<Release | null> =>
  settings.RAFTA_DATABASE_URL
    ? lockPostgres(settings.RAFTA_DATABASE_URL, name, mode)
    : lockFile(settings.RAFTA_DATA_DIR, name, mode);

const REFUSALS: Record<LockMode, string> = {
  shared: 'A restore of this database is under way. Try again when it has finished.',
  exclusive:
    'A server or another command is using this database. Stop it first. Nothing was restored.',
};

/** Servers and commands share the database. A restore needs it alone. */
export async function withDatabaseLock<T>(
  settings: Settings,
  mode: LockMode,
  work: () => Promise<T>,
): Promise<T> {
  const release = await tryLock(settings, 'database', mode);
  if (!release) throw new Error(REFUSALS[mode]);
  return work().finally(release);
}

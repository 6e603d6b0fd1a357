import { existsSync } from 'node:fs';
import { noop } from 'es-toolkit';
import type { Row } from '../../platform/db/database';
import { sqliteFile } from '../../platform/db/open';
import type { Settings } from '../../platform/settings';

/** The database as it was at one instant, on a connection of its own that blocks no writer. */
export interface Snapshot {
  rowsOf(table: string): Iterable<Row> | AsyncIterable<Row>;
  close(): unknown;
}

async function sqliteSnapshot(file: string): Promise<Snapshot> {
  if (!existsSync(file)) throw new Error(`There is no database at ${file}. Set RAFTA_DATA_DIR.`);
  const { default: Sqlite } = await import('better-sqlite3');
  const handle = new Sqlite(file, { readonly: true }).exec('begin');
  return {
    rowsOf: (table) => handle.prepare<[], Row>(`select * from ${table}`).iterate(),
    close: () => handle.close(),
  };
}

const CONNECT_TIMEOUT_MS = 10_000;
const ROWS_PER_FETCH = 500;
const PICTURES_PER_FETCH = 16;

async function postgresSnapshot(connectionString: string): Promise<Snapshot> {
  const { default: pg } = await import('pg');
  const client = new pg.Client({ connectionString, connectionTimeoutMillis: CONNECT_TIMEOUT_MS });
  // A lost connection also fails the next fetch, which is where it is reported.
  client.on('error', noop);
  await client.connect();
  await client.query('begin isolation level repeatable read, read only');

  async function* rowsOf(table: string): AsyncGenerator<Row> {
    await client.query(`declare all_${table} no scroll cursor for select * from ${table}`);
    for (let count = PICTURES_PER_FETCH; ;) {
      const { rows, fields } = await client.query<Row>(`fetch ${count} from all_${table}`);
      yield* rows;
      if (rows.length < count) return;
      const hasPictures = fields.some(({ dataTypeID }) => dataTypeID === pg.types.builtins.BYTEA);
      if (!hasPictures) count = ROWS_PER_FETCH;
    }
  }
  return { rowsOf, close: () => client.end() };
}

/** Loads only the driver that is in use. */
export const openSnapshot = (settings: Settings): Promise<Snapshot> =>
  settings.RAFTA_DATABASE_URL
    ? postgresSnapshot(settings.RAFTA_DATABASE_URL)
    : sqliteSnapshot(sqliteFile(settings));

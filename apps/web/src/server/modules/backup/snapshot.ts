import { existsSync } from 'node:fs';
import { memoize } from 'es-toolkit';
import type { Row } from '../../platform/db/database';
import { connectToPostgres } from '../../platform/db/locks';
import { sqliteFile } from '../../platform/db/open';
import type { Settings } from '../../platform/settings';

/**
 * The database as it was at one instant, on a connection of its own that blocks no writer. A query
 * names each of its values once and in order, as `$1`, `$2`.
 */
export interface Snapshot {
  all(query: string, ...values: unknown[]): Promise<Row[]>;
  /** For more rows than memory should hold. */
  stream(query: string, ...values: unknown[]): Iterable<Row> | AsyncIterable<Row>;
  close(): unknown;
}

async function sqliteSnapshot(file: string): Promise<Snapshot> {
  if (!existsSync(file)) throw new Error(`There is no database at ${file}. Set RAFTA_DATA_DIR.`);
  const { default: Sqlite } = await import('better-sqlite3');
  const handle = new Sqlite(file, { readonly: true }).exec('begin');
  const prepare = memoize((query: string) =>
    handle.prepare<unknown[], Row>(query.replace(/\$\d+/g, '?')),
  );
  return {
    all: async (query, ...values) => prepare(query).all(values),
    stream: (query, ...values) => ({ [Symbol.iterator]: () => prepare(query).iterate(values) }),
    close: () => handle.close(),
  };
}

const ROWS_PER_FETCH = 500;
const PICTURES_PER_FETCH = 16;

async function postgresSnapshot(url: string): Promise<Snapshot> {
  const { default: pg } = await import('pg');
  const client = await connectToPostgres(url);
  await client.query('begin isolation level repeatable read, read only');
  let cursors = 0;

  async function* stream(query: string, ...values: unknown[]): AsyncGenerator<Row> {
    const cursor = `rows_${cursors++}`;
    await client.query(`declare ${cursor} no scroll cursor for ${query}`, values);
    for (let count = PICTURES_PER_FETCH; ;) {
      const { rows, fields } = await client.query<Row>(`fetch ${count} from ${cursor}`);
      yield* rows;
      if (rows.length < count) break;
      const hasPictures = fields.some(({ dataTypeID }) => dataTypeID === pg.types.builtins.BYTEA);
      if (!hasPictures) count = ROWS_PER_FETCH;
    }
    await client.query(`close ${cursor}`);
  }
  return {
    all: async (query, ...values) => (await client.query<Row>(query, values)).rows,
    stream,
    close: () => client.end(),
  };
}

/** Loads only the driver that is in use. */
export const openSnapshot = (settings: Settings): Promise<Snapshot> =>
  settings.RAFTA_DATABASE_URL
    ? postgresSnapshot(settings.RAFTA_DATABASE_URL)
    : sqliteSnapshot(sqliteFile(settings));

import { noop } from 'es-toolkit';
import pg from 'pg';
import type { Row } from '../../platform/db/database';
import type { Snapshot } from './snapshot';

const CONNECT_TIMEOUT_MS = 10_000;
const ROWS_A_FETCH = 500;
const PICTURES_A_FETCH = 16;

export async function postgresSnapshot(connectionString: string): Promise<Snapshot> {
  const client = new pg.Client({ connectionString, connectionTimeoutMillis: CONNECT_TIMEOUT_MS });
  // A lost connection also fails the next fetch, which is where it is reported.
  client.on('error', noop);
  await client.connect();
  await client.query('begin isolation level repeatable read, read only');

  async function* rowsOf(table: string): AsyncGenerator<Row> {
    await client.query(`declare all_${table} no scroll cursor for select * from ${table}`);
    for (let count = PICTURES_A_FETCH; ;) {
      const { rows, fields } = await client.query<Row>(`fetch ${count} from all_${table}`);
      yield* rows;
      if (rows.length < count) return;
      const hasPictures = fields.some(({ dataTypeID }) => dataTypeID === pg.types.builtins.BYTEA);
      if (!hasPictures) count = ROWS_A_FETCH;
    }
  }
  return { rowsOf, close: () => client.end() };
}

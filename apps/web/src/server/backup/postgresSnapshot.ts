import { noop } from 'es-toolkit';
import pg from 'pg';
import type { Row, Snapshot } from './snapshot';

const CONNECT_TIMEOUT_MS = 10_000;
// Few, as a row may hold a picture.
const ROWS_A_FETCH = 200;

export async function postgresSnapshot(connectionString: string): Promise<Snapshot> {
  const client = new pg.Client({ connectionString, connectionTimeoutMillis: CONNECT_TIMEOUT_MS });
  // A lost connection also fails the next fetch, which is where it is reported.
  client.on('error', noop);
  await client.connect();
  await client.query('begin isolation level repeatable read, read only');

  async function* rowsOf(table: string): AsyncGenerator<Row> {
    await client.query(`declare all_${table} no scroll cursor for select * from ${table}`);
    let rows: Row[];
    do {
      ({ rows } = await client.query<Row>(`fetch ${ROWS_A_FETCH} from all_${table}`));
      yield* rows;
    } while (rows.length === ROWS_A_FETCH);
  }
  return { rowsOf, close: () => client.end() };
}

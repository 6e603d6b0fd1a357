import type { Row } from '../../platform/db/database';
import { yieldToRequests } from '../../platform/jobs/yieldToRequests';
import { toCell, type Batch, type Line } from './format';

// Small, so that requests are answered between batches and each is restored by one statement.
const MAX_BATCH_ROWS = 500;
const MAX_BATCH_BYTES = 256 * 1024;
const MAX_BUSY_MS = 5;

/** PostgreSQL computes it. */
const GENERATED_COLUMN = 'lexemes';

const sizeOf = (value: unknown): number =>
  typeof value === 'string' || Buffer.isBuffer(value) ? value.length : 0;

export async function* batchesOf(
  table: string,
  rows: Iterable<Row> | AsyncIterable<Row>,
): AsyncGenerator<Batch> {
  let batch: Batch | undefined;
  let bytes = 0;
  for await (const row of rows) {
    batch ??= {
      kind: 'rows',
      table,
      columns: Object.keys(row).filter((name) => name !== GENERATED_COLUMN),
      rows: [],
    };
    for (const name of batch.columns) bytes += sizeOf(row[name]);
    batch.rows.push(batch.columns.map((name) => toCell(row[name])));
    if (batch.rows.length < MAX_BATCH_ROWS && bytes < MAX_BATCH_BYTES) continue;
    yield batch;
    batch = undefined;
    bytes = 0;
  }
  if (batch) yield batch;
}

export async function* serialize(lines: AsyncIterable<Line>): AsyncGenerator<string> {
  let yieldedAt = performance.now();
  for await (const line of lines) {
    yield `${JSON.stringify(line)}\n`;
    if (performance.now() - yieldedAt < MAX_BUSY_MS) continue;
    await yieldToRequests();
    yieldedAt = performance.now();
  }
}

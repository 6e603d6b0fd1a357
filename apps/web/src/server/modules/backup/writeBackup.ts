import { randomUUID } from 'node:crypto';
import { open, rename, rm } from 'node:fs/promises';
import { pipeline } from 'node:stream/promises';
import { createGzip } from 'node:zlib';
import type { ServerContext } from '../../platform/context';
import { knownMigrations, tablesOf } from '../../platform/db/migrate';
import { MIGRATIONS } from '../../platform/db/migrations';
import { yieldToRequests } from '../../platform/jobs/yieldToRequests';
import { instantFrom } from '../../platform/services/clock';
import { toCell, type Batch, type Line } from './format';
import { openSnapshot, type Snapshot } from './snapshot';

// Small, so that requests are answered between batches and each is restored by one statement.
const MAX_BATCH_ROWS = 500;
const MAX_BATCH_BYTES = 256 * 1024;

/** These last only minutes, which readers are promised of their photos and the librarian's answers. */
const EXCLUDED_TABLES = ['shelf_photos', 'held_replies', 'change_signals'];
/** PostgreSQL computes it. */
const GENERATED_COLUMN = 'lexemes';

const sizeOf = (value: unknown): number =>
  typeof value === 'string' || Buffer.isBuffer(value) ? value.length : 0;

async function* batchesOf(snapshot: Snapshot, table: string): AsyncGenerator<Batch> {
  let batch: Batch | undefined;
  let bytes = 0;
  for await (const row of snapshot.rowsOf(table)) {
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

async function* dump(snapshot: Snapshot, takenAt: string): AsyncGenerator<string> {
  const serialize = (line: Line): string => `${JSON.stringify(line)}\n`;
  const migrations: string[] = [];
  for await (const { name } of snapshot.rowsOf('migrations')) migrations.push(String(name));
  yield serialize({ kind: 'rafta-backup', takenAt, migrations });

  let rows = 0;
  for (const table of tablesOf(knownMigrations(migrations, MIGRATIONS))) {
    if (EXCLUDED_TABLES.includes(table)) continue;
    for await (const batch of batchesOf(snapshot, table)) {
      rows += batch.rows.length;
      yield serialize(batch);
      await yieldToRequests();
    }
  }
  yield serialize({ kind: 'end', rows });
}

/** Copies a database that is in use. The file has its name only once all of it is on disk. */
export async function writeBackup(
  { settings, clock }: Pick<ServerContext, 'settings' | 'clock'>,
  file: string,
  signal?: AbortSignal,
): Promise<void> {
  const partial = `${file}.${randomUUID()}.partial`;
  const snapshot = await openSnapshot(settings);
  const lines = dump(snapshot, instantFrom(clock));
  try {
    const output = (await open(partial, 'wx', 0o600)).createWriteStream({ flush: true });
    await pipeline(lines, createGzip({ level: 3 }), output, { signal });
    await rename(partial, file);
  } finally {
    await rm(partial, { force: true });
    await lines.return(undefined);
    await snapshot.close();
  }
}

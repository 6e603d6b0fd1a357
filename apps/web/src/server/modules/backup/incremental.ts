// What an incremental backup keeps in parts, and how it tells that one has not changed.
import { sum } from 'es-toolkit';
import pLimit from 'p-limit';
import { batchesOf, serialize } from './batches';
import type { Batch, Cell } from './format';
import { isPartStored, partName, writePart } from './parts';
import type { Snapshot } from './snapshot';

export const TEXT_COMPRESSION = 3;
/** A JPEG does not shrink, so gzip gives it only a checksum. */
const PICTURE_COMPRESSION = 0;
const PICTURES_AT_ONCE = 8;

/**
 * A reader's rows in these tables change only together with their number, or with that reader's row
 * in `libraries` or `copies_read`. List no table of which that is not true.
 */
export const LIBRARY_TABLES = [
  'records',
  'record_references',
  'applied_changes',
  'library_writes',
  'owned_copies',
  'counted_records',
  'reader_counts',
];

/** The key of each table with a `jpeg`. A key never comes to mean another picture of that size. */
export const PICTURE_KEYS: Partial<Record<string, string>> = { pictures: 'id' };

export interface Increment {
  snapshot: Snapshot;
  folder: string;
  serial: number;
  signal?: AbortSignal;
}

/** Stores each library that has changed, and gives every library's part. */
export async function* storeLibraries(
  { snapshot, folder, serial, signal }: Increment,
  tables: string[],
  migrations: string[],
): AsyncGenerator<{ part: string; rows: number }> {
  const countRows = `select ${tables
    .map((table, at) => `(select count(*) from ${table} where reader_id = $${at + 1}) as ${table}`)
    .join()}`;
  async function* batchesOfReader(id: unknown): AsyncGenerator<Batch> {
    for (const table of tables)
      yield* batchesOf(table, snapshot.stream(`select * from ${table} where reader_id = $1`, id));
  }

  for await (const state of snapshot.stream(`select r.id, l.*, c.sequence as catalogued
    from readers r
    left join libraries l on l.reader_id = r.id
    left join copies_read c on c.reader_id = r.id`)) {
    const [counts = {}] = await snapshot.all(countRows, ...tables.map(() => state.id));
    const rows = sum(Object.values(counts).map(Number));
    if (rows === 0) continue;
    const part = partName(migrations, state, counts);
    if (!(await isPartStored(folder, part, serial))) {
      const lines = serialize(batchesOfReader(state.id));
      await writePart(folder, part, lines, { level: TEXT_COMPRESSION, signal }).finally(() =>
        lines.return(undefined),
      );
    }
    yield { part, rows };
  }
}

/** Stores a table's new pictures, and gives its rows with a part in place of each picture. */
export async function* storePictures(
  { snapshot, folder, serial, signal }: Increment,
  table: string,
  key: string,
): AsyncGenerator<Batch> {
  const [sample] = await snapshot.all(`select * from ${table} limit 1`);
  if (!sample) return;
  const others = Object.keys(sample).filter((name) => name !== key && name !== 'jpeg');
  const columns = [key, 'length(jpeg) as jpeg', ...others].join();
  const limit = pLimit(PICTURES_AT_ONCE);
  const queryLock = pLimit(1);

  async function store([id = null, bytes = null, ...rest]: Cell[]): Promise<Cell[]> {
    if (typeof bytes !== 'number') return [id, null, ...rest];
    const part = partName(table, id, bytes);
    if (!(await isPartStored(folder, part, serial))) {
      signal?.throwIfAborted();
      const rows = await queryLock(snapshot.all, `select jpeg from ${table} where ${key} = $1`, id);
      const content = rows.map(({ jpeg }) => jpeg as Buffer);
      await writePart(folder, part, content, { level: PICTURE_COMPRESSION });
    }
    return [id, { part, bytes }, ...rest];
  }

  for await (const batch of batchesOf(table, snapshot.stream(`select ${columns} from ${table}`))) {
    const rows = batch.rows.map((row) => limit(store, row));
    // None may still be writing when another's failure ends the backup.
    await Promise.allSettled(rows);
    yield { ...batch, rows: await Promise.all(rows) };
  }
}

import { rm, symlink } from 'node:fs/promises';
import { dirname, join, resolve } from 'node:path';
import { difference, intersection, noop } from 'es-toolkit';
import type { ServerContext } from '../../platform/context';
import { knownMigrations, tablesOf } from '../../platform/db/migrate';
import { MIGRATIONS } from '../../platform/db/migrations';
import { backupFolder } from '../../platform/db/open';
import { startLog } from '../../platform/db/withdrawalLog';
import { instantFrom } from '../../platform/services/clock';
import { batchesOf, serialize } from './batches';
import type { Line } from './format';
import {
  LIBRARY_TABLES,
  PICTURE_KEYS,
  storeLibraries,
  storePictures,
  TEXT_COMPRESSION,
  type Increment,
} from './incremental';
import { partialOf, writeGzipped } from './parts';
import { openSnapshot, type Snapshot } from './snapshot';

/** These last only minutes, which readers are promised of their photos and the librarian's answers. */
const EXCLUDED_TABLES = ['shelf_photos', 'held_replies', 'change_signals'];

export type BackupContext = Pick<ServerContext, 'settings' | 'clock'>;

export interface BackupOptions {
  /** Makes the backup incremental, with its parts beside it. */
  serial?: number;
  signal?: AbortSignal;
  onProgress?(rows: number): void;
}

async function* dump(
  snapshot: Snapshot,
  takenAt: string,
  increment: Increment | undefined,
  onProgress: BackupOptions['onProgress'],
): AsyncGenerator<Line> {
  const applied = await snapshot.all('select name from migrations order by name');
  const migrations = applied.map(({ name }) => String(name));
  yield { kind: 'rafta-backup', takenAt, migrations, serial: increment?.serial };

  const tables = difference(tablesOf(knownMigrations(migrations, MIGRATIONS)), EXCLUDED_TABLES);
  const inLibraries = increment ? intersection(tables, LIBRARY_TABLES) : [];
  let rows = 0;
  for (const table of difference(tables, inLibraries)) {
    const key = PICTURE_KEYS[table];
    const batches =
      increment && key
        ? storePictures(increment, table, key)
        : batchesOf(table, snapshot.stream(`select * from ${table}`));
    for await (const batch of batches) {
      rows += batch.rows.length;
      onProgress?.(rows);
      yield batch;
    }
  }
  for await (const library of increment ? storeLibraries(increment, inLibraries, migrations) : []) {
    rows += library.rows;
    onProgress?.(rows);
    yield { kind: 'library', part: library.part };
  }
  yield { kind: 'end', rows };
}

/** Without a log, a restore could not tell that nothing has been withdrawn since. */
async function ensureLog(snapshot: Snapshot, folder: string): Promise<void> {
  const [hasLog] = await snapshot.all('select name from migrations where name = $1', 'core-2');
  const [log] = hasLog ? await snapshot.all('select * from withdrawal_log') : [];
  // It usually exists. If the folder is broken, a backup to somewhere else is all the more needed.
  if (log)
    await startLog(folder, { id: String(log.id), position: Number(log.position) }).catch(noop);
}

/** Copies a database that is in use. Hold the backups' lock. */
export async function writeBackup(
  { settings, clock }: BackupContext,
  file: string,
  { serial, signal, onProgress }: BackupOptions = {},
): Promise<void> {
  const folder = backupFolder(settings);
  const snapshot = await openSnapshot(settings);
  const increment =
    serial === undefined ? undefined : { snapshot, folder: dirname(file), serial, signal };
  const lines = serialize(dump(snapshot, instantFrom(clock), increment, onProgress));
  const partial = partialOf(resolve(file));
  // Leads the next clean-up to a partial file outside the folder, should this process be killed.
  const pointer = partialOf(join(folder, 'elsewhere'));
  try {
    await ensureLog(snapshot, folder);
    if (dirname(partial) !== folder) await symlink(partial, pointer).catch(noop);
    await writeGzipped(file, lines, { partial, level: TEXT_COMPRESSION, signal });
  } finally {
    await rm(pointer).catch(noop);
    await lines.return(undefined);
    await snapshot.close();
  }
}

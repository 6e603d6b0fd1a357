import { existsSync } from 'node:fs';
import { newBackupFile, withBackupLock, writeIncrementalBackup } from '../../modules/backup/folder';
import { verifyBackup, type VerifiedBackup } from '../../modules/backup/format';
import type { AccessOutcome } from '../../modules/backup/replayWithdrawals';
import { restoreBackup } from '../../modules/backup/restoreBackup';
import { writeBackup, type BackupOptions } from '../../modules/backup/writeBackup';
import type { ServerContext } from '../../platform/context';
import { withDatabaseLock } from '../../platform/db/locks';
import { erasedReaders, readers } from '../../platform/db/tables/account';
import { systemClock } from '../../platform/services/clock';
import { readSettings, type Settings } from '../../platform/settings';
import { databaseName, withOpenContext, type Invocation } from './command';
import { percentOf, progressReporter } from './progress';

const LOG_FAULTS = {
  missing: 'is missing',
  damaged: 'is damaged or has gaps',
  copied: 'is a copy, which lacks whatever came after it',
};

function rowReporter(invocation: Invocation, step: string): (rows: number) => void {
  const report = progressReporter(invocation);
  return (rows) => report(`${step}: row ${rows}`);
}

function withProgress<T>(
  invocation: Invocation,
  settings: Settings,
  write: (options: BackupOptions) => Promise<T>,
): Promise<T> {
  const report = progressReporter(invocation);
  const onWait = (): void => report('Waiting for another backup to finish');
  const onProgress = rowReporter(invocation, 'Backing up');
  return withBackupLock(settings, { onWait }, () => write({ onProgress }));
}

/** It migrates nothing, so a new release can back up the database of the one before. */
export async function backUp(
  invocation: Invocation,
  named: string,
  incremental = false,
): Promise<void> {
  const settings = readSettings(invocation.environment);
  const context = { settings, clock: systemClock };
  if (named && incremental) throw new Error('A backup that you name is always one whole file.');
  if (named && existsSync(named)) throw new Error(`${named} already exists. Name a new file.`);

  async function write(options: BackupOptions): Promise<string> {
    if (incremental) return writeIncrementalBackup(context, options);
    const file = named || (await newBackupFile(context));
    await writeBackup(context, file, options);
    return file;
  }
  invocation.print(
    await withDatabaseLock(settings, 'shared', () => withProgress(invocation, settings, write)),
  );
}

/** Gives no file for a database that has never been used. */
async function savePresentData(
  invocation: Invocation,
  context: ServerContext,
): Promise<string | undefined> {
  const [inUse] = await context.db.select({ id: readers.id }).from(readers).limit(1);
  const [onceUsed] = await context.db.select().from(erasedReaders).limit(1);
  if (!inUse && !onceUsed) return undefined;
  const file = await newBackupFile(context, '-before-restore');
  await withProgress(invocation, context.settings, (options) =>
    writeBackup(context, file, options),
  );
  invocation.print(`Saved the present data as ${file}`);
  return file;
}

function describeAccess({ replayed, log, failedClosed }: AccessOutcome): string[] {
  const lines = replayed > 0 ? [`Withdrawals repeated from the log: ${replayed}`] : [];
  if (log === 'predates') {
    lines.push('Release 0.1 logged no withdrawals. Those it made after this backup are undone.');
  } else if (failedClosed && log !== 'complete') {
    lines.push(
      `The withdrawal log ${LOG_FAULTS[log]}, so the access in this backup was not restored.`,
      'Everyone is signed out. Households are parted. Circles keep only their owners, and have new codes. Shares, follows and moderators are removed.',
      'Later account deletions, blocks and suspensions that the log lacks must be made again.',
      'If nothing was withdrawn since, restore into an empty database with --keep-access.',
    );
  }
  return lines;
}

export function restore(invocation: Invocation, file: string, keepAccess = false): Promise<void> {
  const { environment, print } = invocation;
  async function replaceData(context: ServerContext, backup: VerifiedBackup): Promise<void> {
    const replacedFile = await savePresentData(invocation, context);
    const report = progressReporter(invocation);
    const onProgress = (rows: number): void => report(`Restoring: ${percentOf(rows, backup.rows)}`);
    const access = await restoreBackup(context, backup, { replacedFile, keepAccess, onProgress });
    for (const line of describeAccess(access)) print(line);
    print(`Restored the backup of ${backup.takenAt} into ${databaseName(context.settings)}`);
  }
  return withDatabaseLock(readSettings(environment), 'exclusive', async () => {
    // Before the database is opened, which would create or migrate it.
    const backup = await verifyBackup(file, rowReporter(invocation, 'Checking the backup'));
    await withOpenContext(environment, (context) => replaceData(context, backup));
  });
}

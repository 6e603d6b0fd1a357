import { rm } from 'node:fs/promises';
import { uniq } from 'es-toolkit';
import type { Job, ServerContext } from '../../platform/context';
import { backupFolder } from '../../platform/db/open';
import { logWithdrawals } from '../../platform/db/withdrawals';
import { DAY, HOUR, instantFrom, type Clock } from '../../platform/services/clock';
import { listBackups, withBackupLock, writeIncrementalBackup, type BackupFile } from './folder';
import { partsOf } from './format';
import { removeOtherParts } from './parts';

export const DAILY_BACKUP = 'daily-backup';

const dayFrom = (clock: Clock, laterBy = 0): string => instantFrom(clock, laterBy).slice(0, 10);

/** Age is counted in days that have a backup, so neither a wrong clock nor a long stop ages one. */
function expiredBackups(backups: BackupFile[], clock: Clock, keptDays: number): BackupFile[] {
  const today = dayFrom(clock);
  const days = uniq(
    backups.flatMap(({ day, isRegular }) => (isRegular && day && day < today ? day : [])),
  );
  // A date that does not follow the last backup's may be wrong, and counts only from tomorrow.
  if (days.at(-1) === dayFrom(clock, -DAY)) days.push(today);
  const oldestKept = days.at(-keptDays) ?? '';
  const expired = backups.filter(({ day }) => day && day < oldestKept);

  // One that is dated in the future goes with those that were taken after it.
  const lastSerial = Math.max(0, ...expired.map(({ header }) => header?.serial ?? 0));
  const misdated = backups.filter(
    ({ day = '', header }) => day > today && (header?.serial ?? Infinity) < lastSerial,
  );
  return [...expired, ...misdated];
}

/** A daily backup that the operator has renamed keeps its parts too. */
async function* neededParts(folder: string): AsyncGenerator<string[]> {
  for (const { file, header } of await listBackups(folder)) {
    if (header?.serial !== undefined) yield* partsOf(file);
  }
}

async function backUpAndPrune(context: ServerContext, signal?: AbortSignal): Promise<void> {
  const { settings, clock, log } = context;
  if (settings.RAFTA_BACKUP_DAYS === 0) return;
  const folder = backupFolder(settings);
  // Renews a log that was removed or moved, so that it covers the backups from here on.
  await context.db.transaction((tx) => logWithdrawals(tx, folder, []));

  const isToday = ({ day, isRegular }: BackupFile): boolean => isRegular && day === dayFrom(clock);
  if (!(await listBackups(folder)).some(isToday)) {
    log.info({ file: await writeIncrementalBackup(context, { signal }) }, 'backed up');
  }

  const expired = expiredBackups(await listBackups(folder), clock, settings.RAFTA_BACKUP_DAYS);
  for (const { file } of expired) await rm(file);
  if (expired.length > 0) await removeOtherParts(folder, neededParts(folder));
}

/** It looks every hour, so that a backup which failed or was interrupted is soon tried again. */
export const dailyBackup = (stopping?: AbortSignal): Job => ({
  name: DAILY_BACKUP,
  everyMs: HOUR,
  async run(context) {
    try {
      await withBackupLock(context.settings, { signal: stopping }, () =>
        backUpAndPrune(context, stopping),
      );
    } catch (error) {
      if (!stopping?.aborted) throw error;
      context.log.info('backup interrupted');
    }
  },
});

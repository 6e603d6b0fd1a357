import { mkdir, readdir, rm } from 'node:fs/promises';
import { join, resolve } from 'node:path';
import type { ServerContext, Job } from '../../platform/context';
import { DAY, HOUR, instantFrom } from '../../platform/services/clock';
import type { Settings } from '../../platform/settings';
import { writeBackup } from './writeBackup';

const EXTENSION = '.jsonl.gz';

/** Undefined for a file that Rafta did not name. */
const dayOf = (name: string): string | undefined =>
  /^rafta-(\d{4}-\d\d-\d\d)T[\d.]{10}Z(-before-restore)?\.jsonl\.gz(\..*\.partial)?$/.exec(
    name,
  )?.[1];

async function backupFolder(settings: Settings): Promise<string> {
  const folder = resolve(settings.RAFTA_BACKUP_DIR ?? join(settings.RAFTA_DATA_DIR, 'backups'));
  await mkdir(folder, { recursive: true, mode: 0o700 });
  return folder;
}

export async function newBackupFile(
  { settings, clock }: Pick<ServerContext, 'settings' | 'clock'>,
  suffix: '' | '-before-restore' = '',
): Promise<string> {
  const time = instantFrom(clock).replaceAll(':', '');
  return join(await backupFolder(settings), `rafta-${time}${suffix}${EXTENSION}`);
}

/** It looks every hour, so that a backup which failed or was interrupted is soon tried again. */
export const dailyBackup = (stopping?: AbortSignal): Job => ({
  name: 'daily-backup',
  everyMs: HOUR,
  async run(context) {
    const { settings, clock, log } = context;
    if (settings.RAFTA_BACKUP_DAYS === 0) return;
    const daysAgo = (days: number): string => instantFrom(clock, -days * DAY).slice(0, 10);
    const folder = await backupFolder(settings);
    const names = await readdir(folder);
    if (!names.some((name) => dayOf(name) === daysAgo(0) && name.endsWith(`Z${EXTENSION}`))) {
      const file = await newBackupFile(context);
      try {
        await writeBackup(context, file, stopping);
      } catch (error) {
        if (stopping?.aborted) return log.info('backup interrupted');
        throw error;
      }
      log.info({ file }, 'backed up');
    }

    for (const name of names) {
      const day = dayOf(name);
      if (day && day <= daysAgo(settings.RAFTA_BACKUP_DAYS)) await rm(join(folder, name));
    }
  },
});

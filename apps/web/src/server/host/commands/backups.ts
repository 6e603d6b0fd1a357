import { existsSync } from 'node:fs';
import { newBackupFile } from '../../modules/backup/folder';
import { verifyBackup } from '../../modules/backup/format';
import { restoreBackup } from '../../modules/backup/restoreBackup';
import { writeBackup } from '../../modules/backup/writeBackup';
import { erasedReaders, readers } from '../../platform/db/tables/account';
import { systemClock } from '../../platform/services/clock';
import { readSettings } from '../../platform/settings';
import { databaseName, inContext, type Invocation } from './command';

/** It migrates nothing, so a new release can back up the database of the one before. */
export async function backUp({ environment, print }: Invocation, file?: string): Promise<void> {
  const context = { settings: readSettings(environment), clock: systemClock };
  if (file && existsSync(file)) throw new Error(`${file} already exists. Name a new file.`);
  file ??= await newBackupFile(context);
  await writeBackup(context, file);
  print(file);
}

export async function restore({ environment, print }: Invocation, file: string): Promise<void> {
  const header = await verifyBackup(file);
  await inContext(environment, async (context) => {
    const [inUse] = await context.db.select({ id: readers.id }).from(readers).limit(1);
    const [onceUsed] = await context.db.select().from(erasedReaders).limit(1);
    let kept: string | undefined;
    if (inUse ?? onceUsed) {
      kept = await newBackupFile(context, '-before-restore');
      await writeBackup(context, kept);
      print(`Saved the present data as ${kept}`);
    }
    await restoreBackup(context, file, header, kept);
    print(`Restored the backup of ${header.takenAt} into ${databaseName(context.settings)}`);
  });
}

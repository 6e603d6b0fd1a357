import { join, resolve } from 'node:path';
import type { Settings } from '../settings';
import { createDatabase, type Database } from './database';
import { migrate } from './migrate';
import { MIGRATIONS } from './migrations';
import { logWithdrawals } from './withdrawals';

export const sqliteFile = (settings: Settings): string =>
  resolve(settings.RAFTA_DATA_DIR, 'rafta.db');

export const backupFolder = (settings: Settings): string =>
  resolve(settings.RAFTA_BACKUP_DIR ?? join(settings.RAFTA_DATA_DIR, 'backups'));

/** Opens the database that the settings name, loading only its driver, and brings it up to date. */
export async function openDatabase(settings: Settings): Promise<Database> {
  const db = createDatabase(
    settings.RAFTA_DATABASE_URL
      ? (await import('./postgres')).openPostgres(settings.RAFTA_DATABASE_URL)
      : (await import('./sqlite')).openSqlite(sqliteFile(settings)),
    (tx, withdrawals) => logWithdrawals(tx, backupFolder(settings), withdrawals),
  );
  try {
    await migrate(db, MIGRATIONS);
    return db;
  } catch (error) {
    await db.close();
    throw error;
  }
}

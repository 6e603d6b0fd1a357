import { resolve } from 'node:path';
import type { Settings } from '../settings';
import { createDatabase, type Database } from './database';
import { migrate } from './migrate';
import { MIGRATIONS } from './migrations';

export const sqliteFile = (settings: Settings): string =>
  resolve(settings.RAFTA_DATA_DIR, 'rafta.db');

/** Opens the database that the settings name, loading only its driver, and brings it up to date. */
export async function openDatabase(settings: Settings): Promise<Database> {
  const db = createDatabase(
    settings.RAFTA_DATABASE_URL
      ? (await import('./postgres')).openPostgres(settings.RAFTA_DATABASE_URL)
      : (await import('./sqlite')).openSqlite(sqliteFile(settings)),
  );
  try {
    await migrate(db, MIGRATIONS);
    return db;
  } catch (error) {
    await db.close();
    throw error;
  }
}

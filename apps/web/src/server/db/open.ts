import { join } from 'node:path';
import type { Settings } from '../settings';
import { databaseOn, type Database } from './database';
import { migrate } from './migrate';
import { MIGRATIONS } from './migrations';

/** Opens the database that the settings name, loading only its driver, and brings it up to date. */
export async function openDatabase(settings: Settings): Promise<Database> {
  const db = databaseOn(
    settings.RAFTA_DATABASE_URL
      ? (await import('./postgres')).openPostgres(settings.RAFTA_DATABASE_URL)
      : (await import('./sqlite')).openSqlite(join(settings.RAFTA_DATA_DIR, 'rafta.db')),
  );
  try {
    await migrate(db, MIGRATIONS);
    return db;
  } catch (error) {
    await db.close();
    throw error;
  }
}

import { statfs } from 'node:fs/promises';
import { sql } from 'drizzle-orm';
import { maxBy } from 'es-toolkit';
import type { ServerContext } from '../../platform/context';
import type { Database } from '../../platform/db/database';
import { backupFolder } from '../../platform/db/open';
import { readers } from '../../platform/db/tables/account';
import { jobs, withdrawalLog } from '../../platform/db/tables/core';
import { isLogCurrent } from '../../platform/db/withdrawalLog';
import { ifMissing } from '../../platform/files';
import { DAY, HOUR, instantFrom } from '../../platform/services/clock';
import { DAILY_BACKUP } from '../backup/dailyBackup';
import { listBackups } from '../backup/folder';
import type { Check, Finding } from './check';

const LOW_DISK_BYTES = 1e9;
const FULL_DISK_BYTES = 1e8;
const MAX_BACKUP_AGE_MS = 2 * DAY;
const MAX_JOB_DELAY_MS = HOUR;

async function databaseBytes(db: Database): Promise<number> {
  const [row] = await db.execute<{ bytes: number }>(
    db.engine === 'sqlite'
      ? sql`select page_count * page_size as bytes from pragma_page_count(), pragma_page_size()`
      : sql`select pg_database_size(current_database()) as bytes`,
  );
  return row?.bytes ?? 0;
}

async function checkDatabase({ db }: ServerContext): Promise<Finding> {
  const engine = db.engine === 'sqlite' ? 'SQLite' : 'PostgreSQL';
  const facts = { engine, size: await databaseBytes(db), readers: await db.$count(readers) };
  return { state: 'ok', facts };
}

const freeBytes = (folder: string): Promise<number | undefined> =>
  statfs(folder).then(({ bavail, bsize }) => bavail * bsize, ifMissing(undefined));

async function checkDisk({ db, settings }: ServerContext): Promise<Finding> {
  // PostgreSQL does not tell how full its own disk is.
  const freeForData = db.engine === 'sqlite' ? await freeBytes(settings.RAFTA_DATA_DIR) : undefined;
  const freeForBackups = await freeBytes(backupFolder(settings));
  const facts = { freeForData, freeForBackups };
  const free = Math.min(freeForData ?? Infinity, freeForBackups ?? Infinity);
  if (free < FULL_DISK_BYTES) return { state: 'failed', facts, note: 'diskFull' };
  const isLow = free < Math.max(LOW_DISK_BYTES, await databaseBytes(db));
  return isLow ? { state: 'warning', facts, note: 'diskLow' } : { state: 'ok', facts };
}

async function checkBackups({ db, settings, clock }: ServerContext): Promise<Finding> {
  const folder = backupFolder(settings);
  const times = (await listBackups(folder)).flatMap(({ header }) => header?.takenAt ?? []);
  const plausible = times.filter((time) => time < instantFrom(clock, HOUR));
  const lastGoodBackup = maxBy(plausible, Date.parse);
  const facts = { lastGoodBackup, backupsKept: times.length };

  const runs = await db.select().from(jobs);
  if (runs.some(({ name, failed }) => failed && name === DAILY_BACKUP))
    return { state: 'failed', facts, note: 'backupFailed' };
  const [log] = await db.select().from(withdrawalLog);
  if (log?.position && !(await isLogCurrent(folder, log)))
    return { state: 'warning', facts, note: 'logBehind' };
  if (lastGoodBackup && lastGoodBackup > instantFrom(clock, -MAX_BACKUP_AGE_MS))
    return { state: 'ok', facts };
  if (settings.RAFTA_BACKUP_DAYS === 0) return { state: 'warning', facts, note: 'backupsOff' };
  return { state: 'warning', facts, note: lastGoodBackup ? 'backupOld' : 'noBackup' };
}

async function checkJobs({ db, clock }: ServerContext): Promise<Finding> {
  const all = await db.select().from(jobs).orderBy(jobs.name);
  const namesOf = (some: typeof all): string => some.map(({ name }) => name).join(', ');
  const failing = namesOf(all.filter(({ failed }) => failed));
  const overdue = namesOf(all.filter(({ dueAt }) => dueAt < instantFrom(clock, -MAX_JOB_DELAY_MS)));
  const lastRun = maxBy(
    all.flatMap(({ finishedAt }) => finishedAt ?? []),
    Date.parse,
  );
  const facts = { jobs: all.length, lastRun, failing, overdue };
  if (failing) return { state: 'failed', facts, note: 'jobsFailed' };
  return overdue ? { state: 'warning', facts, note: 'jobsOverdue' } : { state: 'ok', facts };
}

/** The database is opened inside each check, so that a failure to open it is a finding too. */
export const serverChecks = (open: () => Promise<ServerContext>): Check[] => [
  { kind: 'database', run: () => open().then(checkDatabase) },
  { kind: 'disk', run: () => open().then(checkDisk) },
  { kind: 'backups', run: () => open().then(checkBackups) },
  { kind: 'jobs', run: () => open().then(checkJobs) },
];

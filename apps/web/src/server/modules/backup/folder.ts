import { mkdir, readdir, readlink, rm } from 'node:fs/promises';
import { join } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { tryLock } from '../../platform/db/locks';
import { backupFolder } from '../../platform/db/open';
import { ifMissing } from '../../platform/files';
import { instantFrom } from '../../platform/services/clock';
import type { Settings } from '../../platform/settings';
import { headerOf, type Header } from './format';
import { PARTIAL_FILE } from './parts';
import { writeBackup, type BackupContext, type BackupOptions } from './writeBackup';

const LOCK_RETRY_MS = 500;
const OWN_NAME = /^rafta-(\d{4}-\d\d-\d\d)T[\d.]{10}Z(-before-restore)?\.jsonl\.gz$/;

export interface BackupFile {
  file: string;
  /** Undefined if the file does not start as a backup. */
  header?: Header;
  /** Undefined for a file that Rafta did not name. */
  day?: string;
  /** It is readable, and neither named by the operator nor the copy that a restore made. */
  isRegular: boolean;
}

/** The files in the folder, by name. */
export async function listBackups(folder: string): Promise<BackupFile[]> {
  const entries = await readdir(folder, { withFileTypes: true }).catch(ifMissing([]));
  const names = entries.filter((entry) => entry.isFile()).map(({ name }) => name);
  const backups = [];
  for (const name of names.filter((each) => !PARTIAL_FILE.test(each)).sort()) {
    const file = join(folder, name);
    const [, day, beforeRestore] = OWN_NAME.exec(name) ?? [];
    // The folder may hold other people's files, which Rafta need not be able to read.
    const header = await headerOf(file).catch(day ? ifMissing(undefined) : () => undefined);
    backups.push({ file, header, day, isRegular: Boolean(header && day && !beforeRestore) });
  }
  return backups;
}

export async function newBackupFile(
  { settings, clock }: BackupContext,
  suffix: '' | '-before-restore' = '',
): Promise<string> {
  const folder = backupFolder(settings);
  await mkdir(folder, { recursive: true, mode: 0o700 });
  return join(folder, `rafta-${instantFrom(clock).replaceAll(':', '')}${suffix}.jsonl.gz`);
}

/** It never fails: neither a broken folder nor another user's file may stop a named backup. */
async function removePartials(folder: string): Promise<void> {
  for (const entry of await readdir(folder, { withFileTypes: true }).catch(() => [])) {
    if (!PARTIAL_FILE.test(entry.name)) continue;
    const file = join(folder, entry.name);
    const target = entry.isSymbolicLink() ? await readlink(file) : '';
    await Promise.allSettled(
      [file, target].filter((path) => PARTIAL_FILE.test(path)).map((path) => rm(path)),
    );
  }
}

/**
 * One process at a time writes or removes backups. So no part is pruned from under a backup, and
 * any partial file that the holder finds is a dead one's.
 */
export async function withBackupLock<T>(
  settings: Settings,
  { signal, onWait }: { signal?: AbortSignal; onWait?(): void },
  work: () => Promise<T>,
): Promise<T> {
  let release;
  while (!(release = await tryLock(settings, 'backups', 'exclusive'))) {
    onWait?.();
    await sleep(LOCK_RETRY_MS, undefined, { signal });
  }
  try {
    await removePartials(backupFolder(settings));
    return await work();
  } finally {
    await release();
  }
}

/** Gives the new backup's file. Hold the lock. */
export async function writeIncrementalBackup(
  context: BackupContext,
  options: Omit<BackupOptions, 'serial'>,
): Promise<string> {
  const file = await newBackupFile(context);
  const earlier = await listBackups(backupFolder(context.settings));
  const serial = Math.max(0, ...earlier.map(({ header }) => header?.serial ?? 0)) + 1;
  await writeBackup(context, file, { ...options, serial });
  return file;
}

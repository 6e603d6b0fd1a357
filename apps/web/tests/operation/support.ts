import { mkdtemp, readdir, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { sql } from 'drizzle-orm';
import { expect, onTestFinished } from 'vitest';
import { callerFor } from '../../../../dev/harness/call';
import { fromRoot } from '../../../../dev/paths';
import { tablesOf } from '../../src/server/platform/db/migrate';
import { runCommand } from '../../src/server/host/commands';
import { reasonFor } from '../../src/server/platform/reasonFor';
import { MIGRATIONS } from '../../src/server/platform/db/migrations';
import { backupFolder } from '../../src/server/platform/db/open';
import { serverForTest } from '../support/useServer';

/** Runs `rafta ARGS` with a server's settings. */
export async function rafta({ environment }, ...args: string[]) {
  const lines: string[] = [];
  const progress: string[] = [];
  const failure = await runCommand(args, {
    environment: { ...environment, RAFTA_SERVICES: fromRoot('adapters/src/services.ts') },
    packageDir: fromRoot('apps/web'),
    print: (line) => lines.push(line),
    printProgress: (line) => progress.push(line),
  }).catch(reasonFor);
  return { lines, progress, failure };
}

export async function scratchFolder() {
  const folder = await mkdtemp(join(tmpdir(), 'rafta-'));
  onTestFinished(() => rm(folder, { recursive: true, force: true }));
  return folder;
}

/** Every row of every table, in a fixed order. */
export async function contentsOf(db) {
  const contents: Record<string, string[]> = {};
  for (const table of tablesOf(MIGRATIONS)) {
    const rows = await db.execute(sql`select * from ${sql.identifier(table)}`);
    contents[table] = rows.map((row) => JSON.stringify(row)).sort();
  }
  return contents;
}

/** Takes a backup, and gives the function that restores it. */
export async function backUp(server) {
  const file = join(await scratchFolder(), 'backup.jsonl.gz');
  const run = async (command) =>
    expect((await rafta(server, command, file)).failure).toBeUndefined();
  await run('backup');
  return () => run('restore');
}

export const folderOf = (server) => backupFolder(server.context.settings);
export const on = (server, { token }) => callerFor(server.url, token);
export const backUpToFolder = async (server) =>
  (await rafta(server, 'backup', '--incremental')).lines[0];

export async function logOf(server) {
  const names = await readdir(folderOf(server));
  return join(
    folderOf(server),
    names.find((name) => name.endsWith('.log')),
  );
}

/** Restores into an empty database, as after the loss of the old one. */
export async function restoreAfterLoss(file, ...options) {
  const server = await serverForTest({ settings: { RAFTA_BACKUP_DIR: join(file, '..') } });
  const { lines, failure } = await rafta(server, 'restore', file, ...options);
  expect(failure).toBeUndefined();
  return { ...server, output: lines.join('\n') };
}

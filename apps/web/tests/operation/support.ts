import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { sql } from 'drizzle-orm';
import { expect, onTestFinished } from 'vitest';
import { fromRoot } from '../../../../dev/paths';
import { tablesOf } from '../../src/server/platform/db/migrate';
import { runCommand } from '../../src/server/host/commands';
import { reasonFor } from '../../src/server/platform/reasonFor';
import { MIGRATIONS } from '../../src/server/platform/db/migrations';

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

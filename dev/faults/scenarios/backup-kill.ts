import assert from 'node:assert/strict';
import { randomBytes, randomUUID } from 'node:crypto';
import { existsSync } from 'node:fs';
import { readdir, watch } from 'node:fs/promises';
import { join } from 'node:path';
import { backupFolder, openDatabase } from '@rafta/web/server/platform/db/open';
import { pictures } from '@rafta/web/server/platform/db/tables/media';
import { readSettings, type Settings } from '@rafta/web/server/platform/settings/index';
import { temporaryDir } from '../../paths';
import { eventually } from '../rig/checks';
import { onBothEngines } from '../rig/onBothEngines';
import type { Site } from '../rig/site';

const PICTURES = 60;
const PICTURE_BYTES = 500_000;

const namesIn = async (folder: string, ending: string): Promise<string[]> =>
  (await readdir(folder, { recursive: true })).filter((name) => name.endsWith(ending));

/** Enough for a backup to last until the kill. */
async function addPictures(settings: Settings): Promise<void> {
  const db = await openDatabase(settings);
  for (let count = 0; count < PICTURES; count++)
    await db.insert(pictures).values({ id: randomUUID(), jpeg: randomBytes(PICTURE_BYTES) });
  await db.close();
}

async function killWhileWriting(site: Site, folder: string, ...command: string[]): Promise<number> {
  const running = site.command(...command);
  const killed = assert.rejects(running, { signal: 'SIGKILL' });
  for await (const { filename } of watch(folder)) {
    // A file that is being cleared away is reported too.
    if (filename?.endsWith('.partial') && existsSync(join(folder, filename))) break;
  }
  running.child.kill('SIGKILL');
  await killed;
  const left = await namesIn(folder, '.partial');
  assert.notDeepEqual(left, []);
  return left.length;
}

export default onBothEngines(async (site, teardown) => {
  const settings = readSettings(site.environment);
  const [folder, elsewhere] = [backupFolder(settings), await temporaryDir(teardown)];
  await addPictures(settings);

  const left =
    (await killWhileWriting(site, elsewhere, 'backup', join(elsewhere, 'named'))) +
    (await killWhileWriting(site, folder, 'serve'));
  assert.deepEqual(await namesIn(folder, '.gz'), []);

  const server = await site.serve();
  await eventually(async () => assert.equal((await namesIn(folder, '.gz')).length, 1));
  assert.deepEqual([await namesIn(folder, '.partial'), await readdir(elsewhere)], [[], []]);
  await server.stop('SIGTERM');
  await site.command('restore', join(folder, ...(await namesIn(folder, '.gz'))));
  return `${left} partial files were cleared, and the day's backup restored`;
});

import assert from 'node:assert/strict';
import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { glob } from 'tinyglobby';

/** Words that only the demo readers and the stand-ins hold, and that survive bundling. */
const DEV_WORDS = /@rafta\.test|RAFTA_CLOCK_FILE|RAFTA_REACH_WEB|nextPurchase|standIns/;

export async function assertNothingFromDev(packageDir: string): Promise<void> {
  const files = await glob('**', { cwd: packageDir, dot: true, ignore: ['node_modules/**'] });
  assert(files.includes('apps/web/dist/rafta.js'));
  for (const file of files) {
    assert.doesNotMatch(file, /(^|\/)(dev|tests)\//);
    if (!file.startsWith('apps/')) continue;
    const found = DEV_WORDS.exec(await readFile(join(packageDir, file), 'latin1'));
    assert(!found, `${file} holds "${found?.[0]}".`);
  }
}

// Installs Rafta outside the checkout, in both ways that an operator can, and uses it.
import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { pathToFileURL } from 'node:url';
import manifest from '../../package.json';
import { ROOT, temporaryDir } from '../paths';
import { runTool } from '../runTool';
import { Teardown } from '../teardown';
import { assertNothingFromDev } from './contents';
import { operate } from './operate';

/** Each gives what `npm install` is told to install. */
const SOURCES: Record<string, (home: string) => Promise<string>> = {
  async pack(home) {
    await runTool(`npm pack --pack-destination "${home}"`, { quiet: true });
    return join(home, `${manifest.name}-${manifest.version}.tgz`);
  },
  git: () => Promise.resolve(`git+${pathToFileURL(ROOT).href}`),
};

// Where SQLite has to be compiled, optimising it takes minutes.
const QUICK_COMPILE = { CFLAGS: '-O0', CXXFLAGS: '-O0', JOBS: 'max' };

const asked = process.argv.slice(2);
for (const name of asked.length > 0 ? asked : Object.keys(SOURCES)) {
  const source = SOURCES[name];
  if (!source) throw new Error(`Name any of: ${Object.keys(SOURCES).join(', ')}.`);
  const teardown = new Teardown();
  const started = Date.now();
  try {
    console.log(`Installing from ${name}…`);
    const home = await temporaryDir(teardown);
    await writeFile(join(home, 'package.json'), '{}');
    await runTool(`npm install --no-audit --no-fund "${await source(home)}"`, {
      cwd: home,
      env: QUICK_COMPILE,
    });
    await assertNothingFromDev(join(home, 'node_modules/rafta'));
    await operate(teardown, join(home, 'node_modules/.bin/rafta'), join(home, 'data'));
    console.log(`passed  ${name} (${Math.round((Date.now() - started) / 1000)} s)`);
  } finally {
    await teardown.close();
  }
}

// Plain JavaScript, because it runs before anything is installed.
import { spawnSync } from 'node:child_process';
import { existsSync, readFileSync, writeFileSync } from 'node:fs';
import { LICENSES_FILE, writeLicenses } from './licenses.mjs';

const root = new URL('..', import.meta.url);
const read = (path) => readFileSync(new URL(path, root), 'utf8');
const marker = 'node_modules/.installed-lockfile';

if (
  ![LICENSES_FILE, new URL(marker, root)].every(existsSync) ||
  read(marker) !== read('pnpm-lock.yaml')
) {
  const { packageManager } = JSON.parse(read('package.json'));
  const { status } = spawnSync(
    `npx -y ${packageManager} install --frozen-lockfile --config.confirmModulesPurge=false`,
    // Standard output stays clean for commands that print JSON.
    { cwd: root, shell: true, stdio: ['ignore', 2, 2] },
  );
  if (status !== 0) process.exit(status ?? 1);
  writeLicenses();
  writeFileSync(new URL(marker, root), read('pnpm-lock.yaml'));
}

import { createHash } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { globSync } from 'tinyglobby';
import { fromRoot, ROOT } from '../paths';

const SHARED_SOURCES = [
  'pnpm-lock.yaml',
  'tsconfig.base.json',
  'packages/*/src/**',
  'apps/mobile/assets/**',
  'dev/build/**',
];

/** Changes exactly when the name or content of a source does. */
export function fingerprint(sources: string[]): string {
  const ignore = ['**/node_modules/**', '**/dist/**', '**/*.tsbuildinfo'];
  const hash = createHash('sha256');
  for (const file of globSync([...SHARED_SOURCES, ...sources], { cwd: ROOT, ignore }).sort()) {
    hash.update(`\0${file}\0`).update(readFileSync(fromRoot(file)));
  }
  return hash.digest('hex').slice(0, 16);
}

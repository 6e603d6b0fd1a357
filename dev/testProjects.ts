import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { partition } from 'es-toolkit';
import { globSync } from 'tinyglobby';
import type { TestProjectInlineConfiguration } from 'vitest/config';

const ROOT = join(import.meta.dirname, '..');

/** Mocks outlive their file, and so does the state of the app's modules. */
const NEEDS_ISOLATION = /\bvi\b|appProxy|from '@\//;

/** Files share their worker's modules where they can, as loading them again costs more than most tests. */
export function testProjects(
  name: string,
  pattern: string,
  options: TestProjectInlineConfiguration['test'] = {},
): TestProjectInlineConfiguration[] {
  const [isolated, shared] = partition(globSync(pattern, { cwd: ROOT }), (file) =>
    NEEDS_ISOLATION.test(readFileSync(join(ROOT, file), 'utf8')),
  );
  const common = {
    testTimeout: 60_000,
    hookTimeout: 60_000,
    alias: { '@': join(ROOT, 'apps/mobile/src') },
    ...options,
  };
  return [
    { test: { ...common, name, include: shared, isolate: false } },
    { test: { ...common, name: `${name}-isolated`, include: isolated } },
  ];
}

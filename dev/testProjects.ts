import { readFileSync } from 'node:fs';
import { partition } from 'es-toolkit';
import { globSync } from 'tinyglobby';
import type { TestProjectInlineConfiguration } from 'vitest/config';
import { fromRoot, ROOT } from './paths';

/** Mocks outlive their file, and so does the state of the app's modules. */
const NEEDS_ISOLATION = /\bvi\b|appProxy|from '@\//;

/** Files share their worker's modules where they can, as loading them again costs more than most tests. */
export function testProjects(
  name: string,
  pattern: string,
  options: TestProjectInlineConfiguration['test'] = {},
): TestProjectInlineConfiguration[] {
  const [isolated, shared] = partition(globSync(pattern, { cwd: ROOT }), (file) =>
    NEEDS_ISOLATION.test(readFileSync(fromRoot(file), 'utf8')),
  );
  const common = {
    testTimeout: 60_000,
    hookTimeout: 60_000,
    alias: { '@': fromRoot('apps/mobile/src') },
    ...options,
  };
  return [
    { test: { ...common, name, include: shared, isolate: false } },
    { test: { ...common, name: `${name}-isolated`, include: isolated } },
  ];
}

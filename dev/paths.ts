import { mkdir, mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';
import { fileURLToPath, pathToFileURL } from 'node:url';
import { glob } from 'tinyglobby';
import type { Teardown } from './teardown';

export const LOOPBACK = '127.0.0.1';

export const ROOT = fileURLToPath(new URL('..', import.meta.url));
export const fromRoot = (...path: string[]): string => join(ROOT, ...path);

/** npm runs scripts from the root; a path that a person typed is relative to where they stood. */
export const fromCaller = (path: string): string => resolve(process.env.INIT_CWD ?? '', path);

export async function temporaryDir(teardown: Teardown, parent = tmpdir()): Promise<string> {
  await mkdir(parent, { recursive: true });
  const dir = await mkdtemp(join(parent, 'rafta-'));
  teardown.add(() => rm(dir, { recursive: true, force: true }));
  return dir;
}

/** The modules under `dir` that match, in order, each by its path there and not yet loaded. */
export async function findModules<M>(
  dir: string,
  pattern = '*.ts',
): Promise<Map<string, () => Promise<M>>> {
  const files = await glob(pattern, { cwd: fromRoot(dir) });
  return new Map(
    files
      .sort()
      .map((file) => [
        file.replace(/\.ts$/, ''),
        () => import(pathToFileURL(fromRoot(dir, file)).href) as Promise<M>,
      ]),
  );
}

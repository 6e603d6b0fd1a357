import { existsSync, readdirSync, statSync } from 'node:fs';
import { mkdir, mkdtemp, rename, rm, utimes } from 'node:fs/promises';
import { join } from 'node:path';
import { fromRoot } from '../paths';
import { runTool } from '../runTool';
import { fingerprint } from './fingerprint';

export const DEV_APP_CONFIG = 'dev/app/vite.config.mts';

const SOURCES = ['apps/mobile/{src,browser}/**', 'apps/mobile/*.json', 'dev/app/**'];
const BUILDS = fromRoot('node_modules/.cache/rafta/app');
const BUILDS_KEPT = 12;

export async function buildApp(viteConfig: string, outDir: string): Promise<void> {
  console.error('Building the app…');
  await runTool(`vite build --config ${viteConfig} --outDir "${outDir}"`, {
    env: { NODE_ENV: 'production' },
    quiet: true,
  });
}

async function removeOldBuilds(): Promise<void> {
  const usedAt = (dir: string): number => statSync(dir, { throwIfNoEntry: false })?.mtimeMs ?? 0;
  const builds = readdirSync(BUILDS).map((name) => join(BUILDS, name));
  for (const dir of builds.sort((a, b) => usedAt(b) - usedAt(a)).slice(BUILDS_KEPT)) {
    await rm(dir, { recursive: true, force: true });
  }
}

/**
 * The folder of an up-to-date build of the app with its stand-ins. Each version has its own, so
 * that building never disturbs a server that is running.
 */
export async function ensureAppBuilt(): Promise<string> {
  const dir = join(BUILDS, fingerprint(SOURCES));
  if (!existsSync(dir)) {
    await mkdir(BUILDS, { recursive: true });
    const unfinished = await mkdtemp(`${dir}-`);
    try {
      await buildApp(DEV_APP_CONFIG, unfinished);
      if (!existsSync(dir)) await rename(unfinished, dir);
    } finally {
      await rm(unfinished, { recursive: true, force: true });
    }
  }
  await utimes(dir, new Date(), new Date());
  await removeOldBuilds();
  return dir;
}

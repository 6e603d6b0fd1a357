import { existsSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { dirname, join } from 'node:path';
import { fromRoot } from '../paths';
import { runTool } from '../runTool';
import { bundleForNode } from './bundleForNode';
import { fingerprint } from './fingerprint';

const WEB = fromRoot('apps/web');
const SOURCES = ['apps/web/{src,public}/**', 'apps/web/*.{json,mjs}', 'adapters/src/**'];
const BUILT_FROM = join(WEB, '.next/built-from');

export const SERVER_ENTRY = join(WEB, 'dist/rafta.js');

/** Builds Next's routes and pages into .next/, and the command and its services into dist/. */
export async function ensureServerBuilt(): Promise<void> {
  const sources = fingerprint(SOURCES);
  const isBuilt = existsSync(SERVER_ENTRY) && existsSync(BUILT_FROM);
  if (isBuilt && readFileSync(BUILT_FROM, 'utf8') === sources) return;

  console.error('Building the server…');
  rmSync(dirname(SERVER_ENTRY), { recursive: true, force: true });
  // Turbopack reaches native packages through symbolic links, which `npm pack` leaves out.
  await runTool('next build --webpack', {
    cwd: WEB,
    env: { NODE_ENV: 'production', NEXT_TELEMETRY_DISABLED: '1' },
    quiet: true,
  });
  await bundleForNode(
    { rafta: join(WEB, 'src/main.ts'), services: fromRoot('adapters/src/services.ts') },
    dirname(SERVER_ENTRY),
  );
  writeFileSync(BUILT_FROM, sources);
}

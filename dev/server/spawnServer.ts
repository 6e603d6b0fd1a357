import { fork } from 'node:child_process';
import { once } from 'node:events';
import { setTimeout as pause } from 'node:timers/promises';
import type { Environment } from '@rafta/web/server/platform/settings/index';
import getPort from 'get-port';
import { LOOPBACK } from '../paths';
import type { Teardown } from '../teardown';

const POLL_MS = 50;

export interface ServerProcess {
  url: string;
  pid: number | undefined;
  ended: Promise<unknown>;
}

async function claimPort(wanted: number): Promise<number> {
  const port = await getPort({ host: LOOPBACK, port: wanted });
  if (wanted && port !== wanted) throw new Error(`Port ${wanted} is in use. Set RAFTA_PORT.`);
  return port;
}

/** Runs a built server in a plain Node process of its own, and waits until it is healthy. */
export async function spawnServer(
  teardown: Teardown,
  entry: string,
  environment: Environment,
  cwd?: string,
): Promise<ServerProcess> {
  const port = await claimPort(Number(environment.RAFTA_PORT ?? 0));
  const inherited = Object.entries(process.env).filter(([name]) => !name.startsWith('RAFTA_'));
  const child = fork(entry, ['serve'], {
    cwd,
    env: { ...Object.fromEntries(inherited), ...environment, RAFTA_PORT: String(port) },
    execArgv: ['--import', new URL('stopWithParent.mjs', import.meta.url).href],
  });
  const ended = once(child, 'exit');
  teardown.add(async () => {
    child.kill();
    await ended;
  });

  const url = `http://${LOOPBACK}:${port}`;
  while (child.connected) {
    const health = await fetch(`${url}/api/health`).catch(() => undefined);
    if (health?.ok) return { url, pid: child.pid, ended };
    if (health) throw new Error(`The server is not healthy: ${await health.text()}`);
    await pause(POLL_MS);
  }
  throw new Error('The server stopped while starting.');
}

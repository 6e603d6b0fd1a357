import { execFile, type PromiseWithChild } from 'node:child_process';
import { join } from 'node:path';
import { promisify } from 'node:util';
import type { Environment } from '@rafta/web/server/platform/settings/index';
import { clearLockedPorts } from 'get-port';
import { bundleForNode } from '../../build/bundleForNode';
import { SERVER_ENTRY } from '../../build/server';
import { clientFor, type Client } from '../../harness/client';
import { fromRoot, temporaryDir } from '../../paths';
import { spawnServer, type ServerProcess } from '../../server/spawnServer';
import { startSurroundings } from '../../server/surroundings';
import type { Teardown } from '../../teardown';

export const runProgram = promisify(execFile);

export interface Server extends Client {
  pid(): number;
  stop(signal: 'SIGKILL' | 'SIGTERM'): Promise<void>;
  /** On the same port and data. */
  restart(): Promise<void>;
}

/** One installation: its data and stand-ins outlive the servers that run on them. */
export interface Site {
  environment: Environment;
  serve(settings?: Environment): Promise<Server>;
  /** Runs the `rafta` command. */
  command(...words: string[]): PromiseWithChild<unknown>;
}

/** It is killed at the end, since a server that failed its scenario may be too stuck to stop. */
async function launch(teardown: Teardown, environment: Environment): Promise<ServerProcess> {
  const server = await spawnServer(teardown, SERVER_ENTRY, environment);
  let alive = true;
  void server.ended.then(() => (alive = false));
  teardown.add(() => alive && process.kill(Number(server.pid), 'SIGKILL'));
  return server;
}

export async function openSite(teardown: Teardown, settings?: Environment): Promise<Site> {
  const bundled = await temporaryDir(teardown, fromRoot('dev/dist'));
  await bundleForNode({ services: fromRoot('dev/standIns/services/index.ts') }, bundled);
  const { mailboxUrl, environment } = await startSurroundings(teardown, {
    settings: {
      RAFTA_SERVICES: join(bundled, 'services.js'),
      RAFTA_LOG_LEVEL: process.env.RAFTA_LOG_LEVEL ?? 'silent',
      ...settings,
    },
  });

  async function serve(own?: Environment): Promise<Server> {
    let running = await launch(teardown, { ...environment, ...own });
    const again = { ...environment, ...own, RAFTA_PORT: new URL(running.url).port };
    const pid = (): number => Number(running.pid);
    return {
      ...clientFor({ url: running.url, mailboxUrl }),
      pid,
      async stop(signal) {
        process.kill(pid(), signal);
        await running.ended;
      },
      async restart() {
        clearLockedPorts();
        running = await launch(teardown, again);
      },
    };
  }

  return {
    environment,
    serve,
    command: (...words) =>
      runProgram(process.execPath, [SERVER_ENTRY, ...words], {
        env: { NODE_ENV: 'production', PATH: process.env.PATH, ...environment },
      }),
  };
}

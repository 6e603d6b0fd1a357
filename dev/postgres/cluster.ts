import { execFile } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { chown, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { promisify } from 'node:util';
import getPort from 'get-port';
import { globSync } from 'tinyglobby';
import { LOOPBACK, temporaryDir } from '../paths';
import { findProgram, isRoot } from '../systemPackages';
import { closable, type Closable } from '../teardown';

// PostgreSQL refuses to run as root.
const NOBODY = { uid: 65_534, gid: 65_534 };

/** The folder of PostgreSQL's programs, which Debian and Homebrew keep off the PATH. */
export function findPostgres(): string | undefined {
  const options = { absolute: true, onlyDirectories: true, expandDirectories: false };
  const dirs = [
    ...globSync('*/bin', { cwd: '/usr/lib/postgresql', ...options }),
    ...globSync('postgresql*/bin', { cwd: '/opt/homebrew/opt', ...options }),
  ];
  const server = findProgram(['postgres'], dirs);
  return server && dirname(server);
}

interface Cluster {
  url: string;
  /** `immediate` is a crash: the next start has to recover from the log. */
  stop(mode: 'fast' | 'immediate'): Promise<void>;
  start(): Promise<void>;
}

/** A throwaway cluster on a free port. */
export const startCluster = ({ fsync = false } = {}): Promise<Closable<Cluster>> =>
  closable(async (teardown) => {
    const programs = findPostgres();
    if (!programs) throw new Error('PostgreSQL is not installed. `npm test` installs it.');
    const cwd = await temporaryDir(teardown);
    const run = (program: string, ...args: string[]): Promise<unknown> =>
      promisify(execFile)(join(programs, program), ['--pgdata=data', ...args], {
        cwd,
        ...(isRoot && NOBODY),
      });

    const password = randomUUID();
    const passwordFile = join(cwd, 'password');
    await writeFile(passwordFile, password);
    for (const path of isRoot ? [cwd, passwordFile] : []) await chown(path, NOBODY.uid, NOBODY.gid);
    const access = ['--username=rafta', '--auth=scram-sha-256', `--pwfile=${passwordFile}`];
    await run('initdb', ...access, '--encoding=UTF8', '--no-locale', '--no-sync');

    const port = await getPort({ host: LOOPBACK });
    let running = false;
    async function start(): Promise<void> {
      const options = `-h ${LOOPBACK} -p ${port} -k '' -c fsync=${fsync}`;
      await run('pg_ctl', 'start', '--log=log', `--options=${options}`);
      running = true;
    }
    async function stop(mode: string): Promise<void> {
      if (running) await run('pg_ctl', 'stop', `--mode=${mode}`);
      running = false;
    }
    await start();
    teardown.add(() => stop('immediate'));
    return { url: `postgres://rafta:${password}@${LOOPBACK}:${port}/postgres`, start, stop };
  });

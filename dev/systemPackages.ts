import { spawnSync } from 'node:child_process';
import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';

export const isRoot = process.getuid?.() === 0;

/** The first of these programs on the PATH or in the other folders given. */
export function findProgram(names: string[], otherDirs: string[] = []): string | undefined {
  const dirs = [...(process.env.PATH ?? '').split(delimiter), ...otherDirs];
  return names.flatMap((name) => dirs.map((dir) => join(dir, name))).find(existsSync);
}

/** Installs from the system's packages, where that is possible without asking for a password. */
export function installPackage(name: string): void {
  if (!findProgram(['apt-get'])) return;
  console.error(`Installing ${name} from the system's packages…`);
  const aptGet = `${isRoot ? '' : 'sudo -n '}env DEBIAN_FRONTEND=noninteractive apt-get -qq`;
  spawnSync(`${aptGet} update; ${aptGet} install -y --no-install-recommends ${name}`, {
    shell: true,
    stdio: ['ignore', 'ignore', 'inherit'],
  });
}

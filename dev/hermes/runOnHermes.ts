import { execFile } from 'node:child_process';
import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { promisify } from 'node:util';
import { fromRoot, temporaryDir } from '../paths';
import { Teardown } from '../teardown';
import { bundleForHermes } from './bundleForHermes';

const BUILDS: Record<string, string> = {
  'darwin-arm64': 'osx-bin/hermes',
  'darwin-x64': 'osx-bin/hermes',
  'linux-x64': 'linux64-bin/hermes',
  'win32-x64': 'win64-bin/hermes.exe',
};
const SYSTEM = `${process.platform}-${process.arch}`;
const BUILD = BUILDS[SYSTEM];
const RESULT_MARK = 'Result from Hermes: ';

/** Why nothing can run on Hermes here, or null if it can. */
export const HERMES_MISSING = BUILD ? null : `hermes-engine-cli has no build for ${SYSTEM}.`;

const entryFor = (module: URL): string => `
  import './globals.js';
  import work from ${JSON.stringify(fileURLToPath(module))};
  Promise.resolve()
    .then(() => work(...JSON.parse(globalThis.workArguments)))
    .then((result) => print('${RESULT_MARK}' + JSON.stringify({ result })))
    .catch((error) => print(error?.stack ?? error));`;

/**
 * Calls a module's default export on Hermes. Arguments and result travel as JSON, and what the
 * module logs is passed on.
 */
export async function runOnHermes<Result>(module: URL, ...args: unknown[]): Promise<Result> {
  if (HERMES_MISSING) throw new Error(HERMES_MISSING);
  const teardown = new Teardown();
  try {
    const script = join(await temporaryDir(teardown), 'work.js');
    const header = `globalThis.workArguments = ${JSON.stringify(JSON.stringify(args))};\n`;
    await writeFile(script, header + (await bundleForHermes(entryFor(module))));
    const { stdout } = await promisify(execFile)(
      fromRoot(`dev/node_modules/hermes-engine-cli/${BUILD}`),
      ['-O', '-w', script],
      { maxBuffer: Infinity },
    );
    const [log = '', reply] = stdout.split(RESULT_MARK);
    if (!reply) throw new Error(`${module.pathname} gave no result on Hermes.\n${log}`);
    process.stderr.write(log);
    return (JSON.parse(reply) as { result: Result }).result;
  } finally {
    await teardown.close();
  }
}

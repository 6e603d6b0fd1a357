// Makes both release bundles and compiles them with Hermes, which needs no phone SDK.
// It catches imports and syntax that only the browser accepts.
import { execFileSync } from 'node:child_process';
import { mkdirSync, statSync } from 'node:fs';
import { createRequire } from 'node:module';
import { dirname, join } from 'node:path';

const app = join(import.meta.dirname, '../apps/mobile');
const output = join(app, 'node_modules/.cache/bundles');
const { resolve } = createRequire(join(app, 'package.json'));
const inPackage = (name: string, path: string): string =>
  join(dirname(resolve(`${name}/package.json`)), path);

const HERMESC: Partial<Record<NodeJS.Platform, string>> = {
  darwin: 'osx-bin/hermesc',
  linux: 'linux64-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};

function run(command: string, args: string[]): void {
  // These bundles are only checked, never installed, so any address will do.
  const env = { RAFTA_SERVER_URL: 'https://rafta.example', ...process.env };
  execFileSync(command, args, { cwd: app, env, stdio: 'inherit' });
}

mkdirSync(output, { recursive: true });
const asked = process.argv.slice(2);

for (const platform of asked.length > 0 ? asked : ['android', 'ios']) {
  const script = join(output, `${platform}.js`);
  const bytecode = join(output, `${platform}.hbc`);
  run(process.execPath, [
    inPackage('react-native', 'cli.js'),
    'bundle',
    `--platform=${platform}`,
    '--dev=false',
    '--minify=false',
    '--entry-file=index.js',
    `--bundle-output=${script}`,
  ]);
  run(inPackage('hermes-compiler', `hermesc/${HERMESC[process.platform]}`), [
    '-emit-binary',
    '-O0',
    '-w',
    `-out=${bytecode}`,
    script,
  ]);
  console.log(`${platform}: ${(statSync(bytecode).size / 1e6).toFixed(1)} MB of Hermes bytecode`);
}

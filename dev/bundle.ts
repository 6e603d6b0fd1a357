// Makes both release bundles and compiles them with Hermes, which needs no phone SDK.
// It catches imports and syntax that only the browser accepts, and files that must not ship.
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdirSync, readFileSync, rmSync, statSync } from 'node:fs';
import { availableParallelism } from 'node:os';
import { join } from 'node:path';
import { fromRoot } from './paths';
import { straysAmong } from './phone/bundle/strays';
import { fromApp, inPackage, PLATFORMS } from './phone/paths';

const OUTPUT = fromApp('node_modules/.cache/bundles');

const HERMESC: Partial<Record<NodeJS.Platform, string>> = {
  darwin: 'osx-bin/hermesc',
  linux: 'linux64-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};

const env = {
  // These bundles are only checked, never installed, so any address will do.
  RAFTA_SERVER_URL: 'https://rafta.example',
  RAFTA_TRANSFORMS_DIR: join(OUTPUT, 'transforms'),
  ...process.env,
};

async function run(command: string, args: string[]): Promise<void> {
  const [code] = await once(
    spawn(command, args, { cwd: fromApp(), env, stdio: 'inherit' }),
    'exit',
  );
  if (code !== 0) throw new Error(`"${[command, ...args].join(' ')}" failed.`);
}

async function bundle(platform: string, script: string): Promise<void> {
  await run(process.execPath, [
    inPackage('react-native', 'cli.js'),
    'bundle',
    `--config=${fromRoot('dev/phone/bundle/metro.config.cjs')}`,
    // Left alone, Metro uses one of two cores.
    `--max-workers=${availableParallelism()}`,
    `--platform=${platform}`,
    '--dev=false',
    '--minify=false',
    '--entry-file=index.js',
    `--bundle-output=${script}`,
    `--sourcemap-output=${script}.map`,
  ]);
  const { sources } = JSON.parse(readFileSync(`${script}.map`, 'utf8')) as { sources: string[] };
  if (!sources.includes(fromApp('index.js'))) throw new Error('The source map names no app.');
  const strays = straysAmong(sources);
  if (strays.length > 0) throw new Error(`The ${platform} bundle holds:\n${strays.join('\n')}`);
}

async function compile(platform: string, script: string): Promise<void> {
  const bytecode = join(OUTPUT, `${platform}.hbc`);
  const hermesc = inPackage('hermes-compiler', `hermesc/${HERMESC[process.platform]}`);
  await run(hermesc, ['-emit-binary', '-O0', '-w', `-out=${bytecode}`, script]);
  console.log(`${platform}: ${(statSync(bytecode).size / 1e6).toFixed(1)} MB of Hermes bytecode`);
}

rmSync(OUTPUT, { recursive: true, force: true });
mkdirSync(OUTPUT, { recursive: true });
const asked = process.argv.slice(2);
const compiling: Promise<void>[] = [];

for (const platform of asked.length > 0 ? asked : PLATFORMS) {
  const script = join(OUTPUT, `${platform}.js`);
  await bundle(platform, script);
  compiling.push(compile(platform, script));
}
await Promise.all(compiling);

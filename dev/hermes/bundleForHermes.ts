import { createHash, randomUUID } from 'node:crypto';
import { existsSync, mkdirSync, readFileSync, renameSync, writeFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { join } from 'node:path';
import { build } from 'esbuild';
import { fromRoot, ROOT } from '../paths';
import { fromApp, inPackage } from '../phone/paths';

interface Babel {
  transformSync: (source: string, options: object) => { code: string };
}

const requireInApp = createRequire(fromApp('package.json'));
const CACHE = fromRoot('node_modules/.cache/hermes');

const BABEL_OPTIONS = {
  babelrc: false,
  configFile: false,
  compact: false,
  sourceType: 'unambiguous',
  envName: 'production',
  presets: [
    [
      requireInApp.resolve('babel-preset-expo'),
      {
        // This Hermes predates classes and block scopes.
        unstable_transformProfile: 'hermes-v0',
        disableImportExportTransform: true,
        enableBabelRuntime: false,
        reanimated: false,
        worklets: false,
      },
    ],
  ],
};

function transform(filename: string): string {
  const source = readFileSync(filename, 'utf8');
  const key = JSON.stringify([BABEL_OPTIONS, filename]).replaceAll(ROOT, '') + source;
  const cached = join(CACHE, createHash('sha1').update(key).digest('hex'));
  if (!existsSync(cached)) {
    const babel = requireInApp('@babel/core') as Babel;
    // Another process may be reading the cache.
    const partial = join(CACHE, randomUUID());
    writeFileSync(partial, babel.transformSync(source, { ...BABEL_OPTIONS, filename }).code);
    renameSync(partial, cached);
  }
  return readFileSync(cached, 'utf8');
}

/** One script, with packages resolved as Metro does and compiled by the phone's Babel preset. */
export async function bundleForHermes(entry: string): Promise<string> {
  mkdirSync(CACHE, { recursive: true });
  const { outputFiles } = await build({
    stdin: { contents: entry, resolveDir: fromRoot('dev/hermes') },
    bundle: true,
    write: false,
    format: 'iife',
    platform: 'neutral',
    conditions: ['react-native'],
    mainFields: ['react-native', 'browser', 'main'],
    resolveExtensions: ['.native.ts', '.ts', '.tsx', '.native.js', '.js', '.json'],
    // globals.js takes the same polyfills as the app and React Native.
    nodePaths: [
      fromApp('node_modules'),
      inPackage('react-native', '..'),
      fromRoot('packages/formats/node_modules'),
    ],
    define: { __DEV__: 'false', 'process.env.NODE_ENV': '"production"' },
    supported: { 'const-and-let': false, 'dynamic-import': false },
    plugins: [
      {
        name: 'babel',
        setup: (bundler) =>
          bundler.onLoad({ filter: /\.[cm]?[jt]sx?$/ }, ({ path }) => ({
            contents: transform(path),
          })),
      },
    ],
  });
  return outputFiles.map(({ text }) => text).join('');
}

import { createHash, randomUUID } from 'node:crypto';
import { existsSync, mkdirSync, readFileSync, renameSync, writeFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { join, relative } from 'node:path';
import type { Plugin } from 'vite';

const require = createRequire(import.meta.url);

const APP = join(import.meta.dirname, '../..');
const ANIMATED_LIBRARY =
  /node_modules\/react-native-(reanimated|worklets|gesture-handler|actions-sheet)\/.*\.[jt]sx?$/;
const OWN_SOURCE = /^(?!.*node_modules).*\.tsx?$/;

/** The directive, or a call whose callbacks the Babel plugin turns into worklets unasked. */
const HOLDS_WORKLETS =
  /['"]worklet['"]|\b(useAnimated\w+|useDerivedValue|useFrameCallback|use\w*Gesture|with(Timing|Spring|Decay|Repeat|Callback)|(run|schedule)On(UI|Runtime)\w*)\b|\bGesture\./;

const HOLDS_COMPONENTS_OR_HOOKS = /\buse[A-Z(]|<\/|\/>/;

const PLUGINS = [
  {
    name: 'babel-plugin-react-compiler',
    options: require('../../react-compiler.json') as object,
    isNeeded: (code: string, id: string) =>
      OWN_SOURCE.test(id) && HOLDS_COMPONENTS_OR_HOOKS.test(code),
  },
  {
    name: 'react-native-worklets/plugin',
    options: { omitNativeOnlyData: true },
    isNeeded: (code: string) => HOLDS_WORKLETS.test(code),
  },
].map((plugin) => ({
  ...plugin,
  version: (require(`${plugin.name.split('/')[0]}/package.json`) as { version: string }).version,
}));

async function compile(code: string, filename: string, plugins: typeof PLUGINS): Promise<string> {
  const { transformAsync } = await import('@babel/core');
  const result = await transformAsync(code, {
    filename,
    babelrc: false,
    configFile: false,
    envName: 'production',
    cwd: APP,
    parserOpts: { plugins: filename.endsWith('.ts') ? ['typescript'] : ['typescript', 'jsx'] },
    plugins: plugins.map(({ name, options }) => [name, options]),
  });
  return result?.code ?? code;
}

/**
 * Reanimated and the React Compiler work through Babel plugins, and Vite runs no Babel.
 * The pass is slow, so each result is kept on disk under a hash of all that went into it.
 */
export function babel(cacheDir: string): Plugin {
  return {
    name: 'rafta:babel',
    enforce: 'pre',
    buildStart(): void {
      mkdirSync(cacheDir, { recursive: true });
    },
    transform: {
      filter: {
        id: [ANIMATED_LIBRARY, OWN_SOURCE],
        code: [HOLDS_COMPONENTS_OR_HOOKS, HOLDS_WORKLETS],
      },
      async handler(code, id): Promise<{ code: string; map: null } | null> {
        const plugins = PLUGINS.filter(({ isNeeded }) => isNeeded(code, id));
        if (plugins.length === 0) return null;
        const key = createHash('sha1')
          .update(JSON.stringify([plugins, relative(APP, id), code]))
          .digest('hex');
        const cached = join(cacheDir, key);
        if (!existsSync(cached)) {
          // Renamed into place, so that a build running beside this one never reads half a file.
          const partial = join(cacheDir, randomUUID());
          writeFileSync(partial, await compile(code, id, plugins));
          renameSync(partial, cached);
        }
        return { code: readFileSync(cached, 'utf8'), map: null };
      },
    },
  };
}

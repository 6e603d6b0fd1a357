import { join } from 'node:path';
import type { Plugin, UserConfig } from 'vite';
import { babel } from './babel.mjs';

const extensions = ['.web', ''].flatMap((twin) =>
  ['.tsx', '.ts', '.mjs', '.js', '.json'].map((kind) => twin + kind),
);

/**
 * A `require` of React Native takes all of it. Given an index of its own, it leaves the components
 * that nothing else uses out of the start's scripts.
 */
const wholeLibraryApart: Plugin = {
  name: 'rafta:whole-library-apart',
  apply: 'build',
  enforce: 'pre',
  resolveId: {
    filter: { id: /^react-native-web$/ },
    async handler(source, importer, { kind }): Promise<string | null> {
      const found = kind === 'require-call' ? await this.resolve(source, importer) : null;
      return found && `${found.id}?whole`;
    },
  },
};

/**
 * What Metro would provide. It is all options to the bundler itself: a plugin that reads every
 * module doubles the time of a build.
 */
export function reactNativeWeb(cacheDir: string): Plugin[] {
  const config = (_: UserConfig, { mode }: { mode: string }): UserConfig => {
    const define = {
      global: 'globalThis',
      __DEV__: JSON.stringify(mode === 'development'),
      'process.env.EXPO_OS': '"web"',
    };
    // These libraries ship JSX in .js files, and Expo's import types as if they were values.
    const leniency = { moduleTypes: { '.js': 'jsx' }, shimMissingExports: true } as const;
    return {
      define,
      resolve: {
        extensions,
        alias: {
          'react-native': 'react-native-web',
          'react-native-linear-gradient': join(import.meta.dirname, '../LinearGradient.tsx'),
        },
      },
      build: {
        rolldownOptions: { ...leniency, checks: { eval: false, moduleLevelDirective: false } },
      },
      // The development server bundles libraries apart, with none of the options above.
      optimizeDeps: {
        rolldownOptions: {
          ...leniency,
          resolve: { extensions },
          transform: { define },
          plugins: [babel(cacheDir)],
        },
      },
    };
  };
  return [{ name: 'rafta:react-native-web', config }, wholeLibraryApart, babel(cacheDir)];
}

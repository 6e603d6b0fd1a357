import { createRequire } from 'node:module';
import { dirname, join } from 'node:path';
import { fromRoot } from '../paths';

export const PLATFORMS = ['android', 'ios'] as const;

export const fromApp = (...path: string[]): string => fromRoot('apps/mobile', ...path);

export const ANDROID_MAIN = 'android/app/src/main';

const { resolve } = createRequire(fromApp('package.json'));

/** A file in one of the app's installed packages. */
export const inPackage = (name: string, path: string): string =>
  join(dirname(resolve(`${name}/package.json`)), path);

import { join } from 'node:path';
import type { UserConfig } from 'vite';
import { VitePWA } from 'vite-plugin-pwa';
import { rnw } from 'vite-plugin-rnw';
import { worklets } from './worklets.mjs';

const root = join(import.meta.dirname, '..');
const cacheDir = join(root, '../node_modules/.cache');

interface BrowserBuild {
  /** The module that chooses the app's services and runs it. */
  entry: string;
  outDir: string;
}

export const browserBuild = ({ entry, outDir }: BrowserBuild): UserConfig => ({
  root,
  cacheDir: join(cacheDir, 'vite'),
  resolve: {
    alias: {
      '/entry': entry,
      'react-native-linear-gradient': join(root, 'linearGradient.js'),
    },
  },
  plugins: [
    worklets(join(cacheDir, 'worklets')),
    rnw(),
    VitePWA({
      strategies: 'injectManifest',
      srcDir: '.',
      filename: 'sw.ts',
      injectRegister: false,
      manifest: false,
      injectManifest: {
        globPatterns: ['**/*'],
        maximumFileSizeToCacheInBytes: Number.MAX_SAFE_INTEGER,
        rollupFormat: 'iife',
      },
    }),
  ],
  build: {
    outDir,
    emptyOutDir: true,
    reportCompressedSize: false,
    chunkSizeWarningLimit: 4000,
  },
});

import { join } from 'node:path';
import react from '@vitejs/plugin-react';
import type { UserConfig } from 'vite';
import { engines } from './engines.mjs';
import { quickStart } from './quickStart.mjs';
import { reactNativeWeb } from './reactNativeWeb.mjs';
import { serviceWorker } from './serviceWorker.mjs';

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
  resolve: { alias: { 'app:entry': entry, '@': join(root, '../src') } },
  plugins: [
    reactNativeWeb(join(cacheDir, 'babel')),
    react(),
    engines(),
    quickStart([entry, join(root, 'drawApp.ts')]),
    serviceWorker(),
  ],
  worker: { format: 'es' },
  build: {
    outDir,
    emptyOutDir: true,
    modulePreload: { polyfill: false },
    reportCompressedSize: false,
    chunkSizeWarningLimit: 4000,
  },
});

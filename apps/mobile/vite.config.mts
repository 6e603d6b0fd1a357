import { join } from 'node:path';
import { browserBuild } from './browser/build/config.mjs';

export default browserBuild({
  entry: join(import.meta.dirname, 'browser/main.ts'),
  outDir: join(import.meta.dirname, 'dist'),
});

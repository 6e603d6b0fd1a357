import { join } from 'node:path';
import { browserBuild } from '../../apps/mobile/browser/build/config.mjs';

export default browserBuild({
  entry: join(import.meta.dirname, 'browser.ts'),
  outDir: join(import.meta.dirname, 'dist'),
});

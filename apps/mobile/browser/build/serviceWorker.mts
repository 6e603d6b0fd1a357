import type { Plugin } from 'vite';
import { VitePWA } from 'vite-plugin-pwa';

const RETIRE = `skipWaiting();
onactivate = async () => {
  await registration.unregister();
  for (const page of await clients.matchAll({ type: 'window' })) page.navigate(page.url);
};`;

export const serviceWorker = (): Plugin[] => [
  ...VitePWA({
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
  {
    // A worker left at this address by a built app would hide the development server's pages.
    name: 'rafta:retire-service-worker',
    configureServer({ middlewares }): void {
      middlewares.use('/sw.js', (_, response) =>
        response.setHeader('content-type', 'text/javascript').end(RETIRE),
      );
    },
  },
];

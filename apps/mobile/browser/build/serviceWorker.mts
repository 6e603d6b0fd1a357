import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import type { Plugin } from 'vite';
import { VitePWA } from 'vite-plugin-pwa';

const RETIRE = `skipWaiting();
onactivate = async () => {
  await registration.unregister();
  for (const page of await clients.matchAll({ type: 'window' })) page.navigate(page.url);
};`;

const MARK = readFileSync(join(import.meta.dirname, '../../assets/mark.svg'), 'base64');

export const serviceWorker = (): Plugin[] => [
  ...VitePWA({
    strategies: 'injectManifest',
    srcDir: '.',
    filename: 'sw.ts',
    injectRegister: false,
    // Once installed from the browser, Rafta is offered in the system's share menu.
    manifest: {
      name: 'Rafta',
      short_name: 'Rafta',
      // The page sets its own, from the reader's theme.
      theme_color: undefined,
      background_color: undefined,
      icons: [{ src: `data:image/svg+xml;base64,${MARK}`, sizes: 'any', type: 'image/svg+xml' }],
      share_target: {
        action: '/share',
        method: 'GET',
        enctype: 'application/x-www-form-urlencoded',
        params: { title: 'title', text: 'text', url: 'url' },
      },
    },
    includeManifestIcons: false,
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

import { clientsClaim } from 'workbox-core';
import { createHandlerBoundToURL, precacheAndRoute } from 'workbox-precaching';
import { NavigationRoute, registerRoute } from 'workbox-routing';
import { CacheFirst } from 'workbox-strategies';

declare const self: ServiceWorkerGlobalScope;

const NEEDED_TO_START = /^[^/]+$|\.(js|css|ttf|woff2)$/;
const SERVER_PAGES = /^\/(api|admin|privacy|terms|delete-account|_next)([/?]|$)/;
const LARGE_ASSETS = 'rafta-large-assets';

const files = self.__WB_MANIFEST.map((file) => (typeof file === 'string' ? { url: file } : file));

// Recognition data, WebAssembly and sounds: their names hold a hash, and they are fetched later.
const largeAssets = files
  .filter(({ url }) => !NEEDED_TO_START.test(url))
  .map(({ url }) => new URL(url, self.location.href).href);

async function keepLargeAssets(): Promise<void> {
  const cache = await caches.open(LARGE_ASSETS);
  const kept = (await cache.keys()).map(({ url }) => url);
  for (const url of kept) if (!largeAssets.includes(url)) await cache.delete(url);
  for (const url of largeAssets) if (!kept.includes(url)) await cache.add(url);
}

clientsClaim();
precacheAndRoute(files.filter(({ url }) => NEEDED_TO_START.test(url)));
registerRoute(
  ({ url }) => largeAssets.includes(url.href),
  new CacheFirst({ cacheName: LARGE_ASSETS, matchOptions: { ignoreVary: true } }),
);
registerRoute(
  new NavigationRoute(createHandlerBoundToURL('index.html'), { denylist: [SERVER_PAGES] }),
);

self.addEventListener('message', (event) => {
  const { type } = event.data as { type: string };
  if (type === 'SKIP_WAITING') void self.skipWaiting();
  if (type === 'KEEP_LARGE_ASSETS') {
    event.waitUntil(keepLargeAssets().then(() => event.ports[0]?.postMessage(null)));
  }
});

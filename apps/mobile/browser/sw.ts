import { clientsClaim } from 'workbox-core';
import { createHandlerBoundToURL, precacheAndRoute, type PrecacheEntry } from 'workbox-precaching';
import { createPartialResponse } from 'workbox-range-requests';
import { NavigationRoute, registerRoute } from 'workbox-routing';

declare const self: ServiceWorkerGlobalScope;

const NEEDED_TO_START = /^index\.html$|^assets\/(?!.*\.wasm).*\.(js|css|ttf|svg)$/;
const SERVER_PAGES = /^\/(api|admin|privacy|terms|child-safety|delete-account|_next)([/?]|$)/;
// Too much to give every reader: a PDF's many East Asian character maps, and the 30 MB engine that
// reads shelves.
const KEPT_ONCE_USED = /\/(cmaps\/|ppocr\/|ort-wasm)/;
const LARGE_ASSETS = 'rafta-large-assets';

const files = self.__WB_MANIFEST as PrecacheEntry[];

/** Recognition data, WebAssembly and sounds are fetched later. Each path has a key per version. */
const largeAssets = new Map(
  files
    .filter(({ url }) => !NEEDED_TO_START.test(url))
    .map(({ url, revision }) => new URL(`${url}?revision=${revision ?? ''}`, self.location.href))
    .map(({ pathname, href }) => [pathname, href]),
);

async function keepLargeAssets(): Promise<void> {
  const cache = await caches.open(LARGE_ASSETS);
  const missing = new Set(largeAssets.values());
  for (const { url } of await cache.keys()) if (!missing.delete(url)) await cache.delete(url);
  for (const url of missing) if (!KEPT_ONCE_USED.test(url)) await cache.add(url);
}

async function largeAsset({ url, request }: { url: URL; request: Request }): Promise<Response> {
  const key = largeAssets.get(url.pathname) ?? url;
  const cache = await caches.open(LARGE_ASSETS);
  const find = (): Promise<Response | undefined> => cache.match(key, { ignoreVary: true });
  const kept = (await find()) ?? (await cache.add(key).then(find, () => undefined));
  if (!kept) return fetch(request);
  // A player asks for a sound piece by piece.
  return request.headers.has('range') ? createPartialResponse(request, kept) : kept;
}

clientsClaim();
precacheAndRoute(files.filter(({ url }) => NEEDED_TO_START.test(url)));
registerRoute(({ url, sameOrigin }) => sameOrigin && largeAssets.has(url.pathname), largeAsset);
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

async function showScreen(path: string): Promise<void> {
  const [open] = await self.clients.matchAll({ type: 'window' });
  await (open ? open.focus().then(() => open.navigate(path)) : self.clients.openWindow(path));
}

self.addEventListener('notificationclick', (event) => {
  event.notification.close();
  event.waitUntil(showScreen((event.notification.data as { path: string }).path));
});

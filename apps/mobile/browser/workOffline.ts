import { Workbox } from 'workbox-window';

/** Long enough for the first screen and the first sync to have the network to themselves. */
const QUIET_START_MS = 10_000;

/** Lets the app start, and all its parts work, with no network. Browsers allow it over HTTPS. */
export async function workOffline(): Promise<void> {
  if (import.meta.env.DEV || !('serviceWorker' in navigator)) return;
  const worker = new Workbox('/sw.js');

  // A new version takes over at the next start, never under a reader who may be typing.
  worker.addEventListener('waiting', ({ wasWaitingBeforeRegister }) => {
    if (!wasWaitingBeforeRegister) return;
    worker.addEventListener('controlling', () => location.reload());
    worker.messageSkipWaiting();
  });

  await worker.register();
  await navigator.serviceWorker.ready;
  setTimeout(() => void worker.messageSW({ type: 'KEEP_LARGE_ASSETS' }), QUIET_START_MS);
}

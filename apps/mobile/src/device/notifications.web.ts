import { dailyInstants, DAY_MS } from '@rafta/logic/dates';
import { deviceTimeZone } from './locale';
import { pathOfLink, type LocalNotification } from './localNotification';

const waiting = new Map<string, ReturnType<typeof setTimeout>>();
const supported = 'Notification' in window && 'serviceWorker' in navigator;

export const openNotificationSettings = null;

/** A page cannot wake itself, so its notifications come only while it is open. */
export const notifiesWhileClosed = false;

export const notificationsAllowed = (): Promise<boolean> =>
  Promise.resolve(supported && Notification.permission === 'granted');

export const askToNotify = async (): Promise<boolean> =>
  supported && (await Notification.requestPermission()) === 'granted';

async function show({ id, title, body, link }: LocalNotification): Promise<void> {
  if (!(await notificationsAllowed())) return;
  const worker = await navigator.serviceWorker.ready;
  await worker.showNotification(title, { body, tag: id, data: { path: pathOfLink(link) } });
}

/** Waits a day at a time, since setTimeout overflows after 24 of them. */
function waitUntil(id: string, at: number, then: () => void): void {
  const left = at - Date.now();
  const next = left > DAY_MS ? (): void => waitUntil(id, at, then) : then;
  clearTimeout(waiting.get(id));
  waiting.set(id, setTimeout(next, Math.min(left, DAY_MS)));
}

export function scheduleNotification(notice: LocalNotification, at: number): Promise<void> {
  if (at > Date.now()) waitUntil(notice.id, at, () => void show(notice));
  return Promise.resolve();
}

export function scheduleDaily(notice: LocalNotification, time: string): Promise<void> {
  function waitForNext(after: number): void {
    const [at = after] = dailyInstants(time, after, deviceTimeZone(), 1);
    waitUntil(notice.id, at, () => {
      void show(notice);
      waitForNext(Math.max(at, Date.now()));
    });
  }
  return Promise.resolve(waitForNext(Date.now()));
}

export const cancelNotification = (id: string): Promise<void> =>
  Promise.resolve(clearTimeout(waiting.get(id)));

export const cancelDaily = cancelNotification;

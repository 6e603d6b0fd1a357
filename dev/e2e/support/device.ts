import {
  expect,
  type Browser,
  type BrowserContext,
  type BrowserContextOptions,
  type Page,
} from '@playwright/test';
import type { SchemeName } from '@rafta/tokens';
import type { AppLanguage } from '@rafta/types';
import type { Client } from '../../harness/client';

export const SIZES = {
  small: { width: 360, height: 640 },
  phone: { width: 390, height: 844 },
  tablet: { width: 768, height: 1024 },
  wide: { width: 1180, height: 820 },
};

export const PHONE = {
  viewport: SIZES.phone,
  hasTouch: true,
  isMobile: true,
  timezoneId: 'Europe/Istanbul',
};

export interface DeviceOptions extends BrowserContextOptions {
  /** Who is signed in. Without one, the app is as just installed. */
  reader?: { email: string } | null;
  language?: AppLanguage;
  /** Chosen in Settings, so it needs a reader. */
  scheme?: SchemeName;
  size?: keyof typeof SIZES;
  /** The service worker waits for `install` or `goOffline`. Storing every file is a quarter of a test's work. */
  installsOnDemand?: boolean;
}

export interface Device {
  page: Page;
  context: BrowserContext;
  /** Page errors, and requests to other servers. A test that expects one takes it out. */
  faults: string[];
  /** Waits until the service worker has stored the app's files. */
  install(): Promise<void>;
  /** Installs, then cuts the network. */
  goOffline(): Promise<void>;
  goOnline(): Promise<void>;
}

/** The browser's own remarks on a refused or unanswered request, or on a vibration before any tap. */
const NOT_THE_APP = /^Failed to load resource|^Blocked call to navigator\.vibrate/;

function watchForFaults(context: BrowserContext, serverUrl: string): string[] {
  const faults: string[] = [];
  context.on('weberror', (event) => faults.push(event.error().stack || event.error().message));
  context.on('console', (line) => {
    if (line.type() === 'error' && !NOT_THE_APP.test(line.text())) faults.push(line.text());
  });
  context.on('request', (request) => {
    const { protocol, origin, href } = new URL(request.url());
    if (protocol !== 'data:' && origin !== serverUrl) faults.push(`Request to ${href}`);
  });
  return faults;
}

/** Signs in with a mailed code, and puts the token where the app itself would keep it. */
export async function signedInStorage(server: Client, email: string) {
  const { token, user } = await server.signIn(email);
  const value = JSON.stringify({ current: { token, user }, retired: [] });
  const localStorage = [{ name: 'rafta.session', value }];
  return { cookies: [], origins: [{ origin: server.url, localStorage }] };
}

/** Returns once a restart shows that the choice has reached the disk. */
async function chooseLightScheme(page: Page): Promise<void> {
  const choice = page.getByRole('radio', { name: /^(Light|Açık)$/ });
  await expect(async () => {
    await page.goto('/settings');
    const kept = await choice.isChecked();
    await choice.check();
    expect(kept).toBe(true);
  }).toPass({ timeout: 60_000 });
}

declare global {
  var allowInstall: (() => void) | undefined;
}

function holdInstall(): void {
  if (!('serviceWorker' in navigator)) return;
  const register = navigator.serviceWorker.register.bind(navigator.serviceWorker);
  const allowed = new Promise<void>((resolve) => (globalThis.allowInstall = resolve));
  navigator.serviceWorker.register = (...request) => allowed.then(() => register(...request));
}

async function storeAppFiles(): Promise<void> {
  globalThis.allowInstall?.();
  const { active } = await navigator.serviceWorker.ready;
  const { port1, port2 } = new MessageChannel();
  active?.postMessage({ type: 'KEEP_LARGE_ASSETS' }, [port2]);
  await new Promise((resolve) => (port1.onmessage = resolve));
}

/** A browser profile with its own storage and token. Its page is blank until `page.goto('/')`. */
export async function createDevice(
  browser: Browser,
  server: Client,
  {
    reader,
    language = 'en',
    scheme = 'dark',
    size = 'phone',
    installsOnDemand,
    ...options
  }: DeviceOptions,
): Promise<Device> {
  const context = await browser.newContext({
    ...PHONE,
    baseURL: server.url,
    locale: language,
    viewport: SIZES[size],
    storageState: reader ? await signedInStorage(server, reader.email) : undefined,
    ...options,
  });
  if (installsOnDemand) await context.addInitScript(holdInstall);
  const faults = watchForFaults(context, server.url);
  const page = await context.newPage();
  if (reader && scheme === 'light') await chooseLightScheme(page);
  return {
    page,
    context,
    faults,
    install: () => page.evaluate(storeAppFiles),
    goOffline: () => page.evaluate(storeAppFiles).then(() => context.setOffline(true)),
    goOnline: () => context.setOffline(false),
  };
}

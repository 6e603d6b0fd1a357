import type { BrowserContext, Page } from '@playwright/test';
import { fromRoot } from '../paths';

/** One folder a release, with `browser.json.gz` and the server's `rafta.db.gz`. */
export const PROFILES = fromRoot('dev/formats/profiles');

interface StoredEntry {
  key: string;
  value?: unknown;
  blob?: { type: string; bytes: number[] };
}

interface StoredDatabase {
  name: string;
  version: number;
  stores: Record<string, StoredEntry[]>;
}

/** All that the app keeps in a browser. Playwright's own storage state cannot hold a blob. */
export interface Profile {
  /** In epoch milliseconds. */
  leftAt: number;
  local: Record<string, string>;
  databases: StoredDatabase[];
}

async function readStorage(): Promise<Profile> {
  const databases: StoredDatabase[] = [];
  for (const { name = '', version = 1 } of await indexedDB.databases()) {
    const opening = indexedDB.open(name);
    await new Promise((resolve) => (opening.onsuccess = resolve));
    const stores: StoredDatabase['stores'] = {};
    for (const storeName of opening.result.objectStoreNames) {
      const store = opening.result.transaction(storeName).objectStore(storeName);
      const [keys, values] = [store.getAllKeys(), store.getAll()];
      await new Promise((resolve) => (values.onsuccess = resolve));
      stores[storeName] = await Promise.all(
        values.result.map(async (value: unknown, index) => {
          const key = keys.result[index] as string;
          if (!(value instanceof Blob)) return { key, value };
          const bytes = [...new Uint8Array(await value.arrayBuffer())];
          return { key, blob: { type: value.type, bytes } };
        }),
      );
    }
    databases.push({ name, version, stores });
  }
  return { leftAt: Date.now(), local: { ...localStorage }, databases };
}

async function writeStorage({ local, databases }: Profile): Promise<void> {
  Object.assign(localStorage, local);
  for (const { name, version, stores } of databases) {
    const opening = indexedDB.open(name, version);
    opening.onupgradeneeded = () => {
      for (const [storeName, entries] of Object.entries(stores)) {
        const store = opening.result.createObjectStore(storeName);
        for (const { key, value, blob } of entries) {
          store.put(blob ? new Blob([new Uint8Array(blob.bytes)], blob) : value, key);
        }
      }
    };
    await new Promise((resolve) => (opening.onsuccess = resolve));
  }
}

/** A page at the server's address that does not start the app. */
async function blankPage(context: BrowserContext): Promise<Page> {
  const page = await context.newPage();
  await page.route('**/blank', (route) => route.fulfill({ contentType: 'text/html', body: '' }));
  await page.goto('/blank');
  return page;
}

export async function readProfile(context: BrowserContext): Promise<Profile> {
  const page = await blankPage(context);
  return page.evaluate(readStorage).finally(() => page.close());
}

export async function loadProfile(context: BrowserContext, profile: Profile): Promise<void> {
  const page = await blankPage(context);
  await page.evaluate(writeStorage, profile).finally(() => page.close());
}

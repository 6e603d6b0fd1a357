import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { LIMITS } from '@rafta/types';
import { searchCatalogue } from '@rafta/types/endpoints/catalogue';
import { readShopPage } from '@rafta/types/endpoints/wishes';
import { Refusal } from '../../harness/call';
import { refused } from '../rig/checks';
import { MEMORY_CAP, verifyPeakMemory } from '../rig/memoryCap';
import { openSite } from '../rig/site';
import { startUnrulySite, UNRULY_PATHS } from '../rig/unrulySite';
import type { Scenario } from '../scenario';

const GIVING_UP_MS = (LIMITS.fetchSeconds + 4) * 1000;

/** Processor time, which a busy machine does not stretch. */
const secondsWorked = (pid: number): number =>
  Number(readFileSync(`/proc/${pid}/stat`, 'utf8').split(') ')[1]?.split(' ')[11]) / 100;

const fetchLimits: Scenario = async (teardown) => {
  const origin = await startUnrulySite(teardown);
  const sources = Object.entries(UNRULY_PATHS).flatMap(([name, path]) =>
    ['sru', 'opds'].map((kind) => ({ name: `${name} ${kind}`, kind, url: origin + path })),
  );
  const server = await (
    await openSite(teardown)
  ).serve({
    ...MEMORY_CAP,
    RAFTA_LOCAL_SHOP: origin,
    RAFTA_CATALOGUE_SOURCES: JSON.stringify(sources),
  });
  const { call } = await server.signIn('okur@example.org');
  const read = (path: string, html?: string) => (): Promise<unknown> =>
    call(readShopPage, { body: { url: origin + path, html } });
  const search = (): Promise<unknown> => call(searchCatalogue, { query: { q: 'huzur' } });

  await refused('page_unreadable', read(UNRULY_PATHS.huge));
  await refused('page_unreadable', read(UNRULY_PATHS.packed));
  await Promise.all([
    refused('site_unavailable', read(UNRULY_PATHS.stalled), GIVING_UP_MS),
    refused('catalogue_unavailable', search, GIVING_UP_MS),
  ]);

  // Pages within the limit that are nothing but tags may be read or refused, but not fatal.
  for (const tag of ['<br>', '<div>', '<p>1 TL', '<meta name=a content=b>']) {
    const page = ''.padEnd(LIMITS.fetchedBytes - 1000, tag);
    const before = secondsWorked(server.pid());
    const reading = read(UNRULY_PATHS.huge, page);
    await reading().catch((error: unknown) => {
      if (!(error instanceof Refusal && error.code === 'page_unreadable')) throw error;
    });
    const seconds = secondsWorked(server.pid()) - before;
    assert.ok(seconds < LIMITS.fetchSeconds, `A page of ${tag} took ${seconds} s.`);
  }
  return `huge, packed and stalled replies were given up; ${await verifyPeakMemory(server)}`;
};

export default fetchLimits;

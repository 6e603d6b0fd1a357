import assert from 'node:assert/strict';
import { LIMITS, type ReplyOf } from '@rafta/types';
import { searchCatalogue } from '@rafta/types/endpoints/catalogue';
import { eventually, refused } from '../rig/checks';
import { relayTo } from '../rig/relay';
import { openSite } from '../rig/site';
import type { Scenario } from '../scenario';

const catalogue: Scenario = async (teardown) => {
  const { environment, serve } = await openSite(teardown);
  const sources = environment.RAFTA_CATALOGUE_SOURCES ?? '[]';
  const relay = await relayTo(teardown, (JSON.parse(sources) as { url: string }[])[0]?.url);
  const server = await serve({ RAFTA_CATALOGUE_SOURCES: relay.reroute(sources) });
  const reader = await server.signIn('okur@example.org');
  const search = (q: string): Promise<ReplyOf<typeof searchCatalogue>> =>
    reader.call(searchCatalogue, { query: { q } });
  assert.deepEqual((await search('huzur')).failedSources, []);

  relay.become('silent');
  await refused('catalogue_unavailable', () => search('aylak'), (LIMITS.fetchSeconds + 4) * 1000);
  relay.become('broken');
  await refused('catalogue_unavailable', () => search('aylak'));
  const remembered = await search('huzur');
  assert.equal(remembered.results[0]?.title, 'Huzur');
  assert.equal(remembered.failedSources.length, 2);

  relay.become('working');
  await eventually(async () => {
    const { results, failedSources } = await search('aylak');
    assert.deepEqual([results[0]?.title, failedSources], ['Aylak Adam', []]);
  });
  return 'dead sources were named, known editions were still found, and search recovered';
};

export default catalogue;

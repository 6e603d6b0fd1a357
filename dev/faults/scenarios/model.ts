import assert from 'node:assert/strict';
import { askLibrarian, type Quota } from '@rafta/types/endpoints/librarian';
import { refused } from '../rig/checks';
import { relayTo } from '../rig/relay';
import { openSite } from '../rig/site';
import type { Scenario } from '../scenario';

const GIVING_UP_MS = 10_000;

const model: Scenario = async (teardown) => {
  const { environment, serve } = await openSite(teardown, { RAFTA_MODEL_SECONDS: '5' });
  const relay = await relayTo(teardown, environment.RAFTA_MODEL_URL);
  const server = await serve({ RAFTA_MODEL_URL: relay.reroute(environment.RAFTA_MODEL_URL) });
  const reader = await server.signIn('okur@example.org');
  const book = { title: 'Huzur', page: 80 };
  const ask = (): Promise<Quota> =>
    reader.call(askLibrarian, { body: { kind: 'summary', consent: true, book } });
  const { remaining } = await ask();

  relay.become('broken');
  await refused('librarian_failed', ask);
  relay.become('silent');
  await refused('librarian_timeout', ask, GIVING_UP_MS);

  relay.become('working');
  assert.equal((await ask()).remaining, remaining - 1);
  return 'a broken and a silent model cost no use, and the next question was answered';
};

export default model;

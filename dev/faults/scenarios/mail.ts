import { getMe, requestCode } from '@rafta/types/endpoints/account';
import { refused } from '../rig/checks';
import { relayTo } from '../rig/relay';
import { openSite } from '../rig/site';
import type { Scenario } from '../scenario';

const IMPATIENT_TRIES = 25;
const GIVING_UP_MS = 15_000;

const mail: Scenario = async (teardown) => {
  const { environment, serve } = await openSite(teardown);
  const relay = await relayTo(teardown, environment.RAFTA_SMTP_URL);
  const server = await serve({ RAFTA_SMTP_URL: relay.reroute(environment.RAFTA_SMTP_URL) });
  const email = 'okur@example.org';
  const reader = await server.signIn(email);
  const askForCode = (): Promise<unknown> => server.call(requestCode, { body: { email } });

  relay.become('broken');
  for (let tries = 0; tries < IMPATIENT_TRIES; tries++)
    await refused('mail_unavailable', askForCode);
  relay.become('silent');
  await Promise.all([refused('mail_unavailable', askForCode, GIVING_UP_MS), reader.call(getMe)]);

  relay.become('working');
  await server.signIn(email);
  return `a reader who tried ${IMPATIENT_TRIES + 1} times in the outage signed in right after it`;
};

export default mail;

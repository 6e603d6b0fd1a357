import { requestCode } from '@rafta/types/endpoints/account';
import { sql } from 'drizzle-orm';
import { expect, it, onTestFinished } from 'vitest';
import { relayTo } from '../../../dev/faults/rig/relay';
import { Teardown } from '../../../dev/teardown';
import { createDatabase } from '../src/server/platform/db/database';
import { faultOf } from '../src/server/platform/db/faults';
import { openPostgres } from '../src/server/platform/db/postgres';
import { codeOf } from './people/support';
import { newEmail, onPostgres, serverForFile, serverForTest } from './support/useServer';

const { environment, mailboxUrl, context } = await serverForFile();

function relayForTest(url) {
  const teardown = new Teardown();
  onTestFinished(teardown.close);
  return relayTo(teardown, url);
}

it('lets a reader who kept trying while mail was down sign in afterwards', async () => {
  const relay = await relayForTest(environment.RAFTA_SMTP_URL);
  const RAFTA_SMTP_URL = relay.reroute(environment.RAFTA_SMTP_URL);
  const server = await serverForTest({
    beside: { mailboxUrl, environment: { ...environment, RAFTA_SMTP_URL } },
  });
  const email = newEmail();
  relay.become('broken');
  for (let tries = 0; tries < 10; tries++) {
    expect(await codeOf(server.call(requestCode, { body: { email } }))).toBe('mail_unavailable');
  }
  relay.become('working');
  expect((await server.signIn(email)).user.email).toBe(email);
});

it.runIf(onPostgres)(
  'gives up on a silent database, which gives up on a silent server',
  async () => {
    const relay = await relayForTest(environment.RAFTA_DATABASE_URL);
    const url = `${relay.reroute(environment.RAFTA_DATABASE_URL)}?query_timeout=1000`;
    const db = createDatabase(openPostgres(url));
    const cutOff = db.transaction(async (tx) => {
      relay.become('silent');
      await tx.execute(sql`select 1`);
    });
    expect(await cutOff.catch(faultOf)).toBe('unavailable');
    await db.close();

    const patience = sql`show idle_in_transaction_session_timeout`;
    expect(await context.db.transaction((tx) => tx.execute(patience))).toEqual([
      { idle_in_transaction_session_timeout: '1min' },
    ]);
  },
);

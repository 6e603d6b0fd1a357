import { randomUUID } from 'node:crypto';
import { deleteMe, getMe, updateMe, verifyCode, requestCode } from '@rafta/types/endpoints/account';
import { getPurchasing, recordPurchase } from '@rafta/types/endpoints/purchases';
import { pushChanges } from '@rafta/types/endpoints/sync';
import { expect, it } from 'vitest';
import { recheckPurchases } from '../src/server/modules/plans/recheck';
import { DAY } from '../src/server/platform/services/clock';
import { newEmail, serverForFile, serverForTest, tally } from './support/useServer';

const server = await serverForFile({ settings: { RAFTA_LOG_LEVEL: 'silent' } });

function sale(product, state = 'paid') {
  const id = randomUUID();
  const request = { body: { receipt: `local:${product}:${state}:${id}` } };
  return { request, undergo: (event) => server.control('/store', { id, event }) };
}

async function daysPass(days) {
  await server.clock.advance(days * DAY);
  await recheckPurchases.run(server.context);
}

const planOf = async ({ call }) => (await call(getMe)).plan;

it('follows a subscription through renewal and expiry, with the app closed', async () => {
  const reader = await server.signIn(newEmail());
  const monthly = sale('monthly');
  const bought = await reader.call(recordPurchase, monthly.request);
  expect(bought.plan).toBe('pro_sub');

  await monthly.undergo('renew');
  await daysPass(31);
  const renewed = await reader.call(getMe);
  expect(renewed.plan).toBe('pro_sub');
  expect(Date.parse(renewed.planExpiresAt) - Date.parse(bought.planExpiresAt)).toBe(30 * DAY);

  await daysPass(30);
  expect(await planOf(reader)).toBe('free');
  expect((await reader.call(recordPurchase, monthly.request)).plan).toBe('free');
});

it('keeps a lifetime until it is refunded, then falls back on what else was bought', async () => {
  const reader = await server.signIn(newEmail());
  const [lifetime, yearly] = [sale('lifetime'), sale('yearly')];
  await reader.call(recordPurchase, lifetime.request);
  await daysPass(300);
  expect((await reader.call(recordPurchase, yearly.request)).plan).toBe('pro_life');

  await lifetime.undergo('refund');
  await daysPass(1);
  expect(await planOf(reader)).toBe('pro_sub');
  await yearly.undergo('refund');
  await daysPass(1);
  const refunded = await reader.call(getMe);
  expect(refunded.plan).toBe('free');
  // The end must not creep forward, or work done since would pass for work done with Pro.
  await daysPass(1);
  expect(await reader.call(recordPurchase, lifetime.request)).toEqual(refunded);
});

it('grants a pending purchase only once it is paid', async () => {
  const reader = await server.signIn(newEmail());
  const pending = sale('yearly', 'pending');
  await expect(reader.call(recordPurchase, pending.request)).rejects.toHaveProperty(
    'code',
    'purchase_pending',
  );
  expect(await planOf(reader)).toBe('trial');
  await pending.undergo('pay');
  expect((await reader.call(recordPurchase, pending.request)).plan).toBe('pro_sub');
});

it('lets one receipt serve one account, and another after that one is deleted', async () => {
  const readers = await Promise.all([1, 2, 3, 4].map(() => server.signIn(newEmail())));
  const { request } = sale('lifetime');
  const claims = readers.map(({ call }) => call(recordPurchase, request));
  expect(await tally(claims)).toEqual({ ok: 1, receipt_taken: 3 });

  const plans = await Promise.all(readers.map(planOf));
  expect(plans.toSorted()).toEqual(['pro_life', 'trial', 'trial', 'trial']);
  await readers[plans.indexOf('pro_life')].call(deleteMe);
  const heir = readers[plans.indexOf('trial')];
  expect((await heir.call(recordPurchase, request)).plan).toBe('pro_life');
});

it('lets no request raise its own plan', async () => {
  const raise = { plan: 'pro_life', planExpiresAt: '2999-01-01T00:00:00Z' };
  const email = newEmail();
  await server.call(requestCode, { body: { email } });
  const code = await server.mailbox.latestCode(email);
  await server.call(verifyCode, { body: { email, code, ...raise } });
  const { call, user } = await server.signIn(email);
  const change = {
    id: randomUUID(),
    entity: 'user',
    entityId: user.id,
    at: user.createdAt,
    set: raise,
  };
  await Promise.allSettled([call(pushChanges, { body: { changes: [change] } })]);

  const attempts = [
    call(updateMe, { body: raise }),
    call(recordPurchase, { body: { ...sale('monthly').request.body, ...raise } }),
    call(recordPurchase, { body: { receipt: JSON.stringify(raise) } }),
  ];
  expect(await tally(attempts)).toEqual({ invalid_request: 2, receipt_invalid: 1 });
  expect(await call(getMe)).toMatchObject({ plan: 'trial', planExpiresAt: null });
});

it('refuses every purchase without a verifier', async () => {
  const bare = await serverForTest({ beside: server, services: { purchaseVerifier: undefined } });
  const reader = await bare.signIn(newEmail());
  expect(await reader.call(getPurchasing)).toEqual({ available: false });
  const attempts = ['monthly', 'yearly', 'lifetime'].map((id) =>
    reader.call(recordPurchase, sale(id).request),
  );
  expect(await tally(attempts)).toEqual({ purchases_unavailable: 3 });
  expect(await planOf(reader)).toBe('trial');
});

it('takes nothing away while the store cannot be asked', async () => {
  const reader = await server.signIn(newEmail());
  await reader.call(recordPurchase, sale('lifetime').request);
  await server.clock.advance(2 * DAY);
  const purchaseVerifier = { verify: () => Promise.reject(new Error('down')) };
  await recheckPurchases.run({ ...server.context, purchaseVerifier });
  expect(await planOf(reader)).toBe('pro_life');
});

import { requestCode, verifyCode } from '@rafta/types/endpoints/account';
import { expect, it, vi } from 'vitest';
import { batchedRateLimit } from '../src/server/platform/http/batchedRateLimit';
import { limitRate, networkOf } from '../src/server/platform/http/rateLimit';
import { HOUR, MINUTE } from '../src/server/platform/services/clock';
import { newEmail, serverForTest, tally } from './support/useServer';

async function askVia(server, forwardedFor, email = newEmail()) {
  const response = await fetch(`${server.url}/api/auth/code`, {
    method: 'POST',
    headers: { 'x-forwarded-for': forwardedFor },
    body: JSON.stringify({ email }),
  });
  return response.status;
}

it('counts exactly across parallel calls and two servers, and starts over after the window', async () => {
  const first = await serverForTest();
  const servers = [first, await serverForTest({ beside: first })];
  const limit = { name: 'example', max: 7, windowMs: HOUR };
  const burst = (subject) =>
    tally(Array.from({ length: 30 }, (_, n) => limitRate(servers[n % 2].context, limit, subject)));

  expect(await burst('a')).toEqual({ ok: 7, rate_limited: 23 });
  expect(await burst('b')).toEqual({ ok: 7, rate_limited: 23 });
  await first.clock.advance(30 * MINUTE);
  expect(await burst('a')).toEqual({ rate_limited: 30 });
  await first.clock.advance(30 * MINUTE);
  expect(await burst('a')).toEqual({ ok: 7, rate_limited: 23 });
});

it('stops mailing one inbox, and says when it will go on', async () => {
  const server = await serverForTest();
  const body = { email: newEmail() };
  const ask = () => server.call(requestCode, { body });
  expect(await tally(Array.from({ length: 12 }, ask))).toEqual({ ok: 8, rate_limited: 4 });
  expect(await server.mailbox.messages(body.email)).toHaveLength(8);

  const refusal = await ask().catch((error) => error);
  expect(refusal.status).toBe(429);
  await server.clock.set(refusal.resetsAt);
  await expect(ask()).resolves.toBeUndefined();
});

it('limits guesses by address', async () => {
  const server = await serverForTest({ settings: { RAFTA_CODES_PER_HOUR: '1' } });
  const guess = () => server.call(verifyCode, { body: { email: newEmail(), code: '000000' } });
  expect(await tally(Array.from({ length: 7 }, guess))).toEqual({
    code_expired: 5,
    rate_limited: 2,
  });
});

it('ignores X-Forwarded-For by default', async () => {
  const server = await serverForTest({ settings: { RAFTA_CODES_PER_HOUR: '1' } });
  expect(await askVia(server, '192.0.2.1')).toBe(204);
  expect(await askVia(server, '192.0.2.2')).toBe(429);
});

it.each([
  ['', 1],
  ['loopback', 0],
])('with trusted proxies "%s", warns of forwarded requests %i times', async (proxies, times) => {
  const server = await serverForTest({ settings: { RAFTA_TRUSTED_PROXIES: proxies } });
  const warn = vi.spyOn(server.context.log, 'warn').mockReturnValue();
  await server.signIn(newEmail());
  expect(warn).not.toHaveBeenCalled();
  for (const address of ['192.0.2.1', '192.0.2.2']) await askVia(server, address);
  const line = [expect.stringContaining('RAFTA_TRUSTED_PROXIES is not set')];
  expect(warn.mock.calls).toEqual(Array(times).fill(line));
});

it('believes only the hop that a trusted proxy added', async () => {
  const settings = { RAFTA_CODES_PER_HOUR: '1', RAFTA_TRUSTED_PROXIES: 'loopback' };
  const server = await serverForTest({ settings });
  expect(await askVia(server, '192.0.2.1')).toBe(204);
  expect(await askVia(server, '192.0.2.2')).toBe(204);
  expect(await askVia(server, '192.0.2.3, 192.0.2.2')).toBe(429);
});

it('lets a reader sign in after another network has used up its codes for their inbox', async () => {
  const server = await serverForTest({ settings: { RAFTA_TRUSTED_PROXIES: 'loopback' } });
  const email = newEmail();
  for (let round = 0; round < 8; round++) {
    await Promise.all(Array.from({ length: 8 }, () => askVia(server, '192.0.2.1', email)));
    await server.clock.advance(HOUR);
  }
  expect(await server.mailbox.messages(email)).toHaveLength(20);
  expect(await askVia(server, '192.0.2.2', email)).toBe(204);
});

it('takes an IPv6 /64, or either spelling of an IPv4 address, as one network', () => {
  expect(networkOf('2001:db8:0:1::1')).toBe(networkOf('2001:db8:0:1:ffff::2'));
  expect(networkOf('2001:db8:0:1::1')).not.toBe(networkOf('2001:db8:0:2::1'));
  expect(networkOf('::ffff:192.0.2.1')).toBe(networkOf('192.0.2.1'));
});

it('a batched limit admits the first uses of a burst, and lifts with its window', async () => {
  const server = await serverForTest();
  const limit = batchedRateLimit({ name: 'batched', max: 100, windowMs: 600_000 });
  for (const subject of 'abcdefghij') {
    const burst = Array.from({ length: 230 }, () => limit(server.context, subject));
    const outcomes = await Promise.all([tally(burst.slice(0, 100)), tally(burst.slice(100))]);
    expect(outcomes).toEqual([{ ok: 100 }, { rate_limited: 130 }]);
  }
  await expect(limit(server.context, 'a')).rejects.toMatchObject({ code: 'rate_limited' });
  await server.clock.advance(600_000);
  await expect(limit(server.context, 'a')).resolves.toBeUndefined();
});

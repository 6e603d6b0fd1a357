import { requestCode } from '@rafta/types/endpoints/account';
import { STAFF_HEADER } from '@rafta/types/endpoints/moderation';
import { listNotices } from '@rafta/types/endpoints/notices';
import { expect, it } from 'vitest';
import { setStaffRole } from '../../src/server/modules/people/moderation/staffRole';
import { HOUR } from '../../src/server/platform/services/clock';
import { newEmail, serverForFile } from '../support/useServer';
import { newReader } from './support';

const server = await serverForFile();
const OURS = { [STAFF_HEADER]: '1' };

const send = (method, path, headers, body?) =>
  fetch(`${server.url}/api/${path}`, { method, headers, body: JSON.stringify(body) });

async function signIn(email, headers = OURS) {
  await server.call(requestCode, { body: { email } });
  return send('POST', 'staff/session', headers, {
    email,
    code: await server.mailbox.latestCode(email),
  });
}

async function onDuty() {
  const email = newEmail();
  await setStaffRole(server.context, email.toUpperCase(), true);
  const setCookie = (await signIn(email)).headers.get('set-cookie');
  const cookie = setCookie.split(';')[0];
  const target = await newReader(server);
  const body = { decision: { action: 'suspend', readerId: target.id } };
  const suspend = async (headers = OURS) =>
    (await send('POST', 'staff/decisions', { cookie, ...headers }, body)).status;
  return { email, setCookie, cookie, target, suspend };
}

it('signs in nobody whom the operator has not named', async () => {
  const refused = await signIn((await newReader(server)).email);
  expect([refused.status, refused.headers.get('set-cookie')]).toEqual([403, null]);
  await expect(setStaffRole(server.context, 'nobody', true)).rejects.toThrow('not an e-mail');
  expect(await setStaffRole(server.context, newEmail(), false)).toBe(false);
});

it('honours the cookie only from its own pages, and only for staff work', async () => {
  const { email, setCookie, cookie, target, suspend } = await onDuty();
  expect(setCookie).toBe(`${cookie}; Max-Age=43200; Path=/; HttpOnly; Secure; SameSite=Strict`);
  expect(await suspend({})).toBe(403);
  expect(await suspend({ ...OURS, 'sec-fetch-site': 'cross-site' })).toBe(403);
  expect(await suspend({ ...OURS, 'sec-fetch-site': 'same-site' })).toBe(403);
  expect((await signIn(email, {})).status).toBe(403);
  expect((await send('GET', 'me', { cookie, ...OURS })).status).toBe(401);
  expect((await target.call(listNotices)).suspended).toBe(false);

  expect(await suspend({ ...OURS, 'sec-fetch-site': 'same-origin' })).toBe(204);
  expect((await target.call(listNotices)).suspended).toBe(true);
});

it('ends on signing out, on losing the role, and after twelve hours', async () => {
  const [left, revoked, stale] = [await onDuty(), await onDuty(), await onDuty()];
  await send('DELETE', 'staff/session', { cookie: left.cookie, ...OURS });
  await setStaffRole(server.context, revoked.email, false);
  expect([await left.suspend(), await revoked.suspend(), await stale.suspend()]).toEqual([
    401, 403, 204,
  ]);
  await server.clock.advance(12 * HOUR);
  expect(await stale.suspend()).toBe(403);
});

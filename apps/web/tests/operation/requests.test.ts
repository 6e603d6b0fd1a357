import { getMe } from '@rafta/types/endpoints/account';
import { expect, it } from 'vitest';
import { newEmail, serverForFile, serverForTest } from '../support/useServer';

const server = await serverForFile({ settings: { RAFTA_OLDEST_APP: '1.9.2' } });
const { token } = await server.signIn(newEmail());

it.each([
  ['0.20.5', 'app_too_old'],
  ['1.9.1', 'app_too_old'],
  ['1.8.10-beta.3', 'app_too_old'],
  ['1.9.2', undefined],
  ['1.10.0', undefined],
  ['2.0.0', undefined],
  ['nightly', undefined],
])('answers an app of version %s with the error %s', async (version, code) => {
  const headers = { authorization: `Bearer ${token}`, 'x-rafta-version': version };
  const reply = await fetch(server.url + getMe.path, { headers });
  expect([reply.status, (await reply.json()).error?.code]).toEqual([code ? 426 : 200, code]);
});

it('asks apps before 0.2.0 to update whatever the setting says, and never a script', async () => {
  const { url } = await serverForTest({ settings: { RAFTA_OLDEST_APP: '0.1.0' } });
  const statusFor = async (headers) => (await fetch(`${url}/api/health`, { headers })).status;
  expect(await statusFor({ 'x-rafta-version': '0.1.1' })).toBe(426);
  expect(await statusFor({ 'x-rafta-version': '0.2.0' })).toBe(200);
  expect(await statusFor({})).toBe(200);
});

it('lets nothing run in an API reply, and in a page only its own scripts', async () => {
  const policyOf = ({ headers }) => headers.get('content-security-policy');
  const api = await fetch(`${server.url}/api/health`);
  expect(policyOf(api)).toContain("default-src 'none'");
  expect(api.headers.get('x-content-type-options')).toBe('nosniff');

  const open = () => fetch(`${server.url}/sign-in/return`, { method: 'POST', body: 'state=1' });
  const page = await open();
  const [, nonce] = /<script nonce="(.+?)"/.exec(await page.text());
  expect(policyOf(page)).toContain(`script-src 'self' 'nonce-${nonce}' 'wasm-unsafe-eval';`);
  expect(policyOf(await open())).not.toContain(nonce);
});

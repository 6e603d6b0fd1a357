import { randomUUID } from 'node:crypto';
import { getMe, requestCode, signOutOthers, verifyCode } from '@rafta/types/endpoints/account';
import {
  issueNonce,
  listProviders,
  signInWithPlatform,
} from '@rafta/types/endpoints/platformSignIn';
import { expect, it } from 'vitest';
import { MINUTE } from '../src/server/platform/services/clock';
import { platformProof } from './support/platformProof';
import { newEmail, serverForFile, serverForTest, tally } from './support/useServer';

const server = await serverForFile();
const proof = (provider, claims?) => platformProof(server, provider, claims);
const present = (body) => server.call(signInWithPlatform, { body });
const signIn = async (provider, claims?) => present(await proof(provider, claims));
const REFUSED = { status: 400, code: 'identity_refused' };

it.each(['apple', 'google'])(
  'knows a %s reader by subject, whatever their address',
  async (provider) => {
    const sub = randomUUID();
    const first = await signIn(provider, {
      sub,
      email: `${sub}@gmail.com`,
      email_verified: 'true',
    });
    expect(first.user).toMatchObject({ plan: 'trial', email: `${sub}@gmail.com` });
    expect((await signIn(provider, { sub })).user.id).toBe(first.user.id);
    expect((await signIn(provider, { sub, email: newEmail() })).user.id).toBe(first.user.id);
  },
);

it('keeps readers without an address apart', async () => {
  const [one, other] = [await signIn('apple'), await signIn('apple')];
  expect(one.user.email).toBeNull();
  expect(one.user.id).not.toBe(other.user.id);
});

it.each([
  ['apple', { email_verified: true }, true],
  ['apple', { email_verified: 'false' }, false],
  ['google', { email_verified: true, hd: 'example.org' }, true],
  ['google', { email_verified: true }, false],
  ['google', { email_verified: false, hd: 'example.org' }, false],
])('%s with %j joins an existing account at once: %s', async (provider, claims, joins) => {
  const email = newEmail();
  const { user } = await server.signIn(email);
  const reply = await signIn(provider, { email: email.toUpperCase(), ...claims });
  expect(reply).toEqual(
    joins ? { token: expect.any(String), user } : { ticket: expect.any(String), email },
  );
});

it('joins an address that nobody vouches for after its own mailed code, and no other', async () => {
  const claims = { sub: randomUUID(), email: newEmail(), email_verified: true };
  const { ticket } = await signIn('google', claims);
  async function verify(email) {
    await server.call(requestCode, { body: { email } });
    const code = await server.mailbox.latestCode(email);
    return server.call(verifyCode, { body: { email, code, ticket } });
  }

  await verify(newEmail());
  expect(await signIn('google', claims)).not.toHaveProperty('token');
  const { user } = await verify(claims.email);
  expect((await signIn('google', claims)).user).toEqual(user);
});

it.each([
  { iss: 'https://issuer.example' },
  { aud: 'another-app' },
  { exp: 1 },
  { iat: 1 },
  { sub: '' },
  { nonce: 'made-up' },
])('refuses a token with %j', async (claims) => {
  await expect(signIn('apple', claims)).rejects.toMatchObject(REFUSED);
});

it('refuses a token that was altered, unsigned, or meant for the other provider', async () => {
  const [mine, theirs] = [await proof('google'), await proof('google')];
  const [header, , signature] = mine.idToken.split('.');
  const payload = theirs.idToken.split('.')[1];
  const unsigned = Buffer.from('{"alg":"none"}').toString('base64url');
  const apples = await proof('apple');
  for (const idToken of [`${header}.${payload}.${signature}`, `${unsigned}.${payload}.`, 'x']) {
    await expect(present({ provider: 'google', idToken })).rejects.toMatchObject(REFUSED);
  }
  await expect(present({ ...apples, provider: 'google' })).rejects.toMatchObject(REFUSED);
});

it.each(['apple', 'google'])('takes a %s token once', async (provider) => {
  const body = await proof(provider);
  expect(await tally([1, 2, 3].map(() => present(body)))).toEqual({ ok: 1, identity_refused: 2 });
});

it('wants its own unspent nonce wherever the client could send one', async () => {
  await expect(
    present({ ...(await proof('apple', { nonce: undefined })), nonce: undefined }),
  ).rejects.toMatchObject(REFUSED);

  const { nonce, hash } = await server.call(issueNonce);
  const fromBrowser = () => proof('google', { nonce: hash });
  await expect(present(await fromBrowser())).rejects.toMatchObject(REFUSED);
  expect(await present({ ...(await fromBrowser()), nonce })).toHaveProperty('token');
  await expect(present({ ...(await fromBrowser()), nonce })).rejects.toMatchObject(REFUSED);
});

it('refuses a token that is no longer fresh, although it has not expired', async () => {
  const body = await proof('google');
  await server.clock.advance(12 * MINUTE);
  await expect(present(body)).rejects.toMatchObject(REFUSED);
});

it('offers and accepts only what is configured, and tells an outage from a refusal', async () => {
  const environment = {
    ...server.environment,
    RAFTA_APPLE_SERVICES_ID: '',
    RAFTA_GOOGLE_KEYS_URL: `${server.mailboxUrl}/gone`,
    RAFTA_LOG_LEVEL: 'silent',
  };
  const { call } = await serverForTest({ beside: { ...server, environment } });
  expect((await call(listProviders)).providers.map(({ provider }) => provider)).toEqual(['google']);
  const attempts = ['apple', 'google'].map(async (provider) =>
    call(signInWithPlatform, { body: await proof(provider) }),
  );
  expect(await tally(attempts)).toEqual({ identity_refused: 1, identity_unavailable: 1 });
});

it('keeps what is posted to the return page as text', async () => {
  const body = 'state="><script>alert(1)</script>&code=1';
  const page = await (await fetch(`${server.url}/sign-in/return`, { method: 'POST', body })).text();
  expect(page).toContain(
    'data-reply="state=%22%3E%3Cscript%3Ealert%281%29%3C%2Fscript%3E&amp;code=1"',
  );
});

it('signs out a reader’s other devices, and nobody else’s', async () => {
  const email = newEmail();
  const [phone, tablet] = [await server.signIn(email), await server.signIn(email)];
  const stranger = await server.signIn(newEmail());
  expect(await phone.call(signOutOthers)).toEqual({ signedOut: 1 });
  await expect(tablet.call(getMe)).rejects.toHaveProperty('code', 'unauthorized');
  expect(await tally([phone.call(getMe), stranger.call(getMe)])).toEqual({ ok: 2 });
});

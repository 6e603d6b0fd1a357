import { getMe, requestCode, signOut, verifyCode } from '@rafta/types/endpoints/account';
import { describe, expect, it } from 'vitest';
import { sessions, signInCodes } from '../src/server/platform/db/tables/account';
import { rateLimits } from '../src/server/platform/db/tables/core';
import { createMailer } from '../src/server/platform/mail/mailer';
import { DAY, MINUTE } from '../src/server/platform/services/clock';
import { startSmtp } from '../../../dev/mailbox/smtp';
import { Teardown } from '../../../dev/teardown';
import { newEmail, serverForFile, serverForTest, tally } from './support/useServer';

const server = await serverForFile();

async function mailed(email = newEmail()) {
  await server.call(requestCode, { body: { email } });
  return { email, code: await server.mailbox.latestCode(email) };
}
const verify = (body) => server.call(verifyCode, { body });
const otherThan = (code, step = 1) => String((Number(code) + step) % 1e6).padStart(6, '0');
const askRaw = (body, headers = {}) =>
  fetch(`${server.url}/api/auth/code`, { method: 'POST', headers, body: JSON.stringify(body) });

describe('a mailed code', () => {
  it('starts the trial at the first sign-in, and only then', async () => {
    const first = await verify({ ...(await mailed()), timeZone: 'Europe/Istanbul' });
    expect(first.user).toMatchObject({ plan: 'trial', nickname: null, acceptsRequests: false });
    expect(first.user.timeZone).toBe('Europe/Istanbul');

    await server.clock.advance(DAY);
    const second = await verify({ ...(await mailed(first.user.email)), timeZone: 'Asia/Tokyo' });
    expect(second.user).toEqual(first.user);
    expect(second.token).not.toBe(first.token);
  });

  it('takes the address and the code as people type them', async () => {
    await server.call(requestCode, { body: { email: ' Okur+Raf@Example.ORG ' } });
    const code = await server.mailbox.latestCode('okur+raf@example.org');
    const { user } = await verify({ email: 'OKUR+raf@example.org', code: ` ${code}\n` });
    expect(user.email).toBe('okur+raf@example.org');
  });

  it('signs in a phone whose time zone is unknown', async () => {
    const { user } = await verify({ ...(await mailed()), timeZone: 'Mars/Olympus' });
    expect(user.timeZone).toBe('UTC');
  });

  it.each([
    [{ language: 'tr' }, 'en', 'Rafta giriş kodun'],
    [{}, 'tr-TR,tr;q=0.9,en;q=0.8', 'Rafta giriş kodun'],
    [{}, 'de', 'Your Rafta sign-in code'],
  ])('is written for %o with Accept-Language %s', async (choice, accepted, subject) => {
    const email = `123456.${newEmail()}`;
    await askRaw({ email, ...choice }, { 'accept-language': accepted });
    const [message] = await server.mailbox.messages(email);
    expect(message.subject).toBe(subject);
    expect(message.text.match(/\d{6}/g)).toHaveLength(1);
  });

  it('works once, even when sent many times at once', async () => {
    const right = await mailed();
    const attempts = Array.from({ length: 10 }, () => verify(right));
    expect(await tally(attempts)).toEqual({ ok: 1, code_expired: 9 });
  });

  it('still works at the fifth try', async () => {
    const { email, code } = await mailed();
    const misses = [1, 2, 3, 4].map((step) => verify({ email, code: otherThan(code, step) }));
    expect(await tally(misses)).toEqual({ code_wrong: 4 });
    await expect(verify({ email, code })).resolves.toHaveProperty('token');
  });

  it('is compared with five guesses, however many arrive together at two servers', async () => {
    const servers = [server, await serverForTest({ beside: server })];
    const { email, code } = await mailed();
    const guesses = Array.from({ length: 40 }, (_, n) =>
      servers[n % 2].call(verifyCode, { body: { email, code: otherThan(code, n + 1) } }),
    );
    expect(await tally(guesses)).toEqual({ code_wrong: 5, code_expired: 35 });
    await expect(verify({ email, code })).rejects.toMatchObject({ code: 'code_expired' });
  });

  it('lasts ten minutes', async () => {
    const [early, late] = [await mailed(), await mailed()];
    await server.clock.advance(9 * MINUTE);
    await expect(verify(early)).resolves.toHaveProperty('token');
    await server.clock.advance(MINUTE);
    await expect(verify(late)).rejects.toMatchObject({ code: 'code_expired' });
  });

  it('is replaced by the next one, and opens no other address', async () => {
    const old = await mailed();
    let latest = old;
    while (latest.code === old.code) latest = await mailed(old.email);
    await expect(verify(old)).rejects.toMatchObject({ code: 'code_wrong' });
    await expect(verify({ ...latest, email: newEmail() })).rejects.toMatchObject({ status: 400 });
    await expect(verify(latest)).resolves.toHaveProperty('token');
  });

  it('does not show whether an address has an account', async () => {
    async function observe(email) {
      const asked = await askRaw({ email });
      const code = otherThan(await server.mailbox.latestCode(email));
      const refusal = await verify({ email, code }).catch((error) => error.message);
      return [asked.status, [...asked.headers.keys()], await asked.text(), refusal];
    }
    const { user } = await server.signIn(newEmail());
    expect(await observe(user.email)).toEqual(await observe(newEmail()));
  });

  it('is stored only as a hash, like the token', async () => {
    const { token } = await server.signIn(newEmail());
    const { email, code } = await mailed();
    const tables = [sessions, signInCodes, rateLimits];
    const stored = JSON.stringify(
      await Promise.all(tables.map((table) => server.context.db.select().from(table))),
    );
    for (const secret of [token, email, `"${code}"`]) expect(stored).not.toContain(secret);
  });

  it('stays valid when the next one cannot be mailed', async () => {
    const teardown = new Teardown();
    const stoppedSmtp = await startSmtp(teardown, () => {});
    await teardown.close();
    const { context, call } = await serverForTest({ beside: server });
    context.log.level = 'silent';
    context.mailer = createMailer({ ...context.settings, RAFTA_SMTP_URL: stoppedSmtp });

    const earlier = await mailed();
    await expect(call(requestCode, { body: earlier })).rejects.toMatchObject({
      status: 503,
      code: 'mail_unavailable',
    });
    await expect(verify(earlier)).resolves.toHaveProperty('token');
  });
});

describe('a token', () => {
  it('is revoked at sign-out, on that device alone', async () => {
    const email = newEmail();
    const [phone, tablet] = [await server.signIn(email), await server.signIn(email)];
    await phone.call(signOut);
    await expect(phone.call(getMe)).rejects.toMatchObject({ status: 401, code: 'unauthorized' });
    await expect(tablet.call(getMe)).resolves.toMatchObject({ email });
  });

  it('expires after 400 days without use', async () => {
    const [used, unused] = [await server.signIn(newEmail()), await server.signIn(newEmail())];
    await server.clock.advance(399 * DAY);
    await used.call(getMe);
    await server.clock.advance(DAY);
    await expect(used.call(getMe)).resolves.toMatchObject({ id: used.user.id });
    await expect(unused.call(getMe)).rejects.toMatchObject({ code: 'unauthorized' });
  });
});

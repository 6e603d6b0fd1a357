import { getMe, updateMe } from '@rafta/types/endpoints/account';
import { expect, it } from 'vitest';
import { HOUR } from '../src/server/platform/services/clock';
import { newEmail, serverForFile, tally } from './support/useServer';

const server = await serverForFile();

it('changes only what is sent', async () => {
  const { user, call } = await server.signIn(newEmail(), ' Çalıkuşu ');
  await call(updateMe, { body: { acceptsRequests: true } });
  await call(updateMe, { body: { timeZone: 'Europe/Berlin' } });
  await call(updateMe, { body: {} });
  expect(await call(getMe)).toEqual({
    ...user,
    nickname: 'Çalıkuşu',
    acceptsRequests: true,
    timeZone: 'Europe/Berlin',
  });
});

it('keeps nicknames unique after folding, and frees one that is given up', async () => {
  const owner = await server.signIn(newEmail(), 'Işık');
  const other = await server.signIn(newEmail());
  for (const nickname of ['ışık', 'ISIK', 'İşik', 'Işık'.normalize('NFD')]) {
    await expect(
      other.call(updateMe, { body: { nickname, acceptsRequests: true } }),
    ).rejects.toMatchObject({ status: 409, code: 'nickname_taken' });
  }
  expect(await other.call(getMe)).toEqual(other.user);

  await owner.call(updateMe, { body: { nickname: 'IŞIK' } });
  await owner.call(updateMe, { body: { nickname: 'Gölge' } });
  expect(await other.call(updateMe, { body: { nickname: 'ışık' } })).toHaveProperty(
    'nickname',
    'ışık',
  );
});

it('gives a nickname to one of the readers who race for it', async () => {
  const readers = await Promise.all([1, 2, 3, 4].map(() => server.signIn(newEmail())));
  const claims = readers.map(({ call }) => call(updateMe, { body: { nickname: 'sahaf' } }));
  expect(await tally(claims)).toEqual({ ok: 1, nickname_taken: 3 });
});

it.each([
  { nickname: 'ab' },
  { nickname: 'a'.repeat(21) },
  { nickname: '<b>okur</b>' },
  { nickname: 'ok\0ur' },
  { nickname: null },
  { acceptsRequests: 'yes' },
  { timeZone: 'Mars/Olympus' },
  { plan: 'pro_life' },
  { isStaff: true },
])('refuses %j and changes nothing', async (bad) => {
  const { user, call } = await server.signIn(newEmail());
  await expect(call(updateMe, { body: { acceptsRequests: true, ...bad } })).rejects.toMatchObject({
    code: 'invalid_request',
    message: expect.stringContaining(Object.keys(bad)[0]),
  });
  expect(await call(getMe)).toEqual(user);
});

it('ends the trial after 168 hours', async () => {
  const { call } = await server.signIn(newEmail());
  await server.clock.advance(167 * HOUR);
  expect((await call(getMe)).plan).toBe('trial');
  await server.clock.advance(HOUR);
  expect((await call(getMe)).plan).toBe('free');
});

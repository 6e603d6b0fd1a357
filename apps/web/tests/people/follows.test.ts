import { signOut, updateMe } from '@rafta/types/endpoints/account';
import * as community from '@rafta/types/endpoints/community';
import { listNotices, markNoticesSeen, registerPush } from '@rafta/types/endpoints/notices';
import { expect, it } from 'vitest';
import { pushDevices } from '../../src/server/platform/db/tables/community';
import { serverForFile, serverForTest } from '../support/useServer';
import { about, codeOf, newReader, newReaders } from './support';

const { follow, unfollow, acceptFollower, declineFollower, block, unblock } = community;
const { getProfile, listConnections, listReaders } = community;
const server = await serverForFile();
const NOBODY = { followers: [], following: [], received: [], sent: [], blocked: [] };

async function pair(on = server) {
  const [a, b] = await newReaders(on, 2);
  for (const { call } of [a, b]) await call(updateMe, { body: { acceptsRequests: true } });
  return [a, b];
}

it('refuses requests until they are turned on', async () => {
  const [a, b] = await newReaders(server, 2);
  expect(await a.call(getProfile, about(b))).toMatchObject({ acceptsRequests: false });
  expect(await codeOf(a.call(follow, about(b)))).toBe('requests_off');
  expect(await codeOf(b.call(acceptFollower, about(a)))).toBe('not_found');
  expect(await b.call(listConnections)).toEqual(NOBODY);
});

it('lets a request be withdrawn, declined, accepted and ended', async () => {
  const [a, b] = await pair();
  await a.call(follow, about(b));
  await a.call(follow, about(b));
  expect(await b.call(listConnections)).toEqual({ ...NOBODY, received: [a.person] });
  expect((await b.call(listNotices)).notices).toMatchObject([{ kind: 'follow_requested' }]);
  await a.call(unfollow, about(b));
  expect((await b.call(listNotices)).notices).toEqual([]);

  await a.call(follow, about(b));
  await b.call(declineFollower, about(a));
  expect(await a.call(listConnections)).toEqual(NOBODY);

  await a.call(follow, about(b));
  await b.call(acceptFollower, about(a));
  expect(await a.call(listConnections)).toEqual({ ...NOBODY, following: [b.person] });
  expect(await b.call(getProfile, about(a))).toMatchObject({
    follower: 'accepted',
    following: 'none',
  });
  const [news] = (await a.call(listNotices)).notices;
  await a.call(markNoticesSeen, { body: { upTo: news.at } });
  expect((await a.call(listNotices)).notices).toEqual([
    { ...news, kind: 'follow_accepted', seen: true },
  ]);

  await a.call(unfollow, about(b));
  expect(await b.call(listConnections)).toEqual(NOBODY);
});

it('stops a reader who keeps asking', async () => {
  const [a, b] = await pair();
  for (let asked = 0; asked < 5; asked++) {
    await a.call(follow, about(b));
    await b.call(declineFollower, about(a));
  }
  expect(await codeOf(a.call(follow, about(b)))).toBe('rate_limited');
});

it('hides both readers from each other until the blocker lifts the block', async () => {
  const [a, b] = await pair();
  await b.call(follow, about(a));
  await a.call(acceptFollower, about(b));
  await a.call(block, about(b));
  await b.call(unblock, about(a));

  for (const [one, other] of [
    [a, b],
    [b, a],
  ]) {
    expect((await one.call(listReaders, { query: { q: other.nickname } })).readers).toEqual([]);
    expect(await codeOf(one.call(getProfile, about(other)))).toBe('not_found');
    expect(await codeOf(one.call(follow, about(other)))).toBe('not_found');
    expect((await one.call(listNotices)).notices).toEqual([]);
  }
  expect(await a.call(listConnections)).toEqual({ ...NOBODY, blocked: [b.person] });
  expect(await b.call(listConnections)).toEqual(NOBODY);

  await a.call(unblock, about(b));
  expect(await b.call(getProfile, about(a))).toMatchObject({ following: 'none' });
});

it('searches nicknames as people type them, and pages without gaps', async () => {
  const names = Array.from({ length: 65 }, (_, index) => `Ay Işığı ${index + 10}`);
  await Promise.all([...names, null].map((name) => newReader(server, name)));
  const { call } = await newReader(server);
  const found = [];
  let cursor;
  do {
    const page = await call(listReaders, { query: { q: ' ISIGI ', cursor } });
    found.push(...page.readers.map(({ nickname }) => nickname));
    cursor = page.next;
  } while (cursor);
  expect(found).toEqual(names);
  expect((await call(listReaders, { query: { q: '%' } })).readers).toEqual([]);
});

it('pushes in the device’s language, and forgets a device that signs out', async () => {
  const [a, b] = await pair();
  await b.call(registerPush, { body: { token: b.id, language: 'tr' } });
  await a.call(follow, about(b));
  await expect
    .poll(() => server.control('/pushes'), { timeout: 30_000 })
    .toEqual([
      {
        token: b.id,
        text: `${a.nickname} seni takip etmek istiyor.`,
        link: `rafta://readers/${a.id}`,
      },
    ]);
  await b.call(signOut);
  expect(await server.context.db.select().from(pushDevices)).toEqual([]);
});

it.each([
  ['absent', undefined],
  ['failing', { send: () => Promise.reject(new Error('down')) }],
])('shows the request in the app when the push service is %s', async (_, pushSender) => {
  const settings = { RAFTA_LOG_LEVEL: 'silent' };
  const [a, b] = await pair(await serverForTest({ services: { pushSender }, settings }));
  await b.call(registerPush, { body: { token: 'phone', language: 'en' } });
  await a.call(follow, about(b));
  expect((await b.call(listNotices)).notices).toMatchObject([{ from: a.person, seen: false }]);
});

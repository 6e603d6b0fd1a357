import { randomUUID } from 'node:crypto';
import { deleteMe, signOutOthers, updateMe } from '@rafta/types/endpoints/account';
import { CHANGE_TOPICS, watchChanges } from '@rafta/types/endpoints/changes';
import { joinCircle, removeMember, unshare, updateCircle } from '@rafta/types/endpoints/circles';
import { block, follow, unfollow } from '@rafta/types/endpoints/community';
import { answerLoan } from '@rafta/types/endpoints/loans';
import { markNoticesSeen } from '@rafta/types/endpoints/notices';
import { recordPurchase } from '@rafta/types/endpoints/purchases';
import { expect, it, onTestFinished, vi } from 'vitest';
import { callerFor } from '../../../dev/harness/call';
import { startServer } from '../../../dev/harness/startServer';
import { LongPolls } from '../src/server/host/longPolls';
import { eventually } from './librarian/support';
import { accessWorld } from './people/accessWorld';
import { about, edit, newReader, record, removal } from './people/support';
import { appProxy } from './support/appProxy';
import { serverForFile } from './support/useServer';

const server = await serverForFile();
const second = await serverForFile({ beside: server });
const proxy = await appProxy(second);
const { setCredentials } = await import('@/api/client');
const { watchServer } = await import('@/api/watchServer');

const cursorOf = async ({ call }) => (await call(watchChanges)).cursor;
const addBook = (reader, set = {}) => reader.push(record('book', { title: 'Kar', ...set }));

const holds = vi.spyOn(LongPolls.prototype, 'hold');
const untilHeld = () =>
  eventually(() => holds.mock.settledResults.some(({ type }) => type === 'incomplete')).toBe(true);

/** Resolves once the request is waiting, with the promise of its outcome. */
async function watchOn({ url }, reader) {
  const query = { cursor: await cursorOf(reader) };
  const outcome = callerFor(url, reader.token)(watchChanges, { query }).catch(({ code }) => code);
  await untilHeld();
  return { outcome };
}

it.for([
  ['records', addBook],
  [
    'account',
    ({ call }) => call(recordPurchase, { body: { receipt: `local:yearly:paid:${randomUUID()}` } }),
  ],
  ['people', async (reader) => (await newReader(server)).call(follow, about(reader))],
])('tells a waiting app of a change to %s made on another server', async ([topic, change]) => {
  const reader = await newReader(server);
  await reader.call(updateMe, { body: { acceptsRequests: true } });
  const { outcome } = await watchOn(second, reader);
  await change(reader);
  expect(await outcome).toEqual({ changed: [topic], cursor: await cursorOf(reader) });
});

const SEEN_BY_A_MEMBER = {
  'a new member': ({ callers, circle }) =>
    callers.stranger.call(joinCircle, { body: { code: circle.inviteCode } }),
  'their own removal': ({ host, params, callers }) =>
    host.call(removeMember, { params: { ...params, readerId: callers.member.id } }),
  'a renamed circle': ({ host, params }) =>
    host.call(updateCircle, { params, body: { name: 'Yeni' } }),
  'a renamed member': ({ host, family }) =>
    host.call(updateMe, { body: { nickname: `${family}-yeni` } }),
  'a suspended member': ({ host, callers }) =>
    callers.moderator.decide({ action: 'suspend', readerId: host.id }),
  'a deleted member': ({ host }) => host.call(deleteMe),
  'a book put on a shared shelf': ({ subject, params }) =>
    addBook(subject, { shelfId: params.itemId }),
  'a shelf no longer shared': ({ subject, params }) => subject.call(unshare, { params }),
  'a new due date': ({ subject, params }) =>
    subject.push(record('loan', { dueAt: '2030-01-01' }, params.loanId)),
  'a borrowed book renamed': ({ subject, lent }) => subject.push(edit(lent, { title: 'Kar' })),
  'a borrowed book deleted': ({ subject, lent }) => subject.push(removal(lent)),
  'their own answer to a loan': ({ callers, params }) =>
    callers.member.call(answerLoan, { params, body: { answer: 'accept' } }),
  'notices seen elsewhere': ({ callers }) =>
    callers.member.call(markNoticesSeen, { body: { upTo: '2999-01-01T00:00:00Z' } }),
  'a withdrawn request': ({ subject, callers }) => subject.call(unfollow, about(callers.member)),
  'a block': ({ subject, callers }) => subject.call(block, about(callers.member)),
};

it.for(Object.entries(SEEN_BY_A_MEMBER))(
  'wakes a member, and no outsider, for %s',
  async ([, change]) => {
    const world = await accessWorld(server);
    const { member, moderator: outsider } = world.callers;
    const before = [await cursorOf(member), await cursorOf(outsider)];
    await change(world);
    expect(await cursorOf(member)).not.toBe(before[0]);
    expect(await cursorOf(outsider)).toBe(before[1]);
  },
);

it('does not let a circle tell when a member reads, writes or adds a private book', async () => {
  const { subject, lent, callers } = await accessWorld(server);
  const before = await cursorOf(callers.member);
  await addBook(subject);
  await subject.push(
    edit(lent, { currentPage: 40 }),
    record('note', { bookId: lent.entityId, text: 'Not' }),
  );
  expect(await cursorOf(callers.member)).toBe(before);
});

it('refuses a waiting app once its token is revoked', async () => {
  const reader = await newReader(server);
  const { outcome } = await watchOn(second, reader);
  await (await server.signIn(reader.email)).call(signOutOthers);
  expect(await outcome).toBe('unauthorized');
});

it('answers waiting apps when it shuts down, rather than cutting them off', async () => {
  const stopping = await startServer({ beside: server });
  const { outcome } = await watchOn(stopping, await newReader(server));
  await stopping.close();
  expect(await outcome).toMatchObject({ changed: [] });
});

it('keeps the app informed through a cut connection and a change of server', async () => {
  const reader = await newReader(server);
  setCredentials({ token: reader.token, userId: reader.id });
  const heard = [];
  const watching = new AbortController();
  onTestFinished(() => watching.abort());
  async function expectHeard(topics) {
    await eventually(() => heard).toEqual(topics);
    heard.length = 0;
    await untilHeld();
  }

  watchServer(watching.signal, (topic) => heard.push(topic));
  await expectHeard(CHANGE_TOPICS);
  proxy.target = server;
  proxy.cutConnections();
  await expectHeard(CHANGE_TOPICS);
  await addBook(reader);
  await expectHeard(['records']);
});

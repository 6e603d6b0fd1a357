import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import { gunzipSync } from 'node:zlib';
import {
  createCircle,
  joinCircle,
  listCircles,
  removeMember,
} from '@rafta/types/endpoints/circles';
import { askLibrarian } from '@rafta/types/endpoints/librarian';
import { omit } from 'es-toolkit';
import { describe, expect, it, vi } from 'vitest';
import { findEndpoints } from '../../../../dev/openapi/endpoints';
import { sendAsStaff } from '../../src/app/admin/_parts/useStaffRequest';
import { sendFromPage } from '../../src/app/sendFromPage';
import { heldReplies } from '../../src/server/platform/db/tables/requests';
import { deleteExpiredReplies } from '../../src/server/platform/http/heldReplies';
import { instantFrom, MINUTE } from '../../src/server/platform/services/clock';
import { remainingFor, SUMMARY, untilWaiting } from '../librarian/support';
import { contentsOf, rafta } from '../operation/support';
import { accessWorld } from '../people/accessWorld';
import { circleOf, newReader } from '../people/support';
import { appProxy } from '../support/appProxy';
import { shelfPicture } from '../support/shelfPicture';
import { serverForFile } from '../support/useServer';
import { WRITES } from './writes';

vi.mock('@/device/files', () => ({ readBytes: () => shelfPicture() }));

const server = await serverForFile();
const second = await serverForFile({ beside: server });
const { db, clock } = server.context;
const proxy = await appProxy(server);
const { call, setCredentials } = await import('@/api/client');
const { errorMessage } = await import('@/i18n/errors');
const { sendPayload } = await import('@/features/librarian/payload');

let staffToken;
// What a browser adds to a page's own requests.
const nodeFetch = fetch;
vi.stubGlobal('fetch', (url, init) =>
  String(url).startsWith('/')
    ? nodeFetch(proxy.url + url, {
        ...init,
        headers: { ...init.headers, cookie: `rafta-staff=${staffToken}` },
      })
    : nodeFetch(url, init),
);

function signInAs(reader) {
  staffToken = reader.token;
  setCredentials({ token: reader.token, userId: reader.id, onRejected() {}, onDeleted() {} });
  return reader;
}

const UNCONFIRMED = errorMessage({ code: 'no_reply' });

/** Each gives the code of what it would tell its user, or undefined for success. */
const SENDERS = {
  app: (endpoint, request) =>
    call(endpoint, request).then(
      () => undefined,
      (error) => (errorMessage(error) === UNCONFIRMED ? 'no_reply' : error.code),
    ),
  publicPage: async (endpoint, request) => (await sendFromPage(endpoint, request)).failure,
  staffPage: sendAsStaff,
};

/** Everything that a write can leave behind, apart from counters and due times. */
async function effects({ subject }) {
  const tables = await contentsOf(db);
  return {
    ...omit(tables, ['held_replies', 'change_signals', 'rate_limits']),
    purchases: tables.purchases.map((row) => omit(JSON.parse(row), ['check_at'])),
    mail: await server.mailbox.messages(subject.email),
    modelCalls: (await server.control('/model')).calls,
  };
}

const writing = (await findEndpoints()).filter(({ endpoint }) => endpoint.method !== 'GET');

it('has a case for every writing endpoint, and no other', () => {
  expect(Object.keys(WRITES).sort()).toEqual(writing.map(({ name }) => name).sort());
  expect(UNCONFIRMED).toContain('may not have gone through');
});

it.for(writing)('$name: a retry on another server has one effect', async ({ name, endpoint }) => {
  const world = { ...(await accessWorld(server)), server };
  const {
    by = world.subject,
    from = 'app',
    retryFails,
    storesNothing,
    ...request
  } = await WRITES[name](world);
  signInAs(by);
  const before = await effects(world);

  Object.assign(proxy, { target: server, fate: 'dropped', replies: [] });
  expect(await SENDERS[from](endpoint, request)).toBe('no_reply');
  const [lost] = proxy.replies;
  expect(lost.status, lost.body).toBeLessThan(300);
  const once = await effects(world);
  if (!storesNothing) expect(once).not.toEqual(before);

  proxy.target = second;
  // To a staff page, a session that has ended is a sign-out that worked.
  expect(await SENDERS[from](endpoint, request)).toBe(from === 'app' ? retryFails : undefined);
  if (!retryFails) expect(proxy.replies).toEqual([lost, lost]);
  expect(await effects(world)).toEqual(once);
});

async function loseReplyTo(send, fate = 'dropped') {
  proxy.fate = fate;
  expect(await send().catch(errorMessage)).toBe(UNCONFIRMED);
}

it('tells a retry from doing the same thing again', async () => {
  const reader = signInAs(await newReader(server));
  const circle = await circleOf(await newReader(server), reader);
  const leave = () => call(removeMember, { params: { circleId: circle.id, readerId: reader.id } });
  await loseReplyTo(leave);
  await call(joinCircle, { body: { code: circle.inviteCode } });
  await leave();
  expect((await reader.call(listCircles)).circles).toEqual([]);

  const create = () => call(createCircle, { body: { name: 'Komşular' } });
  await loseReplyTo(create, 504);
  await create();
  await Promise.all([create(), create()]);
  expect((await reader.call(listCircles)).circles).toHaveLength(2);
});

describe('a held answer', () => {
  const ask = (reader, requestId, body = SUMMARY) =>
    reader.call(askLibrarian, { body: { ...body, requestId } });

  it('serves a repeated requestId, also while the first call waits, and nothing else', async () => {
    const [reader, other] = [await newReader(server), await newReader(server)];
    const id = randomUUID();
    await server.control('/model', [{ hold: true }]);
    const calls = [ask(reader, id), ask(reader, id), ask(reader, id)];
    await untilWaiting(server, 1);
    await server.control('/model/release', {});
    const [first, ...repeats] = await Promise.all(calls);
    expect([...repeats, await ask(reader, id)]).toEqual([first, first, first]);
    expect(await remainingFor(reader)).toBe(29);

    const another = { ...SUMMARY, book: { title: 'Kar', page: 9 } };
    expect(await ask(reader, id, another)).toMatchObject({
      answer: expect.stringContaining('Kar'),
      remaining: 28,
    });
    await ask(other, id);
    expect(await remainingFor(other)).toBe(29);
  });

  it('is not held after a failure, nor by a server that died', async () => {
    const [reader, id] = [await newReader(server), randomUUID()];
    await server.control('/model', [{ finishReason: 'length' }]);
    await expect(ask(reader, id)).rejects.toHaveProperty('code', 'librarian_failed');
    expect(await ask(reader, id)).toHaveProperty('remaining', 29);

    await db.update(heldReplies).set({ reply: null, expiresAt: instantFrom(clock, 500) });
    expect(await ask(reader, id)).toHaveProperty('answer');
  });

  it('is free for a shelf photo too, which is sent again only after a failure', async () => {
    const reader = signInAs(await newReader(server));
    const payload = { kind: 'shelf_photo', photo: { uri: 'shelf.jpg' } };
    const send = () => sendPayload(payload, new AbortController().signal);
    await server.control('/model', [{ finishReason: 'length' }, { hold: true }]);
    await expect(send()).rejects.toHaveProperty('code', 'librarian_failed');
    const lost = send().catch(errorMessage);
    await untilWaiting(server, 1);
    proxy.fate = 'dropped';
    await server.control('/model/release', {});
    expect(await lost).toBe(UNCONFIRMED);

    expect((await send()).books).toHaveLength(5);
    expect(await remainingFor(reader)).toBe(29);
  });

  it('is unreadable in the database, absent from backups, and gone in minutes', async () => {
    const [reader, id] = [await newReader(server), randomUUID()];
    await ask(reader, id);
    const held = await db.select().from(heldReplies);
    const { reply } = held.find(({ readerId }) => readerId === reader.id);
    const decoded = reply.split('.').map((part) => Buffer.from(part, 'base64url'));
    expect(JSON.stringify(held) + decoded.join()).not.toMatch(new RegExp(`Huzur|${id}`));
    const [file] = (await rafta(server, 'backup')).lines;
    expect(String(gunzipSync(await readFile(file)))).not.toContain(reply);

    await server.clock.advance(10 * MINUTE);
    await deleteExpiredReplies.run(server.context);
    expect(await db.$count(heldReplies)).toBe(0);
  });
});

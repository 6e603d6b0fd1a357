import { Readable } from 'node:stream';
import { getMe, updateMe } from '@rafta/types/endpoints/account';
import { getHealth } from '@rafta/types/endpoints/health';
import { sql } from 'drizzle-orm';
import fc from 'fast-check';
import { expect, it } from 'vitest';
import { administer } from '../../../dev/postgres/testDatabase';
import { readers } from '../src/server/platform/db/tables/account';
import { handle } from '../src/server/platform/http/handle';
import { requestScope } from '../src/server/platform/http/scope';
import { createLog } from '../src/server/platform/log';
import { newEmail, onPostgres, serverForFile, serverForTest } from './support/useServer';

const server = await serverForFile();
const quiet = { settings: { RAFTA_LOG_LEVEL: 'silent' } };
const post = (body) => ({ method: 'POST', body });

it.each([
  [404, 'not_found', '/api/nothing/here', {}],
  [404, 'not_found', '/api', post('{}')],
  [400, 'invalid_request', '/api/%ff', {}],
  [405, 'method_not_allowed', '/api/auth/code', {}],
  [401, 'unauthorized', '/api/me', {}],
  [401, 'unauthorized', '/api/me', { headers: { authorization: 'Bearer made-up' } }],
  [400, 'invalid_request', '/api/auth/code', post(undefined)],
  [400, 'invalid_request', '/api/auth/code', post('{"email":')],
  [400, 'invalid_request', '/api/auth/code', post(Buffer.from('{"email":"\xfe"}', 'latin1'))],
  [
    400,
    'invalid_request',
    '/api/auth/code',
    post('{"email":"a@example.org\\nBcc: b@example.org"}'),
  ],
  [413, 'too_large', '/api/auth/code', post(' '.repeat(70_000))],
])('answers %i %s at %s in the one error shape (%#)', async (status, code, path, init) => {
  const response = await fetch(server.url + path, init);
  expect(response.status).toBe(status);
  expect(await response.json()).toEqual({ error: { code, message: expect.any(String) } });
});

it('refuses a body of undeclared length without waiting for its end', async () => {
  const body = new ReadableStream({ start: (stream) => stream.enqueue(new Uint8Array(70_000)) });
  const response = await fetch(`${server.url}/api/auth/code`, { ...post(body), duplex: 'half' });
  expect(await response.json()).toMatchObject({ error: { code: 'too_large' } });
});

it('never fails on its own side, whatever JSON it is sent', async () => {
  const { call } = await server.signIn(newEmail());
  const value = fc.oneof(fc.jsonValue(), fc.string({ unit: 'binary' }));
  const fields = fc.dictionary(fc.constantFrom('nickname', 'timeZone', 'acceptsRequests'), value);
  await fc.assert(
    fc.asyncProperty(fc.oneof(value, fields), async (body) => {
      const outcome = await call(updateMe, { body }).then(
        () => 'ok',
        (error) => error.code,
      );
      expect(['ok', 'invalid_request']).toContain(outcome);
    }),
    { seed: 2, numRuns: 80 },
  );
});

it('admits only staff to a staff endpoint', async () => {
  const { context, signIn } = await serverForTest();
  const { token } = await signIn(newEmail());
  const handler = handle({ method: 'GET', path: '/api/x', summary: '', access: 'staff' }, () => {});
  const request = new Request(server.url, { headers: { authorization: `Bearer ${token}` } });
  const ask = () =>
    requestScope.run({ context, address: '', incoming: Readable.from([]) }, handler, request, {});

  expect((await ask()).status).toBe(403);
  await context.db.update(readers).set({ isStaff: true });
  expect((await ask()).status).toBe(204);
});

it('logs a failure under its request id, with nothing that the reader sent', async () => {
  const { context, signIn, url } = await serverForTest();
  const lines = [];
  const settings = { ...context.settings, RAFTA_LOG_LEVEL: 'info' };
  context.log = createLog(settings, { write: (line) => lines.push(line) });
  const { token } = await signIn('gizli@example.org');
  await context.db.execute(sql`alter table rate_limits rename to broken`);

  await fetch(`${url}/api/me?q=gizli`, { headers: { authorization: `Bearer ${token}` } });
  await fetch(`${url}/api/gizli`);
  const failed = await fetch(`${url}/api/auth/code`, post('{"email":"gizli@example.org"}'));
  expect(await failed.json()).toEqual({
    error: { code: 'internal', message: 'Something went wrong on the server.' },
  });
  expect(JSON.parse(lines.at(-1))).toMatchObject({
    requestId: failed.headers.get('x-request-id'),
    path: '/api/auth/code',
    status: 500,
    err: { frames: expect.arrayContaining([expect.stringContaining('limitRate')]) },
  });

  const err = await context.db.execute(sql`select nope(${'x\n    at gizli'})`).catch((e) => e);
  context.log.error({ err });
  for (const secret of ['gizli', token]) expect(lines.join()).not.toContain(secret);
});

it.skipIf(onPostgres)(
  'says that storage is unavailable while it is full, and recovers',
  async () => {
    const { context, signIn } = await serverForTest(quiet);
    const { call, user } = await signIn(newEmail());
    await context.db.execute(sql`create table ballast (bytes blob)`);
    await context.db.execute(sql`create trigger grow after update on readers
    begin insert into ballast values (zeroblob(100000)); end`);
    const rename = () => call(updateMe, { body: { nickname: 'sahaf' } });

    await context.db.execute(sql`pragma max_page_count = 1`);
    await expect(rename()).rejects.toMatchObject({ status: 503, code: 'storage_unavailable' });
    expect(await call(getMe)).toEqual(user);
    await context.db.execute(sql`pragma max_page_count = 100000`);
    expect(await rename()).toMatchObject({ nickname: 'sahaf' });
  },
);

it.runIf(onPostgres)(
  'says that storage is unavailable while it is away, and recovers',
  async () => {
    const { context, signIn } = await serverForTest(quiet);
    const { call, user } = await signIn(newEmail());
    const name = new URL(context.settings.RAFTA_DATABASE_URL).pathname.slice(1);

    await administer(`alter database ${name} allow_connections false`);
    await administer(
      `select pg_terminate_backend(pid, 30000) from pg_stat_activity where datname = '${name}'`,
    );
    for (const endpoint of [getMe, getHealth]) {
      await expect(call(endpoint)).rejects.toMatchObject({
        status: 503,
        code: 'storage_unavailable',
      });
    }
    await administer(`alter database ${name} allow_connections true`);
    expect(await call(getMe)).toEqual(user);
  },
);

import { getMe, requestCode } from '@rafta/types/endpoints/account';
import { expect, it, vi } from 'vitest';
import { sessions, signInCodes } from '../src/server/platform/db/tables/account';
import { rateLimits } from '../src/server/platform/db/tables/core';
import { JOBS } from '../src/server/host/modules';
import { runDueJobs, startScheduler } from '../src/server/platform/jobs/scheduler';
import { DAY, HOUR } from '../src/server/platform/services/clock';
import { newEmail, serverForTest } from './support/useServer';

it('gives each turn of a job to one of two servers', async () => {
  const first = await serverForTest();
  const servers = [first, await serverForTest({ beside: first })];
  const job = { name: 'example', everyMs: HOUR, run: vi.fn() };
  const tick = () => Promise.all(servers.map(({ context }) => runDueJobs(context, [job])));

  await tick();
  await tick();
  expect(job.run).toHaveBeenCalledTimes(1);
  await first.clock.advance(HOUR);
  await tick();
  expect(job.run).toHaveBeenCalledTimes(2);
});

it('goes on past a job that fails', async () => {
  const { context } = await serverForTest({ settings: { RAFTA_LOG_LEVEL: 'silent' } });
  const failing = { name: 'failing', everyMs: HOUR, run: () => Promise.reject(new Error()) };
  const next = { name: 'next', everyMs: HOUR, run: vi.fn() };
  const scheduler = startScheduler(context, [failing, next]);
  await expect.poll(() => next.run, { timeout: 20_000 }).toHaveBeenCalledOnce();
  await scheduler.stop();
});

it('lets no long job hold up the others, and waits for it before stopping', async () => {
  const { context } = await serverForTest();
  const ended = [];
  let finish;
  const work = new Promise((resolve) => (finish = resolve));
  const long = { name: 'long', everyMs: HOUR, run: () => work.then(() => ended.push('long')) };
  const next = { name: 'next', everyMs: HOUR, run: async () => ended.push('next') };
  const scheduler = startScheduler(context, [long, next]);
  await expect.poll(() => ended, { timeout: 20_000 }).toEqual(['next']);

  setTimeout(finish, 50);
  await scheduler.stop();
  expect(ended).toEqual(['next', 'long']);
});

it('forgets codes, limits and sessions once they have run out', async () => {
  const server = await serverForTest();
  const reader = await server.signIn(newEmail());
  await server.call(requestCode, { body: { email: newEmail() } });
  async function rowsAfter(ms) {
    await server.clock.advance(ms);
    await runDueJobs(server.context, JOBS);
    const tables = [signInCodes, rateLimits, sessions];
    return Promise.all(tables.map(async (table) => (await server.context.db.$count(table)) > 0));
  }

  expect(await rowsAfter(0)).toEqual([true, true, true]);
  expect(await rowsAfter(DAY)).toEqual([false, false, true]);
  await reader.call(getMe);
  expect(await rowsAfter(400 * DAY)).toEqual([false, false, false]);
});

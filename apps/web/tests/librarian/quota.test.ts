import { updateMe } from '@rafta/types/endpoints/account';
import { getLibrarian } from '@rafta/types/endpoints/librarian';
import { expect, it } from 'vitest';
import { callerFor } from '../../../../dev/harness/call';
import { deleteOldUsage } from '../../src/server/modules/librarian/quota';
import { DAY, MINUTE } from '../../src/server/platform/services/clock';
import { newEmail, serverForFile, serverForTest, tally } from '../support/useServer';
import { remainingFor, summarize, untilWaiting, usesOf } from './support';

const server = await serverForFile({ settings: { RAFTA_LOG_LEVEL: 'silent' } });
const spend = (reader, calls) => tally(Array.from({ length: calls }, () => summarize(reader)));

async function readerAt(instant) {
  await server.clock.set(instant);
  return server.signIn(newEmail());
}

it('answers exactly 30 of 50 parallel calls, across two servers', async () => {
  const reader = await readerAt('2031-03-10T09:00:00Z');
  const second = await serverForTest({ beside: server });
  const devices = [reader, { call: callerFor(second.url, reader.token) }];
  const { calls: before } = await server.control('/model');

  const calls = Array.from({ length: 50 }, (_, nth) => summarize(devices[nth % 2]));
  expect(await tally(calls)).toEqual({ ok: 30, quota_exceeded: 20 });
  expect((await server.control('/model')).calls - before).toBe(30);
  expect(await usesOf(server, reader)).toHaveLength(30);

  await server.clock.set('2031-03-10T21:00:00Z');
  expect((await summarize(reader)).remaining).toBe(29);
});

it('gives a free reader 10 a month, whatever they used on trial', async () => {
  const reader = await readerAt('2031-04-02T09:00:00Z');
  await spend(reader, 12);
  await server.clock.advance(8 * DAY);
  expect(await spend(reader, 10)).toEqual({ ok: 10 });
  await expect(summarize(reader)).rejects.toMatchObject({
    status: 429,
    resetsAt: '2031-04-30T21:00:00.000Z',
  });
  expect(await usesOf(server, reader)).toHaveLength(22);

  await server.clock.set('2031-04-30T21:00:00Z');
  expect(await reader.call(getLibrarian)).toMatchObject({ remaining: 10, period: 'month' });
  await server.clock.advance(60 * DAY);
  await deleteOldUsage.run(server.context);
  expect(await usesOf(server, reader)).toEqual([]);
});

it('gives no uses for a change of time zone', async () => {
  const reader = await readerAt('2031-08-10T15:00:00Z');
  const moveTo = (timeZone) => reader.call(updateMe, { body: { timeZone } });
  await spend(reader, 30);
  for (const timeZone of ['Pacific/Kiritimati', 'Pacific/Pago_Pago', 'Europe/Berlin']) {
    await moveTo(timeZone);
    await expect(summarize(reader)).rejects.toHaveProperty('resetsAt', '2031-08-10T21:00:00.000Z');
  }

  // Berlin's midnight comes an hour after that reset, and must not be another.
  await server.clock.set('2031-08-10T21:00:00Z');
  expect(await spend(reader, 30)).toEqual({ ok: 30 });
  await server.clock.set('2031-08-10T22:30:00Z');
  await expect(summarize(reader)).rejects.toHaveProperty('resetsAt', '2031-08-11T22:00:00.000Z');
});

it('gives back a use that its server never settled, as after a crash', async () => {
  const reader = await readerAt('2031-09-10T09:00:00Z');
  await server.control('/model', [{ hold: true }]);
  const stranded = tally([summarize(reader)]);
  await untilWaiting(server, 1);
  expect(await remainingFor(reader)).toBe(29);

  await server.clock.advance(3 * MINUTE);
  expect(await spend(reader, 30)).toEqual({ ok: 30 });
  await server.control('/model/release', {});
  expect(await stranded).toEqual({ librarian_timeout: 1 });
  expect(await usesOf(server, reader)).toHaveLength(30);
});

import { randomUUID } from 'node:crypto';
import { ERROR_STATUS, errorReplySchema, imageBytes } from '@rafta/types';
import { coverIdOf, uploadCover, uploadShelfPhoto } from '@rafta/types/endpoints/media';
import { pullRecords } from '@rafta/types/endpoints/sync';
import fc from 'fast-check';
import { expect, it } from 'vitest';
import { findEndpoints } from '../../../../dev/openapi/endpoints';
import { rateLimits } from '../../src/server/platform/db/tables/core';
import { JOBS } from '../../src/server/host/modules';
import { accessWorld } from '../people/accessWorld';
import { shelfPicture } from '../support/shelfPicture';
import { serverForFile } from '../support/useServer';
import { requestsTo } from './requests';

const SEED = Number(process.env.RAFTA_SEED ?? 2027);
const RUNS = Number(process.env.RAFTA_RUNS ?? 1);
const HANG_MS = 30_000;

const server = await serverForFile();

/** Readers with a circle, a loan and pictures, and the real values that a request could name. */
async function castFor({ access, path }) {
  const { subject, host, circle, params, callers } = await accessWorld(server);
  const { member, stranger, blocked, suspended, moderator } = callers;
  const { records, cursor } = await subject.call(pullRecords);
  const people = [subject, host, member, stranger, blocked, suspended].map(({ id }) => id);
  const known = {
    id: [...people, circle.id, randomUUID()],
    readerId: [...people, randomUUID()],
    borrowerUserId: people,
    lenderId: [subject.id],
    circleId: [circle.id, circle.id, randomUUID()],
    email: [subject.email, moderator.email],
    code: [circle.inviteCode, '000000'],
    timeZone: ['Europe/Istanbul', 'Etc/GMT+12', '+03', 'constructor'],
    url: ['/samples', '/opds', '/s/1', '/%'].map((page) => server.mailboxUrl + page),
  };
  for (const { entity, id } of records) (known[`${entity}Id`] ??= []).push(id);
  known.itemId = [params.itemId, ...known.bookId];
  if (path === pullRecords.path) known.cursor = ['0', cursor, `${cursor}99`];
  if (/media|librarian/.test(path)) {
    const body = await shelfPicture();
    known.photoId = [(await subject.call(uploadShelfPhoto, { body })).id];
    known.id = [...known.photoId, coverIdOf((await subject.call(uploadCover, { body })).coverUrl)];
  }
  return { known, senders: access === 'staff' ? [moderator] : [subject, member, subject, host] };
}

async function expectProperReply(endpoint, { token }, { path, query, headers, body }) {
  const response = await fetch(`${server.url}${path}?${query}`, {
    method: endpoint.method,
    headers: { ...headers, authorization: `Bearer ${token}` },
    body,
    redirect: 'manual',
    signal: AbortSignal.timeout(HANG_MS),
  });
  const reply = await response.text();
  const sent = JSON.stringify({ path, query, headers, reply, body }).slice(0, 6000);
  if (!response.ok) {
    const { error } = errorReplySchema.parse(JSON.parse(reply));
    expect(['internal', 'storage_unavailable'], sent).not.toContain(error.code);
    expect(response.status, sent).toBe(ERROR_STATUS[error.code]);
  } else if (endpoint.reply && endpoint.reply !== imageBytes) {
    expect(endpoint.reply.safeParse(JSON.parse(reply)).error, sent).toBeUndefined();
  }
}

it.for(await findEndpoints())(
  '$name answers bad input properly',
  { timeout: RUNS * 2 * HANG_MS },
  async ({ endpoint }) => {
    const numRuns = endpoint.body || endpoint.query ? 30 : endpoint.params ? 12 : 3;
    for (let seed = SEED; seed < SEED + RUNS; seed++) {
      const { known, senders } = await castFor(endpoint);
      await server.context.db.delete(rateLimits);
      const requests = fc.sample(requestsTo(endpoint, known), { seed, numRuns, unbiased: true });
      for (const [turn, request] of requests.entries()) {
        await expectProperReply(endpoint, senders[turn % senders.length], request);
      }
    }
  },
);

it('runs every job over what those requests stored', async () => {
  for (const job of JOBS) await expect(job.run(server.context), job.name).resolves.not.toThrow();
});

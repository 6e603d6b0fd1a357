import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { LIMITS, type Endpoint } from '@rafta/types';
import { requestCode, verifyCode } from '@rafta/types/endpoints/account';
import { uploadCover, uploadShelfPhoto } from '@rafta/types/endpoints/media';
import { pullRecords, pushChanges } from '@rafta/types/endpoints/sync';
import { range } from 'es-toolkit';
import sharp from 'sharp';
import { Refusal } from '../../harness/call';
import type { Client, SignedInReader } from '../../harness/client';
import { refused } from '../rig/checks';
import { MEMORY_CAP, verifyPeakMemory } from '../rig/memoryCap';
import { openSite } from '../rig/site';
import { flood } from '../rig/unrulySite';
import type { Scenario } from '../scenario';

/** Sends a body that does not announce its length. */
async function stream(url: string, token: string, { method, path }: Endpoint): Promise<never> {
  const stopping = new AbortController();
  const headers = { authorization: `Bearer ${token}` };
  const request = { method, headers, body: flood(), duplex: 'half', signal: stopping.signal };
  const response = await fetch(url + path, request as object);
  const refusal = new Refusal(response.status, await response.json());
  stopping.abort();
  throw refusal;
}

const newBook = (set: object = {}): { id: string } & Record<string, unknown> => ({
  id: randomUUID(),
  entity: 'book',
  entityId: randomUUID(),
  at: new Date(),
  set: { title: 'Huzur', ...set },
});

async function pushLimits({ call }: SignedInReader): Promise<void> {
  const push = (changes: { id: string }[]) => () => call(pushChanges, { body: { changes } });
  await refused('invalid_request', push(range(LIMITS.changesPerPush + 1).map(() => newBook())));
  await refused('too_large', push([newBook({ title: 'a'.repeat(LIMITS.bytesPerPush) })]));

  // Within the limit on bytes, and millions of times wrong.
  const blanks = Array(Math.floor(LIMITS.bytesPerPush / 3) - 1000).fill({});
  await refused('invalid_request', push(blanks));
  await refused('invalid_request', push([newBook({ authors: blanks })]));
  assert.deepEqual((await call(pullRecords)).records, []);
}

async function pictureLimits({ call }: SignedInReader): Promise<void> {
  const picture = (height: number): Promise<Buffer> =>
    sharp({ create: { width: 10_000, height, channels: 3, background: 'teal' } })
      .png()
      .toBuffer();
  const tallest = LIMITS.imagePixels / 10_000;
  const [heavy, vast] = [Buffer.alloc(LIMITS.imageBytes + 1), await picture(tallest + 1)];
  for (const upload of [uploadCover, uploadShelfPhoto]) {
    await refused('too_large', () => call(upload, { body: heavy }));
    await refused('image_too_large', () => call(upload, { body: vast }));
  }
  await call(uploadCover, { body: await picture(tallest) });
}

async function codeLimits({ call, mailbox, clock }: Client): Promise<void> {
  const email = 'unutkan@example.org';
  const enter = (code: string) => () => call(verifyCode, { body: { email, code } });
  const newCode = (): Promise<string> =>
    call(requestCode, { body: { email } }).then(() => mailbox.latestCode(email));

  const spent = await newCode();
  const wrong = spent === '000000' ? '111111' : '000000';
  for (let tries = 0; tries < LIMITS.codeTries; tries++) await refused('code_wrong', enter(wrong));
  await refused('code_expired', enter(spent));

  const stale = await newCode();
  await clock.advance(LIMITS.codeMinutes * 60_000);
  await refused('code_expired', enter(stale));
}

const requestLimits: Scenario = async (teardown) => {
  const server = await (await openSite(teardown)).serve(MEMORY_CAP);
  const reader = await server.signIn('okur@example.org');
  for (const endpoint of [requestCode, pushChanges, uploadCover]) {
    await refused('too_large', () => stream(server.url, reader.token, endpoint));
  }
  await pictureLimits(reader);
  await codeLimits(server);
  await pushLimits(reader);
  return `pushes, pictures and codes were refused; ${await verifyPeakMemory(server)}`;
};

export default requestLimits;

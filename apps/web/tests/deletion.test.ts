import { randomUUID } from 'node:crypto';
import {
  deleteByCode,
  deleteMe,
  getMe,
  requestCode,
  updateMe,
  verifyCode,
} from '@rafta/types/endpoints/account';
import { createCircle, joinCircle, listCircles, share } from '@rafta/types/endpoints/circles';
import { block, follow } from '@rafta/types/endpoints/community';
import { askLibrarian } from '@rafta/types/endpoints/librarian';
import { uploadCover, uploadShelfPhoto } from '@rafta/types/endpoints/media';
import { decide, fileReport } from '@rafta/types/endpoints/moderation';
import { registerPush } from '@rafta/types/endpoints/notices';
import { signInWithPlatform } from '@rafta/types/endpoints/platformSignIn';
import { recordPurchase } from '@rafta/types/endpoints/purchases';
import { FIRST_CURSOR, pullRecords } from '@rafta/types/endpoints/sync';
import { sql } from 'drizzle-orm';
import { expect, it } from 'vitest';
import { callerFor } from '../../../dev/harness/call';
import { moveIn } from '../../../dev/harness/household';
import { pushEdits } from '../../../dev/harness/pushEdits';
import { readers } from '../src/server/platform/db/tables/account';
import { records as storedRecords } from '../src/server/platform/db/tables/sync';
import { digest } from '../src/server/platform/digest';
import { JOBS } from '../src/server/host/modules';
import { runDueJobs } from '../src/server/platform/jobs/scheduler';
import { DAY } from '../src/server/platform/services/clock';
import { resumeSettling } from '../src/server/modules/household/mirroring/settling';
import { pruneHistory } from '../src/server/modules/sync/pruneHistory';
import { SUMMARY } from './librarian/support';
import { platformProof } from './support/platformProof';
import { factsInDatabase } from './support/schemaFacts';
import { shelfPicture } from './support/shelfPicture';
import { newEmail, serverForFile } from './support/useServer';

const server = await serverForFile();
const { db } = server.context;

async function tablesWithColumn(column = '') {
  const facts = await factsInDatabase(db);
  const described = facts.filter((fact) => fact.includes(` column ${column}`));
  return [...new Set(described.map((fact) => fact.split(' ')[0]))];
}

/** Reads every row of every table that the database itself lists. */
async function tablesHolding(traces) {
  const holding = [];
  for (const table of await tablesWithColumn()) {
    const rows = JSON.stringify(await db.execute(sql`select * from ${sql.identifier(table)}`));
    if (traces.some((trace) => rows.includes(trace))) holding.push(table);
  }
  return holding;
}

async function neighbour(nickname) {
  const reader = await server.signIn(newEmail(), nickname);
  await reader.call(updateMe, { body: { acceptsRequests: true } });
  return reader;
}

/** Does everything that one reader can do to, or with, another. */
async function dealWith(reader, other) {
  const { id: readerId, nickname: borrowerName } = other.user;
  const { id: circleId, inviteCode } = await reader.call(createCircle, {
    body: { name: 'Komşular' },
  });
  await other.call(joinCircle, { body: { code: inviteCode } });
  const bookId = randomUUID();
  const loan = { bookId, circleId, borrowerName, borrowerUserId: readerId, lentAt: '2027-01-05' };
  const finishedOn = new Date().toISOString().slice(0, 10);
  await pushEdits(reader, [
    {
      entity: 'book',
      entityId: bookId,
      set: { title: 'Huzur', authors: ['Tanpınar'], isbn: '9789754180084', status: 'finished' },
    },
    {
      entity: 'note',
      entityId: randomUUID(),
      set: { bookId, text: 'Not', trashedAt: new Date().toISOString() },
    },
    { entity: 'read', entityId: randomUUID(), set: { bookId, finished: true, finishedOn } },
    { entity: 'loan', entityId: randomUUID(), set: loan },
  ]);
  await reader.call(share, { params: { circleId, kind: 'book', itemId: bookId } });
  await reader.call(follow, { params: { readerId } });
  await reader.call(fileReport, {
    body: { subject: { kind: 'reader', id: readerId }, reason: 'spam' },
  });
}

/** Each shows the other a cover of their own, and then hides a book. */
async function liveTogether(...pair) {
  await moveIn(...pair);
  for (const reader of pair) {
    const { coverUrl } = await reader.call(uploadCover, { body: await shelfPicture() });
    const book = { entity: 'book', entityId: randomUUID() };
    await pushEdits(reader, [{ ...book, set: { title: 'Günlük', coverUrl } }]);
    await pushEdits(reader, [{ ...book, set: { onlyMe: true } }]);
  }
}

it('leaves a deleted reader’s id and address in no table', async () => {
  const [leaver, friend, foe] = await Promise.all(['yolcu', 'komşu', 'huysuz'].map(neighbour));
  const { id, email } = leaver.user;
  await dealWith(leaver, friend);
  await dealWith(friend, leaver);
  const housemate = await neighbour('ev_arkadaşı');
  await liveTogether(leaver, housemate);
  await leaver.call(block, { params: { readerId: (await neighbour('geveze')).user.id } });
  await foe.call(block, { params: { readerId: id } });
  await leaver.call(askLibrarian, { body: { ...SUMMARY, requestId: randomUUID() } });
  await leaver.call(recordPurchase, { body: { receipt: 'local:yearly:paid:leaver' } });
  const pulled = await leaver.call(pullRecords, { query: { cursor: FIRST_CURSOR } });
  const [{ entity, id: entityId, fields: set, stamps, seal }] = pulled.records;
  await pushEdits(leaver, [{ entity, entityId, set, restores: { stamps, seal } }]);
  await leaver.call(uploadCover, { body: await shelfPicture() });
  await leaver.call(uploadShelfPhoto, { body: await shelfPicture() });
  const proof = await platformProof(server, 'apple', { email, email_verified: true });
  await server.call(signInWithPlatform, { body: { ...proof, authorizationCode: 'granted' } });
  await server.call(requestCode, { body: { email } });
  await leaver.call(registerPush, { body: { token: `device-of-${id}`, language: 'tr' } });
  await db.update(readers).set({ isStaff: true });
  await runDueJobs(server.context, JOBS);
  await leaver.call(decide, { body: { decision: { action: 'suspend', readerId: foe.user.id } } });
  await friend.call(decide, {
    body: { decision: { action: 'suspend', readerId: id }, note: email },
  });

  // A new table of readers' rows fails here until the reader above has put something in it.
  const traces = [id, email, digest(email)];
  expect(await tablesHolding(traces)).toEqual(
    expect.arrayContaining(await tablesWithColumn('reader_id ')),
  );

  expect(await leaver.call(deleteMe)).toMatchObject({ id, stillListedAtApple: false });
  await resumeSettling(server.context);
  // A housemate's devices must hear whom to forget, so a bare tombstone stays as long as any other.
  expect(await tablesHolding(traces)).toEqual(['records']);
  const left = (await db.select().from(storedRecords)).filter((row) =>
    traces.some((trace) => JSON.stringify(row).includes(trace)),
  );
  expect(left).toMatchObject([{ readerId: housemate.user.id, entity: 'housemate', id }]);
  expect(JSON.stringify(left)).not.toContain('yolcu');
  await server.clock.advance(31 * DAY);
  await runDueJobs(server.context, JOBS);
  await pruneHistory.run(server.context);
  expect(await tablesHolding(traces)).toEqual([]);
  expect(await server.control('/identity/revoked')).toEqual(['refresh-granted']);
  await expect(leaver.call(getMe)).rejects.toHaveProperty('status', 401);

  const { records } = await friend.call(pullRecords, { query: { cursor: FIRST_CURSOR } });
  expect(records.find(({ entity }) => entity === 'loan').fields).toMatchObject({
    borrowerName: 'yolcu',
  });
  expect((await friend.call(listCircles)).circles).toHaveLength(2);
  const { user: newcomer } = await server.signIn(email, 'yolcu');
  expect(newcomer.id).not.toBe(id);
  expect(newcomer.plan).toBe('trial');
});

it('deletes all the same where Apple’s sign-in cannot be revoked, and says so', async () => {
  const { token } = await server.call(signInWithPlatform, {
    body: await platformProof(server, 'apple'),
  });
  const deleted = await callerFor(server.url, token)(deleteMe);
  expect(deleted.stillListedAtApple).toBe(true);
  expect(await tablesHolding([deleted.id])).toEqual([]);
});

it('mails a code that says that it deletes, does nothing else, and tells of no account', async () => {
  const email = newEmail();
  const reader = await server.signIn(email);
  async function codeFor(purpose, language = 'en') {
    await server.call(requestCode, { body: { email, purpose, language } });
    return { body: { email, code: await server.mailbox.latestCode(email) } };
  }
  const latestMail = async () => (await server.mailbox.messages(email))[0].text;

  await expect(server.call(deleteByCode, await codeFor('sign_in'))).rejects.toThrow('code_wrong');
  const proof = await codeFor('deletion');
  expect(await latestMail()).toContain('deletes your Rafta account');
  await expect(server.call(verifyCode, proof)).rejects.toThrow('code_wrong');
  expect(await server.call(deleteByCode, proof)).toHaveProperty('hadAccount', true);
  await expect(reader.call(getMe)).rejects.toThrow('unauthorized');

  const again = await codeFor('deletion', 'tr');
  expect(await latestMail()).toContain('kalıcı olarak silinir');
  expect(await server.call(deleteByCode, again)).toHaveProperty('hadAccount', false);
});

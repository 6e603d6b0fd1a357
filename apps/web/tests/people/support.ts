import { randomUUID } from 'node:crypto';
import { createCircle, joinCircle } from '@rafta/types/endpoints/circles';
import { decide } from '@rafta/types/endpoints/moderation';
import { pullRecords } from '@rafta/types/endpoints/sync';
import { fold } from '@rafta/logic/text';
import { eq } from 'drizzle-orm';
import { callerFor } from '../../../../dev/harness/call';
import { pushEdits } from '../../../../dev/harness/pushEdits';
import { indexNickname } from '../../src/server/modules/people/names';
import { findOrCreateReader } from '../../src/server/modules/account/readers';
import { openSession } from '../../src/server/modules/auth/sessions';
import { readers } from '../../src/server/platform/db/tables/account';
import { setStaffRole } from '../../src/server/modules/people/moderation/staffRole';
import { newEmail } from '../support/useServer';

export const record = (entity, set, entityId = randomUUID()) => ({ entity, entityId, set });
export const edit = ({ entity, entityId }, set) => ({ entity, entityId, set });
export const removal = ({ entity, entityId }) => ({ entity, entityId, delete: true });
export const about = ({ id }) => ({ params: { readerId: id } });
export const codeOf = (call) =>
  call.then(
    () => 'ok',
    (error) => error.code ?? Promise.reject(error),
  );

/** A signed-in reader, without the wait for a mailed code. */
export async function newReader(server, nickname = `okur-${randomUUID().slice(0, 8)}`) {
  const { db, clock } = server.context;
  const email = newEmail();
  const { id, token } = await db.transaction(async (tx) => {
    const { id } = await findOrCreateReader(tx, clock, { email, timeZone: 'Europe/Istanbul' });
    const nicknameKey = nickname && fold(nickname);
    await tx.update(readers).set({ nickname, nicknameKey }).where(eq(readers.id, id));
    await indexNickname(tx, id, nicknameKey);
    return { id, token: await openSession(tx, clock, id) };
  });
  const call = callerFor(server.url, token);
  return {
    id,
    email,
    nickname,
    token,
    call,
    person: { id, nickname },
    push: (...edits) => pushEdits({ call }, edits),
    fieldsOf: async ({ entityId }) =>
      (await call(pullRecords)).records.find((each) => each.id === entityId)?.fields,
  };
}

export const newReaders = (server, count) =>
  Promise.all(Array.from({ length: count }, () => newReader(server)));

export async function newModerator(server) {
  const moderator = await newReader(server);
  await setStaffRole(server.context, moderator.email, true);
  return {
    ...moderator,
    decide: (decision, note?) => moderator.call(decide, { body: { decision, note } }),
  };
}

export async function circleOf(owner, ...members) {
  const circle = await owner.call(createCircle, { body: { name: 'Kitap kulübü' } });
  for (const { call } of members) await call(joinCircle, { body: { code: circle.inviteCode } });
  return circle;
}

export const loanTo = (borrower, circle, book, more = {}) =>
  record('loan', {
    bookId: book.entityId,
    circleId: circle.id,
    borrowerUserId: borrower.id,
    borrowerName: borrower.nickname,
    lentAt: '2020-01-05',
    ...more,
  });

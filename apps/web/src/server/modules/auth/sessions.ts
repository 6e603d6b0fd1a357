import { randomBytes, randomUUID } from 'node:crypto';
import type { User } from '@rafta/types';
import { and, eq, ne } from 'drizzle-orm';
import type { Queries } from '../../platform/db/database';
import { sessions, type Reader, type Session } from '../../platform/db/tables/account';
import { recordWithdrawal } from '../../platform/db/withdrawals';
import { digest } from '../../platform/digest';
import { SESSION_IDLE_MS } from '../../platform/http/access';
import { expiryJob } from '../../platform/jobs/scheduler';
import { DAY, instantFrom, type Clock } from '../../platform/services/clock';
import { userOf } from '../account/readers';

const TOKEN_BYTES = 32;

/** Gives the new session's token, of which only a hash is kept. */
export async function openSession(tx: Queries, clock: Clock, readerId: string): Promise<string> {
  const token = randomBytes(TOKEN_BYTES).toString('base64url');
  await tx.insert(sessions).values({
    id: randomUUID(),
    readerId,
    tokenHash: digest(token),
    createdAt: instantFrom(clock),
    expiresAt: instantFrom(clock, SESSION_IDLE_MS),
  });
  return token;
}

export async function signInAs(
  tx: Queries,
  clock: Clock,
  reader: Reader,
): Promise<{ token: string; user: User }> {
  return { token: await openSession(tx, clock, reader.id), user: userOf(reader, clock) };
}

export async function closeSession(tx: Queries, sessionId: string): Promise<void> {
  await tx.delete(sessions).where(eq(sessions.id, sessionId));
  recordWithdrawal(tx, 'session', sessionId);
}

/** Returns how many were closed. */
export async function closeOtherSessions(tx: Queries, kept: Session): Promise<number> {
  const closed = await tx
    .delete(sessions)
    .where(and(eq(sessions.readerId, kept.readerId), ne(sessions.id, kept.id)))
    .returning({ id: sessions.id });
  for (const { id } of closed) recordWithdrawal(tx, 'session', id);
  return closed.length;
}

export const deleteExpiredSessions = expiryJob('forget-expired-sessions', DAY, sessions.expiresAt);

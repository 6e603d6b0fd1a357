import { randomBytes, randomUUID } from 'node:crypto';
import type { User } from '@rafta/types';
import { and, eq, ne, sql } from 'drizzle-orm';
import { userOf } from '../account/readers';
import type { ServerContext } from '../../platform/context';
import type { Queries } from '../../platform/db/database';
import { builtOnce } from '../../platform/db/builtOnce';
import { readers, sessions, type Reader, type Session } from '../../platform/db/tables/account';
import { digest } from '../../platform/digest';
import { expiryJob } from '../../platform/jobs/expiryJob';
import { DAY, instantFrom, type Clock } from '../../platform/services/clock';

// Over a year, so that someone who comes back only each December stays signed in.
const UNUSED_LIFETIME = 400 * DAY;
const TOKEN_BYTES = 32;

export interface SignedIn {
  reader: Reader;
  session: Session;
}

/** Gives the new session's token, of which only a hash is kept. */
export async function openSession(tx: Queries, clock: Clock, readerId: string): Promise<string> {
  const token = randomBytes(TOKEN_BYTES).toString('base64url');
  await tx.insert(sessions).values({
    id: randomUUID(),
    readerId,
    tokenHash: digest(token),
    createdAt: instantFrom(clock),
    expiresAt: instantFrom(clock, UNUSED_LIFETIME),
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

const byTokenHash = builtOnce((db) =>
  db
    .select({ reader: readers, session: sessions })
    .from(sessions)
    .innerJoin(readers, eq(readers.id, sessions.readerId))
    .where(eq(sessions.tokenHash, sql.placeholder('tokenHash')))
    .prepare('session_by_token'),
);

export async function authenticate(
  { db, clock, log }: ServerContext,
  token: string,
): Promise<SignedIn | undefined> {
  const [found] = await byTokenHash(db).execute({ tokenHash: digest(token) });
  if (!found) return undefined;
  const timeLeft = Date.parse(found.session.expiresAt) - clock.now();
  if (timeLeft <= 0) return undefined;

  // Use extends a session, at one write a day. Reading goes on even when that write cannot.
  if (timeLeft < UNUSED_LIFETIME - DAY) {
    await db
      .update(sessions)
      .set({ expiresAt: instantFrom(clock, UNUSED_LIFETIME) })
      .where(eq(sessions.id, found.session.id))
      .catch((err: unknown) => log.warn({ err }, 'session not extended'));
  }
  return found;
}

export async function closeSession(db: Queries, sessionId: string): Promise<void> {
  await db.delete(sessions).where(eq(sessions.id, sessionId));
}

/** Gives how many there were. */
export async function closeOtherSessions(db: Queries, kept: Session): Promise<number> {
  const closed = await db
    .delete(sessions)
    .where(and(eq(sessions.readerId, kept.readerId), ne(sessions.id, kept.id)))
    .returning({ id: sessions.id });
  return closed.length;
}

export const forgetExpiredSessions = expiryJob('forget-expired-sessions', DAY, sessions.expiresAt);

import { randomUUID } from 'node:crypto';
import { entitlementAt } from '@rafta/logic/plans';
import type { User } from '@rafta/types';
import { eq, sql } from 'drizzle-orm';
import type { Queries } from '../db/database';
import { readers, type Reader } from '../db/tables/account';
import { HttpError } from '../http/HttpError';
import { instantFrom, type Clock } from '../services/clock';
import { knownTimeZone } from './timeZone';

/** A new reader's trial starts now. One who exists is left as they are. */
export async function findOrCreateReader(
  tx: Queries,
  clock: Clock,
  { email, timeZone }: { email: string | null; timeZone?: string },
): Promise<Reader> {
  const now = instantFrom(clock);
  const [reader] = await tx
    .insert(readers)
    .values({
      id: randomUUID(),
      email,
      // A phone that reports a zone unknown here must still be able to sign in.
      timeZone: knownTimeZone(timeZone) ?? 'UTC',
      plan: 'trial',
      trialStartedAt: now,
      createdAt: now,
    })
    .onConflictDoUpdate({ target: readers.email, set: { email } })
    .returning();
  if (!reader) throw new Error('An upsert returned no row.');
  return reader;
}

/** Others who lock this reader wait until this transaction ends. */
export async function lockReader(tx: Queries, readerId: string): Promise<void> {
  const [reader] = await tx
    .update(readers)
    .set({ plan: sql`${readers.plan}` })
    .where(eq(readers.id, readerId))
    .returning({ id: readers.id });
  if (!reader) throw new HttpError('unauthorized', 'This account has been deleted.');
}

/** A reader as they see themselves, with the plan now in force. */
export const userOf = (reader: Reader, clock: Clock): User => ({
  id: reader.id,
  email: reader.email,
  nickname: reader.nickname,
  acceptsRequests: reader.acceptsRequests,
  timeZone: reader.timeZone,
  plan: entitlementAt(reader, clock.now()).plan,
  trialStartedAt: reader.trialStartedAt,
  planExpiresAt: reader.planExpiresAt,
  createdAt: reader.createdAt,
});

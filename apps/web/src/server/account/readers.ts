import { randomUUID } from 'node:crypto';
import { entitlementAt } from '@rafta/logic/plans';
import type { User } from '@rafta/types';
import type { Queries } from '../db/database';
import { readers, type Reader } from '../db/tables/account';
import { instantFrom, type Clock } from '../services/clock';

/** A new reader's trial starts now. One who exists is left as they are. */
export async function findOrCreateReader(
  tx: Queries,
  clock: Clock,
  { email, timeZone }: Pick<Reader, 'email' | 'timeZone'>,
): Promise<Reader> {
  const now = instantFrom(clock);
  const [reader] = await tx
    .insert(readers)
    .values({
      id: randomUUID(),
      email,
      timeZone,
      plan: 'trial',
      trialStartedAt: now,
      createdAt: now,
    })
    .onConflictDoUpdate({ target: readers.email, set: { email } })
    .returning();
  if (!reader) throw new Error('An upsert returned no row.');
  return reader;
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

import { randomUUID } from 'node:crypto';
import { entitlementAt } from '@rafta/logic/plans';
import type { User } from '@rafta/types';
import { eq, sql } from 'drizzle-orm';
import type { TransactionContext } from '../../platform/context';
import type { Queries } from '../../platform/db/database';
import { erasedReaders, readers, signInCodes, type Reader } from '../../platform/db/tables/account';
import { recordWithdrawal } from '../../platform/db/withdrawals';
import { digest } from '../../platform/digest';
import { wasDeleted } from '../../platform/http/access';
import { HttpError } from '../../platform/http/HttpError';
import { instantFrom, type Clock } from '../../platform/services/clock';

/** The name itself, if dates can be computed in that zone. */
export function knownTimeZone(timeZone: string | undefined): string | undefined {
  try {
    new Intl.DateTimeFormat('en', { timeZone });
    return timeZone;
  } catch {
    return undefined;
  }
}

/** True of an account that a restore lost: it is not here, and nobody deleted it. */
const isIdFree = async (tx: Queries, id: string): Promise<boolean> =>
  (await tx.$count(readers, eq(readers.id, id))) === 0 && !(await wasDeleted(tx, id));

/** A new reader's trial starts now. One who exists is left as they are. */
export async function findOrCreateReader(
  tx: Queries,
  clock: Clock,
  { email, timeZone, formerId }: { email: string | null; timeZone?: string; formerId?: string },
): Promise<Reader> {
  const now = instantFrom(clock);
  const [reader] = await tx
    .insert(readers)
    .values({
      id: formerId && (await isIdFree(tx, formerId)) ? formerId : randomUUID(),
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

/** Makes sure that neither a mailed code nor a restore brings the account back. */
export async function rememberErasure(
  tx: Queries,
  { id, email }: Pick<Reader, 'id' | 'email'>,
): Promise<void> {
  if (email) await tx.delete(signInCodes).where(eq(signInCodes.emailHash, digest(email)));
  recordWithdrawal(tx, 'account', id);
  await tx
    .insert(erasedReaders)
    .values({ idHash: digest(id) })
    .onConflictDoNothing();
}

/** The deleted accounts that a restored backup has brought back. */
export async function findErased(
  tx: Queries,
  erasures: readonly { idHash: string }[],
): Promise<Pick<Reader, 'id' | 'email'>[]> {
  const hashes = new Set(erasures.map(({ idHash }) => idHash));
  const all = await tx.select({ id: readers.id, email: readers.email }).from(readers);
  return all.filter(({ id }) => hashes.has(digest(id)));
}

export async function eraseReader(
  tx: Queries,
  reader: Pick<Reader, 'id' | 'email'>,
  context: TransactionContext,
): Promise<void> {
  for (const { beforeAccountDelete } of context.modules)
    await beforeAccountDelete?.(tx, reader.id, context);
  // Every other row of theirs goes by cascade.
  await tx.delete(readers).where(eq(readers.id, reader.id));
  await rememberErasure(tx, reader);
}

import { randomUUID } from 'node:crypto';
import { entitlementAt } from '@rafta/logic/plans';
import { allowanceAt, type Allowance } from '@rafta/logic/quota';
import type { LibrarianKind, Quota } from '@rafta/types/endpoints/librarian';
import { and, count, eq, gt, isNull, or } from 'drizzle-orm';
import { lockReader } from '../account/readers';
import type { ServerContext } from '../context';
import type { Queries } from '../db/database';
import type { Reader } from '../db/tables/account';
import { aiUsage } from '../db/tables/librarian';
import { HttpError } from '../http/HttpError';
import { instantFrom, MINUTE, type Clock } from '../services/clock';

const allowanceOf = (reader: Reader, now: number): Allowance =>
  allowanceAt(reader, entitlementAt(reader, now).plan, now);

/** Calls that are still waiting for the model count as used. */
export async function quotaOf(
  db: Queries,
  clock: Clock,
  reader: Reader,
  { name, ...allowance } = allowanceOf(reader, clock.now()),
): Promise<Quota> {
  const counts = or(isNull(aiUsage.reservedUntil), gt(aiUsage.reservedUntil, instantFrom(clock)));
  const [uses] = await db
    .select({ taken: count() })
    .from(aiUsage)
    .where(and(eq(aiUsage.readerId, reader.id), eq(aiUsage.countsIn, name), counts));
  return { ...allowance, remaining: Math.max(0, allowance.limit - (uses?.taken ?? 0)) };
}

function reserveUse(
  { db, clock, settings }: ServerContext,
  readerId: string,
  kind: LibrarianKind,
): Promise<string> {
  return db.transaction(async (tx) => {
    const reader = await lockReader(tx, readerId);
    const allowance = allowanceOf(reader, clock.now());
    const { remaining, resetsAt } = await quotaOf(tx, clock, reader, allowance);
    if (remaining === 0) {
      throw new HttpError('quota_exceeded', `No uses are left until ${resetsAt}.`, { resetsAt });
    }
    const id = randomUUID();
    await tx.insert(aiUsage).values({
      id,
      readerId,
      kind,
      at: instantFrom(clock),
      countsIn: allowance.name,
      reservedUntil: instantFrom(clock, settings.RAFTA_MODEL_SECONDS * 1000 + MINUTE),
    });
    return id;
  });
}

function keepUse({ db, clock }: ServerContext, readerId: string, id: string): Promise<Quota> {
  return db.transaction(async (tx) => {
    const reader = await lockReader(tx, readerId);
    const kept = await tx
      .update(aiUsage)
      .set({ reservedUntil: null })
      .where(and(eq(aiUsage.id, id), gt(aiUsage.reservedUntil, instantFrom(clock))))
      .returning({ id: aiUsage.id });
    // A lapsed reservation's place may have gone to another call.
    if (kept.length === 0) throw new HttpError('librarian_timeout');
    return quotaOf(tx, clock, reader);
  });
}

/** Holds one of the reader's uses while `work` runs, and spends it only if that succeeds. */
export async function spendUse<Answer>(
  context: ServerContext,
  { readerId, kind }: { readerId: string; kind: LibrarianKind },
  work: () => Promise<Answer>,
): Promise<Answer & Quota> {
  const id = await reserveUse(context, readerId, kind);
  try {
    return { ...(await work()), ...(await keepUse(context, readerId, id)) };
  } catch (error) {
    await context.db.delete(aiUsage).where(eq(aiUsage.id, id));
    throw error;
  }
}

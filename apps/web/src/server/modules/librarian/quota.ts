import { randomUUID } from 'node:crypto';
import { entitlementAt } from '@rafta/logic/plans';
import { allowanceAt, type Allowance } from '@rafta/logic/librarian';
import type { LibrarianKind, Quota } from '@rafta/types/endpoints/librarian';
import { and, count, eq, gt, isNull, lte, or, sql } from 'drizzle-orm';
import type { ServerContext, Job } from '../../platform/context';
import type { Queries } from '../../platform/db/database';
import { preparedQuery } from '../../platform/db/prepared';
import type { Reader } from '../../platform/db/tables/account';
import { aiUsage } from '../../platform/db/tables/librarian';
import { HttpError } from '../../platform/http/HttpError';
import { DAY, instantFrom, type Clock } from '../../platform/services/clock';
import { lockReader } from '../account/readers';

const RESERVATION_MARGIN_MS = 30_000;

const allowanceOf = (reader: Reader, now: number): Allowance =>
  allowanceAt(reader, entitlementAt(reader, now).plan, now);

const countUses = preparedQuery((db) =>
  db
    .select({ taken: count() })
    .from(aiUsage)
    .where(
      and(
        eq(aiUsage.readerId, sql.placeholder('readerId')),
        eq(aiUsage.countsIn, sql.placeholder('name')),
        or(isNull(aiUsage.reservedUntil), gt(aiUsage.reservedUntil, sql.placeholder('now'))),
      ),
    )
    .prepare('count_uses'),
);

const addUse = preparedQuery((db) =>
  db
    .insert(aiUsage)
    .values({
      id: sql.placeholder('id'),
      kind: sql.placeholder('kind'),
      readerId: sql.placeholder('readerId'),
      at: sql.placeholder('at'),
      countsIn: sql.placeholder('countsIn'),
      reservedUntil: sql.placeholder('reservedUntil'),
    })
    .prepare('add_use'),
);

const clearReservation = preparedQuery((db) =>
  db
    .update(aiUsage)
    .set({ reservedUntil: null })
    .where(
      and(
        eq(aiUsage.id, sql.placeholder('id')),
        gt(aiUsage.reservedUntil, sql.placeholder('until')),
      ),
    )
    .returning({ id: aiUsage.id })
    .prepare('settle_use'),
);

/** Calls that are still waiting for the model count as used. */
export async function quotaOf(
  db: Queries,
  clock: Clock,
  reader: Reader,
  { name, ...allowance } = allowanceOf(reader, clock.now()),
): Promise<Quota> {
  const [uses] = await countUses(db).execute({
    readerId: reader.id,
    name,
    now: instantFrom(clock),
  });
  return { ...allowance, remaining: Math.max(0, allowance.limit - (uses?.taken ?? 0)) };
}

function reserveUse(
  { db, clock, settings }: ServerContext,
  reader: Reader,
  use: { id: string; kind: LibrarianKind },
): Promise<Quota> {
  return db.transaction(async (tx) => {
    await lockReader(tx, reader.id);
    const allowance = allowanceOf(reader, clock.now());
    const quota = await quotaOf(tx, clock, reader, allowance);
    const { remaining, resetsAt } = quota;
    if (remaining === 0) {
      throw new HttpError('quota_exceeded', `No uses are left until ${resetsAt}.`, { resetsAt });
    }
    await addUse(tx).execute({
      ...use,
      readerId: reader.id,
      at: instantFrom(clock),
      countsIn: allowance.name,
      reservedUntil: instantFrom(
        clock,
        settings.RAFTA_MODEL_SECONDS * 1000 + 2 * RESERVATION_MARGIN_MS,
      ),
    });
    return { ...quota, remaining: remaining - 1 };
  });
}

/** Fails for a reservation about to expire, as another server may already count it as free. */
async function confirmUse({ db, clock }: ServerContext, id: string): Promise<void> {
  const kept = await clearReservation(db).execute({
    id,
    until: instantFrom(clock, RESERVATION_MARGIN_MS),
  });
  if (kept.length === 0) throw new HttpError('librarian_timeout');
}

/** Holds one of the reader's uses while `work` runs, and spends it only if that succeeds. */
export async function spendUse<Answer>(
  context: ServerContext,
  { reader, kind }: { reader: Reader; kind: LibrarianKind },
  work: () => Promise<Answer>,
): Promise<Answer & Quota> {
  const id = randomUUID();
  const quota = await reserveUse(context, reader, { id, kind });
  try {
    const answer = await work();
    await confirmUse(context, id);
    return { ...answer, ...quota };
  } catch (error) {
    await context.db.delete(aiUsage).where(eq(aiUsage.id, id));
    throw error;
  }
}

const USAGE_RETENTION_MS = 60 * DAY;

export const deleteOldUsage: Job = {
  name: 'forget-old-uses',
  everyMs: DAY,
  async run({ db, clock }) {
    const lapsed = lte(aiUsage.reservedUntil, instantFrom(clock));
    await db
      .delete(aiUsage)
      .where(or(lapsed, lte(aiUsage.at, instantFrom(clock, -USAGE_RETENTION_MS))));
  },
};

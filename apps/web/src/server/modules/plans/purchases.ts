import { field } from '@rafta/types';
import * as endpoints from '@rafta/types/endpoints/purchases';
import { eq } from 'drizzle-orm';
import type { ServerContext } from '../../platform/context';
import type { Queries } from '../../platform/db/database';
import { readers, type Reader } from '../../platform/db/tables/account';
import { purchases } from '../../platform/db/tables/purchases';
import { handle } from '../../platform/http/handle';
import { HttpError } from '../../platform/http/HttpError';
import { limitRate, type RateLimit } from '../../platform/http/rateLimit';
import type { VerifiedPurchase } from '../../platform/services';
import { DAY, HOUR, instantFrom, type Clock } from '../../platform/services/clock';
import { lockReader, userOf } from '../account/readers';

const STORE_TIMEOUT_MS = 15_000;
/** A store may still collect a failed renewal this long afterwards. */
const RENEWAL_GRACE_MS = 60 * DAY;

const unconfirmed = (): HttpError =>
  new HttpError('receipt_invalid', 'The store does not confirm this purchase.');

async function verify(context: ServerContext, receipt: string): Promise<VerifiedPurchase> {
  if (!context.purchaseVerifier) {
    throw new HttpError('purchases_unavailable', 'This server cannot verify purchases.');
  }
  const purchase = await context.purchaseVerifier
    .verify(receipt, AbortSignal.timeout(STORE_TIMEOUT_MS))
    .catch((cause: unknown) => {
      throw new HttpError('purchases_unavailable', 'The store did not answer.', { cause });
    });
  if (!purchase) throw unconfirmed();
  if (purchase.state === 'pending') throw new HttpError('purchase_pending', 'It is not paid yet.');
  return purchase;
}

async function endOf(tx: Queries, now: string, purchase: VerifiedPurchase): Promise<string | null> {
  if (purchase.state === 'paid') {
    // Parsed, so that a verifier that leaves the date out never grants a lifetime.
    return purchase.productId === 'lifetime' ? null : field.instant.parse(purchase.expiresAt);
  }
  const [known] = await tx.select().from(purchases).where(eq(purchases.id, purchase.id));
  if (!known) throw unconfirmed();
  return known.endsAt !== null && known.endsAt < now ? known.endsAt : now;
}

/** Daily for a refund, at the period's end for a renewal, and hourly while that is only just late. */
function nextCheck(clock: Clock, endsAt: string | null): string | null {
  const left = endsAt === null ? Infinity : Date.parse(endsAt) - clock.now();
  if (left < -RENEWAL_GRACE_MS) return null;
  if (left > 0) return instantFrom(clock, Math.min(left, DAY));
  return instantFrom(clock, left > -DAY ? HOUR : DAY);
}

/** The best that all of a reader's purchases give. */
async function grantPlan(tx: Queries, readerId: string): Promise<Reader> {
  const owned = await tx
    .select({ endsAt: purchases.endsAt })
    .from(purchases)
    .where(eq(purchases.readerId, readerId));
  const ends = owned.map(({ endsAt }) => endsAt);
  const granted: Pick<Reader, 'plan' | 'planExpiresAt'> = ends.includes(null)
    ? { plan: 'pro_life', planExpiresAt: null }
    : { plan: 'pro_sub', planExpiresAt: ends.sort().at(-1) ?? null };
  const [reader] = await tx
    .update(readers)
    .set(granted)
    .where(eq(readers.id, readerId))
    .returning();
  if (!reader) throw new Error('A locked reader has gone.');
  return reader;
}

/** The only way in which a plan changes: by what the store says of a receipt. */
export async function applyReceipt(
  context: ServerContext,
  { readerId, receipt }: { readerId: string; receipt: string },
): Promise<Reader> {
  const { db, clock } = context;
  const purchase = await verify(context, receipt);
  return db.transaction(async (tx) => {
    await lockReader(tx, readerId);
    const endsAt = await endOf(tx, instantFrom(clock), purchase);
    const status = { receipt, endsAt, checkAt: nextCheck(clock, endsAt) };
    const recorded = await tx
      .insert(purchases)
      .values({ id: purchase.id, readerId, ...status })
      .onConflictDoUpdate({
        target: purchases.id,
        set: status,
        setWhere: eq(purchases.readerId, readerId),
      })
      .returning({ id: purchases.id });
    if (recorded.length === 0) {
      throw new HttpError('receipt_taken', 'This purchase serves another account.');
    }
    return grantPlan(tx, readerId);
  });
}

const RECEIPTS: RateLimit = { name: 'receipts', max: 120, windowMs: HOUR };

export const getPurchasing = handle(endpoints.getPurchasing, ({ context }) => ({
  available: Boolean(context.purchaseVerifier),
}));

export const recordPurchase = handle(endpoints.recordPurchase, async (call) => {
  const { context, reader, body } = call;
  await limitRate(context, RECEIPTS, reader.id);
  return userOf(await applyReceipt(context, { readerId: reader.id, ...body }), context.clock);
});

import { and, eq, gt, lt, lte, or, sql } from 'drizzle-orm';
import ipaddr from 'ipaddr.js';
import type { ServerContext } from '../context';
import { rateLimits } from '../db/tables/core';
import { digest } from '../digest';
import { expiryJob } from '../jobs/scheduler';
import { HOUR, instantFrom } from '../services/clock';
import { HttpError } from './HttpError';

export interface RateLimit {
  name: string;
  max: number;
  windowMs: number;
}

/**
 * Counts one use by `subject` (a reader's id, an e-mail address, a `networkOf`), or throws
 * `rate_limited`. One statement, so the count is exact across parallel requests and servers.
 */
export async function limitRate(
  { db, clock }: ServerContext,
  { name, max, windowMs }: RateLimit,
  ...subject: string[]
): Promise<void> {
  const key = digest(name, ...subject);
  const nextReset = instantFrom(clock, windowMs);
  const isOver = lte(rateLimits.resetsAt, instantFrom(clock));
  const counted = await db
    .insert(rateLimits)
    .values({ key, used: 1, resetsAt: nextReset })
    .onConflictDoUpdate({
      target: rateLimits.key,
      set: {
        used: sql`case when ${isOver} then 1 else ${rateLimits.used} + 1 end`,
        resetsAt: sql`case when ${isOver} then ${nextReset} else ${rateLimits.resetsAt} end`,
      },
      setWhere: or(isOver, lt(rateLimits.used, max)),
    })
    .returning();
  if (counted.length > 0) return;

  const [full] = await db.select().from(rateLimits).where(eq(rateLimits.key, key));
  throw new HttpError('rate_limited', 'Too many requests. Try again later.', {
    resetsAt: full?.resetsAt,
  });
}

/** Takes back a use that `limitRate` counted. */
export async function refundRate(
  { db }: ServerContext,
  { name }: RateLimit,
  ...subject: string[]
): Promise<void> {
  await db
    .update(rateLimits)
    .set({ used: sql`${rateLimits.used} - 1` })
    .where(and(eq(rateLimits.key, digest(name, ...subject)), gt(rateLimits.used, 0)));
}

/** Who a limit by address applies to. One subscriber holds a whole IPv6 /64. */
export function networkOf(address: string): string {
  if (!ipaddr.isValid(address)) return 'unknown';
  return ipaddr.process(address).toByteArray().slice(0, 8).join('.');
}

export const deleteExpiredRateLimits = expiryJob('forget-past-limits', HOUR, rateLimits.resetsAt);

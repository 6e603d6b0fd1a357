import { and, eq, gt } from 'drizzle-orm';
import type { Queries } from '../../platform/db/database';
import { signInTickets, type Identity } from '../../platform/db/tables/account';
import { digest } from '../../platform/digest';
import { expiryJob } from '../../platform/jobs/expiryJob';
import { HOUR, instantFrom, MINUTE, type Clock } from '../../platform/services/clock';

const LIFETIME = 30 * MINUTE;

/** A nonce that was issued, an ID token that was used, or an identity that waits for a code. */
type Ticket = ['nonce', string] | ['token', string] | ['link', ticket: string, email: string];

/** Notes a ticket for half an hour. False where it is there already. */
export async function fileTicket(
  db: Queries,
  clock: Clock,
  ticket: Ticket,
  identity?: Identity,
): Promise<boolean> {
  const filed = await db
    .insert(signInTickets)
    .values({ hash: digest(...ticket), identity, expiresAt: instantFrom(clock, LIFETIME) })
    .onConflictDoNothing()
    .returning();
  return filed.length > 0;
}

/** Of those who race for a ticket, one gets it. */
export async function takeTicket(
  db: Queries,
  clock: Clock,
  ticket: Ticket,
): Promise<{ identity: Identity | null } | undefined> {
  const isLive = gt(signInTickets.expiresAt, instantFrom(clock));
  const [taken] = await db
    .delete(signInTickets)
    .where(and(eq(signInTickets.hash, digest(...ticket)), isLive))
    .returning();
  return taken;
}

export const forgetExpiredTickets = expiryJob(
  'forget-expired-tickets',
  HOUR,
  signInTickets.expiresAt,
);

import { and, eq, gt } from 'drizzle-orm';
import type { Queries } from '../../platform/db/database';
import { signInTickets, type Identity } from '../../platform/db/tables/account';
import { digest } from '../../platform/digest';
import { expiryJob } from '../../platform/jobs/scheduler';
import { HOUR, instantFrom, MINUTE, type Clock } from '../../platform/services/clock';

const TICKET_TTL_MS = 30 * MINUTE;

/** A nonce that was issued, an ID token that was used, or an identity that waits for a code. */
type Ticket = ['nonce', string] | ['token', string] | ['link', ticket: string, email: string];

/** Stores a ticket for half an hour. False if it is stored already. */
export async function saveTicket(
  db: Queries,
  clock: Clock,
  ticket: Ticket,
  identity?: Identity,
): Promise<boolean> {
  const saved = await db
    .insert(signInTickets)
    .values({ hash: digest(...ticket), identity, expiresAt: instantFrom(clock, TICKET_TTL_MS) })
    .onConflictDoNothing()
    .returning();
  return saved.length > 0;
}

/** Atomic, so of concurrent callers only one gets the ticket. */
export async function consumeTicket(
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

export const deleteExpiredTickets = expiryJob(
  'forget-expired-tickets',
  HOUR,
  signInTickets.expiresAt,
);

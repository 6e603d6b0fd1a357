import { entitlementAt } from '@rafta/logic/plans';
import { eq } from 'drizzle-orm';
import type { ServerContext } from '../../platform/context';
import { sessions } from '../../platform/db/tables/account';
import type { SignedIn } from '../../platform/http/access';
import { instantFrom } from '../../platform/services/clock';
import type { Terms } from './acceptChanges';

/**
 * Work done with Pro is accepted after Pro has lapsed, from a device signed in before the lapse,
 * until that device's queue has once been empty.
 */
export function termsFor({ reader, session }: SignedIn, now: number): Terms {
  const { plan, endsAt } = entitlementAt(reader, now);
  if (plan !== 'free') return { now, lapsedAt: null, inGrace: false };
  const lastKnownEmpty = Date.parse(session.drainedAt ?? session.createdAt);
  return { now, lapsedAt: endsAt, inGrace: lastKnownEmpty < endsAt };
}

/** Call when the device's queue is known to be empty. */
export async function endGrace(context: ServerContext, signedIn: SignedIn): Promise<void> {
  if (!termsFor(signedIn, context.clock.now()).inGrace) return;
  await context.db
    .update(sessions)
    .set({ drainedAt: instantFrom(context.clock) })
    .where(eq(sessions.id, signedIn.session.id));
}

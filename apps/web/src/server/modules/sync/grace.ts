import { entitlementAt, type PlanFacts, type PlanTerms } from '@rafta/logic/plans';
import { eq } from 'drizzle-orm';
import type { ServerContext } from '../../platform/context';
import { sessions } from '../../platform/db/tables/account';
import type { HouseholdState } from '../../platform/db/tables/sync';
import type { SignedIn } from '../../platform/http/access';
import { instantFrom } from '../../platform/services/clock';
import { findJoinedLibraries } from './joinedLibraries';

/** When the device's queue was last known to be empty, in epoch milliseconds. */
export const drainedAtOf = ({ session }: SignedIn): number =>
  Date.parse(session.drainedAt ?? session.createdAt);

/**
 * Work done with Pro is accepted after Pro has lapsed, from a device signed in before the lapse,
 * until that device's queue has once been empty.
 */
export function termsFor(owner: PlanFacts, drainedAt: number, now: number): PlanTerms {
  const { plan, endsAt } = entitlementAt(owner, now);
  if (plan !== 'free') return { lapsedAt: null, inGrace: false, drainedAt };
  return { lapsedAt: endsAt, inGrace: drainedAt < endsAt, drainedAt };
}

/** Call when the device's queue is known to be empty. */
export async function endGrace(
  context: ServerContext,
  signedIn: SignedIn,
  { householdId, withdrawnAt }: HouseholdState,
): Promise<void> {
  const drainedAt = drainedAtOf(signedIn);
  const owners = [signedIn, ...(await findJoinedLibraries(context.db, householdId))];
  const inGrace = owners.some(
    ({ reader }) => termsFor(reader, drainedAt, context.clock.now()).inGrace,
  );
  if (!inGrace && drainedAt > (withdrawnAt ?? 0)) return;
  await context.db
    .update(sessions)
    .set({ drainedAt: instantFrom(context.clock) })
    .where(eq(sessions.id, signedIn.session.id));
}

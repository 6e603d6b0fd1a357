import { LIMITS, type Plan, type User } from '@rafta/types';
import { HOUR_MS } from '../dates';

export type PlanFacts = Pick<User, 'plan' | 'trialStartedAt' | 'planExpiresAt'>;

export interface Entitlement {
  plan: Plan;
  /** When Pro ends, or ended for a free reader, in epoch milliseconds. Infinite for lifetime. */
  endsAt: number;
}

/** The plan in force at `now`. It needs no network, so Pro works offline until its known expiry. */
export function entitlementAt(facts: PlanFacts, now: number): Entitlement {
  if (facts.plan === 'pro_life') return { plan: 'pro_life', endsAt: Infinity };
  const trialEnd = Date.parse(facts.trialStartedAt) + LIMITS.trialHours * HOUR_MS;
  const paidEnd = facts.planExpiresAt ? Date.parse(facts.planExpiresAt) : 0;
  const endsAt = Math.max(trialEnd, paidEnd);
  // Once the server has said "free", turning the device's clock back changes nothing.
  if (facts.plan === 'free' || now >= endsAt) return { plan: 'free', endsAt };
  return { plan: now < paidEnd ? 'pro_sub' : 'trial', endsAt };
}

/** Days of the trial that remain, rounded up. A slow device clock never shows an eighth day. */
export function trialDaysLeft({ plan, endsAt }: Entitlement, now: number): number {
  if (plan !== 'trial') return 0;
  return Math.ceil(Math.min((endsAt - now) / HOUR_MS, LIMITS.trialHours) / 24);
}

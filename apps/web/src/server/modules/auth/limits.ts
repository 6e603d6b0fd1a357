import { LIMITS } from '@rafta/types';
import { limitRate, networkOf, refundRate, type RateLimit } from '../../platform/http/rateLimit';
import type { RequestScope } from '../../platform/http/scope';
import { DAY, HOUR, MINUTE } from '../../platform/services/clock';

// One network runs out well before the inbox does, so it cannot lock a reader out.
const CODES_PER_BURST: RateLimit = { name: 'code-burst', max: 8, windowMs: 15 * MINUTE };
const CODES_PER_DAY: RateLimit = { name: 'code-day', max: 20, windowMs: DAY };
const CODES_PER_INBOX: RateLimit = { name: 'code-inbox', max: 50, windowMs: DAY };

export async function limitCodes({ context, address }: RequestScope, email: string): Promise<void> {
  const network = networkOf(address);
  const max = context.settings.RAFTA_CODES_PER_HOUR;
  await limitRate(context, { name: 'code-network', max, windowMs: HOUR }, network);
  await limitRate(context, CODES_PER_BURST, network, email);
  await limitRate(context, CODES_PER_DAY, network, email);
  await limitRate(context, CODES_PER_INBOX, email);
}

/** For a code that was never mailed: trying through an outage must not lock a reader out. */
export async function refundCode({ context, address }: RequestScope, email: string): Promise<void> {
  const network = networkOf(address);
  await refundRate(context, CODES_PER_BURST, network, email);
  await refundRate(context, CODES_PER_DAY, network, email);
  await refundRate(context, CODES_PER_INBOX, email);
}

export function limitGuesses({ context, address }: RequestScope): Promise<void> {
  const max = context.settings.RAFTA_CODES_PER_HOUR * LIMITS.codeTries;
  return limitRate(context, { name: 'guess-network', max, windowMs: HOUR }, networkOf(address));
}

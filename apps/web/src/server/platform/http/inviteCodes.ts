import { randomInt } from 'node:crypto';
import { HOUR } from '../services/clock';
import type { SignedIn } from './access';
import { limitRate, networkOf, refundRate, type RateLimit } from './rateLimit';
import type { RequestScope } from './scope';

// Without 0, O, 1, I and L, which are taken for one another.
const SYMBOLS = 'ABCDEFGHJKMNPQRSTUVWXYZ23456789';

const GUESSES_PER_READER: RateLimit = { name: 'invite', max: 10, windowMs: HOUR };

export const randomCode = (length: number): string =>
  Array.from({ length }, () => SYMBOLS[randomInt(SYMBOLS.length)]).join('');

/** Counts a try at an invitation's code against the reader and their network, unless it succeeds. */
export async function withGuessLimit<T>(
  { context, reader, address }: RequestScope & SignedIn,
  attempt: () => Promise<T>,
): Promise<T> {
  const max = context.settings.RAFTA_CODES_PER_HOUR;
  const limits: [RateLimit, string][] = [
    [GUESSES_PER_READER, reader.id],
    [{ name: 'invite-network', max, windowMs: HOUR }, networkOf(address)],
  ];
  for (const [limit, subject] of limits) await limitRate(context, limit, subject);
  const result = await attempt();
  for (const [limit, subject] of limits) await refundRate(context, limit, subject);
  return result;
}

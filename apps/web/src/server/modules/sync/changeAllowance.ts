import { LIMITS } from '@rafta/types';
import type { LibraryRow } from '../../platform/db/tables/sync';
import { HttpError } from '../../platform/http/HttpError';
import { DAY } from '../../platform/services/clock';

const PERIOD_MS = 30 * DAY;

type Allowance = Pick<LibraryRow, 'period' | 'periodChanges'>;

/** Each change leaves history for 30 days, even if it adds no record. This bounds that history. */
export function spendChanges(spent: Allowance, changes: number, now: number): Allowance {
  const period = Math.floor(now / PERIOD_MS);
  const periodChanges = (spent.period === period ? spent.periodChanges : 0) + changes;
  if (periodChanges <= LIMITS.changesPerMonth) return { period, periodChanges };
  throw new HttpError('rate_limited', 'This account has made too many changes for now.', {
    resetsAt: new Date((period + 1) * PERIOD_MS).toISOString(),
  });
}

import { LIBRARIAN_LIMITS, type Plan } from '@rafta/types';
import type { Quota } from '@rafta/types/endpoints/librarian';
import { dateOf, instantAt, periodOf, todayAt } from '../dates';

type Period = Quota['period'];

/** One day or month of the reader's calendar. Uses are counted under its name. */
interface QuotaWindow {
  name: string;
  resetsAt: string;
}

export type QuotaWindows = Record<Period, QuotaWindow>;

interface QuotaCalendar {
  timeZone: string;
  /** The windows that were open when the zone last changed. They run to their end. */
  quotaWindows: QuotaWindows | null;
}

export type Allowance = QuotaWindow & Pick<Quota, 'period' | 'limit'>;

const NAME_LENGTHS: Record<Period, number> = { day: '2027-01-07'.length, month: '2027-01'.length };

const dayAfter = (name: string): number => periodOf(name).last + 1;

function windowAt(calendar: QuotaCalendar, period: Period, now: number): QuotaWindow {
  const pinned = calendar.quotaWindows?.[period];
  if (pinned && now < Date.parse(pinned.resetsAt)) return pinned;

  const { timeZone } = calendar;
  // Further west it may still be the day that has just ended. No day is given twice.
  const day = Math.max(todayAt(now, timeZone).day, pinned ? dayAfter(pinned.name) : 0);
  const name = dateOf(day).slice(0, NAME_LENGTHS[period]);
  return { name, resetsAt: new Date(instantAt(dayAfter(name), '00:00', timeZone)).toISOString() };
}

/** The windows to pin before a reader's time zone changes. */
export const openWindows = (calendar: QuotaCalendar, now: number): QuotaWindows => ({
  day: windowAt(calendar, 'day', now),
  month: windowAt(calendar, 'month', now),
});

export function allowanceAt(calendar: QuotaCalendar, plan: Plan, now: number): Allowance {
  const period = plan === 'free' ? 'month' : 'day';
  return { ...windowAt(calendar, period, now), period, limit: LIBRARIAN_LIMITS.uses[period] };
}

export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;
export const MINUTES_PER_DAY = 24 * 60;

/** A calendar day, counted from 1 January 1970. No clock change makes one longer or shorter. */
export type Day = number;

/** The day of "2027-01-07". A month or a year gives its first day. */
export const dayOf = (date: string): Day => Date.parse(date) / DAY_MS;

export const dateOf = (day: Day): string => new Date(day * DAY_MS).toISOString().slice(0, 10);

/** Weeks start on Monday. */
export const weekStartOf = (day: Day): Day => day - ((new Date(day * DAY_MS).getUTCDay() + 6) % 7);

/** Adds months to the month of `date`, and gives it as "2027-01". */
export function monthAfter(date: string, months: number): string {
  const moved = new Date(date.slice(0, 7));
  moved.setUTCMonth(moved.getUTCMonth() + months);
  return moved.toISOString().slice(0, 7);
}

/** Both ends are included. */
export interface Period {
  first: Day;
  last: Day;
}

/** All the days that "2027", "2027-01" or "2027-01-07" covers. */
export function periodOf(date: string): Period {
  const first = dayOf(date);
  if (date.length > 7) return { first, last: first };
  return { first, last: dayOf(monthAfter(date, date.length === 4 ? 12 : 1)) - 1 };
}

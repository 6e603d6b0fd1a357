import { MINUTE_MS, MINUTES_A_DAY } from './days';

// Records hold instants in one form, "2027-01-07T18:30:00.000Z", so each digit has its place.
// Reading them there is far quicker than parsing or slicing tens of thousands of them.

const ZERO = '0'.charCodeAt(0);
const TWO_ZEROS = 11 * ZERO;
const FOUR_ZEROS = 1111 * ZERO;

/** Of a stored instant, date, month or year. */
export const yearOf = (date: string): number =>
  1000 * date.charCodeAt(0) +
  100 * date.charCodeAt(1) +
  10 * date.charCodeAt(2) +
  date.charCodeAt(3) -
  FOUR_ZEROS;

const monthStarts = new Map<number, number>();

/** The minute of a stored instant, counted from 1970. */
export function minuteOf(instant: string): number {
  const month = 10 * instant.charCodeAt(5) + instant.charCodeAt(6) - TWO_ZEROS;
  const date = 10 * instant.charCodeAt(8) + instant.charCodeAt(9) - TWO_ZEROS;
  const hour = 10 * instant.charCodeAt(11) + instant.charCodeAt(12) - TWO_ZEROS;
  const minute = 10 * instant.charCodeAt(14) + instant.charCodeAt(15) - TWO_ZEROS;
  const key = 12 * yearOf(instant) + month;
  let start = monthStarts.get(key);
  if (start === undefined) {
    start = Date.parse(instant.slice(0, 7)) / MINUTE_MS;
    monthStarts.set(key, start);
  }
  return start + (date - 1) * MINUTES_A_DAY + hour * 60 + minute;
}

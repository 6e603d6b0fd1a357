import { memoize } from 'es-toolkit';
import { dateOf, DAY_MS, MINUTE_MS, type Day } from './days';

// Zones are named here because Hermes keeps Date's offset from launch, which travel makes stale.

const WEEK_MS = 7 * DAY_MS;

const offsetsIn = memoize((timeZone: string) => {
  const clock = new Intl.DateTimeFormat('en-US', {
    timeZone,
    hour12: false,
    year: 'numeric',
    month: 'numeric',
    day: 'numeric',
    hour: 'numeric',
    minute: 'numeric',
  });
  function offsetAt(instant: number): number {
    // Hermes on iOS mislabels the pieces of formatToParts.
    const numbers = clock.format(instant).match(/\d+/g)?.map(Number) ?? [];
    const [month = 1, day = 1, year = 0, hour = 0, minute = 0] = numbers;
    const wall = Date.UTC(year, month - 1, day, hour % 24, minute);
    return wall / MINUTE_MS - Math.floor(instant / MINUTE_MS);
  }
  // Intl is slow, so it is asked about an instant only in a week when the clocks changed.
  const offsetAtWeekStart = memoize((week: number) => offsetAt(week * WEEK_MS));
  return (instant: number): number => {
    const week = Math.floor(instant / WEEK_MS);
    const offset = offsetAtWeekStart(week);
    return offset === offsetAtWeekStart(week + 1) ? offset : offsetAt(instant);
  };
});

/** Minutes east of UTC. */
export const utcOffsetAt = (instant: number, zone: string): number => offsetsIn(zone)(instant);

/** The current day in the reader's time zone. */
export interface Today {
  day: Day;
  date: string;
  zone: string;
}

export function todayAt(instant: number, zone: string): Today {
  const day = Math.floor((instant + utcOffsetAt(instant, zone) * MINUTE_MS) / DAY_MS);
  return { day, date: dateOf(day), zone };
}

/** The instant of a local "HH:mm". A time skipped by daylight saving moves later by the gap. */
export function instantAt(day: Day, time: string, zone: string): number {
  const wall = Date.parse(`${dateOf(day)}T${time}:00Z`);
  const before = utcOffsetAt(wall - DAY_MS, zone);
  const fitting = [before, utcOffsetAt(wall + DAY_MS, zone)].find(
    (offset) => utcOffsetAt(wall - offset * MINUTE_MS, zone) === offset,
  );
  return wall - (fitting ?? before) * MINUTE_MS;
}

/** The next `count` instants at which the local time is "HH:mm". */
export function dailyInstants(time: string, after: number, zone: string, count: number): number[] {
  const { day } = todayAt(after, zone);
  const first = instantAt(day, time, zone) > after ? day : day + 1;
  return Array.from({ length: count }, (_, index) => instantAt(first + index, time, zone));
}

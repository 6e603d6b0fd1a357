export { DAY_MS as DAY, HOUR_MS as HOUR, MINUTE_MS as MINUTE } from '@rafta/logic/dates';

export interface Clock {
  /** Epoch milliseconds. */
  now(): number;
}

export const systemClock: Clock = { now: () => Date.now() };

/** Now, or so many milliseconds from now, as instants are stored. */
export const instantFrom = (clock: Clock, laterBy = 0): string =>
  new Date(clock.now() + laterBy).toISOString();

export interface Clock {
  /** Epoch milliseconds. */
  now(): number;
}

export const MINUTE = 60_000;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;

export const systemClock: Clock = { now: () => Date.now() };

/** Now, or so many milliseconds from now, as instants are stored. */
export const instantFrom = (clock: Clock, laterBy = 0): string =>
  new Date(clock.now() + laterBy).toISOString();

import { blend, skies, type Sky } from '@rafta/tokens';
import { mapValues } from 'es-toolkit';

export interface Daylight extends Sky {
  /** From 0 at night to 1 by day. */
  brightness: number;
}

const BRIGHTNESS = { night: 0, dawn: 0.6, day: 1, dusk: 0.4 } as const;

const HOURS: readonly (readonly [hour: number, sky: keyof typeof skies])[] = [
  [5, 'night'],
  [7, 'dawn'],
  [9, 'day'],
  [16.5, 'day'],
  [19, 'dusk'],
  [21, 'night'],
];

/** The light at a minute of the local day. */
export function daylightAt(minute: number): Daylight {
  const hour = minute / 60;
  const [start, before] = HOURS.filter(([at]) => at <= hour).at(-1) ?? [0, 'night'];
  const [end, after] = HOURS.find(([at]) => at > hour) ?? [24, 'night'];
  const part = (hour - start) / (end - start);
  return {
    ...mapValues(skies[before], (color, name) => blend(color, skies[after][name], part)),
    brightness: BRIGHTNESS[before] + (BRIGHTNESS[after] - BRIGHTNESS[before]) * part,
  };
}

/** Degrees clockwise from twelve. */
export const clockHands = (minute: number): { hour: number; minute: number } => ({
  hour: (minute % 720) / 2,
  minute: (minute % 60) * 6,
});

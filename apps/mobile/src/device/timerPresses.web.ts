import type { TimerPress } from '@rafta/logic/reading';

/** A page has no lock screen to be paused from. */
export const readTimerPresses = (): Promise<TimerPress[]> => Promise.resolve([]);

export const removeTimerPresses: (presses: readonly TimerPress[]) => Promise<void> = () =>
  Promise.resolve();

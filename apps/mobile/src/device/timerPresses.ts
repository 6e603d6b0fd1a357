import type { TimerPress } from '@rafta/logic/reading';
import RaftaSystem from './specs/NativeRaftaSystem';

// Neither rejects: the timer must work without the lock screen, and a leftover press is harmless.

/** Presses of the Live Activity's pause button that the timer has not stored yet. */
export const readTimerPresses = (): Promise<TimerPress[]> =>
  RaftaSystem.readTimerPresses().then(
    (presses) => presses.map((json): TimerPress => JSON.parse(json)),
    () => [],
  );

export async function removeTimerPresses(presses: readonly TimerPress[]): Promise<void> {
  await Promise.allSettled(presses.map(({ id }) => RaftaSystem.removeTimerPress(id)));
}

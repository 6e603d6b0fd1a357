import type { TimerPress } from '@rafta/logic/widgets';
import RaftaSystem from './specs/NativeRaftaSystem';

// Neither fails: the timer must work without its lock screen, and a press left behind is harmless.

/** Presses of the Live Activity's pause button that the timer has not stored yet. */
export const readTimerPresses = (): Promise<TimerPress[]> =>
  RaftaSystem.readTimerPresses().then(
    (presses) => presses.map((json): TimerPress => JSON.parse(json)),
    () => [],
  );

export async function removeTimerPresses(presses: readonly TimerPress[]): Promise<void> {
  await Promise.allSettled(presses.map(({ id }) => RaftaSystem.removeTimerPress(id)));
}

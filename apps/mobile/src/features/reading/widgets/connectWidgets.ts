import { STREAK_ENTITIES, withPresses } from '@rafta/logic/reading';
import { debounce, limitAsync } from 'es-toolkit';
import { AppState, Platform } from 'react-native';
import { readTimerPresses, removeTimerPresses } from '@/device/timerPresses';
import { showActivity, showSnapshot } from '@/device/widgets';
import { activeReplica, onReplicaChange } from '@/state/activeReplica';
import { currentLibrary } from '@/state/records';
import { useSession } from '@/state/session';
import { useSettings } from '@/state/settings';
import { amendTimer, useTimer } from '@/state/timer';
import { currentToday, useToday } from '@/state/today';
import { activityOf, snapshotOf } from './snapshot';
import { useLockScreenGoal } from './lockScreenGoal';

const SHOWN_ENTITIES = ['book', 'read', 'quote', ...STREAK_ENTITIES] as const;
/** Keeps the work out of the frame that answers a tap, and lets a burst of changes write once. */
const DEBOUNCE_MS = 300;

const isSignedOut = (): boolean => useSession.getState().phase === 'signedOut';

/** Until the library has loaded, the widgets keep their last snapshot. */
const isLoaded = (): boolean =>
  useTimer.getState().loaded && SHOWN_ENTITIES.every((kind) => activeReplica()?.loaded.has(kind));

async function updateWidgets(): Promise<void> {
  if (isSignedOut()) return showSnapshot(null);
  if (!isLoaded()) return;
  await showSnapshot(
    snapshotOf(currentLibrary(), currentToday(), {
      accent: useSettings.getState().accent,
      goalOnLockScreen: useLockScreenGoal.getState().on,
      timedBookId: useTimer.getState().timer?.bookId,
    }),
  );
}

/** Any timer update applies pending presses first. Presses that change nothing are removed. */
async function applyPresses(): Promise<void> {
  const presses = await readTimerPresses();
  const { timer } = useTimer.getState();
  if (withPresses(timer, presses) === timer) await removeTimerPresses(presses);
  else await amendTimer((caughtUp) => caughtUp);
}

async function updateActivity(): Promise<void> {
  if (Platform.OS !== 'ios') return;
  if (isSignedOut()) return showActivity(null);
  if (useTimer.getState().loaded) await applyPresses();
  if (!isLoaded()) return;
  const { timer } = useTimer.getState();
  const { accent } = useSettings.getState();
  await showActivity(timer && activityOf(currentLibrary(), timer, currentToday(), accent));
}

/**
 * Keeps the widgets and the Live Activity true. It runs without a screen and whoever is signed in,
 * so that a start that finds nobody also clears what a killed app left behind.
 */
export function connectWidgets(): void {
  // What the system refuses, as it does a Live Activity from the background, is tried next time.
  const update = limitAsync(async (): Promise<void> => {
    await useLockScreenGoal.loaded;
    await Promise.allSettled([updateWidgets(), updateActivity()]);
  }, 1);
  const updateSoon = debounce(update, DEBOUNCE_MS);

  onReplicaChange(updateSoon);
  for (const store of [useSettings, useLockScreenGoal, useToday]) store.subscribe(updateSoon);
  // The reader may lock the phone straight after these, and timers stop in the background.
  for (const store of [useSession, useTimer]) store.subscribe(update);
  AppState.addEventListener('change', update);
}

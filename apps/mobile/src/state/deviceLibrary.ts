import { DeviceLibrary } from '@rafta/logic/start';
import { createAsyncStorage, type AsyncStorage } from '@react-native-async-storage/async-storage';
import { debounce, delay, noop } from 'es-toolkit';
import { create } from 'zustand';
import { isInBackground, onBackground } from '@/device/foreground';
import { createYielder } from '@/lib/scheduler';
import { version } from '../../package.json';
import { activeReplica, notifyListeners, onReplicaChange } from './activeReplica';
import { useSession } from './session';
import { accountDatabase } from './storage';

/** Loading stands back while screens are reading the library, and for this long afterwards. */
const STAND_BACK_MS = 150;
/** While a screen waits for the records, only a spinner needs frames. */
const HURRIED_SLICE_MS = 50;
/** Lets a burst of changes, and the sync that follows it, go into the snapshot together. */
const SETTLE_MS = 500;

/** For this long after it is drawn, the first screen is still filling in. */
export const FIRST_SCREEN_MS = 300;

/** Pending while screens are reading from a snapshot. Other work stands back until then. */
let reading: Promise<void> | undefined;
export const untilScreensRest = async (): Promise<void> => reading;

let waitingScreens = 0;
let wakeLoading = noop;
const untilHurried = (): Promise<void> => new Promise((resolve) => (wakeLoading = resolve));
let hurried = untilHurried();

/** Loading stands back for nothing until the returned function is called. */
export function hurryLoading(): () => void {
  waitingScreens += 1;
  wakeLoading();
  hurried = untilHurried();
  return () => void (waitingScreens -= 1);
}

/** Whether a screen or a save is waiting for the records. */
export function isLoadingHurried(): boolean {
  const replica = activeReplica();
  return replica?.isLoaded === false && (waitingScreens > 0 || replica.isLoadUrgent);
}

/** Rises whenever more of a starting library can be read. */
export const useArrivals = create(() => 0);
const countArrival = (): void => useArrivals.setState((count) => count + 1);

export let markDrawn: () => void;
const drawn = new Promise<void>((resolve) => (markDrawn = resolve));

const snapshotStorage = (userId: string): AsyncStorage => createAsyncStorage(`snapshot-${userId}`);

export const eraseSnapshot = (userId: string): Promise<void> => snapshotStorage(userId).clear();

/** Resolves once screens can read the library. Its records may go on loading behind them. */
export async function openLibrary(userId: string): Promise<DeviceLibrary> {
  const yieldToFrames = createYielder();
  const yieldSeldom = createYielder(undefined, HURRIED_SLICE_MS);
  let isRead = false;
  let isStarting = false;
  let opened: DeviceLibrary | undefined = undefined;
  const isActive = (): boolean => activeReplica() === opened?.replica;

  async function untilUnread(): Promise<void> {
    while (isRead || opened?.isFetching) {
      isRead = false;
      await delay(STAND_BACK_MS);
    }
    reading = undefined;
  }

  function onEarlyRead(): void {
    isRead = true;
    reading ??= untilUnread();
  }

  function pause(): Promise<void> {
    if (waitingScreens > 0) return yieldSeldom();
    return reading && !isLoadingHurried() ? Promise.race([reading, hurried]) : yieldToFrames();
  }

  async function loadBehindScreens(starting: DeviceLibrary): Promise<void> {
    const remember = (): void => void starting.rememberFirstReads().catch(noop);
    // A start in the background draws nothing.
    if (!isInBackground()) {
      reading = drawn
        .then(() => delay(FIRST_SCREEN_MS))
        .then(remember)
        .then(untilUnread);
      await Promise.race([reading.then(remember), hurried]);
    }
    await starting.replica.loadRest().catch((failure: unknown) => {
      if (isActive()) useSession.setState({ phase: 'failed', failure });
    });
  }

  opened = await DeviceLibrary.open({
    storage: createAsyncStorage(accountDatabase(userId)),
    snapshotStorage: snapshotStorage(userId),
    release: version,
    now: () => Date.now(),
    pause,
    onEarlyRead,
    onFetched: countArrival,
    onChange: (updates) => {
      if (isActive()) notifyListeners(updates);
      if (isStarting) countArrival();
      if (opened?.replica.isLoaded) isStarting = false;
    },
  });
  isStarting = !opened.replica.isLoaded;
  if (isStarting) void loadBehindScreens(opened);
  return opened;
}

/** Keeps the snapshot in step with the replica. Returns a function that stops it. */
export function keepSnapshot(opened: DeviceLibrary): () => Promise<void> {
  const stopping = new AbortController();
  const { signal } = stopping;
  let writing = Promise.resolve();
  // Without a snapshot the next start is only slower, so the reader is not told of a failure.
  const write = (): void => void (writing = opened.keepSnapshot(createYielder(signal)).catch(noop));
  const writeSoon = debounce(write, SETTLE_MS, { signal });
  const stops = [onReplicaChange(writeSoon), onBackground(writeSoon.flush)];
  writeSoon();
  return () => {
    for (const stop of stops) stop();
    stopping.abort();
    return writing;
  };
}

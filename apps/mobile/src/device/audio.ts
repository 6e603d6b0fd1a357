import { limitAsync, once } from 'es-toolkit';
import TrackPlayer, {
  AppKilledPlaybackBehavior,
  Capability,
  Event,
  IOSCategoryOptions,
  RepeatMode,
} from 'react-native-track-player';
import { RECORDINGS } from './recordings';

export interface Loop {
  mix: string;
  /** What the system's player calls it. */
  title: string;
}

let hasPlayer = false;
let requested: Loop | null = null;

const registerRemoteControls = once(() =>
  TrackPlayer.registerPlaybackService(() => async () => {
    TrackPlayer.addEventListener(Event.RemotePlay, () => void TrackPlayer.play());
    TrackPlayer.addEventListener(Event.RemotePause, () => void TrackPlayer.pause());
  }),
);

async function createPlayer(): Promise<void> {
  registerRemoteControls();
  await TrackPlayer.setupPlayer({
    autoHandleInterruptions: true,
    // Plays alongside the reader's own music, and leaves the dynamic island to the timer.
    iosCategoryOptions: [IOSCategoryOptions.MixWithOthers],
  });
  hasPlayer = true;
  const capabilities = [Capability.Play, Capability.Pause];
  await TrackPlayer.updateOptions({
    capabilities,
    compactCapabilities: capabilities,
    android: {
      appKilledPlaybackBehavior: AppKilledPlaybackBehavior.StopPlaybackAndRemoveNotification,
    },
  });
}

async function change(loop: Loop | null): Promise<void> {
  if (loop !== requested) return;
  if (hasPlayer) await TrackPlayer.reset();
  if (!loop) return;
  if (!hasPlayer) await createPlayer();
  // `add` resolves a bundled asset, although its type admits only an address.
  await TrackPlayer.add({ url: RECORDINGS[loop.mix] as unknown as string, title: loop.title });
  await TrackPlayer.setRepeatMode(RepeatMode.Track);
  if (loop === requested) await TrackPlayer.play();
}

const queueChange = limitAsync(change, 1);

/** Loops one recording, or stops with null. The player is created on first use. */
export function playLoop(loop: Loop | null): Promise<void> {
  requested = loop;
  return queueChange(loop);
}

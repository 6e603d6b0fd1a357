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
let wanted: Loop | null = null;

const answerSystemControls = once(() =>
  TrackPlayer.registerPlaybackService(() => async () => {
    TrackPlayer.addEventListener(Event.RemotePlay, () => void TrackPlayer.play());
    TrackPlayer.addEventListener(Event.RemotePause, () => void TrackPlayer.pause());
  }),
);

async function createPlayer(): Promise<void> {
  answerSystemControls();
  await TrackPlayer.setupPlayer({
    autoHandleInterruptions: true,
    // A fire can crackle under the reader's own music, and the timer keeps the dynamic island.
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
  if (loop !== wanted) return;
  if (hasPlayer) await TrackPlayer.reset();
  if (!loop) return;
  if (!hasPlayer) await createPlayer();
  // `add` resolves a bundled asset, although its type admits only an address.
  await TrackPlayer.add({ url: RECORDINGS[loop.mix] as unknown as string, title: loop.title });
  await TrackPlayer.setRepeatMode(RepeatMode.Track);
  if (loop === wanted) await TrackPlayer.play();
}

const changeInTurn = limitAsync(change, 1);

/** Plays one recording over and over, or with null nothing. The first sound creates the player. */
export function playLoop(loop: Loop | null): Promise<void> {
  wanted = loop;
  return changeInTurn(loop);
}

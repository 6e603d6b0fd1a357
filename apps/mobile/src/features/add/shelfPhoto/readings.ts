import { matchSpines, shelfAdvice, type SeenSpine, type SpineCandidate } from '@rafta/logic/spines';
import { Platform } from 'react-native';
import { create } from 'zustand';
import { turnPhoto } from '@/device/photoPixels';
import { discardPhoto } from '@/device/photos';
import type { Photo } from '@/device/photoTypes';
import { readShelf } from '@/device/shelfReading';
import { runTask } from '@/lib/scheduler';
import { useSession } from '@/state/session';

/** The rest of the bar is for matching. */
const ENGINE_SHARE = 0.95;

export type Advice = NonNullable<ReturnType<typeof shelfAdvice>> | 'failed' | 'failedInBrowser';

type Reading = { photo: Photo; progress: number; cancel: () => void } | { advice: Advice };

/** The photo that is being read for each shelf, or what was wrong with the last. It outlives the screen. */
export const useReadings = create<Record<string, Reading | undefined>>(() => ({}));

export function cancelReading(key: string): void {
  const reading = useReadings.getState()[key];
  if (reading && 'cancel' in reading) reading.cancel();
  useReadings.setState({ [key]: undefined });
}

/** Work on a photo belongs to the account that took it. */
export function onAccountChange(forget: () => void): void {
  useSession.subscribe(({ user }, before) => user?.id !== before.user?.id && forget());
}

onAccountChange(() => Object.keys(useReadings.getState()).forEach(cancelReading));

interface Request<Candidate extends SpineCandidate> {
  /** A quarter turn stands a pile's books up, with the lowest at the left. */
  isPile?: boolean;
  books: () => { candidates: readonly Candidate[]; expected?: readonly Candidate[] };
  /** Takes the photo over, and the turned one that the outlines are in. Otherwise both are discarded. */
  onRead: (spines: SeenSpine<Candidate>[], upright: Photo, signal: AbortSignal) => unknown;
}

export async function readSpines<Candidate extends SpineCandidate>(
  key: string,
  photo: Photo,
  { isPile, books, onRead }: Request<Candidate>,
): Promise<void> {
  cancelReading(key);
  const controller = new AbortController();
  const { signal } = controller;
  const show = (reading?: Reading): void => {
    if (!signal.aborted) useReadings.setState({ [key]: reading });
  };
  const onProgress = (fraction: number): void =>
    show({ photo, progress: fraction * ENGINE_SHARE, cancel: () => controller.abort() });
  let unwanted = [photo];
  try {
    onProgress(0);
    const upright = isPile ? await turnPhoto(photo, 1) : photo;
    unwanted.push(upright);
    const reading = await readShelf(upright, { signal, onProgress });
    const { candidates, expected } = books();
    const spines = await runTask(matchSpines(reading, candidates, expected), signal);
    const advice = shelfAdvice(reading, spines);
    if (spines.some(({ match }) => match || !advice)) {
      await onRead(spines, upright, signal);
      unwanted = [];
    }
    show(advice ? { advice } : undefined);
  } catch {
    // A browser fetches the engine on first use.
    show({ advice: Platform.OS === 'web' ? 'failedInBrowser' : 'failed' });
  }
  unwanted.forEach(discardPhoto);
}

import { JUDGED_SIDE } from '@rafta/logic/pictures';
import { layOutShelf, type ShelfReading } from '@rafta/logic/spines';
import { runTask } from '@/lib/scheduler';
import { readPixels } from './photoPixels';
import type { Photo, ReadingOptions } from './photoTypes';
import { readSpineText } from './spineText';

const TEXT_SHARE = 0.92;

/** Reads a shelf's photo on the device. Rejects when `signal` aborts. */
export async function readShelf(
  photo: Photo,
  { signal, onProgress }: ReadingOptions = {},
): Promise<ShelfReading> {
  const lines = await readSpineText(photo, {
    signal,
    onProgress: (done) => onProgress?.(done * TEXT_SHARE),
  });
  const pixels = await readPixels(photo, JUDGED_SIDE);
  const reading = await runTask(layOutShelf(photo, lines, pixels), signal);
  onProgress?.(1);
  return reading;
}

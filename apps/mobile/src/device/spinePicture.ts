import type { Quad } from '@rafta/logic/pictures';
import { cutSpine, SPINE_QUALITY } from '@rafta/logic/spines';
import { runTask } from '@/lib/scheduler';
import { readPixels, savePixels } from './photoPixels';
import { discardPhoto } from './photos';
import type { Photo } from './photoTypes';

/** Each outline as a small upright picture in a temporary file. */
export async function cutSpines(
  photo: Photo,
  outlines: readonly Quad[],
  signal?: AbortSignal,
): Promise<Photo[]> {
  const pixels = await readPixels(photo, Infinity);
  const spines: Photo[] = [];
  try {
    for (const outline of outlines) {
      const spine = await runTask(cutSpine(pixels, outline), signal);
      spines.push(await savePixels(spine, SPINE_QUALITY));
    }
    return spines;
  } catch (error) {
    spines.forEach(discardPhoto);
    throw error;
  }
}

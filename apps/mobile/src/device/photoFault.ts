import { JUDGED_SIDE, judgePhoto, type PhotoFault } from '@rafta/logic/pictures';
import { readPixels } from './photoPixels';
import type { Photo } from './photoTypes';

/** For advice after a photo has given little. It is no reason to refuse one. */
export async function photoFault(photo: Photo): Promise<PhotoFault | null> {
  return judgePhoto(await readPixels(photo, JUDGED_SIDE));
}

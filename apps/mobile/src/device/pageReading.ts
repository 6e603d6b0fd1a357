import { recognisePage, type ImprintLine } from '@rafta/logic/imprint';
import { readPixels, savePixels, turnPhoto } from './photoPixels';
import { discardPhoto } from './photos';
import { PHOTO_QUALITY, type Photo, type ReadingOptions } from './photoTypes';
import { readSpineText } from './spineText';
import { recogniseLines } from './textRecognition';

/** Reads a title page, an imprint page or a back cover on the device. An abort starts no further engine. */
export function readPage(
  photo: Photo,
  { signal, ...options }: ReadingOptions & { seeksIsbn?: boolean },
): Promise<ImprintLine[]> {
  return recognisePage(
    {
      async readPrint(turns, onProgress) {
        if (turns === 0) return recogniseLines(photo.uri, { signal, onProgress });
        const copy = await turnPhoto(photo, turns);
        return recogniseLines(copy.uri, { signal, onProgress }).finally(() => discardPhoto(copy));
      },
      async readScattered(onProgress, side) {
        if (signal?.aborted) return [];
        if (!side) return readSpineText(photo, { signal, onProgress });
        const scale = side / Math.max(photo.width, photo.height);
        const [width, height] = [Math.round(photo.width * scale), Math.round(photo.height * scale)];
        const pixels = await readPixels({ ...photo, width, height }, side);
        const copy = await savePixels(pixels, PHOTO_QUALITY);
        return readSpineText(copy, { signal, onProgress }).finally(() => discardPhoto(copy));
      },
    },
    options,
  );
}

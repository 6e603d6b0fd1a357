import { recognisePage, type ImprintLine } from '@rafta/logic/imprint';
import { turnPhoto } from './photoPixels';
import { discardPhoto } from './photos';
import type { Photo, ReadingOptions } from './photoTypes';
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
      readScattered: async (onProgress) =>
        signal?.aborted ? [] : readSpineText(photo, { signal, onProgress }),
    },
    options,
  );
}

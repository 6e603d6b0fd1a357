import {
  cornersOf,
  mapQuad,
  pointIn,
  turnQuad,
  UPRIGHT,
  type Quad,
  type Turns,
} from '@rafta/logic/pictures';
import type { TextLine } from '@rafta/logic/spines';
import TextRecognition, { type Frame } from '@react-native-ml-kit/text-recognition';
import { turnPhoto } from './photoPixels';
import { discardPhoto } from './photos';
import type { Photo, ReadingOptions } from './photoTypes';

/** On iOS, ML Kit reads only level text. Spines run down, up and across. */
const VIEWS: readonly Turns[] = [3, 1, 0];

const cornersOfFrame = ({ left, top, width, height }: Frame): Quad =>
  UPRIGHT.quad({ left, top, right: left + width, bottom: top + height });

async function readTurned(photo: Photo, turns: Turns): Promise<TextLine[]> {
  const view = turnQuad(cornersOf(photo), turns);
  const copy = await turnPhoto(photo, turns);
  const { blocks } = await TextRecognition.recognize(copy.uri).finally(() => discardPhoto(copy));
  return blocks
    .flatMap(({ lines }) => lines)
    .flatMap(({ text, cornerPoints, frame }) => {
      const inCopy = cornerPoints ?? (frame && cornersOfFrame(frame));
      if (!inCopy) return [];
      const corners = mapQuad(inCopy, ({ x, y }) => pointIn(view, x / copy.width, y / copy.height));
      return { text, corners };
    });
}

/** The lines of text in a photo, whichever way they run. Rejects when `signal` aborts. */
export async function readSpineText(
  photo: Photo,
  { signal, onProgress }: ReadingOptions,
): Promise<TextLine[]> {
  const lines: TextLine[] = [];
  const errors: unknown[] = [];
  for (const [index, turns] of VIEWS.entries()) {
    // On iOS, a picture with no level text may be refused.
    await readTurned(photo, turns).then(
      (found) => lines.push(...found),
      (error: unknown) => errors.push(error),
    );
    onProgress?.((index + 1) / VIEWS.length);
    if (signal?.aborted) throw new Error('The reading was cancelled.');
  }
  if (errors.length === VIEWS.length) throw errors[0];
  return lines;
}

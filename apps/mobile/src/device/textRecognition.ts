import type { FoundLine } from '@rafta/logic/writing';
import TextRecognition, { type TextLine } from '@react-native-ml-kit/text-recognition';
import { File } from 'expo-file-system';
import type { ReadingOptions } from './photoTypes';

/**
 * Prefers corner points, which follow a slanted line, to the frame. With neither, keeps the order.
 */
function toFoundLine({ text, cornerPoints, frame }: TextLine, index: number): FoundLine {
  if (cornerPoints) {
    const [top, , end, start] = cornerPoints;
    return { text, start, end, height: Math.hypot(start.x - top.x, start.y - top.y) };
  }
  const { left, top, width, height } = frame ?? { left: 0, top: index, width: 1, height: 1 };
  const y = top + height;
  return { text, start: { x: left, y }, end: { x: left + width, y }, height };
}

/** Reads a picture's text on the device. ML Kit can't be stopped, and tells only when it is done. */
export async function recogniseLines(
  uri: string,
  { onProgress }: ReadingOptions = {},
): Promise<FoundLine[]> {
  // ML Kit would download any other address, and on iOS does not check that a file is there.
  if (!uri.startsWith('file://') || !new File(uri).exists) throw new Error('No such picture.');
  const { blocks } = await TextRecognition.recognize(uri);
  onProgress?.(1);
  return blocks.flatMap(({ lines }) => lines).map(toFoundLine);
}

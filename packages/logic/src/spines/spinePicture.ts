import { sizeOf, straighten, type Pixels, type Quad } from '../pictures';

/** Sharp on a phone's bookcase. The area keeps a thick book's picture small too. */
const MAX_HEIGHT = 560;
const MAX_AREA = 50_000;
const MIN_SIDE = 8;

/** Of the JPEG, from 0 to 1. */
export const SPINE_QUALITY = 0.7;

/** A spine cut from a photo and set upright. */
export function cutSpine(photo: Pixels, outline: Quad): Generator<void, Pixels> {
  const { width, height } = sizeOf(outline);
  const scale = Math.min(1, MAX_HEIGHT / height, Math.sqrt(MAX_AREA / (width * height)));
  const scaled = (side: number): number => Math.max(MIN_SIDE, Math.round(side * scale));
  return straighten(photo, outline, { width: scaled(width), height: scaled(height) }, 2);
}

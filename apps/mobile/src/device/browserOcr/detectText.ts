import {
  cornersOf,
  fitWithin,
  Frame,
  mapQuad,
  pointIn,
  sizeOf,
  turnQuad,
  type Pixels,
  type Point,
  type Quad,
  type Turns,
} from '@rafta/logic/pictures';
import { meanBy, sumBy } from 'es-toolkit';
import type { Network } from './network';

/** The detector takes sides that are multiples of this. */
const TILE = 32;
const LIKELY_PIXEL = 0.3;
const LIKELY_LINE = 0.5;
const MIN_AREA = 24;
/** The detector marks only a line's core. This is PP-OCR's ratio for growing it back. */
const UNCLIP = 1.7;

/** The connected areas of a probability map that are likely text. It clears the map as it goes. */
function likelyAreas(map: Float32Array, width: number): Point[][] {
  const areas: Point[][] = [];
  for (let seed = 0; seed < map.length; seed++) {
    if (map[seed]! < LIKELY_PIXEL) continue;
    const area: Point[] = [];
    const waiting = [seed];
    let likelihood = 0;
    for (const at of waiting) {
      const value = map[at] ?? 0;
      if (value < LIKELY_PIXEL) continue;
      likelihood += value;
      map[at] = 0;
      const x = at % width;
      area.push({ x: x + 0.5, y: Math.floor(at / width) + 0.5 });
      waiting.push(at - width, at + width);
      if (x > 0) waiting.push(at - 1);
      if (x < width - 1) waiting.push(at + 1);
    }
    if (area.length >= MIN_AREA && likelihood / area.length >= LIKELY_LINE) areas.push(area);
  }
  return areas;
}

/** The box of the line whose core is `area`, along its main axis. A round one is left level. */
function boxAround(area: Point[]): Quad {
  const centre = { x: meanBy(area, ({ x }) => x), y: meanBy(area, ({ y }) => y) };
  const xx = sumBy(area, ({ x }) => (x - centre.x) ** 2);
  const yy = sumBy(area, ({ y }) => (y - centre.y) ** 2);
  const xy = sumBy(area, ({ x, y }) => (x - centre.x) * (y - centre.y));
  const isLong = Math.hypot(xx - yy, 2 * xy) > 0.7 * (xx + yy);
  const frame = new Frame(centre, isLong ? Math.atan2(2 * xy, xx - yy) / 2 : 0);
  const { left, top, right, bottom } = frame.bounds(area);
  const [width, height] = [right - left + 1, bottom - top + 1];
  const margin = (UNCLIP * width * height) / (2 * (width + height));
  return frame.quad({
    left: left - margin,
    top: top - margin,
    right: right + margin,
    bottom: bottom + margin,
  });
}

/** Where a photo has lines of text, when it is looked at turned and at a size. */
export async function detectText(
  detector: Network,
  photo: Pixels,
  { turns, side }: { turns: Turns; side: number },
): Promise<Quad[]> {
  const view = turnQuad(cornersOf(photo), turns);
  const fitted = fitWithin(sizeOf(view), side);
  const width = TILE * Math.ceil(fitted.width / TILE);
  const height = TILE * Math.ceil(fitted.height / TILE);
  const map = await detector(photo, view, { width, height });
  return likelyAreas(map, width).map((area) =>
    mapQuad(boxAround(area), ({ x, y }) => pointIn(view, x / width, y / height)),
  );
}

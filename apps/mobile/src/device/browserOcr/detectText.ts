import {
  areaOf,
  cornersOf,
  distance,
  Frame,
  mapQuad,
  pointIn,
  sizeOf,
  turnQuad,
  UPRIGHT,
  type Pixels,
  type Point,
  type Quad,
} from '@rafta/logic/pictures';
import { meanBy, sumBy } from 'es-toolkit';
import type { Network } from './network';

/** The detector takes sides that are multiples of this. */
const TILE = 32;
const LIKELY_PIXEL = 0.3;
const LIKELY_LINE = 0.5;
const MIN_AREA = 24;
/** The detector marks only a line's core. This is PP-OCR's ratio for growing it back. */
const UNCLIP = 1.6;
/** It often stops short of the first and last letter, so a line's ends grow this much more. */
const END_MARGIN = 1.7;

const GLANCE_PIXELS = 700_000;
/** The detector's memory grows with this: it takes about 600 MB. */
const CLOSE_PIXELS = 1_900_000;
const MAX_ZOOM = 1.4;
const ENOUGH_TO_AIM = 12;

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
  const endMargin = isLong ? END_MARGIN * margin : margin;
  return frame.quad({
    left: left - endMargin,
    top: top - margin,
    right: right + endMargin,
    bottom: bottom + margin,
  });
}

/** The lines in one part of a photo, which the detector sees with about so many pixels. */
async function detectIn(
  detector: Network,
  photo: Pixels,
  view: Quad,
  pixelCount: number,
): Promise<Quad[]> {
  const size = sizeOf(view);
  const scale = Math.min(MAX_ZOOM, Math.sqrt(pixelCount / areaOf(view)));
  const width = TILE * Math.ceil((size.width * scale) / TILE);
  const height = TILE * Math.ceil((size.height * scale) / TILE);
  const map = await detector(photo, view, { width, height });
  return likelyAreas(map, width)
    .map((area) => mapQuad(boxAround(area), ({ x, y }) => pointIn(view, x / width, y / height)))
    .sort((a, b) => areaOf(b) - areaOf(a));
}

function partAround(boxes: readonly Quad[], photo: Pixels): Quad {
  if (boxes.length < ENOUGH_TO_AIM) return cornersOf(photo);
  const { top, bottom } = UPRIGHT.bounds(boxes.flat());
  const margin = photo.height / 12;
  return UPRIGHT.quad({
    left: 0,
    top: Math.max(0, top - margin),
    right: photo.width,
    bottom: Math.min(photo.height, bottom + margin),
  });
}

/**
 * Where a photo has lines of text, the most promising first. An upright glance finds level and very
 * large letters, and where the books are. A closer look is turned, so that their spines lie level.
 */
export async function detectText(
  detector: Network,
  photo: Pixels,
  onProgress: (done: number) => void,
): Promise<Quad[]> {
  const glanced = await detectIn(detector, photo, cornersOf(photo), GLANCE_PIXELS);
  onProgress(GLANCE_PIXELS / (GLANCE_PIXELS + CLOSE_PIXELS));
  const long = glanced.filter((box) => distance(box[0], box[2]) > photo.height / 12);
  const view = turnQuad(partAround(long, photo), 1);
  return [...(await detectIn(detector, photo, view, CLOSE_PIXELS)), ...glanced];
}

import { clamp, median, sumBy } from 'es-toolkit';
import { judgePhoto, mapQuad, type Pixels, type Quad, type Size } from '../pictures';
import { between, edgesAround, endOfSpine, sideBeyond, type Edge, type Stretch } from './edges';
import { extentOf, findLanes, type Lane } from './lanes';
import { boundsOf, shelfRows, type Preview } from './rows';
import type { ShelfReading, Strip, TextLine } from './shelfReading';

/** Letters reach this share of their line's breadth from its axis. The rest is the engine's margin. */
const INK = 0.32;
/** The strengths of an edge that is surely none, and surely one. */
const NO_EDGE = 0.35;
const CLEAR_EDGE = 0.65;

/** The part of a lane that is surely spine: its own lettering, and where the shelf's usually is. */
function sureStretch(lane: Lane, usual: Stretch): Stretch {
  const { top, bottom } = extentOf(lane);
  if (lane.isLying) return { top, bottom };
  const along = (y: number): number => (y - lane.frame.origin.y) / Math.cos(lane.frame.angle);
  return { top: Math.min(top, along(usual.top)), bottom: Math.max(bottom, along(usual.bottom)) };
}

function partingFrom(before: Lane | undefined, lane: Lane, edges: Edge[], reach: number): number {
  if (before?.isLying !== lane.isLying) return 1;
  const from = lane.frame.local(before.frame.origin).x + INK * before.breadth;
  if (from < -reach) return 1;
  const strengths = edges
    .filter(({ x }) => from < x && x < -INK * lane.breadth)
    .map(({ strength }) => strength);
  return clamp((Math.max(0, ...strengths) - NO_EDGE) / (CLEAR_EDGE - NO_EDGE), 0, 1);
}

function* stripsOf(lanes: Lane[], preview: Preview): Generator<void, Omit<Strip, 'row'>[]> {
  const spans = lanes.map(({ lines }) => boundsOf(lines));
  const usual = {
    top: median(spans.map(({ top }) => top)),
    bottom: median(spans.map(({ bottom }) => bottom)),
  };
  const bookHeight = Math.max(
    (0.3 * preview.pixels.height) / preview.scale,
    ...lanes.map(extentOf).map(({ top, bottom }) => bottom - top),
  );
  const strips: Omit<Strip, 'row'>[] = [];
  for (const [index, lane] of lanes.entries()) {
    const { frame, breadth, lines } = lane;
    const reach = Math.max(1.2 * breadth, 0.17 * bookHeight);
    const sure = sureStretch(lane, usual);
    const edges = yield* edgesAround(preview, frame, sure, reach);
    const sides = [
      sideBeyond(edges, -INK * breadth, reach),
      sideBeyond(edges, INK * breadth, reach),
    ] as const;
    // Books differ in height, but all stand on the board.
    const head = extentOf(lane).top;
    const top = yield* endOfSpine(preview, frame, sides, head, sure.top - bookHeight / 2);
    const foot = sure.bottom;
    const bottom = yield* endOfSpine(preview, frame, sides, foot, foot + bookHeight / 2);
    strips.push({
      lines,
      outline: between(frame, ...sides, { top, bottom }),
      parting: partingFrom(lanes[index - 1], lane, edges, reach),
    });
  }
  return strips;
}

const keptInside = (quad: Quad, { width, height }: Size): Quad =>
  mapQuad(quad, ({ x, y }) => ({ x: clamp(x, 0, width), y: clamp(y, 0, height) }));

/** Finds the spines around a photo's text. `pixels` is a copy of it that fits `JUDGED_SIDE`. */
export function* layOutShelf(
  photo: Size,
  lines: readonly TextLine[],
  pixels: Pixels,
): Generator<void, ShelfReading> {
  const preview = { pixels, scale: pixels.width / photo.width };
  const lettered = lines.filter(({ text }) => /[\p{L}\p{N}]/u.test(text));
  const strips: Strip[] = [];
  for (const rowLines of yield* shelfRows(lettered, preview)) {
    const row = (strips.at(-1)?.row ?? -1) + 1;
    // A letter or two by themselves are mostly ornaments, misread.
    const lanes = (yield* findLanes(rowLines, photo.height)).filter(
      (lane) => sumBy(lane.lines, ({ text }) => text.length) > 2,
    );
    for (const strip of yield* stripsOf(lanes, preview)) {
      strips.push({ ...strip, row, outline: keptInside(strip.outline, photo) });
    }
  }
  yield;
  return { width: photo.width, height: photo.height, strips, fault: judgePhoto(pixels) };
}

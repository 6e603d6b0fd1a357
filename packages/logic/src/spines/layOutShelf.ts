import { clamp, median, sumBy } from 'es-toolkit';
import { areaOf, judgePhoto, type Pixels, type Size } from '../pictures';
import {
  between,
  clearOfLettering,
  edgesAround,
  endOfSpine,
  sideBeyond,
  type Edge,
  type Stretch,
} from './edges';
import { extentOf, findLanes, type Lane } from './lanes';
import { boundsOf, shelfRows, type Preview } from './rows';
import type { ShelfReading, Strip, TextLine } from './shelfReading';

/** Letters reach this share of their line's breadth from its axis. The rest is the engine's margin. */
const INK = 0.32;
/** The strengths of an edge that is surely none, and surely one. */
const NO_EDGE = 0.35;
const CLEAR_EDGE = 0.65;
/** A foot that is this share of a book's height away from its neighbours' was found wrongly. */
const OFF_BOARD = 0.1;
const NEIGHBOURS = 4;

const near = <Item>(items: readonly Item[], index: number): Item[] =>
  items.slice(Math.max(0, index - NEIGHBOURS), index + NEIGHBOURS + 1);

/** How far down a standing lane a height in the photo is. */
const alongLane = ({ frame }: Lane, y: number): number =>
  (y - frame.origin.y) / Math.cos(frame.angle);

/** The part of a lane that is surely spine: its own lettering, and where the shelf's usually is. */
function sureStretch(lane: Lane, usual: Stretch): Stretch {
  const { top, bottom } = extentOf(lane);
  if (lane.isLying) return { top, bottom };
  return {
    top: Math.min(top, alongLane(lane, usual.top)),
    bottom: Math.max(bottom, alongLane(lane, usual.bottom)),
  };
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
  const found = [];
  for (const [index, lane] of lanes.entries()) {
    const { frame, breadth } = lane;
    const reach = Math.max(1.2 * breadth, 0.17 * bookHeight);
    const sure = sureStretch(lane, usual);
    const edges = clearOfLettering(
      yield* edgesAround(preview, frame, sure, reach),
      frame,
      near(lanes, index).flatMap(({ lines }) => lines),
    );
    const sides = [
      sideBeyond(edges, -INK * breadth, reach),
      sideBeyond(edges, INK * breadth, reach),
    ] as const;
    // Books differ in height, but all stand on the board.
    const head = extentOf(lane).top;
    const top = yield* endOfSpine(preview, frame, sides, head, sure.top - bookHeight / 2);
    const foot = sure.bottom;
    const bottom = yield* endOfSpine(preview, frame, sides, foot, foot + 0.4 * bookHeight);
    const parting = partingFrom(lanes[index - 1], lane, edges, reach);
    found.push({ lane, sides, top, bottom, parting });
  }

  const feet = found.map(({ lane, bottom }) => lane.frame.point(0, bottom).y);
  return found.flatMap(({ lane, sides, top, bottom, parting }, index) => {
    const boardY = median(near(feet, index));
    // Such as a label on the board.
    const standing = near(lanes, index).filter(({ isLying }) => !isLying);
    if (standing.length > NEIGHBOURS && spans[index]!.top > boardY) return [];
    const board = Math.max(alongLane(lane, boardY), extentOf(lane).bottom);
    const isAstray = !lane.isLying && Math.abs(bottom - board) > OFF_BOARD * bookHeight;
    const outline = between(lane.frame, ...sides, { top, bottom: isAstray ? board : bottom });
    return { lines: lane.lines, outline, parting };
  });
}

/** Finds the spines around a photo's text. `pixels` is a copy of it that fits `JUDGED_SIDE`. */
export function* layOutShelf(
  photo: Size,
  lines: readonly TextLine[],
  pixels: Pixels,
): Generator<void, ShelfReading> {
  const preview = { pixels, scale: pixels.width / photo.width };
  const lettered = lines.filter(
    ({ text, corners }) => /[\p{L}\p{N}]/u.test(text) && areaOf(corners) > 1,
  );
  const strips: Strip[] = [];
  for (const rowLines of yield* shelfRows(lettered, preview)) {
    const row = (strips.at(-1)?.row ?? -1) + 1;
    // A letter or two by themselves are mostly ornaments, misread.
    const lanes = (yield* findLanes(rowLines, photo.height)).filter(
      (lane) => sumBy(lane.lines, ({ text }) => text.length) > 2,
    );
    for (const strip of yield* stripsOf(lanes, preview)) {
      strips.push({ ...strip, row });
    }
  }
  yield;
  return { width: photo.width, height: photo.height, strips, fault: judgePhoto(pixels) };
}

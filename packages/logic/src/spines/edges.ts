import { clamp, maxBy } from 'es-toolkit';
import {
  angleOf,
  centreOf,
  colourGap,
  scaleQuad,
  sizeOf,
  straighten,
  type Frame,
  type Pixels,
  type Quad,
  type Size,
} from '../pictures';
import type { Preview } from './rows';
import type { TextLine } from './shelfReading';

/** A line down a lane's frame, and how much it looks like a spine's side, from 0 to 1. */
export interface Edge {
  /** Its distance from the axis at the frame's origin. */
  x: number;
  slope: number;
  strength: number;
}

export interface Stretch {
  top: number;
  bottom: number;
}

const ROWS = 36;
const MAX_COLUMNS = 200;
/** A side may slant this much against the lettering, through perspective. */
const MAX_SLOPE = 0.05;
/** The gap in colour that counts as half an edge. */
const HALF_EDGE = 20;
/** A line read with less confidence may have a box that takes in two spines. */
const WELL_BOXED = 0.85;
/** The tallest letters reach this share of their line's height from its middle. */
const LETTER_REACH = 0.42;
const CROSSING_COST = 0.2;

const edgeness = (gap: number): number => gap / (gap + HALF_EDGE);
export const xAt = ({ x, slope }: Edge, y: number): number => x + slope * y;

const sample = ({ pixels, scale }: Preview, quad: Quad, size: Size): Generator<void, Pixels> =>
  straighten(pixels, scaleQuad(quad, scale), size, 1);

export const between = (frame: Frame, left: Edge, right: Edge, { top, bottom }: Stretch): Quad => [
  frame.point(xAt(left, top), top),
  frame.point(xAt(right, top), top),
  frame.point(xAt(right, bottom), bottom),
  frame.point(xAt(left, bottom), bottom),
];

/**
 * The best line at each distance from a lane's axis. A spine's side is an edge all along, while
 * lettering is one only here and there, so unevenness counts against a line.
 */
export function* edgesAround(
  preview: Preview,
  frame: Frame,
  { top, bottom }: Stretch,
  reach: number,
): Generator<void, Edge[]> {
  const width = clamp(Math.round(2 * reach * preview.scale), 8, MAX_COLUMNS);
  const unit = (2 * reach) / width;
  const quad = frame.quad({ left: -reach, right: reach, top, bottom });
  const patch = yield* sample(preview, quad, { width, height: ROWS });
  const changes = new Float32Array(width * ROWS);
  for (let row = 0; row < changes.length; row += width) {
    for (let at = row + 1; at < row + width - 1; at++) {
      changes[at] = edgeness(colourGap(patch, at - 1, at + 1));
    }
    yield;
  }

  const edges: Edge[] = [];
  const maxShift = Math.ceil((MAX_SLOPE * (bottom - top)) / 2 / unit);
  for (let shift = -maxShift; shift <= maxShift; shift++) {
    const slope = (2 * shift * unit) / (bottom - top);
    const path = Int32Array.from(
      { length: ROWS },
      (_, row) => row * width + Math.round(shift * ((2 * row + 1) / ROWS - 1)),
    );
    for (let column = Math.abs(shift); column < width - Math.abs(shift); column++) {
      const strength = evenStrength(changes, path, column) - Math.abs(slope);
      if (strength <= (edges[column]?.strength ?? -1)) continue;
      const x = (column + 0.5) * unit - reach - (slope * (top + bottom)) / 2;
      edges[column] = { x, slope, strength };
    }
    yield;
  }
  return edges;
}

function evenStrength(changes: Float32Array, path: Int32Array, column: number): number {
  let sum = 0;
  let squares = 0;
  for (let row = 0; row < ROWS; row++) {
    const change = changes[path[row]! + column]!;
    sum += change;
    squares += change * change;
  }
  const mean = sum / ROWS;
  return mean - 0.7 * Math.sqrt(Math.max(0, squares / ROWS - mean * mean));
}

/** Weakens the edges that run through lettering, as creases and the feet of capitals do. */
export function clearOfLettering(
  edges: readonly Edge[],
  frame: Frame,
  lines: readonly TextLine[],
): Edge[] {
  const crossed = new Float32Array(edges.length);
  for (const { corners, confidence = 1 } of lines) {
    if (confidence < WELL_BOXED) continue;
    const centre = frame.local(centreOf(corners));
    const { width, height } = sizeOf(corners);
    const runsAcross = Math.abs(Math.cos(angleOf(corners) - frame.angle)) > Math.SQRT1_2;
    const reach = runsAcross ? (width - height) / 2 : LETTER_REACH * height;
    edges.forEach((edge, at) => {
      if (Math.abs(xAt(edge, centre.y) - centre.x) < reach) crossed[at] = CROSSING_COST;
    });
  }
  return edges.map((edge, at) => ({ ...edge, strength: edge.strength - crossed[at]! }));
}

/** The spine's side beyond `from`, which is negative for the left one. The nearer of two alike wins. */
export function sideBeyond(edges: readonly Edge[], from: number, reach: number): Edge {
  const beyond = edges.filter(({ x }) => x / from >= 1);
  const side = maxBy(
    beyond,
    ({ x, strength }) => Math.min(strength, 0.4 + 0.4 * strength) - (0.4 * Math.abs(x)) / reach,
  );
  return side && side.strength > 0.2 ? side : { x: 2 * from, slope: 0, strength: 0 };
}

const END_STEPS = 120;
/** A side goes on for as long as it is this much of an edge. */
const LASTING = 0.58;
/** Of the patch in which a spine's end is sought: the spine's width, and the margin at each side. */
const INSIDE = 16;
const MARGIN = 4;

/**
 * Where a spine ends, going from `from` toward `to` along it: at a line across it, up to which
 * both of its sides last.
 */
export function* endOfSpine(
  preview: Preview,
  frame: Frame,
  [left, right]: readonly [Edge, Edge],
  from: number,
  to: number,
): Generator<void, number> {
  const margin = ((right.x - left.x) * MARGIN) / INSIDE;
  const quad = between(
    frame,
    { ...left, x: left.x - margin },
    { ...right, x: right.x + margin },
    { top: from, bottom: to },
  );
  const width = INSIDE + 2 * MARGIN;
  const patch = yield* sample(preview, quad, { width, height: END_STEPS });
  const sideAt = (at: number): number =>
    Math.max(
      colourGap(patch, at - 3, at - 1),
      colourGap(patch, at - 2, at + 1),
      colourGap(patch, at, at + 2),
    );

  let [end, best, support] = [0, -Infinity, 0];
  for (let step = 1; step < END_STEPS - 1; step++) {
    const start = step * width + MARGIN;
    const sides = edgeness(Math.min(sideAt(start), sideAt(start + INSIDE)));
    support += sides > LASTING ? 0.002 : -0.1 * (LASTING - sides) - 0.01;
    let across = 0;
    for (let at = start + 1; at < start + INSIDE - 1; at++) {
      across += edgeness(colourGap(patch, at - width, at + width)) / (INSIDE - 2);
    }
    if (across + support > best) [end, best] = [step, across + support];
  }
  return from + ((to - from) * (end + 0.5)) / END_STEPS;
}

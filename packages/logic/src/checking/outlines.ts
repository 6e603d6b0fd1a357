import type { SpineShape } from '@rafta/types';
import { clamp, round } from 'es-toolkit';
import { sizeOf, type Point, type Quad, type Size } from '../pictures';

/** A spine's proportions, beside all the spines of its photo. */
export function shapeOf(outline: Quad, neighbours: readonly Quad[]): SpineShape {
  const length = Math.max(1, sizeOf(outline).height);
  return {
    aspect: round(Math.min(1, sizeOf(outline).width / length), 3),
    height: round(length / Math.max(length, ...neighbours.map((other) => sizeOf(other).height)), 3),
  };
}

export const EDGE_CORNERS = { left: [0, 3], right: [1, 2], top: [0, 1], bottom: [2, 3] } as const;
export type Edge = keyof typeof EDGE_CORNERS;

const MIN_SIDE = 6;

/** Moves some corners of an outline, which stay in the photo and on their own side of the others. */
export function shiftCorners(
  outline: Quad,
  corners: readonly number[],
  by: Point,
  { width, height }: Size,
): Quad {
  const [a, b, c, d] = outline;
  const shift = (
    index: 0 | 1 | 2 | 3,
    [left, top, right, bottom]: [number, number, number, number],
  ): Point => {
    const { x, y } = outline[index];
    if (!corners.includes(index)) return { x, y };
    return { x: clamp(x + by.x, left, right), y: clamp(y + by.y, top, bottom) };
  };
  return [
    shift(0, [0, 0, b.x - MIN_SIDE, d.y - MIN_SIDE]),
    shift(1, [a.x + MIN_SIDE, 0, width, c.y - MIN_SIDE]),
    shift(2, [d.x + MIN_SIDE, b.y + MIN_SIDE, width, height]),
    shift(3, [0, a.y + MIN_SIDE, c.x - MIN_SIDE, height]),
  ];
}

export interface Point {
  x: number;
  y: number;
}

export interface Size {
  width: number;
  height: number;
}

/** Corners clockwise, from the top left of the thing itself, however it is turned. */
export type Quad = readonly [Point, Point, Point, Point];

/** Quarter turns clockwise. */
export type Turns = 0 | 1 | 2 | 3;

const minus = (a: Point, b: Point): Point => ({ x: a.x - b.x, y: a.y - b.y });
const dot = (a: Point, b: Point): number => a.x * b.x + a.y * b.y;
export const distance = (a: Point, b: Point): number => Math.hypot(a.x - b.x, a.y - b.y);

export const centreOf = ([a, b, c, d]: Quad): Point => ({
  x: (a.x + b.x + c.x + d.x) / 4,
  y: (a.y + b.y + c.y + d.y) / 4,
});

export const sizeOf = ([a, b, c, d]: Quad): Size => ({
  width: (distance(a, b) + distance(d, c)) / 2,
  height: (distance(a, d) + distance(b, c)) / 2,
});

export const areaOf = (quad: Quad): number => sizeOf(quad).width * sizeOf(quad).height;

export function mapQuad([a, b, c, d]: Quad, move: (corner: Point) => Point): Quad {
  return [move(a), move(b), move(c), move(d)];
}

export const scaleQuad = (quad: Quad, scale: number): Quad =>
  mapQuad(quad, ({ x, y }) => ({ x: x * scale, y: y * scale }));

/** The same corners, listed so that straightening them gives the picture turned. */
export function turnQuad(quad: Quad, turns: Turns): Quad {
  const [a, b, c, d] = quad;
  return turns === 0 ? quad : turnQuad([d, a, b, c], (turns - 1) as Turns);
}

/** Axes turned clockwise by `angle`, in radians, about `origin`. */
export class Frame {
  private readonly right: Point;
  private readonly down: Point;
  readonly origin: Point;
  readonly angle: number;

  constructor(origin: Point, angle: number) {
    this.origin = origin;
    this.angle = angle;
    this.right = { x: Math.cos(angle), y: Math.sin(angle) };
    this.down = { x: -this.right.y, y: this.right.x };
  }

  /** A point of the picture, on these axes. */
  local(point: Point): Point {
    const offset = minus(point, this.origin);
    return { x: dot(offset, this.right), y: dot(offset, this.down) };
  }

  /** A point on these axes, in the picture. */
  point(x: number, y: number): Point {
    const { origin, right, down } = this;
    return { x: origin.x + x * right.x + y * down.x, y: origin.y + x * right.y + y * down.y };
  }

  bounds(points: readonly Point[]): Bounds {
    const bounds = { left: Infinity, top: Infinity, right: -Infinity, bottom: -Infinity };
    for (const point of points) {
      const { x, y } = this.local(point);
      bounds.left = Math.min(bounds.left, x);
      bounds.top = Math.min(bounds.top, y);
      bounds.right = Math.max(bounds.right, x);
      bounds.bottom = Math.max(bounds.bottom, y);
    }
    return bounds;
  }

  quad({ left, top, right, bottom }: Bounds): Quad {
    return [
      this.point(left, top),
      this.point(right, top),
      this.point(right, bottom),
      this.point(left, bottom),
    ];
  }
}

export interface Bounds {
  left: number;
  top: number;
  right: number;
  bottom: number;
}

export const UPRIGHT = new Frame({ x: 0, y: 0 }, 0);

export const cornersOf = ({ width, height }: Size): Quad =>
  UPRIGHT.quad({ left: 0, top: 0, right: width, bottom: height });

/** Shrinks a size to fit a square. It never enlarges. */
export function fitWithin({ width, height }: Size, maxSide: number): Size {
  const scale = Math.min(1, maxSide / Math.max(width, height));
  return {
    width: Math.max(1, Math.round(width * scale)),
    height: Math.max(1, Math.round(height * scale)),
  };
}

/** The point that lies these shares of the way across and down a rectangle, however it is turned. */
export const pointIn = ([a, b, , d]: Quad, across: number, down: number): Point => ({
  x: a.x + (b.x - a.x) * across + (d.x - a.x) * down,
  y: a.y + (b.y - a.y) * across + (d.y - a.y) * down,
});

export const angleOf = ([a, b]: Quad): number => Math.atan2(b.y - a.y, b.x - a.x);

/** Roughly the share of one rectangle that another covers. */
export function shareCovered(rectangle: Quad, cover: Quad): number {
  const { width, height } = sizeOf(rectangle);
  const { left, top, right, bottom } = new Frame(rectangle[0], angleOf(rectangle)).bounds(cover);
  const across = Math.min(right, width) - Math.max(left, 0);
  const down = Math.min(bottom, height) - Math.max(top, 0);
  return across > 0 && down > 0 ? (across * down) / (width * height) : 0;
}

/** Whether two rectangles are nearly the same. */
export const coincide = (a: Quad, b: Quad): boolean =>
  shareCovered(a, b) > 0.75 && shareCovered(b, a) > 0.75;

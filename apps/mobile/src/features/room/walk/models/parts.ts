import {
  BoxGeometry,
  BufferAttribute,
  CatmullRomCurve3,
  Color,
  Euler,
  LatheGeometry,
  MathUtils,
  Matrix4,
  Shape,
  ShapeGeometry,
  SphereGeometry,
  TubeGeometry,
  Vector2,
  Vector3,
  type BufferGeometry,
  type Vector3Tuple,
} from 'three';
import { mergeGeometries } from 'three/addons/utils/BufferGeometryUtils.js';
import type { Layer, Outline } from '../../art/shapes';

export type Part = BufferGeometry;

interface Placing {
  at?: Vector3Tuple;
  turn?: Vector3Tuple;
  scale?: Vector3Tuple;
  /** 1 for what gives off light, and 2 for a flame. */
  glow?: number;
}

/** One colour, or one for the foot and one for the top. */
type Paint = string | [foot: string, top: string];

export function placed(
  shape: Part,
  { at = [0, 0, 0], turn = [0, 0, 0], scale = [1, 1, 1] }: Placing,
): Part {
  const matrix = new Matrix4().makeRotationFromEuler(new Euler(...turn, 'YXZ'));
  return shape.applyMatrix4(matrix.scale(new Vector3(...scale)).setPosition(...at));
}

export function part(shape: BufferGeometry, paint: Paint, placing: Placing = {}): Part {
  const [foot, top] = typeof paint === 'string' ? [paint, paint] : paint;
  const [from, to] = [new Color(foot), new Color(top)];
  const points = shape.getAttribute('position');
  if (foot !== top) shape.computeBoundingBox();
  const bounds = shape.boundingBox;
  const tints = new Float32Array(4 * points.count);
  const color = from.clone();
  for (let index = 0; index < points.count; index += 1) {
    if (bounds)
      color.lerpColors(
        from,
        to,
        MathUtils.inverseLerp(bounds.min.y, bounds.max.y, points.getY(index)),
      );
    color.toArray(tints, 4 * index);
    tints[4 * index + 3] = placing.glow ?? 0;
  }
  return placed(
    shape.deleteAttribute('uv').setAttribute('tint', new BufferAttribute(tints, 4)),
    placing,
  );
}

/** Joins parts into what one call draws. */
export const joined = (...parts: (Part | Part[])[]): Part => mergeGeometries(parts.flat());

export const bothSides = (make: (side: number) => Part[]): Part[] => [-1, 1].flatMap(make);

export const block = (
  paint: Paint,
  size: Vector3Tuple,
  at: Vector3Tuple,
  turn?: Vector3Tuple,
): Part => part(new BoxGeometry(...size), paint, { at, turn });

/** A box with soft edges: a ball whose eighths are drawn apart. */
export function padded(
  paint: Paint,
  size: Vector3Tuple,
  at: Vector3Tuple,
  turn?: Vector3Tuple,
): Part {
  const radius = 0.45 * Math.min(...size);
  const shape = new SphereGeometry(radius, 20, 11, Math.PI / 20);
  const points = shape.getAttribute('position');
  const apart = (value: number, length: number): number =>
    value + Math.sign(Math.round(1e6 * value)) * (length / 2 - radius);
  for (let index = 0; index < points.count; index += 1) {
    points.setXYZ(
      index,
      apart(points.getX(index), size[0]),
      apart(points.getY(index), size[1]),
      apart(points.getZ(index), size[2]),
    );
  }
  return part(shape, paint, { at, turn });
}

export function ball(paint: Paint, radii: Vector3Tuple, at: Vector3Tuple, more?: Placing): Part {
  const rings = Math.max(...radii) > 0.045 ? 12 : 4;
  return part(new SphereGeometry(1, 2 * rings, rings), paint, { at, scale: radii, ...more });
}

/** Turned on a lathe, from a profile of radii and heights. */
export const turned = (paint: Paint, profile: Outline, placing?: Placing): Part =>
  part(
    new LatheGeometry(
      profile.map((point) => new Vector2(...point)),
      20,
    ),
    paint,
    placing,
  );

export function cord(paint: Paint, radius: number, ...points: Vector3Tuple[]): Part {
  const curve = new CatmullRomCurve3(points.map((point) => new Vector3(...point)));
  curve.arcLengthDivisions = 12;
  return part(new TubeGeometry(curve, 4 * points.length - 7, radius, 8), paint);
}

/** Flat artwork facing out from the back wall, each layer a hair in front of the last. */
export const flat = (layers: Layer[], glow = 0): Part =>
  joined(
    layers.map(({ color, outlines }, index) => {
      const shapes = outlines.map(
        (points) => new Shape(points.map((point) => new Vector2(...point))),
      );
      return part(new ShapeGeometry(shapes), color, { at: [0, 0, 0.0012 * (index + 1)], glow });
    }),
  );

import { memoize, once, range } from 'es-toolkit';
import {
  BoxGeometry,
  CatmullRomCurve3,
  LatheGeometry,
  Shape,
  ShapeGeometry,
  SphereGeometry,
  TubeGeometry,
  Vector2,
  Vector3,
  type Vector3Tuple,
} from 'three';
import { RoundedBoxGeometry } from 'three/examples/jsm/geometries/RoundedBoxGeometry.js';
import type { Layer, Outline } from '../../art/shapes';
import { part, type Paint, type Part, type Placing } from './parts';

const cube = once(() => new BoxGeometry());
const globe = memoize((rings: number) => new SphereGeometry(1, 2 * rings, rings));

export const block = (
  paint: Paint,
  size: Vector3Tuple,
  at: Vector3Tuple,
  turn?: Vector3Tuple,
): Part => part(cube(), paint, { at, turn, scale: size });

export function padded(
  paint: Paint,
  size: Vector3Tuple,
  at: Vector3Tuple,
  turn?: Vector3Tuple,
): Part {
  const shape = new RoundedBoxGeometry(...size, 2, 0.45 * Math.min(...size));
  // Geometries merge only if all of them are indexed, and this one comes without an index.
  return part(shape.setIndex(range(shape.getAttribute('position').count)), paint, { at, turn });
}

export const ball = (paint: Paint, radii: Vector3Tuple, at: Vector3Tuple, more?: Placing): Part =>
  part(globe(Math.max(...radii) > 0.045 ? 12 : 4), paint, { at, scale: radii, ...more });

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
  layers.flatMap(({ color, outlines }, index) => {
    const shapes = outlines.map(
      (points) => new Shape(points.map((point) => new Vector2(...point))),
    );
    return part(new ShapeGeometry(shapes), color, { at: [0, 0, 0.0012 * (index + 1)], glow });
  });

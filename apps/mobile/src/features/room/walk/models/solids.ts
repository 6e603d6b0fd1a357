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
import { part, type Paint, type Part, type Transform } from './parts';

const cube = once(() => new BoxGeometry());
const sphere = memoize((rings: number) => new SphereGeometry(1, 2 * rings, rings));

export const box = (
  paint: Paint,
  size: Vector3Tuple,
  position: Vector3Tuple,
  rotation?: Vector3Tuple,
): Part => part(cube(), paint, { position, rotation, scale: size });

export function roundedBox(
  paint: Paint,
  size: Vector3Tuple,
  position: Vector3Tuple,
  rotation?: Vector3Tuple,
): Part {
  const shape = new RoundedBoxGeometry(...size, 2, 0.45 * Math.min(...size));
  // Geometries merge only if all of them are indexed, and this one comes without an index.
  return part(shape.setIndex(range(shape.getAttribute('position').count)), paint, {
    position,
    rotation,
  });
}

export const ellipsoid = (
  paint: Paint,
  radii: Vector3Tuple,
  position: Vector3Tuple,
  more?: Transform,
): Part =>
  part(sphere(Math.max(...radii) > 0.045 ? 12 : 4), paint, { position, scale: radii, ...more });

/** The profile is a list of radii and heights. */
export const lathe = (paint: Paint, profile: Outline, transform?: Transform): Part =>
  part(
    new LatheGeometry(
      profile.map((point) => new Vector2(...point)),
      20,
    ),
    paint,
    transform,
  );

export function tube(paint: Paint, radius: number, ...points: Vector3Tuple[]): Part {
  const curve = new CatmullRomCurve3(points.map((point) => new Vector3(...point)));
  curve.arcLengthDivisions = 12;
  return part(new TubeGeometry(curve, 4 * points.length - 7, radius, 8), paint);
}

/** Flat artwork facing +z. Each layer is slightly in front of the last, against z-fighting. */
export const decal = (layers: Layer[], glow = 0): Part =>
  layers.flatMap(({ color, outlines }, index) => {
    const shapes = outlines.map(
      (points) => new Shape(points.map((point) => new Vector2(...point))),
    );
    return part(new ShapeGeometry(shapes), color, { position: [0, 0, 0.0012 * (index + 1)], glow });
  });

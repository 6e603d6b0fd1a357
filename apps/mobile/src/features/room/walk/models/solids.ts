import { memoize, once } from 'es-toolkit';
import {
  BoxGeometry,
  BufferAttribute,
  BufferGeometry,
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
import type { Layer, Outline } from '../../art/shapes';
import { part, type Paint, type Part, type Placing } from './parts';

const cube = once(() => new BoxGeometry());
const globe = memoize((rings: number) => new SphereGeometry(1, 2 * rings, rings));
/** No meridian or ring of it lies between two eighths. */
const partingGlobe = once(() => new SphereGeometry(1, 20, 11, Math.PI / 20));

export const block = (
  paint: Paint,
  size: Vector3Tuple,
  at: Vector3Tuple,
  turn?: Vector3Tuple,
): Part => part(cube(), paint, { at, turn, scale: size });

/** A box with soft edges: a ball whose eighths are drawn apart. */
export function padded(
  paint: Paint,
  size: Vector3Tuple,
  at: Vector3Tuple,
  turn?: Vector3Tuple,
): Part {
  const radius = 0.45 * Math.min(...size);
  const apart = size.map((length) => length / 2 - radius);
  const shape = new BufferGeometry().copy(partingGlobe());
  const points = shape
    .getAttribute('position')
    .array.map(
      (value, index) =>
        value * radius + Math.sign(Math.round(1e6 * value)) * (apart[index % 3] ?? 0),
    );
  return part(shape.setAttribute('position', new BufferAttribute(points, 3)), paint, { at, turn });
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

import { range } from 'es-toolkit';
import {
  Box3,
  BufferGeometry,
  Color,
  Euler,
  Float32BufferAttribute,
  MathUtils,
  Matrix4,
  Vector3,
  type Vector3Tuple,
} from 'three';
import { mergeGeometries } from 'three/examples/jsm/utils/BufferGeometryUtils.js';

/** One colour, or one for the foot and one for the top. */
export type Paint = string | [foot: string, top: string];

export interface Piece {
  /** It is never changed, so pieces can share one. */
  shape: BufferGeometry;
  paint: Paint;
  glow: number;
  matrix: Matrix4;
}

/** Placing and joining parts touch no vertex. `geometryOf` then moves each one once. */
export type Part = readonly Piece[];

export interface Transform {
  position?: Vector3Tuple;
  rotation?: Vector3Tuple;
  scale?: Vector3Tuple;
  /** 1 for what gives off light, and 2 for a flame. */
  glow?: number;
}

function matrixOf({ position, rotation, scale }: Transform): Matrix4 {
  const matrix = new Matrix4();
  if (rotation) matrix.makeRotationFromEuler(new Euler(...rotation, 'YXZ'));
  if (scale) matrix.scale(new Vector3(...scale));
  return position ? matrix.setPosition(...position) : matrix;
}

export const part = (shape: BufferGeometry, paint: Paint, transform: Transform = {}): Part => [
  { shape, paint, glow: transform.glow ?? 0, matrix: matrixOf(transform) },
];

export function transformed(pieces: Part, transform: Omit<Transform, 'glow'>): Part {
  const matrix = matrixOf(transform);
  return pieces.map((piece) => ({
    ...piece,
    matrix: new Matrix4().multiplyMatrices(matrix, piece.matrix),
  }));
}

export const group = (...parts: (Part | Part[])[]): Part => parts.flat(2);

export const bothSides = (make: (side: number) => Part[]): Part[] => [-1, 1].flatMap(make);

/** Each vertex's colour, with the glow in place of alpha. */
function tintOf({ shape, paint, glow }: Piece): Float32BufferAttribute {
  const [foot, top] = typeof paint === 'string' ? [paint, paint] : paint;
  const [from, to, color] = [new Color(foot), new Color(top), new Color()];
  const position = shape.getAttribute('position');
  const { min, max } = new Box3().setFromArray(position.array);
  const tints = range(position.count).flatMap((vertex) => {
    color.lerpColors(from, to, MathUtils.inverseLerp(min.y, max.y, position.getY(vertex)));
    return [color.r, color.g, color.b, glow];
  });
  return new Float32BufferAttribute(tints, 4);
}

/** Merges a part into one geometry, for one draw call. */
export const geometryOf = (pieces: Part): BufferGeometry =>
  mergeGeometries(
    pieces.map((piece) =>
      new BufferGeometry()
        .copy(piece.shape)
        .deleteAttribute('uv')
        .setAttribute('tint', tintOf(piece))
        .applyMatrix4(piece.matrix),
    ),
  );

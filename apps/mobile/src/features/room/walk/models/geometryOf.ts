import { sumBy } from 'es-toolkit';
import { BufferAttribute, BufferGeometry, Color, Matrix3 } from 'three';
import type { Part, Piece } from './parts';

// three's own `applyMatrix4` and `mergeGeometries` make some twenty calls for each vertex, which an
// engine without a JIT cannot inline. So these loops work on the arrays themselves.

function writePositions({ shape, matrix }: Piece, out: Float32Array): void {
  const points = shape.getAttribute('position').array;
  const [xx, xy, xz, , yx, yy, yz, , zx, zy, zz, , atX, atY, atZ] = matrix.elements;
  for (let index = 0; index < points.length; index += 3) {
    const x = points[index] ?? 0;
    const y = points[index + 1] ?? 0;
    const z = points[index + 2] ?? 0;
    out[index] = xx * x + yx * y + zx * z + atX;
    out[index + 1] = xy * x + yy * y + zy * z + atY;
    out[index + 2] = xz * x + yz * y + zz * z + atZ;
  }
}

function writeNormals({ shape, matrix }: Piece, out: Float32Array): void {
  const normals = shape.getAttribute('normal').array;
  const [xx, xy, xz, yx, yy, yz, zx, zy, zz] = new Matrix3().getNormalMatrix(matrix).elements;
  for (let index = 0; index < normals.length; index += 3) {
    const x = normals[index] ?? 0;
    const y = normals[index + 1] ?? 0;
    const z = normals[index + 2] ?? 0;
    const across = xx * x + yx * y + zx * z;
    const up = xy * x + yy * y + zy * z;
    const forward = xz * x + yz * y + zz * z;
    const length = Math.sqrt(across * across + up * up + forward * forward) || 1;
    out[index] = across / length;
    out[index + 1] = up / length;
    out[index + 2] = forward / length;
  }
}

function writeTints({ shape, paint, glow }: Piece, out: Float32Array): void {
  const { array: points, count } = shape.getAttribute('position');
  const isPlain = typeof paint === 'string';
  const { r, g, b } = new Color(isPlain ? paint : paint[0]);
  const top = isPlain ? { r, g, b } : new Color(paint[1]);
  if (!isPlain && !shape.boundingBox) shape.computeBoundingBox();
  const [low, high] = [shape.boundingBox?.min.y ?? 0, shape.boundingBox?.max.y ?? 0];
  for (let vertex = 0; vertex < count; vertex += 1) {
    const rise = isPlain ? 0 : ((points[3 * vertex + 1] ?? 0) - low) / (high - low);
    out[4 * vertex] = r + (top.r - r) * rise;
    out[4 * vertex + 1] = g + (top.g - g) * rise;
    out[4 * vertex + 2] = b + (top.b - b) * rise;
    out[4 * vertex + 3] = glow;
  }
}

const verticesOf = ({ shape }: Piece): number => shape.getAttribute('position').count;

function attributeOf(
  pieces: Part,
  size: number,
  write: (piece: Piece, out: Float32Array) => void,
): BufferAttribute {
  const values = new Float32Array(size * sumBy(pieces, verticesOf));
  let first = 0;
  for (const piece of pieces) {
    write(piece, values.subarray(size * first));
    first += verticesOf(piece);
  }
  return new BufferAttribute(values, size);
}

function cornersOf(pieces: Part): BufferAttribute {
  const corners = new Uint32Array(sumBy(pieces, ({ shape }) => shape.index?.count ?? 0));
  let [first, written] = [0, 0];
  for (const piece of pieces) {
    const own = piece.shape.index?.array ?? [];
    for (let index = 0; index < own.length; index += 1)
      corners[written++] = first + (own[index] ?? 0);
    first += verticesOf(piece);
  }
  return new BufferAttribute(corners, 1);
}

/** Makes a part into what one call draws. */
export const geometryOf = (pieces: Part): BufferGeometry =>
  new BufferGeometry()
    .setIndex(cornersOf(pieces))
    .setAttribute('position', attributeOf(pieces, 3, writePositions))
    .setAttribute('normal', attributeOf(pieces, 3, writeNormals))
    .setAttribute('tint', attributeOf(pieces, 4, writeTints));

import { Euler, Matrix4, Vector3, type BufferGeometry, type Vector3Tuple } from 'three';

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

export interface Placing {
  at?: Vector3Tuple;
  turn?: Vector3Tuple;
  scale?: Vector3Tuple;
  /** 1 for what gives off light, and 2 for a flame. */
  glow?: number;
}

function matrixOf({ at, turn, scale }: Placing): Matrix4 {
  const matrix = new Matrix4();
  if (turn) matrix.makeRotationFromEuler(new Euler(...turn, 'YXZ'));
  if (scale) matrix.scale(new Vector3(...scale));
  return at ? matrix.setPosition(...at) : matrix;
}

export const part = (shape: BufferGeometry, paint: Paint, placing: Placing = {}): Part => [
  { shape, paint, glow: placing.glow ?? 0, matrix: matrixOf(placing) },
];

export function placed(pieces: Part, placing: Omit<Placing, 'glow'>): Part {
  const matrix = matrixOf(placing);
  return pieces.map((piece) => ({
    ...piece,
    matrix: new Matrix4().multiplyMatrices(matrix, piece.matrix),
  }));
}

export const joined = (...parts: (Part | Part[])[]): Part => parts.flat(2);

export const bothSides = (make: (side: number) => Part[]): Part[] => [-1, 1].flatMap(make);

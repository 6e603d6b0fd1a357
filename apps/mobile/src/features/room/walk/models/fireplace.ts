import { roomColors } from '@rafta/tokens';
import type { Vector3Tuple } from 'three';
import type { Outline } from '../../art/shapes';
import { HEARTH_TILES } from '../../art/tiles';
import { bothSides, group, transformed, type Part } from './parts';
import { box, decal, ellipsoid, lathe, tube } from './solids';

const { brass, clay, flame, indigo, leaf, linen, madder, shadow, walnut } = roomColors;
const TONGUE: Outline = [
  [0, 0],
  [0.17, 0.08],
  [0.23, 0.25],
  [0.18, 0.46],
  [0.07, 0.74],
  [0, 1],
];
const STONE: [string, string] = [linen.dark, linen.light];
const MANTEL = 1.05;

/** Each tongue's place across, its height, and its place from back to front. */
const OUTER: Vector3Tuple[] = [
  [-0.12, 0.3, 0.04],
  [0, 0.44, 0.02],
  [0.12, 0.34, 0.04],
];
const INNER: Vector3Tuple[] = [
  [-0.06, 0.24, 0.11],
  [0.05, 0.28, 0.11],
];

const tongue = (paint: [string, string], [x, size, z]: Vector3Tuple): Part =>
  lathe(paint, TONGUE, { position: [x, 0.12, z], scale: [size, size, size / 2], glow: 2 });

const candle = (height: number): Part =>
  group(
    lathe(brass.base, [
      [0.04, 0],
      [0.01, 0.02],
      [0.012, 0.05],
      [0.026, 0.06],
    ]),
    lathe(
      linen.light,
      [
        [0.016, 0.05],
        [0.016, height],
        [0, height],
      ],
      { glow: 0.4 },
    ),
    lathe([flame.base, flame.light], TONGUE, {
      position: [0, height, 0],
      scale: [0.06, 0.07, 0.06],
      glow: 1,
    }),
  );

const tulips = (): Part =>
  group(
    lathe(
      [indigo.light, linen.light],
      [
        [0.035, 0],
        [0.062, 0.06],
        [0.022, 0.13],
        [0.032, 0.16],
      ],
    ),
    [-0.07, 0, 0.06].flatMap((x) => [
      tube(leaf.base, 0.004, [0, 0.12, 0], [x / 3, 0.2, 0], [x, 0.3 - Math.abs(x) / 2, 0]),
      ellipsoid(madder.light, [0.02, 0.03, 0.02], [x, 0.32 - Math.abs(x) / 2, 0]),
    ]),
  );

export const fireplace = (): Part =>
  group(
    box(clay.dark, [1.24, 0.06, 0.54], [0, 0.03, 0.04]),
    box(STONE, [1.1, 1, 0.1], [0, 0.5, -0.18]),
    box([clay.dark, shadow], [0.56, 0.6, 0.02], [0, 0.34, -0.12]),
    box(linen.base, [0.56, 0.38, 0.3], [0, 0.81, 0.02]),
    transformed(decal(HEARTH_TILES), { position: [0, 0, 0.172] }),
    bothSides((side) => [
      box(STONE, [0.27, 1, 0.3], [side * 0.415, 0.5, 0.02]),
      box([clay.dark, shadow], [0.01, 0.6, 0.28], [side * 0.278, 0.33, 0.02]),
      box(STONE, [0.11, 0.9, 0.05], [side * 0.49, 0.5, 0.19]),
      ...[0.11, 0.92].map((y) => box(linen.light, [0.15, 0.1, 0.08], [side * 0.49, y, 0.19])),
      tube(
        side < 0 ? walnut.dark : walnut.base,
        0.038,
        [side * 0.22, 0.095, 0.17],
        [-side * 0.16, 0.14, 0.1],
      ),
    ]),
    box(linen.dark, [1.16, 0.04, 0.46], [0, 0.985, 0.005]),
    box(walnut.base, [1.24, 0.05, 0.5], [0, MANTEL - 0.025, 0.02]),
    OUTER.map((place) => tongue([flame.base, flame.dark], place)),
    INNER.map((place) => tongue([flame.light, flame.base], place)),
    transformed(candle(0.2), { position: [-0.44, MANTEL, 0.05] }),
    transformed(candle(0.14), { position: [-0.34, MANTEL, 0.05] }),
    box(madder.base, [0.25, 0.04, 0.17], [0.02, MANTEL + 0.02, 0.06]),
    box(indigo.light, [0.2, 0.035, 0.15], [0.03, MANTEL + 0.058, 0.06], [0, 0.2, 0]),
    transformed(tulips(), { position: [0.4, MANTEL, 0.04] }),
  );

import { roomColors } from '@rafta/tokens';
import { range } from 'es-toolkit';
import { layer, type Outline } from '../../art/shapes';
import { bothSides, group, transformed, type Part } from './parts';
import { decal, lathe, tube } from './solids';

const { clay, leaf, walnut } = roomColors;
const LEAVES = 13;
const GOLDEN_ANGLE = 2.4;
const HALF_LEAF: Outline = [
  [0, 0],
  [0.06, -0.025],
  [0.12, 0.005],
  [0.145, 0.08],
  [0.05, 0.085],
  [0.147, 0.115],
  [0.132, 0.19],
  [0.045, 0.165],
  [0.118, 0.225],
  [0.07, 0.305],
  [0, 0.37],
];

function frond(nth: number): Part {
  const age = 1 - nth / LEAVES;
  const [out, up] = [0.04 + 0.15 * age, 1.12 - 0.56 * age];
  const blade = group(
    bothSides((side) => [
      transformed(decal([layer((nth + side) % 3 ? leaf.base : leaf.light, HALF_LEAF)]), {
        rotation: [0, Math.PI / 2 + side * 1.3, 0],
      }),
    ]),
  );
  return group(
    tube(leaf.dark, 0.008, [0, 0.3, 0.02], [0, 0.8 * up, out / 3], [0, up, out]),
    transformed(blade, { position: [0, up, out], rotation: [0.3 + 0.85 * age, 0, 0] }),
  );
}

export const plant = (): Part =>
  group(
    lathe(
      [clay.dark, clay.light],
      [
        [0.13, 0],
        [0.185, 0.29],
        [0.205, 0.295],
        [0.21, 0.36],
        [0.18, 0.36],
        [0.175, 0.32],
      ],
    ),
    lathe(walnut.dark, [
      [0.18, 0.325],
      [0, 0.335],
    ]),
    range(LEAVES).map((nth) => transformed(frond(nth), { rotation: [0, nth * GOLDEN_ANGLE, 0] })),
  );

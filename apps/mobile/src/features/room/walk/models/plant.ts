import { roomColors } from '@rafta/tokens';
import { range } from 'es-toolkit';
import { layer, type Outline } from '../../art/shapes';
import { bothSides, joined, placed, type Part } from './parts';
import { cord, flat, turned } from './solids';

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
  const blade = joined(
    bothSides((side) => [
      placed(flat([layer((nth + side) % 3 ? leaf.base : leaf.light, HALF_LEAF)]), {
        turn: [0, Math.PI / 2 + side * 1.3, 0],
      }),
    ]),
  );
  return joined(
    cord(leaf.dark, 0.008, [0, 0.3, 0.02], [0, 0.8 * up, out / 3], [0, up, out]),
    placed(blade, { at: [0, up, out], turn: [0.3 + 0.85 * age, 0, 0] }),
  );
}

export const plant = (): Part =>
  joined(
    turned(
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
    turned(walnut.dark, [
      [0.18, 0.325],
      [0, 0.335],
    ]),
    range(LEAVES).map((nth) => placed(frond(nth), { turn: [0, nth * GOLDEN_ANGLE, 0] })),
  );

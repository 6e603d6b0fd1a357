import { roomColors } from '@rafta/tokens';
import { SphereGeometry } from 'three';
import { bothSides, joined, part, placed, type Part } from './parts';
import { ball, cord, turned } from './solids';

const { blush, ginger, linen, velvet, walnut } = roomColors;
const FUR: [string, string] = [ginger.dark, ginger.light];

const head = (): Part =>
  joined(
    ball([ginger.base, ginger.light], [0.118, 0.096, 0.1], [0, 0, 0]),
    ball(linen.light, [0.058, 0.04, 0.04], [0, -0.034, 0.072]),
    ball(blush, [0.013, 0.009, 0.008], [0, -0.014, 0.108]),
    bothSides((side) => [
      turned(
        ginger.base,
        [
          [0.048, 0],
          [0.03, 0.05],
          [0, 0.095],
        ],
        { at: [side * 0.06, 0.052, 0], turn: [0, 0, -side * 0.4], scale: [1, 1, 0.55] },
      ),
      turned(
        blush,
        [
          [0.03, 0],
          [0, 0.07],
        ],
        { at: [side * 0.063, 0.06, 0.017], turn: [0, 0, -side * 0.4], scale: [1, 1, 0.5] },
      ),
      cord(
        walnut.dark,
        0.004,
        [side * 0.026, 0.016, 0.097],
        [side * 0.048, 0.006, 0.092],
        [side * 0.07, 0.017, 0.08],
      ),
      ...[-0.02, -0.05].map((y) =>
        cord(linen.light, 0.0012, [side * 0.04, -0.032, 0.1], [side * 0.15, y, 0.1]),
      ),
    ]),
  );

/** A band over the back, cut from a shell just outside the body. */
const stripe = (from: number): Part =>
  part(new SphereGeometry(1.015, 12, 1, -1.15, 2.3, from, 0.14), ginger.dark, {
    turn: [0, 0, -Math.PI / 2],
  });

/** Asleep on a round cushion. */
export const cat = (): Part =>
  joined(
    turned(
      [velvet.dark, velvet.light],
      [
        [0.3, 0],
        [0.355, 0.03],
        [0.355, 0.07],
        [0.3, 0.1],
        [0, 0.085],
      ],
      { scale: [1, 1, 0.8] },
    ),
    placed(joined(ball(FUR, [1, 1, 1], [0, 0, 0]), [0.7, 1.08, 1.46, 1.84].map(stripe)), {
      at: [0.05, 0.18, -0.03],
      scale: [0.23, 0.14, 0.17],
    }),
    ball(FUR, [0.11, 0.09, 0.09], [0.15, 0.15, 0.07]),
    placed(head(), { at: [-0.15, 0.2, 0.08], turn: [-0.12, 0.2, 0.18] }),
    cord(
      ginger.base,
      0.034,
      [0.24, 0.13, -0.03],
      [0.27, 0.125, 0.1],
      [0.17, 0.125, 0.19],
      [0.03, 0.125, 0.2],
    ),
    ball(linen.light, [0.05, 0.036, 0.036], [0.02, 0.125, 0.2]),
    [-0.21, -0.1].map((x) => ball(linen.light, [0.04, 0.026, 0.05], [x, 0.115, 0.17])),
  );

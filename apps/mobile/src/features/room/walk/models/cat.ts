import { roomColors } from '@rafta/tokens';
import { SphereGeometry } from 'three';
import { bothSides, group, part, transformed, type Part } from './parts';
import { ellipsoid, lathe, tube } from './solids';

const { blush, ginger, linen, velvet, walnut } = roomColors;
const FUR: [string, string] = [ginger.dark, ginger.light];

const head = (): Part =>
  group(
    ellipsoid([ginger.base, ginger.light], [0.118, 0.096, 0.1], [0, 0, 0]),
    ellipsoid(linen.light, [0.058, 0.04, 0.04], [0, -0.034, 0.072]),
    ellipsoid(blush, [0.013, 0.009, 0.008], [0, -0.014, 0.108]),
    bothSides((side) => [
      lathe(
        ginger.base,
        [
          [0.048, 0],
          [0.03, 0.05],
          [0, 0.095],
        ],
        { position: [side * 0.06, 0.052, 0], rotation: [0, 0, -side * 0.4], scale: [1, 1, 0.55] },
      ),
      lathe(
        blush,
        [
          [0.03, 0],
          [0, 0.07],
        ],
        {
          position: [side * 0.063, 0.06, 0.017],
          rotation: [0, 0, -side * 0.4],
          scale: [1, 1, 0.5],
        },
      ),
      tube(
        walnut.dark,
        0.004,
        [side * 0.026, 0.016, 0.097],
        [side * 0.048, 0.006, 0.092],
        [side * 0.07, 0.017, 0.08],
      ),
      ...[-0.02, -0.05].map((y) =>
        tube(linen.light, 0.0012, [side * 0.04, -0.032, 0.1], [side * 0.15, y, 0.1]),
      ),
    ]),
  );

/** A band over the back, cut from a shell just outside the body. */
const stripe = (from: number): Part =>
  part(new SphereGeometry(1.015, 12, 1, -1.15, 2.3, from, 0.14), ginger.dark, {
    rotation: [0, 0, -Math.PI / 2],
  });

/** Asleep on a round cushion. */
export const cat = (): Part =>
  group(
    lathe(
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
    transformed(group(ellipsoid(FUR, [1, 1, 1], [0, 0, 0]), [0.7, 1.08, 1.46, 1.84].map(stripe)), {
      position: [0.05, 0.18, -0.03],
      scale: [0.23, 0.14, 0.17],
    }),
    ellipsoid(FUR, [0.11, 0.09, 0.09], [0.15, 0.15, 0.07]),
    transformed(head(), { position: [-0.15, 0.2, 0.08], rotation: [-0.12, 0.2, 0.18] }),
    tube(
      ginger.base,
      0.034,
      [0.24, 0.13, -0.03],
      [0.27, 0.125, 0.1],
      [0.17, 0.125, 0.19],
      [0.03, 0.125, 0.2],
    ),
    ellipsoid(linen.light, [0.05, 0.036, 0.036], [0.02, 0.125, 0.2]),
    [-0.21, -0.1].map((x) => ellipsoid(linen.light, [0.04, 0.026, 0.05], [x, 0.115, 0.17])),
  );

import { roomColors } from '@rafta/tokens';
import { diamond, layer } from '../../art/shapes';
import { bothSides, group, transformed, type Part } from './parts';
import { decal, ellipsoid, lathe, roundedBox } from './solids';

const { brass, linen, madder, saffron, velvet, walnut } = roomColors;
const CLOTH: [string, string] = [velvet.dark, velvet.base];
const SHEEN: [string, string] = [velvet.base, velvet.light];

const cushion = (): Part =>
  group(
    roundedBox([saffron.base, saffron.light], [0.34, 0.32, 0.12], [0, 0, 0]),
    transformed(
      decal([layer(madder.base, diamond(0, 0, 0.09)), layer(linen.light, diamond(0, 0, 0.04))]),
      { position: [0, 0, 0.06] },
    ),
  );

const back = (): Part =>
  group(
    roundedBox([velvet.dark, velvet.light], [0.74, 0.76, 0.18], [0, 0.35, 0]),
    ellipsoid(velvet.light, [0.36, 0.15, 0.088], [0, 0.65, 0]),
    bothSides((side) => [
      roundedBox(SHEEN, [0.11, 0.52, 0.3], [side * 0.38, 0.48, 0.1], [0, side * 0.3, 0]),
      ...(
        [
          [0.16, 0.62],
          [0, 0.62],
          [0.08, 0.47],
          [0.24, 0.47],
        ] as const
      ).map(([x, y]) => ellipsoid(velvet.dark, [0.016, 0.016, 0.008], [side * x, y, 0.09])),
    ]),
  );

export const armchair = (): Part =>
  transformed(
    group(
      roundedBox(CLOTH, [0.84, 0.17, 0.74], [0, 0.27, 0.02]),
      roundedBox(SHEEN, [0.64, 0.16, 0.64], [0, 0.42, 0.1]),
      transformed(back(), { position: [0, 0.34, -0.24], rotation: [-0.14, 0, 0] }),
      transformed(cushion(), { position: [-0.08, 0.65, -0.08], rotation: [-0.35, 0.15, 0.14] }),
      bothSides((side) => [
        roundedBox(CLOTH, [0.13, 0.4, 0.7], [side * 0.385, 0.4, 0.05]),
        roundedBox(SHEEN, [0.2, 0.18, 0.7], [side * 0.4, 0.6, 0.07]),
        ellipsoid(brass.base, [0.018, 0.018, 0.008], [side * 0.4, 0.6, 0.42]),
        ...[-0.27, 0.32].map((z) =>
          lathe(
            [brass.dark, walnut.base],
            [
              [0.016, 0],
              [0.036, 0.21],
            ],
            { position: [side * 0.35, 0, z] },
          ),
        ),
      ]),
    ),
    { rotation: [0, 0.3, 0], scale: [0.94, 0.96, 0.9] },
  );

import { roomColors } from '@rafta/tokens';
import { CylinderGeometry } from 'three';
import { dial } from '../../art/dial';
import { arch, layer, rectangle } from '../../art/shapes';
import { bothSides, group, part, transformed, type Part } from './parts';
import { box, decal, ellipsoid, tube } from './solids';

const { brass, clay, shadow, walnut } = roomColors;

export const clock = (minute: number): Part =>
  group(
    box(walnut.base, [0.52, 0.07, 0.36], [0, 0.035, 0]),
    box(clay.dark, [0.46, 0.36, 0.32], [0, 0.24, 0]),
    box(walnut.base, [0.3, 0.22, 0.33], [0, 0.24, 0]),
    box(clay.dark, [0.36, 1.1, 0.26], [0, 0.95, 0]),
    box(clay.dark, [0.48, 0.4, 0.32], [0, 1.69, 0]),
    [0.43, 1.48].map((y) => box(clay.base, [0.5, 0.035, 0.35], [0, y, 0])),
    part(new CylinderGeometry(0.25, 0.25, 0.31, 24), clay.dark, {
      position: [0, 1.87, 0],
      rotation: [Math.PI / 2, 0, 0],
      scale: [1, 1, 0.55],
    }),
    ellipsoid(brass.base, [0.034, 0.034, 0.034], [0, 2.035, 0.1]),
    transformed(decal(dial(minute), 0.15), { position: [0, 0, 0.162] }),
    transformed(
      decal([
        layer(brass.dark, arch(0.13, 0.53, 1.25)),
        layer(shadow, arch(0.118, 0.542, 1.25)),
        layer(brass.base, rectangle(-0.006, 0.7, 0.012, 0.64)),
      ]),
      { position: [0, 0, 0.131] },
    ),
    ellipsoid([brass.base, brass.light], [0.081, 0.081, 0.014], [0, 0.68, 0.138]),
    bothSides((side) => [
      tube(brass.base, 0.01, [side * 0.215, 1.5, 0.17], [side * 0.215, 1.86, 0.17]),
      tube(
        brass.dark,
        0.02,
        [side * 0.06, 0.96 - side * 0.05, 0.135],
        [side * 0.06, 1.1 - side * 0.05, 0.135],
      ),
      ellipsoid(brass.base, [0.024, 0.024, 0.024], [side * 0.225, 1.93, 0.14]),
    ]),
  );

import { WINDOW, type Daylight } from '@rafta/logic/room';
import { blend, roomColors } from '@rafta/tokens';
import { range } from 'es-toolkit';
import {
  diamond,
  dome,
  layer,
  mirrored,
  oval,
  rectangle,
  type Layer,
  type Outline,
} from './shapes';

const HALF = WINDOW.width / 2;
const SHORE = WINDOW.sill + 0.24;

const HOUSES = [0.13, 0.19, 0.15, 0.2, 0.12, 0.09, 0.14, 0.11, 0.13, 0.08].map((height, nth) =>
  mirrored(-HALF + 0.05 + nth * 0.1, SHORE, [
    [0.05, 0],
    [0.05, height],
    [0.01, height + 0.025],
  ]),
);
const TOWER = mirrored(-0.24, SHORE, [
  [0.045, 0],
  [0.045, 0.4],
  [0.058, 0.41],
  [0.052, 0.46],
  [0.002, 0.62],
]);
const MINARETS = [0.06, 0.38].map((x) =>
  mirrored(x, SHORE, [
    [0.011, 0],
    [0.011, 0.33],
    [0.02, 0.35],
    [0.009, 0.36],
    [0.009, 0.44],
    [0.001, 0.54],
  ]),
);
const MOSQUE = [
  rectangle(0.12, SHORE, 0.2, 0.24),
  dome(0.22, SHORE + 0.235, 0.09),
  dome(0.12, SHORE + 0.14, 0.06),
  dome(0.32, SHORE + 0.14, 0.06),
];
const FERRY = mirrored(0.16, WINDOW.sill + 0.09, [
  [0.08, 0],
  [0.1, 0.025],
  [0.06, 0.025],
  [0.055, 0.05],
  [0.008, 0.05],
  [0.008, 0.08],
]);
const LIT_PANES = range(13).map((nth) =>
  rectangle(-0.46 + nth * 0.073, SHORE + 0.02 + ((nth * 7) % 4) * 0.02, 0.014, 0.02),
);
const RIPPLES = range(7).map((nth) =>
  rectangle(-0.44 + ((nth * 5) % 7) * 0.115, WINDOW.sill + 0.03 + nth * 0.028, 0.12, 0.006),
);
const STARS = range(14).map((nth) =>
  diamond(
    -0.34 + ((nth * 37) % 68) / 100,
    1.9 + ((nth * nth * 23) % 74) / 100,
    nth % 3 ? 0.006 : 0.011,
  ),
);
const cloud = (x: number, y: number): Outline[] => [
  dome(x - 0.08, y, 0.08, 0.04),
  dome(x, y, 0.08, 0.075),
  dome(x + 0.09, y, 0.08, 0.045),
];

/** A city across the water, to lie over the sky. */
export function windowView(light: Daylight): Layer[] {
  const dark = light.brightness < 0.5;
  return [
    layer(light.beam, oval(0.2, 2.16, 0.085), ...(light.brightness < 0.25 ? STARS : [])),
    layer(light.cloud, ...cloud(-0.2, 2.42), ...cloud(0.12, 2.04), ...cloud(-0.3, 1.9)),
    layer(light.hills, dome(-0.15, SHORE, 0.35, 0.3), dome(0.18, SHORE, 0.32, 0.24)),
    layer(light.sea, rectangle(-HALF, WINDOW.sill, WINDOW.width, SHORE - WINDOW.sill)),
    layer(light.city, ...HOUSES, TOWER, ...MINARETS, ...MOSQUE),
    layer(blend(light.sea, light.beam, 0.4), ...RIPPLES),
    layer(dark ? roomColors.lamp.base : light.low, ...LIT_PANES, FERRY),
  ];
}

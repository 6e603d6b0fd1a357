import { RUG } from '@rafta/logic/room';
import { roomColors } from '@rafta/tokens';
import { range } from 'es-toolkit';
import { centred, diamond, layer, mirrored, rectangle, type Layer, type Outline } from './shapes';

const { indigo, linen, madder, saffron, velvet } = roomColors;
const ACROSS = RUG.width / 2;
const ALONG = RUG.depth / 2;
const SIDES = [-1, 1];

/** A diamond with the stepped edge that weaving gives it. */
function stepped(x: number, y: number, radius: number, steps: number): Outline {
  const half = range(-steps, steps + 1).flatMap((row): Outline => {
    const reach = steps + 0.5 - Math.abs(row);
    return [
      [reach, row - 0.5],
      [reach, row + 0.5],
    ];
  });
  return mirrored(x, y, half, radius / (steps + 0.5));
}

const border = (parity: number): Outline[] =>
  range(-5 + parity, 6, 2).flatMap((nth) =>
    SIDES.flatMap((side) => [
      diamond((nth / 5) * (ACROSS - 0.16), side * (ALONG - 0.16), 0.075),
      diamond(side * (ACROSS - 0.16), (nth / 5) * (ALONG - 0.16), 0.075),
    ]),
  );

const corners = (draw: (x: number, y: number) => Outline): Outline[] =>
  SIDES.flatMap((x) => SIDES.map((y) => draw(x * 0.68, y * 0.59)));

const fringe = range(-14, 15).map((nth) =>
  rectangle(-ACROSS - 0.07, (nth / 14.4) * ALONG - 0.012, RUG.width + 0.14, 0.024),
);

export const KILIM: Layer[] = [
  layer(linen.base, ...fringe),
  layer(madder.dark, centred(ACROSS, ALONG)),
  layer(indigo.base, centred(ACROSS - 0.055, ALONG - 0.055)),
  layer(saffron.base, centred(ACROSS - 0.265, ALONG - 0.265), ...border(0)),
  layer(madder.base, centred(ACROSS - 0.295, ALONG - 0.295)),
  layer(madder.light, stepped(0, 0, 0.78, 7)),
  layer(indigo.dark, stepped(0, 0, 0.572, 5), ...corners((x, y) => stepped(x, y, 0.17, 2))),
  layer(linen.base, stepped(0, 0, 0.364, 3), ...border(1)),
  layer(velvet.base, stepped(0, 0, 0.26, 2)),
  layer(saffron.base, diamond(0, 0, 0.11), ...corners((x, y) => diamond(x, y, 0.07))),
];

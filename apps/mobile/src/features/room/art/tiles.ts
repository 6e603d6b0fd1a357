import { roomColors } from '@rafta/tokens';
import { range } from 'es-toolkit';
import { diamond, layer, rectangle, type Layer, type Outline } from './shapes';

const { indigo, linen, madder, velvet } = roomColors;
const TILE = 0.14;

const MIDDLES: Outline = [
  ...range(6).map((nth): Outline[number] => [(nth - 2.5) * TILE, 0.69]),
  ...range(8).map((nth): Outline[number] => [
    (nth % 2 ? 2.5 : -2.5) * TILE,
    0.13 + Math.floor(nth / 2) * TILE,
  ]),
];

const squares = (half: number): Outline[] =>
  MIDDLES.map(([x, y]) => rectangle(x - half, y - half, 2 * half, 2 * half));
const diamonds = (half: number): Outline[] => MIDDLES.map(([x, y]) => diamond(x, y, half));

/** Eight-pointed stars around the fire's opening, which is 56 by 62 cm. */
export const HEARTH_TILES: Layer[] = [
  layer(indigo.base, ...squares(TILE / 2)),
  layer(linen.light, ...squares(0.04), ...diamonds(0.058)),
  layer(velvet.light, ...diamonds(0.034)),
  layer(madder.light, ...diamonds(0.016)),
];

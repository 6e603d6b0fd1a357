import { clockHands } from '@rafta/logic/room';
import { roomColors } from '@rafta/tokens';
import { range } from 'es-toolkit';
import { layer, oval, type Layer, type Outline } from './shapes';

const { brass, linen, walnut } = roomColors;
const MIDDLE = 1.7;

/** A stroke along a radius of the dial. */
function ray(degrees: number, from: number, to: number, half: number): Outline {
  const [sine, cosine] = [Math.sin((degrees * Math.PI) / 180), Math.cos((degrees * Math.PI) / 180)];
  const upright: Outline = [
    [-half, from],
    [half, from],
    [half * 0.6, to],
    [-half * 0.6, to],
  ];
  return upright.map(([x, y]) => [x * cosine + y * sine, MIDDLE + y * cosine - x * sine]);
}

/** The face of the long-case clock at a minute of the day. */
export function dial(minute: number): Layer[] {
  const hands = clockHands(minute);
  return [
    layer(brass.base, oval(0, MIDDLE, 0.18)),
    layer(linen.light, oval(0, MIDDLE, 0.158)),
    layer(
      walnut.light,
      ...range(12).map((hour) => ray(hour * 30, hour % 3 ? 0.125 : 0.11, 0.146, 0.006)),
    ),
    layer(
      walnut.dark,
      ray(hands.hour, -0.02, 0.085, 0.011),
      ray(hands.minute, -0.025, 0.13, 0.008),
    ),
    layer(brass.base, oval(0, MIDDLE, 0.012)),
  ];
}

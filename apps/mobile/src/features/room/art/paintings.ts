import { roomColors } from '@rafta/tokens';
import {
  centred,
  dome,
  layer,
  mirrored,
  oval,
  rectangle,
  type Layer,
  type Outline,
} from './shapes';

const { brass, clay, indigo, leaf, linen, madder, saffron, velvet, walnut } = roomColors;

const framed = (across: number, up: number, ground: string): Layer[] => [
  layer(walnut.base, centred(across + 0.11, up + 0.11)),
  layer(brass.base, centred(across + 0.075, up + 0.075)),
  layer(linen.light, centred(across + 0.06, up + 0.06)),
  layer(ground, centred(across, up)),
];

const TULIP: Outline = [
  [0.1, 0],
  [0.42, 0.2],
  [0.45, 0.55],
  [0.34, 0.95],
  [0.55, 1.5],
  [0.16, 0.95],
  [0.01, 1.7],
];
const LEAVES: Outline = [
  [0.01, 0],
  [0.5, 0.5],
  [0.75, 1.6],
  [0.25, 0.8],
  [0.01, 0.3],
];
const BLOOMS: Outline = [
  [-0.14, -0.02],
  [0, 0.09],
  [0.14, -0.02],
];

/** Each is centred on its own middle. */
export const PAINTINGS = {
  tulips: [
    ...framed(0.24, 0.32, indigo.base),
    layer(
      leaf.light,
      ...BLOOMS.flatMap(([x, y]) => [
        rectangle(x - 0.005, -0.28, 0.01, y + 0.29),
        mirrored(x, -0.28, LEAVES, 0.09),
      ]),
    ),
    layer(madder.light, ...BLOOMS.map(([x, y]) => mirrored(x, y, TULIP, 0.1))),
  ],
  hills: [
    ...framed(0.42, 0.27, saffron.light),
    layer(madder.light, oval(0.14, 0.07, 0.1)),
    layer(clay.base, dome(-0.12, -0.17, 0.3, 0.26)),
    layer(velvet.base, dome(0.15, -0.17, 0.27, 0.17)),
    layer(velvet.dark, rectangle(-0.42, -0.27, 0.84, 0.1)),
  ],
} satisfies Record<string, Layer[]>;

/** On the side walls; and until a bookcase arrives, this far to either side of the window. */
export const PAINTING_SPOT = { y: 1.85, z: 1.5, aside: 1.3 } as const;

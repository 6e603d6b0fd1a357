import { colord, extend } from 'colord';
import a11y from 'colord/plugins/a11y';
import { hsl, translucent } from './color';
import type { SchemeName } from './schemes';

extend([a11y]);

const BLACK = hsl(0, 0, 0);
const WHITE = hsl(0, 0, 100);
const shade = (alpha: number): string => translucent(BLACK, alpha);
const light = (alpha: number): string => translucent(WHITE, alpha);

interface Binding {
  color: string;
  hue: number;
}

/** Cloths and papers for books that have no cover picture to take a colour from. */
const BINDINGS: readonly [Binding, ...Binding[]] = [
  { color: '#7d2a2e', hue: 357 },
  { color: '#1f3a5f', hue: 215 },
  { color: '#e6dac0', hue: 41 },
  { color: '#28513f', hue: 154 },
  { color: '#a04527', hue: 15 },
  { color: '#33343d', hue: 234 },
  { color: '#d2a443', hue: 41 },
  { color: '#1f5c63', hue: 186 },
  { color: '#58304f', hue: 314 },
  { color: '#a9bba4', hue: 107 },
  { color: '#6a4630', hue: 23 },
  { color: '#3e5f8a', hue: 214 },
  { color: '#a5332f', hue: 2 },
  { color: '#565c2e', hue: 68 },
  { color: '#d9a493', hue: 15 },
  { color: '#3d3768', hue: 247 },
  { color: '#9db6c6', hue: 203 },
];

export const bindingAt = (seed: number): Binding => BINDINGS[seed % BINDINGS.length] ?? BINDINGS[0];

/** Tried in order: gilt, ivory, off-black and white. Pure black is the fallback. */
const INKS = ['#efd9a2', '#f8f1e2', '#231a14', WHITE];
const inks = new Map<string, string>();

export function inkOn(color: string): string {
  let ink = inks.get(color);
  if (!ink) {
    ink = INKS.find((candidate) => colord(candidate).isReadable(color)) ?? BLACK;
    inks.set(color, ink);
  }
  return ink;
}

export const lockedBinding = { color: hsl(240, 3, 34), ink: hsl(240, 4, 84) } as const;

/** Rounds a spine. It stays at the edges, so the title keeps its contrast. */
export const spineShading = `inset 1px 0 0 ${shade(0.28)}, inset 4px 0 3px -1px ${light(0.16)}, inset -4px 0 4px -1px ${shade(0.38)}`;
export const liftShadow = `0 12px 20px ${shade(0.55)}`;

interface Wood {
  frame: string;
  /** The lit edge of a board. */
  edge: string;
  /** The top of a board, where the books stand. */
  floor: string;
  back: string;
  /** Readable on `frame` and on `back`. */
  ink: string;
  /** Box shadows: what a board casts below it, and what the two sides cast inwards. */
  boardShadow: string;
  sideShadow: string;
  /** Darkens a double shelf's board towards the back. */
  depthShadow: string;
}

const shadows = (alpha: number): Pick<Wood, 'boardShadow' | 'sideShadow' | 'depthShadow'> => ({
  boardShadow: `0 10px 16px ${shade(alpha)}`,
  depthShadow: `inset 0 70px 50px -40px ${shade(alpha * 0.7)}`,
  sideShadow: `inset 14px 0 14px -10px ${shade(alpha)}, inset -14px 0 14px -10px ${shade(alpha)}`,
});

/** Walnut in the dark scheme, oak in the light one. */
export const woods: Record<SchemeName, Wood> = {
  dark: {
    frame: hsl(24, 32, 19),
    edge: hsl(28, 34, 32),
    floor: hsl(25, 32, 24),
    back: hsl(22, 26, 10),
    ink: hsl(36, 38, 76),
    ...shadows(0.7),
  },
  light: {
    frame: hsl(34, 46, 74),
    edge: hsl(38, 58, 87),
    floor: hsl(35, 48, 80),
    back: hsl(32, 34, 63),
    ink: hsl(26, 46, 15),
    ...shadows(0.3),
  },
};

/** What the front row and the shelf above cast on a back row. */
export const backRowShade = shade(0.24);

/** A moving box, the same in both schemes and in the room. */
export const cardboard = {
  wall: hsl(32, 46, 56),
  flap: hsl(34, 50, 65),
  crease: hsl(30, 42, 44),
  inside: hsl(28, 42, 22),
  tape: hsl(38, 58, 74),
  label: hsl(42, 60, 94),
  /** Readable on `label`. */
  ink: hsl(26, 46, 15),
} as const;
export const boxShadowInside = `inset 0 6px 18px ${shade(0.6)}`;

export const bookcaseSize = {
  /** Between the bookcase and the screen's edge. */
  margin: 10,
  side: 9,
  crown: 14,
  /** The front of a board, which carries the shelf's name. */
  board: 26,
  /** Under a board. With it, the board makes a whole touch target. */
  headroom: 18,
  /** Where the books of one shelf stand. */
  bay: 138,
  floor: 10,
  /** How much higher than its front row a back row is drawn, so that its titles can be read. */
  backRow: 100,
  /** How far an open box's flaps reach above and below it. */
  flap: 46,
  /** From a board's front edge back to its books. */
  setback: 3,
  /** Before the first book and after the last. */
  endPadding: 8,
  /** How far a marked or selected book is drawn up. */
  raise: 6,
  addSlotHeight: 96,
  spineRadius: 3,
  spineLine: 12,
  /** The head and the foot of a spine, which its title leaves to the trim. */
  spineEnd: 12,
  /** How near an edge a dragged book starts to scroll, and the top speed in dp a millisecond. */
  scrollZone: 56,
  scrollSpeed: 0.8,
  /** On a tablet, books grow with the window from this height, up to the largest scale. */
  growsFrom: 600,
  largestScale: 1.5,
  miniFrame: 5,
  miniWidth: 150,
  choiceWidth: 112,
  miniScale: 0.32,
  choiceScale: 0.22,
  glimpseScale: 0.42,
  /** Spines are drawn thicker than life. A whole bookcase may narrow them by this much to fit. */
  maxSqueeze: 2.6,
  emptyWidth: 216,
  emptyHeight: 108,
} as const;

interface CoverColors {
  top: string;
  bottom: string;
  ornament: string;
  title: string;
  byline: string;
}

/** A cover that has no picture: dark cloth stamped in gilt, the same in both schemes. */
export function coverColors(hue: number): CoverColors {
  return {
    top: hsl(hue, 36, 27),
    bottom: hsl(hue + 14, 40, 11),
    ornament: hsl(40, 62, 76),
    title: hsl(hue, 30, 96),
    byline: hsl(hue, 30, 88),
  };
}

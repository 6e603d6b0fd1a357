// An open moving box seen from the front, in dp, with y running up from the floor.

const [FLAP, BODY, WALL] = [30, 220, 132];
const RIGHT = FLAP + BODY;
const MIDDLE = FLAP + BODY / 2;

export const CARTON = {
  width: BODY + 2 * FLAP,
  height: WALL + 60,
  flap: FLAP,
  body: BODY,
  wall: WALL,
  /** The first books stand here, with their heads above the rim. The others are out of sight. */
  books: { x: FLAP + 8, y: 52, length: BODY - 16 },
} as const;

export interface CartonPart {
  material: 'wall' | 'flap' | 'crease' | 'inside' | 'tape' | 'label' | 'ink';
  points: [x: number, y: number][];
}

/** What is stuck or printed on the front wall, from the lowest layer up. */
export const CARTON_MARKS: [
  CartonPart['material'],
  x: number,
  y: number,
  width: number,
  height: number,
][] = [
  ['tape', MIDDLE - 13, 0, 26, 44],
  ['inside', MIDDLE - 26, 72, 52, 14],
  ['label', RIGHT - 78, 16, 64, 42],
  ['ink', RIGHT - 69, 41, 46, 5],
  ['ink', RIGHT - 69, 28, 28, 5],
];

/** A rectangle whose upper edge is `flare` longer at each end. */
const panel = (
  material: CartonPart['material'],
  x: number,
  y: number,
  width: number,
  height: number,
  flare = 0,
): CartonPart => ({
  material,
  points: [
    [x, y],
    [x + width, y],
    [x + width + flare, y + height],
    [x - flare, y + height],
  ],
});

const sideFlap = (hinge: number, tip: number): CartonPart => ({
  material: 'flap',
  points: [
    [hinge, WALL],
    [tip, WALL + 22],
    [(hinge + 3 * tip) / 4, WALL + 44],
    [hinge + (hinge - tip) / 4, WALL + 16],
  ],
});

export const CARTON_BEHIND_BOOKS: CartonPart[] = [
  panel('crease', FLAP + 8, WALL + 16, BODY - 16, 44, -8),
  panel('inside', FLAP, WALL, BODY, 16, -8),
  sideFlap(FLAP, 0),
  sideFlap(RIGHT, CARTON.width),
];

export const CARTON_BEFORE_BOOKS: CartonPart[] = [
  panel('wall', FLAP, 0, BODY, WALL),
  panel('crease', FLAP, WALL - 36, BODY, 36),
  panel('flap', FLAP - 9, WALL - 30, BODY + 18, 30, -9),
  ...CARTON_MARKS.map((mark) => panel(...mark)),
];

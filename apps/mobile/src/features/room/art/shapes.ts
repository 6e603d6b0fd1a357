/** Flat artwork that both views draw, in metres with y upwards. */
export type Outline = [x: number, y: number][];

export interface Layer {
  color: string;
  outlines: Outline[];
}

export const layer = (color: string, ...outlines: Outline[]): Layer => ({ color, outlines });

export const rectangle = (x: number, y: number, width: number, height: number): Outline => [
  [x, y],
  [x + width, y],
  [x + width, y + height],
  [x, y + height],
];

export const centred = (halfWidth: number, halfHeight: number): Outline =>
  rectangle(-halfWidth, -halfHeight, 2 * halfWidth, 2 * halfHeight);

export const diamond = (x: number, y: number, across: number, up = across): Outline => [
  [x - across, y],
  [x, y - up],
  [x + across, y],
  [x, y + up],
];

const arc = (steps: number, x: number, y: number, across: number, up: number): Outline =>
  Array.from({ length: steps }, (_, step) => [
    x + across * Math.cos((step * Math.PI) / 12),
    y + up * Math.sin((step * Math.PI) / 12),
  ]);

export const oval = (x: number, y: number, across: number, up = across): Outline =>
  arc(24, x, y, across, up);

export const dome = (x: number, y: number, across: number, up = across): Outline =>
  arc(13, x, y, across, up);

/** A round-headed opening, centred on x = 0. */
export const arch = (half: number, foot: number, spring: number): Outline => [
  [half, foot],
  ...dome(0, spring, half),
  [-half, foot],
];

/** A symmetrical shape standing at a point, from its right half. */
export const mirrored = (x: number, y: number, half: Outline, size = 1): Outline => [
  ...half.map(([across, up]): Outline[number] => [x + across * size, y + up * size]),
  ...half.map(([across, up]): Outline[number] => [x - across * size, y + up * size]).reverse(),
];

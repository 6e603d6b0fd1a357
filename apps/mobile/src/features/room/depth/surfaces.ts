import {
  BEAM,
  beamsBetween,
  BOOKCASE,
  bookcasesBetween,
  carcassesBetween,
  FLOOR_IN_VIEW,
  ROOM,
  RUG,
  type RoomLayout,
} from '@rafta/logic/room';
import { roomColors } from '@rafta/tokens';
import { range } from 'es-toolkit';
import { KILIM } from '../art/kilim';
import { PAINTING_SPOT, PAINTINGS } from '../art/paintings';
import { rectangle, type Layer, type Outline } from '../art/shapes';
import type { VisibleRange } from './useCamera';

const { ceiling, oak, panel, plaster, shadow, walnut } = roomColors;

export type Face = [x: number, y: number, z: number][];

export interface Surface {
  color: string;
  opacity: number;
  faces: Face[];
}

const PLANK = { width: 0.2, length: 1.5 };
const PANEL = { pitch: 0.55, width: 0.43, foot: 0.22, height: 0.5 };
/** Walls and ceiling run on towards the viewer until they have left the widest screen. */
const FRONT = 7.4;

const surface = (color: string, faces: Face[], opacity = 1): Surface => ({ color, opacity, faces });

export const level = (y: number, outline: Outline): Face => outline.map(([x, z]) => [x, y, z]);
const facing = (outline: Outline): Face => outline.map(([x, y]) => [x, y, 0]);
const sideways = (x: number, outline: Outline): Face => outline.map(([z, y]) => [x, y, z]);

const stepsIn = ({ from, to }: VisibleRange, step: number): number[] =>
  range(Math.floor(from / step), Math.ceil(to / step));

function floorboards(layout: RoomLayout, visible: VisibleRange): Surface[] {
  const columns = stepsIn(visible, PLANK.width);
  const planks = (shade: number): Face[] =>
    columns.flatMap((column) =>
      range(4)
        .filter((row) => (column * column + row * 3 + column * row) % 4 === shade)
        .map((row) => {
          const end = (row + ((column * 2) % 5) / 5 + 0.2) * PLANK.length;
          const start = Math.max(0, end - PLANK.length);
          return level(0, rectangle(column * PLANK.width, start, PLANK.width, end - start));
        }),
    );
  const seams = columns.map((column) =>
    level(0, rectangle(column * PLANK.width, 0, 0.008, FLOOR_IN_VIEW)),
  );
  const rugs = layout.rugs.filter((x) => x > visible.from && x < visible.to);
  return [
    surface(oak.light, planks(0), 0.26),
    surface(oak.dark, planks(1), 0.2),
    surface(shadow, seams, 0.28),
    ...KILIM.map(({ color, outlines }) =>
      surface(
        color,
        rugs.flatMap((middle) =>
          outlines.map((points): Face => points.map(([x, z]) => [middle + x, 0, RUG.z + z])),
        ),
      ),
    ),
  ];
}

/** Panelling and cornice, along any wall. */
function mouldings(
  height: number,
  run: VisibleRange,
  onWall: (outline: Outline) => Face[],
): Surface[] {
  const band = (y: number, tall: number): Face[] =>
    onWall(rectangle(run.from, y, run.to - run.from, tall));
  const panels = stepsIn(run, PANEL.pitch).flatMap((nth) =>
    onWall(rectangle(nth * PANEL.pitch + 0.06, PANEL.foot, PANEL.width, PANEL.height)),
  );
  return [
    surface(panel.base, band(0, ROOM.wainscot)),
    surface(panel.dark, [...band(0, 0.12), ...panels], 0.55),
    surface(panel.light, band(ROOM.wainscot - 0.04, 0.05)),
    surface(ceiling.light, band(height - 0.12, 0.12), 0.6),
  ];
}

function sideWalls({ width, height }: RoomLayout, visible: VisibleRange): Surface[] {
  const walls = [0, width].filter((x) => x >= visible.from && x <= visible.to);
  const onWalls = (outline: Outline): Face[] => walls.map((x) => sideways(x, outline));
  const whole = onWalls(rectangle(0, 0, FRONT, height));
  const hang = (x: number, painting: Layer[]): Surface[] =>
    painting.map(({ color, outlines }) =>
      surface(
        color,
        outlines.map((points) =>
          points.map(([z, y]) => [x, PAINTING_SPOT.y + y, PAINTING_SPOT.z + z]),
        ),
      ),
    );
  return [
    surface(plaster.base, whole),
    ...mouldings(height, { from: 0, to: FRONT }, onWalls),
    ...walls.flatMap((x) => hang(x, x === 0 ? PAINTINGS.tulips : PAINTINGS.hills)),
    surface(shadow, whole, 0.24),
  ];
}

function timbers(layout: RoomLayout, { from, to }: VisibleRange): Surface[] {
  const under = layout.height - BEAM.height;
  const beams = beamsBetween(layout, from, to).map((x) => x - BEAM.width / 2);
  const cases = carcassesBetween(layout, from, to);
  const flank = rectangle(0, under, FRONT, BEAM.height);
  const contact = (reach: number): Face[] =>
    bookcasesBetween(layout, from, to).map(({ x, width }) =>
      level(0, rectangle(x - reach / 3, 0, width + (2 * reach) / 3, BOOKCASE.depth + reach)),
    );
  return [
    surface(shadow, contact(0.3), 0.14),
    surface(shadow, contact(0.12), 0.24),
    surface(
      walnut.dark,
      beams.flatMap((x) => [sideways(x, flank), sideways(x + BEAM.width, flank)]),
    ),
    surface(
      walnut.base,
      beams.map((x) => level(under, rectangle(x, 0, BEAM.width, FRONT))),
    ),
    surface(
      walnut.dark,
      cases.flatMap(({ x, width, height }) =>
        [x, x + width].map((side) => sideways(side, rectangle(0, 0, BOOKCASE.depth, height))),
      ),
    ),
    surface(
      walnut.light,
      cases.map(({ x, width, height }) => level(height, rectangle(x, 0, width, BOOKCASE.depth))),
    ),
  ];
}

/** The surfaces drawn in perspective, from the furthest to the nearest. */
export function surfacesOf(layout: RoomLayout, inView: VisibleRange): Surface[] {
  const visible = { from: Math.max(0, inView.from), to: Math.min(layout.width, inView.to) };
  return [
    ...mouldings(layout.height, visible, (outline) => [facing(outline)]),
    ...floorboards(layout, visible),
    ...sideWalls(layout, visible),
    ...timbers(layout, visible),
  ].filter(({ faces }) => faces.length > 0);
}

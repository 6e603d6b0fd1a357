import { LAMP, LANTERN, ROOM, RUG, WINDOW, type Daylight } from '@rafta/logic/room';
import { roomColors } from '@rafta/tokens';
import { range } from 'es-toolkit';
import { MathUtils, PlaneGeometry, TorusGeometry, type Vector3Tuple } from 'three';
import { KILIM } from '../../art/kilim';
import { PAINTING_SPOT, PAINTINGS } from '../../art/paintings';
import { diamond, dome, layer } from '../../art/shapes';
import { windowView } from '../../art/windowView';
import { bothSides, joined, part, placed, type Part } from './parts';
import { ball, block, cord, flat, turned } from './solids';

const { brass, lamp, linen, madder, panel, velvet } = roomColors;
const { sill, spring } = WINDOW;
const HALF = WINDOW.width / 2;
const RAIL = 2.96;
const TIE = 1.24;

/** Hangs in folds from the rail, and is gathered to the side at its tie. */
function curtain(side: number): Part {
  const cloth = new PlaneGeometry(1, 1, 24, 14).translate(0.5, 0.5, 0);
  const points = cloth.getAttribute('position');
  for (let index = 0; index < points.count; index += 1) {
    const across = points.getX(index);
    const y = MathUtils.lerp(0.1, RAIL + 0.03, points.getY(index));
    const spread =
      y > TIE ? 0.28 * Math.sin((1.4 * (y - TIE)) / (RAIL - TIE)) : 0.07 * Math.sqrt(TIE - y);
    points.setXYZ(
      index,
      side * (0.75 - across * (0.12 + spread)),
      y,
      0.13 + 0.025 * Math.sin(across * 25),
    );
  }
  cloth.computeVertexNormals();
  return part(cloth, [madder.dark, madder.base]);
}

const floorLamp = (): Part =>
  joined(
    turned(brass.base, [
      [0.15, 0],
      [0.14, 0.025],
      [0.03, 0.06],
      [0.012, 0.1],
      [0.012, LAMP.y],
    ]),
    turned(
      [lamp.light, lamp.base],
      [
        [LAMP.radius, -0.15],
        [0.12, 0.15],
      ],
      { at: [0, LAMP.y, 0], glow: 1 },
    ),
    turned(
      lamp.dark,
      [
        [LAMP.radius + 0.004, -0.16],
        [LAMP.radius, -0.14],
      ],
      { at: [0, LAMP.y, 0], glow: 1 },
    ),
  );

/** A window's frame and curtains, and the lamp beside it. */
export const windowBay = (): Part =>
  joined(
    part(new TorusGeometry(HALF, 0.035, 6, 24, Math.PI), linen.light, { at: [0, spring, 0.03] }),
    block(linen.light, [1.2, 0.06, 0.1], [0, sill - 0.02, 0.05]),
    block(linen.light, [0.022, spring - sill, 0.03], [0, (spring + sill) / 2, 0.034]),
    [spring, 1.85].map((y) => block(linen.light, [WINDOW.width, 0.022, 0.03], [0, y, 0.03])),
    cord(brass.dark, 0.013, [-0.78, RAIL, 0.13], [0.78, RAIL, 0.13]),
    bothSides((side) => [
      block(linen.light, [0.065, spring - sill, 0.06], [side * HALF, (spring + sill) / 2, 0.03]),
      block(
        linen.light,
        [0.022, HALF, 0.03],
        [side * 0.177, spring + 0.177, 0.026],
        [0, 0, (-side * Math.PI) / 4],
      ),
      ball(brass.base, [0.035, 0.035, 0.035], [side * 0.79, RAIL, 0.13]),
      ball(brass.base, [0.078, 0.022, 0.05], [side * 0.685, TIE + 0.04, 0.13]),
      curtain(side),
    ]),
    placed(floorLamp(), { at: [LAMP.offset, 0, LAMP.z] }),
  );

export const outlook = (light: Daylight): Part =>
  placed(
    joined(
      part(new PlaneGeometry(WINDOW.width, spring - sill - 0.2), [light.low, light.top], {
        at: [0, (spring + sill + 0.2) / 2, 0],
        glow: 1,
      }),
      flat([layer(light.top, dome(0, spring, HALF)), ...windowView(light)], 1),
    ),
    { at: [0, 0, 0.004] },
  );

const pane = (color: string): Part =>
  placed(flat([layer(color, diamond(0, 0, 0.036, 0.055))], 1), { at: [0, 0, 0.159] });

const lantern = (): Part =>
  joined(
    ball([lamp.light, lamp.dark], [0.16, 0.14, 0.16], [0, 0, 0], { glow: 1 }),
    range(12).map((nth) =>
      placed(pane(nth % 2 ? madder.light : velvet.light), { turn: [0, (nth * Math.PI) / 6, 0] }),
    ),
    turned(brass.dark, [
      [0.09, 0.115],
      [0.05, 0.17],
      [0.007, 0.2],
      [0.007, LANTERN.drop - 0.05],
      [0.08, LANTERN.drop],
    ]),
    turned(brass.dark, [
      [0, -0.23],
      [0.02, -0.16],
      [0.07, -0.125],
    ]),
  );

/** A rug, and the lantern above it. */
export const centrepiece = (ceiling: number): Part =>
  joined(
    placed(flat(KILIM), { at: [0, 0.002, RUG.z], turn: [-Math.PI / 2, 0, 0] }),
    placed(lantern(), { at: [0, ceiling - LANTERN.drop, LANTERN.z] }),
  );

const halo = (at: Vector3Tuple): Part => ball(lamp.base, [0.56, 0.56, 0.56], at);
export const lampHalo = (): Part => halo([LAMP.offset, LAMP.y, LAMP.z]);
export const lanternHalo = (ceiling: number): Part => halo([0, ceiling - LANTERN.drop, LANTERN.z]);

const pictures = (): Part =>
  joined(
    bothSides((side) => [
      placed(flat(PAINTINGS.tulips), { at: [side * PAINTING_SPOT.aside, PAINTING_SPOT.y, 0.02] }),
    ]),
  );

const door = (): Part =>
  joined(
    block(linen.base, [1.12, 2.2, 0.04], [0, 1.1, 0.02]),
    block(panel.base, [0.92, 2.1, 0.05], [0, 1.05, 0.025]),
    bothSides((side) => [
      block(panel.light, [0.28, 0.95, 0.07], [side * 0.2, 1.48, 0.035]),
      block(panel.light, [0.28, 0.6, 0.07], [side * 0.2, 0.5, 0.035]),
    ]),
    pictures(),
    ball(brass.base, [0.03, 0.03, 0.03], [0.39, 0.95, 0.08]),
  );

/** What hangs on the walls, and the door that the reader came in by. */
export const furnishings = (width: number, entrance: number, bareWall: boolean): Part =>
  joined(
    bareWall ? placed(pictures(), { at: [width / 2, 0, 0] }) : [],
    placed(flat(PAINTINGS.tulips), {
      at: [0.02, PAINTING_SPOT.y, PAINTING_SPOT.z],
      turn: [0, Math.PI / 2, 0],
    }),
    placed(flat(PAINTINGS.hills), {
      at: [width - 0.02, PAINTING_SPOT.y, PAINTING_SPOT.z],
      turn: [0, -Math.PI / 2, 0],
    }),
    placed(door(), { at: [entrance, 0, ROOM.depth], turn: [0, Math.PI, 0] }),
  );

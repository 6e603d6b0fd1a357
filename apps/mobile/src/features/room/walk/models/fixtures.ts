import { LAMP, LANTERN, ROOM, RUG, WINDOW, type Daylight } from '@rafta/logic/room';
import { roomColors } from '@rafta/tokens';
import { range } from 'es-toolkit';
import { MathUtils, PlaneGeometry, TorusGeometry, type Vector3Tuple } from 'three';
import { KILIM } from '../../art/kilim';
import { PAINTING_SPOT, PAINTINGS } from '../../art/paintings';
import { diamond, dome, layer } from '../../art/shapes';
import { windowView } from '../../art/windowView';
import { bothSides, group, part, transformed, type Part } from './parts';
import { box, decal, ellipsoid, lathe, tube } from './solids';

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
  group(
    lathe(brass.base, [
      [0.15, 0],
      [0.14, 0.025],
      [0.03, 0.06],
      [0.012, 0.1],
      [0.012, LAMP.y],
    ]),
    lathe(
      [lamp.light, lamp.base],
      [
        [LAMP.radius, -0.15],
        [0.12, 0.15],
      ],
      { position: [0, LAMP.y, 0], glow: 1 },
    ),
    lathe(
      lamp.dark,
      [
        [LAMP.radius + 0.004, -0.16],
        [LAMP.radius, -0.14],
      ],
      { position: [0, LAMP.y, 0], glow: 1 },
    ),
  );

/** A window's frame and curtains, and the lamp beside it. */
export const windowBay = (): Part =>
  group(
    part(new TorusGeometry(HALF, 0.035, 6, 24, Math.PI), linen.light, {
      position: [0, spring, 0.03],
    }),
    box(linen.light, [1.2, 0.06, 0.1], [0, sill - 0.02, 0.05]),
    box(linen.light, [0.022, spring - sill, 0.03], [0, (spring + sill) / 2, 0.034]),
    [spring, 1.85].map((y) => box(linen.light, [WINDOW.width, 0.022, 0.03], [0, y, 0.03])),
    tube(brass.dark, 0.013, [-0.78, RAIL, 0.13], [0.78, RAIL, 0.13]),
    bothSides((side) => [
      box(linen.light, [0.065, spring - sill, 0.06], [side * HALF, (spring + sill) / 2, 0.03]),
      box(
        linen.light,
        [0.022, HALF, 0.03],
        [side * 0.177, spring + 0.177, 0.026],
        [0, 0, (-side * Math.PI) / 4],
      ),
      ellipsoid(brass.base, [0.035, 0.035, 0.035], [side * 0.79, RAIL, 0.13]),
      ellipsoid(brass.base, [0.078, 0.022, 0.05], [side * 0.685, TIE + 0.04, 0.13]),
      curtain(side),
    ]),
    transformed(floorLamp(), { position: [LAMP.offset, 0, LAMP.z] }),
  );

export const windowScenery = (light: Daylight): Part =>
  transformed(
    group(
      part(new PlaneGeometry(WINDOW.width, spring - sill - 0.2), [light.low, light.top], {
        position: [0, (spring + sill + 0.2) / 2, 0],
        glow: 1,
      }),
      decal([layer(light.top, dome(0, spring, HALF)), ...windowView(light)], 1),
    ),
    { position: [0, 0, 0.004] },
  );

const pane = (color: string): Part =>
  transformed(decal([layer(color, diamond(0, 0, 0.036, 0.055))], 1), { position: [0, 0, 0.159] });

const lantern = (): Part =>
  group(
    ellipsoid([lamp.light, lamp.dark], [0.16, 0.14, 0.16], [0, 0, 0], { glow: 1 }),
    range(12).map((nth) =>
      transformed(pane(nth % 2 ? madder.light : velvet.light), {
        rotation: [0, (nth * Math.PI) / 6, 0],
      }),
    ),
    lathe(brass.dark, [
      [0.09, 0.115],
      [0.05, 0.17],
      [0.007, 0.2],
      [0.007, LANTERN.drop - 0.05],
      [0.08, LANTERN.drop],
    ]),
    lathe(brass.dark, [
      [0, -0.23],
      [0.02, -0.16],
      [0.07, -0.125],
    ]),
  );

export const rugAndLantern = (ceiling: number): Part =>
  group(
    transformed(decal(KILIM), { position: [0, 0.002, RUG.z], rotation: [-Math.PI / 2, 0, 0] }),
    transformed(lantern(), { position: [0, ceiling - LANTERN.drop, LANTERN.z] }),
  );

const halo = (position: Vector3Tuple): Part => ellipsoid(lamp.base, [0.56, 0.56, 0.56], position);
export const lampHalo = (): Part => halo([LAMP.offset, LAMP.y, LAMP.z]);
export const lanternHalo = (ceiling: number): Part => halo([0, ceiling - LANTERN.drop, LANTERN.z]);

const pictures = (): Part =>
  group(
    bothSides((side) => [
      transformed(decal(PAINTINGS.tulips), {
        position: [side * PAINTING_SPOT.aside, PAINTING_SPOT.y, 0.02],
      }),
    ]),
  );

const door = (): Part =>
  group(
    box(linen.base, [1.12, 2.2, 0.04], [0, 1.1, 0.02]),
    box(panel.base, [0.92, 2.1, 0.05], [0, 1.05, 0.025]),
    bothSides((side) => [
      box(panel.light, [0.28, 0.95, 0.07], [side * 0.2, 1.48, 0.035]),
      box(panel.light, [0.28, 0.6, 0.07], [side * 0.2, 0.5, 0.035]),
    ]),
    pictures(),
    ellipsoid(brass.base, [0.03, 0.03, 0.03], [0.39, 0.95, 0.08]),
  );

/** The paintings and the door. */
export const wallDecor = (width: number, entrance: number, bareWall: boolean): Part =>
  group(
    bareWall ? transformed(pictures(), { position: [width / 2, 0, 0] }) : [],
    transformed(decal(PAINTINGS.tulips), {
      position: [0.02, PAINTING_SPOT.y, PAINTING_SPOT.z],
      rotation: [0, Math.PI / 2, 0],
    }),
    transformed(decal(PAINTINGS.hills), {
      position: [width - 0.02, PAINTING_SPOT.y, PAINTING_SPOT.z],
      rotation: [0, -Math.PI / 2, 0],
    }),
    transformed(door(), { position: [entrance, 0, ROOM.depth], rotation: [0, Math.PI, 0] }),
  );

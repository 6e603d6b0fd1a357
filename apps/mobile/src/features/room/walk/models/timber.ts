import {
  BEAM,
  beamsBetween,
  BOOKCASE,
  bookcasesBetween,
  doorsBetween,
  ROOM,
  type RoomLayout,
} from '@rafta/logic/room';
import { roomColors } from '@rafta/tokens';
import { Color, type BufferGeometry, type Vector3Tuple } from 'three';
import { instances, unitBox } from './instances';

const { brass, walnut } = roomColors;
const { board, crown, depth, plinth, side } = BOOKCASE;
const KNOB = 0.022;

/** The bookcases and ceiling beams in a stretch of the room. */
export function timberBetween(layout: RoomLayout, from: number, to: number): BufferGeometry {
  const values: number[] = [];
  const add = (color: string, corner: Vector3Tuple, extent: Vector3Tuple): void => {
    values.push(...corner, ...extent, ...new Color(color).toArray());
  };
  /** Cut to the stretch, so that neighbouring stretches meet without overlapping. */
  const plank = (
    color: string,
    x: number,
    y: number,
    [width, height, deep]: Vector3Tuple,
  ): void => {
    const [left, right] = [Math.max(from, x), Math.min(to, x + width)];
    if (left < right) add(color, [left, y, 0], [right - left, height, deep]);
  };

  for (const x of beamsBetween(layout, from, to)) {
    add(
      walnut.base,
      [x - BEAM.width / 2, layout.height - BEAM.height, 0],
      [BEAM.width, BEAM.height, ROOM.depth],
    );
  }
  for (const placed of bookcasesBetween(layout, from - side, to + side)) {
    const { x, width, height, base, shelves } = placed;
    const inner = width - 2 * side;
    plank(walnut.base, x + side, base, [inner, height - base - crown, 0.03]);
    plank(walnut.base, x, 0, [side, height - crown, depth]);
    plank(walnut.base, x + width - side, 0, [side, height - crown, depth]);
    plank(walnut.base, x + side, 0, [inner, base - board, depth - 0.004]);
    plank(walnut.dark, x - 0.008, 0, [width + 0.016, plinth, depth + 0.012]);
    plank(walnut.base, x - 0.008, height - crown, [width + 0.016, crown - 0.04, depth + 0.01]);
    plank(walnut.light, x - 0.03, height - 0.04, [width + 0.06, 0.04, depth + 0.035]);
    for (const { y } of shelves)
      plank(walnut.light, x + side, y - board, [inner, board, depth - 0.002]);
    for (const door of doorsBetween(placed, from, to)) {
      add(walnut.light, [door.x, door.y, depth - 0.01], [door.width, door.height, 0.02]);
      add(
        walnut.base,
        [door.x + side, door.y + side, depth],
        [door.width - 2 * side, door.height - 2 * side, 0.016],
      );
      add(
        brass.base,
        [door.x + (door.width - KNOB) / 2, door.y + door.height - 0.036, depth],
        [KNOB, KNOB, 0.035],
      );
    }
  }
  return instances(unitBox(), { corner: 3, extent: 3, stain: 3 }, values);
}

import type { Edit, RoomObjectType, Row } from '@rafta/types';
import { clamp, minBy, range, sumBy } from 'es-toolkit';
import { derivedId } from '../ids';
import { trash, type Library } from '../library';
import { BOOKCASE, LAMP, ROOM, type RoomLayout } from './layout';
import { CAMERA_DISTANCE, LOWEST_EYE } from './perspective';

interface Dimensions {
  width: number;
  depth: number;
  height: number;
}

/** Something that stands on the floor, by its middle. */
export interface Obstacle {
  x: number;
  z: number;
  dimensions: Dimensions;
}

/** As it is stored: fractions of the way from the left wall, and from the front to the back. */
export type Spot = Pick<Row<'roomObject'>, 'x' | 'depth'>;

export interface PlacedObject extends Obstacle {
  id: string;
  type: RoomObjectType;
  spot: Spot;
}

export const OBJECT_DIMENSIONS: Record<RoomObjectType, Dimensions> = {
  armchair: { width: 1, depth: 0.86, height: 1.12 },
  cat: { width: 0.72, depth: 0.56, height: 0.36 },
  fireplace: { width: 1.2, depth: 0.46, height: 1.08 },
  clock: { width: 0.52, depth: 0.4, height: 2.06 },
  plant: { width: 0.7, depth: 0.5, height: 1.4 },
};

const MAX_Z = 3.95;
const BOOKCASE_CLEARANCE = BOOKCASE.depth + 0.04;

function clamp01(value: number): number {
  'worklet';
  return Math.min(1, Math.max(0, value));
}

export function pointOfSpot(
  spot: Spot,
  dimensions: Dimensions,
  roomWidth: number,
): { x: number; z: number } {
  'worklet';
  return {
    x: dimensions.width / 2 + spot.x * (roomWidth - dimensions.width),
    z: MAX_Z - spot.depth * (MAX_Z - BOOKCASE_CLEARANCE - dimensions.depth / 2),
  };
}

/** The nearest spot to a point, which may lie outside the room. */
export function spotOfPoint(x: number, z: number, dimensions: Dimensions, roomWidth: number): Spot {
  'worklet';
  return {
    x: clamp01((x - dimensions.width / 2) / (roomWidth - dimensions.width)),
    depth: clamp01((MAX_Z - z) / (MAX_Z - BOOKCASE_CLEARANCE - dimensions.depth / 2)),
  };
}

/** Objects with random ids, as 0.1 made them, can repeat a type. Every device shows the same one. */
const oneOfEachType = (rows: readonly Row<'roomObject'>[]): Row<'roomObject'>[] =>
  rows.filter(({ id, type }) => !rows.some((other) => other.type === type && other.id < id));

export const placeObjects = (
  rows: readonly Row<'roomObject'>[],
  roomWidth: number,
): PlacedObject[] =>
  oneOfEachType(rows).map(({ id, type, x, depth }) => {
    const dimensions = OBJECT_DIMENSIONS[type];
    return {
      id,
      type,
      dimensions,
      spot: { x, depth },
      ...pointOfSpot({ x, depth }, dimensions, roomWidth),
    };
  });

const LAMP_BULK = { width: LAMP.radius, depth: LAMP.radius, height: LAMP.y };

export const lampsOf = ({ windows }: RoomLayout): Obstacle[] =>
  windows.map((x) => ({ x: x + LAMP.offset, z: LAMP.z, dimensions: LAMP_BULK }));

/**
 * Each object's offset from the middle of the view, and its distance from the back wall. The five fit
 * the narrowest room, and from its middle none hides another.
 */
const DEFAULT_PLACE: Record<RoomObjectType, [across: number, z: number]> = {
  armchair: [-0.58, 2.1],
  cat: [0.5, 3.4],
  fireplace: [0.58, 0.75],
  clock: [-1.64, 0.9],
  plant: [1.55, 1.6],
};
/** Tried in order, where the reader has moved something into the way. */
const X_OFFSETS = [0, ...range(1, 11).flatMap((step) => [0.3 * step, -0.3 * step])];

const overlap = (from: number, to: number, otherFrom: number, otherTo: number): number =>
  Math.max(0, Math.min(to, otherTo) - Math.max(from, otherFrom));

/** How much of the picture two objects share, for a camera at `cameraX`. */
function sharedArea(one: Obstacle, other: Obstacle, cameraX: number): number {
  const outline = ({
    x,
    z,
    dimensions,
  }: Obstacle): Record<'left' | 'right' | 'top' | 'foot', number> => {
    const scale = CAMERA_DISTANCE / (CAMERA_DISTANCE - z);
    return {
      left: (x - dimensions.width / 2 - cameraX) * scale,
      right: (x + dimensions.width / 2 - cameraX) * scale,
      top: (LOWEST_EYE - dimensions.height) * scale,
      foot: LOWEST_EYE * scale,
    };
  };
  const [a, b] = [outline(one), outline(other)];
  return overlap(a.left, a.right, b.left, b.right) * overlap(a.top, a.foot, b.top, b.foot);
}

/** Adds an object to the part of the room around `middle`, where it hides no other if it can. */
/** The app only trashes an object, but a script may have deleted one for good. */
export function newObjectId(library: Library, roomId: string, type: RoomObjectType): string {
  let id = derivedId('roomObject', roomId, type);
  while (library.record('roomObject', id)?.deleted) id = derivedId(id);
  return id;
}

export function addObject(
  library: Library,
  {
    roomId,
    type,
    roomWidth,
    middle,
  }: { roomId: string; type: RoomObjectType; roomWidth: number; middle: number },
): Edit[] {
  const others = placeObjects(library.children('roomObject', roomId), roomWidth);
  if (others.some((other) => other.type === type)) return [];
  const dimensions = OBJECT_DIMENSIONS[type];
  const [across, z] = DEFAULT_PLACE[type];
  const centre = clamp(middle, ROOM.minWidth / 2, roomWidth - ROOM.minWidth / 2);
  const hidden = (spot: Spot): number => {
    const placed = { ...pointOfSpot(spot, dimensions, roomWidth), dimensions };
    return sumBy(others, (other) => sharedArea(placed, other, centre));
  };
  const spots = X_OFFSETS.map((step) =>
    spotOfPoint(centre + across - step * Math.sign(across), z, dimensions, roomWidth),
  );
  const entityId = newObjectId(library, roomId, type);
  // Another device may have added and removed it meanwhile.
  const set = { roomId, type, ...minBy(spots, hidden), trashedAt: null };
  return [{ entity: 'roomObject', entityId, set }];
}

/** Nothing happens to one that another device has removed meanwhile. */
export const moveObject = (library: Library, id: string, spot: Spot): Edit[] =>
  library.row('roomObject', id) ? [{ entity: 'roomObject', entityId: id, set: spot }] : [];

const NUDGES = { left: [-0.3, 0], back: [0, -0.4], forward: [0, 0.4], right: [0.3, 0] } as const;
export type Nudge = keyof typeof NUDGES;

export function nudgeObject(library: Library, id: string, way: Nudge, roomWidth: number): Edit[] {
  const row = library.row('roomObject', id);
  if (!row) return [];
  const dimensions = OBJECT_DIMENSIONS[row.type];
  const { x, z } = pointOfSpot(row, dimensions, roomWidth);
  const [across, out] = NUDGES[way];
  return moveObject(library, id, spotOfPoint(x + across, z + out, dimensions, roomWidth));
}

/** Also removes any other of its type in the room, which would show in its place. */
export function removeObject(library: Library, id: string): Edit[] {
  const object = library.row('roomObject', id);
  if (!object) return [];
  return library
    .children('roomObject', object.roomId)
    .flatMap((other) => (other.type === object.type ? trash(library, 'roomObject', other.id) : []));
}

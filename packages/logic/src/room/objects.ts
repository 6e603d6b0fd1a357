import type { RoomObjectType, Row } from '@rafta/types';
import { JOINERY, LAMP, type RoomLayout } from './layout';

interface Bulk {
  width: number;
  depth: number;
  height: number;
}

/** Something that stands on the floor, by its middle. */
export interface Obstacle {
  x: number;
  z: number;
  bulk: Bulk;
}

/** As it is stored: fractions of the way from the left wall, and from the front to the back. */
export type Spot = Pick<Row<'roomObject'>, 'x' | 'depth'>;

export interface PlacedObject extends Obstacle {
  id: string;
  type: RoomObjectType;
  spot: Spot;
}

export const OBJECT_BULK: Record<RoomObjectType, Bulk> = {
  armchair: { width: 1, depth: 0.86, height: 1.12 },
  cat: { width: 0.72, depth: 0.56, height: 0.36 },
  fireplace: { width: 1.2, depth: 0.46, height: 1.08 },
  clock: { width: 0.52, depth: 0.4, height: 2.06 },
  plant: { width: 0.7, depth: 0.5, height: 1.4 },
};

const NEAREST = 3.95;
const BOOKCASE_CLEARANCE = JOINERY.depth + 0.04;

function fraction(value: number): number {
  'worklet';
  return Math.min(1, Math.max(0, value));
}

export function pointOfSpot(spot: Spot, bulk: Bulk, roomWidth: number): { x: number; z: number } {
  'worklet';
  return {
    x: bulk.width / 2 + spot.x * (roomWidth - bulk.width),
    z: NEAREST - spot.depth * (NEAREST - BOOKCASE_CLEARANCE - bulk.depth / 2),
  };
}

/** The nearest spot to a point, which may lie outside the room. */
export function spotOfPoint(x: number, z: number, bulk: Bulk, roomWidth: number): Spot {
  'worklet';
  return {
    x: fraction((x - bulk.width / 2) / (roomWidth - bulk.width)),
    depth: fraction((NEAREST - z) / (NEAREST - BOOKCASE_CLEARANCE - bulk.depth / 2)),
  };
}

export const placeObjects = (
  rows: readonly Row<'roomObject'>[],
  roomWidth: number,
): PlacedObject[] =>
  rows.map(({ id, type, x, depth }) => {
    const bulk = OBJECT_BULK[type];
    return { id, type, bulk, spot: { x, depth }, ...pointOfSpot({ x, depth }, bulk, roomWidth) };
  });

const LAMP_BULK = { width: LAMP.radius, depth: LAMP.radius, height: LAMP.y };

export const lampsOf = ({ windows }: RoomLayout): Obstacle[] =>
  windows.map((x) => ({ x: x + LAMP.offset, z: LAMP.z, bulk: LAMP_BULK }));

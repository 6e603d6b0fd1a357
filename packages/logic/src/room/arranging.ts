import type { Edit, RoomObjectType } from '@rafta/types';
import { maxBy } from 'es-toolkit';
import { newId } from '../ids';
import type { Library } from '../sync';
import { OBJECT_BULK, placeObjects, pointOfSpot, spotOfPoint, type Spot } from './objects';

/** Where each looks best: across from the middle of the view, and out from the wall. */
const USUAL_PLACE: Record<RoomObjectType, [across: number, z: number]> = {
  armchair: [-0.62, 2.7],
  cat: [0.45, 3.3],
  fireplace: [1.15, 1.2],
  clock: [-1.65, 0.9],
  plant: [1.15, 2.5],
};
const SIDESTEPS = [0, 0.6, -0.6, 1.2, -1.2];

/** Adds an object to the part of the room around `middle`, clear of the others if it can be. */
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
  const bulk = OBJECT_BULK[type];
  const [across, z] = USUAL_PLACE[type];
  const clearance = (spot: Spot): number => {
    const { x } = pointOfSpot(spot, bulk, roomWidth);
    const gaps = others.map((o) => Math.hypot(o.x - x, o.z - z) - (o.bulk.width + bulk.width) / 2);
    return Math.min(0, ...gaps);
  };
  const spots = SIDESTEPS.map((step) =>
    spotOfPoint(middle + across - step * Math.sign(across), z, bulk, roomWidth),
  );
  return [
    { entity: 'roomObject', entityId: newId(), set: { roomId, type, ...maxBy(spots, clearance) } },
  ];
}

/** Nothing happens to one that another device has removed meanwhile. */
export const moveObject = (library: Library, id: string, spot: Spot): Edit[] =>
  library.row('roomObject', id) ? [{ entity: 'roomObject', entityId: id, set: spot }] : [];

const NUDGES = { left: [-0.3, 0], back: [0, -0.4], forward: [0, 0.4], right: [0.3, 0] } as const;
export type Nudge = keyof typeof NUDGES;

export function nudgeObject(library: Library, id: string, way: Nudge, roomWidth: number): Edit[] {
  const row = library.row('roomObject', id);
  if (!row) return [];
  const bulk = OBJECT_BULK[row.type];
  const { x, z } = pointOfSpot(row, bulk, roomWidth);
  const [across, out] = NUDGES[way];
  return moveObject(library, id, spotOfPoint(x + across, z + out, bulk, roomWidth));
}

/** Two devices can each have added one of a kind, so there may be several. */
export const removeObjects = (objects: readonly { id: string }[]): Edit[] =>
  objects.map(({ id }) => ({ entity: 'roomObject', entityId: id, delete: true }));

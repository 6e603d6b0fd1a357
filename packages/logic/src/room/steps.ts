import { clamp, range } from 'es-toolkit';
import { JOINERY, ROOM } from './layout';
import type { Obstacle } from './objects';

export interface FloorPoint {
  x: number;
  z: number;
}

export interface Floor {
  width: number;
  obstacles: readonly Obstacle[];
}

const BODY_RADIUS = 0.3;
/** Short enough that no step passes through anything. */
const LONGEST_STEP = 0.08;

export function touches({ x, z }: FloorPoint, obstacle: Obstacle): boolean {
  const across = Math.max(0, Math.abs(x - obstacle.x) - obstacle.bulk.width / 2);
  const out = Math.max(0, Math.abs(z - obstacle.z) - obstacle.bulk.depth / 2);
  return across * across + out * out < BODY_RADIUS * BODY_RADIUS;
}

export const withinWalls = ({ x, z }: FloorPoint, width: number): FloorPoint => ({
  x: clamp(x, BODY_RADIUS, width - BODY_RADIUS),
  z: clamp(z, JOINERY.depth + BODY_RADIUS, ROOM.depth - BODY_RADIUS),
});

/** The nearest place just clear of an obstacle's edge. */
function clearOf(at: FloorPoint, { x, z, bulk }: Obstacle): FloorPoint {
  const edgeX = clamp(at.x, x - bulk.width / 2, x + bulk.width / 2);
  const edgeZ = clamp(at.z, z - bulk.depth / 2, z + bulk.depth / 2);
  const stretch = (1.001 * BODY_RADIUS) / Math.hypot(at.x - edgeX, at.z - edgeZ);
  return { x: edgeX + (at.x - edgeX) * stretch, z: edgeZ + (at.z - edgeZ) * stretch };
}

/** Walks by an offset, sliding along what is in the way. Whatever one stands in lets one out. */
export function stride(from: FloorPoint, by: FloorPoint, floor: Floor): FloorPoint {
  const count = Math.ceil(Math.hypot(by.x, by.z) / LONGEST_STEP);
  const solid = floor.obstacles.filter((obstacle) => !touches(from, obstacle));
  const struck = (point: FloorPoint): Obstacle | undefined =>
    solid.find((obstacle) => touches(point, obstacle));
  let at = { x: from.x, z: from.z };
  for (let step = 0; step < count; step += 1) {
    const wanted = withinWalls({ x: at.x + by.x / count, z: at.z + by.z / count }, floor.width);
    const obstacle = struck(wanted);
    const next = obstacle ? withinWalls(clearOf(wanted, obstacle), floor.width) : wanted;
    if (!struck(next)) at = next;
  }
  return at;
}

const BOWS = [0, 0.4, -0.4, 0.8, -0.8, 1.2, -1.2, 1.8, -1.8, 2.4, -2.4];
const SAMPLES = range(1, 40).map((nth) => nth / 40);

/** A path from 0 to 1, bowed to one side as far as it takes to miss the furniture. */
export function pathBetween(
  from: FloorPoint,
  to: FloorPoint,
  floor: Floor,
): (part: number) => FloorPoint {
  const [across, out] = [to.x - from.x, to.z - from.z];
  const length = Math.hypot(across, out) || 1;
  const pointOn = (bow: number, part: number): FloorPoint => {
    const aside = (bow * Math.sin(Math.PI * part)) / length;
    const x = from.x + across * part - out * aside;
    return withinWalls({ x, z: from.z + out * part + across * aside }, floor.width);
  };
  const solid = floor.obstacles.filter((one) => !touches(from, one) && !touches(to, one));
  const bumps = BOWS.map(
    (bow) => SAMPLES.filter((part) => solid.some(touches.bind(null, pointOn(bow, part)))).length,
  );
  const best = BOWS[bumps.indexOf(Math.min(...bumps))] ?? 0;
  return (part) => pointOn(best, part);
}

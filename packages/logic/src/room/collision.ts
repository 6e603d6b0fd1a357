import { clamp, range } from 'es-toolkit';
import { BOOKCASE, ROOM } from './layout';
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
const MAX_STEP = 0.08;

export function collides({ x, z }: FloorPoint, obstacle: Obstacle): boolean {
  const across = Math.max(0, Math.abs(x - obstacle.x) - obstacle.dimensions.width / 2);
  const out = Math.max(0, Math.abs(z - obstacle.z) - obstacle.dimensions.depth / 2);
  return across * across + out * out < BODY_RADIUS * BODY_RADIUS;
}

export const withinWalls = ({ x, z }: FloorPoint, width: number): FloorPoint => ({
  x: clamp(x, BODY_RADIUS, width - BODY_RADIUS),
  z: clamp(z, BOOKCASE.depth + BODY_RADIUS, ROOM.depth - BODY_RADIUS),
});

/** The nearest place just clear of an obstacle's edge. */
function clearOf(at: FloorPoint, { x, z, dimensions }: Obstacle): FloorPoint {
  const edgeX = clamp(at.x, x - dimensions.width / 2, x + dimensions.width / 2);
  const edgeZ = clamp(at.z, z - dimensions.depth / 2, z + dimensions.depth / 2);
  const stretch = (1.001 * BODY_RADIUS) / Math.hypot(at.x - edgeX, at.z - edgeZ);
  return { x: edgeX + (at.x - edgeX) * stretch, z: edgeZ + (at.z - edgeZ) * stretch };
}

/** Moves by an offset, sliding along obstacles. One that already contains `from` is ignored. */
export function moveAndSlide(from: FloorPoint, by: FloorPoint, floor: Floor): FloorPoint {
  const count = Math.ceil(Math.hypot(by.x, by.z) / MAX_STEP);
  const solid = floor.obstacles.filter((obstacle) => !collides(from, obstacle));
  const obstacleAt = (point: FloorPoint): Obstacle | undefined =>
    solid.find((obstacle) => collides(point, obstacle));
  let at = { x: from.x, z: from.z };
  for (let step = 0; step < count; step += 1) {
    const wanted = withinWalls({ x: at.x + by.x / count, z: at.z + by.z / count }, floor.width);
    const obstacle = obstacleAt(wanted);
    const next = obstacle ? withinWalls(clearOf(wanted, obstacle), floor.width) : wanted;
    if (!obstacleAt(next)) at = next;
  }
  return at;
}

const DETOURS = [0, 0.4, -0.4, 0.8, -0.8, 1.2, -1.2, 1.8, -1.8, 2.4, -2.4];
const SAMPLES = range(1, 40).map((nth) => nth / 40);

/** A path from 0 to 1, curved to one side as far as it takes to miss the furniture. */
export function pathBetween(
  from: FloorPoint,
  to: FloorPoint,
  floor: Floor,
): (progress: number) => FloorPoint {
  const [across, out] = [to.x - from.x, to.z - from.z];
  const length = Math.hypot(across, out) || 1;
  const pointOn = (detour: number, progress: number): FloorPoint => {
    const aside = (detour * Math.sin(Math.PI * progress)) / length;
    const x = from.x + across * progress - out * aside;
    return withinWalls({ x, z: from.z + out * progress + across * aside }, floor.width);
  };
  const solid = floor.obstacles.filter((one) => !collides(from, one) && !collides(to, one));
  const collisions = DETOURS.map(
    (detour) =>
      SAMPLES.filter((progress) => solid.some(collides.bind(null, pointOn(detour, progress))))
        .length,
  );
  const best = DETOURS[collisions.indexOf(Math.min(...collisions))] ?? 0;
  return (progress) => pointOn(best, progress);
}

/** Where the eye is. At a yaw of 0 it faces the bookcases; more is to the left, in radians. */
export interface Pose {
  x: number;
  y: number;
  z: number;
  yaw: number;
  pitch: number;
}

/** A line of sight, by its slopes to the right of and above where the eye points. */
export interface ViewRay {
  right: number;
  up: number;
}

/** Where a ray meets the plane of the spines, unless furniture is in the way. */
export function castRay(
  pose: Pose,
  { right, up }: ViewRay,
  obstacles: readonly Obstacle[],
): { x: number; y: number; distance: number } | undefined {
  const ahead = Math.cos(pose.pitch) - up * Math.sin(pose.pitch);
  const dy = Math.sin(pose.pitch) + up * Math.cos(pose.pitch);
  const dx = right * Math.cos(pose.yaw) - ahead * Math.sin(pose.yaw);
  const dz = -right * Math.sin(pose.yaw) - ahead * Math.cos(pose.yaw);
  if (dz >= 0) return undefined;

  const hides = (obstacle: Obstacle): boolean => {
    const along = (obstacle.z - pose.z) / dz;
    return (
      along > 0 &&
      Math.abs(pose.x + dx * along - obstacle.x) < obstacle.dimensions.width / 2 &&
      pose.y + dy * along < obstacle.dimensions.height &&
      !collides(pose, obstacle)
    );
  };
  if (obstacles.some(hides)) return undefined;
  const along = (BOOKCASE.front - pose.z) / dz;
  return {
    x: pose.x + dx * along,
    y: pose.y + dy * along,
    distance: along * Math.hypot(dx, dy, dz),
  };
}

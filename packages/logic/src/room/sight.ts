import { JOINERY } from './layout';
import type { Obstacle } from './objects';
import { touches } from './steps';

/** Where the eye is. At a yaw of 0 it faces the bookcases; more is to the left, in radians. */
export interface Pose {
  x: number;
  y: number;
  z: number;
  yaw: number;
  pitch: number;
}

/** A line of sight, by its slopes to the right of and above where the eye points. */
export interface Glance {
  right: number;
  up: number;
}

/** Where a glance meets the plane of the spines, unless furniture is in the way. */
export function sightOf(
  pose: Pose,
  { right, up }: Glance,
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
      Math.abs(pose.x + dx * along - obstacle.x) < obstacle.bulk.width / 2 &&
      pose.y + dy * along < obstacle.bulk.height &&
      !touches(pose, obstacle)
    );
  };
  if (obstacles.some(hides)) return undefined;
  const along = (JOINERY.front - pose.z) / dz;
  return {
    x: pose.x + dx * along,
    y: pose.y + dy * along,
    distance: along * Math.hypot(dx, dy, dz),
  };
}

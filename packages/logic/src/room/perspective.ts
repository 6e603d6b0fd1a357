import { clamp } from 'es-toolkit';
import { ROOM, type RoomLayout } from './layout';

/** One-point perspective for the depth view, whose camera slides along the room. */
export interface Perspective {
  width: number;
  height: number;
  /** Points per metre on the back wall. */
  scale: number;
  horizon: number;
  /** The camera's height, and its distance from the back wall. */
  eye: number;
  distance: number;
  /** How far left and right the camera goes, and where it starts. */
  leftmost: number;
  rightmost: number;
  start: number;
}

/** The floor leaves the foot of the picture this far from the back wall. */
export const FLOOR_IN_VIEW = 4.4;
const FRONT_MAGNIFICATION = 2.1;
const WALL_FOOT = 0.65;
/** The part of the picture's height that the back wall takes. */
const WALL_SHARE = { min: 0.44, max: 0.6 } as const;

export const CAMERA_DISTANCE = (FLOOR_IN_VIEW * FRONT_MAGNIFICATION) / (FRONT_MAGNIFICATION - 1);
/** The lower the camera, the more a near object hides of a far one. */
export const LOWEST_EYE =
  ((1 - WALL_FOOT) * ROOM.minHeight) / (FRONT_MAGNIFICATION - 1) / WALL_SHARE.max;

export function perspectiveOf(
  room: Pick<RoomLayout, 'width' | 'height'>,
  width: number,
  height: number,
): Perspective {
  const tall = height / room.height;
  const scale = clamp((0.92 * width) / room.width, WALL_SHARE.min * tall, WALL_SHARE.max * tall);
  const drop = ((1 - WALL_FOOT) * height) / (FRONT_MAGNIFICATION - 1);
  const middle = room.width / 2;
  const leftmost = Math.min(middle, width / (2 * scale * FRONT_MAGNIFICATION));
  return {
    width,
    height,
    scale,
    horizon: WALL_FOOT * height - drop,
    eye: drop / scale,
    distance: CAMERA_DISTANCE,
    leftmost,
    rightmost: room.width - leftmost,
    start: room.width * scale < 1.3 * width ? middle : (0.44 * width) / scale,
  };
}

export function scaleAt(view: Perspective, z: number): number {
  'worklet';
  return (view.scale * view.distance) / (view.distance - z);
}

export function screenX(view: Perspective, camera: number, x: number, z: number): number {
  'worklet';
  return view.width / 2 + (x - camera) * scaleAt(view, z);
}

export function screenY(view: Perspective, y: number, z: number): number {
  'worklet';
  return view.horizon + (view.eye - y) * scaleAt(view, z);
}

/** The floor under a point of the screen. Above the floor, it is the foot of the back wall. */
export function floorAt(
  view: Perspective,
  camera: number,
  left: number,
  top: number,
): { x: number; z: number } {
  'worklet';
  const scale = Math.max(view.scale, (top - view.horizon) / view.eye);
  return {
    x: camera + (left - view.width / 2) / scale,
    z: view.distance * (1 - view.scale / scale),
  };
}

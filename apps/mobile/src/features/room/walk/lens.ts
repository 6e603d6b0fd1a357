import { MathUtils } from 'three';

/** Degrees seen along the screen's longer side, whichever way it is held. */
const FIELD_OF_VIEW = 76;

/** From the eye to the screen, in points. */
export const focalLength = (width: number, height: number): number =>
  Math.max(width, height) / 2 / Math.tan(MathUtils.degToRad(FIELD_OF_VIEW / 2));

export const verticalFov = (width: number, height: number): number =>
  MathUtils.radToDeg(2 * Math.atan(height / 2 / focalLength(width, height)));

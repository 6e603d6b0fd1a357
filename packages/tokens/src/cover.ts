import { hsl } from './color';

export interface CoverColors {
  top: string;
  bottom: string;
  ornament: string;
  title: string;
  byline: string;
}

/** A cover that has no picture: dark cloth stamped in gilt, the same in both schemes. */
export function coverColors(hue: number): CoverColors {
  return {
    top: hsl(hue, 36, 27),
    bottom: hsl(hue + 14, 40, 11),
    ornament: hsl(40, 62, 76),
    title: hsl(hue, 30, 96),
    byline: hsl(hue, 30, 88),
  };
}

import { hsl } from './color';

export interface CoverColors {
  top: string;
  bottom: string;
  ornament: string;
  title: string;
  byline: string;
}

/** The colours of a cover that has no picture. They are the same in both schemes. */
export function coverColors(hue: number): CoverColors {
  return {
    top: hsl(hue, 42, 27),
    bottom: hsl(hue + 14, 40, 11),
    ornament: hsl(hue - 8, 58, 68),
    title: hsl(hue, 30, 96),
    byline: hsl(hue, 30, 88),
  };
}

import { colord } from 'colord';

/** Gives hex, the one notation that React Native, SVG, three and native widgets all read. */
export function hsl(hue: number, saturation: number, lightness: number): string {
  return colord({ h: hue, s: saturation, l: lightness }).toHex();
}

export function translucent(color: string, alpha: number): string {
  return colord(color).alpha(alpha).toRgbString();
}

/** Hue in degrees; saturation and lightness from 0 to 100. */
export const toHsl = (color: string): { h: number; s: number; l: number } => colord(color).toHsl();

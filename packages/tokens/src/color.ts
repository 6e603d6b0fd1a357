import { colord } from 'colord';

/** Gives hex, the one notation that React Native, SVG, three and native widgets all read. */
export function hsl(hue: number, saturation: number, lightness: number): string {
  return colord({ h: hue, s: saturation, l: lightness }).toHex();
}

export function translucent(color: string, alpha: number): string {
  return colord(color).alpha(alpha).toRgbString();
}

import { inflateSync, strToU8 } from 'fflate';
import sheet from './glyphs.json';

/** A letter's cell on the sheet, its offset from the pen and the pen's advance, in pixels. */
export interface Glyph {
  x: number;
  y: number;
  width: number;
  height: number;
  left: number;
  top: number;
  advance: number;
}

/** A phone's GL has no canvas to write on, so letters come from a sheet drawn in advance. */
export const GLYPH_SHEET = { width: sheet.width, height: sheet.height, em: sheet.em } as const;

export const GLYPHS: ReadonlyMap<string, Glyph> = new Map(
  Object.entries(sheet.glyphs).map(
    ([letter, [x = 0, y = 0, width = 0, height = 0, left = 0, top = 0, advance = 0]]) => [
      letter,
      { x, y, width, height, left, top, advance },
    ],
  ),
);

/** One byte of ink a pixel, from the top row down. */
export const glyphPixels = (): Uint8Array => inflateSync(strToU8(atob(sheet.pixels), true));

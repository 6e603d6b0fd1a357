import type { PDFFont } from '@cantoo/pdf-lib';
import { mapValues } from 'es-toolkit';

export const WEIGHTS = ['regular', 'strong'] as const;
export type Weight = (typeof WEIGHTS)[number];

export interface TextStyle {
  weight: Weight;
  size: number;
  /** From 0 for black, the default, to 1 for white. */
  grey?: number;
}

export interface TextBox extends TextStyle {
  width: number;
  maxLines: number;
}

export interface Line {
  size: number;
  width: number;
  /** Some letter is in neither font, and has a stand-in. */
  isInexact: boolean;
  /** The PDF operators that show it. */
  operators: string;
}

interface Glyph {
  weight: Weight;
  /** In hexadecimal. */
  code: string;
  /** At size 1. */
  width: number;
  isStandIn: boolean;
}

const WHITESPACE = /\s/;
const INVISIBLE = /[\p{Cf}\p{Cc}\ufe00-\ufe0f]/u;
const MARKS = /\p{M}/gu;

/** The operators that put a line's baseline start at a point. */
export const placeLine = ({ operators }: Line, x: number, y: number): string =>
  `q BT ${x.toFixed(1)} ${y.toFixed(1)} Td ${operators} ET Q`;

function lineOf(glyphs: Glyph[], { size, grey = 0 }: TextStyle): Line {
  const parts = [`${grey} g`];
  let weight: Weight | undefined;
  let width = 0;
  let isInexact = false;
  for (const glyph of glyphs) {
    if (glyph.weight !== weight) parts.push(weight ? '> Tj' : '', ` /${glyph.weight} ${size} Tf <`);
    parts.push(glyph.code);
    weight = glyph.weight;
    width += glyph.width;
    isInexact ||= glyph.isStandIn;
  }
  return { size, width: width * size, isInexact, operators: `${parts.join('')}> Tj` };
}

/**
 * Sets text letter by letter, from a cache. The PDF library shapes each string anew whenever it
 * measures or draws one, which is far too slow on Hermes for a long document.
 */
export class Typesetter {
  private readonly glyphs: Record<Weight, Record<string, Glyph>> = { regular: {}, strong: {} };
  private readonly codePoints: Record<Weight, Set<number | undefined>>;

  constructor(private readonly fonts: Record<Weight, PDFFont>) {
    this.codePoints = mapValues(fonts, (font) => new Set(font.getCharacterSet()));
  }

  /** Breaks text into lines, ending in "…" if it is cut. */
  wrap(text: string, box: TextBox): Line[] {
    const cache = this.glyphs[box.weight];
    const glyphOf = (letter: string): Glyph =>
      (cache[letter] ??= this.findGlyph(letter, box.weight));
    const space = glyphOf(' ');
    const glyphs = Array.from(text.normalize().trim(), glyphOf);
    const lines: Line[] = [];

    function endOfFit(start: number, reserved = 0): number {
      let left = box.width / box.size - reserved;
      let end = start;
      while (end < glyphs.length && (left -= (glyphs[end] as Glyph).width) >= 0) end++;
      return Math.max(end, start + 1);
    }

    for (let start = 0; start < glyphs.length;) {
      let end = endOfFit(start);
      if (end < glyphs.length) {
        if (lines.length + 1 === box.maxLines) {
          const kept = glyphs.slice(start, endOfFit(start, glyphOf('…').width));
          return [...lines, lineOf([...kept, glyphOf('…')], box)];
        }
        const lastSpace = glyphs.lastIndexOf(space, end);
        if (lastSpace > start) end = lastSpace;
      }
      lines.push(lineOf(glyphs.slice(start, end), box));
      for (start = end; glyphs[start] === space;) start++;
    }
    return lines;
  }

  /** From the other font where this one lacks it, as with ₺. Else without its marks, or as "?". */
  private findGlyph(letter: string, weight: Weight): Glyph {
    if (letter !== ' ' && WHITESPACE.test(letter)) return this.glyphs[weight][' '] as Glyph;
    if (!letter || INVISIBLE.test(letter)) return { weight, code: '', width: 0, isStandIn: false };
    const holder = [weight, ...WEIGHTS].find((name) =>
      this.codePoints[name].has(letter.codePointAt(0)),
    );
    if (!holder) {
      const bare = letter.normalize('NFD').replace(MARKS, '');
      const standIn = bare !== letter && bare.length <= 1 ? bare : '?';
      return { ...this.findGlyph(standIn, weight), isStandIn: true };
    }
    const font = this.fonts[holder];
    const code = font.encodeText(letter).asString();
    return { weight: holder, code, width: font.widthOfTextAtSize(letter, 1), isStandIn: false };
  }
}

import { inflateSync, strToU8 } from 'fflate';
import atlas from './glyphs.json';

/** A letter's cell in the atlas, its offset from the pen and the pen's advance, in pixels. */
interface Glyph {
  x: number;
  y: number;
  width: number;
  height: number;
  left: number;
  top: number;
  advance: number;
}

/** A phone's GL has no 2D canvas, so letters come from an atlas drawn by dev/lettering.ts. */
export const GLYPH_ATLAS = { width: atlas.width, height: atlas.height, em: atlas.em } as const;

export const GLYPHS: ReadonlyMap<string, Glyph> = new Map(
  Object.entries(atlas.glyphs).map(
    ([letter, [x = 0, y = 0, width = 0, height = 0, left = 0, top = 0, advance = 0]]) => [
      letter,
      { x, y, width, height, left, top, advance },
    ],
  ),
);

/** One byte of alpha per pixel, from the top row down. */
export const glyphPixels = (): Uint8Array => inflateSync(strToU8(atob(atlas.pixels), true));

/** A glyph's top left corner, in dp from the middle of its title. */
interface PlacedGlyph {
  glyph: Glyph;
  x: number;
  y: number;
}

interface TitleLayout {
  lines: string[];
  /** The size in dp of one atlas pixel. */
  scale: number;
  glyphs: PlacedGlyph[];
}

/** Sizes are tried in order, from the bookcase screen's down to this one. */
const SMALLEST = { size: 7.5, lines: 3 };
const SIZES = [{ size: 11, lines: 2 }, { size: 9, lines: 2 }, SMALLEST];
const LEADING = 12 / 11;
/** From the middle of a line down to its baseline, in ems. */
const BASELINE = 0.33;

/** A letter that the atlas lacks loses its accents, or failing that becomes a dot. */
function drawable(letter: string): string {
  if (GLYPHS.has(letter)) return letter;
  const plain = letter.normalize('NFKD').charAt(0);
  return GLYPHS.has(plain) ? plain : '·';
}

function widthOf(text: string): number {
  let width = 0;
  for (const letter of text) width += GLYPHS.get(letter)?.advance ?? 0;
  return width;
}

function wrap(words: readonly string[], maxWidth: number): string[] {
  const lines: string[] = [];
  for (const word of words) {
    const longer = `${lines.at(-1)} ${word}`;
    if (lines.length > 0 && widthOf(longer) <= maxWidth) lines[lines.length - 1] = longer;
    else lines.push(word);
  }
  return lines;
}

function shorten(line: string, maxWidth: number): string {
  if (widthOf(line) <= maxWidth) return line;
  let end = 0;
  while (widthOf(`${line.slice(0, end + 1)}…`) <= maxWidth) end += 1;
  return `${line.slice(0, end).trimEnd()}…`;
}

function fit(words: readonly string[], length: number): Omit<TitleLayout, 'glyphs'> {
  for (const { size, lines: maxLines } of SIZES) {
    const scale = size / GLYPH_ATLAS.em;
    const lines = wrap(words, length / scale);
    const fits = lines.length <= maxLines && lines.every((line) => widthOf(line) * scale <= length);
    if (fits) return { lines, scale };
  }
  const scale = SMALLEST.size / GLYPH_ATLAS.em;
  const lines = wrap(words, length / scale);
  const rest = lines.splice(SMALLEST.lines - 1).join(' ');
  return {
    lines: [...lines, rest].filter(Boolean).map((line) => shorten(line, length / scale)),
    scale,
  };
}

/** Sets a title in centred lines no longer than `length` dp. */
export function layOutTitle(title: string, length: number): TitleLayout {
  const words = title.normalize('NFC').trim().split(/\s+/);
  const { lines, scale } = fit(
    words.map((word) => Array.from(word, drawable).join('')),
    length,
  );
  const glyphs: PlacedGlyph[] = [];
  lines.forEach((line, row) => {
    const baseline = ((row - (lines.length - 1) / 2) * LEADING + BASELINE) * GLYPH_ATLAS.em;
    let pen = -widthOf(line) / 2;
    for (const letter of line) {
      const glyph = GLYPHS.get(letter);
      if (!glyph) continue;
      if (letter !== ' ') {
        glyphs.push({ glyph, x: (pen + glyph.left) * scale, y: (baseline + glyph.top) * scale });
      }
      pen += glyph.advance;
    }
  });
  return { lines, scale, glyphs };
}

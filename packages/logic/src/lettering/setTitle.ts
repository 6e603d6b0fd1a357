import { GLYPH_SHEET, GLYPHS, type Glyph } from './glyphSheet';

/** A glyph's top left corner, in dp from the middle of its title. */
interface SetGlyph {
  glyph: Glyph;
  x: number;
  y: number;
}

export interface SetTitle {
  lines: string[];
  /** The size in dp of one pixel of the sheet. */
  scale: number;
  glyphs: SetGlyph[];
}

/** The bookcase screen's size first. One can step closer here, so a long title is set smaller. */
const SMALLEST = { size: 7.5, lines: 3 };
const SETTINGS = [{ size: 11, lines: 2 }, { size: 9, lines: 2 }, SMALLEST];
const LEADING = 12 / 11;
/** From the middle of a line down to its baseline, in ems. */
const BASELINE = 0.33;

/** A letter that the sheet lacks loses its accents, or failing that becomes a dot. */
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

function wrap(words: readonly string[], room: number): string[] {
  const lines: string[] = [];
  for (const word of words) {
    const longer = `${lines.at(-1)} ${word}`;
    if (lines.length > 0 && widthOf(longer) <= room) lines[lines.length - 1] = longer;
    else lines.push(word);
  }
  return lines;
}

function shorten(line: string, room: number): string {
  if (widthOf(line) <= room) return line;
  let end = 0;
  while (widthOf(`${line.slice(0, end + 1)}…`) <= room) end += 1;
  return `${line.slice(0, end).trimEnd()}…`;
}

function fit(words: readonly string[], length: number): Omit<SetTitle, 'glyphs'> {
  for (const { size, lines: most } of SETTINGS) {
    const scale = size / GLYPH_SHEET.em;
    const lines = wrap(words, length / scale);
    const fits = lines.length <= most && lines.every((line) => widthOf(line) * scale <= length);
    if (fits) return { lines, scale };
  }
  const scale = SMALLEST.size / GLYPH_SHEET.em;
  const lines = wrap(words, length / scale);
  const rest = lines.splice(SMALLEST.lines - 1).join(' ');
  return {
    lines: [...lines, rest].filter(Boolean).map((line) => shorten(line, length / scale)),
    scale,
  };
}

/** Sets a title in centred lines no longer than `length` dp. */
export function setTitle(title: string, length: number): SetTitle {
  const words = title.normalize('NFC').trim().split(/\s+/);
  const { lines, scale } = fit(
    words.map((word) => Array.from(word, drawable).join('')),
    length,
  );
  const glyphs: SetGlyph[] = [];
  lines.forEach((line, row) => {
    const baseline = ((row - (lines.length - 1) / 2) * LEADING + BASELINE) * GLYPH_SHEET.em;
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

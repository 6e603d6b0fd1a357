import { Frame, UPRIGHT, type Quad, type Size } from '@rafta/logic/pictures';
import type { TextLine } from '@rafta/logic/spines';
import { once } from 'es-toolkit';
import opentype from 'opentype.js';
import sharp from 'sharp';
import { globSync } from 'tinyglobby';
import { seededRandom } from '../demo/random';
import { fromRoot } from '../paths';

export interface DrawnBook {
  title: string;
  authors?: readonly string[];
}

interface Conditions {
  dark?: boolean;
  blurred?: boolean;
  /** Chooses the spines' sizes, colours, typefaces and directions. */
  seed?: number;
}

/** A shelf as a drawing, with what a perfect reading of it would give. */
export interface ShelfDrawing extends Size {
  svg: string;
  outlines: Quad[];
  lines: TextLine[];
}

const HEIGHT = 720;
const BOARD = 670;
const MARGIN = 50;
const EMPTY_WIDTH = 400;

/** Paper and ink. */
const COLOURS = [
  ['#f2ecdf', '#22201c'],
  ['#7c1f24', '#f6e9cf'],
  ['#1f3a5f', '#ffffff'],
  ['#e3b23c', '#2b2118'],
  ['#24493a', '#f0e2b6'],
  ['#c9d6df', '#7c1f24'],
  ['#c8552b', '#fff8ee'],
] as const;

/** The app's own, drawn as outlines, so that a picture is the same on every machine. */
const fonts = once(() =>
  globSync('*.ttf', { cwd: fromRoot('apps/mobile/assets/fonts'), absolute: true })
    .sort()
    .map((file) => opentype.loadSync(file)),
);

export function shelfDrawing(books: readonly DrawnBook[], seed = 1): ShelfDrawing {
  const random = seededRandom(seed);
  const shapes: string[] = [];
  const outlines: Quad[] = [];
  const lines: TextLine[] = [];
  let left = MARGIN;
  for (const { title, authors = [] } of books) {
    const [thickness, height] = [random.int(48, 84), random.int(520, 620)];
    const [paper, ink] = random.pick(COLOURS);
    const font = random.pick(fonts());
    const degrees = random.pick([90, -90]);
    const centre = { x: left + thickness / 2, y: BOARD - height / 2 };
    const along = new Frame(centre, (degrees * Math.PI) / 180);

    /** Sets a line between two shares of the spine's length, in its direction of reading. */
    const letter = (text: string, from: number, to: number, largest: number): string => {
      const size = Math.min(largest, ((to - from) * height) / font.getAdvanceWidth(text, 1));
      const start = (from - 0.5) * height;
      const end = start + font.getAdvanceWidth(text, size);
      const box = { left: start, right: end, top: -0.6 * size, bottom: 0.6 * size };
      lines.push({ text, corners: along.quad(box) });
      return `<path fill="${ink}" d="${font.getPath(text, start, 0.35 * size, size).toPathData(2)}"/>`;
    };

    shapes.push(
      `<g transform="translate(${centre.x} ${centre.y}) rotate(${degrees})">`,
      `<rect x="${-height / 2}" y="${-thickness / 2}" width="${height}" height="${thickness}" fill="${paper}"/>`,
      authors[0] ? letter(authors[0], 0.05, 0.36, 0.34 * thickness) : '',
      letter(title, 0.43, 0.95, 0.44 * thickness),
      '</g>',
    );
    outlines.push(
      UPRIGHT.quad({ left, right: left + thickness, top: BOARD - height, bottom: BOARD }),
    );
    left += thickness + 3;
  }
  const width = Math.max(EMPTY_WIDTH, left + MARGIN);
  const svg = `<svg width="${width}" height="${HEIGHT}">
    <rect width="${width}" height="${HEIGHT}" fill="#2a211a"/>
    <rect y="${BOARD}" width="${width}" height="${HEIGHT - BOARD}" fill="#b58a58"/>
    ${shapes.join('')}
  </svg>`;
  return { svg, width, height: HEIGHT, outlines, lines };
}

/** A JPEG of books standing on a shelf, as a stand-in for a photo. */
export async function drawShelf(
  books: readonly DrawnBook[],
  { dark, blurred, seed }: Conditions = {},
): Promise<Buffer> {
  return sharp(Buffer.from(shelfDrawing(books, seed).svg))
    .blur(blurred ? 7 : 0.5)
    .linear(dark ? 0.03 : 1)
    .jpeg()
    .toBuffer();
}

// Draws the glyph atlas of the 3D room's spines. Run it again after changing the fonts.
import { writeFileSync } from 'node:fs';
import { deflateRawSync } from 'node:zlib';
import { fonts } from '@rafta/tokens';
import { range } from 'es-toolkit';
import opentype from 'opentype.js';
import { format } from 'prettier';
import sharp from 'sharp';
import { fromRoot } from './paths';

const ATLAS = fromRoot('packages/logic/src/room/lettering/glyphs.json');
const EM = 44;
const WIDTH = 1024;
/** Keeps neighbours from bleeding in when the atlas is drawn small. */
const MARGIN = 3;
/** Sixteen greys look as smooth as 256, and compress better. */
const GREY_STEP = 17;

/** Latin with its first extension, Romanian's commas, Cyrillic and punctuation. */
const BLOCKS = [
  [0x20, 0x7f],
  [0xa1, 0x180],
  [0x18f, 0x190],
  [0x218, 0x21c],
  [0x259, 0x25a],
  [0x400, 0x460],
  [0x490, 0x492],
  [0x2010, 0x2027],
] as const;

const faces = [fonts.display, fonts.textStrong].map((name) =>
  opentype.loadSync(fromRoot(`apps/mobile/assets/fonts/${name}.ttf`)),
);

const glyphs: Record<string, number[]> = {};
const outlines: string[] = [];
let [x, y, height] = [0, 0, 0];
for (const code of BLOCKS.flatMap(([from, to]) => range(from, to))) {
  const letter = String.fromCodePoint(code);
  const face = faces.find((candidate) => candidate.charToGlyphIndex(letter) > 0);
  if (!face) continue;
  const glyph = face.charToGlyph(letter);
  const { x1, y1, x2, y2 } = glyph.getPath(0, 0, EM).getBoundingBox();
  const [left, top] = [Math.floor(x1) - MARGIN, Math.floor(y1) - MARGIN];
  const [across, down] = [Math.ceil(x2) + MARGIN - left, Math.ceil(y2) + MARGIN - top];
  if (x + across > WIDTH) [x, y] = [0, height];
  const advance = ((glyph.advanceWidth ?? 0) * EM) / face.unitsPerEm;
  glyphs[letter] = [x, y, across, down, left, top, Number(advance.toFixed(1))];
  outlines.push(glyph.getPath(x - left, y - top, EM).toSVG(2));
  x += across;
  height = Math.max(height, y + down);
}

const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${WIDTH}" height="${height}">${outlines.join('')}</svg>`;
const ink = await sharp(Buffer.from(svg)).extractChannel('alpha').raw().toBuffer();
const greys = ink.map((alpha) => Math.round(alpha / GREY_STEP) * GREY_STEP);
const pixels = deflateRawSync(greys, { level: 9 }).toString('base64');
const json = JSON.stringify({ em: EM, width: WIDTH, height, glyphs, pixels });
writeFileSync(ATLAS, await format(json, { parser: 'json' }));

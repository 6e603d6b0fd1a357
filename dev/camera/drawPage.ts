import { escape } from 'es-toolkit';
import sharp from 'sharp';

interface Conditions {
  font?: string;
  /** Clockwise. */
  degrees?: number;
  dark?: boolean;
  blurred?: boolean;
}

const WIDTH = 1200;
const TEXT_SIZE = 26;

/** A JPEG of a page in a lamp's uneven light. Each # at the start of a line makes it larger. */
export function drawPage(
  text: string,
  { font = 'serif', degrees = 1, dark, blurred }: Conditions = {},
): Promise<Buffer> {
  let y = 120;
  const lines = text.split('\n').map((line) => {
    const [, marks = '', words = ''] = /^\s*(#*)(.*)/.exec(line) ?? [];
    const size = TEXT_SIZE * (1 + 0.7 * marks.length);
    y += 1.5 * size;
    return `<text x="${WIDTH / 2}" y="${y}" font-size="${size}">${escape(words)}</text>`;
  });
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${WIDTH}" height="${Math.round(y) + 240}">
    <linearGradient id="light"><stop stop-color="#a89f8a"/><stop offset="0.5" stop-color="#ece4d0"/></linearGradient>
    <rect width="100%" height="100%" fill="url(#light)"/>
    <g fill="#2b2722" font-family="${font}" text-anchor="middle">${lines.join('')}</g></svg>`;
  return sharp(Buffer.from(svg))
    .rotate(degrees, { background: '#5b4632' })
    .blur(blurred ? 9 : 0.8)
    .linear(dark ? 0.04 : 1, 0)
    .jpeg()
    .toBuffer();
}

import { randomBytes } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { spineOf } from '@rafta/logic/shelving';
import { escape, once } from 'es-toolkit';
import type { SampleEdition } from './editions';

const loadWriter = once(async () => {
  const zxing = await import('zxing-wasm/writer');
  const file = createRequire(import.meta.url).resolve('zxing-wasm/writer/zxing_writer.wasm');
  zxing.prepareZXingModule({
    overrides: { wasmBinary: new Uint8Array(readFileSync(file)).buffer },
  });
  return zxing;
});

export async function barcodePng(digits: string): Promise<Buffer> {
  const { image, error } = await (
    await loadWriter()
  ).writeBarcode(digits, { format: 'EAN13', scale: 4 });
  if (!image) throw new Error(error);
  return Buffer.from(await image.arrayBuffer());
}

export async function coverPng({
  title,
  authors,
}: Pick<SampleEdition, 'title' | 'authors'>): Promise<Buffer> {
  const { default: sharp } = await import('sharp');
  const { color, ink } = spineOf({ title, pageCount: null, coverColor: null });
  const lines = (title.match(/\S.{0,12}(?= |$)|\S+/g) ?? []).map(
    (line) => `<tspan x="32" dy="50">${escape(line)}</tspan>`,
  );
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="400" height="600" fill="${ink}" font-family="serif">
    <rect width="400" height="600" fill="${color}"/>
    <circle cx="${120 + ((title.length * 37) % 220)}" cy="500" r="150" opacity="0.35"/>
    <text x="32" y="56" font-size="22">${escape(authors[0] ?? '')}</text>
    <text y="80" font-size="42" font-weight="bold">${lines.join('')}</text></svg>`;
  return sharp(Buffer.from(svg)).png().toBuffer();
}

/** Unlike any other, and about 0.4 MB once stored. */
export async function noisyPicture(): Promise<Buffer> {
  const { default: sharp } = await import('sharp');
  const raw = { width: 800, height: 800, channels: 3 } as const;
  return sharp(randomBytes(raw.width * raw.height * raw.channels), { raw })
    .jpeg({ quality: 82 })
    .toBuffer();
}

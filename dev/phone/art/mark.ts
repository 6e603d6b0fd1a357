import { readFileSync } from 'node:fs';
import { accentTone, schemes, type SchemeName } from '@rafta/tokens';
import { load } from 'cheerio';
import sharp from 'sharp';
import { fromApp } from '../paths';

/** Files by their path in the app. */
export type Art = Record<string, string | Buffer>;

/** The side of the mark's own canvas. */
export const MARK_SIDE = 48;
export const SPLASH_MARK_DP = 112;
export const BACKDROP = schemes.dark.background;

const svg = load(readFileSync(fromApp('assets/mark.svg')), { xml: true });
export const markPaths: Record<string, string>[] = svg('path')
  .toArray()
  .map((path) => path.attribs);

/** How far the mark stands from the edge when it takes this share of a picture's side. */
export const marginFor = (share: number): number =>
  Number(((MARK_SIDE / share - MARK_SIDE) / 2).toFixed(2));

interface Picture {
  pixels: number;
  share?: number;
  backdrop?: 'square' | 'round';
}

export function drawMark({ pixels, share = 1, backdrop }: Picture): Promise<Buffer> {
  const margin = marginFor(share);
  const side = MARK_SIDE + 2 * margin;
  const radius = backdrop === 'round' ? side / 2 : 0;
  const picture = sharp(
    Buffer.from(`
      <svg xmlns="http://www.w3.org/2000/svg" width="${pixels}" height="${pixels}" viewBox="0 0 ${side} ${side}">
        <rect width="${side}" height="${side}" rx="${radius}" fill="${backdrop ? BACKDROP : 'none'}"/>
        <g transform="translate(${margin} ${margin})" fill-rule="evenodd">${svg.xml(svg('path'))}</g>
      </svg>`),
  );
  // The App Store refuses an icon that has an alpha channel.
  return (backdrop === 'square' ? picture.removeAlpha() : picture).png().toBuffer();
}

export function widgetColors(
  scheme: SchemeName,
): Record<'surface' | 'ink' | 'mutedInk' | 'track' | 'highlight', string> {
  const { card, text, textMuted, border } = schemes[scheme];
  const highlight = accentTone('amber', scheme).text;
  return { surface: card, ink: text, mutedInk: textMuted, track: border, highlight };
}

import { PageSizes, PDFDocument, type PDFFont, type PDFPage } from '@cantoo/pdf-lib';
import { TextDecoder } from '@exodus/bytes/encoding-lite.js';

export const POINTS_PER_MM = 72 / 25.4;

type Weight = 'regular' | 'strong';

/** TrueType files. PDF's built-in fonts lack ğ, ı, İ and ş. */
export type FontFiles = Record<Weight, Uint8Array>;

export interface PrintOptions {
  title: string;
  language: string;
  fontFiles: FontFiles;
}

export interface Printout {
  document: PDFDocument;
  fonts: Record<Weight, PDFFont>;
  /** An upright A4 page. Its origin is at the bottom left. */
  addPage: () => PDFPage;
}

/** An empty PDF. Only the letters that it comes to use are embedded. */
export async function createPrintout({
  title,
  language,
  fontFiles,
}: PrintOptions): Promise<Printout> {
  const document = await PDFDocument.create({ updateMetadata: false });
  document.setTitle(title);
  document.setLanguage(language);
  document.setCreator('Rafta');
  // fontkit asks for an ASCII decoder as it loads, and the phone's knows only UTF-8.
  if ('HermesInternal' in globalThis) Object.assign(globalThis, { TextDecoder });
  document.registerFontkit(await import('@cantoo/fontkit'));
  const embed = (file: Uint8Array): Promise<PDFFont> => document.embedFont(file, { subset: true });
  return {
    document,
    fonts: { regular: await embed(fontFiles.regular), strong: await embed(fontFiles.strong) },
    addPage: () => document.addPage(PageSizes.A4),
  };
}

export interface TextBox {
  font: PDFFont;
  size: number;
  width: number;
  maxLines: number;
}

/** Breaks text into lines, ending in "…" if it is cut. A letter that the font lacks becomes "?". */
export function wrapText(text: string, { font, size, width, maxLines }: TextBox): string[] {
  const known = font.getCharacterSet();
  const fits = (line: string): boolean => font.widthOfTextAtSize(line, size) <= width;
  let rest = Array.from(text.normalize().replace(/\s+/g, ' ').trim(), (letter) =>
    known.includes(letter.codePointAt(0) ?? 0) ? letter : '?',
  ).join('');
  const lines: string[] = [];
  while (!fits(rest)) {
    const ending = lines.length + 1 === maxLines ? '…' : '';
    let length = 1;
    while (fits(rest.slice(0, length + 1) + ending)) length++;
    if (ending) return [...lines, rest.slice(0, length).trimEnd() + ending];
    const space = rest.lastIndexOf(' ', length);
    const end = space > 0 ? space : length;
    lines.push(rest.slice(0, end));
    rest = rest.slice(end).trimStart();
  }
  return rest ? [...lines, rest] : lines;
}

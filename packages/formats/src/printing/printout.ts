import { PageSizes, PDFDocument, PDFName, type PDFFont, type PDFPage } from '@cantoo/pdf-lib';
import { TextDecoder } from '@exodus/bytes/encoding-lite.js';
import { Typesetter, WEIGHTS, type Weight } from './Typesetter';

export const POINTS_PER_MM = 72 / 25.4;

const MIN_LENGTH_TO_COMPRESS = 2000;

/** TrueType files. PDF's built-in fonts lack ğ, ı, İ and ş. */
export type FontFiles = Record<Weight, Uint8Array>;

export interface PrintOptions {
  title: string;
  language: string;
  fontFiles: FontFiles;
}

export interface Printout {
  document: PDFDocument;
  typesetter: Typesetter;
  /** An upright A4 page. Its origin is at the bottom left. */
  addPage: () => PDFPage;
  /** Adds drawing operators, such as those of `placeLine`, to a page. */
  write: (page: PDFPage, operators: string[]) => void;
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
  const fonts = { regular: await embed(fontFiles.regular), strong: await embed(fontFiles.strong) };
  const { context } = document;
  return {
    document,
    typesetter: new Typesetter(fonts),
    addPage: () => document.addPage(PageSizes.A4),
    write({ node }, operators) {
      for (const weight of WEIGHTS) node.setFontDictionary(PDFName.of(weight), fonts[weight].ref);
      const content = `${operators.join('\n')}\n`;
      const isShort = content.length < MIN_LENGTH_TO_COMPRESS;
      const stream = isShort ? context.stream(content) : context.flateStream(content);
      node.addContentStream(context.register(stream));
    },
  };
}

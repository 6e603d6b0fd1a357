import { fill, grayscale, rectangle, type PDFPage } from '@cantoo/pdf-lib';
import { chunk } from 'es-toolkit';
import { encode } from 'uqr';
import type { OnStep } from '../files';
import { createPrintout, POINTS_PER_MM, type PrintOptions, type Printout } from './printout';
import { placeLine } from './Typesetter';

export interface Label {
  /** What its QR code holds. */
  link: string;
  name: string;
  /** Smaller, under the name. */
  detail: string;
}

/** The common A4 sheet of 14 sticky labels, each 99.1 × 38.1 mm. */
const COLUMNS = 2;
const ROWS = 7;
const LABELS_PER_PAGE = COLUMNS * ROWS;
const WIDTH = 99.1 * POINTS_PER_MM;
const HEIGHT = 38.1 * POINTS_PER_MM;
const COLUMN_GAP = 2.5 * POINTS_PER_MM;
const RIGHT_PADDING = 4 * POINTS_PER_MM;
/** The blank border that the QR standard asks for. */
const QUIET_MODULES = 4;
const LINE_HEIGHT = 1.25;
const TEXT_WIDTH = WIDTH - HEIGHT - RIGHT_PADDING;
const NAME = { weight: 'strong', size: 20, width: TEXT_WIDTH, maxLines: 2 } as const;
const DETAIL = { weight: 'regular', size: 11, width: TEXT_WIDTH, maxLines: 2 } as const;

function drawCode(page: PDFPage, link: string, left: number, top: number): void {
  // Level Q still reads with a quarter of it scuffed or under tape.
  const { data, size } = encode(link, { ecc: 'Q', border: QUIET_MODULES });
  const side = HEIGHT / size;
  const modules = data.flatMap((row, y) =>
    row.flatMap((isDark, x) =>
      isDark ? [rectangle(left + x * side, top - (y + 1) * side, side, side)] : [],
    ),
  );
  // Filled as one path, so that no hairlines show between the modules.
  page.pushOperators(...modules, fill());
}

function drawLabel(
  page: PDFPage,
  { typesetter, write }: Printout,
  label: Label,
  index: number,
): void {
  const sheetWidth = COLUMNS * (WIDTH + COLUMN_GAP) - COLUMN_GAP;
  const left = (page.getWidth() - sheetWidth) / 2 + (index % COLUMNS) * (WIDTH + COLUMN_GAP);
  const top = (page.getHeight() + ROWS * HEIGHT) / 2 - Math.floor(index / COLUMNS) * HEIGHT;
  // A line to cut along, for plain paper.
  page.drawRectangle({
    x: left,
    y: top - HEIGHT,
    width: WIDTH,
    height: HEIGHT,
    borderColor: grayscale(0.8),
    borderWidth: 0.3,
  });
  drawCode(page, label.link, left, top);

  const lines = [...typesetter.wrap(label.name, NAME), ...typesetter.wrap(label.detail, DETAIL)];
  let y = top - (HEIGHT - lines.reduce((sum, { size }) => sum + size * LINE_HEIGHT, 0)) / 2;
  for (const line of lines) {
    write(page, [placeLine(line, left + HEIGHT, y - line.size)]);
    y -= line.size * LINE_HEIGHT;
  }
}

/** A PDF of QR labels, across and then down each page. */
export async function labelSheet(
  labels: readonly Label[],
  options: PrintOptions,
  onStep?: OnStep,
): Promise<Uint8Array> {
  const printout = await createPrintout(options);
  for (const onPage of chunk(labels, LABELS_PER_PAGE)) {
    const page = printout.addPage();
    for (const [index, label] of onPage.entries()) {
      drawLabel(page, printout, label, index);
      await onStep?.();
    }
  }
  return printout.document.save();
}

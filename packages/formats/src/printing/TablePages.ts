import { PageSizes, type PDFPage } from '@cantoo/pdf-lib';
import { sumBy } from 'es-toolkit';
import type { OnStep } from '../files';
import { POINTS_PER_MM, type Printout } from './printout';
import { placeLine, type Line, type TextStyle } from './Typesetter';

const [PAGE_WIDTH, PAGE_HEIGHT] = PageSizes.A4;
const MARGIN = 15 * POINTS_PER_MM;
export const TABLE_WIDTH = PAGE_WIDTH - 2 * MARGIN;
const FOOTER_TOP = MARGIN + 12;
const FOOTER: TextStyle = { weight: 'regular', size: 7.5, grey: 0.35 };
const PAGE_NUMBER_WIDTH = 90;
const LINE_HEIGHT = 1.3;
const ROW_PADDING = 3;
/** Keeps a row of two paragraphs shorter than a page. */
const MAX_LINES_PER_PARAGRAPH = 28;

export interface TableColumn {
  /** From the table's left edge. */
  left: number;
  width: number;
  alignsRight?: boolean;
}

type Paragraph = [text: string, style: TextStyle];
type Cell = [column: TableColumn, ...paragraphs: Paragraph[]];

interface RowLook {
  spaceAbove?: number;
  /** The grey of a line under the row. */
  rule?: number;
}

export interface TableRow extends RowLook {
  cells: { column: TableColumn; lines: Line[] }[];
  height: number;
}

export interface FooterWords {
  footer: string;
  pageNumber: (page: number, pages: number) => string;
  /** On each page that has a letter which the fonts lack. */
  missingLetters: string;
}

/** Lays rows down A4 pages. A page is compressed as soon as it is full. */
export class TablePages {
  /** Repeated at the top of each further page. */
  header: TableRow[] = [];
  private readonly pages: { page: PDFPage; isInexact: boolean }[] = [];
  private readonly operators: string[] = [];
  private isInexact = false;
  private top = PAGE_HEIGHT - MARGIN;

  constructor(private readonly printout: Printout) {}

  row(content: Cell[], { spaceAbove = 0, rule }: RowLook = {}): TableRow {
    const cells = content.map(([column, ...paragraphs]) => ({
      column,
      lines: paragraphs.flatMap(([text, { weight, size, grey }]) => {
        const box = { weight, size, grey, width: column.width, maxLines: MAX_LINES_PER_PARAGRAPH };
        return text ? this.printout.typesetter.wrap(text, box) : [];
      }),
    }));
    const tallest = Math.max(...cells.map(({ lines }) => sumBy(lines, ({ size }) => size)));
    return {
      cells,
      spaceAbove,
      rule,
      height: spaceAbove + tallest * LINE_HEIGHT + 2 * ROW_PADDING,
    };
  }

  /** The rows stay together on one page. */
  add(...rows: TableRow[]): void {
    if (this.top - sumBy(rows, ({ height }) => height) < FOOTER_TOP + ROW_PADDING) {
      this.closePage();
      this.header.forEach((row) => this.draw(row));
    }
    rows.forEach((row) => this.draw(row));
  }

  /** Writes the footers, now that the number of pages is known. */
  async finish(words: FooterWords, onStep?: OnStep): Promise<void> {
    this.closePage();
    const left = { left: 0, width: TABLE_WIDTH - PAGE_NUMBER_WIDTH };
    const right = { left: left.width, width: PAGE_NUMBER_WIDTH, alignsRight: true };
    for (const [index, { page, isInexact }] of this.pages.entries()) {
      this.top = FOOTER_TOP;
      this.draw(
        this.row([
          [left, [words.footer, FOOTER], [isInexact ? words.missingLetters : '', FOOTER]],
          [right, [words.pageNumber(index + 1, this.pages.length), FOOTER]],
        ]),
      );
      this.printout.write(page, this.operators.splice(0));
      await onStep?.((index + 1) / this.pages.length);
    }
  }

  private draw({ cells, height, spaceAbove = 0, rule }: TableRow): void {
    for (const { column, lines } of cells) {
      let top = this.top - spaceAbove - ROW_PADDING;
      for (const line of lines) {
        const indent = column.alignsRight ? column.width - line.width : 0;
        this.operators.push(placeLine(line, MARGIN + column.left + indent, top - line.size));
        this.isInexact ||= line.isInexact;
        top -= line.size * LINE_HEIGHT;
      }
    }
    this.top -= height;
    if (rule === undefined) return;
    const outline = [MARGIN, this.top, TABLE_WIDTH].map((value) => value.toFixed(1)).join(' ');
    this.operators.push(`q ${rule} g ${outline} 0.4 re f Q`);
  }

  private closePage(): void {
    const page = this.printout.addPage();
    this.printout.write(page, this.operators.splice(0));
    this.pages.push({ page, isInexact: this.isInexact });
    this.isInexact = false;
    this.top = PAGE_HEIGHT - MARGIN;
  }
}

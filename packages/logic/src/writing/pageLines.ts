import { maxBy, median, partition, range, xor } from 'es-toolkit';

interface Point {
  x: number;
  y: number;
}

/** A run of text as a recogniser found it: where its baseline starts and ends in the picture. */
export interface FoundLine {
  text: string;
  start: Point;
  end: Point;
  height: number;
  /** From 0 to 1, where the engine tells it. */
  confidence?: number;
}

export interface PageLine {
  text: string;
  opensParagraph: boolean;
}

export interface DeskewedLine extends Omit<FoundLine, 'start' | 'end'> {
  left: number;
  right: number;
  y: number;
}

/** Rotates the page so that its lines are horizontal. */
function deskew(lines: readonly FoundLine[]): DeskewedLine[] {
  const run = (axis: keyof Point): number =>
    lines.reduce((sum, { start, end }) => sum + end[axis] - start[axis], 0);
  const angle = Math.atan2(run('y'), run('x'));
  const along = ({ x, y }: Point): number => x * Math.cos(angle) + y * Math.sin(angle);
  const down = ({ x, y }: Point): number => y * Math.cos(angle) - x * Math.sin(angle);
  return lines
    .map(({ text, start, end, ...rest }) => ({
      ...rest,
      text: text.normalize().replace(/\s+/g, ' ').trim(),
      left: along(start),
      right: along(end),
      y: (down(start) + down(end)) / 2,
    }))
    .sort((a, b) => a.y - b.y);
}

/** The gap between columns or facing pages: more lines lie on both sides of it than cross it. */
function gutterOf(lines: DeskewedLine[], height: number): number | undefined {
  const candidates = lines.map(({ right: x }) => {
    const before = lines.filter(({ right }) => right <= x);
    const after = lines.filter(({ left }) => left > x + height / 2);
    const paired = after.filter(({ y }) => before.some((line) => Math.abs(line.y - y) < height));
    const crossing = lines.length - before.length - after.length;
    return { x, score: paired.length < 2 ? 0 : paired.length - crossing };
  });
  const best = maxBy(candidates, ({ score }) => score);
  return best && best.score > 0 ? best.x : undefined;
}

function columnsOf(lines: DeskewedLine[], height: number): DeskewedLine[][] {
  const gutter = gutterOf(lines, height);
  if (gutter === undefined) return lines.length > 0 ? [lines] : [];
  const heading = lines.findIndex(({ left, right }) => left <= gutter && right > gutter);
  const parts =
    heading < 0
      ? partition(lines, ({ left }) => left <= gutter)
      : [lines.slice(0, heading), lines.slice(heading, heading + 1), lines.slice(heading + 1)];
  if (parts.some((part) => part.length === lines.length)) return [lines];
  return parts.flatMap((part) => columnsOf(part, height));
}

/** Joins the pieces of each printed line, which a wide space may have parted. */
function rowsOf(column: DeskewedLine[], height: number): DeskewedLine[] {
  const rows: DeskewedLine[][] = [];
  for (const piece of column) {
    const row = rows.at(-1);
    if (row?.every(({ y }) => piece.y - y < height / 2)) row.push(piece);
    else rows.push([piece]);
  }
  return rows.map((row) =>
    row
      .sort((a, b) => a.left - b.left)
      .reduce((line, { text, right }) => ({ ...line, right, text: `${line.text} ${text}` })),
  );
}

/** A paragraph opens with an indent, after a gap, or after a line that stopped well short. */
function withParagraphs(rows: DeskewedLine[], height: number): PageLine[] {
  const margin = Math.min(...rows.map(({ left }) => left));
  const width = Math.max(...rows.map(({ right }) => right)) - margin;
  const leading = median(rows.slice(1).map(({ y }, at) => y - (rows[at]?.y ?? y)));
  return rows.map(({ text, left, y }, at) => {
    const above = rows[at - 1];
    const indented = left - (above?.left ?? margin) > 0.8 * height;
    const parted = above && (y - above.y > 1.6 * leading || above.right - margin < 0.75 * width);
    return { text, opensParagraph: indented || Boolean(parted) };
  });
}

function levelPage(found: readonly FoundLine[]): { lines: DeskewedLine[]; height: number } {
  const lines = deskew(found.filter(({ text }) => /[\p{L}\p{N}]/u.test(text)));
  return { lines, height: median(lines.map((line) => line.height)) };
}

/** A page's lines read column by column, and read straight across as a table's are. */
export function pageRows(
  found: readonly FoundLine[],
): Record<'byColumn' | 'across', DeskewedLine[]> {
  const { lines, height } = levelPage(found);
  return {
    byColumn: columnsOf(lines, height).flatMap((column) => rowsOf(column, height)),
    across: rowsOf(lines, height),
  };
}

/** A page's lines as a person would read them, in whatever order they were found. */
export function readingOrder(found: readonly FoundLine[]): PageLine[] {
  const { lines, height } = levelPage(found);
  return columnsOf(lines, height).flatMap((column) =>
    withParagraphs(rowsOf(column, height), height),
  );
}

/** The second tap takes in all the lines between the two. Any other adds or drops one. */
export function tapLine(chosen: readonly number[], line: number): number[] {
  const [only] = chosen;
  if (chosen.length > 1 || only === undefined || only === line) return xor(chosen, [line]);
  return range(Math.min(only, line), Math.max(only, line) + 1);
}

const BROKEN_WORD = /\p{L}[-\u00ad\u2010¬]$/u;
const CLOSED_DASH = /\S[-\u2010–—]$/;

// Turkish breaks a name from its suffix at the apostrophe, with no hyphen: "İstanbul’" / "da".
const NAME_AND_APOSTROPHE = /(\p{Lu}\p{L}*|\d)['’]$/u;
const CASE_SUFFIX =
  /^(n?[dt][ae](n|ki|y[dm]\p{L}+)?|[yn]?[aeıiuü]|n?[ıiuü]n|y?l[ae]|y?[dt][ıiuü]r?)(?!\p{L})/u;

function appendLine(text: string, { text: next, opensParagraph }: PageLine): string {
  const inCapitals = /\p{Lu}{2}.$/u.test(text) && /^\p{Lu}{2}/u.test(next);
  if (BROKEN_WORD.test(text) && (/^\p{Ll}/u.test(next) || inCapitals)) {
    return text.slice(0, -1) + next;
  }
  if (opensParagraph) return `${text}\n${next}`;
  const name = text.replace(/-$/, '');
  if (NAME_AND_APOSTROPHE.test(name) && CASE_SUFFIX.test(next)) return name + next;
  return CLOSED_DASH.test(text) ? text + next : `${text} ${next}`;
}

/** The chosen lines as running text, with broken words made whole and an ellipsis at each skip. */
export function joinLines(lines: readonly PageLine[], chosen: readonly number[]): string {
  return lines.reduce((text, line, at) => {
    if (!chosen.includes(at)) return text;
    if (text === '') return line.text;
    return chosen.includes(at - 1) ? appendLine(text, line) : `${text} … ${line.text}`;
  }, '');
}

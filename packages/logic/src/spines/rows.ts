import { clamp, median, range, sortBy } from 'es-toolkit';
import { centreOf, colourGap, UPRIGHT, type Bounds, type Pixels } from '../pictures';
import type { TextLine } from './shelfReading';

/** A smaller copy of a photo, and its size as a share of the photo's. */
export interface Preview {
  pixels: Pixels;
  scale: number;
}

const EDGE_GAP = 40;
const PROBES = 12;
/** A board has no more than this share of the upright edges that a line through the books meets. */
const BOARD_EDGES = 0.1;
/** A row at the photo's border that is this short beside the tallest is a glimpse of another shelf. */
const GLIMPSE = 0.4;
const BORDER = 0.15;
/** So many letters fit across a spine, as a publisher's name does, and run upright when the book lies. */
const LONGEST_ACROSS = 10;

export const boundsOf = (lines: readonly TextLine[]): Bounds =>
  UPRIGHT.bounds(lines.flatMap(({ corners }) => corners));

export function stands(line: TextLine): boolean {
  const { left, top, right, bottom } = boundsOf([line]);
  return bottom - top > right - left && line.text.length > LONGEST_ACROSS;
}

function uprightEdgesAt(y: number, { left, right }: Bounds, { pixels, scale }: Preview): number {
  const row = clamp(Math.round(y * scale), 0, pixels.height - 1) * pixels.width;
  const end = row + Math.min(right * scale, pixels.width - 3);
  let count = 0;
  for (let at = row + Math.max(0, Math.round(left * scale)); at < end; at += 2) {
    if (colourGap(pixels, at, at + 2) > EDGE_GAP) count++;
  }
  return count;
}

/** A photo's lines shelf by shelf, from the top. Shelves are parted by a board with no text on it. */
export function* shelfRows(
  lines: readonly TextLine[],
  preview: Preview,
): Generator<void, TextLine[][]> {
  const all = boundsOf(lines);
  const height = preview.pixels.height / preview.scale;
  const amongBooks = median(
    sortBy(lines, [({ text }) => -text.length])
      .slice(0, PROBES)
      .map(({ corners }) => uprightEdgesAt(centreOf(corners).y, all, preview)),
  );
  const hasBoard = (from: number, to: number): boolean =>
    range(PROBES)
      .map((probe) => from + ((to - from) * (probe + 0.5)) / PROBES)
      .some((y) => uprightEdgesAt(y, all, preview) < BOARD_EDGES * amongBooks);

  const rows: TextLine[][] = [];
  let reached = -Infinity;
  const placed = lines.map((line) => ({ line, ...boundsOf([line]) }));
  for (const { line, top, bottom } of sortBy(placed, ['top'])) {
    const row = rows.at(-1);
    // No upright edges lie between the books of a pile either.
    const isParted = top > reached && (reached < BORDER * height || row?.some(stands));
    if (!row || (isParted && hasBoard(reached, top))) rows.push([line]);
    else row.push(line);
    reached = Math.max(reached, bottom);
    yield;
  }

  const margin = GLIMPSE * Math.max(...rows.map(boundsOf).map(({ top, bottom }) => bottom - top));
  return rows.filter((row) => {
    const { top, bottom } = boundsOf(row);
    return bottom > margin && top < height - margin;
  });
}

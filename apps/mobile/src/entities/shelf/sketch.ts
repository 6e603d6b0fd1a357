import {
  BACK_ROW_STEP,
  CARTON_BEFORE_BOOKS,
  CARTON_BEHIND_BOOKS,
  frontExtent,
  frontView,
  openHeight,
  openView,
  settle,
  SPINE_HEIGHT,
  turnWithSpine,
  type CartonPart,
  type OpenArea,
  type Rectangle,
  type SpineBox,
} from '@rafta/logic/shelving';
import {
  backRowShade,
  bookcaseSize,
  cardboard,
  opacity,
  woods,
  type SchemeName,
} from '@rafta/tokens';
import type { Book } from '@rafta/types';
import { partition } from 'es-toolkit';

const { board, endPadding, headroom, spineEnd } = bookcaseSize;

const BOARD = board / 2;
const LINE = 3;
const LETTER = 4;

interface Fill {
  color: string;
  opacity: number;
  path: string;
}

/** Furniture at the bookcase screen's own size, with y running up, to be scaled down as a whole. */
export interface Sketch {
  width: number;
  height: number;
  /** From the back to the front. There is one for each colour, however many books there are. */
  fills: Fill[];
  spines: SpineBox[];
}

export interface SketchStyle {
  scheme: SchemeName;
  lentIds: ReadonlySet<string>;
  /** These books get a rim of this colour, and the others are dimmed. */
  lit?: { includes: (book: Book) => boolean; color: string };
}

export interface TierBooks {
  front: readonly Book[];
  back?: readonly Book[];
}

function fillsOf(shapes: [color: string, Rectangle][], alpha = 1): Fill[] {
  const paths = new Map<string, string>();
  for (const [color, [x, y, width, height]] of shapes) {
    paths.set(color, `${paths.get(color) ?? ''}M${x} ${y}h${width}v${height}h${-width}z`);
  }
  return Array.from(paths, ([color, path]) => ({ color, path, opacity: alpha }));
}

const bodyOf = ({ x, y, width, height }: SpineBox, rim = 0): Rectangle => [
  x - rim,
  y - rim,
  width - 1 + 2 * rim,
  height + 2 * rim,
];

function inkOf(spine: SpineBox): [string, Rectangle][] {
  const { thickness, height, ink, trim } = spine.look;
  const title = Math.min(spine.book.title.length * LETTER, height / 2);
  const marks: Rectangle[] = [[(thickness - LINE) / 2, (height - title) / 2, LINE, title]];
  if (trim !== 'plain') {
    marks.push(
      [0, spineEnd - LINE, thickness - 1, LINE],
      [0, height - spineEnd, thickness - 1, LINE],
    );
  }
  return marks.map((mark) => {
    const [x, y, across, up] = turnWithSpine(spine, mark);
    return [ink, [spine.x + x, spine.y + y, across, up]];
  });
}

function spineFills(spines: SpineBox[], { scheme, lentIds, lit }: SketchStyle): Fill[] {
  const draw = (some: SpineBox[], alpha: number): Fill[] => {
    const atHome = some.filter(({ book }) => !lentIds.has(book.id));
    return [
      ...fillsOf(
        atHome.map((spine) => [spine.look.color, bodyOf(spine)]),
        alpha,
      ),
      ...fillsOf(atHome.flatMap(inkOf), alpha * opacity.disabled),
    ];
  };
  if (!lit) return draw(spines, 1);
  const [bright, dim] = partition(spines, ({ book }) => lit.includes(book));
  const blank = (some: SpineBox[]): Fill[] =>
    fillsOf(some.map((spine) => [woods[scheme].back, bodyOf(spine)]));
  return [
    ...blank(dim),
    ...draw(dim, opacity.backdrop),
    ...fillsOf(bright.map((spine) => [lit.color, bodyOf(spine, LINE)])),
    ...blank(bright),
    ...draw(bright, 1),
  ];
}

const shifted = (spines: SpineBox[], x: number, y: number): SpineBox[] =>
  spines.map((spine) => ({ ...spine, x: spine.x + x, y: spine.y + y }));

/** Shelves from the top down. Books past `width` are left out. */
export function sketchShelves(
  tiers: readonly TierBooks[],
  width: number,
  style: SketchStyle,
): Sketch {
  const wood = woods[style.scheme];
  const boards: [string, Rectangle][] = [];
  const rows = { shelf: [] as SpineBox[][], backRow: [] as SpineBox[][] };
  let height = 0;
  for (const { front, back } of tiers.slice().reverse()) {
    const floor = height + BOARD;
    boards.push(
      [wood.frame, [0, height, width, BOARD]],
      [wood.edge, [0, floor - LINE, width, LINE]],
    );
    rows.shelf.push(shifted(frontView('shelf', front, 0, width), endPadding, floor));
    rows.backRow.push(shifted(frontView('backRow', back ?? [], 0, width), endPadding, floor));
    height = floor + SPINE_HEIGHT.max + headroom + (back ? BACK_ROW_STEP : 0);
  }
  const fits = (spine: SpineBox): boolean => spine.x + spine.width <= width;
  const [inFront, behind] = [rows.shelf.flat().filter(fits), rows.backRow.flat().filter(fits)];
  const fills = [
    ...fillsOf(boards),
    ...spineFills(behind, style),
    ...fillsOf(behind.map((spine) => [backRowShade, bodyOf(spine)])),
    ...spineFills(inFront, style),
  ];
  return { width, height, fills, spines: [...inFront, ...behind] };
}

const cartonFills = (parts: CartonPart[]): Fill[] =>
  parts.map(({ material, points }) => ({
    color: cardboard[material],
    opacity: 1,
    path: `M${points.join('L')}z`,
  }));

/** A pile or a box as it stands on the floor. */
export function sketchOnFloor(
  kind: OpenArea['kind'],
  books: readonly Book[],
  style: SketchStyle,
): Sketch {
  const settled = settle(kind, books, style.lentIds);
  const { width, height } = frontExtent(kind, settled);
  if (kind === 'box') {
    const spines = frontView(kind, settled);
    const fills = [
      ...cartonFills(CARTON_BEHIND_BOOKS),
      ...spineFills(spines, style),
      ...cartonFills(CARTON_BEFORE_BOOKS),
    ];
    return { width, height, fills, spines };
  }
  const spines = shifted(frontView(kind, settled), 0, 2 * LINE);
  const floor = fillsOf([[woods[style.scheme].frame, [0, 0, width, 2 * LINE]]]);
  return {
    width,
    height: height + 3 * LINE,
    fills: [...floor, ...spineFills(spines, style)],
    spines,
  };
}

/** All the books of a box, from above. */
export function sketchInsideBox(
  books: readonly Book[],
  length: number,
  style: SketchStyle,
): Sketch {
  const height = openHeight('box', books, length);
  const spines = shifted(
    openView({ kind: 'box', width: length, height }, books),
    endPadding,
    endPadding,
  );
  return {
    width: length + 2 * endPadding,
    height: height + 2 * endPadding,
    // A box is dark inside in both schemes.
    fills: spineFills(spines, { ...style, scheme: 'dark' }),
    spines,
  };
}

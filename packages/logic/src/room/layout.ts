import type { Book, Bookcase } from '@rafta/types';
import {
  BACK_ROW_STEP,
  frontExtent,
  lentBookIds,
  orderedBookcases,
  orderedBooks,
  locateShelves,
  settle,
  tiersOf,
  type PlaceKind,
} from '../shelving';
import type { Library } from '../library';

// Lengths are metres: x runs along the back wall, y up from the floor, z out from that wall.

/** The length of one dp of the bookcase screen. */
export const SPINE_SCALE = 0.0022;

export const ROOM = { depth: 6.5, minHeight: 3.4, minWidth: 3.8, wainscot: 0.86 } as const;
export const WINDOW = { width: 1, sill: 0.92, spring: 2.32, bay: 1.6 } as const;
/** A floor lamp stands to the left of each window. */
export const LAMP = { offset: -0.56, z: 0.42, y: 1.56, radius: 0.2 } as const;
/** A rug, under a lantern. */
export const RUG = { width: 2.5, depth: 2.3, z: 2.55 } as const;
export const LANTERN = { z: 1.9, drop: 0.62 } as const;
export const BEAM = { spacing: 1.1, width: 0.13, height: 0.1 } as const;

export const BOOKCASE = {
  depth: 0.32,
  side: 0.05,
  board: 0.036,
  pitch: 0.36,
  crown: 0.11,
  plinth: 0.1,
  /** Where the spines are. */
  front: 0.29,
  bookDepth: 0.19,
} as const;

const CORNER = 0.22;
const BETWEEN_CASES = 0.07;
const END_PADDING = 0.015;
const BESIDE_PILE = 0.04;
const MIN_CASE_WIDTH = 0.9;
const WALL_BETWEEN_WINDOWS = 4.4;
/** A bookcase of few shelves stands on a cupboard, which lifts them towards the eye. */
const CUPBOARD = { height: 0.78, low: 0.48, door: 0.55 } as const;

export interface PlacedShelf {
  id: string;
  kind: PlaceKind;
  /** Where the row starts, on its board or on the floor. */
  x: number;
  y: number;
  /** Up to the next board, or to the top of a pile or a box. */
  height: number;
  books: readonly Book[];
}

export interface PlacedBookcase {
  bookcase: Bookcase;
  x: number;
  width: number;
  height: number;
  /** The height of the lowest shelf. */
  base: number;
  /** How many cupboard doors are under it. */
  doors: number;
  shelves: PlacedShelf[];
}

export interface RoomLayout {
  width: number;
  height: number;
  bookcases: PlacedBookcase[];
  /** The middle of each window, and of each rug. */
  windows: number[];
  rugs: number[];
  lentIds: ReadonlySet<string>;
}

function baseUnder(shelfCount: number): number {
  if (shelfCount > 5) return BOOKCASE.plinth + BOOKCASE.board;
  return shelfCount === 5 ? CUPBOARD.low : CUPBOARD.height;
}

/** A bookcase is as wide as its fullest shelf, so that every book stands where it is shelved. */
function placeBookcase(library: Library, bookcase: Bookcase, x: number): PlacedBookcase {
  const tiers = tiersOf(library, bookcase.id);
  const base = baseUnder(tiers.length);
  const inset = BOOKCASE.side + END_PADDING;
  const shelves: PlacedShelf[] = [];
  let y = base;
  for (const { front, back } of tiers.reverse()) {
    const pitch = BOOKCASE.pitch + (back ? BACK_ROW_STEP * SPINE_SCALE : 0);
    const bay = { x: x + inset, y, height: pitch - BOOKCASE.board };
    const row = (id: string, kind: PlaceKind): PlacedShelf => ({
      ...bay,
      id,
      kind,
      books: orderedBooks(library, id),
    });
    shelves.unshift(row(front.id, 'shelf'), ...(back ? [row(back.id, 'backRow')] : []));
    y += pitch;
  }
  const lengths = shelves.map(({ kind, books }) => frontExtent(kind, books).width * SPINE_SCALE);
  const width = Math.max(MIN_CASE_WIDTH, Math.max(...lengths) + 2 * inset);
  const height = y - BOOKCASE.board + BOOKCASE.crown;
  const doors = base < CUPBOARD.low ? 0 : Math.round(width / CUPBOARD.door);
  return { bookcase, x, width, height, base, doors, shelves };
}

function placeOnFloor(library: Library, bookcase: Bookcase, x: number): PlacedBookcase {
  let width = BESIDE_PILE;
  const shelves = locateShelves(library, bookcase.id).map(({ kind, shelf: { id } }) => {
    const books = settle(kind, orderedBooks(library, id), lentBookIds(library));
    const extent = frontExtent(kind, books);
    const placed = { id, kind, books, x: x + width, y: 0, height: extent.height * SPINE_SCALE };
    width += extent.width * SPINE_SCALE + BESIDE_PILE;
    return placed;
  });
  const height = Math.max(0, ...shelves.map((shelf) => shelf.height));
  return { bookcase, x, width, height, base: 0, doors: 0, shelves };
}

function layOutWall(
  library: Library,
  roomId: string,
  corner: number,
): Pick<RoomLayout, 'bookcases' | 'windows' | 'width'> {
  const rows = orderedBookcases(library, roomId);
  const windows: number[] = [];
  let x = corner;
  const addWindow = (): void => {
    windows.push(x + WINDOW.bay / 2);
    x += WINDOW.bay;
  };
  const bookcases = rows.map((row, index) => {
    const sinceWindow = x - (windows.at(-1) ?? -Infinity) - WINDOW.bay / 2;
    if (index > 0 && sinceWindow >= WALL_BETWEEN_WINDOWS) addWindow();
    else if (index > 0) x += BETWEEN_CASES;
    const placed = (row.kind === 'shelves' ? placeBookcase : placeOnFloor)(library, row, x);
    x += placed.width;
    return placed;
  });
  if (windows.length === 0) addWindow();
  return { bookcases, windows, width: x + corner };
}

/** Stands a room's bookcases, piles and boxes in order along its back wall, which grows to hold them. */
export function layOutRoom(library: Library, roomId: string): RoomLayout {
  const tight = layOutWall(library, roomId, CORNER);
  const spare = ROOM.minWidth - tight.width;
  const wall = spare > 0 ? layOutWall(library, roomId, CORNER + spare / 2) : tight;
  const rugCount = Math.max(1, Math.round(wall.width / (2 * RUG.width)));
  return {
    ...wall,
    height: wall.bookcases.reduce<number>(
      (tallest, { height }) => Math.max(tallest, height + 0.7),
      ROOM.minHeight,
    ),
    rugs: Array.from({ length: rugCount }, (_, nth) => ((nth + 0.5) * wall.width) / rugCount),
    lentIds: lentBookIds(library),
  };
}

export const bookcasesBetween = (layout: RoomLayout, from: number, to: number): PlacedBookcase[] =>
  layout.bookcases.filter(({ x, width }) => x <= to && x + width >= from);

/** Those of wood, without the piles and boxes. */
export const carcassesBetween = (layout: RoomLayout, from: number, to: number): PlacedBookcase[] =>
  bookcasesBetween(layout, from, to).filter(({ bookcase }) => bookcase.kind === 'shelves');

/** Splits a length into `count` equal parts, and gives the centres between `from` and `to`. */
function centresBetween(
  start: number,
  length: number,
  count: number,
  from: number,
  to: number,
): number[] {
  const step = length / count;
  const first = Math.max(0, Math.ceil((from - start) / step - 0.5));
  const end = Math.min(count, Math.ceil((to - start) / step - 0.5));
  return Array.from({ length: end - first }, (_, nth) => start + (first + nth + 0.5) * step);
}

export const beamsBetween = ({ width }: RoomLayout, from: number, to: number): number[] =>
  centresBetween(0, width, 2 * Math.round(width / BEAM.spacing / 2), from, to);

interface Door {
  x: number;
  y: number;
  width: number;
  height: number;
}

export function doorsBetween(placed: PlacedBookcase, from: number, to: number): Door[] {
  const { side, plinth, board } = BOOKCASE;
  const span = placed.width - side;
  const width = span / placed.doors - side;
  const y = plinth + side;
  return centresBetween(placed.x + side / 2, span, placed.doors, from, to).map((middle) => ({
    x: middle - width / 2,
    y,
    width,
    height: placed.base - board - side - y,
  }));
}

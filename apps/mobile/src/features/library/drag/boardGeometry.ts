import { rowsOfTier, type Board, type BoardRow, type Tier } from '@rafta/logic/shelving';
import { bookcaseSize, size, sizeClassOf } from '@rafta/tokens';
import type { Shelf } from '@rafta/types';
import { clamp } from 'es-toolkit';

const { bay, board: boardFront, crown, endPadding, headroom, margin, side } = bookcaseSize;
const TRAY_HEADER = size.touch;

export interface Point {
  x: number;
  y: number;
}

interface Area {
  width: number;
  height: number;
}

/** From the screen's edge to a shelf's window, which the tray shares. */
export const BAY_INSET = margin + side;
export const FIRST_BOOK_X = BAY_INSET + endPadding;

/** How much larger than on a phone this window draws its books. Shelves are laid out unscaled. */
export function bookScaleIn({ width, height }: Area): number {
  if (sizeClassOf(width) === 'compact') return 1;
  return clamp(height / bookcaseSize.growsFrom, 1, bookcaseSize.largestScale);
}

export const shelfHeightAt = (scale: number): number => bay * scale + boardFront + headroom;

/** A lifted book stands at the foot of a slot this high, as it does on a shelf. */
export const slotHeightAt = (scale: number): number => bay * scale - bookcaseSize.setback;

/** The rows from the top of the screen down. A back row shows above its shelf. */
export const drawnRows = (tiers: readonly Tier[]): Shelf[] =>
  tiers.flatMap((tier) => rowsOfTier(tier).reverse());

export function rowEdgesOf(tiers: readonly Tier[], scale: number): number[] {
  let edge = crown + headroom;
  const edges = [edge];
  for (const { back } of tiers) {
    if (back) edges.push((edge += bookcaseSize.backRow * scale));
    edges.push((edge += shelfHeightAt(scale)));
  }
  return edges;
}

export const trayHeightAt = (scale: number, isOpen: boolean): number =>
  TRAY_HEADER + margin + (isOpen ? bay * scale : 0);

/** The top of a row's books, as it is on screen now. */
export function bayTop(board: Board, row: BoardRow, scrollY: number): number {
  'worklet';
  if (row === 'tray') return board.trayTop + TRAY_HEADER;
  return (board.rowEdges[row] ?? 0) - scrollY;
}

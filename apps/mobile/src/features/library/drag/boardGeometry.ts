import type { Board, BoardRow } from '@rafta/logic/shelving';
import { bookcaseSize, size, sizeClassOf } from '@rafta/tokens';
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

export function measureBoard(
  { width, height }: Area,
  scale: number,
  shelfCount: number,
  trayIsOpen: boolean,
): Board {
  return {
    width,
    height,
    trayTop: height - TRAY_HEADER - (trayIsOpen ? bay * scale + margin : margin),
    firstShelfTop: crown + headroom,
    shelfHeight: shelfHeightAt(scale),
    shelfCount,
  };
}

/** The top of a row's books, as it is on screen now. */
export function bayTop(board: Board, row: BoardRow, scrollY: number): number {
  'worklet';
  if (row === 'tray') return board.trayTop + TRAY_HEADER;
  return board.firstShelfTop + row * board.shelfHeight - scrollY;
}

import type { Board, BoardRow } from '@rafta/logic/shelving';
import { bookcaseSize, size } from '@rafta/tokens';

const { bay, board: boardFront, crown, endPadding, headroom, margin, side } = bookcaseSize;
const TRAY_HEADER = size.touch;

export interface Point {
  x: number;
  y: number;
}

/** From the screen's edge to a shelf's window, which the tray shares. */
export const BAY_INSET = margin + side;
export const FIRST_BOOK_X = BAY_INSET + endPadding;

export function measureBoard(
  { width, height }: { width: number; height: number },
  shelfCount: number,
  trayIsOpen: boolean,
): Board {
  return {
    width,
    height,
    trayTop: height - TRAY_HEADER - (trayIsOpen ? bay + margin : margin),
    firstShelfTop: crown + headroom,
    shelfHeight: bay + boardFront + headroom,
    shelfCount,
  };
}

/** The top of a row's books, as it is on screen now. */
export function bayTop(board: Board, row: BoardRow, scrollY: number): number {
  'worklet';
  if (row === 'tray') return board.trayTop + TRAY_HEADER;
  return board.firstShelfTop + row * board.shelfHeight - scrollY;
}

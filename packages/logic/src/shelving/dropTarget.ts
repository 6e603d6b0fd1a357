// These run on every frame of a drag, so they are marked for the phone's UI thread.

/** A scrolling bookcase above the Unplaced tray, measured from their top left corner. */
export interface Board {
  width: number;
  height: number;
  /** Where the bookcase's window ends and the tray begins. */
  trayTop: number;
  /** Where each row starts in the scrolling content, and lastly where the lowest one ends. */
  rowEdges: readonly number[];
}

/** A row's index from the top, or the tray. */
export type BoardRow = number | 'tray';

/** The row under a point; `null` is a miss. */
export function rowAt(board: Board, scrollY: number, x: number, y: number): BoardRow | null {
  'worklet';
  if (x < 0 || x > board.width || y < 0 || y > board.height) return null;
  if (y >= board.trayTop) return 'tray';
  const row = board.rowEdges.findIndex((edge) => edge > y + scrollY) - 1;
  return row >= 0 ? row : null;
}

/** Auto-scroll strength near the ends of a viewport: from -1 at its start to 1 at its end. */
export function edgePush(position: number, length: number, zone: number): number {
  'worklet';
  const reach = Math.min(zone, length / 3);
  if (position < reach) return Math.max(-1, position / reach - 1);
  if (position > length - reach) return Math.min(1, 1 - (length - position) / reach);
  return 0;
}

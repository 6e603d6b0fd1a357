import { dropBooks, type BoardRow } from '@rafta/logic/shelving';
import { createStore, type StoreApi } from 'zustand';
import { haptics } from '@/device/haptics';
import { holdRedraws } from '@/state/records';
import { saveMove } from '@/state/undo';
import { FIRST_BOOK_X, type Point } from './boardGeometry';
import { gapUnder, type DropRow, type Gap, type Lift } from './gaps';

interface DragState {
  lift: Lift | null;
  target: Gap | null;
  /** The finger has let go, and the book is on its way to `target`. */
  landing: boolean;
  pickUp: (lift: Lift) => void;
  /** Registers a row as a drop target. Returns a function that unregisters it. */
  offer: (row: DropRow) => () => void;
  /** The finger is over `row`, at a point from the board's left and the row's top. `null` is a miss. */
  aim: (row: BoardRow | null, point?: Point, scrolled?: number) => void;
  letGo: (row: BoardRow | null, point?: Point) => void;
  land: () => void;
}

export type DragStore = StoreApi<DragState>;

const IDLE = { lift: null, target: null, landing: false };

const sameGap = (a: Gap | null, b: Gap | null): boolean =>
  a?.shelfId === b?.shelfId && a?.index === b?.index;

export function createDragStore(): DragStore {
  let saving: Promise<unknown> = Promise.resolve();
  let showDrop: (() => void) | undefined;
  const rows = new Map<BoardRow | null, DropRow>();

  function gapAt(lift: Lift, row: BoardRow | null, { x, y }: Point, scrolled?: number): Gap | null {
    const under = rows.get(row);
    if (!under) return null;
    return gapUnder(under, { x: x - FIRST_BOOK_X + (scrolled ?? under.scrollX.get()), y }, lift);
  }

  return createStore<DragState>((set, get) => ({
    ...IDLE,
    offer(dropRow) {
      rows.set(dropRow.row, dropRow);
      return () => {
        rows.delete(dropRow.row);
        // Another device can take a shelf away, and its gesture with it, in the middle of a drag.
        if (get().lift?.origin.row === dropRow.row) get().letGo(null);
      };
    },
    pickUp(lift) {
      if (get().lift) return;
      haptics.lift();
      set({ lift, target: lift.origin });
    },
    aim(row, point, scrolled) {
      const state = get();
      if (!state.lift || state.landing) return;
      const target = point ? gapAt(state.lift, row, point, scrolled) : null;
      if (sameGap(target, state.target)) return;
      if (target) haptics.tick();
      set({ target });
    },
    letGo(row, point) {
      const { lift, landing } = get();
      if (!lift || landing) return;
      // After a quick drag, the last target can be a frame out of date.
      const gap = point && gapAt(lift, row, point);
      const end = !gap || sameGap(gap, lift.origin) ? lift.origin : gap;
      set({ target: end, landing: true });
      if (end === lift.origin) return;
      haptics.drop();
      // The gap shows the outcome already, so rows and counts are drawn once, as the book lands.
      showDrop = holdRedraws();
      const carried = { heldId: lift.book.id, ids: lift.ids };
      saving = saveMove((library) => dropBooks(library, carried, end.shelfId, end.index));
    },
    land() {
      void saving.then(() => {
        showDrop?.();
        showDrop = undefined;
        set(IDLE);
      });
    },
  }));
}

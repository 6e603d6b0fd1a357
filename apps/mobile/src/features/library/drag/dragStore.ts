import { gapNearest, orderedBooks, placeBooks, type BoardRow } from '@rafta/logic/shelving';
import type { Book } from '@rafta/types';
import type { SharedValue } from 'react-native-reanimated';
import { createStore, type StoreApi } from 'zustand';
import { haptics } from '@/device/haptics';
import { currentLibrary, holdRedraws } from '@/state/records';
import { saveMove } from '@/state/undo';
import { FIRST_BOOK_X, type Point } from './boardGeometry';

export interface DropRow {
  row: BoardRow;
  shelfId: string | null;
  scrollX: SharedValue<number>;
  scale: number;
}

/** A place between books. */
interface Gap extends DropRow {
  index: number;
  /** Along the shelf, unscaled. */
  left: number;
}

export interface Lift {
  book: Book;
  origin: Gap;
  /** Where the finger holds it, from the top left of its slot. */
  grip: Point;
}

interface DragState {
  lift: Lift | null;
  target: Gap | null;
  /** The finger has let go, and the book is on its way to `target`. */
  landing: boolean;
  pickUp: (lift: Lift) => void;
  /** Registers a row as a drop target. Returns a function that unregisters it. */
  offer: (row: DropRow) => () => void;
  /** The finger is at `x` on the board, over `row`. `null` is a miss. */
  aim: (row: BoardRow | null, x: number, scrolled?: number) => void;
  letGo: (row: BoardRow | null, x: number) => void;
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

  function gapAt(lift: Lift, row: BoardRow | null, x: number, scrolled?: number): Gap | null {
    const under = rows.get(row);
    if (!under) return null;
    if (row === 'tray')
      return lift.origin.row === row ? lift.origin : { ...under, index: 0, left: 0 };
    const left = x - FIRST_BOOK_X - lift.grip.x + (scrolled ?? under.scrollX.get());
    return {
      ...under,
      ...gapNearest(
        orderedBooks(currentLibrary(), under.shelfId),
        lift.book.id,
        left / under.scale,
      ),
    };
  }

  return createStore<DragState>((set, get) => ({
    ...IDLE,
    offer(dropRow) {
      rows.set(dropRow.row, dropRow);
      return () => {
        rows.delete(dropRow.row);
        // Another device can take a shelf away, and its gesture with it, in the middle of a drag.
        if (get().lift?.origin.row === dropRow.row) get().letGo(null, 0);
      };
    },
    pickUp(lift) {
      if (get().lift) return;
      haptics.lift();
      set({ lift, target: lift.origin });
    },
    aim(row, x, scrolled) {
      const state = get();
      if (!state.lift || state.landing) return;
      const target = gapAt(state.lift, row, x, scrolled);
      if (sameGap(target, state.target)) return;
      if (target) haptics.tick();
      set({ target });
    },
    letGo(row, x) {
      const { lift, landing } = get();
      if (!lift || landing) return;
      // After a quick drag, the last target can be a frame out of date.
      const gap = gapAt(lift, row, x);
      const end = !gap || sameGap(gap, lift.origin) ? lift.origin : gap;
      set({ target: end, landing: true });
      if (end === lift.origin) return;
      haptics.drop();
      // The gap shows the outcome already, so rows and counts are drawn once, as the book lands.
      showDrop = holdRedraws();
      saving = saveMove((library) => placeBooks(library, [lift.book.id], end.shelfId, end.index));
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

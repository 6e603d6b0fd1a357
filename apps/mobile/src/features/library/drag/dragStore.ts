import { placeBooks, type BoardRow } from '@rafta/logic/shelving';
import type { Book } from '@rafta/types';
import type { SharedValue } from 'react-native-reanimated';
import { createStore, type StoreApi } from 'zustand';
import { haptics } from '../../../device/haptics';
import { save } from '../../../state/save';
import type { Point } from './boardGeometry';

/** A place between books. */
export interface Gap {
  shelfId: string | null;
  row: BoardRow;
  index: number;
  left: number;
  scrollX: SharedValue<number>;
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
  aim: (target: Gap | null) => void;
  letGo: (cancelled: boolean) => void;
  land: () => void;
}

export type DragStore = StoreApi<DragState>;

const AT_REST = { lift: null, target: null, landing: false };

const sameGap = (a: Gap | null, b: Gap | null): boolean =>
  a?.shelfId === b?.shelfId && a?.index === b?.index;

export function createDragStore(): DragStore {
  let saving: Promise<unknown> = Promise.resolve();
  return createStore<DragState>((set, get) => ({
    ...AT_REST,
    pickUp(lift) {
      if (get().lift) return;
      haptics.lift();
      set({ lift, target: lift.origin });
    },
    aim(target) {
      const state = get();
      if (!state.lift || state.landing || sameGap(target, state.target)) return;
      if (target) haptics.tick();
      set({ target });
    },
    letGo(cancelled) {
      const { lift, target, landing } = get();
      if (!lift || landing) return;
      const end = cancelled || !target ? lift.origin : target;
      set({ target: end, landing: true });
      if (sameGap(end, lift.origin)) return;
      haptics.drop();
      saving = save((library) => placeBooks(library, [lift.book.id], end.shelfId, end.index));
    },
    land() {
      void saving.then(() => set(AT_REST));
    },
  }));
}

import { rowAt, type Board, type BoardRow } from '@rafta/logic/shelving';
import { useEffect, useState } from 'react';
import {
  useAnimatedReaction,
  useDerivedValue,
  useSharedValue,
  type DerivedValue,
  type SharedValue,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { lockScrollWhile } from '@/device/platformViews';
import type { Point } from './boardGeometry';
import { createDragStore, type DragStore } from './dragStore';

export interface Finger extends Point {
  /** False until it leaves the spot where it lifted the book. */
  hasMoved: boolean;
}

/** What changes on every frame is shared with the UI thread; the store changes once a gap. */
export interface BookDrag {
  store: DragStore;
  board: DerivedValue<Board>;
  scrollY: SharedValue<number>;
  finger: SharedValue<Finger>;
  hoveredRow: DerivedValue<BoardRow | null>;
}

export function useBookDrag(measured: Board, scrollY: SharedValue<number>): BookDrag {
  const [store] = useState(createDragStore);
  const { aim, land } = store.getState();
  const board = useDerivedValue(() => measured);
  const finger = useSharedValue<Finger>({ x: -1, y: -1, hasMoved: false });
  const hoveredRow = useDerivedValue(() =>
    rowAt(board.get(), scrollY.get(), finger.get().x, finger.get().y),
  );

  useAnimatedReaction(
    () => hoveredRow.get() === null,
    (missed) => {
      if (missed) scheduleOnRN(aim, null, 0);
    },
  );
  useEffect(() => lockScrollWhile(() => store.getState().lift !== null), [store]);
  // Leaving in the middle of a landing ends it.
  useEffect(() => land, [land]);

  return { store, board, scrollY, finger, hoveredRow };
}

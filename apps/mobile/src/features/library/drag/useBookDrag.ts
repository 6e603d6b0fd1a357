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
  /** False until the finger moves from where it lifted the book. */
  hasMoved: boolean;
}

/** Per-frame values live on the UI thread. The store changes only when the target gap does. */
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
      if (missed) scheduleOnRN(aim, null);
    },
  );
  useEffect(() => lockScrollWhile(() => store.getState().lift !== null), [store]);
  // Unmounting during the drop animation completes the drop.
  useEffect(() => land, [land]);

  return { store, board, scrollY, finger, hoveredRow };
}

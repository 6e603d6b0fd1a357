import { gapNearest, orderedBooks, slotAt, type BoardRow } from '@rafta/logic/shelving';
import { bookcaseSize, motion } from '@rafta/tokens';
import type { Book } from '@rafta/types';
import { useCallback, useMemo } from 'react';
import {
  usePanGesture,
  type PanGesture,
  type PanGestureConfig,
} from 'react-native-gesture-handler';
import { useAnimatedReaction, useSharedValue, type SharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { currentLibrary } from '../../../state/records';
import { BAY_INSET, bayTop } from './boardGeometry';
import type { BookDrag } from './useBookDrag';

const { endPadding } = bookcaseSize;
const TREMOR = 8;

interface Row {
  row: BoardRow;
  shelfId: string | null;
  scrollX: SharedValue<number>;
  /** Told of a held book; gives whether it may be lifted. */
  onHold: (book: Book) => boolean;
}

/** Makes one row a place to lift books from and to aim them at. */
export function useRowDrag(drag: BookDrag, { row, shelfId, scrollX, onHold }: Row): PanGesture {
  const { store, board, scrollY, finger, hoveredRow } = drag;
  const boardCorner = useSharedValue({ x: 0, y: 0 });

  const aimAt = useCallback(
    (x: number) => {
      const { lift, aim } = store.getState();
      if (!lift) return;
      if (shelfId !== null) {
        const books = orderedBooks(currentLibrary(), shelfId);
        aim({ shelfId, row, scrollX, ...gapNearest(books, lift.book.id, x - lift.grip.x) });
      } else if (lift.origin.shelfId === null) aim(lift.origin);
      else aim({ shelfId, row, scrollX, index: 0, left: 0 });
    },
    [store, shelfId, row, scrollX],
  );

  useAnimatedReaction(
    () => (hoveredRow.get() === row ? Math.round(finger.get().x + scrollX.get()) : null),
    (x, before) => {
      if (x !== null && x !== before) scheduleOnRN(aimAt, x - BAY_INSET - endPadding);
    },
  );

  const config = useMemo((): PanGestureConfig => {
    const { pickUp, letGo } = store.getState();
    const liftAt = (x: number, y: number): void => {
      const slot = slotAt(orderedBooks(currentLibrary(), shelfId), x);
      if (!slot || !onHold(slot.book)) return;
      const { book, index, left } = slot;
      pickUp({ book, origin: { shelfId, row, scrollX, index, left }, grip: { x: x - left, y } });
    };
    return {
      activateAfterLongPress: motion.hold,
      onActivate: ({ x, y, absoluteX, absoluteY }) => {
        'worklet';
        const start = { x: BAY_INSET + x, y: bayTop(board.get(), row, scrollY.get()) + y };
        boardCorner.set({ x: absoluteX - start.x, y: absoluteY - start.y });
        finger.set({ x: start.x, y: start.y, hasMoved: false });
        scheduleOnRN(liftAt, x + scrollX.get() - endPadding, y);
      },
      onUpdate: ({ absoluteX, absoluteY, translationX, translationY }) => {
        'worklet';
        const corner = boardCorner.get();
        const hasMoved = finger.get().hasMoved || Math.hypot(translationX, translationY) > TREMOR;
        finger.set({ x: absoluteX - corner.x, y: absoluteY - corner.y, hasMoved });
      },
      onDeactivate: ({ canceled }) => {
        'worklet';
        scheduleOnRN(letGo, canceled);
      },
    };
  }, [store, board, boardCorner, finger, row, scrollX, scrollY, shelfId, onHold]);

  return usePanGesture(config);
}

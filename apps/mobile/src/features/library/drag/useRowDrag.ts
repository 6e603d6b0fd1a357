import { orderedBooks, rowAt, slotAt } from '@rafta/logic/shelving';
import { bookcaseSize, motion } from '@rafta/tokens';
import type { Book } from '@rafta/types';
import { useEffect, useMemo } from 'react';
import {
  usePanGesture,
  type PanGesture,
  type PanGestureConfig,
} from 'react-native-gesture-handler';
import { useAnimatedReaction, useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { currentLibrary } from '@/state/records';
import { BAY_INSET, bayTop } from './boardGeometry';
import type { DropRow } from './dragStore';
import type { BookDrag } from './useBookDrag';

const { endPadding } = bookcaseSize;
const TOUCH_SLOP = 8;

interface Row extends DropRow {
  /** Called on a long press. Returns whether the book may be lifted. */
  onHold: (book: Book) => boolean;
}

/** Makes a row both a drag source and a drop target. */
export function useRowDrag(drag: BookDrag, dropRow: Row): PanGesture {
  const { row, shelfId, scrollX, scale, onHold } = dropRow;
  const { store, board, scrollY, finger, hoveredRow } = drag;
  const boardCorner = useSharedValue({ x: 0, y: 0 });

  const { aim, offer } = store.getState();

  useEffect(() => offer({ row, shelfId, scrollX, scale }), [offer, row, shelfId, scrollX, scale]);
  useAnimatedReaction(
    () => (hoveredRow.get() === row ? Math.round(finger.get().x + scrollX.get()) : null),
    (along, before) => {
      if (along !== null && along !== before) scheduleOnRN(aim, row, finger.get().x, scrollX.get());
    },
  );

  const config = useMemo((): PanGestureConfig => {
    const { pickUp, letGo } = store.getState();
    const liftAt = (x: number, y: number): void => {
      const slot = slotAt(orderedBooks(currentLibrary(), shelfId), x / scale);
      if (!slot || !onHold(slot.book)) return;
      const { book, index, left } = slot;
      const origin = { shelfId, row, scrollX, scale, index, left };
      pickUp({ book, origin, grip: { x: x - left * scale, y } });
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
        const hasMoved =
          finger.get().hasMoved || Math.hypot(translationX, translationY) > TOUCH_SLOP;
        finger.set({ x: absoluteX - corner.x, y: absoluteY - corner.y, hasMoved });
      },
      onDeactivate: ({ canceled }) => {
        'worklet';
        const { x, y } = finger.get();
        scheduleOnRN(letGo, canceled ? null : rowAt(board.get(), scrollY.get(), x, y), x);
      },
    };
  }, [store, board, boardCorner, finger, row, scale, scrollX, scrollY, shelfId, onHold]);

  return usePanGesture(config);
}

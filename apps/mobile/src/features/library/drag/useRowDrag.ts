import { rowAt } from '@rafta/logic/shelving';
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
import { BAY_INSET, bayTop } from './boardGeometry';
import { bookUnder, type DropRow } from './gaps';
import type { BookDrag } from './useBookDrag';

const { endPadding } = bookcaseSize;
const TOUCH_SLOP = 8;

interface Row extends DropRow {
  /** Called on a long press. Returns the ids of the books to lift, if any may be. */
  onHold: (book: Book) => readonly string[];
}

/** Makes a row both a drag source and a drop target. */
export function useRowDrag(drag: BookDrag, dropRow: Row): PanGesture {
  const { row, shelfId, scrollX, scale, area, onHold } = dropRow;
  const { store, board, scrollY, finger, hoveredRow } = drag;
  const boardCorner = useSharedValue({ x: 0, y: 0 });

  const { aim, offer } = store.getState();

  useEffect(
    () => offer({ row, shelfId, scrollX, scale, area }),
    [offer, row, shelfId, scrollX, scale, area],
  );
  useAnimatedReaction(
    () => {
      if (hoveredRow.get() !== row) return null;
      const { x, y } = finger.get();
      const down = area ? y - bayTop(board.get(), row, scrollY.get()) : 0;
      return { x: Math.round(x), y: Math.round(down), scrolled: scrollX.get() };
    },
    (now, before) => {
      if (!now) return;
      const isSame =
        before && now.x === before.x && now.y === before.y && now.scrolled === before.scrolled;
      if (!isSame) scheduleOnRN(aim, row, now, now.scrolled);
    },
  );

  const config = useMemo((): PanGestureConfig => {
    const { pickUp, letGo } = store.getState();
    const liftAt = (x: number, y: number): void => {
      const held = bookUnder({ row, shelfId, scrollX, scale, area }, { x, y });
      const ids = held ? onHold(held.book) : [];
      if (!held || ids.length === 0) return;
      const { corner } = held.origin;
      pickUp({ ...held, ids, grip: { x: x - corner.x, y: y - corner.y } });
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
        const { x, y, hasMoved } = finger.get();
        const under = canceled || !hasMoved ? null : rowAt(board.get(), scrollY.get(), x, y);
        if (under === null) scheduleOnRN(letGo, null);
        else scheduleOnRN(letGo, under, { x, y: y - bayTop(board.get(), under, scrollY.get()) });
      },
    };
  }, [store, area, board, boardCorner, finger, row, scale, scrollX, scrollY, shelfId, onHold]);

  return usePanGesture(config);
}

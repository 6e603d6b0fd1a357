import { edgePush, type BoardRow } from '@rafta/logic/shelving';
import { bookcaseSize, motion } from '@rafta/tokens';
import { useEffect, type ReactElement } from 'react';
import { scrollTo, useFrameCallback, useSharedValue } from 'react-native-reanimated';
import { useStore } from 'zustand';
import { BAY_INSET } from './boardGeometry';
import type { BookDrag } from './useBookDrag';
import type { Scroller } from './useScroller';

const { scrollSpeed, scrollZone } = bookcaseSize;

/** A finger that only crosses an edge, as on its way out of the tray, scrolls nothing. */
const EDGE_DELAY_MS = motion.hold;
const MAX_FRAME_MS = 50;

interface Props {
  drag: BookDrag;
  scroller: Scroller;
  /** Scroll only while the book is over this row. */
  row?: BoardRow;
}

/** While a book is held, scrolls towards whichever end the finger lingers at. */
export function EdgeScroll({ drag, scroller, row }: Props): ReactElement | null {
  const active = useStore(
    drag.store,
    ({ lift, target }) => lift !== null && (row === undefined || target?.row === row),
  );
  return active ? <ScrollLoop drag={drag} scroller={scroller} /> : null;
}

function ScrollLoop({ drag, scroller }: Props): null {
  const { store, finger, hoveredRow } = drag;
  const { axis, length, scrollRef, offset } = scroller;
  const lingered = useSharedValue(0);

  const { setActive } = useFrameCallback(({ timeSincePreviousFrame }) => {
    const { x, y, hasMoved } = finger.get();
    const across = axis === 'x';
    const idle = !hasMoved || hoveredRow.get() === 'tray';
    const push = idle ? 0 : edgePush(across ? x - BAY_INSET : y, length, scrollZone);
    const elapsed = Math.min(timeSincePreviousFrame ?? 0, MAX_FRAME_MS);
    lingered.set(push === 0 ? 0 : lingered.get() + elapsed);
    if (lingered.get() < EDGE_DELAY_MS) return;

    const next = Math.max(0, offset.get() + push * scrollSpeed * elapsed);
    scrollTo(scrollRef, across ? next : 0, across ? 0 : next, false);
  });
  useEffect(() => {
    function stopOnceDropped(): void {
      if (store.getState().landing) setActive(false);
    }
    stopOnceDropped();
    return store.subscribe(stopOnceDropped);
  }, [store, setActive]);
  return null;
}

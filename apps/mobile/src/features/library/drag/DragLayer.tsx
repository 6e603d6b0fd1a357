import { spineOf, type BoardRow } from '@rafta/logic/shelving';
import { bookcaseSize, liftShadow, motion } from '@rafta/tokens';
import { useEffect, type PropsWithChildren, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  interpolate,
  useAnimatedStyle,
  useSharedValue,
  withSpring,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { useStore } from 'zustand';
import { SpineFace } from '../bookcase/SpineFace';
import { bayTop, FIRST_BOOK_X } from './boardGeometry';
import type { DragState, Lift } from './dragStore';
import { EdgeScroll } from './EdgeScroll';
import type { BookDrag } from './useBookDrag';
import type { Scroller } from './useScroller';

const { bay, setback, spineRadius } = bookcaseSize;

/** Ends before its last, unseen wobble, since no book can be lifted until then. */
const SPRING_BACK = { ...motion.spring, energyThreshold: 1e-4 };

interface Props {
  drag: BookDrag;
  /** The bookcase's own, up and down. */
  scroller: Scroller;
}

/** Draws the lifted book above the shelves, which would clip it. */
export function DragLayer({ drag, scroller }: Props): ReactElement | null {
  const lift = useStore(drag.store, (state) => state.lift);
  if (!lift) return null;
  return (
    <>
      <InHand drag={drag} lift={lift}>
        <View style={styles.shadow}>
          <SpineFace title={lift.book.title} look={spineOf(lift.book)} />
        </View>
      </InHand>
      <EdgeScroll drag={drag} scroller={scroller} />
    </>
  );
}

function InHand({
  drag,
  lift,
  children,
}: PropsWithChildren<{ drag: BookDrag; lift: Lift }>): ReactElement {
  const { store, board, finger, scrollY } = drag;
  const { grip, origin } = lift;
  const { row, left, scrollX } = origin;
  /** The gap that it was dropped into, as it lies on the board. */
  const dropped = useSharedValue<{ row: BoardRow; left: number } | null>(null);
  /** 0 is in its gap and 1 is under the finger. */
  const held = useSharedValue(0);

  useEffect(() => {
    const { land } = store.getState();
    const landed = (): void => {
      'worklet';
      scheduleOnRN(land);
    };
    const quickly = { duration: motion.quick };
    function follow({ landing, target }: DragState): void {
      if (!landing || !target) return;
      if (target === origin) return held.set(withSpring(0, SPRING_BACK, landed));
      dropped.set({ row: target.row, left: target.left - target.scrollX.get() });
      held.set(withTiming(0, quickly, landed));
    }
    held.set(withTiming(1, quickly));
    // A quick finger can be gone before this is first drawn.
    follow(store.getState());
    return store.subscribe(follow);
  }, [store, held, dropped, origin]);

  const placement = useAnimatedStyle(() => {
    const between = (rest: number, inHand: number): number =>
      interpolate(held.get(), [0, 1], [rest, inHand]);
    const { x, y } = finger.get();
    const gap = dropped.get() ?? { row, left: left - scrollX.get() };
    return {
      transform: [
        { translateX: between(FIRST_BOOK_X + gap.left, x - grip.x) },
        { translateY: between(bayTop(board.get(), gap.row, scrollY.get()), y - grip.y - setback) },
        { scale: between(1, motion.liftScale) },
      ],
    };
  });

  return (
    <Animated.View aria-hidden testID="lifted-book" style={[styles.slot, placement]}>
      {children}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  slot: {
    position: 'absolute',
    top: 0,
    left: 0,
    height: bay - setback,
    justifyContent: 'flex-end',
    pointerEvents: 'none',
  },
  shadow: { borderRadius: spineRadius, boxShadow: liftShadow },
});

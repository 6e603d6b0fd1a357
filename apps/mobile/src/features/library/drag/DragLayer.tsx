import { bookcaseSize, motion } from '@rafta/tokens';
import { useEffect, type PropsWithChildren, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useStore } from 'zustand';
import { CarriedBooks } from './CarriedBooks';
import { EdgeScroll } from './EdgeScroll';
import { DropAnimation } from './DropAnimation';
import type { Lift } from './gaps';
import type { BookDrag } from './useBookDrag';
import type { Scroller } from './useScroller';

const { setback } = bookcaseSize;

interface Props {
  drag: BookDrag;
  /** The bookcase's vertical scroller. */
  scroller: Scroller;
}

/** Draws the lifted book above the shelves, which would clip it. */
export function DragLayer({ drag, scroller }: Props): ReactElement | null {
  const lift = useStore(drag.store, (state) => state.lift);
  if (!lift) return null;
  const { scale } = lift.origin;
  return (
    <>
      <DraggedBook drag={drag} lift={lift}>
        <DropAnimation drag={drag} scale={scale}>
          <CarriedBooks lift={lift} />
        </DropAnimation>
      </DraggedBook>
      <EdgeScroll drag={drag} scroller={scroller} />
    </>
  );
}

function DraggedBook({
  drag: { finger },
  lift: { grip },
  children,
}: PropsWithChildren<{ drag: BookDrag; lift: Lift }>): ReactElement {
  const raised = useSharedValue(0);
  useEffect(() => raised.set(withTiming(1, { duration: motion.quick })), [raised]);

  const placement = useAnimatedStyle(() => ({
    transform: [
      { translateX: finger.get().x - grip.x },
      { translateY: finger.get().y - grip.y - raised.get() * setback },
      { scale: 1 + raised.get() * (motion.liftScale - 1) },
    ],
  }));

  return (
    <Animated.View aria-hidden testID="lifted-book" style={[styles.slot, placement]}>
      {children}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  slot: { position: 'absolute', top: 0, left: 0, pointerEvents: 'none' },
});

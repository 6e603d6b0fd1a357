import { bookcaseSize, motion } from '@rafta/tokens';
import {
  startTransition,
  useEffect,
  useState,
  type PropsWithChildren,
  type ReactElement,
} from 'react';
import Animated, { css, cubicBezier, useReducedMotion } from 'react-native-reanimated';
import { bayTop, FIRST_BOOK_X, slotHeightAt, type Point } from './boardGeometry';
import type { BookDrag } from './useBookDrag';

const { setback } = bookcaseSize;
const { liftScale } = motion;

const DROP = { duration: motion.quick, easing: 'ease-out' } as const;
const SPRING_BACK = { duration: motion.springBack, easing: cubicBezier(0.3, 1.3, 0.6, 1) };

/** How far the book has to go, once the finger has let go. */
type DropTransition = Point & { missed: boolean };

function useDropOffset({ store, board, finger, scrollY }: BookDrag): DropTransition | undefined {
  const [flight, setFlight] = useState<DropTransition>();
  useEffect(() => {
    function follow(): void {
      const { lift, target, landing } = store.getState();
      if (!lift || !target || !landing) return;
      const { x, y } = finger.get();
      const way = {
        x: FIRST_BOOK_X + target.corner.x - target.scrollX.get() - (x - lift.grip.x),
        y:
          bayTop(board.get(), target.row, scrollY.get()) +
          target.corner.y -
          (y - lift.grip.y - setback),
        missed: target === lift.origin,
      };
      // Wait for the touch's remaining events, as each would force another layout.
      startTransition(() => setFlight(way));
    }
    // A quick drag can end before the lifted book is first drawn.
    follow();
    return store.subscribe(follow);
  }, [store, board, finger, scrollY]);
  return flight;
}

interface Props {
  drag: BookDrag;
  scale: number;
}

/** Moves a dropped book to its gap. A CSS transition needs no script for its frames. */
export function DropAnimation({ drag, scale, children }: PropsWithChildren<Props>): ReactElement {
  const flight = useDropOffset(drag);
  const { duration, easing } = flight?.missed ? SPRING_BACK : DROP;
  const transitionDuration = useReducedMotion() ? 0 : duration;

  // Reanimated reports the end of a transition only in a browser.
  useEffect(() => {
    if (!flight) return;
    const timer = setTimeout(drag.store.getState().land, transitionDuration);
    return () => clearTimeout(timer);
  }, [drag, flight, transitionDuration]);

  // Cancels the scale that the parent gives a lifted book.
  const transform = [
    { translateX: (flight?.x ?? 0) / liftScale },
    { translateY: (flight?.y ?? 0) / liftScale },
    { scale: flight ? 1 / liftScale : 1 },
  ];
  return (
    <Animated.View
      style={[
        styles.slot,
        { height: slotHeightAt(scale) },
        { transform, transitionDuration, transitionTimingFunction: easing },
      ]}
    >
      {children}
    </Animated.View>
  );
}

const styles = css.create({
  slot: { justifyContent: 'flex-end', transitionProperty: 'transform' },
});

import { bookcaseSize, motion } from '@rafta/tokens';
import type { ReactElement, ReactNode } from 'react';
import Animated, { css, useReducedMotion } from 'react-native-reanimated';

interface Props {
  left: number;
  /** Above the board or the floor. */
  bottom?: number;
  inFront?: boolean;
  children: ReactNode;
}

/** Positions its child on a shelf, and animates changes of position. */
export function SlidingSlot({ left, bottom = 0, inFront, children }: Props): ReactElement {
  const still = useReducedMotion();
  const place = {
    zIndex: inFront ? 1 : 0,
    transform: [{ translateX: left }, { translateY: -bottom }],
  };
  return (
    <Animated.View style={[styles.standing, !still && styles.sliding, place]}>
      {children}
    </Animated.View>
  );
}

const styles = css.create({
  standing: { position: 'absolute', left: bookcaseSize.endPadding, bottom: bookcaseSize.setback },
  sliding: {
    transitionProperty: 'transform',
    transitionDuration: motion.quick,
    transitionTimingFunction: 'ease-out',
  },
});

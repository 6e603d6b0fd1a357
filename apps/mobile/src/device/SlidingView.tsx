import { motion } from '@rafta/tokens';
import type { ReactElement } from 'react';
import type { ViewProps } from 'react-native';
import Animated, { css, useReducedMotion } from 'react-native-reanimated';

/** A view that eases to each new transform, unless the reader has asked for less motion. */
export function SlidingView({ style, ...props }: ViewProps): ReactElement {
  const still = useReducedMotion();
  return <Animated.View {...props} style={[style, !still && styles.sliding]} />;
}

const styles = css.create({
  sliding: {
    transitionProperty: 'transform',
    transitionDuration: motion.quick,
    transitionTimingFunction: 'ease-out',
  },
});

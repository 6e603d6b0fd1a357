import { motion, opacity } from '@rafta/tokens';
import type { ReactElement } from 'react';
import type { ViewProps } from 'react-native';
import Animated, { css, useReducedMotion } from 'react-native-reanimated';

/** A view that fades in and out, unless the reader has asked for less motion. */
export function Pulse({ style, ...props }: ViewProps): ReactElement {
  const still = useReducedMotion();
  return <Animated.View {...props} style={[style, !still && styles.pulsing]} />;
}

const styles = css.create({
  pulsing: {
    animationName: { from: { opacity: 1 }, to: { opacity: opacity.disabled } },
    animationDuration: motion.pulse,
    animationDirection: 'alternate',
    animationIterationCount: 'infinite',
    animationTimingFunction: 'ease-in-out',
  },
});

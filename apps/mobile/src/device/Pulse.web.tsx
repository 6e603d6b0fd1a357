import { motion, opacity } from '@rafta/tokens';
import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps, type ViewStyle } from 'react-native';

const reducedMotion = matchMedia('(prefers-reduced-motion: reduce)');

/** The browser animates it, so the first screen needs no animation library. */
export const Pulse = ({ style, ...props }: ViewProps): ReactElement => (
  <View {...props} style={[style, !reducedMotion.matches && styles.pulsing]} />
);

const styles = StyleSheet.create({
  pulsing: {
    animationKeyframes: { from: { opacity: 1 }, to: { opacity: opacity.disabled } },
    animationDuration: `${motion.pulse}ms`,
    animationDirection: 'alternate',
    animationIterationCount: 'infinite',
    animationTimingFunction: 'ease-in-out',
  } as ViewStyle,
});

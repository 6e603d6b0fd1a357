import { motion } from '@rafta/tokens';
import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps, type ViewStyle } from 'react-native';

const reducedMotion = matchMedia('(prefers-reduced-motion: reduce)');

/** The browser animates it, which spares each of a bookcase's spines an animated component. */
export const SlidingView = ({ style, ...props }: ViewProps): ReactElement => (
  <View {...props} style={[style, !reducedMotion.matches && styles.sliding]} />
);

const styles = StyleSheet.create({
  sliding: {
    transitionProperty: 'transform',
    transitionDuration: `${motion.quick}ms`,
    transitionTimingFunction: 'ease-out',
  } as ViewStyle,
});

import { motion, opacity } from '@rafta/tokens';
import type { ReactElement } from 'react';
import type { DimensionValue, StyleProp, ViewStyle } from 'react-native';
import Animated, { css, useReducedMotion } from 'react-native-reanimated';
import { useTheme } from '@/theme';

interface Props {
  width?: DimensionValue;
  height?: DimensionValue;
  radius?: number;
  style?: StyleProp<ViewStyle>;
}

/** Holds the place of what is loading. */
export function Skeleton({ width = '100%', height, radius, style }: Props): ReactElement {
  const theme = useTheme();
  const still = useReducedMotion();
  const block = {
    width,
    height: height ?? theme.space.lg,
    borderRadius: radius ?? theme.radius.sm,
    backgroundColor: theme.colors.border,
  };
  return <Animated.View aria-hidden style={[block, style, !still && styles.pulsing]} />;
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

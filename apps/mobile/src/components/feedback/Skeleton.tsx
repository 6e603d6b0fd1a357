import { useEffect, type ReactElement } from 'react';
import type { DimensionValue, StyleProp, ViewStyle } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import { useTheme } from '@/theme';

interface Props {
  width?: DimensionValue;
  height?: DimensionValue;
  radius?: number;
  style?: StyleProp<ViewStyle>;
}

/** Holds the place of what is loading. Reanimated stills it where the system reduces motion. */
export function Skeleton({ width = '100%', height, radius, style }: Props): ReactElement {
  const theme = useTheme();
  const { motion, opacity } = theme;
  const strength = useSharedValue(1);
  useEffect(() => {
    strength.set(withRepeat(withTiming(opacity.disabled, { duration: motion.pulse }), -1, true));
  }, [strength, motion, opacity]);
  const pulse = useAnimatedStyle(() => ({ opacity: strength.get() }));
  const block = {
    width,
    height: height ?? theme.space.lg,
    borderRadius: radius ?? theme.radius.sm,
    backgroundColor: theme.colors.border,
  };
  return <Animated.View aria-hidden style={[block, style, pulse]} />;
}

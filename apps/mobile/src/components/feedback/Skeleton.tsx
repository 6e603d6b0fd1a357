import type { ReactElement } from 'react';
import type { DimensionValue, StyleProp, ViewStyle } from 'react-native';
import { Pulse } from '@/device/Pulse';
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
  const block = {
    width,
    height: height ?? theme.space.lg,
    borderRadius: radius ?? theme.radius.sm,
    backgroundColor: theme.colors.border,
  };
  return <Pulse aria-hidden style={[block, style]} />;
}

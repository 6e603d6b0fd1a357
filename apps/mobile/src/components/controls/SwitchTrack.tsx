import type { ReactElement } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { makeStyles, useTheme } from '@/theme';

/** The picture of a switch. The row around it is the control. */
export function SwitchTrack({ checked }: { checked: boolean }): ReactElement {
  const { motion, size } = useTheme();
  const styles = useStyles();
  const offset = checked ? size.switchWidth - size.switchHeight : 0;
  const duration = motion.quick;
  const slide = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(offset, { duration }) }],
  }));
  return (
    <View style={[styles.track, checked && styles.trackOn]}>
      <Animated.View style={[styles.knob, checked && styles.knobOn, slide]} />
    </View>
  );
}

const useStyles = makeStyles(({ accent, colors, radius, size, space }) => {
  const knob = size.switchHeight - 2 * (space.xs + size.border);
  return {
    track: {
      width: size.switchWidth,
      padding: space.xs,
      borderRadius: radius.round,
      borderWidth: size.border,
      borderColor: colors.border,
      backgroundColor: colors.muted,
    },
    trackOn: { borderColor: accent.solid, backgroundColor: accent.solid },
    knob: {
      width: knob,
      height: knob,
      borderRadius: radius.round,
      backgroundColor: colors.outline,
    },
    knobOn: { backgroundColor: accent.onSolid },
  };
});

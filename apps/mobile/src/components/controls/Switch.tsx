import type { ReactElement, ReactNode } from 'react';
import { Animated, View, type StyleProp, type ViewStyle } from 'react-native';
import { makeStyles, useTheme } from '@/theme';
import { useEasedValue } from '@/theme/useEasedValue';
import { RowText } from '../text/RowText';
import { Tappable } from './Tappable';

interface Props {
  label: string;
  description?: string;
  checked: boolean;
  onChange: (checked: boolean) => unknown;
  leading?: ReactNode;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
  testID?: string;
}

/** A labelled row that is one switch. In a SettingsGroup, use SettingsItem's `toggle`. */
export function Switch({
  label,
  description,
  checked,
  onChange,
  leading,
  style,
  ...rest
}: Props): ReactElement {
  const styles = useStyles();
  return (
    <Tappable
      role="switch"
      aria-checked={checked}
      onPress={() => onChange(!checked)}
      style={[styles.row, style]}
      {...rest}
    >
      {leading}
      <RowText label={label} description={description} />
      <SwitchTrack checked={checked} />
    </Tappable>
  );
}

/** Only the drawing: the row around it is the control. */
function SwitchTrack({ checked }: { checked: boolean }): ReactElement {
  const { size } = useTheme();
  const styles = useSwitchTrackStyles();
  const translateX = useEasedValue(checked ? size.switchWidth - size.switchHeight : 0);
  return (
    <View style={[styles.track, checked && styles.trackOn]}>
      <Animated.View
        style={[styles.knob, checked && styles.knobOn, { transform: [{ translateX }] }]}
      />
    </View>
  );
}

const useSwitchTrackStyles = makeStyles(({ accent, colors, radius, size, space }) => {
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

const useStyles = makeStyles(({ space }) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.md },
}));

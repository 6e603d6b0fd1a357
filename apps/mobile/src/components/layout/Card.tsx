import type { ToneName } from '@rafta/tokens';
import type { ReactElement, ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { makeStyles, useTheme } from '@/theme';
import { Tappable } from '../controls/Tappable';

interface Props {
  /** Makes the whole card one control, so it must then hold no other. */
  onPress?: () => void;
  label?: string;
  tone?: ToneName;
  style?: StyleProp<ViewStyle>;
  testID?: string;
  children: ReactNode;
}

export function Card({ onPress, label, tone, style, ...rest }: Props): ReactElement {
  const { tones } = useTheme();
  const styles = useStyles();
  const tinted = tone && { backgroundColor: tones[tone].tint, borderColor: tones[tone].line };
  const look = [styles.card, tinted, style];
  if (!onPress) return <View style={look} {...rest} />;
  return <Tappable label={label} onPress={() => onPress()} style={look} {...rest} />;
}

const useStyles = makeStyles(({ colors, radius, size, space }) => ({
  card: {
    gap: space.md,
    padding: space.lg,
    borderRadius: radius.lg,
    borderWidth: size.border,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
}));

import type { ReactElement } from 'react';
import { View } from 'react-native';
import { makeStyles, useTheme } from '@/theme';
import { percentOf, progressRole, type ProgressProps } from './progress';

export function ProgressBar({ value, label, tone = 'accent' }: ProgressProps): ReactElement {
  const { tones } = useTheme();
  const styles = useStyles();
  const percent = percentOf(value);
  return (
    <View {...progressRole(label, percent)} style={styles.track}>
      <View style={[styles.track, { width: `${percent}%`, backgroundColor: tones[tone].solid }]} />
    </View>
  );
}

const useStyles = makeStyles(({ colors, radius, size }) => ({
  track: { height: size.track, borderRadius: radius.round, backgroundColor: colors.border },
}));

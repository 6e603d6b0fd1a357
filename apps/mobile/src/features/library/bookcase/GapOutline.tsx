import { bookcaseSize } from '@rafta/tokens';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { makeStyles } from '@/theme';

/** Shows where a held book will land. */
export function GapOutline({ width, height }: { width: number; height: number }): ReactElement {
  const styles = useStyles();
  return <View testID="gap" style={[styles.gap, { width, height }]} />;
}

const useStyles = makeStyles(({ accent, size }) => ({
  gap: {
    borderRadius: bookcaseSize.spineRadius,
    borderWidth: size.focusRing,
    borderStyle: 'dashed',
    borderColor: accent.text,
    backgroundColor: accent.tint,
  },
}));

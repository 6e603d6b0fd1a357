import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { makeStyles, useLayout } from '@/theme';

interface Props {
  primary: ReactNode;
  /** Shown only in a wide window. Elsewhere, open it as a screen of its own. */
  secondary: ReactNode;
}

export function TwoPane({ primary, secondary }: Props): ReactElement {
  const styles = useStyles();
  const isWide = useLayout().sizeClass === 'wide';
  return (
    <View style={styles.panes}>
      <View style={isWide ? styles.narrow : styles.fill}>{primary}</View>
      {isWide && <View style={styles.fill}>{secondary}</View>}
    </View>
  );
}

const useStyles = makeStyles(({ colors, size }) => ({
  panes: { flex: 1, flexDirection: 'row', backgroundColor: colors.background },
  fill: { flex: 1 },
  narrow: { width: size.pane, borderRightWidth: size.border, borderColor: colors.border },
}));

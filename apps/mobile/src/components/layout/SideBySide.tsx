import { Children, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { makeStyles } from '@/theme';

/** Gives each child an equal share of the width. */
export function SideBySide({ children }: { children: ReactNode }): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.row}>
      {Children.map(children, (child) => child && <View style={styles.share}>{child}</View>)}
    </View>
  );
}

const useStyles = makeStyles(({ space }) => ({
  row: { flexDirection: 'row', gap: space.md },
  share: { flex: 1 },
}));

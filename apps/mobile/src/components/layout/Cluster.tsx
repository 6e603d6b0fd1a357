import { space } from '@rafta/tokens';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

/** A few pills or compact buttons side by side, wrapping where they must. */
export function Cluster({ children }: { children: ReactNode }): ReactElement {
  return <View style={styles.cluster}>{children}</View>;
}

const styles = StyleSheet.create({
  cluster: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.sm, rowGap: space.xs },
});

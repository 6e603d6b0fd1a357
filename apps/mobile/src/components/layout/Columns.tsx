import { space } from '@rafta/tokens';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useLayout } from '@/theme';

interface Props {
  children: ReactNode;
}

/** Lays its Columns side by side where they fit, and stacks them otherwise. */
export function Columns({ children }: Props): ReactElement {
  return <View style={useLayout().fitsTwoColumns ? styles.row : styles.stack}>{children}</View>;
}

export function Column({ children }: Props): ReactElement {
  return <View style={[styles.stack, useLayout().fitsTwoColumns && styles.share]}>{children}</View>;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: space.xxl },
  stack: { gap: space.section },
  share: { flex: 1 },
});

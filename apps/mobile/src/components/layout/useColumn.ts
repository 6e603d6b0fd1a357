import { size } from '@rafta/tokens';
import { StyleSheet, type ViewStyle } from 'react-native';
import { useLayout } from '@/theme';

export type ColumnWidth = keyof typeof styles;

/** The style of a centred column. `readable` limits the width only in a wide window. */
export function useColumn(width: ColumnWidth): ViewStyle {
  const isWide = useLayout().sizeClass === 'wide';
  return styles[width === 'readable' && !isWide ? 'full' : width];
}

const full = { width: '100%', alignSelf: 'center' } as const;
const styles = StyleSheet.create({
  full,
  form: { ...full, maxWidth: size.form },
  readable: { ...full, maxWidth: size.readable },
});

import type { ReactElement, ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { makeStyles, useLayout } from '@/theme';

interface Props {
  label?: string;
  /** Breaks into lines instead of scrolling, as in a sheet or form. */
  wrap?: boolean;
  /** Reaches the screen's edges from inside a parent that has gutters. */
  bleed?: boolean;
  children: ReactNode;
}

export function ChipRow({ label, wrap, bleed, children }: Props): ReactElement {
  const styles = useStyles();
  const { gutter } = useLayout();
  if (wrap)
    return (
      <View role="group" aria-label={label} style={[styles.chips, styles.wrap]}>
        {children}
      </View>
    );
  return (
    <ScrollView
      horizontal
      role="group"
      aria-label={label}
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={[styles.strip, bleed && { marginHorizontal: -gutter }]}
      contentContainerStyle={[styles.chips, { paddingHorizontal: gutter }]}
    >
      {children}
    </ScrollView>
  );
}

const useStyles = makeStyles(({ space }) => ({
  strip: { flexGrow: 0, flexShrink: 0 },
  chips: { flexDirection: 'row', columnGap: space.sm },
  wrap: { flexWrap: 'wrap' },
}));

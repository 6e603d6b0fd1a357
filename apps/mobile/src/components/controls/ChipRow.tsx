import type { ReactElement, ReactNode, Ref } from 'react';
import { ScrollView, View, type ScrollViewProps } from 'react-native';
import { makeStyles, useLayout } from '@/theme';
import { Text } from '../text/Text';

type ScrollProps = Pick<
  ScrollViewProps,
  'onContentSizeChange' | 'onScroll' | 'scrollEventThrottle'
>;

interface Props extends ScrollProps {
  ref?: Ref<ScrollView>;
  label?: string;
  /** Breaks into lines instead of scrolling, as in a sheet or form. */
  wrap?: boolean;
  /** Reaches the screen's edges from inside a parent that has gutters. */
  bleed?: boolean;
  children: ReactNode;
}

export function ChipRow({ label, wrap, bleed, children, ...scroll }: Props): ReactElement {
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
      {...scroll}
    >
      {children}
    </ScrollView>
  );
}

/** Chips under a field's label. */
export function ChipGroup({
  label,
  children,
}: {
  label: string;
  children: ReactNode;
}): ReactElement {
  return (
    <View>
      <Text variant="smallStrong" tone="muted">
        {label}
      </Text>
      <ChipRow wrap label={label}>
        {children}
      </ChipRow>
    </View>
  );
}

const useStyles = makeStyles(({ space }) => ({
  strip: { flexGrow: 0, flexShrink: 0 },
  chips: { flexDirection: 'row', columnGap: space.sm },
  wrap: { flexWrap: 'wrap' },
}));

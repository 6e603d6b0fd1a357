import { BAR_TITLE_SCALE, TIGHT_TEXT_SCALE } from '@rafta/tokens';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { makeStyles, useLayout } from '@/theme';
import { Meta, type MetaParts } from '../text/Meta';
import { Text } from '../text/Text';

interface Props {
  title: string;
  meta?: MetaParts;
  /** IconButtons, at the right. */
  actions?: ReactNode;
}

/** The large title of a tab's first screen. It brings its own gutters. */
export function Header({ title, meta, actions }: Props): ReactElement {
  const styles = useStyles();
  const { gutter } = useLayout();
  return (
    <View style={[styles.header, { paddingHorizontal: gutter }]}>
      <View style={styles.row}>
        <Text
          role="heading"
          aria-level={1}
          variant="header"
          numberOfLines={2}
          maxFontSizeMultiplier={BAR_TITLE_SCALE}
          style={styles.title}
        >
          {title}
        </Text>
        <View style={styles.actions}>{actions}</View>
      </View>
      {meta ? <Meta parts={meta} maxFontSizeMultiplier={TIGHT_TEXT_SCALE} /> : null}
    </View>
  );
}

const useStyles = makeStyles(({ size, space }) => ({
  header: { paddingTop: space.lg, paddingBottom: space.md },
  row: { flexDirection: 'row', alignItems: 'center', gap: space.sm, minHeight: size.touch },
  title: { flex: 1 },
  actions: {
    flexDirection: 'row',
    alignItems: 'center',
    marginRight: (size.circle - size.touch) / 2,
  },
}));

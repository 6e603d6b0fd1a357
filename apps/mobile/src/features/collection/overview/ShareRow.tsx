import { clamp } from 'es-toolkit';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Tappable } from '@/components/controls/Tappable';
import { Text } from '@/components/text/Text';
import { useFormat } from '@/i18n/useFormat';
import { makeStyles, useTheme } from '@/theme';

/** Only none reads as 0%, and only all as 100%. */
export function useShareText(): (count: number, total: number) => string {
  const { formatPercent } = useFormat();
  return (count, total) => {
    const share = count / total;
    if (count === 0 || count === total) return formatPercent(share);
    return (share < 0.005 ? '<' : '') + formatPercent(clamp(share, 0.01, 0.99));
  };
}

interface Props {
  name: string;
  count: number;
  total: number;
  /** The bar's length, from 0 to 1. */
  length?: number;
  /** Of the bar, or else of a legend's dot. Without it the row is muted. */
  color?: string;
  onPress?: () => void;
}

/** A name with its number of books, as a bar or as a line of a legend. */
export function ShareRow({ name, count, total, length, color, onPress }: Props): ReactElement {
  const { t } = useTranslation('overview');
  const { formatNumber } = useFormat();
  const { colors, opacity } = useTheme();
  const styles = useStyles();
  const share = useShareText()(count, total);
  // Voice control needs a button's visible words, unbroken, in its name.
  const label = `${name}: ${onPress ? formatNumber(count) : t('books', { count })}, ${share}`;
  const fill = color
    ? { backgroundColor: color }
    : { backgroundColor: colors.textMuted, opacity: opacity.disabled };
  const hasBar = length !== undefined;
  const content = (
    <>
      <View style={styles.line}>
        {!hasBar && <View style={[styles.dot, fill]} />}
        <Text tone={color ? 'default' : 'muted'} numberOfLines={2} style={styles.name}>
          {name}
        </Text>
        <Text variant="number">{formatNumber(count)}</Text>
        {hasBar && (
          <Text variant="mono" tone="muted" align="right" style={styles.share}>
            {share}
          </Text>
        )}
      </View>
      {hasBar && <View style={[styles.bar, fill, { width: `${length * 100}%` }]} />}
    </>
  );
  return onPress ? (
    <Tappable label={label} onPress={onPress} style={styles.row}>
      {content}
    </Tappable>
  ) : (
    <View accessible role="img" aria-label={label} style={styles.row}>
      {content}
    </View>
  );
}

const useStyles = makeStyles(({ radius, size, space }) => ({
  row: { minHeight: size.touch, justifyContent: 'center', gap: space.xs },
  line: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  name: { flex: 1 },
  share: { minWidth: space.xxxl },
  dot: { width: size.dot, height: size.dot, borderRadius: radius.round },
  bar: { height: space.inline, minWidth: space.inline, borderRadius: radius.round },
}));

import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Meta } from '@/components/text/Meta';
import { Text } from '@/components/text/Text';
import { useFormat } from '@/i18n/useFormat';
import { makeStyles } from '@/theme';

export function Headline({ value, words }: { value: number; words: string }): ReactElement {
  const { formatNumber } = useFormat();
  return (
    <View accessible>
      <Text variant="colossal" tone="accent">
        {formatNumber(value)}
      </Text>
      <Text variant="title">{words}</Text>
    </View>
  );
}

export function Fact({ label, value }: { label: string; value: string }): ReactElement {
  const styles = useStyles();
  return (
    <View accessible style={styles.fact}>
      <Meta parts={label} tone="accent" />
      <Text variant="subtitle" numberOfLines={2}>
        {value}
      </Text>
    </View>
  );
}

const useStyles = makeStyles(({ accent, size, space }) => ({
  fact: {
    gap: space.xs,
    paddingTop: space.md,
    borderTopWidth: size.border,
    borderColor: accent.line,
  },
}));

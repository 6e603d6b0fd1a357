import type { ReactElement } from 'react';
import { useFormat } from '@/i18n/useFormat';
import { Text, type TextProps } from './Text';

/** The small figure beside a chip's or tab's label. */
export function Count({ value, tone }: { value: number; tone: TextProps['tone'] }): ReactElement {
  const { formatNumber } = useFormat();
  return (
    <Text variant="meta" tone={tone}>
      {formatNumber(value)}
    </Text>
  );
}

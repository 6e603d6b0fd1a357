import type { ReactElement } from 'react';
import { formatNumber } from '@/i18n/format';
import { Text, type TextProps } from './Text';

/** The small figure beside a chip's or tab's label. */
export function Count({ value, tone }: { value: number; tone: TextProps['tone'] }): ReactElement {
  return (
    <Text variant="meta" tone={tone}>
      {formatNumber(value)}
    </Text>
  );
}

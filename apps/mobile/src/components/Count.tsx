import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Text, type TextProps } from './Text';

/** The small figure beside a chip's or tab's label. */
export function Count({ value, tone }: { value: number; tone: TextProps['tone'] }): ReactElement {
  const { i18n } = useTranslation();
  return (
    <Text variant="meta" tone={tone}>
      {value.toLocaleString(i18n.language)}
    </Text>
  );
}

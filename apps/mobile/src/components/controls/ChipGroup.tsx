import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { ChipRow } from './ChipRow';
import { Text } from '../text/Text';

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

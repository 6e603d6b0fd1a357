import type { TypeVariant } from '@rafta/tokens';
import type { ReactElement } from 'react';
import { Text } from './Text';

// "Raf" is the shelf and "-ta" is "on". A name is the same in every language.
const STEM = 'Raf';
const ENDING = 'ta';

export function Wordmark({ variant = 'giant' }: { variant?: TypeVariant }): ReactElement {
  return (
    <Text variant={variant}>
      {STEM}
      <Text variant={variant} tone="accent">
        {ENDING}
      </Text>
    </Text>
  );
}

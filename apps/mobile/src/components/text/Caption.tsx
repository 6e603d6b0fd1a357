import type { ReactElement } from 'react';
import { Text, type TextProps } from './Text';
import { useCapitals } from './useCapitals';

/** The widely set capitals above a section. */
export function Caption({ children, ...rest }: TextProps & { children: string }): ReactElement {
  const capitals = useCapitals();
  return (
    <Text variant="caption" tone="muted" {...rest}>
      {capitals(children)}
    </Text>
  );
}

import type { ReactElement } from 'react';
import { Text, type TextProps } from './Text';
import { useCapitals } from './useCapitals';

export type MetaParts = string | readonly (string | number | false | null | undefined)[];

interface Props extends Omit<TextProps, 'children'> {
  /** Empty parts are left out. */
  parts: MetaParts;
}

/** Facts in mono capitals, joined by middle dots. */
export function Meta({ parts, ...rest }: Props): ReactElement | null {
  const capitals = useCapitals();
  const line = [parts]
    .flat()
    .filter((part) => part || part === 0)
    .join(' · ');
  if (!line) return null;
  return (
    <Text variant="meta" tone="muted" {...rest}>
      {capitals(line)}
    </Text>
  );
}

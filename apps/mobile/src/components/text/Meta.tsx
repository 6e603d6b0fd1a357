import type { ReactElement } from 'react';
import { Text, type TextProps } from './Text';
import { useCapitals } from './useCapitals';

/** A title or name stays as written: its language is unknown, and so is the capital of its "i". */
type MetaPart = string | number | { name: string | null | undefined } | false | null | undefined;

export type MetaParts = string | readonly MetaPart[];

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
    .map((part) => (typeof part === 'object' ? part?.name : capitals(String(part))))
    .filter(Boolean)
    .join(' · ');
  if (!line) return null;
  return (
    <Text variant="meta" tone="muted" {...rest}>
      {line}
    </Text>
  );
}

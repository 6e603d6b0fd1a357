import type { ReactElement } from 'react';
import { useLanguage } from '@/i18n';
import { Text, type TextProps } from './Text';

/** Capitals by the app's language: `textTransform` would follow the phone's, and lose Turkish İ. */
function useUpperCase(): (text: string) => string {
  const language = useLanguage();
  return (text) => text.toLocaleUpperCase(language);
}

/** A title or name stays as written: its language is unknown, and so is the capital of its "i". */
type MetaPart = string | number | { name: string | null | undefined } | false | null | undefined;

export type MetaParts = string | readonly MetaPart[];

interface Props extends Omit<TextProps, 'children'> {
  /** Empty parts are left out. */
  parts: MetaParts;
}

/** Facts in mono capitals, joined by middle dots. */
export function Meta({ parts, ...rest }: Props): ReactElement | null {
  const upperCase = useUpperCase();
  const line = [parts]
    .flat()
    .filter((part) => part || part === 0)
    .map((part) => (typeof part === 'object' ? part?.name : upperCase(String(part))))
    .filter(Boolean)
    .join(' · ');
  if (!line) return null;
  return (
    <Text variant="meta" tone="muted" {...rest}>
      {line}
    </Text>
  );
}

/** The widely set capitals above a section. */
export function Caption({ children, ...rest }: TextProps & { children: string }): ReactElement {
  const upperCase = useUpperCase();
  return (
    <Text variant="caption" tone="muted" {...rest}>
      {upperCase(children)}
    </Text>
  );
}

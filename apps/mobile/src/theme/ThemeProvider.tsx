import type { AccentName, SchemeName } from '@rafta/tokens';
import type { ReactElement, ReactNode } from 'react';
import { themeOf } from './theme';
import { ThemeContext } from './useTheme';

interface Props {
  scheme: SchemeName;
  accent: AccentName;
  children: ReactNode;
}

export function ThemeProvider({ scheme, accent, children }: Props): ReactElement {
  return <ThemeContext value={themeOf(scheme, accent)}>{children}</ThemeContext>;
}

import type { AccentName, SchemeName } from '@rafta/tokens';
import { memoize } from 'es-toolkit';
import { createContext, useContext, type ReactElement, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { themeOf, type Theme } from './theme';

const ThemeContext = createContext(themeOf('dark', 'amber'));

export function useTheme(): Theme {
  return useContext(ThemeContext);
}

interface Props {
  scheme: SchemeName;
  accent: AccentName;
  children: ReactNode;
}

export function ThemeProvider({ scheme, accent, children }: Props): ReactElement {
  return <ThemeContext value={themeOf(scheme, accent)}>{children}</ThemeContext>;
}

/** Makes a hook whose styles are built once for each theme, however many components call it. */
export function makeStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  build: (theme: Theme) => Styles & StyleSheet.NamedStyles<Record<string, unknown>>,
): () => Styles {
  const stylesFor = memoize((theme: Theme) => StyleSheet.create<Styles>(build(theme)));
  return function useStyles(): Styles {
    return stylesFor(useTheme());
  };
}

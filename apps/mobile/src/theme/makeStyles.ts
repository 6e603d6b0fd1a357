import { memoize } from 'es-toolkit';
import { StyleSheet } from 'react-native';
import type { Theme } from './theme';
import { useTheme } from './useTheme';

/** Makes a hook whose styles are built once for each theme, however many components call it. */
export function makeStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  build: (theme: Theme) => Styles & StyleSheet.NamedStyles<Record<string, unknown>>,
): () => Styles {
  const stylesFor = memoize((theme: Theme) => StyleSheet.create<Styles>(build(theme)));
  return function useStyles(): Styles {
    return stylesFor(useTheme());
  };
}

import { StyleSheet } from 'react-native';
import type { Theme } from './theme';
import { useTheme } from './useTheme';

/** Makes a hook whose styles are built once for each theme, however many components call it. */
export function makeStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  build: (theme: Theme) => Styles & StyleSheet.NamedStyles<Record<string, unknown>>,
): () => Styles {
  const built = new Map<Theme, Styles>();
  return function useStyles(): Styles {
    return stylesFor(useTheme());
  };

  function stylesFor(theme: Theme): Styles {
    let styles = built.get(theme);
    if (!styles) {
      styles = StyleSheet.create<Styles>(build(theme));
      built.set(theme, styles);
    }
    return styles;
  }
}

export type { Theme } from './theme';
export { makeStyles, ThemeProvider, useTheme } from './ThemeProvider';
export { useLayout } from './useLayout';

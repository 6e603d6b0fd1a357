export { makeStyles } from './makeStyles';
export type { Theme } from './theme';
export { ThemeProvider } from './ThemeProvider';
export { useLayout } from './useLayout';
export { useTheme } from './useTheme';

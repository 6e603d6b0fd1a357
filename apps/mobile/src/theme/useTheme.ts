import { createContext, useContext } from 'react';
import { themeOf, type Theme } from './theme';

export const ThemeContext = createContext(themeOf('dark', 'amber'));

export function useTheme(): Theme {
  return useContext(ThemeContext);
}

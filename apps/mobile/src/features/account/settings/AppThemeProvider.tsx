import { useEffect, type ReactElement, type ReactNode } from 'react';
import { useColorScheme } from 'react-native';
import { matchSystemParts } from '@/device/appearance';
import { useLanguage } from '@/i18n';
import { useSettings } from '@/state/settings';
import { ThemeProvider } from '@/theme';

export function AppThemeProvider({ children }: { children: ReactNode }): ReactElement {
  const { scheme: choice, accent } = useSettings();
  const systemScheme = useColorScheme() === 'light' ? 'light' : 'dark';
  const language = useLanguage();
  const followsSystem = choice === 'system';
  const scheme = followsSystem ? systemScheme : choice;

  useEffect(() => {
    matchSystemParts({ scheme, followsSystem, language });
  }, [scheme, followsSystem, language]);

  return (
    <ThemeProvider scheme={scheme} accent={accent}>
      {children}
    </ThemeProvider>
  );
}

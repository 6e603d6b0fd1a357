import type { SchemeName } from '@rafta/tokens';
import type { AppLanguage } from '@rafta/types';
import { Appearance, StatusBar } from 'react-native';

export interface AppAppearance {
  scheme: SchemeName;
  followsSystem: boolean;
  language: AppLanguage;
}

/** Makes what the system draws, such as its bars and pickers, match the app. */
export function matchSystemParts({ scheme, followsSystem }: AppAppearance): void {
  Appearance.setColorScheme(followsSystem ? 'unspecified' : scheme);
  StatusBar.setBarStyle(scheme === 'dark' ? 'light-content' : 'dark-content');
}

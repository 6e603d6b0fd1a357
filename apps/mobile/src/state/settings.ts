import type { AccentName, SchemeName } from '@rafta/tokens';
import type { AppLanguage } from '@rafta/types';
import { deviceLanguage } from '@/device/locale';
import { i18n } from '@/i18n';
import { deviceStore } from './deviceStore';

interface Settings {
  scheme: SchemeName | 'system';
  accent: AccentName;
  language: AppLanguage | 'system';
}

export const useSettings = deviceStore<Settings>('settings', {
  scheme: 'dark',
  accent: 'amber',
  language: 'system',
});

function applyLanguage({ language }: Settings): void {
  const chosen = language === 'system' ? deviceLanguage() : language;
  if (chosen !== i18n.language) void i18n.changeLanguage(chosen);
}

applyLanguage(useSettings.getState());
useSettings.subscribe(applyLanguage);

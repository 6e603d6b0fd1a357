import { APP_LANGUAGES } from '@rafta/types';
import Languages from 'lucide-react-native/icons/languages';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Segmented } from '@/components/controls/Segmented';
import { SettingsGroup } from '@/components/lists/SettingsGroup';
import { SettingsItem } from '@/components/lists/SettingsItem';
import { useSettings } from '@/state/settings';

const LANGUAGES = [...APP_LANGUAGES, 'system'] as const;

export function LanguageGroup(): ReactElement {
  const { t } = useTranslation('settings', { keyPrefix: 'language' });
  const chosen = useSettings((settings) => settings.language);
  return (
    <SettingsGroup title={t('title')}>
      <SettingsItem icon={Languages} label={t('label')}>
        <Segmented
          label={t('label')}
          options={LANGUAGES.map((value) => ({ value, label: t(value) }))}
          value={chosen}
          onChange={(language) => useSettings.setState({ language })}
        />
      </SettingsItem>
    </SettingsGroup>
  );
}

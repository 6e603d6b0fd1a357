import { SCHEME_NAMES } from '@rafta/tokens';
import Palette from 'lucide-react-native/icons/palette';
import SunMoon from 'lucide-react-native/icons/sun-moon';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Segmented } from '@/components/controls/Segmented';
import { SettingsGroup } from '@/components/lists/SettingsGroup';
import { SettingsItem } from '@/components/lists/SettingsItem';
import { useSettings } from '@/state/settings';
import { AccentPicker } from './AccentPicker';

const SCHEMES = [...SCHEME_NAMES, 'system'] as const;

export function AppearanceGroup(): ReactElement {
  const { t } = useTranslation('settings');
  const settings = useSettings();
  return (
    <SettingsGroup title={t('appearance')}>
      <SettingsItem icon={SunMoon} label={t('scheme.title')}>
        <Segmented
          label={t('scheme.title')}
          options={SCHEMES.map((value) => ({ value, label: t(`scheme.${value}`) }))}
          value={settings.scheme}
          onChange={(scheme) => useSettings.setState({ scheme })}
        />
      </SettingsItem>
      <SettingsItem icon={Palette} label={t('accent.title')} value={t(`accent.${settings.accent}`)}>
        <AccentPicker />
      </SettingsItem>
    </SettingsGroup>
  );
}

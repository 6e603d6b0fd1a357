import Flame from 'lucide-react-native/icons/flame';
import Music from 'lucide-react-native/icons/music';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SettingsGroup } from '@/components/lists/SettingsGroup';
import { SettingsItem } from '@/components/lists/SettingsItem';
import { useSoundSettings } from './soundSettings';

export function SoundsGroup(): ReactElement {
  const { t } = useTranslation('sounds');
  const settings = useSoundSettings();
  const set = useSoundSettings.setState;
  return (
    <SettingsGroup title={t('title')} note={t('note')}>
      <SettingsItem
        icon={Flame}
        label={t('roomSounds')}
        description={t('roomSoundsHint')}
        toggle={{ checked: settings.soundsOn, onChange: (soundsOn) => set({ soundsOn }) }}
      />
      <SettingsItem
        icon={Music}
        label={t('music')}
        description={t('musicHint')}
        toggle={{ checked: settings.musicOn, onChange: (musicOn) => set({ musicOn }) }}
      />
    </SettingsGroup>
  );
}

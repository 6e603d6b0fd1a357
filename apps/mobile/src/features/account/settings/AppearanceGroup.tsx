import { ACCENT_NAMES, accentTone, radius, SCHEME_NAMES, size } from '@rafta/tokens';
import Check from 'lucide-react-native/icons/check';
import Palette from 'lucide-react-native/icons/palette';
import SunMoon from 'lucide-react-native/icons/sun-moon';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Segmented } from '@/components/controls/Segmented';
import { Tappable } from '@/components/controls/Tappable';
import { SettingsGroup } from '@/components/lists/SettingsGroup';
import { SettingsItem } from '@/components/lists/SettingsItem';
import { Icon } from '@/components/text/Icon';
import { useSettings } from '@/state/settings';
import { useTheme } from '@/theme';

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

function AccentPicker(): ReactElement {
  const { t } = useTranslation('settings');
  const { scheme } = useTheme();
  const chosen = useSettings((settings) => settings.accent);
  return (
    <View role="radiogroup" aria-label={t('accent.title')} style={styles.row}>
      {ACCENT_NAMES.map((accent) => {
        const { solid, onSolid } = accentTone(accent, scheme);
        return (
          <Tappable
            key={accent}
            role="radio"
            label={t(`accent.${accent}`)}
            aria-checked={accent === chosen}
            onPress={() => useSettings.setState({ accent })}
            style={styles.centred}
          >
            <View style={[styles.centred, styles.swatch, { backgroundColor: solid }]}>
              {accent === chosen && <Icon icon={Check} color={onSolid} />}
            </View>
          </Tappable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    maxWidth: size.pane,
  },
  centred: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.round },
  swatch: { width: size.circle, height: size.circle },
});

import { ACCENT_NAMES, accentTone, radius, size } from '@rafta/tokens';
import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon } from '@/components/text/Icon';
import { Tappable } from '@/components/controls/Tappable';
import { useSettings } from '@/state/settings';
import { useTheme } from '@/theme';

export function AccentPicker(): ReactElement {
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

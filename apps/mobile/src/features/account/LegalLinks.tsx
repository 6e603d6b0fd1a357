import Package from 'lucide-react-native/icons/package';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking, StyleSheet, View } from 'react-native';
import { Button } from '@/components/controls/Button';
import { Divider } from '@/components/layout/Divider';
import { SettingsItem } from '@/components/lists/SettingsItem';
import { serverAddress } from '@/device/serverAddress';
import { currentLanguage } from '@/i18n';
import { useNavigation } from '@/lib/navigation';
import { showError } from '@/state/showError';

const LEGAL_PAGES = ['privacy', 'terms'] as const;

export const openLegalPage = (page: 'privacy' | 'terms' | 'child-safety'): Promise<void> =>
  Linking.openURL(`${serverAddress}/${page}?lang=${currentLanguage()}`).catch(showError);

export function LegalLinks(): ReactElement {
  const { t } = useTranslation('account');
  return (
    <View style={styles.links}>
      {LEGAL_PAGES.map((page) => (
        <Button
          key={page}
          compact
          variant="link"
          label={t(page)}
          onPress={() => openLegalPage(page)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  links: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center' },
});

export function LegalItems(): ReactElement {
  const { navigate } = useNavigation();
  const { t } = useTranslation('account');
  return (
    <>
      <SettingsItem
        icon={ShieldCheck}
        label={t('privacy')}
        onPress={() => openLegalPage('privacy')}
      />
      <Divider />
      <SettingsItem icon={ScrollText} label={t('terms')} onPress={() => openLegalPage('terms')} />
      <Divider />
      <SettingsItem
        icon={Package}
        label={t('licenses.title')}
        onPress={() => navigate('Licenses')}
      />
    </>
  );
}

import ScrollText from 'lucide-react-native/icons/scroll-text';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Divider } from '@/components/layout/Divider';
import { SettingsItem } from '@/components/lists/SettingsItem';
import { openLegalPage } from './legalPages';

export function LegalItems(): ReactElement {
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
    </>
  );
}

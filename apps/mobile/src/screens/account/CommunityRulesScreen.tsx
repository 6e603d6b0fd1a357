import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/controls/Button';
import { Screen } from '@/components/layout/Screen';
import { TopBar } from '@/components/layout/TopBar';
import { CommunityRules } from '@/features/account/CommunityRules';
import { openLegalPage } from '@/features/account/LegalLinks';
import type { ScreenProps } from '@/lib/navigation';

export function CommunityRulesScreen({ navigation }: ScreenProps): ReactElement {
  const { t } = useTranslation(['rules', 'account']);
  return (
    <Screen header={<TopBar title={t('title')} onBack={navigation.goBack} />}>
      <CommunityRules />
      <Button
        variant="link"
        label={t('account:childSafety')}
        onPress={() => openLegalPage('child-safety')}
      />
    </Screen>
  );
}

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '@/components/layout/Screen';
import { TopBar } from '@/components/layout/TopBar';
import { CommunityRules } from '@/features/account/CommunityRules';
import type { ScreenProps } from '@/lib/navigation';

export function CommunityRulesScreen({ navigation }: ScreenProps): ReactElement {
  const { t } = useTranslation('rules');
  return (
    <Screen header={<TopBar title={t('title')} onBack={navigation.goBack} />}>
      <CommunityRules />
    </Screen>
  );
}

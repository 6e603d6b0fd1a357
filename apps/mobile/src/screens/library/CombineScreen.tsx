import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '@/components/layout/Screen';
import { TopBar } from '@/components/layout/TopBar';
import { CombineList } from '@/features/library/household/CombineList';
import type { ScreenProps } from '@/lib/navigation';

export function CombineScreen({ navigation }: ScreenProps): ReactElement {
  const { t } = useTranslation('combine');
  const header = <TopBar title={t('title')} onBack={navigation.goBack} />;
  return (
    <Screen header={header} scroll={false} width="readable">
      <CombineList />
    </Screen>
  );
}

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '@/components/layout/Screen';
import { TopBar } from '@/components/layout/TopBar';
import { DuplicateList } from '@/features/library/copies/DuplicateList';
import type { ScreenProps } from '@/lib/navigation';

export function DuplicatesScreen({ navigation }: ScreenProps): ReactElement {
  const { t } = useTranslation('copies');
  const header = <TopBar title={t('duplicates.title')} onBack={navigation.goBack} />;
  return (
    <Screen header={header} scroll={false} width="readable">
      <DuplicateList />
    </Screen>
  );
}

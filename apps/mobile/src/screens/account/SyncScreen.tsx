import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '@/components/layout/Screen';
import { TopBar } from '@/components/layout/TopBar';
import { RefusedChanges } from '@/features/account/sync/RefusedChanges';
import { SyncCard } from '@/features/account/sync/SyncCard';
import { LateWorkList } from '@/features/trash/LateWorkList';
import type { ScreenProps } from '@/lib/navigation';

export function SyncScreen({ navigation }: ScreenProps): ReactElement {
  const { t } = useTranslation('sync');
  return (
    <Screen header={<TopBar title={t('title')} onBack={() => navigation.goBack()} />}>
      <SyncCard />
      <LateWorkList />
      <RefusedChanges />
    </Screen>
  );
}

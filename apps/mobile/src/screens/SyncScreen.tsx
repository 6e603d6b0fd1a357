import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '../components/Screen';
import { TopBar } from '../components/TopBar';
import { RefusedChanges } from '../features/sync/RefusedChanges';
import { SyncCard } from '../features/sync/SyncCard';
import type { ScreenProps } from '../routes';

export function SyncScreen({ navigation }: ScreenProps<'Sync'>): ReactElement {
  const { t } = useTranslation('sync');
  return (
    <Screen header={<TopBar title={t('title')} onBack={() => navigation.goBack()} />}>
      <SyncCard />
      <RefusedChanges />
    </Screen>
  );
}

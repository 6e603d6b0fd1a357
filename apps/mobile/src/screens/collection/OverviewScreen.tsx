import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '@/components/layout/Screen';
import { TopBar } from '@/components/layout/TopBar';
import { CollectionOverview } from '@/features/collection/overview/CollectionOverview';
import type { ScreenProps } from '@/lib/navigation';

export function OverviewScreen({ navigation }: ScreenProps): ReactElement {
  const { t } = useTranslation('overview');
  return (
    <Screen width="full" header={<TopBar title={t('title')} onBack={navigation.goBack} />}>
      <CollectionOverview />
    </Screen>
  );
}

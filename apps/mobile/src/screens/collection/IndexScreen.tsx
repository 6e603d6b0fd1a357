import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '@/components/layout/Screen';
import { TopBar } from '@/components/layout/TopBar';
import { NameIndex } from '@/features/collection/NameIndex';
import type { ScreenProps } from '@/lib/navigation';

export function IndexScreen({ navigation }: ScreenProps): ReactElement {
  const { t } = useTranslation('names');
  return (
    <Screen header={<TopBar title={t('title')} onBack={navigation.goBack} />} scroll={false}>
      <NameIndex />
    </Screen>
  );
}

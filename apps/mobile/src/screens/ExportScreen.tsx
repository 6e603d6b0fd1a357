import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '../components/Screen';
import { TopBar } from '../components/TopBar';
import type { ScreenProps } from '../routes';

export default function ExportScreen({ navigation }: ScreenProps<'Export'>): ReactElement {
  const { t } = useTranslation('exporting');
  return <Screen header={<TopBar title={t('title')} onBack={() => navigation.goBack()} />} />;
}

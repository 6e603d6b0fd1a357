import FileSearch from 'lucide-react-native/icons/file-search';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { EmptyState } from '@/components/feedback/EmptyState';
import { Screen } from '@/components/layout/Screen';
import { TopBar } from '@/components/layout/TopBar';
import { useTheme } from '@/theme';

export function ReadingFile({ onCancel }: { onCancel: () => void }): ReactElement {
  const { t } = useTranslation('importing');
  const { accent } = useTheme();
  return (
    <Screen header={<TopBar title={t('title')} onBack={onCancel} />}>
      <EmptyState icon={FileSearch} title={t('start.reading')}>
        <ActivityIndicator aria-hidden color={accent.text} />
      </EmptyState>
    </Screen>
  );
}

import FileSearch from 'lucide-react-native/icons/file-search';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { ProgressBar } from '@/components/display/Progress';
import { EmptyState } from '@/components/feedback/EmptyState';
import { Screen } from '@/components/layout/Screen';
import { TopBar } from '@/components/layout/TopBar';
import { useTheme } from '@/theme';

interface Props {
  progress?: number;
  onCancel: () => void;
}

export function ReadingFile({ progress, onCancel }: Props): ReactElement {
  const { t } = useTranslation('importing');
  const { accent } = useTheme();
  return (
    <Screen header={<TopBar title={t('title')} onBack={onCancel} />}>
      {progress !== undefined && <ProgressBar value={progress} label={t('start.reading')} />}
      <EmptyState icon={FileSearch} title={t('start.reading')}>
        <ActivityIndicator aria-hidden color={accent.text} />
      </EmptyState>
    </Screen>
  );
}

import { ENTITIES } from '@rafta/types';
import FileUp from 'lucide-react-native/icons/file-up';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '@/components/feedback/EmptyState';
import { Notice } from '@/components/feedback/Notice';
import { Screen } from '@/components/layout/Screen';
import { TopBar } from '@/components/layout/TopBar';
import { ExportChoices } from '@/features/transfer/exporting/ExportChoices';
import { LibraryFigures } from '@/entities/book/LibraryFigures';
import { Introduction } from '@/components/text/Introduction';
import type { ScreenProps } from '@/lib/navigation';
import { useLibraryValue, useLoaded } from '@/state/records';
import { useSyncStatus } from '@/state/syncStatus';

export function ExportScreen({ navigation }: ScreenProps): ReactElement {
  const { t } = useTranslation(['exporting', 'importing']);
  const hasPulled = useSyncStatus((status) => status.hasPulled);
  const isLoaded = useLoaded();
  const isEmpty = useLibraryValue((library) => !ENTITIES.some((entity) => library.count(entity)));
  return (
    <Screen header={<TopBar title={t('title')} onBack={() => navigation.goBack()} />}>
      {hasPulled && isLoaded && isEmpty ? (
        <EmptyState
          icon={FileUp}
          title={t('emptyTitle')}
          message={t('emptyMessage')}
          action={{ label: t('importing:item'), onPress: () => navigation.replace('Import') }}
        />
      ) : (
        <>
          <Introduction title={t('heading')} message={t('message')} />
          <LibraryFigures />
          <ExportChoices />
          {!hasPulled && <Notice tone="warning" message={t('notSynced')} />}
        </>
      )}
    </Screen>
  );
}

import { LIMITS } from '@rafta/types';
import { getStorage } from '@rafta/types/endpoints/storage';
import { compact } from 'es-toolkit';
import Images from 'lucide-react-native/icons/images';
import LibraryBig from 'lucide-react-native/icons/library-big';
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useEndpoint } from '@/api/queries';
import { QueryView } from '@/components/feedback/QueryView';
import { Screen } from '@/components/layout/Screen';
import { TopBar } from '@/components/layout/TopBar';
import { SettingsGroup } from '@/components/lists/SettingsGroup';
import { Meta } from '@/components/text/Meta';
import { Text } from '@/components/text/Text';
import { useWaitingCovers } from '@/entities/cover/waitingCovers';
import { AllowanceCard } from '@/features/account/AllowanceCard';
import { SyncRow } from '@/features/account/sync/SyncSummary';
import { TrashLink } from '@/features/trash/TrashLink';
import { useFormat } from '@/i18n/useFormat';
import type { ScreenProps } from '@/lib/navigation';
import { useSyncStatus } from '@/state/syncStatus';
import { useFocusedStore } from '@/state/useFocusedStore';

export function StorageScreen({ navigation }: ScreenProps): ReactElement {
  const { t } = useTranslation('storage');
  const { formatBytes } = useFormat();
  const query = useEndpoint(getStorage, {});
  const count = useWaitingCovers((covers) => compact(Object.values(covers)).length);
  const syncedAt = useFocusedStore(
    useSyncStatus.subscribe,
    () => useSyncStatus.getState().syncedAt,
  );
  const { refetch } = query;
  useEffect(() => void refetch({ cancelRefetch: false }), [refetch, syncedAt, count]);
  return (
    <Screen header={<TopBar title={t('title')} onBack={() => navigation.goBack()} />}>
      <QueryView query={query}>
        {({ records, pictures }) => (
          <>
            <AllowanceCard kind="records" icon={LibraryBig} {...records} />
            <AllowanceCard kind="pictures" icon={Images} {...pictures}>
              {count > 0 && <Meta parts={t('waiting', { count })} />}
            </AllowanceCard>
          </>
        )}
      </QueryView>
      <SettingsGroup>
        <SyncRow />
        <TrashLink />
      </SettingsGroup>
      <Text variant="small" tone="muted">
        {t('footnote', { limit: formatBytes(LIMITS.writingBytesPerBook) })}
      </Text>
    </Screen>
  );
}
